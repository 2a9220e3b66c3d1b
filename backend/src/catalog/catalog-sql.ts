import type {
  AccommodationDetailDto,
  AccommodationDto,
  ProductRoomPlanDto,
  AccommodationSummaryDto,
  DepartureDto,
  DestinationDto,
  LegDto,
  LegSummaryDto,
  NamedPlaceDto,
  OfferedLegDto,
  OfferedRoomPlanDto,
  ProductBasicsDto,
  RoomPlanDto,
} from '@travel-booking/contract';
import { columns, jsonObject, type SqlFields } from '../database/json-sql';

function seatsLeftSql(departure: string): string {
  return `(case when ${departure}.stopped then 0
    else ${departure}.seats_total - ${departure}.seats_held - ${departure}.seats_sold end)`;
}

/** The ids of a destination and of every place inside it. A join in place of the inner array would read every destination. */
export function placesWithinSql(destinationId: string): string {
  return `array(
    with recursive within (id) as (
      select ${destinationId}
      union
      select unnest(array(select child.id from destination child where child.parent_id = within.id)) from within
    )
    select id from within)`;
}

export function placeFields(alias: string): SqlFields<NamedPlaceDto> {
  return columns(alias, 'id', 'name', 'nameJa');
}

export function destinationFields(alias: string): SqlFields<DestinationDto> {
  return {
    ...placeFields(alias),
    ...columns(alias, 'country', 'region', 'timeZone', 'pictureId'),
    market: `case when ${alias}.country = 'JP' then 'domestic' else 'overseas' end`,
    parent: `(select ${jsonObject(placeFields('parent'))}
      from destination parent where parent.id = ${alias}.parent_id)`,
  };
}

export function departureFields(alias: string): SqlFields<DepartureDto> {
  return {
    ...columns(
      alias,
      'id',
      'productId',
      'date',
      'pricePerAdult',
      'pricePerChild',
    ),
    ...columns(alias, 'seatsTotal', 'seatsHeld', 'seatsSold', 'stopped'),
    seatsLeft: seatsLeftSql(alias),
  };
}

export function accommodationSummaryFields(
  alias: string,
): SqlFields<AccommodationSummaryDto> {
  return { ...placeFields(alias), ...columns(alias, 'facilities') };
}

export function accommodationFields(
  alias: string,
): SqlFields<AccommodationDto> {
  return {
    ...accommodationSummaryFields(alias),
    ...columns(
      alias,
      'address',
      'addressJa',
      'phone',
      'checkInTime',
      'checkOutTime',
      'pictureId',
    ),
  };
}

export function accommodationDetailFields(
  alias: string,
): SqlFields<AccommodationDetailDto> {
  return {
    ...accommodationFields(alias),
    ...columns(alias, 'description', 'descriptionJa', 'access', 'accessJa'),
    ...columns(alias, 'paidOnSpot', 'paidOnSpotJa', 'pictureIds'),
  };
}

export function legSummaryFields(alias: string): SqlFields<LegSummaryDto> {
  return {
    ...columns(alias, 'mode', 'serviceNumber', 'serviceNumberJa'),
    ...columns(alias, 'fromName', 'fromNameJa', 'fromZone', 'departureTime'),
    ...columns(
      alias,
      'toName',
      'toNameJa',
      'toZone',
      'arrivalTime',
      'arrivalDayOffset',
    ),
  };
}

export function legFields(alias: string): SqlFields<LegDto> {
  return {
    ...legSummaryFields(alias),
    ...columns(
      alias,
      'id',
      'carrier',
      'carrierJa',
      'carrierCode',
      'travelClass',
      'travelClassJa',
    ),
    ...columns(
      alias,
      'fromAirport',
      'fromTerminal',
      'toAirport',
      'toTerminal',
      'checkInUrl',
    ),
  };
}

export function offeredLegFields(
  leg: string,
  link: string,
): SqlFields<OfferedLegDto> {
  return {
    ...legFields(leg),
    ...columns(
      link,
      'direction',
      'day',
      'isDefault',
      'extraPerAdult',
      'extraPerChild',
    ),
  };
}

function roomPlanFields(alias: string): SqlFields<RoomPlanDto> {
  return {
    ...placeFields(alias),
    ...columns(alias, 'description', 'descriptionJa', 'meals', 'sleeps'),
  };
}

export function offeredRoomPlanFields(
  plan: string,
  link: string,
): SqlFields<OfferedRoomPlanDto> {
  return {
    ...roomPlanFields(plan),
    ...columns(link, 'isDefault', 'extraPerAdult', 'extraPerChild'),
  };
}

/** A plan with no pictures shows those of the plan whose room it shares. */
export function productRoomPlanFields(
  plan: string,
  link: string,
): SqlFields<ProductRoomPlanDto> {
  return {
    ...offeredRoomPlanFields(plan, link),
    ...columns(link, 'amountsByGuests'),
    pictureIds: `coalesce(nullif(${plan}.picture_ids, '{}'),
      (select same.picture_ids from room_plan same where same.id = ${plan}.same_room_as_id), '{}')`,
  };
}

/** The orders in which choices are shown, for rows aliased `leg`, `plan` and `link`. */
export const LEG_ORDER =
  'link.direction, link.day, leg.departure_time, link.extra_per_adult, leg.id';
export const ROOM_PLAN_ORDER =
  'link.is_default desc, link.extra_per_adult, plan.id';

export function productBasicsFields(
  alias: string,
): SqlFields<ProductBasicsDto> {
  return columns(
    alias,
    'id',
    'market',
    'type',
    'title',
    'titleJa',
    'destinationId',
    'nights',
    'checkInDay',
    'pictureIds',
  );
}
