import {
  LEG_DIRECTIONS,
  usesDepartureArea,
  type LegDirection,
  type LegMode,
  type ProductType,
} from '../catalog/catalog-codes';
import type { FieldProblems } from '../common/problems';
import type {
  ChoiceInputDto,
  ProductInputDto,
} from '../staff-catalog/product-input.dto';
import { needsOwnFeeSchedule } from './fees';

export interface ProductShape {
  /** Null where the type includes no train or flight. */
  legMode: LegMode | null;
  requiredLegs: readonly LegDirection[];
  stay: 'required' | 'optional' | 'none';
}

/** What each type of product is made of. */
export const PRODUCT_SHAPES: Record<ProductType, ProductShape> = {
  stay: { legMode: null, requiredLegs: [], stay: 'required' },
  stay_rail: {
    legMode: 'rail',
    requiredLegs: LEG_DIRECTIONS,
    stay: 'required',
  },
  stay_flight: {
    legMode: 'flight',
    requiredLegs: LEG_DIRECTIONS,
    stay: 'required',
  },
  stay_car: { legMode: 'flight', requiredLegs: [], stay: 'required' },
  tour: { legMode: 'flight', requiredLegs: [], stay: 'optional' },
  flight: { legMode: 'flight', requiredLegs: ['outbound'], stay: 'none' },
  hotel: { legMode: null, requiredLegs: [], stay: 'required' },
  flight_hotel: {
    legMode: 'flight',
    requiredLegs: LEG_DIRECTIONS,
    stay: 'required',
  },
  escorted_tour: { legMode: 'flight', requiredLegs: [], stay: 'optional' },
};

/** The day of the trip on which the stay ends. */
export function checkOutDay({
  checkInDay,
  nights,
}: {
  checkInDay: number;
  nights: number;
}): number {
  return checkInDay + nights;
}

/** A flight home may leave after midnight and land a day later. */
const DAYS_TO_GET_HOME = 2;

type Found = [path: string, problem: string];

function* choiceProblems<Choice extends ChoiceInputDto>(
  list: 'legs' | 'roomPlans',
  idField: keyof Choice & string,
  choices: Choice[],
  groupOf: (choice: Choice) => string,
): Generator<Found> {
  for (const [index, choice] of choices.entries()) {
    const path = `${list}.${index}`;
    const rivals = choices.filter(
      (other) => groupOf(other) === groupOf(choice),
    );
    if (
      choices.findIndex((other) => other[idField] === choice[idField]) < index
    )
      yield [`${path}.${idField}`, 'listed_twice'];
    if (rivals.filter(({ isDefault }) => isDefault).length !== 1)
      yield [`${path}.isDefault`, 'one_default'];
    if (choice.isDefault && choice.extraPerAdult > 0)
      yield [`${path}.extraPerAdult`, 'default_is_free'];
    if (choice.isDefault && choice.extraPerChild > 0)
      yield [`${path}.extraPerChild`, 'default_is_free'];
  }
}

function* dayProblems(product: ProductInputDto): Generator<Found> {
  const lastDay = checkOutDay(product);
  for (const [index, { direction, day }] of product.legs.entries()) {
    const [first, last] =
      direction === 'outbound'
        ? [1, product.checkInDay]
        : [lastDay, lastDay + 1];
    if (day < first) yield [`legs.${index}.day`, `before_check_out:${first}`];
    if (day > last) yield [`legs.${index}.day`, `too_large:${last}`];
  }
  for (const [index, { day, time, endTime }] of product.outline.entries()) {
    if (day > lastDay + DAYS_TO_GET_HOME)
      yield [`outline.${index}.day`, `too_large:${lastDay + DAYS_TO_GET_HOME}`];
    if (endTime !== null && endTime <= time)
      yield [`outline.${index}.endTime`, 'not_after_start'];
  }
}

function* scheduleProblems({
  cancellationSchedule: tiers,
}: ProductInputDto): Generator<Found> {
  for (const [index, { fromDay, percent }] of tiers.entries()) {
    const path = `cancellationSchedule.${index}`;
    if (tiers.findIndex((other) => other.fromDay === fromDay) < index)
      yield [`${path}.fromDay`, 'listed_twice'];
    if (
      tiers.some(
        (earlier) => earlier.fromDay > fromDay && earlier.percent > percent,
      )
    )
      yield [`${path}.percent`, 'fee_falls'];
  }
}

function* partProblems(product: ProductInputDto): Generator<Found> {
  const { legMode, stay } = PRODUCT_SHAPES[product.type];
  if (!usesDepartureArea(product.type) && product.departureAreaId)
    yield ['departureAreaId', 'not_for_type'];
  if (!legMode && product.legs.length > 0) yield ['legs', 'not_for_type'];
  if (stay === 'none' && product.accommodationId)
    yield ['accommodationId', 'not_for_type'];
  if (product.accommodationId && product.nights === 0)
    yield ['nights', 'too_small:1'];
}

function* guestProblems(product: ProductInputDto): Generator<Found> {
  if (product.infantsPerAdult > 0 && product.infantAgeLimit === 0)
    yield ['infantAgeLimit', 'too_small:1'];
  for (const [plan, { amountsByGuests }] of product.roomPlans.entries())
    for (const [index, { guests }] of amountsByGuests.entries())
      if (amountsByGuests.findIndex((other) => other.guests === guests) < index)
        yield [
          `roomPlans.${plan}.amountsByGuests.${index}.guests`,
          'listed_twice',
        ];
}

/** A draft may be incomplete; what is on sale may not. */
function* publishingProblems(product: ProductInputDto): Generator<Found> {
  const { requiredLegs, stay } = PRODUCT_SHAPES[product.type];
  if (usesDepartureArea(product.type) && !product.departureAreaId)
    yield ['departureAreaId', 'needed_to_publish'];
  if (stay === 'required' && !product.accommodationId)
    yield ['accommodationId', 'needed_to_publish'];
  if (product.accommodationId && product.roomPlans.length === 0)
    yield ['roomPlans', 'needed_to_publish'];
  const missing = requiredLegs.find(
    (direction) => !product.legs.some((leg) => leg.direction === direction),
  );
  if (missing) yield ['legs', `needs_${missing}`];
  if (
    needsOwnFeeSchedule(product.type) &&
    product.cancellationSchedule.length === 0
  )
    yield ['cancellationSchedule', 'needed_to_publish'];
}

/** What is wrong between a product's fields, each of which is valid alone. */
export function productProblems(product: ProductInputDto): FieldProblems {
  return Object.fromEntries([
    ...partProblems(product),
    ...choiceProblems(
      'legs',
      'legId',
      product.legs,
      ({ direction }) => direction,
    ),
    ...choiceProblems(
      'roomPlans',
      'roomPlanId',
      product.roomPlans,
      () => 'stay',
    ),
    ...guestProblems(product),
    ...dayProblems(product),
    ...scheduleProblems(product),
    ...(product.published ? publishingProblems(product) : []),
  ]);
}
