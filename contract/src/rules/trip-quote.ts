import type { RoomChoiceDto } from '../catalog/accommodation.dto';
import {
  DAY_PART_HOURS,
  type DayPart,
  type LegDirection,
  type MealPlan,
} from '../catalog/catalog-codes';
import type { DepartureOfferDto } from '../catalog/departure.dto';
import type { LegChoiceDto } from '../catalog/leg.dto';
import type { TripOptionsDto } from '../catalog/trip-options.dto';
import type { FieldProblems } from '../common/problems';
import { hasRoomFor, partySize } from './availability';
import { extraTotal, type Party } from './price';
import {
  infantProblems,
  priceRooms,
  roomProblems,
  roomsFor,
  roomsTotal,
  type PricedRoom,
  type RoomParty,
} from './rooms';
import { boardedLeg } from './stops';
import { minuteOfDay, returnsBeforeArriving } from './timetable';

export type Shortage =
  'departureId' | 'outboundLegId' | 'returnLegId' | 'roomPlanId';

export interface TripQuote {
  /** From where the party gets on to where it gets off. */
  outboundLeg: LegChoiceDto | null;
  returnLeg: LegChoiceDto | null;
  roomPlan: RoomChoiceDto | null;
  rooms: PricedRoom[];
  totalYen: number;
  /** What had too little left, or was off sale, when the offer was read. */
  short: Shortage[];
}

export type QuoteOrProblems =
  | { quote: TripQuote; problems?: undefined }
  | { quote?: undefined; problems: FieldProblems };

export function legHasRoom(leg: LegChoiceDto, party: Party): boolean {
  return (leg.seatsLeft ?? Infinity) >= partySize(party);
}

export function planHasRoom(plan: RoomChoiceDto, roomCount: number): boolean {
  return (plan.roomsLeft ?? Infinity) >= roomCount;
}

function chosen<Choice extends { id: string; isDefault: boolean }>(
  choices: Choice[],
  id: string | undefined,
): Choice | null {
  return (
    choices.find((choice) => (id ? choice.id === id : choice.isDefault)) ?? null
  );
}

function riddenLeg(
  choices: LegChoiceDto[],
  direction: LegDirection,
  options: TripOptionsDto,
): { leg: LegChoiceDto | null; problems: FieldProblems } {
  const id = options[`${direction}LegId`];
  const [from, to] = [options[`${direction}From`], options[`${direction}To`]];
  const whole = chosen(choices, id);
  const leg = whole && boardedLeg(whole, from, to);
  const problems: FieldProblems = {};
  if (id && !leg) problems[`options.${direction}LegId`] = 'choice';
  if (from && from !== leg?.fromName)
    problems[`options.${direction}From`] = 'no_such_stop';
  if (to && to !== leg?.toName)
    problems[`options.${direction}To`] = 'no_such_stop';
  return { leg, problems };
}

/**
 * What a party's choices on one departure cost, or why they make no trip. `offer` must have been
 * read for `options.returnDaysLater`.
 */
export function quoteTrip(
  offer: DepartureOfferDto,
  party: RoomParty,
  options: TripOptionsDto = {},
  statedRooms?: readonly RoomParty[],
): QuoteOrProblems {
  const out = riddenLeg(offer.outboundLegs, 'outbound', options);
  const back = riddenLeg(offer.returnLegs, 'return', options);
  const roomPlan = chosen(offer.roomPlans, options.roomPlanId);
  const rooms =
    statedRooms ?? roomsFor(party, roomPlan?.sleeps, options.roomCount);
  const problems = {
    ...out.problems,
    ...back.problems,
    ...infantProblems(party, offer),
    ...(options.roomPlanId && !roomPlan
      ? { 'options.roomPlanId': 'choice' }
      : roomProblems(rooms, party, roomPlan?.sleeps)),
  };
  if ((options.returnDaysLater ?? 0) > offer.returnWithinDays)
    problems['options.returnDaysLater'] = `too_large:${offer.returnWithinDays}`;
  if (out.leg && back.leg && returnsBeforeArriving(out.leg, back.leg))
    problems['options.returnLegId'] = 'legs_overlap';
  if (Object.keys(problems).length > 0) return { problems };

  const legs = [out.leg, back.leg];
  const priced = priceRooms(offer.departure, legs, roomPlan, rooms);
  const short: Shortage[] = [];
  if (!hasRoomFor(offer.departure, party)) short.push('departureId');
  if (out.leg && !legHasRoom(out.leg, party)) short.push('outboundLegId');
  if (back.leg && !legHasRoom(back.leg, party)) short.push('returnLegId');
  if (roomPlan && !planHasRoom(roomPlan, rooms.length))
    short.push('roomPlanId');
  return {
    quote: {
      outboundLeg: out.leg,
      returnLeg: back.leg,
      roomPlan,
      rooms: priced,
      totalYen: roomsTotal(priced),
      short,
    },
  };
}

