import type { LegDirection } from '../catalog/catalog-codes';
import { todayInJapan } from './calendar';
import { isLiveStatus, tripStatusAt, type TripTiming } from './status';
import { dateOfTripDay, legInstants, type Timetable } from './timetable';

type TripLeg = Timetable & { day: number };

export function hasLegLeft(
  leg: TripLeg,
  departureDate: string,
  now: Date,
): boolean {
  return legInstants(leg, dateOfTripDay(departureDate, leg.day)).start <= now;
}

/** A trip starts when its outbound leg leaves. One with no leg counts as started from its second day. */
export function hasSetOff(
  outboundLeg: TripLeg | null,
  departureDate: string,
  now: Date,
): boolean {
  return outboundLeg
    ? hasLegLeft(outboundLeg, departureDate, now)
    : todayInJapan(now) > departureDate;
}

export interface BookedTrip extends TripTiming {
  departureDate: string;
  options: { outboundLeg: TripLeg | null };
  cancelledLegs: readonly LegDirection[];
}

/** Of a paid trip. Once it has started, only an agent can; one whose outbound run is cancelled never starts. */
export function memberMayCancel(trip: BookedTrip, now: Date): boolean {
  const status = tripStatusAt(trip, now);
  if (trip.cancelledLegs.includes('outbound'))
    return status === 'completed' || isLiveStatus(status);
  return (
    isLiveStatus(status) &&
    !hasSetOff(trip.options.outboundLeg, trip.departureDate, now)
  );
}

/** The seat wish, the request and the arrival time, until the day before departure ends in Japan. */
export function mayEditRequests(
  trip: TripTiming & { departureDate: string },
  now: Date,
): boolean {
  return (
    isLiveStatus(tripStatusAt(trip, now)) &&
    todayInJapan(now) < trip.departureDate
  );
}
