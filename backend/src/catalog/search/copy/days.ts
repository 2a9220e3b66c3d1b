import { DAY_MS } from '@travel-booking/contract';

/** A date as the days since 1970, which is quick to compare and add to. */
export type Day = number;

export const MINUTES_A_DAY = 24 * 60;

export function dayOf(date: string): Day {
  return Date.parse(date) / DAY_MS;
}

export function dateOf(day: Day): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** 0 is Sunday. 1970 began on a Thursday. */
export function weekdayOfDay(day: Day): number {
  return (day + 4) % 7;
}

const FIRST_DATE = `date '1970-01-01'`;

export function daySql(date: string): string {
  return `(${date} - ${FIRST_DATE})`;
}

export function dateSql(day: string): string {
  return `(${FIRST_DATE} + ${day})`;
}