export interface TripWishes {
  roomCount?: number;
  meals?: readonly MealPlan[];
  timeOfDay?: readonly DayPart[];
  returnTimeOfDay?: readonly DayPart[];
  /** The `HH:mm` that equally cheap legs should leave nearest to; the included leg's unless given. */
  near?: Partial<Record<LegDirection, string>>;
}

function leavesIn(parts: readonly DayPart[], time: string): boolean {
  return parts
    .map((part) => DAY_PART_HOURS[part])
    .some(({ from, until }) => time >= from && time < until);
}

/** The cheapest first; then the included one, then those nearest to it in time. Null stands for "the product has none". */
function legsByPreference(
  legs: LegChoiceDto[],
  party: Party,
  parts: readonly DayPart[] = [],
  near = chosen(legs, undefined)?.departureTime ?? '00:00',
): (LegChoiceDto | null)[] {
  if (legs.length + parts.length === 0) return [null];
  const usual = minuteOfDay(near);
  const distance = (leg: LegChoiceDto): number =>
    leg.isDefault ? -1 : Math.abs(minuteOfDay(leg.departureTime) - usual);
  return legs
    .filter((leg) => legHasRoom(leg, party))
    .filter((leg) => parts.length === 0 || leavesIn(parts, leg.departureTime))
    .sort(
      (a, b) =>
        extraTotal(a, party) - extraTotal(b, party) ||
        distance(a) - distance(b) ||
        (a.id < b.id ? -1 : 1),
    );
}

/** Null stands for "the product has none". */
function plansByPreference(
  { departure, roomPlans }: DepartureOfferDto,
  party: RoomParty,
  { meals = [], roomCount }: TripWishes,
): (RoomChoiceDto | null)[] {
  if (roomPlans.length + meals.length === 0) return [null];
  const roomsOf = (plan: RoomChoiceDto): RoomParty[] =>
    roomsFor(party, plan.sleeps, roomCount);
  const total = (plan: RoomChoiceDto): number =>
    roomsTotal(priceRooms(departure, [], plan, roomsOf(plan)));
  return roomPlans
    .filter(
      (plan) =>
        (meals.length === 0 || meals.includes(plan.meals)) &&
        planHasRoom(plan, roomsOf(plan).length) &&
        Object.keys(roomProblems(roomsOf(plan), party, plan.sleeps)).length ===
          0,
    )
    .sort(
      (a, b) =>
        total(a) - total(b) ||
        Number(b.isDefault) - Number(a.isDefault) ||
        (a.id < b.id ? -1 : 1),
    );
}

/** Search's answer for one departure: the cheapest choices that meet the wishes and can be held, or null. */
export function cheapestOptions(
  offer: DepartureOfferDto,
  party: RoomParty,
  wishes: TripWishes = {},
): TripOptionsDto | null {
  if (!hasRoomFor(offer.departure, party)) return null;
  if (infantProblems(party, offer).infants) return null;
  const [plan] = plansByPreference(offer, party, wishes);
  const backs = legsByPreference(
    offer.returnLegs,
    party,
    wishes.returnTimeOfDay,
    wishes.near?.return,
  );
  const cost = (legs: (LegChoiceDto | null)[]): number =>
    legs.reduce((sum, leg) => sum + (leg ? extraTotal(leg, party) : 0), 0);
  const [pair] = legsByPreference(
    offer.outboundLegs,
    party,
    wishes.timeOfDay,
    wishes.near?.outbound,
  )
    .flatMap((out) => {
      const back = backs.find(
        (leg) => !out || !leg || !returnsBeforeArriving(out, leg),
      );
      return back === undefined ? [] : [[out, back]];
    })
    .sort((a, b) => cost(a) - cost(b));
  if (!pair || plan === undefined) return null;
  const [out, back] = pair;
  return {
    ...(out && { outboundLegId: out.id }),
    ...(back && { returnLegId: back.id }),
    ...(plan && { roomPlanId: plan.id }),
    ...(plan && wishes.roomCount && { roomCount: wishes.roomCount }),
    ...(offer.returnDaysLater > 0 && {
      returnDaysLater: offer.returnDaysLater,
    }),
  };
}
