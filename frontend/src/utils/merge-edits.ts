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

/** Lays my edits of `opened` over someone else's, field by field. */
export function mergeEdits<Values extends object>(
  opened: Values,
  mine: Values,
  theirs: Values,
): MergedEdits<Values> {
  const fields = Object.keys(theirs) as (keyof Values & string)[];
  const edited = fields.filter((field) => !same(opened[field], mine[field]));
  return {
    values: {
      ...theirs,
      ...Object.fromEntries(edited.map((field) => [field, mine[field]])),
    },
    clashes: edited.filter(
      (field) =>
        !same(opened[field], theirs[field]) &&
        !same(mine[field], theirs[field]),
    ),
  };
}
