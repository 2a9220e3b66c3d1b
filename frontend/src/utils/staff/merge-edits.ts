export interface MergedEdits<Values> {
  values: Values;
  /** Fields that both people changed, to different values. Mine are in `values`. */
  clashes: (keyof Values & string)[];
}

// A form holds what was typed, so 48600 and "48600", or null and "", are one value.
function asTyped(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(asTyped);
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  return Object.entries(value)
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([key, part]) => [key, asTyped(part)]);
}

function same(a: unknown, b: unknown): boolean {
  return JSON.stringify(asTyped(a)) === JSON.stringify(asTyped(b));
}

/** Lists that still hold the same saved rows in the same order. */
function areSameRows(lists: unknown[]): lists is object[][] {
  const [first, ...others] = lists.map((list) =>
    Array.isArray(list) ? list.map((row) => row?.id) : [undefined],
  );
  return first.every(Boolean) && others.every((ids) => same(ids, first));
}

function mergeField(
  opened: unknown,
  mine: unknown,
  theirs: unknown,
): { value: unknown; isClash: boolean } {
  if (same(opened, mine)) return { value: theirs, isClash: false };
  const lists = [opened, mine, theirs];
  if (!areSameRows(lists))
    return {
      value: mine,
      isClash: !same(opened, theirs) && !same(mine, theirs),
    };
  const rows = lists[0].map((row, index) =>
    mergeEdits(row, lists[1][index], lists[2][index]),
  );
  return {
    value: rows.map(({ values }) => values),
    isClash: rows.some(({ clashes }) => clashes.length > 0),
  };
}

/** Lays my edits of `opened` over someone else's: field by field, and row by row in a list such as an itinerary. */
export function mergeEdits<Values extends object>(
  opened: Values,
  mine: Values,
  theirs: Values,
): MergedEdits<Values> {
  const fields = Object.keys({ ...theirs, ...mine }) as (keyof Values &
    string)[];
  const merged = fields.map((field) => ({
    field,
    ...mergeField(opened[field], mine[field], theirs[field]),
  }));
  return {
    values: Object.fromEntries(
      merged.map(({ field, value }) => [field, value]),
    ) as Values,
    clashes: merged.filter(({ isClash }) => isClash).map(({ field }) => field),
  };
}
