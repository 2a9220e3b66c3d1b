import {
  dateInZone,
  daysBetween,
  FORMATS,
  type BookedLegDto,
  type BookedProductDto,
} from '@travel-booking/contract';
import type { Booking } from '../bookings/booking.entity';
import type { Arrangement } from '../bookings/trip-plan';
import { inTripOrder, type ItemDraft } from './drafts';

interface Edit {
  booking: Booking;
  stored: ItemDraft[];
  drafts: ItemDraft[];
  /** The catalog's numbers for the booked legs, by id. */
  serviceNumbers: Map<string, string>;
}

const dateOf = ({ start, startZone }: ItemDraft): string =>
  dateInZone(start, startZone);

const bare = (serviceNumber: string = ''): string =>
  serviceNumber.replace(/[ -]/g, '').toUpperCase();

/** What an item says of its leg. */
function rideOf(item: ItemDraft): Partial<BookedLegDto> {
  const { start, startZone, end, serviceNumber, fromName, toName } = item;
  const toZone = item.endZone ?? startZone;
  return {
    date: dateOf(item),
    fromZone: startZone,
    departureTime: FORMATS.en.time(start.getTime(), startZone),
    ...(end && {
      toZone,
      arrivalTime: FORMATS.en.time(end.getTime(), toZone),
      arrivalDayOffset: daysBetween(dateOf(item), dateInZone(end, toZone)),
    }),
    ...(serviceNumber && {
      serviceNumber,
      serviceNumberJa: item.serviceNumberJa,
    }),
    ...(fromName && { fromName, fromNameJa: item.fromNameJa }),
    ...(toName && { toName, toNameJa: item.toNameJa }),
    carrierCode: item.carrierCode,
    fromAirport: item.airportIata,
    toAirport: item.arrivalIata,
    fromTerminal: item.terminal,
    checkInUrl: item.checkInUrl,
  };
}

function followLeg(
  leg: BookedLegDto | null,
  departureDate: string,
  { stored, drafts, serviceNumbers }: Edit,
): BookedLegDto | null {
  if (!leg) return null;
  const was = stored.find(({ legId }) => legId === leg.id);
  const is = was && drafts.find(({ id }) => id === was.id);
  const ride = { ...leg, ...(is?.kind === leg.mode && rideOf(is)) };
  if (ride.serviceNumber !== leg.serviceNumber)
    ride.replaced =
      bare(ride.serviceNumber) !== bare(serviceNumbers.get(leg.id));
  return { ...ride, day: daysBetween(departureDate, ride.date) + 1 };
}

/** The days of checking in and out at the booked inn, where the items say. */
function stayDates(
  items: ItemDraft[],
  { booking, stored }: Edit,
): [checkIn?: string, checkOut?: string] {
  const isAtInn = ({ accommodationId }: ItemDraft): boolean =>
    accommodationId === booking.product.accommodationId;
  const innItemIds = stored.filter(isAtInn).map(({ id }) => id);
  const dates = inTripOrder(items)
    .filter(({ kind }) => kind === 'stay')
    .filter((item) => isAtInn(item) || innItemIds.includes(item.id))
    .flatMap((item) => [
      dateOf(item),
      ...(item.end
        ? [dateInZone(item.end, item.endZone ?? item.startZone)]
        : []),
    ]);
  return [dates[0], dates.slice(1).at(-1)];
}

/** Each end moves by as many days as its item did. A late arrival may have put the check-in after midnight, so its own date says less. */
function followStay(
  edit: Edit,
  departureDate: string,
): Pick<BookedProductDto, 'checkInDay' | 'nights'> {
  const { booking, stored, drafts } = edit;
  const { checkInDay, nights } = booking.product;
  const [[inWas, outWas], [inIs, outIs]] = [stored, drafts].map((items) =>
    stayDates(items, edit),
  );
  const tripShift = daysBetween(booking.departureDate, departureDate);
  const inShift = inWas && inIs ? daysBetween(inWas, inIs) : 0;
  const firstDay = Math.max(1, checkInDay + inShift - tripShift);
  if (!outWas || !outIs || nights === 0)
    return { checkInDay: firstDay, nights };
  const lastDay = checkInDay + nights + daysBetween(outWas, outIs) - tripShift;
  return { checkInDay: firstDay, nights: Math.max(1, lastDay - firstDay) };
}

/** The booking's dates and legs as an edited itinerary has them, so that a trip has one date. */
export function followEdits(edit: Edit): Arrangement {
  const { booking, stored, drafts } = edit;
  const [firstWas, firstIs] = [stored, drafts].map((items) =>
    dateOf(inTripOrder(items)[0] ?? drafts[0]),
  );
  const departureDate = firstIs === firstWas ? booking.departureDate : firstIs;
  return {
    departureDate,
    product: { ...booking.product, ...followStay(edit, departureDate) },
    outboundLeg: followLeg(booking.outboundLeg, departureDate, edit),
    returnLeg: followLeg(booking.returnLeg, departureDate, edit),
  };
}

/** The items of the booked legs, each naming the run that its leg is now on. */
export function tiedToRuns(
  { stored, drafts }: Pick<Edit, 'stored' | 'drafts'>,
  { outboundLeg, returnLeg }: Arrangement,
): ItemDraft[] {
  return drafts.map((draft) => {
    const legId = stored.find(({ id }) => id === draft.id)?.legId;
    const leg = [outboundLeg, returnLeg].find((one) => one && one.id === legId);
    return leg ? { ...draft, runDate: leg.date } : draft;
  });
}
