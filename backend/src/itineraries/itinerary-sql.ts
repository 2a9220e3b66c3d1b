import type {
  DelayStatusDto,
  ItineraryItemDto,
  LocalContactDto,
} from '@travel-booking/contract';
import { isoInstant } from '../bookings/booking-sql';
import { accommodationFields } from '../catalog/catalog-sql';
import {
  columns,
  jsonArray,
  jsonObject,
  type SqlFields,
} from '../database/json-sql';

/** A `delay` says something of an `item` that leaves its airport within a day, or may be running late. */
export const IS_TOUCHED_BY_DELAY = `item.kind = 'flight' and delay.airport_iata = item.airport_iata
  and item.starts_at between delay.updated_at - interval '12 hours' and delay.updated_at + interval '24 hours'`;

/** A booking's items as JSON. A delay status saved before `freshSince` is left out. */
export function itemsJson(bookingId: string, freshSince: string): string {
  const delay: SqlFields<DelayStatusDto> = {
    ...columns('delay', 'status', 'delayMinutes'),
    updatedAt: isoInstant('delay.updated_at'),
  };
  const item: SqlFields<ItineraryItemDto> = {
    ...columns(
      'item',
      'id',
      'bookingId',
      'day',
      'kind',
      'title',
      'titleJa',
      'detail',
      'detailJa',
    ),
    ...columns(
      'item',
      'startZone',
      'endZone',
      'fromName',
      'fromNameJa',
      'toName',
      'toNameJa',
    ),
    ...columns('item', 'airportIata', 'arrivalIata', 'terminal', 'carrierCode'),
    ...columns(
      'item',
      'serviceNumber',
      'serviceNumberJa',
      'checkInUrl',
      'accommodationId',
    ),
    start: isoInstant('item.starts_at'),
    end: isoInstant('item.ends_at'),
    delayStatus: `(select ${jsonObject(delay)} from airport_delay delay
      where ${IS_TOUCHED_BY_DELAY} and delay.updated_at >= ${freshSince})`,
  };
  return `(select ${jsonArray(jsonObject(item), 'item.position')}
    from itinerary_item item where item.booking_id = ${bookingId})`;
}

export function contactsJson(bookingId: string): string {
  const contact: SqlFields<LocalContactDto> = columns(
    'contact',
    'id',
    'bookingId',
    'label',
    'labelJa',
    'phone',
    'hours',
    'hoursJa',
  );
  return `(select ${jsonArray(jsonObject(contact), 'contact.position')}
    from local_contact contact where contact.booking_id = ${bookingId})`;
}

/** Each place that the trip stays at, in the order of first arrival. */
export function accommodationsJson(bookingId: string): string {
  return `(select ${jsonArray(jsonObject(accommodationFields('lodging')), 'stay.position')}
    from (select accommodation_id, min(position) as position from itinerary_item
          where booking_id = ${bookingId} group by accommodation_id) stay
    join accommodation lodging on lodging.id = stay.accommodation_id)`;
}
