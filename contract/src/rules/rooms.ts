import type { GuestsAmount } from '../catalog/accommodation.dto';
import type { FieldProblems } from '../common/problems';
import { partySize, roomsNeeded } from './availability';
import {
  partyTotal,
  unitPrices,
  type ChoiceExtra,
  type Party,
  type UnitPrices,
} from './price';

/** Infants take no seat and no bed, and pay nothing. */
export interface RoomParty extends Party {
  infants: number;
}

export interface PricedRoom extends RoomParty, UnitPrices {}

export interface PlanPrices extends ChoiceExtra {
  amountsByGuests: readonly GuestsAmount[];
}

/** The share of one of `count` places, when `people` are dealt out in turn from the first. */
function dealt(people: number, count: number, place: number): number {
  return place < count ? Math.ceil((people - place) / count) || 0 : 0;
}

/** Deals out the adults in turn and then the children; infants go to the rooms that have an adult. */
export function splitParty(party: RoomParty, count: number): RoomParty[] {
  return Array.from({ length: count }, (_, room) => {
    const adults = dealt(party.adults, count, room);
    return {
      adults,
      children: dealt(partySize(party), count, room) - adults,
      infants: dealt(party.infants, Math.min(count, party.adults), room),
    };
  });
}

/** The fewest rooms, unless `count` says how many. With no plan, the party is one group. */
export function roomsFor(
  party: RoomParty,
  sleeps: number | undefined,
  count?: number,
): RoomParty[] {
  return splitParty(party, sleeps ? (count ?? roomsNeeded(party, sleeps)) : 1);
}

export function partyOfRooms(rooms: readonly RoomParty[]): RoomParty {
  const all = (kind: keyof RoomParty): number =>
    rooms.reduce((sum, room) => sum + room[kind], 0);
  return {
    adults: all('adults'),
    children: all('children'),
    infants: all('infants'),
  };
}

export function roomProblems(
  rooms: readonly RoomParty[],
  party: RoomParty,
  sleeps: number | undefined,
): FieldProblems {
  const housed = partyOfRooms(rooms);
  if (
    housed.adults !== party.adults ||
    housed.children !== party.children ||
    housed.infants !== party.infants
  )
    return { rooms: 'rooms_differ_from_party' };
  if (!sleeps) return rooms.length > 1 ? { rooms: 'too_many:1' } : {};
  const problems: FieldProblems = {};
  for (const [index, room] of rooms.entries()) {
    const path = `rooms.${index}`;
    if (room.infants > 0 && room.adults === 0)
      problems[path] = 'infant_without_adult';
    else if (partySize(room) === 0) problems[path] = 'empty_room';
    else if (partySize(room) > sleeps) problems[path] = `room_sleeps:${sleeps}`;
  }
  return problems;
}

export function takesInfants(
  { infantsPerAdult }: { infantsPerAdult: number },
  { adults, infants }: Omit<RoomParty, 'children'>,
): boolean {
  return infants <= adults * infantsPerAdult;
}

export function infantProblems(
  party: RoomParty,
  { infantsPerAdult }: { infantsPerAdult: number },
): FieldProblems {
  if (takesInfants({ infantsPerAdult }, party)) return {};
  return {
    infants:
      infantsPerAdult === 0
        ? 'takes_no_infants'
        : `infants_per_adult:${infantsPerAdult}`,
  };
}

/** The departure's prices with the plan's amount for that many guests. A reduction can take them down to nothing, and no further. */
export function pricesByGuests(
  departure: UnitPrices,
  plan: PlanPrices | null,
  room: Party,
): UnitPrices {
  const amount = plan?.amountsByGuests.find(
    ({ guests }) => guests === partySize(room),
  );
  return {
    pricePerAdult: Math.max(
      0,
      departure.pricePerAdult + (amount?.perAdult ?? 0),
    ),
    pricePerChild: Math.max(
      0,
      departure.pricePerChild + (amount?.perChild ?? 0),
    ),
  };
}

export function priceRooms(
  departure: UnitPrices,
  legs: readonly (ChoiceExtra | null)[],
  plan: PlanPrices | null,
  rooms: readonly RoomParty[],
): PricedRoom[] {
  const extras = [...legs, plan].filter((choice) => choice !== null);
  return rooms.map(({ adults, children, infants }) => {
    const shared = pricesByGuests(departure, plan, { adults, children });
    return { adults, children, infants, ...unitPrices(shared, extras) };
  });
}

export function roomsTotal(rooms: readonly (Party & UnitPrices)[]): number {
  return rooms.reduce((sum, room) => sum + partyTotal(room, room), 0);
}
