import {
  dateOfTripDay,
  checkOutDay,
  feePeriods,
  fitOutline,
  dateInZone,
  FORMATS,
  lastTripDay,
  localized,
  MEALS_OF_PLAN,
  missedOn,
  needsOwnFeeSchedule,
  todayInJapan,
  type BookedLegDto,
  type Format,
  type Locale,
  type MissedDto,
  type StatementContentDto,
  type StatementSectionDto,
} from '@travel-booking/contract';
import { createHash } from 'node:crypto';
import type { Booking } from '../../bookings/booking.entity';
import { journeyOf } from '../../bookings/sold-conditions';
import type { Settings } from '../../common/settings';
import { innName, legWords } from '../notices/trip-words';
import { STATEMENT_WORDS, type StatementWords } from './statement-words';

const VERSION_LENGTH = 12;

/** Whatever is falsy is left out. */
type Lines = (string | false | 0 | null | undefined)[];

interface Facts {
  booking: Booking;
  agency: Settings['agency'];
  /** The steps of the outline that will happen. */
  planned: Omit<MissedDto, 'kind'>[];
  missed: MissedDto[];
}

interface Writer extends Facts {
  locale: Locale;
  words: StatementWords;
  format: Format;
  isPackage: boolean;
}

export function missedBy(booking: Booking): MissedDto[] {
  return missedOn(journeyOf(booking), booking.roomPlan?.meals);
}

function dated({ format, locale }: Writer, step: Facts['planned'][0]): string {
  return `${format.date(step.date)} ${localized(step, 'title', locale)}`;
}

function legsOf({ outboundLeg, returnLeg }: Booking): BookedLegDto[] {
  return [outboundLeg, returnLeg].flatMap((leg) => leg ?? []);
}

function organiser({ agency, words, isPackage }: Writer): Lines {
  const { name, registrationNumber, address, phone, travelManager } = agency;
  return [
    isPackage ? words.organises(name) : words.arranges(name),
    registrationNumber,
    address && words.office(address),
    phone && words.phone(phone),
    travelManager && words.manager(travelManager),
  ];
}

function trip(writer: Writer): Lines {
  const { booking, planned, words, format, locale } = writer;
  const { product, departureDate, returnLeg } = booking;
  const lastDate = dateOfTripDay(
    departureDate,
    lastTripDay(product, returnLeg),
  );
  return [
    localized(product, 'title', locale),
    words.destination(localized(product, 'destinationName', locale)),
    words.dates(format.fullDate(departureDate), format.fullDate(lastDate)),
    format.party(booking.adults, booking.children, booking.infants),
    ...planned.map((step) => dated(writer, step)),
  ];
}

function transport({ booking, words, locale }: Writer): Lines {
  const { ticketDelivery, ticketDaysBefore } = booking.product;
  const legs = legsOf(booking);
  if (legs.length === 0) return [words.noLegs];
  return [
    ...legs.map((leg) =>
      words.leg(
        legWords(leg, locale),
        localized(leg, 'carrier', locale),
        localized(leg, 'travelClass', locale),
      ),
    ),
    words.tickets(ticketDelivery, ticketDaysBefore),
  ];
}

function stay({ booking, words, format, locale }: Writer): Lines {
  const { product, roomPlan, departureDate, rooms, returnDaysLater } = booking;
  const inn = innName(product, locale);
  if (!inn) return [words.noInn];
  const [from, to] = [product.checkInDay, checkOutDay(product)].map((day) =>
    dateOfTripDay(departureDate, day),
  );
  return [
    inn,
    words.nights(format.dateRange(from, to), product.nights),
    roomPlan && words.rooms(localized(roomPlan, 'name', locale), rooms.length),
    returnDaysLater && words.nightsWithoutInn(returnDaysLater),
  ];
}

function meals({ booking, words }: Writer): Lines {
  const served = MEALS_OF_PLAN[booking.roomPlan?.meals ?? 'room_only'];
  if (served.length === 0) return [words.noMeals];
  return [words.meals(served, booking.product.nights)];
}

