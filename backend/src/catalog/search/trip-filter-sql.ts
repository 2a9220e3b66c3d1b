import {
  DAY_PART_HOURS,
  marketOfType,
  partySize,
  PRODUCT_TYPES,
  type Party,
  type ProductType,
  type TripFilterDto,
} from '@travel-booking/contract';
import { placesWithinSql, seatsLeftSql } from '../catalog-sql';
import { type DateWindow, OPEN_ENDED } from '../sale-window';
import type { SqlValues } from '../sql-values';

/** A search's conditions, for rows aliased `product` and `departure`. */
export interface TripFilterSql {
  product: string;
  /** The departure is this product's, inside the dates and within budget. It may be full. */
  departure: string;
  hasRoom: string;
  total: string;
  /** Ends a query on one product's departures, so that the party's lowest total comes first. */
  cheapestFirst: string;
}

export const EARLIEST_FIRST = 'order by date';

function partyOf({ adults = 1, children = 0 }: TripFilterDto): Party {
  return { adults, children };
}

function typesOf({ market, type }: TripFilterDto): ProductType[] {
  return PRODUCT_TYPES.filter(
    (candidate) =>
      (!type || candidate === type) &&
      (!market || marketOfType(candidate) === market),
  );
}

/**
 * These share one text whichever of them are set. That keeps the statements
 * few enough to stay prepared, and none of them could use an index anyway.
 */
function refinements(
  filter: TripFilterDto,
  values: SqlValues,
): string | undefined {
  const { nights, meals = [], facilities = [], timeOfDay = [] } = filter;
  if (
    nights === undefined &&
    meals.length + facilities.length + timeOfDay.length === 0
  )
    return undefined;
  const hours = timeOfDay.map((part) => DAY_PART_HOURS[part]);
  const [nightsValue, mealsValue, facilitiesValue, fromValue, untilValue] = [
    values.add(nights, 'integer'),
    values.add(meals, 'text[]'),
    values.add(facilities, 'text[]'),
    values.add(
      hours.map(({ from }) => from),
      'text[]',
    ),
    values.add(
      hours.map(({ until }) => until),
      'text[]',
    ),
  ];
  return `product.nights = coalesce(${nightsValue}, product.nights)
    and (${mealsValue} = '{}' or (
      select plan.meals = any (${mealsValue})
      from product_room_plan link join room_plan plan on plan.id = link.room_plan_id
      where link.product_id = product.id and link.is_default))
    and (${facilitiesValue} = '{}' or (
      select hotel.facilities @> ${facilitiesValue} from accommodation hotel where hotel.id = product.accommodation_id))
    and (${fromValue} = '{}' or (
      select exists (
        select from unnest(${fromValue}, ${untilValue}) band (opens, closes)
        where leg.departure_time >= band.opens and leg.departure_time < band.closes)
      from product_leg link join leg on leg.id = link.leg_id
      where link.product_id = product.id and link.direction = 'outbound' and link.is_default))`;
}

function productConditions(
  filter: TripFilterDto,
  values: SqlValues,
  types: ProductType[] = typesOf(filter),
): string {
  const { destinationId, departureAreaId, productId } = filter;
  const conditions = [
    'product.published',
    `product.type = any (${values.add(types, 'text[]')})`,
    productId && `product.id = ${values.add(productId, 'uuid')}`,
    destinationId &&
      `product.destination_id = any (${placesWithinSql(values.add(destinationId, 'uuid'))})`,
    departureAreaId &&
      `(product.departure_area_id = ${values.add(departureAreaId, 'uuid')} or product.departure_area_id is null)`,
    refinements(filter, values),
  ];
  return conditions.filter(Boolean).join(' and ');
}

/**
 * With no last date a product has hundreds of departures, so they are read by adult price.
 * For adults alone the first is the cheapest. With children, its total rules out every
 * departure that would cost more even at the product's lowest child price.
 */
function cheapestOfAllDates(
  bookable: string,
  total: string,
  adults: string,
  children?: string,
): string {
  if (!children) return 'order by price_per_adult, date';
  const lowestChildPrice =
    '(select min(price_per_child) from departure where product_id = product.id)';
  return `and departure.price_per_adult <= (
      select (${total} - ${children} * ${lowestChildPrice}) / ${adults}
      from departure where ${bookable} order by price_per_adult limit 1)
    order by total_yen, date`;
}

export function tripFilterSql(
  filter: TripFilterDto,
  dates: DateWindow,
  values: SqlValues,
  types?: ProductType[],
): TripFilterSql {
  const party = partyOf(filter);
  const adults = values.add(party.adults, 'integer');
  const children = values.add(party.children, 'integer');
  const total = `(departure.price_per_adult * ${adults} + departure.price_per_child * ${children})`;
  const conditions = [
    'departure.product_id = product.id',
    `departure.date >= ${values.add(dates.from, 'date')}`,
    dates.to !== OPEN_ENDED &&
      `departure.date <= ${values.add(dates.to, 'date')}`,
    filter.maxTotalYen &&
      `${total} <= ${values.add(filter.maxTotalYen, 'integer')}`,
  ];
  const departure = conditions.filter(Boolean).join(' and ');
  const hasRoom = `${seatsLeftSql('departure')} >= ${values.add(partySize(party), 'integer')}`;
  return {
    product: productConditions(filter, values, types),
    departure,
    hasRoom,
    total,
    cheapestFirst:
      dates.to === OPEN_ENDED
        ? cheapestOfAllDates(
            `${departure} and ${hasRoom}`,
            total,
            adults,
            party.children > 0 ? children : undefined,
          )
        : 'order by total_yen, date',
  };
}

/** Each matching product with its best departure that has room, aliased `departure`, and its `total_yen`. */
export function bestDeparturesSql(
  sql: TripFilterSql,
  bestFirst: string,
): string {
  return `product cross join lateral (
      select departure.id, departure.product_id, departure.date, departure.price_per_adult, departure.price_per_child,
        departure.seats_total, departure.seats_held, departure.seats_sold, departure.stopped, ${sql.total} as total_yen
      from departure where ${sql.departure} and ${sql.hasRoom}
      ${bestFirst} limit 1
    ) departure
    where ${sql.product}`;
}

/** The leg that a product's price includes, as JSON. */
export function defaultLegSql(
  json: string,
  productId: string,
  direction: string,
): string {
  return `(select ${json} from product_leg link join leg on leg.id = link.leg_id
    where link.product_id = ${productId} and link.direction = '${direction}' and link.is_default)`;
}
