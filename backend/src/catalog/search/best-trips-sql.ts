import type { SearchSort } from '@travel-booking/contract';
import {
  baseTotalSql,
  cheapestTripSql,
  hasSeatsSql,
  leastForPlanSql,
  TRIP_COLUMNS,
} from './cheapest-trip-sql';
import type { TripFilterSql } from './trip-filter-sql';

// Pricing one departure takes a dozen look-ups, so no search prices them all. A departure's own price
// and its product's cheapest plan give the least that it can cost. Candidates are priced in that
// order, until the next one could not beat the best so far. That is most often after the first.

/** One number that orders trips as `sort` does. */
function rankSql(sort: SearchSort, total: string, date: string): string {
  const day = `(${date} - date '2000-01-01')`;
  return sort === 'price'
    ? `(${total})::bigint * 131072 + ${day}`
    : `${day}::bigint * 4294967296 + ${total}`;
}

/**
 * The best trip of a row aliased `queue`, whose `ranks` are the best that its `candidates` could be, in order.
 * `tripOf` prices one candidate.
 */
function bestOfQueueSql(
  queue: string,
  sort: SearchSort,
  tripOf: (candidate: string) => string,
): string {
  const tried = `${queue}_tried`;
  const nothing = Object.entries(TRIP_COLUMNS).map(
    ([name, type]) => `null::${type} as ${name}`,
  );
  return `with recursive ${tried} as (
      select 1 as next, null::bigint as best, ${nothing.join(', ')}
      union all
      select next + 1, least(best, ${rankSql(sort, 'trip.total_yen', 'trip.date')}), trip.*
      from ${tried} left join lateral (${tripOf(`${queue}.candidates[${tried}.next]`)}) trip on true
      where ${queue}.ranks[next] < coalesce(best, ${queue}.ranks[next] + 1)
    )
    select ${Object.keys(TRIP_COLUMNS).join(', ')} from ${tried}
    where total_yen is not null order by ${rankSql(sort, 'total_yen', 'date')} limit 1`;
}

/** Its rows must come sorted by the group and then the rank, which spares each array a sort of its own. */
const AS_QUEUE = 'array_agg(rank) as ranks, array_agg(candidate) as candidates';

/** A `from` item of the products that match and have a plan for the party, each with `least_plan.yen`. */
function suitedProductsSql(sql: TripFilterSql, condition: string): string {
  return `(select * from product where ${sql.product} and ${condition} offset 0) product
    join lateral (select ${leastForPlanSql(sql)} as yen offset 0) least_plan on least_plan.yen is not null`;
}

function leastTotalSql(sql: TripFilterSql): string {
  return `${baseTotalSql(sql)} + least_plan.yen`;
}

/** `product`'s cheapest trip on one date, whatever the budget. */
function tripOnSql(sql: TripFilterSql, date: string): string {
  return `select trip.* from departure cross join lateral (${cheapestTripSql(sql)}) trip
    where departure.product_id = product.id and departure.date = ${date} and ${hasSeatsSql(sql)}`;
}

/** `product`'s best trip inside the dates and the budget. */
function bestOfProductSql(sql: TripFilterSql, sort: SearchSort): string {
  const best = bestOfQueueSql(
    'dates',
    sort,
    (date) =>
      `${tripOnSql(sql, date)} and trip.total_yen <= ${sql.budget} offset 0`,
  );
  return `select best.* from (
      select ${AS_QUEUE} from (
        select ${rankSql(sort, leastTotalSql(sql), 'departure.date')} as rank, departure.date as candidate
        from departure where ${sql.departure} and ${hasSeatsSql(sql)} and ${leastTotalSql(sql)} <= ${sql.budget}
        order by rank
      ) ranked
    ) dates cross join lateral (${best}) best`;
}

/** Each matching product's best trip. */
export function bestPerProductSql(
  sql: TripFilterSql,
  sort: SearchSort,
): string {
  return `select best.* from ${suitedProductsSql(sql, 'true')}
    cross join lateral (${bestOfProductSql(sql, sort)}) best`;
}

/** The same for a single date, which leaves nothing to rank. */
export function tripPerProductSql(sql: TripFilterSql): string {
  return `select trip.* from product
    cross join lateral (select * from departure where ${sql.departure} and ${hasSeatsSql(sql)} offset 0) departure
    cross join lateral (${cheapestTripSql(sql)}) trip
    where ${sql.product} and trip.total_yen <= ${sql.budget}`;
}

/** A row for each date on which something leaves within budget, with a null `total_yen` when nothing can be held. */
export function lowestPerDateSql(sql: TripFilterSql): string {
  const best = bestOfQueueSql(
    'day',
    'price',
    (
      id,
    ) => `select trip.* from product cross join lateral (${tripOnSql(sql, 'day.date')} offset 0) trip
      where product.id = ${id} offset 0`,
  );
  return `select day.date, best.total_yen from (
      select date, ${AS_QUEUE} from (
        select leaving.* from ${suitedProductsSql(sql, 'true')} cross join lateral (
          select departure.date, product.id as candidate,
            case when ${hasSeatsSql(sql)} then ${rankSql('price', leastTotalSql(sql), 'departure.date')} end as rank
          from departure where ${sql.departure} and ${leastTotalSql(sql)} <= ${sql.budget} offset 0
        ) leaving
        order by date, rank
      ) ranked group by date
    ) day left join lateral (${best}) best on true
    where coalesce(best.total_yen <= ${sql.budget}, true)`;
}

/** The best that any of `product`'s departures could rank, read from the ends of indexes; null when it has none. */
function bestPossibleRankSql(sql: TripFilterSql, sort: SearchSort): string {
  if (sort === 'departure')
    return `(select ${rankSql(sort, leastTotalSql(sql), 'departure.date')} from departure
      where ${sql.departure} and ${hasSeatsSql(sql)} order by departure.date limit 1)`;
  const lowestChildPrice = `case when ${sql.children} = 0 then 0
    else (select min(price_per_child) from departure where product_id = product.id) end`;
  const total = `departure.price_per_adult * ${sql.adults} + ${lowestChildPrice} * ${sql.children} + least_plan.yen`;
  // With children, a dearer adult price on an earlier date could still tie.
  const date = `case when ${sql.children} = 0 then departure.date else date '2000-01-01' end`;
  return `(select ${rankSql(sort, total, date)} from (
    select * from departure where ${sql.departure} and ${hasSeatsSql(sql)} order by price_per_adult, date limit 1) departure)`;
}

/** The best trip of each type, among the matching products that also meet `condition`. */
export function bestPerTypeSql(
  sql: TripFilterSql,
  sort: SearchSort,
  condition: string = 'true',
): string {
  const best = bestOfQueueSql(
    'kind',
    sort,
    (id) => `select best.* from product
      cross join lateral (select ${leastForPlanSql(sql)} as yen offset 0) least_plan
      cross join lateral (${bestOfProductSql(sql, sort)}) best
      where product.id = ${id} offset 0`,
  );
  return `select kind.type, best.* from (
      select type, ${AS_QUEUE} from (
        select product.type, product.id as candidate, ${bestPossibleRankSql(sql, sort)} as rank
        from ${suitedProductsSql(sql, condition)}
        order by type, rank, candidate
      ) ranked group by type
    ) kind cross join lateral (${best}) best`;
}
