import type { TravellerKind } from '../bookings/booking-codes';
import type { FieldProblems, Problem } from '../common/problems';
import { isChildOn } from './ages';
import { ageOn, isPastDate } from './calendar';
import { ticketName } from './names';
import type { RoomParty } from './rooms';

export interface Person {
  nameLatin: string;
  birthDate: string;
}

/** What decides who may travel as what. */
export interface AgeTerms {
  departureDate: string;
  /** An infant is younger than this on the departure date. */
  infantAgeLimit?: number;
}

export interface BookedParty extends AgeTerms {
  adults: number;
  children: number;
  infants?: number;
}

/** The list is adults, children, then infants. Adults and children may be mixed if their ages add up to the party. */
export function travellerKinds(
  travellers: readonly Pick<Person, 'birthDate'>[],
  { adults, children, departureDate }: BookedParty,
): TravellerKind[] {
  const isYoung = travellers
    .slice(0, adults + children)
    .map(({ birthDate }) => isChildOn(birthDate, departureDate));
  const agesAddUp = isYoung.filter(Boolean).length === children;
  return travellers.map((_, position) => {
    if (position >= adults + children) return 'infant';
    return (agesAddUp ? isYoung[position] : position >= adults)
      ? 'child'
      : 'adult';
  });
}

export function birthDateProblem(
  birthDate: string,
  kind: TravellerKind,
  { departureDate, infantAgeLimit = 0 }: AgeTerms,
  now: Date,
): Problem | null {
  if (!isPastDate(birthDate, now)) return 'not_past';
  if (kind === 'infant')
    return ageOn(birthDate, departureDate) < infantAgeLimit
      ? null
      : `infant_too_old:${infantAgeLimit}`;
  if (isChildOn(birthDate, departureDate))
    return kind === 'adult' ? 'adult_too_young' : null;
  return kind === 'child' ? 'child_too_old' : null;
}

/** By the name on a ticket, so `SATŌ` and `SATO` are one name. */
export function isSamePerson(one: Person, other: Person): boolean {
  return (
    one.birthDate === other.birthDate &&
    ticketName(one.nameLatin) === ticketName(other.nameLatin)
  );
}

/** Problems by path, such as `travellers.1.birthDate`. Of two who are one person, the later is named. */
export function travellerProblems(
  travellers: readonly Person[],
  party: BookedParty,
  now: Date,
): FieldProblems {
  const kinds = travellerKinds(travellers, party);
  const problems: FieldProblems = {};
  travellers.forEach((person, position) => {
    const path = `travellers.${position}`;
    const age = birthDateProblem(person.birthDate, kinds[position], party, now);
    if (age) problems[`${path}.birthDate`] = age;
    if (travellers.slice(0, position).some((one) => isSamePerson(one, person)))
      problems[`${path}.nameLatin`] = 'same_person';
  });
  return problems;
}

export const COUNT_OF_KIND = {
  adult: 'adults',
  child: 'children',
  infant: 'infants',
} as const satisfies Record<TravellerKind, keyof RoomParty>;

export interface Sleeper {
  kind: TravellerKind;
  /** The room that they ask for, or have now. */
  room?: number;
}

/** Each person's room: the one they ask for while it has a place for their kind, or else the first that has. */
export function assignRooms(
  people: readonly Sleeper[],
  rooms: readonly RoomParty[],
): number[] {
  const free = rooms.map((room) => ({ ...room }));
  const take = (kind: TravellerKind, room: number): boolean => {
    const hasPlace = free[room]?.[COUNT_OF_KIND[kind]] > 0;
    if (hasPlace) free[room][COUNT_OF_KIND[kind]]--;
    return hasPlace;
  };
  const granted = people.map(({ kind, room = -1 }) =>
    take(kind, room) ? room : undefined,
  );
  return people.map(
    ({ kind }, position) =>
      granted[position] ?? free.findIndex((_, room) => take(kind, room)),
  );
}
