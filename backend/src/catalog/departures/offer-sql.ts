import type {
  DepartureOfferDto,
  LegChoiceDto,
  LegDirection,
  RoomChoiceDto,
} from '@travel-booking/contract';
import {
  departureFields,
  offeredLegFields,
  productRoomPlanFields,
  ROOM_PLAN_ORDER,
} from '../catalog-sql';
import {
  columns,
  jsonArray,
  jsonObject,
  type SqlFields,
} from '../../database/json-sql';
import {
  FIRST_NIGHT,
  joinRunSql,
  legDateSql,
  legSeatsLeftSql,
  ROOMS_LEFT,
  RUN_TIMES,
  runStatusSql,
} from './stock-sql';

/** SQL expressions, such as `$2::int`. */
export interface OfferSqlOptions {
  /** Null means 0, and more than the product allows means the most that it does. */
  returnDaysLater?: string;
  /** Narrows each list to the choice with that id, or to the included one where the id is null. */
  only?: Record<'outboundLegId' | 'returnLegId' | 'roomPlanId', string>;
}

function isChosen(column: string, id: string | undefined): string {
  return id ? `coalesce(link.${column} = ${id}, link.is_default)` : 'true';
}

function legChoices(
  direction: LegDirection,
  daysLater: string,
  onlyId?: string,
): string {
  const date = legDateSql(daysLater);
  const fields: SqlFields<LegChoiceDto> = {
    ...offeredLegFields('leg', 'link'),
    ...RUN_TIMES,
    stops: 'coalesce(run.stops, leg.stops)',
    day: `link.day + ${daysLater}`,
    date,
    status: runStatusSql(date),
    seatsLeft: legSeatsLeftSql(date),
  };
  const order = `link.day, ${RUN_TIMES.departureTime}, link.extra_per_adult, leg.id`;
  return `(select ${jsonArray(jsonObject(fields), order)}
    from product_leg link join leg on leg.id = link.leg_id ${joinRunSql(date)}
    where link.product_id = product.id and link.direction = '${direction}' and ${isChosen('leg_id', onlyId)})`;
}

const roomChoiceFields: SqlFields<RoomChoiceDto> = {
  ...productRoomPlanFields('plan', 'link'),
  blockId: 'coalesce(plan.same_room_as_id, plan.id)',
  roomsLeft: ROOMS_LEFT,
};

/** The `DepartureOfferDto` of rows aliased `departure` and `product`, which `quoteTrip` prices. */
export function offerJsonSql({
  returnDaysLater = '0',
  only,
}: OfferSqlOptions = {}): string {
  const daysLater = `least(coalesce(${returnDaysLater}, 0), product.return_within_days)`;
  const fields: SqlFields<DepartureOfferDto> = {
    departure: jsonObject(departureFields('departure')),
    outboundLegs: legChoices('outbound', '0', only?.outboundLegId),
    returnLegs: legChoices('return', daysLater, only?.returnLegId),
    roomPlans: `(select ${jsonArray(jsonObject(roomChoiceFields), ROOM_PLAN_ORDER)}
      from product_room_plan link join room_plan plan on plan.id = link.room_plan_id
      where link.product_id = product.id and ${isChosen('room_plan_id', only?.roomPlanId)})`,
    nightDates: `array(select ${FIRST_NIGHT} + night from generate_series(0, product.nights - 1) night)`,
    ...columns(
      'product',
      'infantAgeLimit',
      'infantsPerAdult',
      'returnWithinDays',
    ),
    returnDaysLater: daysLater,
  };
  return jsonObject(fields);
}
