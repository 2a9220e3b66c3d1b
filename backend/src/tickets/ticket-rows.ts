import type { FilterQuery } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/access';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { RECORD_FITS } from './barcode-fit-sql';
import { BarcodesService } from './barcodes/barcodes.service';
import { isSamePlace, type FilledTicket } from './fill-ticket';
import { Ticket } from './ticket.entity';

type Shelf = Pick<Ticket, 'bookingId' | 'addedByMember'>;

/** Writes and deletes tickets, and with them the barcodes that they let go of. The caller holds the booking's lock. */
@Injectable()
export class TicketRows {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly barcodes: BarcodesService,
  ) {}

  /** Each replaces what its place had on that shelf: the agency's tickets or the member's passes. Gives their ids. */
  write(
    shelf: Shelf,
    tickets: FilledTicket[],
    actor: Actor,
  ): Promise<string[]> {
    return this.db.transaction(async (em) => {
      const earlier = await em.find(Ticket, shelf);
      const earlierBarcodeIds = earlier.flatMap(
        ({ barcodeId }) => barcodeId ?? [],
      );
      const issuedAt = this.clock.now();
      const checked = tickets.map(({ facts, stated, doubts, isSameCode }) => {
        const values = { ...facts, ...shelf, issuedAt, withdrawnAt: null };
        const old = earlier.find((row) => isSamePlace(row, facts));
        const row = old ? em.assign(old, values) : em.create(Ticket, values);
        if (!isSameCode) row.barcodeFits = [];
        row.stamp(actor, issuedAt);
        return { id: row.id, stated, doubts };
      });
      await this.db.query(RECORD_FITS, [JSON.stringify(checked)]);
      await this.barcodes.discard(earlierBarcodeIds);
      return checked.map(({ id }) => id);
    });
  }

  /** Gives how many were deleted. */
  async remove(which: FilterQuery<Ticket>): Promise<number> {
    const { em } = this.db;
    const removed = await em.find(Ticket, which);
    await em.removeAndFlush(removed);
    await this.barcodes.discard(
      removed.flatMap(({ barcodeId }) => barcodeId ?? []),
    );
    return removed.length;
  }
}
