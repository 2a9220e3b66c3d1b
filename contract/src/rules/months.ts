import { addDays } from './calendar';

// A month is written `YYYY-MM`.

export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

export function lastDateOfMonth(month: string): string {
  return addDays(`${addMonths(month, 1)}-01`, -1);
}

export function datesOfMonth(month: string): string[] {
  const length = Number(lastDateOfMonth(month).slice(8));
  return Array.from(
    { length },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}
