import {
  journeyInstant,
  journeySteps,
  localized,
  type AccommodationDto,
  type BookedLegDto,
  type JourneyStep,
  type Locale,
  type MealPlan,
} from '@travel-booking/contract';
import type { Booking } from '../bookings/booking.entity';
import { journeyOf, type SoldJourney } from '../bookings/sold-conditions';
import { BLANK_ITEM, type ItemDraft } from './drafts';

export type PlannedBooking = SoldJourney &
  Pick<Booking, 'product' | 'roomPlan'>;
export type Lodging = Pick<
  AccommodationDto,
  'id' | 'name' | 'nameJa' | 'checkInTime' | 'checkOutTime'
>;
type ItemContent = Pick<ItemDraft, 'kind' | 'title'> & Partial<ItemDraft>;

export const MEALS: Record<MealPlan, Record<Locale, string>> = {
  room_only: { en: 'none', ja: 'なし' },
  breakfast: { en: 'breakfast', ja: '朝食' },
  half_board: { en: 'dinner and breakfast', ja: '夕食・朝食' },
  full_board: { en: 'all three', ja: '3食' },
};

/** All that `planItinerary` reads, as text. Bookings of one product, day and choices have the same. */
export function planKey(
  booking: PlannedBooking,
  lodging: Lodging | null,
): string {
  return JSON.stringify([journeyOf(booking), booking.roomPlan, lodging]);
}

/** The itinerary of a booking as it was sold: the steps of its journey, as items. */
export function planItinerary(
  booking: PlannedBooking,
  lodging: Lodging | null,
): ItemDraft[] {
  const { timeZone, product } = booking;
  const journey = journeyOf(booking);
  const draft = (
    { start, end }: { start: number; end: number | null },
    content: ItemContent,
  ): ItemDraft => ({
    ...BLANK_ITEM,
    start: new Date(start),
    startZone: timeZone,
    end: end === null ? null : new Date(end),
    endZone: end === null ? null : timeZone,
    ...content,
  });
  const steps = journeySteps(journey, lodging);
  if (steps.length > 0)
    return steps.map((step) => draft(step, contentOf(step, booking, lodging)));
  const { title, titleJa } = product;
  const morning = { start: journeyInstant(journey, 1, '09:00'), end: null };
  return [draft(morning, { kind: 'activity', title, titleJa })];
}

function contentOf(
  step: JourneyStep<BookedLegDto>,
  booking: PlannedBooking,
  lodging: Lodging | null,
): ItemContent {
  if (step.kind === 'leg') return legContent(step.leg);
  if (step.kind !== 'item') return stayContent(step.kind, booking, lodging!);
  const { kind, title, titleJa, detail, detailJa } = step.item;
  return { kind, title, titleJa, detail, detailJa };
}

function legContent(leg: BookedLegDto): ItemContent {
  const route = (locale: Locale): string =>
    `${localized(leg, 'fromName', locale)} → ${localized(leg, 'toName', locale)}`;
  return {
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

function stayContent(
  step: 'checkIn' | 'checkOut',
  { roomPlan }: PlannedBooking,
  lodging: Lodging,
): ItemContent {
  const stay = { kind: 'stay', accommodationId: lodging.id } as const;
  const nameJa = localized(lodging, 'name', 'ja');
  if (step === 'checkOut')
    return {
      ...stay,
      title: `Check out of ${lodging.name}`,
      titleJa: `${nameJa} チェックアウト`,
    };
  return {
    ...stay,
    title: `Check in at ${lodging.name}`,
    titleJa: `${nameJa} チェックイン`,
    detail: roomPlan
      ? `Plan: ${roomPlan.name}\nMeals: ${MEALS[roomPlan.meals].en}`
      : '',
    detailJa:
      roomPlan &&
      `プラン：${localized(roomPlan, 'name', 'ja')}\n食事：${MEALS[roomPlan.meals].ja}`,
  };
}
