import {
  checkDto,
  LegStopInputDto,
  plainWidth,
  type LegStop,
  type Locale,
  type Problem,
} from '@travel-booking/contract';
import { DateTime } from 'luxon';
import type { Cell } from '../files/table-file';
import type { WrittenCell, WrittenColumn } from '../files/write-table';

export type Words = Record<Locale, string>;
export type FilledCell = NonNullable<Cell>;

/** What a kind reads from a cell that has no one meaning. */
export class Unreadable {
  constructor(readonly problem: Problem) {}
}

/** How values of one sort look in a spreadsheet. */
export interface CellKind {
  type: WrittenColumn['type'];
  /** Gives what a form would have sent, for the field's own rule to clean and judge. */
  read(cell: FilledCell): unknown;
  /** Never sees null. */
  show?(value: never, locale: Locale): WrittenCell;
}

/** For comparing words, whatever their case, width and spacing. */
export function folded(text: string): string {
  return plainWidth(text)
    .toLowerCase()
    .replace(/[\s_\-・*:]/g, '');
}

/** A spreadsheet shows 15 digits, and so hides the 48600.00000000001 that a formula can give. */
function amount(cell: FilledCell): unknown {
  if (typeof cell === 'number') return Number(cell.toPrecision(15));
  if (typeof cell !== 'string') return String(cell);
  if (/^[\d.]+E\+\d+$/i.test(cell)) return new Unreadable('rounded_number');
  return plainWidth(cell)
    .replace(/(\d) (?=\d{3}\b)/g, '$1')
    .replace(/(\d)\.00?(?!\d)/, '$1')
    .replace(/^\+(?=\d)| ?(席|室|名)$/g, '');
}

export const numberCell: CellKind = { type: 'number', read: amount };
export const yenCell: CellKind = { type: 'yen', read: amount };

/** Pasting brings no-break spaces, and a Mac writes が as two characters. Neither shows. */
export function asTyped(text: string): string {
  return text
    .replace(/\u00a0/g, ' ')
    .replace(/\P{M}\p{M}+/gu, (letter) => letter.normalize());
}

export const textCell: CellKind = {
  type: 'text',
  read: (cell) =>
    cell instanceof Date
      ? new Unreadable('became_date')
      : asTyped(String(cell)),
};

const YEAR_BEFORE_REIWA = 2018;
const WEEKDAY_OR_MIDNIGHT =
  / ?\([^)]{1,9}\)$| ?[日月火水木金土]曜日?$|[ T]0?0:00(:00(\.0+)?)?$/;
const SPELLED_DATES = [
  'd MMM yyyy',
  'MMM d yyyy',
  'd MMMM yyyy',
  'MMMM d yyyy',
];

function spelledDate(text: string): string | undefined {
  const words = text.replace(/[-,. ]+/g, ' ');
  return SPELLED_DATES.map((format) =>
    DateTime.fromFormat(words, format, { locale: 'en-US', zone: 'utc' }),
  )
    .find(({ isValid }) => isValid)
    ?.toFormat('yyyy-MM-dd');
}

export const dateCell: CellKind = {
  type: 'date',
  read(cell) {
    if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '?';
    const text = plainWidth(String(cell))
      .replace(WEEKDAY_OR_MIDNIGHT, '')
      .replace(
        /^(?:令和|令|R) ?(元|\d{1,2})(?!\d)/i,
        (_era, year) => `${YEAR_BEFORE_REIWA + (year === '元' ? 1 : +year)}`,
      );
    if (/^\d{1,2}[-/.月]\d{1,2}日?$/.test(text))
      return new Unreadable('date_without_year');
    if (/^\d{1,2}[-/.年]\d{1,2}[-/.月]\d{1,4}日?$/.test(text))
      return new Unreadable('date_order');
    if (/^\d{5}$/.test(text)) return new Unreadable('date_as_number');
    return (/[a-z]{3}/i.test(text) && spelledDate(text)) || text;
  },
};

const MINUTE_MS = 60_000;
/** A time alone falls on the first day of either of Excel's date systems. */
const FIRST_DAY = /^(1899-|1904-01-01)/;

function workbookTime(cell: Date): string | Unreadable {
  // A time is kept as a fraction of a day, which can fall just short of its minute.
  const rounded = new Date(Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS);
  const text = rounded.toJSON() ?? '?';
  const time = text.slice(11, 16);
  if (FIRST_DAY.test(text)) return time;
  // A timetable's 25:10 falls on the second day, and a date alone is its midnight.
  return rounded.getUTCFullYear() <= 1904 || time === '00:00'
    ? new Unreadable('time_with_date')
    : time;
}

