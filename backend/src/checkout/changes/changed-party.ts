import {
  ageOn,
  assignRooms,
  birthDateProblem,
  COUNT_OF_KIND,
  isChildOn,
  isSamePerson,
  PARTY_LIMITS,
  partyOfRooms,
  partySize,
  type AddedTravellerDto,
  type ChangeRequestDto,
  type FieldProblems,
  type RoomParty,
  type Sleeper,
  type TravellerKind,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import type { Booking } from '../../bookings/booking.entity';
import type { Traveller } from '../../bookings/traveller.entity';
import type { InfantTerms } from '../../bookings/trip-plan';
import { invalidInput } from '../../common/api-error';
import { refuseProblems } from '../checkout-error';
import { nameColumns } from '../details/traveller-rows';

export type Newcomer = Omit<Traveller, 'room' | 'position'>;

export interface ChangedParty {
  party: RoomParty;
  staying: Traveller[];
  leaving: Traveller[];
  added: Newcomer[];
  /** The room that was asked for, if any, for each who stays and then each who is added. */
  askedRooms: (number | undefined)[];
}

function countOf(people: Sleeper[]): RoomParty {
  const party = { adults: 0, children: 0, infants: 0 };
  for (const { kind } of people) party[COUNT_OF_KIND[kind]]++;
  return party;
}

/** The youngest who may be infants are, up to as many as the stated rooms have. */
function kindsOf(
  added: AddedTravellerDto[],
  departureDate: string,
  { infantAgeLimit, infantsPerAdult }: InfantTerms,
  infantPlaces: number,
): TravellerKind[] {
  const stated = added.filter(({ kind }) => kind === 'infant').length;
  const infants = added
    .filter(({ kind }) => !kind && infantsPerAdult > 0)
    .filter(({ birthDate }) => ageOn(birthDate, departureDate) < infantAgeLimit)
    .sort((a, b) => b.birthDate.localeCompare(a.birthDate))
    .slice(0, Math.max(0, infantPlaces - stated));
  return added.map((person) => {
    if (person.kind) return person.kind;
    if (infants.includes(person)) return 'infant';
    return isChildOn(person.birthDate, departureDate) ? 'child' : 'adult';
  });
}

function limitProblems(party: RoomParty): FieldProblems {
  const problems: FieldProblems = {};
  for (const count of Object.values(COUNT_OF_KIND)) {
    const { min, max } = PARTY_LIMITS[count];
    if (party[count] < min) problems[count] = `too_small:${min}`;
    if (party[count] > max) problems[count] = `too_large:${max}`;
  }
  return problems;
}

/** Who stays, goes and comes. Refuses a party that could not have been booked. */
export function changeParty(
  { id: bookingId, departureDate }: Booking,
  travellers: Traveller[],
  {
    removeTravellerIds = [],
    addTravellers = [],
    travellerRooms = [],
    rooms,
  }: ChangeRequestDto,
  infantTerms: InfantTerms,
  now: Date,
): ChangedParty {
  const leaving = travellers.filter(({ id }) =>
    removeTravellerIds.includes(id),
  );
  if (leaving.length < new Set(removeTravellerIds).size)
    throw invalidInput({ removeTravellerIds: 'choice' });
  const staying = travellers.filter((one) => !leaving.includes(one));
  const infantPlaces = rooms
    ? partyOfRooms(rooms).infants - countOf(staying).infants
    : Infinity;
  const kinds = kindsOf(
    addTravellers,
    departureDate,
    infantTerms,
    infantPlaces,
  );
  const added = addTravellers.map((person, index): Newcomer => ({
    ...nameColumns(person),
    id: randomUUID(),
    bookingId,
    birthDate: person.birthDate,
    kind: kinds[index],
    priceDifferences: {},
  }));

  const party = countOf([...staying, ...added]);
  const problems = limitProblems(party);
  const ageTerms = { departureDate, ...infantTerms };
  added.forEach((person, index) => {
    const age = birthDateProblem(person.birthDate, person.kind, ageTerms, now);
    if (age) problems[`addTravellers.${index}.birthDate`] = age;
    const others = [...staying, ...added.slice(0, index)];
    if (others.some((other) => isSamePerson(other, person)))
      problems[`addTravellers.${index}.nameLatin`] = 'same_person';
  });
  travellerRooms.forEach(({ id }, index) => {
    if (!staying.some((person) => person.id === id))
      problems[`travellerRooms.${index}.id`] = 'choice';
  });
  refuseProblems(problems);
  const askedRooms = [
    ...staying.map(
      (person) => travellerRooms.find(({ id }) => id === person.id)?.room,
    ),
    ...addTravellers.map(({ room }) => room),
  ];
  return { party, staying, leaving, added, askedRooms };
}

export interface Lodging {
  rooms: RoomParty[];
  /** The room of each who stays, then of each who is added. */
  roomOfEach: number[];
}

/** Unless they ask for another, those who stay keep their rooms, and one who is added takes a free bed or a new room. Empty rooms go. */
export function lodgeAsTheyAre(
  { staying, added, askedRooms }: ChangedParty,
  sleeps: number = Infinity,
): Lodging {
  const placed: Required<Sleeper>[] = staying.map(({ kind, room }, index) => ({
    kind,
    room: askedRooms[index] ?? room,
  }));
  const guestsOf = (number: number): RoomParty =>
    countOf(placed.filter(({ room }) => room === number));
  const inUse = (): number[] =>
    [...new Set(placed.map(({ room }) => room))].sort((a, b) => a - b);
  for (const { kind } of added) {
    const asked = askedRooms[placed.length];
    const free = inUse().find((number) =>
      kind === 'infant'
        ? guestsOf(number).adults > 0
        : partySize(guestsOf(number)) < sleeps,
    );
    placed.push({ kind, room: asked ?? free ?? Math.max(-1, ...inUse()) + 1 });
  }
  const numbers = inUse();
  return {
    rooms: numbers.map(guestsOf),
    roomOfEach: placed.map(({ room }) => numbers.indexOf(room)),
  };
}

/** Each person's place in `rooms`, in the order of `askedRooms`. Those who ask for a room choose before those who only have one. */
export function placeInRooms(
  { staying, added, askedRooms }: ChangedParty,
  { roomOfEach }: Lodging,
  rooms: RoomParty[],
  areRoomsStated: boolean,
): number[] {
  const people = [...staying, ...added].map(({ kind }, index) => {
    const asked = areRoomsStated ? askedRooms[index] : undefined;
    return { index, kind, asked, room: asked ?? roomOfEach[index] };
  });
  const inTurn = [
    ...people.filter(({ asked }) => asked !== undefined),
    ...people.filter(({ asked }) => asked === undefined),
  ];
  const given = assignRooms(inTurn, rooms);
  if (inTurn.some(({ asked }, turn) => (asked ?? given[turn]) !== given[turn]))
    throw invalidInput({ rooms: 'room_mismatch' });
  return people.map((person) => given[inTurn.indexOf(person)]);
}
