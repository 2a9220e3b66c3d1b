import type {
  AccommodationCardDto,
  IncludedLegDto,
  LegDirection,
  SearchResultDto,
} from '@travel-booking/contract';
import {
  accommodationSummaryFields,
  departureFields,
  legSummaryFields,
  placeFields,
  productBasicsFields,
} from '../catalog-sql';
import { columns, jsonObject, type SqlFields } from '../../database/json-sql';
import { joinRunSql, RUN_TIMES } from '../departures/stock-sql';
import type { TripFilterSql } from './trip-filter-sql';

/** The `IncludedLegDto` of a row aliased `trip`. */
export function tripLegSql(
  direction: LegDirection,
  daysLater: string = '0',
): string {
  const day = `link.day + ${daysLater}`;
  const fields: SqlFields<IncludedLegDto> = {
    ...legSummaryFields('leg'),
    ...RUN_TIMES,
    day,
  };
  return `(select ${jsonObject(fields)}
    from product_leg link join leg on leg.id = link.leg_id ${joinRunSql(`trip.date + ${day} - 1`)}
    where link.product_id = trip.product_id and link.leg_id = trip.${direction}_leg_id)`;
}

const hotelFields: SqlFields<AccommodationCardDto> = {
  ...accommodationSummaryFields('hotel'),
  ...columns(
    'hotel',
    'access',
    'accessJa',
    'paidOnSpot',
    'paidOnSpotJa',
    'pictureId',
  ),
};

/** The `SearchResultDto` of a row aliased `trip`. */
export function resultSql({ rooms, returnDaysLater }: TripFilterSql): string {
  const options = {
    ...columns('trip', 'outboundLegId', 'returnLegId', 'roomPlanId'),
    roomCount: `case when trip.room_plan_id is not null then ${rooms} end`,
    returnDaysLater: `nullif(${returnDaysLater}, 0)`,
  };
  const fields: SqlFields<SearchResultDto> = {
    ...productBasicsFields('product'),
    destination: `(select ${jsonObject(placeFields('place'))} from destination place where place.id = product.destination_id)`,
    accommodation: `(select ${jsonObject(hotelFields)} from accommodation hotel where hotel.id = product.accommodation_id)`,
    meals: 'plan.meals',
    roomPlan: `case when plan.id is not null then ${jsonObject(columns('plan', 'name', 'nameJa'))} end`,
    outboundLeg: tripLegSql('outbound'),
    returnLeg: tripLegSql('return', returnDaysLater),
    departure: `(select ${jsonObject(departureFields('departure'))}
      from departure where departure.product_id = trip.product_id and departure.date = trip.date)`,
    options: `json_strip_nulls(${jsonObject(options)})`,
    ...columns('trip', 'roomCount', 'pricePerAdult', 'pricePerChild'),
    ...columns('trip', 'seatsLeft', 'roomsLeft', 'totalYen'),
  };
  return `(select ${jsonObject(fields)}
    from product left join room_plan plan on plan.id = trip.room_plan_id where product.id = trip.product_id)`;
}
