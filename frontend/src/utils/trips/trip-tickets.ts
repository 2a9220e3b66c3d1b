import {
  type BookingDto,
  HOUR_MS,
  type ItineraryItemDto,
  takesTickets,
  type TicketDto,
  type TripDto,
} from '@travel-booking/contract';

const LEADS_FROM_MS = 48 * HOUR_MS;
/** A leg may run late, so its ticket stays at hand after the timetable says it is over. */
const LATE_RUNNING_MS = 3 * HOUR_MS;
/** An hour since a leg ended counts as this many until one starts, which favours a connection. */
const PAST_WEIGHT = 4;

/** A flight or a train with its tickets, which may be none yet. */
export interface Leg {
  item: ItineraryItemDto;
  tickets: TicketDto[];
}

export type CheckInWay =
  { kind: 'link'; url: string } | { kind: 'barcode' } | { kind: 'counter' };

/** Not by `localeCompare`, which would start `Intl` on the way to the first ticket. */
export function bySoonest(a: BookingDto, b: BookingDto): number {
  return (
    Date.parse(a.startsAt) - Date.parse(b.startsAt) || (a.id < b.id ? -1 : 1)
  );
}

export function barcodeOf(ticket: TicketDto): TicketDto['barcode'] {
  return ticket.barcodeImageUrl ? ticket.barcode : null;
}

/** One ticket for each distinct image, by its SHA-256: a pass with two legs is one image. */
export function ticketsByBarcode(trips: TripDto[]): Map<string, TicketDto> {
  return new Map(
    trips.flatMap(({ tickets }) =>
      tickets.flatMap((ticket) => {
        const barcode = barcodeOf(ticket);
        return barcode ? [[barcode.sha256, ticket] as const] : [];
      }),
    ),
  );
}

export function legsOf(trip: TripDto): Leg[] {
  return trip.itinerary
    .map((item) => ({
      item,
      tickets: trip.tickets.filter(
        (ticket) => ticket.itineraryItemId === item.id,
      ),
    }))
    .filter(({ item, tickets }) => takesTickets(item) || tickets.length > 0);
}

/** The ticket that a leg with tickets opens at. */
export function firstTicketOf({ tickets }: Leg): TicketDto {
  return tickets.find(barcodeOf) ?? tickets[0];
}

/** The ticketed leg that is needed next, if one starts within `withinMs`. */
export function nextTicketedLeg(
  trips: TripDto[],
  now: Date,
  withinMs = LEADS_FROM_MS,
): Leg | undefined {
  const until = ({ item }: Leg): number =>
    Date.parse(item.start) - now.getTime();
  const since = ({ item }: Leg): number =>
    now.getTime() - Date.parse(item.end ?? item.start);
  const distance = (leg: Leg): number =>
    Math.max(0, until(leg), since(leg) * PAST_WEIGHT);
  return trips
    .flatMap(legsOf)
    .filter(
      (leg) =>
        leg.tickets.length > 0 &&
        until(leg) <= withinMs &&
        since(leg) <= LATE_RUNNING_MS,
    )
    .sort((a, b) => distance(a) - distance(b))[0];
}

/** Best first: the airline's link, or the barcode when there is no connection; else the counter. */
export function checkInWays(
  { item, tickets }: Leg,
  connected: boolean,
): CheckInWay[] {
  const url =
    tickets.find((ticket) => ticket.checkInUrl)?.checkInUrl ?? item.checkInUrl;
  const withBarcode = tickets.some(barcodeOf);
  const ways: CheckInWay[] = [];
  if (url) ways.push({ kind: 'link', url });
  if (withBarcode) ways.push({ kind: 'barcode' });
  if (!connected) ways.reverse();
  return withBarcode || (url && connected)
    ? ways
    : [{ kind: 'counter' }, ...ways];
}

/** The same traveller's ticket on the leg after this one, going round to the first. */
export function ticketOnOtherLeg(
  tickets: TicketDto[],
  ticket: TicketDto,
): TicketDto | undefined {
  const index = tickets.indexOf(ticket);
  const others = [...tickets.slice(index), ...tickets.slice(0, index)].filter(
    (other) => other.itineraryItemId !== ticket.itineraryItemId,
  );
  return (
    others.find((other) => other.travellerId === ticket.travellerId) ??
    others[0]
  );
}
