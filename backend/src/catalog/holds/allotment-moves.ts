import type { Database } from '../../database/database';
import type { AllotmentClaim } from './seat-hold.entity';

/** A change to one allotment's two counters. */
export interface AllotmentMove extends Omit<AllotmentClaim, 'quantity'> {
  held: number;
  sold: number;
}

function moveSql(table: string, owner: string): string {
  return `update ${table} set held = held + $3, sold = sold + $4
    where ${owner} = $1 and date = $2 and held + sold + $3 + $4 <= total returning id`;
}

const MOVE = {
  leg: moveSql('leg_allotment', 'leg_id'),
  room: moveSql('room_allotment', 'room_plan_id'),
};

/** `perUnit` says what each claimed seat or room adds to the counters. */
export function movesOf(
  claims: AllotmentClaim[],
  perUnit: { held: number; sold: number },
): AllotmentMove[] {
  return claims.map(({ quantity, ...allotment }) => ({
    ...allotment,
    held: quantity * perUnit.held,
    sold: quantity * perUnit.sold,
  }));
}

/** Stops at the first allotment that is too small and returns it; the caller must then roll back. */
export async function applyMoves(
  db: Database,
  moves: AllotmentMove[],
): Promise<AllotmentMove | null> {
  const keyOf = ({ kind, id, date }: AllotmentMove): string =>
    `${kind} ${id} ${date}`;
  // Every transaction locks allotments in this one order, so none deadlocks.
  for (const move of [...moves].sort((a, b) =>
    keyOf(a).localeCompare(keyOf(b)),
  )) {
    const moved = await db.queryOne(MOVE[move.kind], [
      move.id,
      move.date,
      move.held,
      move.sold,
    ]);
    if (!moved && move.held + move.sold > 0) return move;
  }
  return null;
}
