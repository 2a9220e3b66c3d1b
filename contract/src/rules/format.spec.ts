import fc from 'fast-check';
import { DateTime } from 'luxon';
import { FORMATS } from './format';

const { en, ja } = FORMATS;

test('yen agree with Intl for any amount', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      (amount) => en.yen(amount) === `¥${amount.toLocaleString('en-US')}`,
    ),
    { seed: 1 },
  );
  expect([1200, -800, 0].map(en.yenDifference)).toEqual([
    '+¥1,200',
    '−¥800',
    '±¥0',
  ]);
});

test('dates carry their weekday', () => {
  expect([en.date('2027-02-12'), ja.date('2027-02-12')]).toEqual([
    'Fri 12 Feb',
    '2月12日(金)',
  ]);
  expect([en.fullDate('2027-12-03'), ja.fullDate('2027-12-03')]).toEqual([
    'Fri 3 Dec 2027',
    '2027年12月3日(金)',
  ]);
  expect([en.month('2027-02'), ja.month('2027-02-28')]).toEqual([
    'February 2027',
    '2027年2月',
  ]);
});

test('a time shows in its own zone, across a daylight-saving change', () => {
  expect(en.dateTime('2027-03-14T06:30:00Z', 'America/New_York')).toBe(
    'Sun 14 Mar 01:30',
  );
  expect(en.dateTime('2027-03-14T07:30:00Z', 'America/New_York')).toBe(
    'Sun 14 Mar 03:30',
  );
  expect(ja.dateTime('2027-03-14T07:30:00Z', 'Pacific/Honolulu')).toBe(
    '3月13日(土) 21:30',
  );
});

test('dates and times agree with Luxon in any zone, the device’s too', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: Date.parse('2100-01-01') }),
      fc.constantFrom(
        undefined,
        'Asia/Tokyo',
        'Asia/Kathmandu',
        'Europe/London',
        'Pacific/Kiritimati',
      ),
      (instant, zone) => {
        const moment = DateTime.fromMillis(instant, { zone, locale: 'en-US' });
        expect(en.dateTime(instant, zone)).toBe(
          moment.toFormat('ccc d LLL HH:mm'),
        );
        expect(en.fullDate(moment.toISODate()!)).toBe(
          moment.toFormat('ccc d LLL yyyy'),
        );
      },
    ),
    { seed: 1 },
  );
});

test('nights, parties and durations read naturally', () => {
  expect([0, 1, 2].map(en.nights)).toEqual(['Day trip', '1 night', '2 nights']);
  expect([0, 2].map(ja.nights)).toEqual(['日帰り', '2泊3日']);
  expect([en.party(1, 0), en.party(2, 1), ja.party(2, 2)]).toEqual([
    '1 adult',
    '2 adults, 1 child',
    '大人2名・子ども2名',
  ]);
  expect([0, 45, 120, 135].map(en.duration)).toEqual([
    '0 min',
    '45 min',
    '2 h',
    '2 h 15 min',
  ]);
  expect(ja.duration(135)).toBe('2時間15分');
});
