import { Injectable } from '@nestjs/common';
import { tripStatusAt, type BookingStatus } from '@travel-booking/contract';
import { BookingAccess } from '../bookings/booking-access';
import { BookingRows } from '../bookings/booking-rows';
import type { Booking } from '../bookings/booking.entity';
import { lockHoldsSql } from '../catalog/holds/hold-sql';
import { HoldsService, type LockedHold } from '../catalog/holds/holds.service';
import type { HoldState } from '../catalog/holds/seat-hold.entity';
import type { Actor } from '../common/access';
import { notFound } from '../common/api-error';
import { Database } from '../database/database';
import type { Table } from '../database/table';
import { checkoutError } from './checkout-error';

/** A booking that nothing else can change until the transaction ends. */
export interface Sale {
  booking: Booking;
  hold: LockedHold;
}

type Work<Result> = (sale: Sale) => Promise<Result>;

const SEATS_OF: Record<BookingStatus, HoldState> = {
  held: 'held',
  confirmed: 'sold',
  in_travel: 'sold',
  completed: 'sold',
  cancelled: 'released',
};

export function requireLiveHold(booking: Booking, now: Date): void {
  const status = tripStatusAt(booking, now);
  if (status !== 'held')
    throw checkoutError(
      status === 'cancelled' ? 'hold_expired' : 'already_confirmed',
    );
}

/** The hold is locked first. Locking the booking too makes a statement that had to wait read it afresh. */
function lockSql({ selectList }: Table, bookingId: string): string {
  return `select to_json(hold) as hold, ${selectList}
    from (${lockHoldsSql(`id = ${bookingId}`)}) hold join booking on booking.id = hold.id
    for no key update of booking`;
}

/**
 * Every change to a booking runs under the lock of its hold. What `work` assigns to the
 * booking is saved when it ends, and the seats then follow the booking's status.
 */
@Injectable()
export class BookingLock {
  private readonly lockBy: Record<'booking' | 'payment', string>;

  constructor(
    private readonly db: Database,
    private readonly holds: HoldsService,
    private readonly access: BookingAccess,
    private readonly rows: BookingRows,
  ) {
    this.lockBy = {
      booking: lockSql(rows.table, '$1'),
      payment: lockSql(
        rows.table,
        `(select booking_id from payment where id = $1 and method = 'gateway')`,
      ),
    };
  }

  asOwner<Result>(
    member: Actor,
    id: string,
    work: Work<Result>,
  ): Promise<Result> {
    return this.run('booking', id, (sale) => {
      this.access.requireOwner(member, sale.booking);
      return work(sale);
    });
  }

  asOwnerOrAgent<Result>(
    actor: Actor,
    id: string,
    work: Work<Result>,
  ): Promise<Result> {
    return this.run('booking', id, (sale) => {
      this.access.requireOwnerOrAgent(actor, sale.booking);
      return work(sale);
    });
  }

  /** For a booking that the server has just made. */
  asSystem<Result>(id: string, work: Work<Result>): Promise<Result> {
    return this.run('booking', id, work);
  }

  /** For what the gateway reports of a payment. */
  asGateway<Result>(paymentId: string, work: Work<Result>): Promise<Result> {
    return this.run('payment', paymentId, work);
  }

  private run<Result>(
    by: keyof BookingLock['lockBy'],
    id: string,
    work: Work<Result>,
  ): Promise<Result> {
    return this.db.transaction(async () => {
      const locked = await this.db.queryOne<Booking & { hold: LockedHold }>(
        this.lockBy[by],
        [id],
      );
      if (!locked) throw notFound(by);
      const { hold, ...booking } = locked;
      const result = await work({ booking, hold });
      await this.rows.saveChanges(locked, booking);
      await this.holds.setState(hold, SEATS_OF[booking.status]);
      return result;
    });
  }
}
