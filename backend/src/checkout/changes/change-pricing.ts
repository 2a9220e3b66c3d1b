import {
  partySize,
  TRAVELLER_KINDS,
  type BookedRoomPlanDto,
  type ChangeRequestDto,
  type ChoiceExtra,
  type DepartureOfferDto,
  type LegDirection,
  type TravellerKind,
} from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';
import type { Traveller } from '../../bookings/traveller.entity';
import type {
  InfantTerms,
  PriceDifferences,
  PricePart,
  TripPlan,
} from '../../bookings/trip-plan';
import { replanTrip } from '../planning/trip-planning';
import {
  lodgeAsTheyAre,
  placeInRooms,
  type ChangedParty,
} from './changed-party';

const CHOICES = ['outboundLeg', 'returnLeg', 'roomPlan'] as const;
type Choice = (typeof CHOICES)[number];

export interface PricedChange {
  plan: TripPlan;
  /** Adults, children, then infants. */
  travellers: Traveller[];
  /** What the cancellation percentage is charged on. */
  givenUpYen: number;
}

export interface ChangeFacts {
  booking: Booking;
  /** Narrowed to the choices that the booking would have. */
  offer: DepartureOfferDto;
  people: ChangedParty;
  infantTerms: InfantTerms;
  cancelledLegs: LegDirection[];
}

