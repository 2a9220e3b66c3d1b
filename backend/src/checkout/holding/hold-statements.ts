import type {
  BookedProductDto,
  BookedTermsDto,
  LegDirection,
  OfferedLegDto,
  OfferedRoomPlanDto,
  OutlineItem,
  UnitPrices,
} from '@travel-booking/contract';
import {
  columns,
  jsonObject,
  offeredLegFields,
  offeredRoomPlanFields,
  seatsLeftSql,
  type SqlFields,
} from '../../catalog/catalog-sql';
import {
  freeSlotSql,
  hasOverdueHoldsSql,
  takeSeatsSql,
} from '../../catalog/holds/hold-sql';
import { columnList } from '../../database/table';

/** What a booking copies from the catalog. */
export interface OfferCopy extends UnitPrices {
  date: string;
  timeZone: string;
  product: BookedProductDto;
  outline: OutlineItem[];
  terms: BookedTermsDto;
  outboundLeg: OfferedLegDto | null;
  returnLeg: OfferedLegDto | null;
  roomPlan: OfferedRoomPlanDto | null;
}

/** All that decides whether a hold may be tried. */
export interface HoldProspect {
  /** Null when there is no such departure, or its product is not published. */
  offer: OfferCopy | null;
  seatsLeft: number;
  /** The booking that this request key has already made. */
  earlierId: string | null;
  freeSlot: number | null;
  recentlyAbandoned: number;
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
] as const;

const productFields: SqlFields<BookedProductDto> = {
  ...columns('product', ...COPIED_FROM_PRODUCT),
  pictureId: 'coalesce(product.picture_ids[1], place.picture_id)',
  destinationName: 'place.name',
  destinationNameJa: 'place.name_ja',
};

const termsFields: SqlFields<BookedTermsDto> = {
  text: 'product.cancellation_terms',
  textJa: 'product.cancellation_terms_ja',
  schedule: 'product.cancellation_schedule',
};

function defaultLeg(direction: LegDirection): string {
  return `(select ${jsonObject(offeredLegFields('leg', 'link'))} from product_leg link join leg on leg.id = link.leg_id
    where link.product_id = product.id and link.direction = '${direction}' and link.is_default)`;
}

const offerFields: SqlFields<OfferCopy> = {
  ...columns('departure', 'date', 'pricePerAdult', 'pricePerChild'),
  timeZone: 'place.time_zone',
  product: jsonObject(productFields),
  outline: 'product.outline',
  terms: jsonObject(termsFields),
  outboundLeg: defaultLeg('outbound'),
  returnLeg: defaultLeg('return'),
  roomPlan: `(select ${jsonObject(offeredRoomPlanFields('plan', 'link'))}
    from product_room_plan link join room_plan plan on plan.id = link.room_plan_id
    where link.product_id = product.id and link.is_default)`,
};

/** Takes the departure, the creator, the request key, now, and the start of the throttle's window. Locks nothing. */
export const READ_PROSPECT = `select
    (select ${jsonObject(offerFields)}
     from departure
       join product on product.id = departure.product_id
       join destination place on place.id = product.destination_id
     where departure.id = $1 and product.published) as offer,
    (select ${seatsLeftSql('departure')} from departure where id = $1) as "seatsLeft",
    (select id from booking where created_by = $2 and request_key = $3) as "earlierId",
    ${freeSlotSql('$2')} as "freeSlot",
    (select count(*) from booking where user_id = $2 and created_at > $5 and confirmed_at is null) as "recentlyAbandoned",
    ${hasOverdueHoldsSql('$1', '$2', '$4')} as "hasOverdueHolds"`;

/** Takes the hold's five values and the booking's row. */
export function writeHoldSql(bookingColumns: string[]): string {
  const names = columnList(bookingColumns);
  return takeSeatsSql(
    `insert into booking (${names}) select ${names} from json_populate_record(null::booking, $6) returning id`,
  );
}
