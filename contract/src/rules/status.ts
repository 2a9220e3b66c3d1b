import type { BookingStatus } from '../bookings/booking-codes';
import { addDays, dateInZone, instantInZone } from './calendar';

type Moment = Date | string;

export interface TripTiming {
  status: BookingStatus;
  /** The start of the first itinerary day. */
  startsAt: Moment;
  /** The start of the day after the last item. */
  endsAt: Moment;
  holdExpiresAt?: Moment | null;
}

/** The lists of `GET /bookings?status=`, and the status that each holds. */
export const TRIP_GROUPS = {
  upcoming: 'confirmed',
  in_travel: 'in_travel',
  past: 'completed',
  cancelled: 'cancelled',
  held: 'held',
} as const satisfies Record<string, BookingStatus>;
export type TripGroup = keyof typeof TRIP_GROUPS;

/** The status at `now`, however old the stored or saved one is. */
export function tripStatusAt(trip: TripTiming, now: Date): BookingStatus {
  const hasCome = (moment: Moment): boolean => new Date(moment) <= now;
  if (trip.status === 'cancelled') return 'cancelled';
  if (trip.status === 'held') {
    return trip.holdExpiresAt && hasCome(trip.holdExpiresAt)
      ? 'cancelled'
      : 'held';
  }
  if (hasCome(trip.endsAt)) return 'completed';
  return hasCome(trip.startsAt) ? 'in_travel' : 'confirmed';
}

export function tripGroupAt(trip: TripTiming, now: Date): TripGroup {
  const status = tripStatusAt(trip, now);
  if (status === 'confirmed') return 'upcoming';
  return status === 'completed' ? 'past' : status;
}

/** Paid for, and neither over nor cancelled. */
export function isLiveStatus(status: BookingStatus): boolean {
  return status === 'confirmed' || status === 'in_travel';
}

export interface TimedItem {
  start: Date;
  startZone: string;
  end: Date | null;
  endZone: string | null;
}

export interface TripSpan {
  startsAt: Date;
  endsAt: Date;
}

/**
 * From midnight where the trip begins until its last day is over both where it
 * ends and at the destination. `items` has at least one entry.
 */
export function tripSpanOf(
  items: TimedItem[],
  destinationZone: string,
): TripSpan {
  const midnight = (instant: Date, zone: string, daysOn: number): number =>
    instantInZone(
      addDays(dateInZone(instant, zone), daysOn),
      '00:00',
      zone,
    ).getTime();
  const first = items.reduce((a, b) => (b.start < a.start ? b : a));
  const ends = items.flatMap((item) =>
    [item.endZone ?? item.startZone, destinationZone].map((zone) =>
      midnight(item.end ?? item.start, zone, 1),
    ),
  );
  return {
    startsAt: new Date(midnight(first.start, first.startZone, 0)),
    endsAt: new Date(Math.max(...ends)),
  };
}
