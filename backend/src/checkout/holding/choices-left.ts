import {
  CHOICE_FIELDS,
  cheapestOptions,
  LEG_DIRECTIONS,
  legHasRoom,
  planHasRoom,
  type ChoiceField,
  type DepartureOfferDto,
  type TripOptionsDto,
} from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';
import { chosenIds, sameStations } from '../planning/trip-planning';

export interface ChoicesLeft {
  options: TripOptionsDto;
  gone: ChoiceField[];
}

/** An ended hold's choices as far as they can still be held, and the cheapest that can in place of the rest. */
export function choicesLeft(
  old: Booking,
  offer: DepartureOfferDto,
): ChoicesLeft {
  const wanted = chosenIds(old);
  const withRoom = [
    ...[...offer.outboundLegs, ...offer.returnLegs].filter((leg) =>
      legHasRoom(leg, old),
    ),
    ...offer.roomPlans.filter((plan) => planHasRoom(plan, old.rooms.length)),
  ];
  const gone = CHOICE_FIELDS.filter(
    (field) =>
      wanted[field] && !withRoom.some(({ id }) => id === wanted[field]),
  );
  const options = { ...wanted, returnDaysLater: offer.returnDaysLater };
  const cheapest = cheapestOptions(offer, old);
  for (const field of gone) options[field] = cheapest?.[field];
  for (const direction of LEG_DIRECTIONS) {
    const booked = old[`${direction}Leg`];
    const choice = offer[`${direction}Legs`].find(
      ({ id }) => id === options[`${direction}LegId`],
    );
    if (booked && choice) Object.assign(options, sameStations(booked, choice));
  }
  return { options, gone };
}
