import {
  tripStatusAt,
  type CancelReason,
  type ContactDto,
  type HistoryEntryDto,
  type RefundReason,
  type RequestsInputDto,
  type TripSpan,
} from '@travel-booking/contract';
import { isDeepStrictEqual } from 'node:util';
import {
  StockShortage,
  type HoldsService,
} from '../catalog/holds/holds.service';
import type { StockNeeds } from '../catalog/holds/seat-hold.entity';
import type { Actor } from '../common/access';
import type { Clock } from '../common/clock';
import type { Database } from '../database/database';
import { columnList, tableOf } from '../database/table';
import { byColumn, upsertOf } from '../database/write-rows';
import { Booking } from './booking.entity';
import type { PaymentBook } from './payment-book';
import type { RefundBook } from './refund-book';
import { Traveller } from './traveller.entity';
import {
  stockNeeds,
  type Arrangement,
  type OpenChange,
  type TripPlan,
} from './trip-plan';

export interface Books {
  db: Database;
  clock: Clock;
  holds: HoldsService;
  payments: PaymentBook;
  refunds: RefundBook;
}

export type Details = RequestsInputDto & { contact?: ContactDto };

type NewEntry = Omit<HistoryEntryDto, 'at' | 'totalYen'>;

const NO_CHANGE = { openChange: null, changeExpiresAt: null };

/**
 * A booking that nothing else can change until the transaction ends, with all that can be done to it.
 * Each operation keeps the stock and the money in step. Whether it is allowed is for `checkout` to say.
 */
export class LockedBooking {
  constructor(
    private row: Booking,
    private readonly books: Books,
  ) {}

  get booking(): Readonly<Booking> {
    return this.row;
  }

  /** What is left out stays. */
  enterDetails({
    contact,
    seatPreference,
    request,
    arrivalTime,
  }: Details): Promise<void> {
    return this.save({
      contactEmail: contact?.email,
      contactPhone: contact?.phone,
      seatPreference,
      request: request === null ? '' : request,
      arrivalTime,
    });
  }

  /** The whole party: anyone who is not listed goes. */
  async setTravellers(travellers: Traveller[]): Promise<void> {
    const table = tableOf(this.books.db, Traveller);
    await this.books.db.write(table.name, upsertOf(table, travellers), [
      'delete from traveller where booking_id = $1 and id <> all ($2)',
      [this.row.id, travellers.map(({ id }) => id)],
    ]);
  }

  /** Of a held booking. Throws `StockShortage`. */
  async replan(plan: TripPlan): Promise<void> {
    const { id, holdId } = this.row;
    await this.save(plan);
    await this.books.payments.closeOpen([id], 'voided');
    const needs = stockNeeds(this.row, plan);
    await this.books.holds.take(holdId, needs, 'held');
  }

  /** Call it last: it locks the counters. */
  async confirm(confirmedAt: Date, span: TripSpan): Promise<void> {
    await this.save({
      ...spanning(span, this.books.clock.now()),
      confirmedAt,
      holdExpiresAt: null,
    });
    await this.books.holds.sell(this.row.holdId);
  }

  /** Of a paid booking. Its status follows its days. */
  setSpan(span: TripSpan): Promise<void> {
    return this.save(spanning(span, this.books.clock.now()));
  }

  /**
   * Of a paid booking whose itinerary an agent has edited. Its seats and rooms move to the new dates if the blocks
   * have room; otherwise the agent has found them elsewhere, and the old ones stay taken. Call it last.
   */
  async rearrange(arrangement: Arrangement): Promise<void> {
    const before = this.row;
    if (isDeepStrictEqual(before, { ...before, ...arrangement })) return;
    await this.save(arrangement);
    await this.dropChange();
    const { db, holds } = this.books;
    const needs = stockNeeds(this.row, this.row);
    await db.query('savepoint rearranging');
    try {
      await holds.take(before.holdId, needs, 'sold');
    } catch (error) {
      if (!(error instanceof StockShortage)) throw error;
      await db.query('rollback to savepoint rearranging');
    }
  }

  /** Held or paid. What was paid goes back, less the fee. */
  async cancel(reason: CancelReason, feeYen: number = 0): Promise<void> {
    const { id, holdId, openChange, confirmedAt, totalYen } = this.row;
    await this.save({
      ...NO_CHANGE,
      status: 'cancelled',
      cancelReason: reason,
      cancelledAt: this.books.clock.now(),
      cancellationFeeYen: feeYen,
    });
    await this.books.payments.closeOpen([id], 'voided');
    if (confirmedAt) await this.refund(totalYen - feeYen, 'cancellation');
    await this.books.holds.release([holdId, ...holdIdsOf(openChange)]);
  }