export const timeCell: CellKind = {
  type: 'text',
  read(cell) {
    if (cell instanceof Date) return workbookTime(cell);
    // As a number, 9.3 may be 9:30, 9:03 or 9:18.
    if (typeof cell === 'number' && !Number.isInteger(cell))
      return new Unreadable('time');
    const text = plainWidth(String(cell)).replace(/(:\d\d):00\b/, '$1');
    const halves = /^(0?[1-9]|1[0-2])(:\d\d) ?([ap])\.?m\.?$/i.exec(text);
    if (!halves) return text;
    const [, hour, minutes, half] = halves;
    return `${(+hour % 12) + (/p/i.test(half) ? 12 : 0)}${minutes}`;
  },
};

/** Each choice is its value, the words it is shown in, and other words that are taken for it. */
function choiceCell(
  choices: [value: unknown, shown: Words, ...others: string[]][],
): CellKind {
  const values = new Map(
    choices.flatMap(([value, { en, ja }, ...others]) =>
      [String(value), en, ja, ...others].map((word) => [folded(word), value]),
    ),
  );
  const listed = choices.map(([, { en, ja }]) => `${en} (${ja})`).join(', ');
  return {
    type: 'text',
    read: (cell) =>
      values.get(folded(String(cell))) ?? new Unreadable(`one_of:${listed}`),
    show: (value, locale) =>
      choices.find(([choice]) => choice === value)![1][locale],
  };
}

export const flagCell = choiceCell([
  [true, { en: 'Yes', ja: 'はい' }, 'y', '1', '○', '〇', 'あり'],
  [false, { en: 'No', ja: 'いいえ' }, 'n', '0', '×', 'なし'],
]);

export const modeCell = choiceCell([
  ['rail', { en: 'Train', ja: '列車' }, '鉄道'],
  ['flight', { en: 'Flight', ja: '航空便' }, '航空', '飛行機'],
]);

const DAYS: Record<Locale, string[]> = {
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  ja: [...'日月火水木金土'],
};
const DAY_NAMES = [...DAYS.en.map(folded), ...DAYS.ja];
const DAY_NAME = new RegExp(
  `(${DAY_NAMES.join('|')})(?:[a-z]*?day|曜日?)?`,
  'g',
);

export const weekdaysCell: CellKind = {
  type: 'text',
  read(cell) {
    const text = plainWidth(String(cell)).toLowerCase();
    if (/^(daily|every day|毎日)$/.test(text)) return [...DAYS.en.keys()];
    // So a range such as Mon-Fri is never taken for two days.
    if (!/^[\s,、・/]*$/.test(text.replace(DAY_NAME, '')))
      return new Unreadable('weekdays');
    const days = [...text.matchAll(DAY_NAME)].map(
      ([, name]) => DAY_NAMES.indexOf(name) % 7,
    );
    return [...new Set(days)].sort();
  },
  show(days: number[], locale) {
    if (days.length === 7) return { en: 'Daily', ja: '毎日' }[locale];
    return days.map((day) => DAYS[locale][day]).join(' ');
  },
};

const stopUseCell = choiceCell([
  ['board', { en: 'board', ja: '乗車' }],
  ['alight', { en: 'alight', ja: '降車' }],
]);

function readStop(text: string): LegStop | undefined {
  const [time, use, ...words] = text.trim().split(/\s/);
  const [name, nameJa] = words.join(' ').split(/ = (.*)/);
  const { value } = checkDto(LegStopInputDto, {
    ...{ time, name, nameJa },
    use: String(stopUseCell.read(use ?? '')),
  });
  return value && { ...value };
}

/** `09:37 board Shinagawa = 品川 | 09:48 board Shin-Yokohama` */
export const stopsCell: CellKind = {
  type: 'text',
  read(cell) {
    const stops = String(cell)
      .trim()
      .split(/[|｜\n]/, 100)
      .map(readStop);
    return stops.every(Boolean) ? stops : new Unreadable('stops');
  },
  show: (stops: LegStop[], locale) =>
    stops
      .map(({ time, use, name, nameJa }) => {
        const names = nameJa ? `${name} = ${nameJa}` : name;
        return `${time} ${stopUseCell.show!(use as never, locale)} ${names}`;
      })
      .join(' | '),
};

export function shown(
  kind: CellKind,
  value: unknown,
  locale: Locale,
): WrittenCell {
  if (value == null) return null;
  return kind.show ? kind.show(value as never, locale) : (value as WrittenCell);
}
