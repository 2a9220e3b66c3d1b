import { Injectable } from '@nestjs/common';
import {
  feeAmount,
  isOnSale,
  LEG_DIRECTIONS,
  type ChangeRequestDto,
  type DepartureOfferDto,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { BookingRows } from '../../bookings/booking-rows';
import type { Booking } from '../../bookings/booking.entity';
import type { LockedBooking } from '../../bookings/locked-booking';
import { isByHand, RefundBook } from '../../bookings/refund-book';
import {
  liveChange,
  stockNeeds,
  type OpenChange,
  type TripPlan,
} from '../../bookings/trip-plan';
import { HoldsService } from '../../catalog/holds/holds.service';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/settings';
import { Database } from '../../database/database';
import { RateLimits, type RateLimit } from '../../database/rate-limits';
import { afterWaiver, feePercentOf } from '../cancellation/cancellation-quote';
import { checkoutError } from '../checkout-error';
import { UNPAID_SEAT_LIMIT } from '../holding/hold-prospect';
import { readChosenOffer } from '../planning/chosen-offer';
import { takeMore } from '../planning/shortages';
import { chosenIds, keepsLeg } from '../planning/trip-planning';
import { changeLines } from './change-lines';
import { priceChange } from './change-pricing';
import { whyNotByMember, type TripState } from './change-rules';
import { changeParty } from './changed-party';
import { readTripRides, voidedBy } from './trip-tickets';

/** An open quote with less time left than this is made afresh. */
const WORTH_KEEPING_MS = 10_000;

/** The seats that a member's quotes hold for people who are added. */
const QUOTED_SEAT_LIMIT: RateLimit = {
  name: 'quoted-seats',
  ...UNPAID_SEAT_LIMIT,
};

/** A quote without what is drawn afresh for each one. */
function substanceOf(change: OpenChange | null): object | null {
  if (!change) return null;
  const travellers = change.travellers.map((one) => ({ ...one, id: '' }));
  return { ...change, id: '', holdId: '', travellers };
}

function keepsStay(before: TripPlan, after: TripPlan): boolean {
  const stayOf = ({ roomPlan, rooms }: TripPlan): unknown[] => [
    roomPlan?.id,
    rooms.map(({ adults, children, infants }) => [adults, children, infants]),
  ];
  return isDeepStrictEqual(stayOf(before), stayOf(after));
}

/** The offer has the departure's dates. Where an agent has moved the trip, a new leg must fall on the old one's day. */
function onTripDays(
  plan: TripPlan,
  booking: Booking,
  offer: DepartureOfferDto,
): TripPlan {
  if (offer.departure.date === booking.departureDate) return plan;
  const [outboundLeg, returnLeg] = LEG_DIRECTIONS.map((direction) => {
    const [was, is] = [booking[`${direction}Leg`], plan[`${direction}Leg`]];
    if (was?.date !== is?.date)
      throw new ApiError(
        409,
        'trip_moved',
        "The trip has moved off its departure's dates, so an agent changes its legs in the itinerary.",
      );
    return was && is && { ...is, day: was.day };
  });
  return { ...plan, outboundLeg, returnLeg };
}

/** Prices a change to a paid trip, and holds what it needs beside the trip's own stock. */
@Injectable()
export class ChangeQuoter {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly limits: RateLimits,
    private readonly rows: BookingRows,
    private readonly holds: HoldsService,
    private readonly refunds: RefundBook,
  ) {}

  /** Asking again for the quote that is open leaves it, and its checkout, as they are. */
  async quote(
    locked: LockedBooking,
    request: ChangeRequestDto,
    byAgent: boolean,
  ): Promise<void> {
    const { booking } = locked;
    const state = await this.stateOf(booking);
    const chosen = chosenIds(booking, request.options);
    const offer = await readChosenOffer(this.db, booking.departureId, chosen);
    const change = await this.draft(state, offer, request, byAgent);
    const refusal = !byAgent && whyNotByMember(change, state);
    if (refusal) throw checkoutError(refusal);
    const open = liveChange(booking, this.clock.after(WORTH_KEEPING_MS));
    if (isDeepStrictEqual(substanceOf(open), substanceOf(change))) return;

    const needs = stockNeeds(booking, change.plan);
    const excess = await this.holds.excessOver(booking.holdId, needs);
    if (!byAgent && excess.seats > 0) {
      if (!isOnSale(booking.departureDate, state.now))
        throw checkoutError('sales_closed');
      if (
        !(await this.limits.allows(
          QUOTED_SEAT_LIMIT,
          booking.userId,
          excess.seats,
        ))
      )
        throw checkoutError('too_many_unpaid');
    }
    // What the earlier quote holds is as good as free.
    const wanted = booking.openChange
      ? await this.holds.excessOver(booking.openChange.holdId, excess)
      : excess;
    const expiresAt = this.clock.after(this.settings.holdSeconds * 1000);
    await takeMore(offer, change.plan, wanted, () =>
      locked.quoteChange(change, excess, expiresAt),
    );
  }

  async stateOf(booking: Booking): Promise<TripState> {
    const rides = await readTripRides(this.db, booking);
    return { booking, ...rides, now: this.clock.now() };
  }

  private async draft(
    { booking, cancelledLegs, tickets, now }: TripState,
    offer: DepartureOfferDto,
    request: ChangeRequestDto,
    byAgent: boolean,
  ): Promise<OpenChange> {
    // A trip that was sold with no place for infants takes them if its product now does.
    const { infantAgeLimit, infantsPerAdult } =
      booking.product.infantsPerAdult > 0 ? booking.product : offer;
    const infantTerms = { infantAgeLimit, infantsPerAdult };
    const before = await this.rows.travellersOf(booking.id);
    const people = changeParty(booking, before, request, infantTerms, now);
    const {
      plan: priced,
      travellers,
      givenUpYen,
    } = priceChange(
      { booking, offer, people, infantTerms, cancelledLegs },
      request,
    );
    const plan = onTripDays(priced, booking, offer);
    const changedLegs = LEG_DIRECTIONS.filter(
      (direction) =>
        plan[`${direction}Leg`] &&
        !keepsLeg(booking, direction, request.options ?? {}),
    );
    const moved = people.staying.filter(
      ({ id, room }, index) =>
        people.askedRooms[index] !== undefined &&
        travellers.some((person) => person.id === id && person.room !== room),
    );
    const changesOutset =
      changedLegs.includes('outbound') ||
      people.leaving.length + people.added.length + moved.length > 0 ||
      !keepsStay(booking, plan);
    if (!changesOutset && changedLegs.length === 0)
      throw checkoutError('nothing_changed');

    const feePercent = feePercentOf(booking, cancelledLegs, now);
    const feeYen = afterWaiver(
      feeAmount(givenUpYen, feePercent),
      request.waiveYen,
    );
    const dueYen = plan.totalYen + feeYen - booking.totalYen;
    return {
      id: randomUUID(),
      holdId: randomUUID(),
      ...{ plan, travellers, infantTerms, changedLegs, changesOutset },
      ...{ cancelledLegs, feePercent, feeYen, dueYen, byAgent },
      settledByAgent:
        dueYen > 0
          ? byAgent
          : isByHand(await this.refunds.sharesOf(booking.id, -dueYen)),
      voidedTickets: voidedBy({ changedLegs, travellers }, tickets).length,
      lines: changeLines(booking, plan, { ...people, moved }),
    };
  }
}
