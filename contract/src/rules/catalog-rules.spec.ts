import fc from 'fast-check';
import { hasRoomFor, isOnSale, roomsNeeded } from './availability';
import { addMonths, datesOfMonth } from './months';
import { extraTotal, partyTotal, unitPrices } from './price';
import { legMinutes } from './timetable';

const party = fc.record({
  adults: fc.integer({ min: 1, max: 9 }),
  children: fc.nat(8),
});
const yen = fc.nat(1_000_000);

describe('price', () => {
  it("is the departure's total plus what each choice adds", () => {
    const base = fc.record({ pricePerAdult: yen, pricePerChild: yen });
    const extras = fc.array(
      fc.record({ extraPerAdult: yen, extraPerChild: yen }),
      { maxLength: 3 },
    );
    fc.assert(
      fc.property(base, extras, party, (prices, choices, people) => {
        const departure =
          people.adults * prices.pricePerAdult +
          people.children * prices.pricePerChild;
        const itemised = choices.reduce(
          (sum, choice) => sum + extraTotal(choice, people),
          departure,
        );
        expect(partyTotal(unitPrices(prices, choices), people)).toBe(itemised);
      }),
      { seed: 1 },
    );
  });
});

describe('availability', () => {
  it('counts a child as a seat', () => {
    const seats = { seatsTotal: 10, seatsHeld: 3, seatsSold: 4 };
    expect(hasRoomFor(seats, { adults: 2, children: 1 })).toBe(true);
    expect(hasRoomFor(seats, { adults: 2, children: 2 })).toBe(false);
  });

  it('takes the fewest rooms that sleep everyone', () => {
    fc.assert(
      fc.property(party, fc.integer({ min: 1, max: 8 }), (people, sleeps) => {
        const spareBeds =
          roomsNeeded(people, sleeps) * sleeps -
          people.adults -
          people.children;
        return spareBeds >= 0 && spareBeds < sleeps;
      }),
      { seed: 1 },
    );
  });

  it('closes sales at midnight in Japan', () => {
    expect(isOnSale('2027-03-01', new Date('2027-02-28T23:59:59+09:00'))).toBe(
      true,
    );
    expect(isOnSale('2027-03-01', new Date('2027-03-01T00:00:00+09:00'))).toBe(
      false,
    );
  });
});

describe('timetable', () => {
  it('measures flights across the date line', () => {
    const [japan, hawaii] = ['Asia/Tokyo', 'Pacific/Honolulu'];
    const out = {
      fromZone: japan,
      departureTime: '19:50',
      toZone: hawaii,
      arrivalTime: '08:00',
      arrivalDayOffset: 0,
    };
    const back = {
      fromZone: hawaii,
      departureTime: '13:30',
      toZone: japan,
      arrivalTime: '17:25',
      arrivalDayOffset: 1,
    };
    expect([
      legMinutes(out, '2027-02-01'),
      legMinutes(back, '2027-02-05'),
    ]).toEqual([430, 535]);
  });
});

describe('months', () => {
  it('knows year ends and leap years', () => {
    expect([addMonths('2027-12', 1), addMonths('2027-01', -1)]).toEqual([
      '2028-01',
      '2026-12',
    ]);
    expect([
      datesOfMonth('2027-02').at(-1),
      datesOfMonth('2028-02').at(-1),
    ]).toEqual(['2027-02-28', '2028-02-29']);
  });
});
