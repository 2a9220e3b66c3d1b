import {
  cheapestOptions,
  LEG_DIRECTIONS,
  legHasRoom,
  planHasRoom,
  quoteTrip,
  roomProblems,
  roomsFor,
  type DayPart,
  type DepartureOfferDto,
  type LegChoiceDto,
  type LegDirection,
  type RoomChoiceDto,
  type TripFilterDto,
  type TripOptionsDto,
  type TripQuote,
} from '@travel-booking/contract';
import { chosenLeg, dayPartOf, legsOf, serves } from './timetable';
import type { SearchParty } from './trip-search';

const CHOICES = ['outboundLegId', 'returnLegId', 'roomPlanId'] as const;
export type Choice = (typeof CHOICES)[number];

export interface SettledTrip {
  /** What Book holds. */
  options: TripOptionsDto;
  quote: TripQuote;
  /** What was asked for, can't be had, and gave way to the nearest thing that can. */
  replaced: Choice[];
}

/** Why the party can't have this plan. */
export function planObstacle(
  plan: RoomChoiceDto,
  party: SearchParty,
): 'too_small' | 'full' | undefined {
  const rooms = roomsFor(party, plan.sleeps, party.rooms);
  if (Object.keys(roomProblems(rooms, party, plan.sleeps)).length > 0)
    return 'too_small';
  return planHasRoom(plan, rooms.length) ? undefined : 'full';
}

/** What passes the first test that anything passes, or else all. */
function narrowest<Item>(
  all: Item[],
  ...tests: ((item: Item) => boolean)[]
): Item[] {
  return (
    tests.map((test) => all.filter(test)).find(({ length }) => length > 0) ??
    all
  );
}

function nearestLegs(
  offer: DepartureOfferDto,
  direction: LegDirection,
  party: SearchParty,
  wanted: TripOptionsDto,
): LegChoiceDto[] {
  const legs = legsOf(offer, direction);
  const own = legs.find(({ id }) => id === wanted[`${direction}LegId`]);
  const ride = {
    from: wanted[`${direction}From`],
    to: wanted[`${direction}To`],
  };
  const fits = (leg: LegChoiceDto): boolean =>
    legHasRoom(leg, party) && serves(leg, ride);
  return narrowest(
    legs,
    (leg) => leg === own && fits(leg),
    (leg) =>
      fits(leg) &&
      own !== undefined &&
      dayPartOf(leg.departureTime) === dayPartOf(own.departureTime),
    fits,
  );
}

function nearestPlans(
  offer: DepartureOfferDto,
  party: SearchParty,
  wanted: TripOptionsDto,
): RoomChoiceDto[] {
  const own = offer.roomPlans.find(({ id }) => id === wanted.roomPlanId);
  return narrowest(
    offer.roomPlans,
    (plan) => plan === own && !planObstacle(plan, party),
    (plan) => plan.meals === own?.meals && !planObstacle(plan, party),
  );
}

/** Keeps each wanted choice that can be held, and fills the rest as search does. Undefined when nothing can be held. */
export function settleTrip(
  offer: DepartureOfferDto,
  party: SearchParty,
  wanted: TripOptionsDto,
): SettledTrip | undefined {
  const wishes = { roomCount: party.rooms };
  const nearest = {
    ...offer,
    outboundLegs: nearestLegs(offer, 'outbound', party, wanted),
    returnLegs: nearestLegs(offer, 'return', party, wanted),
    roomPlans: nearestPlans(offer, party, wanted),
  };
  const timeOf = (direction: LegDirection): string | undefined =>
    (
      legsOf(offer, direction).find(
        ({ id }) => id === wanted[`${direction}LegId`],
      ) ?? chosenLeg(offer, direction, {})
    )?.departureTime;
  const near = { outbound: timeOf('outbound'), return: timeOf('return') };
  const options =
    cheapestOptions(nearest, party, { ...wishes, near }) ??
    cheapestOptions(offer, party, wishes);
  if (!options) return undefined;

  const replaced = new Set(
    CHOICES.filter(
      (choice) => wanted[choice] && wanted[choice] !== options[choice],
    ),
  );
  for (const direction of LEG_DIRECTIONS) {
    const leg = chosenLeg(offer, direction, options);
    const [from, to] = [`${direction}From`, `${direction}To`] as const;
    if (!leg || !(wanted[from] ?? wanted[to])) continue;
    if (serves(leg, { from: wanted[from], to: wanted[to] }))
      Object.assign(options, { [from]: wanted[from], [to]: wanted[to] });
    else replaced.add(`${direction}LegId`);
  }
  const { quote } = quoteTrip(offer, party, options);
  return quote && { options, quote, replaced: [...replaced] };
}

/** Leaves out the choices that are only the cheapest, so that another date or party gets its own cheapest. */
export function ownPicks(
  offer: DepartureOfferDto,
  party: SearchParty,
  options: TripOptionsDto,
): TripOptionsDto {
  const cheapest = cheapestOptions(offer, party, { roomCount: party.rooms });
  const picks = { ...options };
  for (const choice of CHOICES)
    if (picks[choice] === cheapest?.[choice]) delete picks[choice];
  return picks;
}

/** Picks as search filters, so that the calendar prices other days for the same meals and times. */
export function wishesOf(
  offer: DepartureOfferDto,
  picks: TripOptionsDto,
): Pick<TripFilterDto, 'meals' | 'timeOfDay' | 'returnTimeOfDay'> {
  const partOf = (direction: LegDirection): DayPart[] =>
    legsOf(offer, direction)
      .filter(({ id }) => id === picks[`${direction}LegId`])
      .map(({ departureTime }) => dayPartOf(departureTime));
  return {
    meals: offer.roomPlans
      .filter(({ id }) => id === picks.roomPlanId)
      .map(({ meals }) => meals),
    timeOfDay: partOf('outbound'),
    returnTimeOfDay: partOf('return'),
  };
}
