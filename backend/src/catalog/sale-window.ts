import { firstDateOnSale } from '@travel-booking/contract';
import { invalidInput } from '../common/api-error';

export const OPEN_ENDED = '2199-12-31';

export interface DateWindow {
  from: string;
  to: string;
}

/** The dates asked for, less those no longer on sale. It is empty when `from` is after `to`. */
export function saleWindow(
  { dateFrom, dateTo }: { dateFrom?: string; dateTo?: string },
  now: Date,
): DateWindow {
  if (dateFrom && dateTo && dateTo < dateFrom)
    throw invalidInput({ dateTo: 'before_start' });
  const first = firstDateOnSale(now);
  return {
    from: dateFrom && dateFrom > first ? dateFrom : first,
    to: dateTo ?? OPEN_ENDED,
  };
}
