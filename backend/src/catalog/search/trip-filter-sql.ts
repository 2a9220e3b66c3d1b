import {
  DAY_PART_HOURS,
  DAY_PARTS,
  marketOfType,
  plainWidth,
  PRODUCT_TYPES,
  type LegDirection,
  type ProductType,
  type TravellerFilterDto,
  type TripFilterDto,
} from '@travel-booking/contract';
import { invalidInput } from '../../common/api-error';
import { containsPattern } from '../../common/paging';
import { placesWithinSql } from '../catalog-sql';
import type { DateWindow } from '../sale-window';
import type { SqlValues } from '../../database/sql-values';
import { textOf } from '../../database/word-search';

/** A search's values and conditions, as SQL. */
export interface TripFilterSql {
  adults: string;
  children: string;
  /** Null for the fewest. */
  rooms: string;
  returnDaysLater: string;
  budget: string;
  dates: DateWindow;
  /** For a row aliased `product`. Its choices may still not suit. */
  product: string;
  /** For a row aliased `departure`: it is `product`'s, and inside the dates. It may be full. */
  departure: string;
  /** For a row aliased `plan`. */
  plan: string;
  /** The condition on a clock time at which a leg leaves. Only a leg that is there has one. */
  leavesAt: (direction: LegDirection, time: string) => string;
}

const NO_BUDGET = 2 ** 31 - 1;

export function travellersOf({
  departureAreaId,
  adults,
  children,
  infants,
  rooms,
}: TravellerFilterDto): TravellerFilterDto {
  return { departureAreaId, adults, children, infants, rooms };
}

function typesOf({ market, type }: TripFilterDto): ProductType[] {
  return PRODUCT_TYPES.filter(
    (candidate) =>
      (!type || candidate === type) &&
      (!market || marketOfType(candidate) === market),
  );
}

function dayPartSql(time: string): string {
  const cases = DAY_PARTS.map(
    (part) =>
      `when ${time} < '${DAY_PART_HOURS[part].until}' collate "C" then '${part}'`,
  );
  return `case ${cases.join(' ')} end`;
}

type Refinements = Pick<TripFilterSql, 'product' | 'plan' | 'leavesAt'>;

/**
 * These share one text whichever of them are set. That keeps the statements
 * few enough to stay prepared, and none of them could use an index anyway.
 */
function refinements(filter: TripFilterDto, values: SqlValues): Refinements {
  const {
    nights,
    meals = [],
    facilities = [],
    timeOfDay = [],
    returnTimeOfDay = [],
  } = filter;
  if (
    nights === undefined &&
    [meals, facilities, timeOfDay, returnTimeOfDay].flat().length === 0
  )
    return { product: 'true', plan: 'true', leavesAt: () => 'true' };
  const [wantedMeals, wantedFacilities] = [
    values.addShared(meals, 'text[]'),
    values.addShared(facilities, 'text[]'),
  ];
  const parts = {
    outbound: values.addShared(timeOfDay, 'text[]'),
    return: values.addShared(returnTimeOfDay, 'text[]'),
  };
  const leavesAt: Refinements['leavesAt'] = (direction, time) =>
    `(${parts[direction]} = '{}' or ${dayPartSql(time)} = any (${parts[direction]}))`;
  const hasLeg = (
    direction: LegDirection,
  ): string => `(${parts[direction]} = '{}' or (
    select true from product_leg link where link.product_id = product.id and link.direction = '${direction}' and (
      select ${leavesAt(direction, 'leg.departure_time')}
        or (select true from run where run.leg_id = leg.id and ${leavesAt(direction, 'run.departure_time')} limit 1)
      from leg where leg.id = link.leg_id)
    limit 1))`;
  return {
    product: `product.nights = coalesce(${values.addShared(nights, 'integer')}, product.nights)
      and (${wantedFacilities} = '{}' or (
        select hotel.facilities @> ${wantedFacilities} from accommodation hotel where hotel.id = product.accommodation_id))
      and ${hasLeg('outbound')} and ${hasLeg('return')}`,
    plan: `(${wantedMeals} = '{}' or plan.meals = any (${wantedMeals}))`,
    leavesAt,
  };
}

function innCondition(inn: string, values: SqlValues): string {
  const words = plainWidth(inn).split(' ').map(containsPattern);
  return `product.accommodation_id = any (array(
    select id from accommodation where ${textOf('name', 'name_ja')} ilike all (${values.addShared(words, 'text[]')})))`;
}

/** What is sold where, whoever travels and whenever. For a row aliased `product`. */
export function routeSql(
  filter: TripFilterDto,
  values: SqlValues,
  types: ProductType[] = typesOf(filter),
): string {
  const { destinationId, departureAreaId, productId } = filter;
  const conditions = [
    'product.published',
    `product.type = any (${values.addShared(types, 'text[]')})`,
    productId && `product.id = ${values.addShared(productId, 'uuid')}`,
    destinationId &&
      `product.destination_id = any (${placesWithinSql(values.addShared(destinationId, 'uuid'))})`,
    departureAreaId &&
      `(product.departure_area_id = ${values.addShared(departureAreaId, 'uuid')} or product.departure_area_id is null)`,
  ];
  return conditions.filter(Boolean).join(' and ');
}

export function tripFilterSql(
  filter: TripFilterDto,
  dates: DateWindow,
  values: SqlValues,
  types?: ProductType[],
): TripFilterSql {
  const { adults = 1, children = 0, infants = 0, returnDaysLater = 0 } = filter;
  if ((filter.rooms ?? 1) > adults + children)
    throw invalidInput({ rooms: `too_large:${adults + children}` });
  const refined = refinements(filter, values);
  const daysLater = values.addShared(returnDaysLater, 'integer');
  const from = values.addShared(dates.from, 'date');
  const to = values.addShared(dates.to, 'date');
  const product = [
    routeSql(filter, values, types),
    `product.infants_per_adult >= ${values.addShared(Math.ceil(infants / adults), 'integer')}`,
    `product.return_within_days >= ${daysLater}`,
    filter.inn && innCondition(filter.inn, values),
    refined.product,
  ];
  return {
    ...refined,
    adults: values.addShared(adults, 'integer'),
    children: values.addShared(children, 'integer'),
    rooms: values.addShared(filter.rooms, 'integer'),
    returnDaysLater: daysLater,
    budget: values.addShared(filter.maxTotalYen ?? NO_BUDGET, 'integer'),
    product: product.filter(Boolean).join(' and '),
    dates: { from, to },
    departure: `departure.product_id = product.id and departure.date between ${from} and ${to}`,
  };
}
