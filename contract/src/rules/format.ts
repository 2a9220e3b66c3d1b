import type { Locale } from '../common/locale';
import { wallClock } from './calendar';

// Names come from these tables, not from Intl, so every phone and browser reads alike.
const WEEKDAYS = {
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  ja: ['日', '月', '火', '水', '木', '金', '土'],
};
const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const PARTY_WORDS = [
  ['adult', 'adults', '大人'],
  ['child', 'children', '子ども'],
  ['infant', 'infants', '幼児'],
];

const twoDigits = (value: number): string => String(value).padStart(2, '0');
// A date or a month parses as UTC midnight, so like a `wallClock` it is read by its UTC fields.
const calendarDay = (date: string): Date => new Date(date);

export interface Format {
  /** `¥48,600` */
  yen: (amount: number) => string;
  /** `+¥1,200`, `−¥800`, `±¥0` */
  yenDifference: (amount: number) => string;
  /** `Fri`, `金` */
  weekday: (date: string) => string;
  /** `Fri 12 Feb`, `2月12日(金)` */
  date: (date: string) => string;
  /** `Fri 12 Feb 2027`, `2027年2月12日(金)` */
  fullDate: (date: string) => string;
  /** `12 Feb 1990`, `1990年2月12日` */
  birthDate: (date: string) => string;
  /** `Fri 12 Feb – Sun 14 Feb` */
  dateRange: (from: string, to: string) => string;
  /** `February 2027`, `2027年2月`; takes `YYYY-MM` or any date in the month. */
  month: (date: string) => string;
  /** `2 nights`, `2泊3日` */
  nights: (count: number) => string;
  /** `2 adults, 1 child`, `大人2名・子ども1名` */
  party: (adults: number, children: number, infants?: number) => string;
  /** `19:50` in `zone`, or in the device's own. */
  time: (instant: string | number, zone?: string) => string;
  /** `Fri 12 Feb 19:50` in `zone`, or in the device's own. */
  dateTime: (instant: string | number, zone?: string) => string;
  /** `2 h 15 min`, `2時間15分` */
  duration: (minutes: number) => string;
  /** `14:05` */
  countdown: (seconds: number) => string;
}

function createFormat(locale: Locale): Format {
  const ja = locale === 'ja';
  const yen = (amount: number): string =>
    `${amount < 0 ? '−' : ''}¥${String(Math.abs(amount)).replace(/\B(?=(\d{3})+$)/g, ',')}`;
  const weekday = (day: Date): string => WEEKDAYS[locale][day.getUTCDay()];
  const dayAndMonth = (day: Date): string =>
    ja
      ? `${day.getUTCMonth() + 1}月${day.getUTCDate()}日`
      : `${day.getUTCDate()} ${MONTHS[day.getUTCMonth()]?.slice(0, 3)}`;
  const withYear = (day: Date): string =>
    ja
      ? `${day.getUTCFullYear()}年${dayAndMonth(day)}`
      : `${dayAndMonth(day)} ${day.getUTCFullYear()}`;
  const withWeekday = (day: Date, text = dayAndMonth(day)): string =>
    ja ? `${text}(${weekday(day)})` : `${weekday(day)} ${text}`;
  const clock = (moment: Date): string =>
    `${twoDigits(moment.getUTCHours())}:${twoDigits(moment.getUTCMinutes())}`;
  const date = (value: string): string => withWeekday(calendarDay(value));

  return {
    yen,
    yenDifference: (amount) =>
      amount < 0 ? yen(amount) : `${amount ? '+' : '±'}${yen(amount)}`,
    weekday: (value) => weekday(calendarDay(value)),
    date,
    fullDate: (value) =>
      withWeekday(calendarDay(value), withYear(calendarDay(value))),
    birthDate: (value) => withYear(calendarDay(value)),
    dateRange: (from, to) =>
      from === to ? date(from) : `${date(from)}${ja ? '〜' : ' – '}${date(to)}`,
    month: (value) => {
      const day = calendarDay(value);
      const [year, month] = [day.getUTCFullYear(), day.getUTCMonth()];
      return ja ? `${year}年${month + 1}月` : `${MONTHS[month]} ${year}`;
    },
    nights: (count) => {
      if (count === 0) return ja ? '日帰り' : 'Day trip';
      return ja
        ? `${count}泊${count + 1}日`
        : `${count} ${count === 1 ? 'night' : 'nights'}`;
    },
    party: (adults, children, infants = 0) =>
      [adults, children, infants]
        .flatMap((count, kind) => {
          const [one, many, inJapanese] = PARTY_WORDS[kind];
          if (count === 0) return [];
          return ja
            ? `${inJapanese}${count}名`
            : `${count} ${count === 1 ? one : many}`;
        })
        .join(ja ? '・' : ', '),
    time: (instant, zone) => clock(wallClock(instant, zone)),
    dateTime: (instant, zone) => {
      const moment = wallClock(instant, zone);
      return `${withWeekday(moment)} ${clock(moment)}`;
    },
    duration: (total) => {
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      const hoursText = hours ? `${hours}${ja ? '時間' : ' h '}` : '';
      const minutesText =
        minutes || !hours ? `${minutes}${ja ? '分' : ' min'}` : '';
      return `${hoursText}${minutesText}`.trim();
    },
    countdown: (seconds) =>
      `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`,
  };
}

export const FORMATS: Record<Locale, Format> = {
  en: createFormat('en'),
  ja: createFormat('ja'),
};
