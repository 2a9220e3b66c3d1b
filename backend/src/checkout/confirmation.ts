import { Injectable } from '@nestjs/common';
import type { LockedBooking } from '../bookings/locked-booking';
import { ItinerariesService } from '../itineraries/itineraries.service';
import { StatementsService } from './documents/statements.service';
import { BookingNotices } from './notices/booking-notices';

/** Turns a paid hold into a trip, under the lock in which its payment is recorded. */
@Injectable()
export class Confirmation {
  constructor(
    private readonly itineraries: ItinerariesService,
    private readonly notices: BookingNotices,
    private readonly statements: StatementsService,
  ) {}

  async confirm(locked: LockedBooking, now: Date): Promise<void> {
    const { booking } = locked;
    // What reads comes first, so that all the writes go out together.
    const itinerary = await this.itineraries.planFirst(booking);
    await this.notices.confirmed(booking);
    await this.itineraries.writeFirst(itinerary);
    await this.statements.issue(booking, now);
    await locked.confirm(now, itinerary.span);
  }
}
