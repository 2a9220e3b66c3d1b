import type { TripGroup } from '@travel-booking/contract';

const PAID = `status in ('confirmed', 'in_travel', 'completed')`;

/** A hold that the member walked away from is no trip. */
export const IS_LISTED = `cancel_reason is distinct from 'released'`;

export function isLiveAt(now: string): string {
  return `${PAID} and ends_at > ${now}`;
}

/** `tripGroupAt` in SQL. It goes by dates, since a stored status can be a minute behind. */
export function isInGroupAt(group: TripGroup, now: string): string {
  const conditions: Record<TripGroup, string> = {
    upcoming: `${PAID} and starts_at > ${now}`,
    in_travel: `${isLiveAt(now)} and starts_at <= ${now}`,
    past: `${PAID} and ends_at <= ${now}`,
    held: `status = 'held' and hold_expires_at > ${now}`,
    cancelled: `(status = 'cancelled' or status = 'held' and hold_expires_at <= ${now})`,
  };
  return conditions[group];
}
