import type { BarcodeDto, TicketDto } from '@travel-booking/contract';
import {
  columns,
  jsonArray,
  jsonObject,
  type SqlFields,
} from '../catalog/catalog-sql';
import { isoInstant } from '../bookings/booking-sql';
import { BARCODE_PATH } from './barcodes/barcodes.service';

const BARCODE: SqlFields<BarcodeDto> = columns(
  'barcode',
  'id',
  'format',
  'sha256',
  'width',
  'height',
  'moduleSize',
  'isSample',
);

const TICKET: SqlFields<TicketDto> = {
  ...columns(
    'ticket',
    'id',
    'version',
    'bookingId',
    'itineraryItemId',
    'travellerId',
  ),
  ...columns(
    'ticket',
    'ticketNumber',
    'reservationNumber',
    'airlineCode',
    'car',
    'seat',
  ),
  ...columns('ticket', 'collection', 'collectionJa'),
  checkInUrl: 'coalesce(ticket.check_in_url, item.check_in_url)',
  travellerName: 'traveller.ticket_name',
  barcodeImageUrl: `'${BARCODE_PATH}' || barcode.id`,
  barcode: `case when barcode.id is not null then ${jsonObject(BARCODE)} end`,
  issuedAt: isoInstant('ticket.issued_at'),
};

/** The valid tickets of the booking aliased `booking`, as JSON. A cancelled trip's have no barcode. */
export function ticketsJson(
  booking: string,
  moreFields: Record<string, string> = {},
): string {
  return `(select ${jsonArray(jsonObject({ ...TICKET, ...moreFields }), 'item.position, traveller.position')}
    from ticket
    join itinerary_item item on item.id = ticket.itinerary_item_id
    join traveller on traveller.id = ticket.traveller_id
    left join barcode on barcode.id = ticket.barcode_id and ${booking}.status <> 'cancelled'
    where ticket.booking_id = ${booking}.id and ticket.withdrawn_at is null)`;
}
