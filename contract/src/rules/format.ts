import type { Locale } from '../common/locale';
import { DateTime } from 'luxon';

// Names come from these tables, not from Intl, so every phone and browser reads alike.
const WEEKDAYS = {
  en: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  ja: ['月', '火', '水', '木', '金', '土', '日'],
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

const twoDigits = (value: number): string => String(value).padStart(2, '0');
const calendarDay = (date: string): DateTime =>
  DateTime.fromISO(date, { zone: 'utc' });
const inZone = (instant: string | number, zone?: string): DateTime =>
  DateTime.fromJSDate(new Date(instant), { zone });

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
  party: (adults: number, children: number) => string;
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
  const weekday = (day: DateTime): string => WEEKDAYS[locale][day.weekday - 1];
  const dayAndMonth = (day: DateTime): string =>
    ja
      ? `${day.month}月${day.day}日`
      : `${day.day} ${MONTHS[day.month - 1]?.slice(0, 3)}`;
  const withYear = (day: DateTime): string =>
    ja ? `${day.year}年${dayAndMonth(day)}` : `${dayAndMonth(day)} ${day.year}`;
  const withWeekday = (day: DateTime, text = dayAndMonth(day)): string =>
    ja ? `${text}(${weekday(day)})` : `${weekday(day)} ${text}`;
  const clock = (moment: DateTime): string =>
    `${twoDigits(moment.hour)}:${twoDigits(moment.minute)}`;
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
      const { year, month } = calendarDay(value);
      return ja ? `${year}年${month}月` : `${MONTHS[month - 1]} ${year}`;
    },
    nights: (count) => {
      if (count === 0) return ja ? '日帰り' : 'Day trip';
      return ja
        ? `${count}泊${count + 1}日`
        : `${count} ${count === 1 ? 'night' : 'nights'}`;
    },
    party: (adults, children) => {
      if (ja)
        return `大人${adults}名${children ? `・子ども${children}名` : ''}`;
      const young = children
        ? `, ${children} ${children === 1 ? 'child' : 'children'}`
        : '';
      return `${adults} ${adults === 1 ? 'adult' : 'adults'}${young}`;
    },
    time: (instant, zone) => clock(inZone(instant, zone)),
    dateTime: (instant, zone) => {
      const moment = inZone(instant, zone);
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
