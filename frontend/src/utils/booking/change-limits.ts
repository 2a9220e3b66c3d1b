import {
  hasLegLeft,
  hasSetOff,
  isLiveStatus,
  type ItineraryItemDto,
  LEG_DIRECTIONS,
  type LegDirection,
  type TripDto,
  tripStatusAt,
} from '@travel-booking/contract';

export function itemOfLeg(
  { itinerary, options }: TripDto,
  direction: LegDirection,
): ItineraryItemDto | undefined {
  const service = options[`${direction}Leg`]?.serviceNumber;
  return itinerary.find(({ serviceNumber }) => serviceNumber === service);
}

/** Once the trip has begun, a member can change only the way home. */
export function isUnderWay(trip: TripDto, now: Date): boolean {
  return (
    !trip.cancelledLegs.includes('outbound') &&
    hasSetOff(trip.options.outboundLeg, trip.departureDate, now)
  );
}

/** Why a member can't change this train or flight. One that is cancelled can always be changed. */
export function legLock(
  trip: TripDto,
  direction: LegDirection,
  now: Date,
): 'departed' | 'ticketed' | undefined {
  const leg = trip.options[`${direction}Leg`];
  if (!leg || trip.cancelledLegs.includes(direction)) return undefined;
  if (hasLegLeft(leg, trip.departureDate, now)) return 'departed';
  const item = itemOfLeg(trip, direction);
  const isIssued = trip.tickets.some(
    ({ itineraryItemId, addedByMember }) =>
      itineraryItemId === item?.id && !addedByMember,
  );
  return isIssued ? 'ticketed' : undefined;
}

export function memberMayChange(trip: TripDto, now: Date): boolean {
  return (
    isLiveStatus(tripStatusAt(trip, now)) &&
    (!isUnderWay(trip, now) ||
      LEG_DIRECTIONS.some(
        (direction) =>
          trip.options[`${direction}Leg`] && !legLock(trip, direction, now),
      ))
  );
}
