import fc from 'fast-check';
import { partySize } from './availability';
import { partyTotal, unitPrices } from './price';
import {
  infantProblems,
  partyOfRooms,
  priceRooms,
  roomProblems,
  roomsFor,
  roomsTotal,
  splitParty,
} from './rooms';

const party = fc.record({
  adults: fc.integer({ min: 1, max: 9 }),
  children: fc.nat(8),
  infants: fc.nat(9),
});
const sleeps = fc.integer({ min: 1, max: 6 });
const yen = fc.nat(200_000);
const room = (adults: number, children = 0, infants = 0) => ({
  adults,
  children,
  infants,
});
const spread = (counts: number[]) => Math.max(...counts) - Math.min(...counts);

describe('sharing a party among rooms', () => {
  it('gives the fewest rooms that are valid, filled evenly, adults first', () => {
    fc.assert(
      fc.property(party, sleeps, (people, beds) => {
        const rooms = roomsFor(people, beds);
        expect(partyOfRooms(rooms)).toEqual(people);
        expect(roomProblems(rooms, people, beds)).toEqual({});
        expect((rooms.length - 1) * beds).toBeLessThan(partySize(people));
        expect(spread(rooms.map(partySize))).toBeLessThanOrEqual(1);
        expect(spread(rooms.map(({ adults }) => adults))).toBeLessThanOrEqual(
          1,
        );
      }),
      { seed: 1 },
    );
  });

  it('puts a family of five in two rooms', () => {
    expect(splitParty(room(3, 1, 1), 2)).toEqual([room(2, 0, 1), room(1, 1)]);
  });

  it.each([
    [[room(2), room(1)], { rooms: 'rooms_differ_from_party' }],
    [[room(3, 1, 1)], { 'rooms.0': 'room_sleeps:3' }],
    [[room(3), room(0, 1, 1)], { 'rooms.1': 'infant_without_adult' }],
    [[room(2, 0, 1), room(1, 1), room(0)], { 'rooms.2': 'empty_room' }],
  ])('refuses %j', (rooms, problems) => {
    expect(roomProblems(rooms, room(3, 1, 1), 3)).toEqual(problems);
  });

  it('takes no infants unless the product says so', () => {
    expect(infantProblems(room(2), { infantsPerAdult: 0 })).toEqual({});
    expect(infantProblems(room(2, 0, 1), { infantsPerAdult: 0 })).toEqual({
      infants: 'takes_no_infants',
    });
    expect(infantProblems(room(2, 0, 2), { infantsPerAdult: 1 })).toEqual({});
    expect(infantProblems(room(2, 0, 3), { infantsPerAdult: 1 })).toEqual({
      infants: 'infants_per_adult:1',
    });
  });
});

describe('the price of rooms', () => {
  it('is the plain formula, however the party sleeps, when no amounts by guests are set', () => {
    const base = fc.record({ pricePerAdult: yen, pricePerChild: yen });
    const extra = fc.record({ extraPerAdult: yen, extraPerChild: yen });
    fc.assert(
      fc.property(
        party,
        sleeps,
        base,
        extra,
        extra,
        (people, beds, prices, leg, plan) => {
          const rooms = priceRooms(
            prices,
            [leg, null],
            { ...plan, amountsByGuests: [] },
            roomsFor(people, beds),
          );
          expect(roomsTotal(rooms)).toBe(
            partyTotal(unitPrices(prices, [leg, plan]), people),
          );
        },
      ),
      { seed: 1 },
    );
  });

  it('adds the amount for each room’s own guests, among whom infants are not counted', () => {
    const rooms = priceRooms(
      { pricePerAdult: 40_000, pricePerChild: 1500 },
      [{ extraPerAdult: 1000, extraPerChild: 500 }],
      {
        extraPerAdult: 3000,
        extraPerChild: 0,
        amountsByGuests: [
          { guests: 1, perAdult: 8000, perChild: 8000 },
          { guests: 3, perAdult: -2000, perChild: -2000 },
        ],
      },
      [room(1, 0, 1), room(2, 1), room(2)],
    );
    expect(
      rooms.map((each) => [each.pricePerAdult, each.pricePerChild]),
    ).toEqual([
      [52_000, 10_000],
      [42_000, 500],
      [44_000, 2000],
    ]);
    expect(roomsTotal(rooms)).toBe(52_000 + 84_500 + 88_000);
  });
});
