import {
  DEFAULT_PAGE_SIZE,
  judge,
  stringRule,
  wholeNumberRule,
  type FieldRule,
  type Page,
  type PageQueryDto,
} from '@travel-booking/contract';
import { invalidInput } from './api-error';

export type CursorKey = (string | number | Date)[];

/** Rules for the parts of a cursor, beside the contract's `idRule`, `dateRule` and `textRule`. */
export const cursorNumber: FieldRule = wholeNumberRule({
  min: -(2 ** 31),
  max: 2 ** 31 - 1,
});
export const cursorInstant: FieldRule = stringRule({}, String, (text) =>
  /^[12]/.test(text) && new Date(text).toJSON() === text ? null : 'invalid',
);

export function pageSize(query: PageQueryDto): number {
  return query.limit ?? DEFAULT_PAGE_SIZE;
}

/** The sort key of the last row seen, checked part by part; null on the first page. */
export function readCursor<Key extends (string | number)[]>(
  { cursor }: PageQueryDto,
  parts: FieldRule[],
): Key | null {
  if (!cursor) return null;
  let key: unknown;
  try {
    key = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw invalidInput({ cursor: 'invalid' });
  }
  if (
    !Array.isArray(key) ||
    key.length !== parts.length ||
    parts.some((rule, index) => judge(rule, key[index]))
  ) {
    throw invalidInput({ cursor: 'invalid' });
  }
  return key as Key;
}

/** `rows` is fetched with one more than the page size, to tell whether a page follows. */
export function toPage<Item>(
  rows: Item[],
  query: PageQueryDto,
  keyOf: (row: Item) => CursorKey,
): Page<Item> {
  const items = rows.slice(0, pageSize(query));
  const nextCursor =
    rows.length > items.length
      ? Buffer.from(JSON.stringify(keyOf(items[items.length - 1]))).toString(
          'base64url',
        )
      : null;
  return { items, nextCursor };
}

/** A LIKE pattern in which the user's `%` and `_` are plain text. */
export function containsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
