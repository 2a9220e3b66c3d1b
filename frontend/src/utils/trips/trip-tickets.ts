import {
  type BookingDto,
  HOUR_MS,
  type ItineraryItemDto,
  needsTicket,
  takesTickets,
  type TicketDto,
  type TravellerDto,
  type TripDto,
} from '@travel-booking/contract';

const LEADS_FROM_MS = 48 * HOUR_MS;
/** A leg may run late, so its ticket stays at hand after the timetable says it is over. */
const LATE_RUNNING_MS = 3 * HOUR_MS;
/** An hour since a leg ended counts as this many until one starts, which favours a connection. */
const PAST_WEIGHT = 4;

/** The ticket of an infant who travels on someone's lap. */
export function isLapInfant(ticket: TicketDto, trip: TripDto): boolean {
  return (
    !ticket.seat &&
    trip.travellers.some(
      ({ id, kind }) => id === ticket.travellerId && kind === 'infant',
    )
  );
}

/** A flight or a train with its tickets, which may be none yet. */
export interface Leg {
  item: ItineraryItemDto;
  tickets: TicketDto[];
}

export type CheckInWay =
  | { kind: 'link'; url: string; names?: string[] }
  | { kind: 'barcode' }
  | { kind: 'counter' };

/** Not by `localeCompare`, which would start `Intl` on the way to the first ticket. */
export function bySoonest(a: BookingDto, b: BookingDto): number {
  return (
    Date.parse(a.startsAt) - Date.parse(b.startsAt) || (a.id < b.id ? -1 : 1)
  );
}

export function barcodeOf(ticket: TicketDto): TicketDto['barcode'] {
  return ticket.barcodeImageUrl ? ticket.barcode : null;
}

export function isForCancelledRun({ barcodeWithheld }: TicketDto): boolean {
  return barcodeWithheld.includes('cancelled');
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

/** What a ticket is called. A flight's is a boarding pass only while it has a code to scan. */
export function passKindOf(
  ticket: TicketDto,
  item: ItineraryItemDto,
): 'boardingPass' | 'airTicket' | 'railTicket' {
  if (item.kind !== 'flight') return 'railTicket';
  return barcodeOf(ticket) ? 'boardingPass' : 'airTicket';
}

/** A member's own pass takes the place of the agency's ticket where only it has a barcode. `open` always stays. */
export function ticketsToShow(
  tickets: TicketDto[],
  open?: TicketDto,
): TicketDto[] {
  const isCovered = (ticket: TicketDto): boolean =>
    !barcodeOf(ticket) &&
    tickets.some(
      (own) =>
        own.addedByMember &&
        barcodeOf(own) &&
        own.itineraryItemId === ticket.itineraryItemId &&
        own.travellerId === ticket.travellerId,
    );
  return tickets.filter((ticket) => ticket === open || !isCovered(ticket));
}

/** The carrier's deadline holds for the whole leg, on whichever ticket the agent entered it. The earliest counts. */
export function deadlineOf(
  item: ItineraryItemDto,
  tickets: TicketDto[],
): number | null {
  const entered = tickets.map(
    (ticket) =>
      (ticket.itineraryItemId === item.id && ticket.deadlineMinutes) || 0,
  );
  return Math.max(0, ...entered) || null;
}

/** Who has no ticket for a leg on which others have one, or had theirs withdrawn. */
export function ticketlessOn(
  { item, tickets }: Leg,
  trip: TripDto,
): (TravellerDto & { isWithdrawn: boolean })[] {
  const withdrawnIds = trip.withdrawnTickets
    .filter(({ itineraryItemId }) => itineraryItemId === item.id)
    .map(({ travellerId }) => travellerId);
  if (tickets.length + withdrawnIds.length === 0) return [];
  return trip.travellers
    .filter((traveller) => needsTicket(traveller, item))
    .filter(({ id }) => !tickets.some(({ travellerId }) => travellerId === id))
    .map((traveller) => ({
      ...traveller,
      isWithdrawn: withdrawnIds.includes(traveller.id),
    }));
}

export function legsOf(trip: TripDto): Leg[] {
  const tickets = ticketsToShow(trip.tickets);
  return trip.itinerary
    .map((item) => ({
      item,
      tickets: tickets.filter((ticket) => ticket.itineraryItemId === item.id),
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
        leg.tickets.some((ticket) => !isForCancelledRun(ticket)) &&
        until(leg) <= withinMs &&
        since(leg) <= LATE_RUNNING_MS,
    )
    .sort((a, b) => distance(a) - distance(b))[0];
}

/** One link for all, or else each link with the names of those whom it checks in. */
function checkInLinks({ item, tickets }: Leg): CheckInWay[] {
  const urlOf = (ticket: TicketDto): string | null =>
    ticket.checkInUrl ?? item.checkInUrl;
  const urls = [
    ...new Set(tickets.length > 0 ? tickets.map(urlOf) : [item.checkInUrl]),
  ];
  return urls.flatMap((url): CheckInWay[] => {
    if (!url) return [];
    const names = tickets
      .filter((ticket) => urlOf(ticket) === url)
      .map(({ travellerName }) => travellerName);
    const isForAll =
      urls.length === 1 && (url === item.checkInUrl || names.length > 1);
    return [
      { kind: 'link', url, names: isForAll ? undefined : [...new Set(names)] },
    ];
  });
}

/** Best first: the airline's links, or the barcode when there is no connection or check-in is done; else the counter. */
export function checkInWays(leg: Leg, connected: boolean): CheckInWay[] {
  const links = checkInLinks(leg);
  const coded = leg.tickets.filter(barcodeOf);
  if (coded.length === 0)
    return connected && links.length > 0
      ? links
      : [{ kind: 'counter' }, ...links];
  const barcode: CheckInWay = { kind: 'barcode' };
  const isCheckedIn = coded.some(({ addedByMember }) => addedByMember);
  return connected && !isCheckedIn ? [...links, barcode] : [barcode, ...links];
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
