import { HOUR_MS } from './calendar';
import { isLiveStatus, tripStatusAt, type TripTiming } from './status';

export const DELAY_STATUS_LIFETIME_MS = 6 * HOUR_MS;

/** Two of the handoff's three conditions; whether the app is installed only the phone knows. */
export function canOpenCompanion(
  trip: TripTiming & { product: { companionEligible: boolean } },
  now: Date,
): boolean {
  return (
    trip.product.companionEligible && isLiveStatus(tripStatusAt(trip, now))
  );
}

export function isDelayStatusFresh(
  delay: { updatedAt: Date | string },
  now: Date,
): boolean {
  return (
    now.getTime() - new Date(delay.updatedAt).getTime() <=
    DELAY_STATUS_LIFETIME_MS
  );
}

/** Whether tickets can be issued for an itinerary item. */
export function takesTickets(item: { kind: string }): boolean {
  return item.kind === 'flight' || item.kind === 'rail';
}
