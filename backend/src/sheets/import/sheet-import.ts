import { Injectable } from '@nestjs/common';
import {
  SHEET_LIMITS,
  type SheetImportQueryDto,
  type SheetName,
  type SheetProgress,
  type SheetResultDto,
} from '@travel-booking/contract';
import pLimit from 'p-limit';
import { BulkLegs } from '../../catalog/staff/bulk/bulk-legs';
import {
  BulkDepartures,
  BulkLegAllotments,
  BulkRoomAllotments,
} from '../../catalog/staff/bulk/bulk-stock';
import type { BulkTable } from '../../catalog/staff/bulk/bulk-table';
import type { Actor } from '../../common/access';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { RealtimeService } from '../../realtime/realtime.service';
import { Decoder } from '../../uploads/decoder';
import { fileRefusal } from '../file-refusal';
import { LAYOUTS } from '../layouts/layouts';
import { Comparison, type SheetRow } from './comparison';
import { inWords } from './problem-words';
import type { ReadSheet } from './read-sheet';

const READ_SHEET = { module: 'sheets/import/read-sheet', name: 'readSheet' };
const READ_LIMITS = {
  timeoutMs: 60_000,
  refusal: (): ApiError => fileRefusal('sheet_unpacks_too_large'),
};
const MAX_TRIES = 3;
/** Up to this many fit in memory beside a busy decoder. */
const FEW_BATCHES = 4;

interface Import extends SheetImportQueryDto {
  actor: Actor;
  name: SheetName;
}

@Injectable()
export class SheetImport {
  private readonly tables: Record<SheetName, BulkTable>;
  /** One file's rows in memory at a time: a small workbook can hold many. */
  private readonly line = pLimit(1);

  constructor(
    private readonly decoder: Decoder,
    private readonly realtime: RealtimeService,
    private readonly clock: Clock,
    departures: BulkDepartures,
    legs: BulkLegs,
    legAllotments: BulkLegAllotments,
    roomAllotments: BulkRoomAllotments,
  ) {
    this.tables = {
      departures,
      legs,
      'leg-allotments': legAllotments,
      'room-allotments': roomAllotments,
    };
  }

  /** Previews the file, or with `apply` stores all of it or none. */
  run(job: Import, bytes: Buffer): Promise<SheetResultDto> {
    return this.line(async () => {
      await this.report(job, 'reading', 0, 0);
      const read = await this.decoder.run<ReadSheet>(
        READ_SHEET,
        { name: job.name, bytes },
        READ_LIMITS,
      );
      const settle = (): Promise<SheetResultDto> => this.settle(job, read);
      return read.batches.length > FEW_BATCHES
        ? this.decoder.inItsPlace(settle)
        : settle();
    });
  }

  private async settle(job: Import, read: ReadSheet): Promise<SheetResultDto> {
    // Rows are compared with no lock held. If an edit or a sale gets in before the write, comparing again names it.
    let { previewToken } = job;
    for (let tries = 1; ; tries++) {
      const comparison = await this.compare({ ...job, previewToken }, read);
      const result = this.resultOf(job, read, comparison);
      if (!job.apply) return result;
      if (result.problemCount > 0) return { ...result, created: 0, updated: 0 };
      try {
        await this.store(job, comparison);
        return { ...result, applied: true };
      } catch (error) {
        const isOvertaken = (error as ApiError).code === 'edit_conflict';
        if (!isOvertaken || tries === MAX_TRIES) throw error;
        previewToken = result.previewToken;
      }
    }
  }

  private async compare(job: Import, read: ReadSheet): Promise<Comparison> {
    const { actor, name, language = actor.locale, previewToken } = job;
    const comparison = new Comparison({
      layout: LAYOUTS[name],
      fields: Object.keys(read.headers),
      locale: language,
      agentEmail: actor.email,
      now: this.clock.now(),
      previewToken,
    });
    let done = 0;
    for (const batch of read.batches) {
      await this.report(job, 'checking', done, read.rowCount);
      const rows: SheetRow[] = JSON.parse(new TextDecoder().decode(batch));
      const planned = await this.tables[name].plan(rows);
      rows.forEach((row, index) => comparison.add(row, planned[index]));
      done += rows.length;
    }
    return comparison;
  }

  private async store(job: Import, { writes }: Comparison): Promise<void> {
    if (writes.length === 0) return;
    await this.report(job, 'storing', 0, writes.length);
    await this.tables[job.name].write(job.actor, writes);
  }

  private resultOf(
    { actor, name, language = actor.locale }: Import,
    read: ReadSheet,
    comparison: Comparison,
  ): SheetResultDto {
    const previewToken = comparison.finish();
    const { created, updated, unchanged, changes, problems } = comparison;
    return {
      applied: false,
      created,
      updated,
      unchanged,
      problemCount: read.problems.count + problems.count,
      problems: [...read.problems.first, ...problems.first]
        .sort((a, b) => a.row - b.row)
        .slice(0, SHEET_LIMITS.listed)
        .map((found) => inWords(found, LAYOUTS[name], read.headers, language)),
      changes,
      ignoredColumns: read.ignoredColumns,
      previewToken,
    };
  }

  private report(
    { actor, name }: Import,
    stage: SheetProgress['stage'],
    done: number,
    total: number,
  ): Promise<void> {
    const progress = { sheet: name, stage, done, total };
    return this.realtime.toUser(actor.id, 'sheet.progress', progress);
  }
}
