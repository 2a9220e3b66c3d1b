import { dateInZone } from '@travel-booking/contract';
import { differences, isSavedAs, type ItemDraft } from './drafts';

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
 * A stored itinerary, moved by the difference between what was planned `before` a change and `after` it.
 * What agents have added, edited or removed stays so, except on a leg that becomes another ride.
 */
export function followPlans(
  stored: ItemDraft[],
  before: ItemDraft[],
  after: ItemDraft[],
): ItemDraft[] {
  const [had, was, is] = [stored, before, after].map(byRole);
  const items = new Set(stored);
  for (const [role, old] of was) {
    const planned = is.get(role);
    if (planned && isSavedAs(old, planned)) continue;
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
  const added = [...is].filter(([role]) => !was.has(role) && !had.has(role));
  return [...items, ...added.map(([, item]) => item)];
}
