import { dateInZone } from '@travel-booking/contract';
import { differences, isSavedAs, type ItemDraft } from './drafts';
import {
  planItinerary,
  planKey,
  type Lodging,
  type PlannedBooking,
} from './plan-itinerary';

type Sold = [booking: PlannedBooking, lodging: Lodging | null];

/** Gives a stored itinerary as it is after a change. */
type Move = (stored: ItemDraft[]) => ItemDraft[];

/** What an item is in the trip, whatever its time and details. Activities may share a title, but not a day. */
function roleOf({
  legId,
  kind,
  accommodationId,
  title,
  start,
  startZone,
}: ItemDraft): string {
  if (legId) return 'leg';
  const day = kind === 'activity' ? dateInZone(start, startZone) : '';
  return `${kind} ${accommodationId ?? title} ${day}`;
}

/** Items of one role are told apart by their order, as check-in is from check-out. */
function byRole(items: ItemDraft[]): Map<string, ItemDraft> {
  const roles = items.map(roleOf);
  return new Map(
    items.map((item, position) => {
      const role = roles[position];
      const turn = roles.slice(0, position).filter((one) => one === role);
      return [`${role} ${turn.length}`, item];
    }),
  );
}

function isSameRide(one: ItemDraft, other: ItemDraft): boolean {
  return (['legId', 'runDate', 'fromName', 'toName'] as const).every(
    (field) => one[field] === other[field],
  );
}

/**
 * Moves a stored itinerary by the difference between what was planned `before` a change and `after` it.
 * What agents have added, edited or removed stays so, except on a leg that becomes another ride.
 */
function moveBetween(before: ItemDraft[], after: ItemDraft[]): Move {
  const [was, is] = [before, after].map(byRole);
  const changed = [...was].filter(
    ([role, old]) => !is.has(role) || !isSavedAs(old, is.get(role)!),
  );
  const added = [...is].filter(([role]) => !was.has(role));
  return (stored) => {
    const had = byRole(stored);
    const items = new Set(stored);
    for (const [role, old] of changed) {
      const planned = is.get(role);
      const item = old.legId
        ? stored.find(
            ({ legId, runDate }) =>
              legId === old.legId && runDate === old.runDate,
          )
        : had.get(role);
      if (item) items.delete(item);
      if (planned?.legId && !(item && isSameRide(old, planned)))
        items.add({ ...planned, id: item?.id });
      else if (planned && item)
        items.add({ ...item, ...differences(old, planned) });
    }
    return [
      ...items,
      ...added.flatMap(([role, item]) => (had.has(role) ? [] : item)),
    ];
  };
}

/** For one batch of bookings. A train's are mostly sold alike, so each difference is worked out once. */
export class PlanFollower {
  private readonly moves = new Map<string, Move>();

  follow(stored: ItemDraft[], before: Sold, after: Sold): ItemDraft[] {
    const key = planKey(...before) + planKey(...after);
    const move =
      this.moves.get(key) ??
      moveBetween(planItinerary(...before), planItinerary(...after));
    this.moves.set(key, move);
    return move(stored);
  }
}
