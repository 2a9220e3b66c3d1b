import { Injectable } from '@nestjs/common';
import { tripStatusAt, type BookingStatus } from '@travel-booking/contract';
import { BookingAccess } from '../bookings/booking-access';
import { BookingRows } from '../bookings/booking-rows';
import type { Booking } from '../bookings/booking.entity';
import { HoldsService, type LockedHold } from '../catalog/holds/holds.service';
import type { HoldState } from '../catalog/holds/seat-hold.entity';
import type { Actor } from '../common/access';
import { notFound } from '../common/api-error';
import { Database } from '../database/database';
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

/**
 * Every change to a booking runs under the lock of its hold. What `work` assigns to the
 * booking is saved when it ends, and the seats then follow the booking's status.
 */
@Injectable()
export class BookingLock {
  constructor(
    private readonly db: Database,
    private readonly holds: HoldsService,
    private readonly access: BookingAccess,
    private readonly rows: BookingRows,
  ) {}

  asOwner<Result>(
    member: Actor,
    id: string,
    work: Work<Result>,
  ): Promise<Result> {
    return this.run(id, () => this.access.owned(member, id), work);
  }

  asOwnerOrAgent<Result>(
    actor: Actor,
    id: string,
    work: Work<Result>,
  ): Promise<Result> {
    return this.run(id, () => this.access.readable(actor, id), work);
  }

  /** For the server's own work, such as a webhook. */
  asSystem<Result>(id: string, work: Work<Result>): Promise<Result> {
    return this.run(id, () => this.rows.find(id), work);
  }

  private run<Result>(
    id: string,
    load: () => Promise<Booking | undefined>,
    work: Work<Result>,
  ): Promise<Result> {
    return this.db.transaction(async () => {
      const hold = await this.holds.lock(id);
      const before = await load();
      if (!hold || !before) throw notFound('booking');
      const booking = { ...before };
      const result = await work({ booking, hold });
      await this.rows.saveChanges(before, booking);
      await this.holds.setState(hold, SEATS_OF[booking.status]);
      return result;
    });
  }
}
