import type { SearchSort } from '@travel-booking/contract';
import { TRIP_COLUMNS } from './cheapest-trip-sql';

// Pricing one departure takes a dozen look-ups, so no search prices them all. A departure's own price
// and its product's cheapest plan give the least that it can cost. Candidates are priced in that
// order, until the next one could not beat the best so far. That is most often after the first.

export const DAY_ZERO = `date '2000-01-01'`;
const [DAYS, YEN] = [2 ** 17, 2 ** 32];

/** One number that orders trips as `sort` does. */
export function rankSql(sort: SearchSort, total: string, date: string): string {
  const day = `(${date} - ${DAY_ZERO})`;
  return sort === 'price'
    ? `(${total})::bigint * ${DAYS} + ${day}`
    : `${day}::bigint * ${YEN} + (${total})`;
}

/** A total that is only a lower bound may be negative. */
export function dateOfRankSql(sort: SearchSort, rank: string): string {
  const day =
    sort === 'price'
      ? `${rank} & ${DAYS - 1}`
      : `(${rank} + ${YEN / 2}) / ${YEN}`;
  return `${DAY_ZERO} + (${day})::integer`;
}

const NO_TRIP = Object.entries(TRIP_COLUMNS)
  .map(([name, type]) => `null::${type} as ${name}`)
  .join(', ');
const TRIP_NAMES = Object.keys(TRIP_COLUMNS).join(', ');

/**
 * The best trip of a row aliased `queue`, whose `ranks` are the best that its candidates could be, in order.
 * `tripAt` prices the candidate at one position.
 */
export function bestOfQueueSql(
  queue: string,
  sort: SearchSort,
  tripAt: (position: string) => string,
): string {
  const tried = `${queue}_tried`;
  return `with recursive ${tried} as (
      select 1 as next, null::bigint as best, ${NO_TRIP}
      union all
      select next + 1, least(best, ${rankSql(sort, 'trip.total_yen', 'trip.date')}), trip.*
      from ${tried} left join lateral (${tripAt(`${tried}.next`)}) trip on true
      where ${queue}.ranks[next] < coalesce(best, ${queue}.ranks[next] + 1)
    )
    select ${TRIP_NAMES} from ${tried}
    where total_yen is not null order by ${rankSql(sort, 'total_yen', 'date')} limit 1`;
}

/** The same for the `count` best, along with some others that it tried. `best` holds their ranks so far. */
export function leadersOfQueueSql(
  queue: string,
  sort: SearchSort,
  count: string,
  tripAt: (position: string) => string,
): string {
  const tried = `${queue}_tried`;
  const rank = rankSql(sort, 'trip.total_yen', 'trip.date');
  return `with recursive ${tried} as (
      select 1 as next, '{}'::bigint[] as best, ${NO_TRIP}
      union all
      select next + 1, array(select unnest(best || (${rank})) order by 1 limit ${count}), trip.*
      from ${tried} left join lateral (${tripAt(`${tried}.next`)}) trip on true
      where ${queue}.ranks[next] <= coalesce(best[${count}], ${queue}.ranks[next])
    )
    select ${TRIP_NAMES} from ${tried} where total_yen is not null`;
}

/** Its rows must come sorted by the group and then the rank, which spares each array a sort of its own. */
export const AS_QUEUE =
  'array_agg(rank) as ranks, array_agg(candidate) as candidates';
