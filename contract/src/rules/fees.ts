import type { Market, ProductType } from '../catalog/catalog-codes';
import type { CancellationTier } from '../catalog/product.dto';
import { addDays, daysBetween } from './calendar';

export const FEE_AFTER_START_PERCENT = 100;

/** Month and day of departure, both ends included. */
const PEAK_SEASONS = [
  ['12-20', '12-31'],
  ['01-01', '01-07'],
  ['04-27', '05-06'],
  ['07-20', '08-31'],
] as const;

/** A run of days with one fee. */
export interface FeePeriod {
  /** Null for the first period, which has run since booking. */
  from: string | null;
  /** The last day of the period. */
  to: string;
  percent: number;
  feeYen: number;
}

function tier(
  fromDay: number,
  percent: number,
  peakPercent: number | null = null,
): CancellationTier {
  return { fromDay, percent, peakPercent };
}

/** The ceilings of Japan's standard travel agency terms for packages and tours. */
export function standardFeeSchedule(product: {
  market: Market;
  nights: number;
}): CancellationTier[] {
  if (product.market === 'overseas')
    return [tier(40, 0, 10), tier(30, 20), tier(2, 50)];
  return [
    tier(product.nights === 0 ? 10 : 20, 20),
    tier(7, 30),
    tier(1, 40),
    tier(0, 50),
  ];
}

/** The standard terms cover packages only; what is sold alone follows its supplier's terms. */
export function needsOwnFeeSchedule(type: ProductType): boolean {
  return type === 'stay' || type === 'hotel' || type === 'flight';
}

export function feeScheduleOf(product: {
  market: Market;
  nights: number;
  cancellationSchedule: CancellationTier[] | null;
}): CancellationTier[] {
  return product.cancellationSchedule?.length
    ? product.cancellationSchedule
    : standardFeeSchedule(product);
}

export function isPeakDeparture(departureDate: string): boolean {
  const monthAndDay = departureDate.slice(5);
  return PEAK_SEASONS.some(
    ([first, last]) => first <= monthAndDay && monthAndDay <= last,
  );
}

/** Rounded down, in the traveller's favour. */
export function feeAmount(totalYen: number, percent: number): number {
  return Math.floor((totalYen * percent) / 100);
}

/** The fee's percentage for cancelling on `date`, a calendar date in Japan, before the trip starts. */
export function feePercentOn(
  schedule: readonly CancellationTier[],
  departureDate: string,
  date: string,
): number {
  const daysBefore = daysBetween(date, departureDate);
  if (daysBefore < 0) return FEE_AFTER_START_PERCENT;
  const [current] = schedule
    .filter(({ fromDay }) => fromDay >= daysBefore)
    .sort((a, b) => a.fromDay - b.fromDay);
  if (!current) return 0;
  return isPeakDeparture(departureDate)
    ? (current.peakPercent ?? current.percent)
    : current.percent;
}

/**
 * The terms as real dates and yen, from the free period to the day of departure.
 * After the trip starts the fee is always the whole price.
 */
export function feePeriods(
  schedule: readonly CancellationTier[],
  departureDate: string,
  totalYen: number,
): FeePeriod[] {
  const tierStarts = schedule
    .map(({ fromDay }) => addDays(departureDate, -fromDay))
    .sort();
  let current: FeePeriod = {
    from: null,
    to: departureDate,
    percent: 0,
    feeYen: 0,
  };
  const periods = [current];
  for (const from of tierStarts) {
    const percent = feePercentOn(schedule, departureDate, from);
    if (percent === current.percent) continue;
    current.to = addDays(from, -1);
    current = {
      from,
      to: departureDate,
      percent,
      feeYen: feeAmount(totalYen, percent),
    };
    periods.push(current);
  }
  return periods;
}
