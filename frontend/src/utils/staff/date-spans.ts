import { addDays } from '@travel-booking/contract';

/** Dates in order, as the first and last of each unbroken stretch. */
export function spansOf(dates: string[]): [from: string, to: string][] {
  const spans: [string, string][] = [];
  for (const date of dates) {
    const last = spans.at(-1);
    if (last && addDays(last[1], 1) === date) last[1] = date;
    else spans.push([date, date]);
  }
  return spans;
}
