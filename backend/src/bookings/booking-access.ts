import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/access';
import { accessRefused, notFound } from '../common/api-error';
import { BookingRows } from './booking-rows';
import type { Booking } from './booking.entity';

/** The one place that decides who may see or change a booking and all that hangs on it. */
@Injectable()
export class BookingAccess {
  constructor(private readonly rows: BookingRows) {}

  /** For its owner and for agents. */
  async readable(
    actor: Pick<Actor, 'id' | 'role'>,
    bookingId: string,
  ): Promise<Booking> {
    const booking = await this.rows.find(bookingId);
    if (!booking) throw notFound('booking');
    if (booking.userId !== actor.id && actor.role !== 'agent')
      throw accessRefused();
    return booking;
  }

  /** For its owner alone; agents change bookings by their own routes. */
  async owned(
    actor: Pick<Actor, 'id' | 'role'>,
    bookingId: string,
  ): Promise<Booking> {
    const booking = await this.readable(actor, bookingId);
    if (booking.userId !== actor.id) throw accessRefused();
    return booking;
  }
}
