import type { SearchSort } from '@travel-booking/contract';
import {
  baseTotalSql,
  canBeHeldSql,
  cheapestTripSql,
  hasSeatsSql,
  leastForPlanSql,
} from './cheapest-trip-sql';
import type { TripFilterSql } from './trip-filter-sql';
import {
  AS_QUEUE,
  bestOfQueueSql,
  dateOfRankSql,
  DAY_ZERO,
  leadersOfQueueSql,
  rankSql,
} from './trip-queue-sql';

/** The products that match and have a plan for the party, with what pricing needs of them. */
export function suitedProductsSql(
  sql: TripFilterSql,
  condition: string = 'true',
): string {
  return `select * from (${withLeastPlanSql(sql, `${sql.product} and ${condition}`)}) product where least_for_plan is not null`;
}

function withLeastPlanSql(sql: TripFilterSql, condition: string): string {
  return `select id, type, nights, check_in_day, ${leastForPlanSql(sql)} as least_for_plan
    from product where ${condition} offset 0`;
}

function leastTotalSql(sql: TripFilterSql): string {
  return `${baseTotalSql(sql)} + product.least_for_plan`;
}

/** `product`'s departures that have the seats, and might be within the budget. */
function withinReachSql(sql: TripFilterSql): string {
  return `${sql.departure} and ${hasSeatsSql(sql)} and ${leastTotalSql(sql)} <= ${sql.budget}`;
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
    (position) =>
      `${tripOnSql(sql, dateOfRankSql(sort, `dates.ranks[${position}]`))} and trip.total_yen <= ${sql.budget} offset 0`,
  );
  return `select best.* from (
      select array(
        select ${rankSql(sort, leastTotalSql(sql), 'departure.date')} from departure where ${withinReachSql(sql)} order by 1
      ) as ranks offset 0
    ) dates cross join lateral (${best}) best`;
}

/** The same for the product with that id. */
function bestOfCandidateSql(
  sql: TripFilterSql,
  sort: SearchSort,
  id: string,
): string {
  return `select best.* from (${withLeastPlanSql(sql, `product.id = ${id}`)}) product
    cross join lateral (${bestOfProductSql(sql, sort)}) best offset 0`;
}

/** Each matching product's best trip. */
export function bestPerProductSql(
  sql: TripFilterSql,
  sort: SearchSort,
): string {
  return `select best.* from (${suitedProductsSql(sql)}) product
    cross join lateral (${bestOfProductSql(sql, sort)}) best`;
}

/** The same for a single date, which leaves nothing to rank. */
export function tripPerProductSql(sql: TripFilterSql): string {
  return `select trip.* from product
    cross join lateral (select * from departure where ${sql.departure} and ${hasSeatsSql(sql)} offset 0) departure
    cross join lateral (${cheapestTripSql(sql)}) trip
    where ${sql.product} and trip.total_yen <= ${sql.budget}`;
}

/**
 * A row for each date on which something leaves within budget, with a null `total_yen` when nothing can be held.
 * They come in `order`, which may name `date`, and each is priced only when it is read.
 */
export function lowestPerDateSql(sql: TripFilterSql, order: string): string {
  const tripAt = (position: string): string =>
    `select trip.* from product cross join lateral (${tripOnSql(sql, 'day.date')} offset 0) trip
      where product.id = day.candidates[${position}] offset 0`;
  const best = bestOfQueueSql('day', 'price', tripAt);
  return `select day.date, best.total_yen from (
      select date, ${AS_QUEUE} from (
        select leaving.* from (${suitedProductsSql(sql)}) product cross join lateral (
          select departure.date, product.id as candidate,
            case when ${hasSeatsSql(sql)} then ${rankSql('price', leastTotalSql(sql), 'departure.date')} end as rank
          from departure where ${sql.departure} and ${leastTotalSql(sql)} <= ${sql.budget} offset 0
        ) leaving
        order by date, rank
      ) ranked group by date order by ${order} offset 0
    ) day left join lateral (${best}) best on true
    where coalesce(best.total_yen <= ${sql.budget}, true)`;
}

/** The best that any of `product`'s departures could rank, read from the ends of indexes; null when it has none. */
function bestPossibleRankSql(sql: TripFilterSql, sort: SearchSort): string {
  if (sort === 'departure')
    return `(select ${rankSql(sort, leastTotalSql(sql), 'departure.date')} from departure
      where ${withinReachSql(sql)} order by departure.date limit 1)`;
  const lowestChildPrice = `case when ${sql.children} = 0 then 0
    else (select min(price_per_child) from departure where product_id = product.id) end`;
  const total = `departure.price_per_adult * ${sql.adults} + ${lowestChildPrice} * ${sql.children} + product.least_for_plan`;
  // With children, a dearer adult price on an earlier date could still tie.
  const date = `case when ${sql.children} = 0 then departure.date else ${DAY_ZERO} end`;
  // Shown both ends of the dates, the planner expects one row, and would sort every departure to find it.
  return `(select ${rankSql(sort, total, date)} from (
      select price_per_adult, date from departure
      where product_id = product.id and date >= ${sql.dates.from} and date + 0 <= ${sql.dates.to}
      order by price_per_adult, date limit 1
    ) departure where ${total} <= ${sql.budget})`;
}

/** The best trip of each type, among the matching products that also meet `condition`. */
export function bestPerTypeSql(
  sql: TripFilterSql,
  sort: SearchSort,
  condition: string = 'true',
): string {
  const best = bestOfQueueSql('kind', sort, (position) =>
    bestOfCandidateSql(sql, sort, `kind.candidates[${position}]`),
  );
  return `select kind.type, best.* from (
      select type, ${AS_QUEUE} from (
        select product.type, product.id as candidate, ${bestPossibleRankSql(sql, sort)} as rank
        from (${suitedProductsSql(sql, condition)}) product
        order by type, rank, candidate
      ) ranked group by type
    ) kind cross join lateral (${best}) best`;
}

/** True when a row of `suitedProductsSql` has a trip. */
export function hasTripSql(sql: TripFilterSql): string {
  return `(select true from departure where ${withinReachSql(sql)} and ${canBeHeldSql(sql)} limit 1)`;
}

/**
 * The best trips of enough products to include the first `count` that meet `isWanted`, a condition on a row
 * aliased `trip`. Each has `matches`, the number of products with a trip.
 */
export function leadingTripsSql(
  sql: TripFilterSql,
  sort: SearchSort,
  count: string,
  isWanted: string,
): string {
  const leaders = leadersOfQueueSql(
    'queue',
    sort,
    count,
    (position) =>
      `select * from (${bestOfCandidateSql(sql, sort, `queue.candidates[${position}]`)}) trip where ${isWanted}`,
  );
  return `with suited as materialized (${suitedProductsSql(sql)})
    select leading_trip.*, (select count(*) from suited product where ${hasTripSql(sql)}) as matches
    from (
      select ${AS_QUEUE} from (
        select * from (
          select product.id as candidate, ${bestPossibleRankSql(sql, sort)} as rank from suited product offset 0
        ) bounded where rank is not null order by rank
      ) ranked
    ) queue cross join lateral (${leaders}) leading_trip`;
}
