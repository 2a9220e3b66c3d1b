/**
 * Splits a write into parts of about `size` rows, so that each statement ends well within its time
 * limit. The rows come in the order of their keys, which makes two writes lock in one order, and
 * those of one key stay together.
 */
export function inParts<Row>(
  rows: Row[],
  size: number,
  keyOf: (row: Row, index: number) => string | number,
): Row[][] {
  const byKey = new Map<string | number, Row[]>();
  rows.forEach((row, index) => {
    const key = keyOf(row, index);
    if (!byKey.get(key)?.push(row)) byKey.set(key, [row]);
  });
  const parts: Row[][] = [];
  for (const key of [...byKey.keys()].sort((a, b) => (a < b ? -1 : 1))) {
    if ((parts.at(-1)?.length ?? size) >= size) parts.push([]);
    for (const row of byKey.get(key)!) parts.at(-1)!.push(row);
  }
  return parts;
}
