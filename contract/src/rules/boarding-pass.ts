import { DateTime } from 'luxon';
import type {
  BoardingPassDto,
  BoardingPassLegDto,
} from '../tickets/barcode.dto';
import { addDays, daysBetween } from './calendar';
import { ticketName } from './names';

export type PassMismatch = 'name' | 'flight' | 'date';

export interface PassTraveller {
  id: string;
  nameLatin: string;
}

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

const TITLES = [
  '',
  'MR',
  'MS',
  'MRS',
  'MISS',
  'MSTR',
  'DR',
  'PROF',
  'CHD',
  'INF',
];
/** The field holds 20; a cut that falls after a space shows as 19. */
const CUT_NAME_LENGTH = 19;
/** A family name is cut here to leave room for a slash and an initial. */
const CUT_FAMILY_LENGTH = 18;

function lettersOf(name: string): string {
  return ticketName(name).replace(/[^A-Z]/g, '');
}

/** `SATO/HANAMS` is `SATO HANA`. Spellings are never evened out: `ONO` is not `OHNO`. */
export function isPassFor(passName: string, nameLatin: string): boolean {
  const [family, given = ''] = passName.split('/').map(lettersOf);
  const name = lettersOf(nameLatin);
  if (!family) return false;
  const mayBeCut = passName.length >= CUT_NAME_LENGTH;
  if (passName.indexOf('/') === CUT_FAMILY_LENGTH && name.startsWith(family)) {
    return ticketName(nameLatin)
      .split(' ')
      .slice(1)
      .some((word) => word.startsWith(given));
  }
  return TITLES.some((title) =>
    mayBeCut
      ? (name + title).startsWith(family + given)
      : name + title === family + given,
  );
}

/** `NH`, `0186` → `NH 186`. */
export function passFlightNumber({
  carrier,
  flight,
}: BoardingPassLegDto): string {
  return `${carrier} ${flight.replace(/^0+(?=\d)/, '')}`;
}

/** `023A` → `23A`. */
export function passSeat({ seat }: BoardingPassLegDto): string | null {
  return seat?.replace(/^0+(?=\d)/, '') ?? null;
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

export function passMismatches(
  pass: BoardingPassDto,
  traveller: PassTraveller,
  item: PassFlight,
): PassMismatch[] {
  const leg = passLegFor(pass, item);
  const mismatches: PassMismatch[] = [];
  if (!isPassFor(pass.name, traveller.nameLatin)) mismatches.push('name');
  if (!isSameService(leg, item) || !isSameRoute(leg, item))
    mismatches.push('flight');
  if (!isSameDay(leg, item)) mismatches.push('date');
  return mismatches;
}

/** Where each leg of a pass belongs. Null leaves a doubtful choice to the agent. */
export function placePass(
  pass: BoardingPassDto,
  travellers: PassTraveller[],
  itinerary: PassFlight[],
): PassPlacement[] {
  const named = travellers.filter(({ nameLatin }) =>
    isPassFor(pass.name, nameLatin),
  );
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
