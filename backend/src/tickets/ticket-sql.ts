import {
  HOUR_MS,
  type BarcodeDto,
  type TicketDto,
  type WithdrawnTicketDto,
} from '@travel-booking/contract';
import { isoInstant } from '../bookings/booking-sql';
import {
  columns,
  jsonArray,
  jsonObject,
  type SqlFields,
} from '../database/json-sql';
import { TICKET_PLACE, WITHHELD_FOR } from './barcode-fit-sql';
import { BARCODE_PATH } from './barcodes/barcodes.service';

/** A leg may run this late, and its tickets stay on the phone meanwhile. */
export const TICKET_KEPT_MS = 12 * HOUR_MS;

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
    'addedByMember',
  ),
  ...columns(
    'ticket',
    'ticketNumber',
    'reservationNumber',
    'airlineCode',
    'car',
    'seat',
  ),
  ...columns(
    'ticket',
    'cabin',
    'sequenceNumber',
    'gate',
    'boardingTime',
    'boardingGroup',
    'deadlineMinutes',
  ),
  ...columns('ticket', 'collection', 'collectionJa'),
  checkInUrl: 'coalesce(ticket.check_in_url, item.check_in_url)',
  travellerName: 'traveller.ticket_name',
  barcodeImageUrl: `'${BARCODE_PATH}' || barcode.id`,
  barcode: `case when barcode.id is not null then ${jsonObject(BARCODE)} end`,
  barcodeWithheld: 'withheld.kinds',
  issuedAt: isoInstant('ticket.issued_at'),
};

function validTickets(
  booking: string,
  fields: Record<string, string>,
  { showsBarcode, isListed }: { showsBarcode: string; isListed: string },
): string {
  return `(select ${jsonArray(jsonObject(fields), 'item.position, traveller.position, ticket.added_by_member')}
    from ticket ${TICKET_PLACE}
    cross join lateral (select ${WITHHELD_FOR} as kinds offset 0) withheld
    left join barcode on barcode.id = ticket.barcode_id and ${booking}.status <> 'cancelled' and ${showsBarcode}
    where ticket.booking_id = ${booking}.id and ticket.withdrawn_at is null and ${isListed})`;
}

/** The valid tickets of the booking aliased `booking`, as its member sees them. A cancelled trip's have no barcode. */
export function ticketsJson(booking: string): string {
  return validTickets(booking, TICKET, {
    showsBarcode: `withheld.kinds = '{}'`,
    isListed: 'true',
  });
}

/** The agency's own tickets, withheld barcodes included. */
export function staffTicketsJson(booking: string): string {
  const fields = {
    ...TICKET,
    updatedBy: 'ticket.updated_by',
    ownCheckInUrl: 'ticket.check_in_url',
    payloadHex: `encode(barcode.payload, 'hex')`,
  };
  return validTickets(booking, fields, {
    showsBarcode: 'true',
    isListed: 'not ticket.added_by_member',
  });
}

export function withdrawnTicketsJson(booking: string): string {
  const place: SqlFields<WithdrawnTicketDto> = columns(
    'ticket',
    'itineraryItemId',
    'travellerId',
  );
  return `(select ${jsonArray(jsonObject(place), 'ticket.id')}
    from ticket where ticket.booking_id = ${booking}.id and ticket.withdrawn_at is not null)`;
}

/** Whether the booking has a ticket for a leg that was due to end after `since`. */
export function hasTicketEndingAfter(booking: string, since: string): string {
  return `exists (select from ticket join itinerary_item item on item.id = ticket.itinerary_item_id
    where ticket.booking_id = ${booking}.id and ticket.withdrawn_at is null
      and coalesce(item.ends_at, item.starts_at) > ${since})`;
}
