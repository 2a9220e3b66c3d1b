import { Injectable } from '@nestjs/common';
import { isErasedAddress } from '@travel-booking/contract';
import { HoldsService } from '../catalog/holds/holds.service';
import type { Actor } from '../common/access';
import { ApiError, notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { readRows } from '../database/read-rows';
import { tableOf } from '../database/table';
import { upsertOf } from '../database/write-rows';
import { User } from '../users/user.entity';
import { memberErased } from '../users/users.service';
import { BookingAccess } from './booking-access';
import { Booking } from './booking.entity';
import { LockedBooking, type Books } from './locked-booking';
import { LockedRiders } from './locked-riders';
import { PaymentBook } from './payment-book';
import { RefundBook } from './refund-book';
import { stockNeeds } from './trip-plan';

type Work<Result> = (locked: LockedBooking) => Promise<Result>;

const BY_ID = 'where id = $1 for no key update';
const BY_IDS =
  'where id = any ((select $1::uuid[])::uuid[]) order by id for no key update';
const BY_PAYMENT = `where id = (select booking_id from payment where id = $1 and method = 'gateway') for no key update`;

/** The foreign key would take this lock at the statement's end, and wait for it with the counters locked. */
const LOCK_MEMBER =
  'returning (select id from account where id = user_id for key share)';

/** The one lock: every change to a booking, or to what hangs on it, first locks the booking's row here. */
@Injectable()
export class BookingLock {
  private readonly books: Books;

  constructor(
    private readonly db: Database,
    private readonly access: BookingAccess,
    clock: Clock,
    holds: HoldsService,
    payments: PaymentBook,
    refunds: RefundBook,
  ) {
    this.books = { db, clock, holds, payments, refunds };
  }

  asOwner<Result>(
    member: Actor,
    id: string,
    work: Work<Result>,
  ): Promise<Result> {
    return this.db.transaction(async () => {
      const locked = await this.lock(id);
      this.access.requireOwner(member, locked.booking);
      return work(locked);
    });
  }

  asOwnerOrAgent<Result>(
    actor: Actor,
    id: string,
    work: Work<Result>,
  ): Promise<Result> {
    return this.db.transaction(async () => {
      const locked = await this.lock(id);
      this.access.requireOwnerOrAgent(actor, locked.booking);
      return work(locked);
    });
  }

  /** For what the gateway reports of a payment. */
  asGateway<Result>(paymentId: string, work: Work<Result>): Promise<Result> {
    return this.db.transaction(async () => {
      const [row] = await readRows(this.db, Booking, BY_PAYMENT, [paymentId]);
      if (!row) throw notFound('payment');
      return work(new LockedBooking(row, this.books));
    });
  }

  /** Call in a transaction. */
  async lock(id: string): Promise<LockedBooking> {
    const [row] = await readRows(this.db, Booking, BY_ID, [id]);
    if (!row) throw notFound('booking');
    return new LockedBooking(row, this.books);
  }

  /** Call in a transaction. */
  async lockRiders(ids: string[]): Promise<LockedRiders> {
    const rows = await readRows(this.db, Booking, BY_IDS, [ids]);
    return new LockedRiders(rows, this.books);
  }

  /** For work on a trip's itinerary and tickets, which may name its travellers. Call in a transaction. */
  async lockPaid(id: string): Promise<LockedBooking> {
    const locked = await this.lock(id);
    const { status, userId } = locked.booking;
    if (status === 'held' || status === 'cancelled')
      throw new ApiError(
        409,
        'trip_not_confirmed',
        `The booking is ${status}.`,
      );
    // An erasure takes the same lock, so it has either finished or will remove this work too.
    const { email } = await this.db.em.findOneOrFail(User, userId, {
      fields: ['email'],
      disableIdentityMap: true,
    });
    if (isErasedAddress(email)) throw memberErased();
    return locked;
  }

  /**
   * Stores a new held booking and takes its stock. `complete` runs on it before the commit. Without that it is
   * one statement, so the counters are never locked while PostgreSQL waits for the node. Throws `StockShortage`.
   */
  async place(booking: Booking, complete?: Work<void>): Promise<Booking> {
    const [insert, values] = upsertOf(tableOf(this.db, Booking), [booking]);
    const store = (): Promise<void> =>
      this.books.holds.takeFirst(booking.holdId, stockNeeds(booking, booking), [
        `${insert} ${LOCK_MEMBER}`,
        values,
      ]);
    if (!complete) return store().then(() => booking);
    return this.db.transaction(async () => {
      await store();
      const locked = new LockedBooking(booking, this.books);
      await complete(locked);
      return locked.booking;
    });
  }
}
