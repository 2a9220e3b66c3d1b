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
    const span = await this.itineraries.writeFromBooking(booking);
    await this.statements.issue(booking, now);
    await this.notices.confirmed(booking);
    await locked.confirm(now, span);
  }
}
