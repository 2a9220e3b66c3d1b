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
}

/** Of a paid trip. Once it has started, only an agent can. */
export function memberMayCancel(trip: BookedTrip, now: Date): boolean {
  return (
    isLiveStatus(tripStatusAt(trip, now)) &&
    !hasSetOff(trip.options.outboundLeg, trip.departureDate, now)
  );
}
