import { DateTime, IANAZone } from 'luxon';

/** Sales and fees follow the agency's calendar. */
export const AGENCY_ZONE = 'Asia/Tokyo';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const JAPAN_OFFSET_MS = 9 * HOUR_MS;

// A `YYYY-MM-DD` date parses as UTC midnight, where every day is 24 hours long.
function dateAt(utcMs: number): string {
  return new Date(utcMs).toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
  if (!/^(19|2[01])\d\d-\d\d-\d\d$/.test(text)) return false;
  const utcMs = Date.parse(text);
  return !Number.isNaN(utcMs) && dateAt(utcMs) === text;
}

export function addDays(date: string, days: number): string {
  return dateAt(Date.parse(date) + days * DAY_MS);
}

/** Negative when `to` is earlier. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}

/** Japan keeps one offset all year, which spares every search a zone look-up. */
export function todayInJapan(now: Date): string {
  return dateAt(now.getTime() + JAPAN_OFFSET_MS);
}

export function dateInZone(instant: Date, zone: string): string {
  if (zone === AGENCY_ZONE) return todayInJapan(instant);
  return DateTime.fromJSDate(instant, { zone }).toFormat('yyyy-MM-dd', {
    numberingSystem: 'latn',
    outputCalendar: 'gregory',
  });
}

/**
 * A date whose UTC fields are what clocks in `zone`, or the device's own, show at `instant`.
 * Only other zones than those two need `Intl`, which is slow to start on a phone.
 */
export function wallClock(instant: string | number, zone?: string): Date {
  const moment = new Date(instant);
  const utcMs = moment.getTime();
  if (zone === AGENCY_ZONE) return new Date(utcMs + JAPAN_OFFSET_MS);
  const minutesAhead = zone
    ? IANAZone.create(zone).offset(utcMs)
    : -moment.getTimezoneOffset();
  return new Date(utcMs + minutesAhead * MINUTE_MS);
}

/** The instant at which clocks in `zone` show `time` (`HH:mm`) on `date`. */
export function instantInZone(date: string, time: string, zone: string): Date {
  if (zone === AGENCY_ZONE)
    return new Date(Date.parse(`${date}T${time}Z`) - JAPAN_OFFSET_MS);
  return DateTime.fromISO(`${date}T${time}`, { zone }).toJSDate();
}

/** Whole years lived on `date`. */
export function ageOn(birthDate: string, date: string): number {
  const years = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

/** The birth date rule, for the server and the forms alike. */
export function isPastDate(date: string, now: Date): boolean {
  return date < todayInJapan(now);
}