  /** Holds `excess` beside the booking's own stock, in place of any earlier quote. Throws `StockShortage`. */
  async quoteChange(
    change: OpenChange,
    excess: StockNeeds,
    changeExpiresAt: Date,
  ): Promise<void> {
    const earlier = holdIdsOf(this.row.openChange);
    await this.save({ openChange: change, changeExpiresAt });
    if (earlier.length > 0)
      await this.books.payments.closeOpen([this.row.id], 'voided');
    await this.books.holds.take(change.holdId, excess, 'held', earlier);
  }

  /** Call it too after anything that a quote took for granted has changed. */
  async dropChange(): Promise<void> {
    const { id, openChange } = this.row;
    if (!openChange) return;
    await this.save(NO_CHANGE);
    await this.books.payments.closeOpen([id], 'voided');
    await this.books.holds.release([openChange.holdId]);
  }

  /** Once what is due for the open change has been paid. Call it last: it locks the counters. */
  async applyChange(change: OpenChange, span: TripSpan): Promise<void> {
    const { id, plan, feeYen, dueYen, byAgent, lines } = change;
    const { holdId, product, changeFeesYen } = this.row;
    await this.save({
      ...plan,
      ...NO_CHANGE,
      ...spanning(span, this.books.clock.now()),
      product: { ...product, ...change.infantTerms },
      changeFeesYen: changeFeesYen + feeYen,
      history: this.historyWith(
        { id, kind: 'change', byAgent, feeYen, dueYen, lines },
        plan.totalYen,
      ),
    });
    await this.setTravellers(change.travellers);
    await this.refund(-dueYen, 'change');
    await this.books.holds.take(holdId, stockNeeds(this.row, plan), 'sold', [
      change.holdId,
    ]);
  }

  /** Returns part of the fees kept, that of a cancellation first. */
  async waiveFees(amountYen: number): Promise<void> {
    const { cancellationFeeYen, changeFeesYen } = this.row;
    const ofCancellationYen = Math.min(amountYen, cancellationFeeYen);
    await this.save({
      cancellationFeeYen: cancellationFeeYen - ofCancellationYen,
      changeFeesYen: changeFeesYen - (amountYen - ofCancellationYen),
    });
    await this.refund(amountYen, 'waiver');
  }

  handTo(userId: string): Promise<void> {
    return this.save({ userId });
  }

  record(entry: NewEntry): Promise<void> {
    return this.save({ history: this.historyWith(entry, this.row.totalYen) });
  }

  /** Notes who changed it last, if that is an agent. */
  async stamp({ role, email }: Actor): Promise<void> {
    if (role === 'agent')
      await this.save({ updatedBy: email, updatedAt: this.books.clock.now() });
  }

  private historyWith(entry: NewEntry, totalYen: number): HistoryEntryDto[] {
    const at = this.books.clock.now().toISOString();
    return [...this.row.history, { ...entry, at, totalYen }];
  }

  private async refund(amountYen: number, reason: RefundReason): Promise<void> {
    const { refunds } = this.books;
    await refunds.owe(await refunds.sharesOf(this.row.id, amountYen), reason);
  }

  /** Writes the given columns alone, which spares packing the large ones again. */
  private async save(given: Partial<Booking>): Promise<void> {
    const changes = Object.fromEntries(
      Object.entries(given).filter(([, value]) => value !== undefined),
    );
    const values = byColumn(tableOf(this.books.db, Booking), changes);
    const names = columnList(Object.keys(values));
    if (!names) return;
    await this.books.db.write('booking', [
      `update booking set (${names}) = (select ${names} from json_populate_record(null::booking, $2)) where id = $1`,
      [this.row.id, JSON.stringify(values)],
    ]);
    this.row = { ...this.row, ...changes };
  }
}

/** A paid booking's days, and the status that follows from them. */
export function spanning(span: TripSpan, now: Date): Partial<Booking> {
  const { startsAt, endsAt } = span;
  const status = tripStatusAt({ ...span, status: 'confirmed' }, now);
  return { startsAt, endsAt, status };
}

function holdIdsOf(change: OpenChange | null): string[] {
  return change ? [change.holdId] : [];
}
