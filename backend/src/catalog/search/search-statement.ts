import {
  dateRule,
  idRule,
  type ProductSearchQueryDto,
} from '@travel-booking/contract';
import { cursorNumber, pageSize, readCursor } from '../../common/paging';
import { saleWindow } from '../sale-window';
import { SqlValues, type Statement } from '../../database/sql-values';
import { bestPerProductSql, tripPerProductSql } from './best-trips-sql';
import { resultSql } from './result-sql';
import { tripFilterSql } from './trip-filter-sql';

export interface SearchRow {
  productId: string;
  date: string;
  totalYen: number;
  /** A `SearchResultDto` as JSON text. */
  result: string;
  matches: number;
}

/** Ranks on the few columns that decide the order, and only then prints one page. */
export function searchStatement(
  query: ProductSearchQueryDto,
  now: Date,
): Statement {
  const values = new SqlValues();
  const dates = saleWindow(query, now);
  const sql = tripFilterSql(query, dates, values);
  const byPrice = query.sort !== 'departure';
  const order = byPrice ? 'total_yen, date' : 'date, total_yen';
  const after = readCursor<[number, string, string]>(query, [
    cursorNumber,
    dateRule,
    idRule,
  ]);
  let afterCursor = 'true';
  if (after) {
    const [total, date, id] = [
      values.add(after[0], 'integer'),
      values.add(after[1], 'date'),
      values.add(after[2], 'uuid'),
    ];
    afterCursor = `(${order}, product_id) > (${byPrice ? `${total}, ${date}` : `${date}, ${total}`}, ${id})`;
  }
  const best =
    dates.from === dates.to
      ? tripPerProductSql(sql)
      : bestPerProductSql(sql, query.sort ?? 'price');
  return values.statement(`
    select product_id as "productId", date, total_yen as "totalYen", matches, ${resultSql(sql)}::text as result
    from (
      select * from (select *, count(*) over () as matches from (${best}) best) matched
      where ${afterCursor}
      order by ${order}, product_id
      limit ${values.add(pageSize(query) + 1, 'integer')}
    ) trip
    order by ${order}, product_id`);
}
