import { Injectable } from '@nestjs/common';
import {
  MINUTE_MS,
  tripStatusAt,
  type TripSpan,
} from '@travel-booking/contract';
import { ApiError, notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Scheduler } from '../common/scheduler';
import { Database } from '../database/database';
import { BookingRows } from './booking-rows';
import type { Booking } from './booking.entity';

/** Moves paid bookings on as their days pass. Replies judge the status afresh, so they never wait for this. */
@Injectable()
export class TripStatusService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly rows: BookingRows,
    scheduler: Scheduler,
  ) {
    scheduler.every('trip-status', MINUTE_MS, () => this.moveOn());
  }

  /** A paid booking, locked so that edits, issues and a cancellation take turns. Call in a transaction. */
  async lockPaid(bookingId: string): Promise<Booking> {
    const booking = await this.rows.lock(bookingId);
    if (!booking) throw notFound('booking');
    if (booking.status === 'held' || booking.status === 'cancelled') {
      throw new ApiError(
        409,
        'trip_not_confirmed',
        `The booking is ${booking.status}.`,
      );
    }
    return booking;
  }

  /** Changes only the object, which the caller's transaction saves. */
  setSpan(booking: Booking, { startsAt, endsAt }: TripSpan): void {
    Object.assign(booking, { startsAt, endsAt });
    if (booking.status !== 'held')
      booking.status = tripStatusAt(booking, this.clock.now());
  }

  /** For a booking from `lockPaid`. */
  saveSpan(booking: Booking, span: TripSpan): Promise<void> {
    const moved = { ...booking };
    this.setSpan(moved, span);
    return this.rows.saveChanges(booking, moved);
  }

  private moveOn(): Promise<unknown> {
    return this.db.query(
      `update booking set status = case when ends_at <= $1 then 'completed' else 'in_travel' end
       where id in (
         select id from booking
         where (status = 'confirmed' and starts_at <= $1) or (status = 'in_travel' and ends_at <= $1)
         for update skip locked)`,
      [this.clock.now()],
    );
  }
}
