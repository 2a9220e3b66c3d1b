import fc from 'fast-check';
import { addDays } from './calendar';
import { splitParty } from './rooms';
import {
  assignRooms,
  COUNT_OF_KIND,
  travellerKinds,
  travellerProblems,
} from './travellers';

const now = new Date('2027-01-06T03:00:00Z');
const departureDate = '2027-03-05';
const born = (...birthDates: string[]) =>
  birthDates.map((birthDate, index) => ({
    nameLatin: `SATO ${'ABCDEFGHIJKLMNOPQ'[index]}`,
    birthDate,
  }));

it.each([
  [born('2026-12-01'), 1, 0, { 'travellers.0.birthDate': 'adult_too_young' }],
  [born('2015-03-06'), 1, 0, { 'travellers.0.birthDate': 'adult_too_young' }],
  [born('2015-03-05'), 1, 0, {}],
  [born('2027-01-06'), 1, 0, { 'travellers.0.birthDate': 'not_past' }],
  [
    born('1990-04-01', '2015-03-05'),
    1,
    1,
    { 'travellers.1.birthDate': 'child_too_old' },
  ],
])(
  'judges %j as %d adults and %d children',
  (people, adults, children, problems) => {
    expect(
      travellerProblems(people, { adults, children, departureDate }, now),
    ).toEqual(problems);
  },
);

it('takes an infant until the birthday of the product’s limit, and a baby as a child', () => {
  const party = { adults: 1, children: 0, infants: 1, infantAgeLimit: 3 };
  const judge = (birthDate: string, counts = {}) =>
    travellerProblems(
      born('1990-04-01', birthDate),
      { ...party, departureDate, ...counts },
      now,
    );
  expect(judge('2024-03-06')).toEqual({});
  expect(judge('2024-03-05')).toEqual({
    'travellers.1.birthDate': 'infant_too_old:3',
  });
  expect(judge('2026-06-01', { children: 1, infants: 0 })).toEqual({});
});

it('names the second of two with one name and birth date, and takes twins', () => {
  const party = { adults: 2, children: 0, departureDate };
  const twins = born('1990-04-01', '1990-04-01');
  expect(travellerProblems(twins, party, now)).toEqual({});
  expect(
    travellerProblems(
      [twins[0], { ...twins[0], nameLatin: 'SATŌ A' }],
      party,
      now,
    ),
  ).toEqual({ 'travellers.1.nameLatin': 'same_person' });
});

it('accepts a list exactly when its ages add up to the party, in any order', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 100, max: 9000 }), { minLength: 1 }),
      fc.nat(9),
      (daysOld, wanted) => {
        const people = born(
          ...daysOld.map((days) => addDays(departureDate, -days)),
        );
        const children = wanted % people.length;
        const party = {
          adults: people.length - children,
          children,
          departureDate,
        };
        const young = people.filter((one) => one.birthDate > '2015-03-05');
        expect(
          Object.keys(travellerProblems(people, party, now)).length === 0,
        ).toBe(young.length === children);
        expect(
          travellerKinds(people, party).filter((kind) => kind === 'child'),
        ).toHaveLength(children);
      },
    ),
    { seed: 12 },
  );
});

it('fills every room exactly, whatever is asked for, and leaves people where they fit', () => {
  const person = fc.record({
    kind: fc.constantFrom('adult', 'child', 'infant'),
    room: fc.option(fc.nat(4), { nil: undefined }),
  });
  fc.assert(
    fc.property(fc.array(person), fc.nat(3), (others, extraRooms) => {
      const people = [{ kind: 'adult' as const }, ...others];
      const count = (among: typeof people) => {
        const party = { adults: 0, children: 0, infants: 0 };
        for (const { kind } of among) party[COUNT_OF_KIND[kind]]++;
        return party;
      };
      const rooms = splitParty(count(people), 1 + extraRooms);
      const assigned = assignRooms(people, rooms);
      expect(
        rooms.map((_, room) =>
          count(people.filter((_, index) => assigned[index] === room)),
        ),
      ).toEqual(rooms);
      const settled = people.map((one, index) => ({
        ...one,
        room: assigned[index],
      }));
      expect(assignRooms([...settled].reverse(), rooms).reverse()).toEqual(
        assigned,
      );
    }),
    { seed: 12 },
  );
});
