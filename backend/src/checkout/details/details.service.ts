import { LockMode } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import {
  CHOICE_FIELDS,
  isLiveStatus,
  tripStatusAt,
  type BookingDto,
  type PastTravellerDto,
  type TravellerNameDto,
  type UpdateBookingDto,
} from '@travel-booking/contract';
import { withGivenName } from '../../bookings/booking-dto';
import { BookingViews } from '../../bookings/booking-views';
import { Traveller } from '../../bookings/traveller.entity';
import { HoldsService } from '../../catalog/holds/holds.service';
import type { Actor } from '../../common/access';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { TicketsService } from '../../tickets/tickets.service';
import { BookingLock, requireLiveHold } from '../booking-lock';
import { checkoutError } from '../checkout-error';
import { BookingEditor } from './booking-editor';
import { nameColumns } from './traveller-checks';

const PAST_TRAVELLERS = `select name_latin as "nameLatin", min(family_name) as "familyName", birth_date as "birthDate"
  from booking join traveller on traveller.booking_id = booking.id
  where booking.user_id = $1 and booking.confirmed_at is not null
  group by name_latin, birth_date
  order by max(booking.created_at) desc, min(position)
  limit 30`;

@Injectable()
export class DetailsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly lock: BookingLock,
    private readonly editor: BookingEditor,
    private readonly holds: HoldsService,
    private readonly tickets: TicketsService,
    private readonly views: BookingViews,
  ) {}

  async update(
    member: Actor,
    id: string,
    changes: UpdateBookingDto,
  ): Promise<BookingDto> {
    // An overdue hold on another departure may still sit on the allotment that is wanted.
    if (CHOICE_FIELDS.some((field) => changes.options?.[field]))
      await this.holds.releaseOverdue();
    const booking = await this.lock.asOwner(member, id, async (sale) => {
      requireLiveHold(sale.booking, this.clock.now());
      await this.editor.apply(sale, changes);
      return sale.booking;
    });
    return this.views.of(booking);
  }

  /** A member may until a ticket is issued. An agent always may, since they reissue the ticket. */
  async correctName(
    actor: Actor,
    id: string,
    travellerId: string,
    name: TravellerNameDto,
  ): Promise<BookingDto> {
    const corrected = await this.lock.asOwnerOrAgent(
      actor,
      id,
      async ({ booking }) => {
        const now = this.clock.now();
        const status = tripStatusAt(booking, now);
        if (!isLiveStatus(status))
          throw checkoutError(
            status === 'completed' ? 'trip_over' : 'not_confirmed',
          );
        // A ticket being issued refers to this row, so the lock waits for it.
        const traveller = await this.db.em.findOne(
          Traveller,
          { id: travellerId, bookingId: id },
          { lockMode: LockMode.PESSIMISTIC_WRITE },
        );
        if (!traveller) throw notFound('traveller');
        if (actor.role === 'agent')
          Object.assign(booking, { updatedBy: actor.email, updatedAt: now });
        else if (await this.tickets.hasTicket(travellerId))
          throw checkoutError('ticket_issued');
        Object.assign(traveller, nameColumns(name));
        return booking;
      },
    );
    return this.views.of(corrected);
  }

  async pastTravellers(member: Actor): Promise<PastTravellerDto[]> {
    const rows = await this.db.query<Omit<PastTravellerDto, 'givenName'>>(
      PAST_TRAVELLERS,
      [member.id],
    );
    return rows.map(withGivenName);
  }
}
