import { MAX_LIVE_HOLDS } from '@travel-booking/contract';

/** Locks the holds that `clauses` pick, and reads each as a `LockedHold`. */
export function lockHoldsSql(clauses: string): string {
  return `select id, departure_id as "departureId", seats, claims, state from seat_hold where ${clauses} for update`;
}

export function isOverdueSql(now: string): string {
  return `state = 'held' and expires_at <= ${now}`;
}

/** The lowest slot that the holder has free, or null. */
export function freeSlotSql(holderId: string): string {
  return `(select min(free) from generate_series(1, ${MAX_LIVE_HOLDS}) free
    where free <> all (array(select slot from seat_hold where holder_id = ${holderId} and state = 'held' and slot is not null)))`;
}

/** `offset 0` makes it start from the few overdue holds, and never from all that a departure has sold. */
export function hasOverdueHoldsSql(
  departureId: string,
  holderId: string,
  now: string,
): string {
  return `exists (
    select from (select departure_id, holder_id from seat_hold where ${isOverdueSql(now)} order by expires_at offset 0) overdue
    where departure_id = ${departureId} or holder_id = ${holderId})`;
}

export interface NewHold {
  departureId: string;
  seats: number;
  holderId: string;
  slot: number | null;
  expiresAt: Date;
}

/** The check that fails the whole statement when too few seats are left. */
export const SEATS_CHECK = 'departure_seats';

/**
 * Runs `storeBooking`, which returns an id, stores that booking's hold, and takes its seats; all of it or
 * none. The seats come last, so a busy departure's row is locked for little more than the commit. Takes `$1` to `$5`.
 */
export function takeSeatsSql(storeBooking: string): string {
  return `with stored as (${storeBooking}), hold as (
      insert into seat_hold (id, departure_id, seats, holder_id, slot, expires_at, state, claims)
      select id, $1, $2, $3, $4, $5, 'held', '[]' from stored
      returning seats
    )
    update departure set seats_held = seats_held + (select seats from hold) where id = $1`;
}

export function takeSeatsValues({
  departureId,
  seats,
  holderId,
  slot,
  expiresAt,
}: NewHold): unknown[] {
  return [departureId, seats, holderId, slot, expiresAt];
}
