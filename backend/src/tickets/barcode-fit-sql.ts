import {
  dateInZone,
  passDate,
  passDetails,
  passFlightNumber,
  passLegFor,
  passNameReadings,
  type BarcodeDoubt,
  type BoardingPassDto,
  type PassFlight,
} from '@travel-booking/contract';

// A ticket stores the facts that its barcode is known to fit, each as `kind:value`, and every
// read compares them with the facts of the moment. So no edit needs to know about barcodes.
// The SQL here takes the rows `ticket`, `item` and `traveller`.

export const bare = (text: string): string =>
  `upper(translate(coalesce(${text}, ''), ' -', ''))`;
const SERVICE = bare('item.service_number');

/** `NH51`, whether the carrier was typed in the number or beside it. */
export function serviceOf(item: string): string {
  const number = bare(`${item}.service_number`);
  return `concat(case when not starts_with(${number}, ${item}.carrier_code) then ${item}.carrier_code end, ${number})`;
}

const FACTS: Record<BarcodeDoubt, string> = {
  name: bare('traveller.ticket_name'),
  flight: `concat(${serviceOf('item')},
    '/', coalesce(item.airport_iata, item.from_name), '/', coalesce(item.arrival_iata, item.to_name))`,
  date: `to_char(item.starts_at at time zone item.start_zone, 'YYYY-MM-DD')`,
  car: bare('ticket.car'),
  seat: `ltrim(${bare('ticket.seat')}, '0')`,
  ticketNumber: bare('ticket.ticket_number'),
  reservationNumber: bare('ticket.reservation_number'),
};

const CURRENT_FACTS = `array[${Object.entries(FACTS)
  .map(([kind, value]) => `'${kind}:' || ${value}`)
  .join(', ')}]`;

/** An item that an agent has rewritten as another service or day no longer stands for its run. */
export const IS_RUN_CANCELLED = `exists (
  select from run join leg on leg.id = run.leg_id
  where run.leg_id = item.leg_id and run.date = item.run_date and run.cancelled
    and ${bare('leg.service_number')} = ${SERVICE} and to_char(run.date, 'YYYY-MM-DD') = ${FACTS.date})`;

/** Why the ticket's barcode is kept from the member, as a `WithheldReason[]`. */
export const WITHHELD_FOR = `array(
  select split_part(fact, ':', 1) from unnest(${CURRENT_FACTS}) fact
  where ticket.barcode_id is not null and fact <> all (ticket.barcode_fits)
  union all select 'cancelled' where ${IS_RUN_CANCELLED})`;

export const IS_WITHHELD = `cardinality(${WITHHELD_FOR}) > 0`;

export const TICKET_PLACE = `join itinerary_item item on item.id = ticket.itinerary_item_id
  join traveller on traveller.id = ticket.traveller_id`;

/** Takes a JSON list of `{id, doubts, stated}`. A ticket's barcode then fits its present facts, but for the doubts. */
export const RECORD_FITS = `
  update ticket set barcode_fits = checked.stated
    || array(select fact from unnest(ticket.barcode_fits) fact where split_part(fact, ':', 1) = any (checked.doubts))
    || array(select fact from unnest(${CURRENT_FACTS}) fact where split_part(fact, ':', 1) <> all (checked.doubts))
  from json_to_recordset($1) as checked (id uuid, doubts text[], stated text[]), itinerary_item item, traveller
  where ticket.id = checked.id and item.id = ticket.itinerary_item_id and traveller.id = ticket.traveller_id`;

/** What a boarding pass says by itself. A booking that is corrected to agree with it needs no second look. */
export function factsStatedBy(
  pass: BoardingPassDto,
  item: PassFlight,
): string[] {
  const leg = passLegFor(pass, item);
  const { seat } = passDetails(pass, item);
  return [
    ...passNameReadings(pass.name).map((letters) => `name:${letters}`),
    `flight:${passFlightNumber(leg).replace(' ', '')}/${leg.from}/${leg.to}`,
    `date:${passDate(leg, dateInZone(new Date(item.start), item.startZone))}`,
    ...(seat ? [`seat:${seat}`] : []),
  ];
}
