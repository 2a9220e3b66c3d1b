import { Injectable } from '@nestjs/common';
import { isSamePerson, type TravellerNameDto } from '@travel-booking/contract';
import { BookingLock } from '../../bookings/booking-lock';
import { BookingRows } from '../../bookings/booking-rows';
import type { Booking } from '../../bookings/booking.entity';
import type { Actor } from '../../common/access';
import { invalidInput, notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { TicketsService } from '../../tickets/tickets.service';
import { requireLiveTrip } from '../booking-states';
import { checkoutError } from '../checkout-error';
import { nameColumns } from '../details/traveller-rows';

@Injectable()
export class CorrectionsService {
  constructor(
    private readonly clock: Clock,
    private readonly lock: BookingLock,
    private readonly rows: BookingRows,
    private readonly tickets: TicketsService,
  ) {}

  /** A member may until a ticket is issued. An agent always may, since they reissue the ticket. */
  correctName(
    actor: Actor,
    id: string,
    travellerId: string,
    name: TravellerNameDto,
  ): Promise<Booking> {
    return this.lock.asOwnerOrAgent(actor, id, async (locked) => {
      requireLiveTrip(locked.booking, this.clock.now());
      const travellers = await this.rows.travellersOf(id);
      const traveller = travellers.find((one) => one.id === travellerId);
      if (!traveller) throw notFound('traveller');
      if (actor.role !== 'agent' && (await this.tickets.hasTicket(travellerId)))
        throw checkoutError('ticket_issued');
      const others = travellers.filter((one) => one !== traveller);
      const renamed = { ...traveller, ...nameColumns(name) };
      if (others.some((other) => isSamePerson(other, renamed)))
        throw invalidInput({ nameLatin: 'same_person' });
      await locked.setTravellers([...others, renamed]);
      await locked.stamp(actor);
      return locked.booking;
    });
  }
}
