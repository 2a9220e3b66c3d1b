import type { OtherHolderDto, PlacedTicket } from '@travel-booking/contract';
import type { Database } from '../database/database';
import { bare, serviceOf } from './barcode-fit-sql';

const HOLDER = `ticket.withdrawn_at is null
  and booking.id = ticket.booking_id and booking.status in ('confirmed', 'in_travel') and booking.id <> own_item.booking_id
  and holder.id = ticket.traveller_id and holder.ticket_name <> own.ticket_name`;

const seatOf = (row: string): string => `ltrim(${bare(`${row}.seat`)}, '0')`;

// Times are compared rather than stations: a seat is free again for whoever boards after its holder has left.
const OTHER_HOLDERS = `
  select sought.index, found.*
  from json_to_recordset($1) as sought (index int, "itineraryItemId" uuid, "travellerId" uuid, car text, seat text, "ticketNumber" text)
  join itinerary_item own_item on own_item.id = sought."itineraryItemId"
  join traveller own on own.id = sought."travellerId"
  cross join lateral (
    (select 'seat' as clash, booking.number as "bookingNumber"
     from itinerary_item item, ticket, booking, traveller holder
     where sought.seat ~ '[0-9]' and own_item.service_number is not null
       and item.kind in ('flight', 'rail') and ${serviceOf('item')} = ${serviceOf('own_item')}
       and item.starts_at between own_item.starts_at - interval '1 day' and coalesce(own_item.ends_at, own_item.starts_at)
       and (item.starts_at, item.ends_at) overlaps (own_item.starts_at, own_item.ends_at)
       and ticket.itinerary_item_id = item.id
       and ${seatOf('ticket')} = ${seatOf('sought')} and ${bare('ticket.car')} = ${bare('sought.car')} and ${HOLDER}
     limit 1)
    union all
    (select 'ticketNumber', booking.number
     from ticket, booking, traveller holder
     where translate(ticket.ticket_number, ' -', '') = translate(sought."ticketNumber", ' -', '') and ${HOLDER}
     limit 1)
  ) found`;

/** For each ticket, the other bookings in which someone of another name has its seat or its ticket number. */
export async function findOtherHolders(
  db: Database,
  tickets: PlacedTicket[],
): Promise<OtherHolderDto[][]> {
  const rows = await db.query<OtherHolderDto & { index: number }>(
    OTHER_HOLDERS,
    [JSON.stringify(tickets.map((ticket, index) => ({ ...ticket, index })))],
  );
  const holders = tickets.map((): OtherHolderDto[] => []);
  for (const { index, ...holder } of rows) holders[index].push(holder);
  return holders;
}
