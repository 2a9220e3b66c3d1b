/** A SQL expression for every field of a reply, so that a forgotten field fails to compile. */
export type SqlFields<Dto> = Record<keyof Dto, string>;

export function jsonObject(fields: Record<string, string>): string {
  const pairs = Object.entries(fields).map(
    ([key, expression]) => `'${key}', ${expression}`,
  );
  return `json_build_object(${pairs.join(', ')})`;
}

/** The rows of a query as a JSON array, which is empty and not null when there are none. */
export function jsonArray(element: string, orderBy: string): string {
  return `coalesce(json_agg(${element} order by ${orderBy}), '[]')`;
}

export function columns<Field extends string>(
  alias: string,
  ...fields: Field[]
): Record<Field, string> {
  const entries = fields.map((field) => [
    field,
    `${alias}.${field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`)}`,
  ]);
  return Object.fromEntries(entries) as Record<Field, string>;
}
