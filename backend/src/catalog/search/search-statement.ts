import {
  dateRule,
  idRule,
  type ProductSearchQueryDto,
} from '@travel-booking/contract';
import { cursorNumber, pageSize, readCursor } from '../../common/paging';
import { saleWindow } from '../sale-window';
import { SqlValues, type Statement } from '../../database/sql-values';
import {
  bestPerProductSql,
  leadingTripsSql,
  tripPerProductSql,
} from './best-trips-sql';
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
  const { sort = 'price', destinationId, productId, inn } = query;
  const byPrice = sort === 'price';
  const order = byPrice
    ? 'trip.total_yen, trip.date'
    : 'trip.date, trip.total_yen';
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
    afterCursor = `(${order}, trip.product_id) > (${byPrice ? `${total}, ${date}` : `${date}, ${total}`}, ${id})`;
  }
  const count = values.addShared(pageSize(query) + 1, 'integer');
  const isOneDay = dates.from === dates.to;
  // Counting products apart from pricing them pays only where they are many more than a page, and have dates to rank.
  const trips =
    isOneDay || destinationId || productId || inn
      ? `select *, count(*) over () as matches
         from (${isOneDay ? tripPerProductSql(sql) : bestPerProductSql(sql, sort)}) best`
      : leadingTripsSql(sql, sort, count, afterCursor);
  return values.statement(`
    select product_id as "productId", date, total_yen as "totalYen", matches, ${resultSql(sql)}::text as result
    from (
      select * from (${trips}) trip where ${afterCursor} order by ${order}, product_id limit ${count}
    ) trip
    order by ${order}, product_id`);
}
