import type { FieldProblems } from '../common/problems';
import { addDays, daysBetween, weekdayOf } from './calendar';

export const MAX_RANGE_DAYS = 366;

export interface WeekdayRange {
  dateFrom: string;
  dateTo: string;
  /** 0 is Sunday. */
  weekdays: readonly number[];
}

/** Both ends are included. */
export function datesInRange({
  dateFrom,
  dateTo,
  weekdays,
}: WeekdayRange): string[] {
  const length = Math.max(0, daysBetween(dateFrom, dateTo) + 1);
  return Array.from({ length }, (_, day) => addDays(dateFrom, day)).filter(
    (date) => weekdays.includes(weekdayOf(date)),
  );
}

export function rangeProblems(
  range: WeekdayRange,
  today: string,
): FieldProblems {
  const { dateFrom, dateTo } = range;
  if (dateFrom < today) return { dateFrom: 'already_past' };
  if (dateTo < dateFrom) return { dateTo: 'before_first_date' };
  if (daysBetween(dateFrom, dateTo) >= MAX_RANGE_DAYS)
    return { dateTo: `range_too_long:${MAX_RANGE_DAYS}` };
  return datesInRange(range).length === 0 ? { weekdays: 'no_dates' } : {};
}
