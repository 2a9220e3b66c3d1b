import type { DeskLegDto } from '@travel-booking/contract';
import { isoInstant } from '../../bookings/booking-sql';
import { columns, type SqlFields } from '../../database/json-sql';

/** The flights and trains of paid bookings, as `item` and `booking`. */
export const PAID_LEGS = `itinerary_item item join booking on booking.id = item.booking_id
  and booking.status in ('confirmed', 'in_travel', 'completed') and item.kind in ('flight', 'rail')`;

export const DESK_LEG: SqlFields<DeskLegDto> = {
  ...columns(
    'item',
    'bookingId',
    'kind',
    'title',
    'titleJa',
    'serviceNumber',
    'serviceNumberJa',
    'startZone',
  ),
  bookingNumber: 'booking.number',
  itineraryItemId: 'item.id',
  start: isoInstant('item.starts_at'),
};
