import { checkDto, DepartureInputDto } from '@travel-booking/contract';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import {
  dateCell,
  shown,
  timeCell,
  Unreadable,
  weekdaysCell,
  yenCell,
} from './cell-kinds';

const SEEDED = { seed: 20, numRuns: 200 };

const fullWidth = (text: string) =>
  text.replace(/[!-~]/g, (letter) =>
    String.fromCharCode(letter.charCodeAt(0) + 0xfee0),
  );

const days = fc
  .integer({ min: 0, max: 3650 })
  .map((offset) =>
    DateTime.utc(2027, 1, 1, { locale: 'en-US' }).plus({ days: offset }),
  );

/** A cell goes through its kind, and then through the form's own rule. */
const asDeparture = (date: string | Date, price: string | number) =>
  checkDto(DepartureInputDto, {
    productId: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
    date: dateCell.read(date),
    pricePerAdult: yenCell.read(price),
    pricePerChild: 0,
    seatsTotal: 1,
  }).value;

test('every spelling of a date gives that date', () => {
  fc.assert(
    fc.property(days, (day) => {
      const spellings = [
        day.toJSDate(),
        day.toFormat('yyyy/M/d'),
        day.toFormat('yyyy/MM/dd 0:00'),
        day.toFormat('yyyy年M月d日(EEE)', { locale: 'ja' }),
        fullWidth(day.toFormat('yyyy-MM-dd')),
        `令和${day.year - 2018}年${day.month}月${day.day}日`,
        `R${day.year - 2018}.${day.month}.${day.day}`,
        day.toFormat('d MMM yyyy'),
      ];
      for (const spelling of spellings)
        expect(asDeparture(spelling, 1)?.date).toBe(day.toISODate());
    }),
    SEEDED,
  );
});

test('a date with no year, or with its year last, is never guessed', () => {
  fc.assert(
    fc.property(days, (day) => {
      for (const format of ['M/d', 'M月d日', 'dd/MM/yyyy', 'M/d/yy'])
        expect(dateCell.read(day.toFormat(format))).toBeInstanceOf(Unreadable);
    }),
    SEEDED,
  );
});

test('every spelling of an amount gives that amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 9_999_999 }), (yen) => {
      const grouped = yen.toLocaleString('en');
      for (const spelling of [
        yen,
        `¥${grouped}`,
        `${yen}円`,
        fullWidth(grouped),
      ])
        expect(asDeparture('2027-02-06', spelling)?.pricePerAdult).toBe(yen);
    }),
    SEEDED,
  );
});

test('a spreadsheet’s time and a twelve-hour one give the same minute', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1439 }), (minutes) => {
      const time = DateTime.utc(1899, 12, 30).plus({ minutes });
      const justShort = new Date(time.toMillis() - 1);
      expect(timeCell.read(justShort)).toBe(time.toFormat('HH:mm'));
      const half = time.hour < 12 ? 'AM' : 'PM';
      expect(timeCell.read(`${time.toFormat('h:mm')} ${half}`)).toBe(
        time.toFormat('H:mm'),
      );
    }),
    SEEDED,
  );
});

test('weekdays read back as they were shown, in either language', () => {
  const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  fc.assert(
    fc.property(weekdays, fc.constantFrom('en', 'ja'), (chosen, locale) => {
      const text = shown(weekdaysCell, chosen, locale) as string;
      expect(weekdaysCell.read(text)).toEqual(chosen);
    }),
    SEEDED,
  );
});
