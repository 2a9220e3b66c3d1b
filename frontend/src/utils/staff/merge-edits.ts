export interface MergedEdits<Values> {
  values: Values;
  /** Fields that both people changed, to different values. Mine are in `values`. */
  clashes: (keyof Values & string)[];
}

interface Merged {
  value: unknown;
  isClash: boolean;
}

type Fields = Record<string, unknown>;

/** A list's rows in order, each under a name that is the same in every version of the list. */
type NamedRows = Map<string, unknown>;

function hasFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

// A form holds what was typed, so 48600 and "48600", or null and "", are one value.
function asTyped(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(asTyped);
  if (!hasFields(value)) return String(value ?? '');
  return Object.entries(value)
    .filter(([, part]) => (part ?? '') !== '')
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([key, part]) => [key, asTyped(part)]);
}

export function same(a: unknown, b: unknown): boolean {
  return JSON.stringify(asTyped(a)) === JSON.stringify(asTyped(b));
}

/** What a row stands for, whatever else in it is edited. A step or a fee has no such thing. */
function identityOf(row: unknown): string | undefined {
  if (!hasFields(row)) return String(row);
  const id = row.id ?? row.legId ?? row.roomPlanId;
  return id ? [id, row.direction].join() : undefined;
}

/** The share of the filled fields that two rows have in common. */
function likeness(a: Fields, b: Fields): number {
  const filled = Object.keys({ ...a, ...b }).filter(
    (field) => !same(a[field], '') || !same(b[field], ''),
  );
  const shared = filled.filter((field) => same(a[field], b[field]));
  return filled.length === 0 ? 1 : shared.length / filled.length;
}

/** Names each row by its identity, or else after the opened row that it is most like. */
function nameRows(opened: unknown[], rows: unknown[]): NamedRows {
  const names = rows.map(identityOf);
  const pairs = rows.flatMap((row, index) =>
    opened.flatMap((original, place) =>
      names[index] || identityOf(original)
        ? []
        : {
            index,
            name: `#${place}`,
            score: likeness(row as Fields, original as Fields),
          },
    ),
  );
  for (const { index, name, score } of pairs.sort((a, b) => b.score - a.score))
    if (score >= 0.5 && !names[index] && !names.includes(name))
      names[index] = name;
  const named: NamedRows = new Map();
  rows.forEach((row, index) => {
    let name = names[index] ?? JSON.stringify(asTyped(row));
    while (named.has(name)) name += '+';
    named.set(name, row);
  });
  return named;
}

/** The order of whoever moved rows, or else theirs. The other's rows follow those they followed. */
function mergeOrder(
  opened: NamedRows,
  mine: NamedRows,
  theirs: NamedRows,
): string[] {
  const kept = (rows: NamedRows): string[] =>
    [...rows.keys()].filter((name) => opened.has(name) && mine.has(name));
  const [lead, other] = same(kept(opened), kept(mine))
    ? [theirs, mine]
    : [mine, theirs];
  const order = [...lead.keys()];
  let place = 0;
  for (const name of other.keys()) {
    if (!lead.has(name)) {
      while (place < order.length && !other.has(order[place])) place++;
      order.splice(place, 0, name);
    }
    place = order.indexOf(name) + 1;
  }
  return order;
}

function mergeLists(...lists: [unknown[], unknown[], unknown[]]): Merged {
  const [opened, mine, theirs] = lists.map((rows) => nameRows(lists[0], rows));
  const rows = mergeOrder(opened, mine, theirs).map((name) =>
    merge(opened.get(name), mine.get(name), theirs.get(name)),
  );
  return {
    value: rows.map(({ value }) => value).filter((row) => row !== undefined),
    isClash: rows.some(({ isClash }) => isClash),
  };
}

function merge(opened: unknown, mine: unknown, theirs: unknown): Merged {
  if (same(opened, mine) || same(mine, theirs))
    return { value: theirs, isClash: false };
  if (same(opened, theirs)) return { value: mine, isClash: false };
  if (Array.isArray(opened) && Array.isArray(mine) && Array.isArray(theirs))
    return mergeLists(opened, mine, theirs);
  if (!hasFields(opened) || !hasFields(mine) || !hasFields(theirs))
    return { value: mine, isClash: true };
  const { values, clashes } = mergeEdits(opened, mine, theirs);
  return { value: values, isClash: clashes.length > 0 };
}

/** Lays my edits of `opened` over someone else's: field by field, and row by row in a list. */
export function mergeEdits<Values extends object>(
  opened: Values,
  mine: Values,
  theirs: Values,
): MergedEdits<Values> {
  const fields = Object.keys({ ...theirs, ...mine }) as (keyof Values &
    string)[];
  const merged = fields.map((field) => ({
    field,
    ...merge(opened[field], mine[field], theirs[field]),
  }));
  return {
    values: Object.fromEntries(
      merged.map(({ field, value }) => [field, value]),
    ) as Values,
    clashes: merged.filter(({ isClash }) => isClash).map(({ field }) => field),
  };
}
