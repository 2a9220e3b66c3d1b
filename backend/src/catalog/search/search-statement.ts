import {
  dateRule,
  idRule,
  type ProductSearchQueryDto,
  type SearchResultDto,
} from '@travel-booking/contract';
import { cursorNumber, pageSize, readCursor } from '../../common/paging';
import {
  accommodationSummaryFields,
  departureFields,
  jsonObject,
  legSummaryFields,
  placeFields,
  productBasicsFields,
  type SqlFields,
} from '../catalog-sql';
import { saleWindow } from '../sale-window';
import { SqlValues, type Statement } from '../sql-values';
import {
  bestDeparturesSql,
  defaultLegSql,
  tripFilterSql,
} from './trip-filter-sql';

export interface SearchRow {
  /** A `SearchResultDto` as JSON text. */
  item: string;
  matches: number;
  totalYen: number;
  date: string;
  productId: string;
}

const LEG_JSON = jsonObject({ ...legSummaryFields('leg'), day: 'link.day' });

const resultFields: SqlFields<SearchResultDto> = {
  ...productBasicsFields('product'),
  destination: `(select ${jsonObject(placeFields('place'))} from destination place where place.id = product.destination_id)`,
  accommodation: `(select ${jsonObject(accommodationSummaryFields('hotel'))}
    from accommodation hotel where hotel.id = product.accommodation_id)`,
  meals: `(select plan.meals from product_room_plan link join room_plan plan on plan.id = link.room_plan_id
    where link.product_id = product.id and link.is_default)`,
  outboundLeg: defaultLegSql(LEG_JSON, 'product.id', 'outbound'),
  returnLeg: defaultLegSql(LEG_JSON, 'product.id', 'return'),
  departure: jsonObject(departureFields('page')),
  totalYen: 'page.total_yen',
};

const RESULT_JSON = jsonObject(resultFields);

/** Ranks on the few columns that decide the order, and only then describes one page. */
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
    select (select ${RESULT_JSON}::text from product where product.id = page.product_id) as item,
      page.matches, page.total_yen as "totalYen", page.date, page.product_id as "productId"
    from (
      select * from (
        select departure.*, count(*) over () as matches from ${bestDeparturesSql(sql, byPrice ? sql.cheapestFirst : 'date')}
      ) matched
      where ${afterCursor}
      order by ${order}, product_id
      limit ${values.add(pageSize(query) + 1, 'integer')}
    ) page
    order by ${order}, product_id`);
}
