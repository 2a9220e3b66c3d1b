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
  /** Ranks one product's departures by the party's total. */
  cheapestFirst: string;
}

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

export function tripFilterSql(
  filter: TripFilterDto,
  dates: DateWindow,
  values: SqlValues,
  types?: ProductType[],
): TripFilterSql {
  const party = partyOf(filter);
  const total = `(departure.price_per_adult * ${values.add(party.adults, 'integer')}
    + departure.price_per_child * ${values.add(party.children, 'integer')})`;
  const conditions = [
    'departure.product_id = product.id',
    `departure.date >= ${values.add(dates.from, 'date')}`,
    dates.to !== OPEN_ENDED &&
      `departure.date <= ${values.add(dates.to, 'date')}`,
    filter.maxTotalYen &&
      `${total} <= ${values.add(filter.maxTotalYen, 'integer')}`,
  ];
  return {
    product: productConditions(filter, values, types),
    departure: conditions.filter(Boolean).join(' and '),
    hasRoom: `${seatsLeftSql('departure')} >= ${values.add(partySize(party), 'integer')}`,
    total,
    // For adults alone this is the same order, and an index has it ready for an open-ended search.
    cheapestFirst:
      party.children === 0 && dates.to === OPEN_ENDED
        ? 'price_per_adult, date'
        : 'total_yen, date',
  };
}

/** Each matching product with its best departure that has room, aliased `departure`, and its `total_yen`. */
export function bestDeparturesSql(sql: TripFilterSql, order: string): string {
  return `product cross join lateral (
      select departure.id, departure.product_id, departure.date, departure.price_per_adult, departure.price_per_child,
        departure.seats_total, departure.seats_held, departure.seats_sold, ${sql.total} as total_yen
      from departure where ${sql.departure} and ${sql.hasRoom}
      order by ${order} limit 1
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
