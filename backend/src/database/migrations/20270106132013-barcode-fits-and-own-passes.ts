import { Migration } from '@mikro-orm/migrations';

const bare = (text: string): string =>
  `upper(translate(coalesce(${text}, ''), ' -', ''))`;
const SERVICE = bare('item.service_number');
const CODE = `encode(barcode.payload, 'escape')`;
const IS_PASS = `${CODE} ~ '^M[1-4].{28}[A-Z]{6}'`;
const IS_UNCHECKED = `${IS_PASS} and itinerary.updated_at > ticket.issued_at`;

// A barcode fits its ticket as it stands, except where a boarding pass names another seat, or
// another flight or day than an itinerary that was edited after the ticket was issued.
const RECORD_FITS = `update ticket set barcode_fits = array_remove(array[
    'name:' || ${bare('traveller.ticket_name')},
    case when not (${IS_UNCHECKED}) or strpos(${CODE}, concat(item.airport_iata, item.arrival_iata,
        rpad(item.carrier_code, 3), lpad(substring(${SERVICE} from '([0-9]+)[A-Z]*$'), 4, '0'))) > 0
      then concat('flight:', case when not starts_with(${SERVICE}, item.carrier_code) then item.carrier_code end, ${SERVICE},
        '/', coalesce(item.airport_iata, item.from_name), '/', coalesce(item.arrival_iata, item.to_name)) end,
    case when not (${IS_UNCHECKED})
        or ${CODE} ~ concat(item.arrival_iata, '.{8}', to_char(item.starts_at at time zone item.start_zone, 'DDD'))
      then 'date:' || to_char(item.starts_at at time zone item.start_zone, 'YYYY-MM-DD') end,
    'car:' || ${bare('ticket.car')},
    case when not (${IS_PASS} and ${CODE} ~ '^.{48}[0-9]{3}[A-Z]') or ticket.seat is null
        or strpos(${CODE}, lpad(${bare('ticket.seat')}, 4, '0')) > 0
      then 'seat:' || ltrim(${bare('ticket.seat')}, '0') end,
    'ticketNumber:' || ${bare('ticket.ticket_number')},
    'reservationNumber:' || ${bare('ticket.reservation_number')}], null)
  from barcode, itinerary_item item, traveller, itinerary
  where barcode.id = ticket.barcode_id and item.id = ticket.itinerary_item_id
    and traveller.id = ticket.traveller_id and itinerary.booking_id = ticket.booking_id`;

export class BarcodeFitsAndOwnPasses extends Migration {
  override up(): void {
    this.addSql(`alter table "barcode" add column "printed" jsonb null`);
    this.addSql(
      `create index itinerary_item_departures on itinerary_item (starts_at, id) where kind in ('flight', 'rail')`,
    );
    this.addSql(
      `alter table "ticket" drop constraint "ticket_per_traveller_and_leg"`,
    );
    this.addSql(
      `alter table "ticket" add column "added_by_member" boolean not null default false, add column "cabin" text null, add column "sequence_number" text null, add column "gate" text null, add column "boarding_time" text null, add column "boarding_group" text null, add column "deadline_minutes" int null, add column "barcode_fits" text[] not null default '{}'`,
    );
    this.addSql(RECORD_FITS);
    this.addSql(
      `alter table "ticket" alter column "barcode_fits" drop default`,
    );
    this.addSql(
      `alter table "ticket" add constraint "ticket_per_traveller_and_leg" unique ("itinerary_item_id", "traveller_id", "added_by_member")`,
    );
  }
}
