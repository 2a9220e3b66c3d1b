import { MAX_LIVE_HOLDS } from '@travel-booking/contract';
import { seatsLeftSql } from '../catalog-sql';

/** Locks the holds that `clauses` pick, and reads each as a `LockedHold`. */
export function lockHoldsSql(clauses: string): string {
  return `select id, departure_id as "departureId", seats, claims, state from seat_hold where ${clauses} for update`;
}

// Parts for the statements that create a booking. Taking the seats in the very
// statement that stores it keeps a busy departure's row locked for no round trip.

/** The lowest slot that the holder has free, or null. */
export function freeSlotSql(holderId: string): string {
  return `(select min(free) from generate_series(1, ${MAX_LIVE_HOLDS}) free
    where free <> all (array(select slot from seat_hold where holder_id = ${holderId} and state = 'held' and slot is not null)))`;
}

export function hasOverdueHoldsSql(
  departureId: string,
  holderId: string,
  now: string,
): string {
  return `exists (select from seat_hold
    where state = 'held' and expires_at <= ${now} and (departure_id = ${departureId} or holder_id = ${holderId}))`;
}

export interface NewHold {
  id: string;
  departureId: string;
  seats: number;
  holderId: string;
  slot: number | null;
  expiresAt: Date;
}

/** Takes `$1` to `$6`. `hold` has one row if the seats were taken, and none if too few are left. */
export const TAKE_SEATS = `with seats as (
    update departure set seats_held = seats_held + $3
    where id = $2 and ${seatsLeftSql('departure')} >= $3
    returning id
  ), hold as (
    insert into seat_hold (id, departure_id, seats, holder_id, slot, expires_at, state, claims)
    select $1, id, $3, $4, $5, $6, 'held', '[]' from seats
    returning id
  )`;

export function takeSeatsValues({
  id,
  departureId,
  seats,
  holderId,
  slot,
  expiresAt,
}: NewHold): unknown[] {
  return [id, departureId, seats, holderId, slot, expiresAt];
}
