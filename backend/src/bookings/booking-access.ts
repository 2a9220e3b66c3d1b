import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/access';
import { accessRefused, notFound } from '../common/api-error';
import { BookingRows } from './booking-rows';
import type { Booking } from './booking.entity';

type Asker = Pick<Actor, 'id' | 'role'>;

/** The one place that decides who may see or change a booking and all that hangs on it. */
@Injectable()
export class BookingAccess {
  constructor(private readonly rows: BookingRows) {}

  async readable(actor: Asker, bookingId: string): Promise<Booking> {
    return this.requireOwnerOrAgent(actor, await this.find(bookingId));
  }

  async owned(actor: Asker, bookingId: string): Promise<Booking> {
    return this.requireOwner(actor, await this.find(bookingId));
  }

  requireOwnerOrAgent(actor: Asker, booking: Booking): Booking {
    return actor.role === 'agent' ? booking : this.requireOwner(actor, booking);
  }

  /** Agents change bookings by their own routes. */
  requireOwner(actor: Asker, booking: Booking): Booking {
    if (booking.userId !== actor.id) throw accessRefused();
    return booking;
  }

  private async find(bookingId: string): Promise<Booking> {
    const booking = await this.rows.find(bookingId);
    if (!booking) throw notFound('booking');
    return booking;
  }
}