function sum(amounts: number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

function forKind(kind: TravellerKind, adult: number, child: number): number {
  return { adult, child, infant: 0 }[kind];
}

function extraOf(kind: TravellerKind, choice: ChoiceExtra | null): number {
  return choice ? forKind(kind, choice.extraPerAdult, choice.extraPerChild) : 0;
}

function bedOf(
  kind: TravellerKind,
  plan: BookedRoomPlanDto | null,
  guests: number,
): number {
  const { perAdult = 0, perChild = 0 } =
    plan?.amountsByGuests.find((amount) => amount.guests === guests) ?? {};
  return extraOf(kind, plan) + forKind(kind, perAdult, perChild);
}

function differenceOf({ priceDifferences }: Traveller): number {
  return sum(Object.values(priceDifferences));
}

/** One person's own part of the total. */
function shareOf(person: Traveller, { rooms }: TripPlan): number {
  const { pricePerAdult, pricePerChild } = rooms[person.room];
  return (
    forKind(person.kind, pricePerAdult, pricePerChild) + differenceOf(person)
  );
}

/** What a person pays for one choice. */
function costOf(person: Traveller, plan: TripPlan, choice: Choice): number {
  const listed =
    choice === 'roomPlan'
      ? bedOf(person.kind, plan.roomPlan, partySize(plan.rooms[person.room]))
      : extraOf(person.kind, plan[choice]);
  return listed + (person.priceDifferences[choice] ?? 0);
}

/** By how much today's prices for a newcomer differ from those that the booking keeps. */
function differencesToday(
  { kind, room }: Traveller,
  plan: TripPlan,
  { booking, offer }: ChangeFacts,
): PriceDifferences {
  const { pricePerAdult, pricePerChild } = offer.departure;
  const guests = partySize(plan.rooms[room]);
  const legDifference = (direction: LegDirection): number => {
    const kept = plan[`${direction}Leg`];
    const today = offer[`${direction}Legs`].find(({ id }) => id === kept?.id);
    return extraOf(kind, today ?? kept) - extraOf(kind, kept);
  };
  const planToday = offer.roomPlans.find(({ id }) => id === plan.roomPlan?.id);
  const differences: Record<PricePart, number> = {
    departure: forKind(
      kind,
      pricePerAdult - booking.basePricePerAdult,
      pricePerChild - booking.basePricePerChild,
    ),
    outboundLeg: legDifference('outbound'),
    returnLeg: legDifference('return'),
    roomPlan:
      bedOf(kind, planToday ?? plan.roomPlan, guests) -
      bedOf(kind, plan.roomPlan, guests),
  };
  return Object.fromEntries(
    Object.entries(differences).filter(([, amount]) => amount !== 0),
  );
}

function isCancelled(choice: Choice, { cancelledLegs }: ChangeFacts): boolean {
  return cancelledLegs.some((direction) => choice === `${direction}Leg`);
}

/** A new choice has one price for everybody, so a difference on the old one goes. Nobody pays more in place of a cancelled run. */
function differencesKept(
  person: Traveller,
  after: TripPlan,
  facts: ChangeFacts,
): PriceDifferences {
  const { booking } = facts;
  const kept = { ...person.priceDifferences };
  for (const choice of CHOICES) {
    if (booking[choice]?.id === after[choice]?.id) continue;
    delete kept[choice];
    const riseYen =
      extraOf(person.kind, after[choice]) - costOf(person, booking, choice);
    if (riseYen > 0 && isCancelled(choice, facts)) kept[choice] = -riseYen;
  }
  return kept;
}

function withDifferences(plan: TripPlan, travellers: Traveller[]): TripPlan {
  const rooms = plan.rooms.map((room, position) => {
    const guests = travellers.filter((person) => person.room === position);
    const adjustmentYen = sum(guests.map(differenceOf));
    return { ...room, adjustmentYen, totalYen: room.totalYen + adjustmentYen };
  });
  return { ...plan, rooms, totalYen: sum(rooms.map((room) => room.totalYen)) };
}

/**
 * The shares of those who go, and for those who stay the difference down to each cheaper choice. A bed that
 * is cheaper only because someone has joined is not given up. It is never less than the total falls by,
 * except that a cancelled run makes leaving that run, or the trip, free.
 */
function givenUp(
  facts: ChangeFacts,
  plan: TripPlan,
  stayingAfter: Traveller[],
): number {
  const { booking, people, cancelledLegs } = facts;
  const isOnlyFuller =
    people.added.some(({ kind }) => kind !== 'infant') &&
    plan.roomPlan?.id === booking.roomPlan?.id;
  const savings = CHOICES.filter((choice) =>
    choice === 'roomPlan' ? !isOnlyFuller : !isCancelled(choice, facts),
  ).map(
    (choice) =>
      sum(people.staying.map((person) => costOf(person, booking, choice))) -
      sum(stayingAfter.map((person) => costOf(person, plan, choice))),
  );
  const savedYen = sum(savings.filter((saving) => saving > 0));
  if (cancelledLegs.length > 0) return savedYen;
  const shares = people.leaving.map((person) => shareOf(person, booking));
  return Math.max(sum(shares) + savedYen, booking.totalYen - plan.totalYen);
}

/** What is added costs today's price, what stays keeps its own, and everyone pays for their room as it is now filled. */
export function priceChange(
  facts: ChangeFacts,
  { options = {}, rooms }: ChangeRequestDto,
): PricedChange {
  const { booking, offer, people, infantTerms, cancelledLegs } = facts;
  const { staying, added, party } = people;
  const keepsPlan =
    (options.roomPlanId ?? booking.roomPlan?.id) === booking.roomPlan?.id;
  const sleeps = (keepsPlan ? booking.roomPlan : offer.roomPlans[0])?.sleeps;
  const lodging = lodgeAsTheyAre(people, sleeps);
  const asksForRoom = people.askedRooms.some((room) => room !== undefined);
  const listed = replanTrip(booking, offer, {
    party,
    options,
    rooms: rooms ?? (asksForRoom ? lodging.rooms : undefined),
    roomsAsTheyAre: lodging.rooms,
    infantTerms,
    freeLegs: cancelledLegs,
  });

  const roomOfEach = placeInRooms(
    people,
    lodging,
    listed.rooms,
    rooms !== undefined,
  );
  const stayingAfter = staying.map((person, index) => ({
    ...person,
    room: roomOfEach[index],
    priceDifferences: differencesKept(person, listed, facts),
  }));
  const addedAfter = added.map((newcomer, index) => {
    const room = roomOfEach[staying.length + index];
    const person = { ...newcomer, room, position: 0 };
    return {
      ...person,
      priceDifferences: differencesToday(person, listed, facts),
    };
  });

  const everyone = [...stayingAfter, ...addedAfter];
  const travellers = TRAVELLER_KINDS.flatMap((kind) =>
    everyone.filter((person) => person.kind === kind),
  ).map((person, position) => ({ ...person, position }));
  const plan = withDifferences(listed, travellers);
  return { plan, travellers, givenUpYen: givenUp(facts, plan, stayingAfter) };
}