function price({ booking, words, format, locale, isPackage }: Writer): Lines {
  const { rooms, conditions, totalYen, channel } = booking;
  return [
    words.total(format.yen(totalYen)),
    ...rooms.map((room, index) => {
      const shares = [
        room.adults &&
          `${format.party(room.adults, 0)} × ${format.yen(room.pricePerAdult)}`,
        room.children &&
          `${format.party(0, room.children)} × ${format.yen(room.pricePerChild)}`,
        room.adjustmentYen && format.yenDifference(room.adjustmentYen),
      ];
      const label = rooms.length > 1 ? words.room(index + 1) : '';
      return label + shares.filter(Boolean).join(words.comma);
    }),
    conditions && localized(conditions, 'ageBands', locale),
    !isPackage && words.noHandlingFee,
    words.paid[channel],
  ];
}

function cancellation({ booking, words, format, locale }: Writer): Lines {
  const { terms, departureDate, totalYen } = booking;
  const heldOn = todayInJapan(booking.createdAt);
  return [
    ...feePeriods(terms.schedule, departureDate, totalYen)
      .filter(({ to }) => to >= heldOn)
      .map(({ from, to, percent, feeYen }) =>
        words.fee(
          from ? format.dateRange(from, to) : words.until(format.date(to)),
          percent,
          format.yen(feeYen),
        ),
      ),
    words.afterStart,
    localized(terms, 'text', locale),
    words.changes,
    legsOf(booking).length > 0 && words.cancelledRun,
  ];
}

/** A section with no lines is left out. */
const SECTIONS: Record<
  keyof StatementWords['headings'],
  (writer: Writer) => Lines
> = {
  organiser,
  trip,
  transport,
  stay,
  meals,
  missed: (writer) => [
    ...writer.missed.map((step) => dated(writer, step)),
    writer.missed.length > 0 && writer.words.notRefunded,
  ],
  price,
  includes: ({ booking: { conditions }, words, locale }) => [
    words.includesListed,
    conditions && localized(conditions, 'priceIncludes', locale),
  ],
  excludes: ({ booking: { conditions, product }, words, locale }) => {
    const { paidOnSpot, paidOnSpotJa } = product;
    return [
      (conditions && localized(conditions, 'priceExcludes', locale)) ||
        words.excludesOthers,
      paidOnSpot &&
        words.paidOnSpot(
          localized({ paidOnSpot, paidOnSpotJa }, 'paidOnSpot', locale),
        ),
    ];
  },
  minimumParty: ({ booking: { conditions }, words, isPackage }) => [
    isPackage && conditions && words.minimumParty(conditions.minimumParty),
  ],
  escort: ({ booking: { conditions }, agency, words, isPackage }) => [
    isPackage && conditions && words.escort[conditions.escort],
    isPackage && conditions && words.interpreter,
    words.reachUs(agency.phone),
  ],
  contract: ({ booking, words }) => [
    booking.channel === 'app' ? words.formedInApp : words.formedByStaff,
  ],
  cancellation,
  liability: ({ words, isPackage }) => [
    words.liability,
    isPackage ? words.compensation : words.noCompensation,
  ],
  abroad: ({ booking, words }) =>
    booking.product.market === 'overseas' ? words.abroad : [],
  generalTerms: ({ agency, words }) => [
    words.generalTerms(agency.termsUrl),
    agency.privacyUrl && words.privacy(agency.privacyUrl),
  ],
};

function sectionsIn(locale: Locale, facts: Facts): StatementSectionDto[] {
  const words = STATEMENT_WORDS[locale];
  const writer: Writer = {
    ...facts,
    locale,
    words,
    format: FORMATS[locale],
    isPackage: !needsOwnFeeSchedule(facts.booking.product.type),
  };
  return Object.entries(words.headings)
    .map(([name, heading]) => ({
      heading,
      lines: SECTIONS[name as keyof typeof SECTIONS](writer).filter(
        (line): line is string => Boolean(line),
      ),
    }))
    .filter(({ lines }) => lines.length > 0);
}

/** From the booking's own copy of the product, so it reads nothing and no catalog edit changes it. */
export function statementOf(
  booking: Booking,
  agency: Settings['agency'],
): StatementContentDto {
  const planned = fitOutline(journeyOf(booking))
    .kept.sort((a, b) => a.start - b.start)
    .map(({ item, start }) => ({
      ...item,
      date: dateInZone(new Date(start), booking.timeZone),
    }));
  const facts = { booking, agency, planned, missed: missedBy(booking) };
  const text = { en: sectionsIn('en', facts), ja: sectionsIn('ja', facts) };
  const hash = createHash('sha256').update(JSON.stringify(text)).digest('hex');
  return { version: hash.slice(0, VERSION_LENGTH), text };
}
