import { Injectable } from '@nestjs/common';
import { DAY_MS, HOUR_MS, type ReadBarcodeDto } from '@travel-booking/contract';
import { createHash } from 'node:crypto';
import type { Actor } from '../../common/access';
import { accessRefused, notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Scheduler } from '../../common/scheduler';
import { Database } from '../../database/database';
import { IS_WITHHELD, TICKET_PLACE } from '../barcode-fit-sql';
import { BarcodeEngine } from './barcode-engine';
import { Barcode } from './barcode.entity';
import { parseBoardingPass } from './boarding-pass';
import type { BarcodeJob, ReadBarcode } from './engine/barcode-job';

export const BARCODE_PATH = '/barcodes/';

function toDto(barcode: Barcode): ReadBarcodeDto {
  const { id, format, sha256, width, height, moduleSize, isSample, payload } =
    barcode;
  return {
    id,
    format,
    sha256,
    width,
    height,
    moduleSize,
    isSample,
    payloadBase64: payload.toString('base64'),
    barcodeImageUrl: BARCODE_PATH + id,
    boardingPass: parseBoardingPass(payload) ?? undefined,
  };
}

@Injectable()
export class BarcodesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly engine: BarcodeEngine,
    scheduler: Scheduler,
  ) {
    scheduler.every('discard-barcodes', HOUR_MS, () => this.discardUnused());
    scheduler.every('discard-stray-barcodes', DAY_MS, () =>
      this.discardStrays(),
    );
  }

  /** Keeps each code for a day, for a ticket to take up. The uploaded file itself is never stored. */
  async store(
    job: BarcodeJob,
    { isSample = false }: { isSample?: boolean } = {},
  ): Promise<ReadBarcodeDto[]> {
    return (await this.keep(await this.engine.run(job), isSample)).map(toDto);
  }

  keep(found: ReadBarcode[], isSample: boolean = false): Promise<Barcode[]> {
    return this.db.transaction(async (em) =>
      found.map(({ payload, png, printed = null, ...picture }) =>
        em.create(Barcode, {
          ...picture,
          payload: Buffer.from(payload),
          png: Buffer.from(png),
          sha256: createHash('sha256').update(png).digest('hex'),
          printed,
          isSample,
          discardAfter: this.clock.after(DAY_MS),
        }),
      ),
    );
  }

  /** For agents, and for a member while a valid ticket of theirs carries it and it is not withheld. */
  async png(id: string, actor: Actor): Promise<Buffer> {
    const barcode = await this.db.queryOne<{ png: Buffer; isOwn: boolean }>(
      `select png, exists (
         select from ticket join booking on booking.id = ticket.booking_id ${TICKET_PLACE}
         where ticket.barcode_id = barcode.id and booking.user_id = $2 and booking.status <> 'cancelled' and not ${IS_WITHHELD}
       ) as "isOwn"
       from barcode where id = $1`,
      [id, actor.id],
    );
    if (!barcode) throw notFound('barcode');
    if (!barcode.isOwn && actor.role !== 'agent') throw accessRefused();
    return barcode.png;
  }

  /** Deletes those of the barcodes that no ticket carries any more. */
  async discard(ids: string[]): Promise<void> {
    await this.db.query(
      'delete from barcode where id = any($1) and not exists (select from ticket where barcode_id = barcode.id)',
      [ids],
    );
  }

  /** A member's own pass goes with its leg when an agent removes that, and leaves its barcode behind. */
  private async discardStrays(): Promise<void> {
    await this.db.query(
      'delete from barcode where discard_after is null and not exists (select from ticket where barcode_id = barcode.id)',
    );
  }

  private discardUnused(): Promise<void> {
    return this.db.transaction(async () => {
      const due = await this.db.query<{ id: string }>(
        'update barcode set discard_after = null where discard_after <= $1 returning id',
        [this.clock.now()],
      );
      await this.discard(due.map(({ id }) => id));
    });
  }
}
