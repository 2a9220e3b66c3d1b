import {
  idRule,
  textRule,
  type Page,
  type SearchPageQueryDto,
} from '@travel-booking/contract';
import { pageSize, readCursor, toPage } from '../../common/paging';
import type { Database } from '../../database/database';
import { SqlValues } from '../../database/sql-values';
import { holdsEveryWord, textOf } from '../../database/word-search';

/** How one table, aliased `listed`, is listed. All of it is SQL. */
export interface Listing {
  table: string;
  /** One text that orders the rows. */
  sortKey: string;
  /** The text in which each word of a search must appear: see `textOf`. */
  searched: string;
  /** Its rows show their destination, and are found by its name too. */
  hasDestination?: boolean;
  /** Columns that must equal a value, where one is given. */
  filters?: Record<string, [value: unknown, type: string]>;
}

export async function listRows<Row extends object>(
  db: Database,
  { table, sortKey, searched, hasDestination, filters = {} }: Listing,
  select: (values: SqlValues) => string,
  query: SearchPageQueryDto,
): Promise<Page<Row>> {
  const values = new SqlValues();
  const after = readCursor<[string, string]>(query, [
    textRule({ max: 1000, exact: true }),
    idRule,
  ]);
  const holdsWords = (text: string): string =>
    holdsEveryWord(text, query.q ?? '', values).join(' and ') || 'true';
  const conditions = [
    hasDestination && query.q
      ? `(${holdsWords(searched)} or destination_id = any(array(select id from destination where ${holdsWords(textOf('name', 'name_ja'))})))`
      : holdsWords(searched),
    ...Object.entries(filters)
      .filter(([, [value]]) => value !== undefined)
      .map(
        ([column, [value, type]]) => `${column} = ${values.add(value, type)}`,
      ),
    after
      ? `(${sortKey}, id) > (${values.add(after[0], 'text')}, ${values.add(after[1], 'uuid')})`
      : 'true',
  ];
  const rows = await db.query<{ id: string; sortKey: string }>(
    ...values.statement(`select ${select(values)}, ${sortKey} as "sortKey" from ${table} listed
     where ${conditions.join(' and ')}
     order by ${sortKey}, listed.id limit ${values.add(pageSize(query) + 1, 'int')}`),
  );
  const { items, nextCursor } = toPage(rows, query, (row) => [
    row.sortKey,
    row.id,
  ]);
  return {
    items: items.map(({ sortKey: _sortKey, ...row }) => row as Row),
    nextCursor,
  };
}
