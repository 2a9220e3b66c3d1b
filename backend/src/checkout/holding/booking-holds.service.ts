import { Injectable } from '@nestjs/common';
import {
  tripStatusAt,
  type BookingDto,
  type HeldAgainDto,
  type HoldSeatsDto,
} from '@travel-booking/contract';
import { isDeepStrictEqual } from 'node:util';
import { BookingAccess } from '../../bookings/booking-access';
import { toBookingDto } from '../../bookings/booking-dto';
import { BookingRows } from '../../bookings/booking-rows';
import { BookingViews } from '../../bookings/booking-views';
import { Booking } from '../../bookings/booking.entity';
import { HoldExpiry } from '../../bookings/hold-expiry';
import type { LockedBooking } from '../../bookings/locked-booking';
import { DeparturesService } from '../../catalog/departures/departures.service';
import { StockShortage } from '../../catalog/holds/holds.service';
import type { Actor } from '../../common/access';
import { ApiError } from '../../common/api-error';
import type { KeyedAttempt } from '../../common/attempt';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { checkoutError } from '../checkout-error';
import { travellerRows } from '../details/traveller-rows';
import { chosenIds } from '../planning/trip-planning';
import { choicesLeft } from './choices-left';
import { HoldPlacer } from './hold-placer';
import type { HoldRequest } from './hold-prospect';

function inTheApp(
  member: Actor,
): Pick<HoldRequest, 'userId' | 'createdBy' | 'channel'> {
  return { userId: member.id, createdBy: member.id, channel: 'app' };
}

/** A member's holds: taking one, finding it again, and holding again after it has ended. */
@Injectable()
export class BookingHoldsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly departures: DeparturesService,
    private readonly placer: HoldPlacer,
    private readonly access: BookingAccess,
    private readonly rows: BookingRows,
    private readonly views: BookingViews,
    private readonly expiry: HoldExpiry,
  ) {}

  async hold(
    member: Actor,
    seats: HoldSeatsDto,
    attempt: KeyedAttempt | null,
  ): Promise<BookingDto> {
    const request = { ...seats, ...inTheApp(member), attempt };
    const { booking, isNew } = await this.placer.inRounds(
      seats.departureId,
      () => this.placer.place(request, this.clock.now()),
    );
    return isNew
      ? toBookingDto(booking, booking.createdAt)
      : this.views.of(booking);
  }

  async liveHolds(member: Actor): Promise<BookingDto[]> {
    const where = {
      userId: member.id,
      status: 'held' as const,
      holdExpiresAt: { $gt: this.clock.now() },
    };
    return this.views.ofMany(
      await this.db.em.find(Booking, where, { orderBy: { createdAt: 'desc' } }),
    );
  }

  /** Repeating it, on this booking or any that followed it, gives the same new one for as long as that stands. */
  async holdAgain(member: Actor, id: string): Promise<HeldAgainDto> {
    const old = await this.access.owned(member, id);
    if (old.confirmedAt) throw checkoutError('already_confirmed');
    if (tripStatusAt(old, this.clock.now()) === 'held')
      throw checkoutError('still_held');
    await this.expiry.releaseOverdue({ wait: true });
    const { departureId, adults, children, infants, returnDaysLater } = old;
    const { seatPreference, request, arrivalTime } = old;
    const readChoices = async (): Promise<ReturnType<typeof choicesLeft>> =>
      choicesLeft(
        old,
        await this.departures.offer(departureId, { returnDaysLater }),
      );
    return this.placer.inRounds(departureId, async () => {
      const { options, gone } = await readChoices();
      const { booking } = await this.placer
        .place(
          {
            ...inTheApp(member),
            ...{ departureId, adults, children, infants },
            rooms: gone.includes('roomPlanId') ? undefined : old.rooms,
            options: { ...options, seatPreference, request, arrivalTime },
            firstTryId: old.firstTryId ?? old.id,
          },
          this.clock.now(),
          (locked) => this.carryOver(old, locked),
        )
        .catch(async (error: unknown) => {
          // A choice may have sold out since it was read. The next round does without it.
          const isSoldOut =
            error instanceof ApiError && error.code === 'sold_out';
          if (
            isSoldOut &&
            !isDeepStrictEqual((await readChoices()).options, options)
          )
            throw new StockShortage([]);
          throw error;
        });
      const lostChoices = gone.filter(
        (field) => chosenIds(booking)[field] !== chosenIds(old)[field],
      );
      return { ...(await this.views.of(booking)), lostChoices };
    });
  }

  private async carryOver(old: Booking, locked: LockedBooking): Promise<void> {
    const { contactEmail: email, contactPhone: phone } = old;
    if (email && phone)
      await locked.enterDetails({ contact: { email, phone } });
    const people = await this.rows.travellersOf(old.id);
    if (people.length > 0)
      await locked.setTravellers(
        travellerRows(people, locked.booking, this.clock.now()),
      );
  }
}
