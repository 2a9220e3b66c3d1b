import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  SHEET_LIMITS,
  todayInJapan,
  type Locale,
  type SheetExportQueryDto,
  type SheetName,
} from '@travel-booking/contract';
import pLimit from 'p-limit';
import type { Actor } from '../../common/access';
import { invalidInput } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { columns } from '../../database/json-sql';
import { SqlValues } from '../../database/sql-values';
import { Decoder } from '../../uploads/decoder';
import { fileRefusal } from '../file-refusal';
import { download, WRITE_LIMITS } from '../files/download';
import { LAYOUTS } from '../layouts/layouts';
import { SOURCES, type Filters } from './sheet-sources';
import type { SheetToWrite } from './write-sheet';

const WRITE_SHEET = { module: 'sheets/export/write-sheet', name: 'writeSheet' };
const ROWS_PER_BATCH = 2000;
/** Up to this many fit in memory beside a busy decoder. */
const FEW_ROWS = 10_000;

@Injectable()
export class SheetExport {
  /** One export's rows in memory at a time. */
  private readonly line = pLimit(1);

  constructor(
    private readonly db: Database,
    private readonly decoder: Decoder,
    private readonly clock: Clock,
  ) {}

  run(
    actor: Actor,
    name: SheetName,
    { format, language = actor.locale, ...filters }: SheetExportQueryDto,
  ): Promise<StreamableFile> {
    const today = todayInJapan(this.clock.now());
    if (SOURCES[name].filters.dateFrom) filters.dateFrom ??= today;
    return this.line(async () => {
      const batches = await this.readRows(name, filters, language);
      const sheet: SheetToWrite = { name, format, locale: language, batches };
      const bytes = await this.decoder.run<Buffer>(
        WRITE_SHEET,
        sheet,
        WRITE_LIMITS,
      );
      if (bytes.length > SHEET_LIMITS.bytes)
        throw fileRefusal('sheet_export_too_large');
      return download(bytes, `${name}-${today}`, format);
    });
  }

  private async readRows(
    name: SheetName,
    filters: Filters,
    locale: Locale,
  ): Promise<Buffer[]> {
    const source = SOURCES[name];
    const values = new SqlValues();
    const conditions = Object.entries(filters)
      .filter(([, value]) => value !== undefined)
      .map(([field, value]) => {
        const filter = source.filters[field as keyof Filters];
        if (!filter) throw invalidInput({ [field]: 'unknown_field' });
        return filter(value, values);
      });
    const listed = `from ${source.from} where ${[source.where ?? 'true', ...conditions].join(' and ')}`;
    const [{ count }] = await this.db.query<{ count: number }>(
      ...values.statement(
        `select count(*) from (select ${listed} limit ${SHEET_LIMITS.rows + 1}) counted`,
      ),
    );
    if (count > SHEET_LIMITS.rows) throw fileRefusal('sheet_export_too_large');

    const fields = LAYOUTS[name].columns.map(({ field }) => field);
    const sql = { ...columns('listed', ...fields), ...source.fields?.(locale) };
    const read = async (): Promise<Buffer[]> => {
      const batches = await this.db.query<{ rows: string }>(
        ...values.statement(`select json_agg(cells order by position)::text as rows
        from (select json_build_array(${fields.map((field) => sql[field])}) as cells,
          row_number() over (order by ${source.order}) as position ${listed}) numbered
        group by position / ${ROWS_PER_BATCH} order by position / ${ROWS_PER_BATCH}`),
      );
      return batches.map(({ rows }) => Buffer.from(rows));
    };
    return count > FEW_ROWS ? this.decoder.inItsPlace(read) : read();
  }
}
