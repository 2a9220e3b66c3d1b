import {
  dateRule,
  idRule,
  type ProductSearchQueryDto,
  type SearchResultDto,
} from '@travel-booking/contract';
import { cursorNumber, pageSize, readCursor } from '../../common/paging';
import { departureFields, jsonObject, type SqlFields } from '../catalog-sql';
import { saleWindow } from '../sale-window';
import { SqlValues, type Statement } from '../sql-values';
import {
  bestDeparturesSql,
  EARLIEST_FIRST,
  tripFilterSql,
} from './trip-filter-sql';

export type Offer = Pick<SearchResultDto, 'departure' | 'totalYen'>;

export interface SearchRow {
  productId: string;
  /** An `Offer` as JSON text. */
  offer: string;
  edition: string;
  matches: number;
}

const offerFields: SqlFields<Offer> = {
  departure: jsonObject(departureFields('page')),
  totalYen: 'page.total_yen',
};

const OFFER_JSON = jsonObject(offerFields);

/** Ranks on the few columns that decide the order, and only then prints one page. */
export function searchStatement(
  query: ProductSearchQueryDto,
  now: Date,
): Statement {
  const values = new SqlValues();
  const sql = tripFilterSql(query, saleWindow(query, now), values);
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
  return values.statement(`
    select page.product_id as "productId", ${OFFER_JSON}::text as offer,
      (select id from catalog_edition) as edition, page.matches
    from (
      select * from (
        select departure.*, count(*) over () as matches from ${bestDeparturesSql(sql, byPrice ? sql.cheapestFirst : EARLIEST_FIRST)}
      ) matched
      where ${afterCursor}
      order by ${order}, product_id
      limit ${values.add(pageSize(query) + 1, 'integer')}
    ) page
    order by ${order}, product_id`);
}
