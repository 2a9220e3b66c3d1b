import {
  dateOfTripDay,
  instantInZone,
  legInstants,
  localized,
  MINUTE_MS,
  type AccommodationDto,
  type BookedLegDto,
  type Locale,
  type MealPlan,
  type OfferedLegDto,
  type OutlineItem,
} from '@travel-booking/contract';
import type { Booking } from '../bookings/booking.entity';
import { BLANK_ITEM, type ItemDraft } from './drafts';

export type PlannedBooking = Pick<
  Booking,
  | 'departureDate'
  | 'timeZone'
  | 'product'
  | 'outline'
  | 'outboundLeg'
  | 'returnLeg'
  | 'roomPlan'
>;
type Lodging = Pick<
  AccommodationDto,
  'id' | 'name' | 'nameJa' | 'checkInTime' | 'checkOutTime'
>;

/** Minutes between a train or flight and anything at the destination. */
const LEEWAY = {
  rail: { afterArrival: 30, beforeDeparture: 45 },
  flight: { afterArrival: 60, beforeDeparture: 150 },
};

const MEALS: Record<MealPlan, Record<Locale, string>> = {
  room_only: { en: 'none', ja: 'なし' },
  breakfast: { en: 'breakfast', ja: '朝食' },
  half_board: { en: 'dinner and breakfast', ja: '夕食・朝食' },
  full_board: { en: 'all three', ja: '3食' },
};

/** The itinerary of a newly confirmed booking: its legs, its stay and the product's outline. */
export function planItinerary(
  booking: PlannedBooking,
  lodging: Lodging | null,
): ItemDraft[] {
  const legs = [booking.outboundLeg, booking.returnLeg].flatMap((leg) =>
    leg ? [legItem(booking, leg)] : [],
  );
  const window = timeAtDestination(booking);
  const items = [
    ...legs,
    ...booking.outline.flatMap((step) =>
      fitToChosenLegs(booking, outlineItem(booking, step), window),
    ),
    ...(lodging
      ? stayItems(booking, lodging).map((item) => moveInto(window, item))
      : []),
  ];
  if (items.length) return items;
  const { title, titleJa } = booking.product;
  return [
    {
      ...BLANK_ITEM,
      ...at(booking, 1, '09:00'),
      kind: 'activity',
      title,
      titleJa,
    },
  ];
}

function at(
  booking: PlannedBooking,
  day: number,
  time: string,
): Pick<ItemDraft, 'start' | 'startZone'> {
  const date = dateOfTripDay(booking.departureDate, day);
  return {
    start: instantInZone(date, time, booking.timeZone),
    startZone: booking.timeZone,
  };
}

function instantsOf(
  booking: PlannedBooking,
  leg: OfferedLegDto,
): { start: Date; end: Date } {
  return legInstants(leg, dateOfTripDay(booking.departureDate, leg.day));
}

function legItem(booking: PlannedBooking, leg: BookedLegDto): ItemDraft {
  const route = (locale: Locale): string =>
    `${localized(leg, 'fromName', locale)} → ${localized(leg, 'toName', locale)}`;
  return {
    ...BLANK_ITEM,
    ...instantsOf(booking, leg),
    startZone: leg.fromZone,
    kind: leg.mode,
    title: route('en'),
    titleJa: route('ja'),
    detail: `${leg.carrier} · ${leg.travelClass}`,
    detailJa: `${localized(leg, 'carrier', 'ja')}・${localized(leg, 'travelClass', 'ja')}`,
    endZone: leg.toZone,
    fromName: leg.fromName,
    fromNameJa: leg.fromNameJa,
    toName: leg.toName,
    toNameJa: leg.toNameJa,
    airportIata: leg.fromAirport,
    arrivalIata: leg.toAirport,
    terminal: leg.fromTerminal,
    carrierCode: leg.carrierCode,
    serviceNumber: leg.serviceNumber,
    serviceNumberJa: leg.serviceNumberJa,
    checkInUrl: leg.checkInUrl,
    legId: leg.id,
    runDate: leg.date,
  };
}

function outlineItem(booking: PlannedBooking, step: OutlineItem): ItemDraft {
  const { day, time, endTime, kind, title, titleJa, detail, detailJa } = step;
  const end = endTime
    ? at(booking, endTime < time ? day + 1 : day, endTime)
    : null;
  return {
    ...BLANK_ITEM,
    ...at(booking, day, time),
    kind,
    title,
    titleJa,
    detail,
    detailJa,
    end: end?.start ?? null,
    endZone: end?.startZone ?? null,
  };
}

function stayItems(booking: PlannedBooking, lodging: Lodging): ItemDraft[] {
  const { product, roomPlan } = booking;
  if (product.nights === 0) return [];
  const stay = {
    ...BLANK_ITEM,
    kind: 'stay',
    accommodationId: lodging.id,
  } as const;
  const nameJa = localized(lodging, 'name', 'ja');
  return [
    {
      ...stay,
      ...at(booking, product.checkInDay, lodging.checkInTime),
      title: `Check in at ${lodging.name}`,
      titleJa: `${nameJa} チェックイン`,
      detail: roomPlan
        ? `Plan: ${roomPlan.name}\nMeals: ${MEALS[roomPlan.meals].en}`
        : '',
      detailJa:
        roomPlan &&
        `プラン：${localized(roomPlan, 'name', 'ja')}\n食事：${MEALS[roomPlan.meals].ja}`,
    },
    {
      ...stay,
      ...at(booking, product.checkInDay + product.nights, lodging.checkOutTime),
      title: `Check out of ${lodging.name}`,
      titleJa: `${nameJa} チェックアウト`,
    },
  ];
}

/** In epoch milliseconds. */
interface Window {
  from: number;
  until: number;
}

function timeAtDestination(booking: PlannedBooking): Window {
  const { outboundLeg: there, returnLeg: back } = booking;
  return {
    from: there
      ? instantsOf(booking, there).end.getTime() +
        LEEWAY[there.mode].afterArrival * MINUTE_MS
      : -Infinity,
    until: back
      ? instantsOf(booking, back).start.getTime() -
        LEEWAY[back.mode].beforeDeparture * MINUTE_MS
      : Infinity,
  };
}

function moveInto({ from, until }: Window, item: ItemDraft): ItemDraft {
  const shift =
    Math.max(from, Math.min(until, item.start.getTime())) -
    item.start.getTime();
  const moved = (instant: Date): Date => new Date(instant.getTime() + shift);
  return {
    ...item,
    start: moved(item.start),
    end: item.end && moved(item.end),
  };
}

/** An outline is written for the default legs. With others, a sight out of reach goes and the rest moves. */
function fitToChosenLegs(
  booking: PlannedBooking,
  item: ItemDraft,
  atDestination: Window,
): ItemDraft[] {
  const window = {
    from: booking.outboundLeg?.isDefault ? -Infinity : atDestination.from,
    until: booking.returnLeg?.isDefault ? Infinity : atDestination.until,
  };
  if (item.kind !== 'activity') return [moveInto(window, item)];
  const fits =
    item.start.getTime() >= window.from &&
    (item.end ?? item.start).getTime() <= window.until;
  return fits ? [item] : [];
}
