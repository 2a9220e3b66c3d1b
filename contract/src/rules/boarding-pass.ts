import { DateTime } from 'luxon';
import type {
  BoardingPassDto,
  BoardingPassLegDto,
} from '../tickets/barcode.dto';
import { addDays, daysBetween } from './calendar';
import { isPassOf, namedOnPass, type PassTraveller } from './pass-names';

export const PASS_MISMATCHES = ['name', 'flight', 'date'] as const;
export type PassMismatch = (typeof PASS_MISMATCHES)[number];

export interface PassFlight {
  id: string;
  kind: string;
  start: Date | string;
  startZone: string;
  carrierCode: string | null;
  serviceNumber: string | null;
  airportIata: string | null;
  arrivalIata: string | null;
}

export interface PassPlacement {
  leg: BoardingPassLegDto;
  travellerId: string | null;
  itineraryItemId: string | null;
}

/** A traveller of a party on one of its legs. */
export interface PassPlace {
  traveller: PassTraveller;
  party: PassTraveller[];
  item: PassFlight;
}

/** `NH`, `0186` → `NH 186`. */
export function passFlightNumber({
  carrier,
  flight,
}: BoardingPassLegDto): string {
  return `${carrier} ${flight.replace(/^0+(?=\d)/, '')}`;
}

/** `NH 186 HND→HNL` */
export function passFlightText(leg: BoardingPassLegDto): string {
  return `${passFlightNumber(leg)} ${leg.from}→${leg.to}`;
}

/** `023A` → `23A`. */
export function plainSeat(seat: string): string {
  return seat.replace(/^0+(?=\d)/, '');
}

/** Null where the pass has a word in the seat's place, such as `INF` for an infant or `GATE`. */
export function passSeat({ seat }: BoardingPassLegDto): string | null {
  return seat && /[1-9]/.test(seat) ? plainSeat(seat) : null;
}

/** The date of a pass, in whichever year puts it nearest to the flight's. */
export function passDate(
  { dayOfYear }: BoardingPassLegDto,
  flightDate: string,
): string {
  const year = Number(flightDate.slice(0, 4));
  const dates = [year, year - 1, year + 1].map((each) =>
    addDays(`${each}-01-01`, dayOfYear - 1),
  );
  return best(dates, (date) => -Math.abs(daysBetween(flightDate, date)));
}

function isSameService(leg: BoardingPassLegDto, item: PassFlight): boolean {
  const written = (item.serviceNumber ?? '')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');
  const [, number] = passFlightNumber(leg).split(' ');
  const hasCarrier = written.startsWith(leg.carrier);
  if (!hasCarrier && item.carrierCode !== leg.carrier) return false;
  return (
    written.slice(hasCarrier ? leg.carrier.length : 0).replace(/^0+/, '') ===
    number
  );
}

function isSameRoute(leg: BoardingPassLegDto, item: PassFlight): boolean {
  return (
    (item.airportIata ?? leg.from) === leg.from &&
    (item.arrivalIata ?? leg.to) === leg.to
  );
}

/** A pass names no year, so its day is judged in the year of the flight, where it leaves. */
function isSameDay(leg: BoardingPassLegDto, item: PassFlight): boolean {
  return (
    DateTime.fromJSDate(new Date(item.start), { zone: item.startZone })
      .ordinal === leg.dayOfYear
  );
}

function likeness(leg: BoardingPassLegDto, item: PassFlight): number {
  return (
    4 * Number(isSameRoute(leg, item)) +
    2 * Number(isSameService(leg, item)) +
    Number(isSameDay(leg, item))
  );
}

function best<Entry>(entries: Entry[], score: (entry: Entry) => number): Entry {
  return entries.reduce((a, b) => (score(b) > score(a) ? b : a));
}

/** The leg of a pass that is most like the flight. */
export function passLegFor(
  pass: BoardingPassDto,
  item: PassFlight,
): BoardingPassLegDto {
  return best(pass.legs, (leg) => likeness(leg, item));
}

/** How one leg of a pass differs from a flight. */
export function legMismatches(
  leg: BoardingPassLegDto,
  item: PassFlight,
): PassMismatch[] {
  const mismatches: PassMismatch[] = [];
  if (!isSameService(leg, item) || !isSameRoute(leg, item))
    mismatches.push('flight');
  if (!isSameDay(leg, item)) mismatches.push('date');
  return mismatches;
}

export function passMismatches(
  pass: BoardingPassDto,
  { traveller, party, item }: PassPlace,
): PassMismatch[] {
  const ofLeg = legMismatches(passLegFor(pass, item), item);
  return isPassOf(pass.name, traveller, party) ? ofLeg : ['name', ...ofLeg];
}

/** Where each leg of a pass belongs. Null leaves a doubtful choice to the agent. */
export function placePass(
  pass: BoardingPassDto,
  travellers: PassTraveller[],
  itinerary: PassFlight[],
): PassPlacement[] {
  const named = namedOnPass(pass.name, travellers);
  return pass.legs.map((leg) => {
    const flights = itinerary.filter(
      (item) =>
        item.kind === 'flight' &&
        (isSameRoute(leg, item) || isSameService(leg, item)),
    );
    return {
      leg,
      travellerId: named.length === 1 ? named[0].id : null,
      itineraryItemId: flights.length
        ? best(flights, (item) => likeness(leg, item)).id
        : null,
    };
  });
}
