import fc from 'fast-check';
import { DateTime } from 'luxon';
import {
  addDays,
  AGENCY_ZONE,
  ageOn,
  dateInZone,
  daysBetween,
  instantInZone,
  isPastDate,
  todayInJapan,
  weekdayOf,
} from './calendar';

test('00:30 on 1 March in Japan is 1 March, and still February in Honolulu', () => {
  const now = new Date('2027-02-28T15:30:00Z');
  expect(todayInJapan(now)).toBe('2027-03-01');
  expect(dateInZone(now, 'Pacific/Honolulu')).toBe('2027-02-28');
  expect([
    isPastDate('2027-02-28', now),
    isPastDate('2027-03-01', now),
  ]).toEqual([true, false]);
});

test('an age goes up on the birthday', () => {
  expect(
    ['2027-02-11', '2027-02-12'].map((date) => ageOn('2015-02-12', date)),
  ).toEqual([11, 12]);
});

test('date arithmetic agrees with luxon', () => {
  const instant = fc.date({
    min: new Date('1990-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instant, fc.integer({ min: -800, max: 800 }), (now, days) => {
      const reference = DateTime.fromJSDate(now, { zone: 'Asia/Tokyo' });
      const today = todayInJapan(now);
      expect(today).toBe(reference.toISODate());
      expect(weekdayOf(today)).toBe(reference.weekday % 7);
      expect(addDays(today, days)).toBe(reference.plus({ days }).toISODate());
      expect(daysBetween(today, addDays(today, days))).toBe(days);
    }),
    { seed: 3 },
  );
});

it('places a Japanese time where the zone database does', () => {
  fc.assert(
    fc.property(fc.nat(20_000), fc.nat(24 * 60 - 1), (day, minute) => {
      const date = addDays('2000-01-01', day);
      const time = new Date(minute * 60_000).toISOString().slice(11, 16);
      expect(instantInZone(date, time, AGENCY_ZONE)).toEqual(
        instantInZone(date, time, 'Japan'),
      );
    }),
    { seed: 1 },
  );
});
