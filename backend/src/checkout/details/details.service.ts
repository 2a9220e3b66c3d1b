import { Injectable } from '@nestjs/common';
import {
  mayEditRequests,
  type BookingDto,
  type PastTravellerDto,
  type RequestsInputDto,
  type UpdateBookingDto,
} from '@travel-booking/contract';
import { withGivenName } from '../../bookings/booking-dto';
import { BookingLock } from '../../bookings/booking-lock';
import { BookingViews } from '../../bookings/booking-views';
import { HoldExpiry } from '../../bookings/hold-expiry';
import type { Actor } from '../../common/access';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { requireLiveHold, requireLiveTrip } from '../booking-states';
import { checkoutError } from '../checkout-error';
import { BookingEditor } from './booking-editor';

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
    private readonly expiry: HoldExpiry,
    private readonly views: BookingViews,
  ) {}

  async update(
    member: Actor,
    id: string,
    changes: UpdateBookingDto,
  ): Promise<BookingDto> {
    // An overdue hold may still sit on the run or the room that is wanted.
    if (changes.options || changes.rooms) await this.expiry.releaseOverdue();
    const booking = await this.lock.asOwner(member, id, async (locked) => {
      requireLiveHold(locked.booking, this.clock.now());
      await this.editor.apply(locked, changes);
      return locked.booking;
    });
    return this.views.of(booking);
  }

  /** A member may until the day before departure, and an agent until the trip is over. */
  async editRequests(
    actor: Actor,
    id: string,
    requests: RequestsInputDto,
  ): Promise<BookingDto> {
    const booking = await this.lock.asOwnerOrAgent(
      actor,
      id,
      async (locked) => {
        const now = this.clock.now();
        requireLiveTrip(locked.booking, now);
        if (actor.role !== 'agent' && !mayEditRequests(locked.booking, now))
          throw checkoutError('requests_closed');
        await locked.enterDetails(requests);
        await locked.stamp(actor);
        return locked.booking;
      },
    );
    return this.views.of(booking);
  }

  async pastTravellers(member: Actor): Promise<PastTravellerDto[]> {
    const rows = await this.db.query<Omit<PastTravellerDto, 'givenName'>>(
      PAST_TRAVELLERS,
      [member.id],
    );
    return rows.map(withGivenName);
  }
}
