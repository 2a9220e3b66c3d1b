import {
  DAY_MS,
  MAX_LIVE_HOLDS,
  MINUTE_MS,
  type BookedProductDto,
  type BookedTermsDto,
  type BookingChannel,
  type DepartureOfferDto,
  type HoldSeatsDto,
  type JourneyLeg,
  type OutlineItem,
} from '@travel-booking/contract';
import { isAnyOverdueSql } from '../../bookings/hold-expiry';
import {
  COPIED_CONDITIONS,
  type SoldConditions,
} from '../../bookings/sold-conditions';
import {
  columns,
  jsonArray,
  jsonObject,
  type SqlFields,
} from '../../database/json-sql';
import type { Statement } from '../../database/sql-values';
import type { KeyedAttempt } from '../../common/attempt';
import { chosenOfferSql } from '../planning/chosen-offer';

/** How many holds a member may start and leave unpaid. */
export const ABANDON_LIMIT = { max: 100, windowMs: 10 * MINUTE_MS };

/** How many seats a member may keep unpaid, each for the time of one whole hold. A shorter hold counts for less. */
export const UNPAID_SEAT_LIMIT = { max: 160, windowMs: DAY_MS };

export interface HoldRequest extends HoldSeatsDto {
  userId: string;
  createdBy: string;
  channel: BookingChannel;
  attempt?: KeyedAttempt | null;
  /** When holding again. */
  firstTryId?: string;
}

/** What a booking copies from the catalog. */
export interface OfferCopy {
  /** Narrowed to what was chosen. */
  offer: DepartureOfferDto;
  timeZone: string;
  product: BookedProductDto;
  outline: OutlineItem[];
  terms: BookedTermsDto;
  conditions: SoldConditions;
}

/** All that decides whether a hold may be tried. */
export interface HoldProspect {
  /** Null when there is no such departure, or its product is not published. */
  copy: OfferCopy | null;
  /** The booking that this request has already made. */
  earlierId: string | null;
  freeSlot: number | null;
  recentlyAbandoned: number;
  unpaidSeatSeconds: number;
  hasOverdueHolds: boolean;
}

export const COPIED_FROM_PRODUCT = [
  'id',
  'market',
  'type',
  'title',
  'titleJa',
  'nights',
  'checkInDay',
  'destinationId',
  'accommodationId',
  'companionEligible',
  'infantAgeLimit',
  'infantsPerAdult',
  'ticketDelivery',
  'ticketDaysBefore',
] as const;

const productFields: SqlFields<BookedProductDto> = {
  ...columns('product', ...COPIED_FROM_PRODUCT),
  pictureId: 'coalesce(product.picture_ids[1], place.picture_id)',
  destinationName: 'place.name',
  destinationNameJa: 'place.name_ja',
  accommodationName: 'inn.name',
  accommodationNameJa: 'inn.name_ja',
  paidOnSpot: `nullif(inn.paid_on_spot, '')`,
  paidOnSpotJa: 'inn.paid_on_spot_ja',
};

const termsFields: SqlFields<BookedTermsDto> = {
  text: 'product.cancellation_terms',
  textJa: 'product.cancellation_terms_ja',
  schedule: 'product.cancellation_schedule',
};

const includedLegFields: SqlFields<Omit<JourneyLeg, 'date'>> = {
  ...columns('included', 'direction', 'day'),
  ...columns('service', 'mode', 'fromZone', 'departureTime'),
  ...columns('service', 'toZone', 'arrivalTime', 'arrivalDayOffset'),
};

const conditionsFields: SqlFields<SoldConditions> = {
  ...columns('product', ...COPIED_CONDITIONS),
  includedLegs: `(select ${jsonArray(jsonObject(includedLegFields), 'included.direction')}
    from product_leg included join leg service on service.id = included.leg_id
    where included.product_id = product.id and included.is_default)`,
};

const copyFields: SqlFields<OfferCopy> = {
  offer: chosenOfferSql('$2'),
  timeZone: 'place.time_zone',
  product: jsonObject(productFields),
  outline: 'product.outline',
  terms: jsonObject(termsFields),
  conditions: jsonObject(conditionsFields),
};

const READ_PROSPECT = `select
    (select ${jsonObject(copyFields)}
     from departure
       join product on product.id = departure.product_id
       join destination place on place.id = product.destination_id
       left join accommodation inn on inn.id = product.accommodation_id
     where departure.id = $1 and product.published) as copy,
    coalesce(
      (select id from booking where created_by = $3 and request_key = (select $4::text)),
      (select id from booking where first_try_id = (select $5::uuid) and status <> 'cancelled')) as "earlierId",
    (select min(free) from generate_series(1, ${MAX_LIVE_HOLDS}) free where free <> all (array(
      select hold_slot from booking where user_id = $3 and status = 'held' and hold_slot is not null))) as "freeSlot",
    count(*) filter (where created_at > $7) as "recentlyAbandoned",
    coalesce(sum((adults + children) * extract(epoch from coalesce(cancelled_at, hold_expires_at) - created_at)), 0)::bigint
      as "unpaidSeatSeconds",
    ${isAnyOverdueSql('(select $6::timestamptz)')} as "hasOverdueHolds"
  from booking where user_id = $3 and confirmed_at is null and created_at > $8`;

/** One read, which locks nothing and gives a `HoldProspect`. */
export function prospectStatement(request: HoldRequest, now: Date): Statement {
  const since = ({ windowMs }: { windowMs: number }): Date =>
    new Date(now.getTime() - windowMs);
  return [
    READ_PROSPECT,
    [
      request.departureId,
      JSON.stringify(request.options ?? {}),
      request.createdBy,
      request.attempt?.key ?? null,
      request.firstTryId ?? null,
      now,
      since(ABANDON_LIMIT),
      since(UNPAID_SEAT_LIMIT),
    ],
  ];
}
