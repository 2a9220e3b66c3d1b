import { Injectable } from '@nestjs/common';
import type { Booking } from '../bookings/booking.entity';
import { ItinerariesService } from '../itineraries/itineraries.service';

import { BookingNotices } from './notices/booking-notices';

/** Turns a paid hold into a trip, under the lock in which its payment is recorded. */
@Injectable()
export class Confirmation {
  constructor(
    private readonly itineraries: ItinerariesService,
    private readonly notices: BookingNotices,
  ) {}

  async confirm(booking: Booking, now: Date): Promise<void> {
    Object.assign(booking, {
      status: 'confirmed',
      confirmedAt: now,
      holdExpiresAt: null,
    });
    await this.itineraries.writeFromBooking(booking);
    await this.notices.confirmed(booking);
  }
}
