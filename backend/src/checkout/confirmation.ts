import { Injectable } from '@nestjs/common';
import { HoldsService } from '../catalog/holds/holds.service';
import { ItinerariesService } from '../itineraries/itineraries.service';
import type { Sale } from './booking-lock';
import { BookingNotices } from './notices/booking-notices';

/** Turns a paid hold into a trip, inside the transaction that records the payment. */
@Injectable()
export class Confirmation {
  constructor(
    private readonly holds: HoldsService,
    private readonly itineraries: ItinerariesService,
    private readonly notices: BookingNotices,
  ) {}

  async confirm({ booking, hold }: Sale, now: Date): Promise<void> {
    Object.assign(booking, {
      status: 'confirmed',
      confirmedAt: now,
      holdExpiresAt: null,
    });
    await this.itineraries.writeFromBooking(booking);
    await this.notices.confirmed(booking);
    await this.holds.sell(hold);
  }
}
