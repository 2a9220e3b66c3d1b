import {
  FEE_AFTER_START_PERCENT,
  feeAmount,
  feePercentOn,
  hasSetOff,
  todayInJapan,
  type CancellationQuoteDto,
  type LegDirection,
} from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';
import { invalidInput } from '../../common/api-error';

/** Today's share of what is given up, by the terms stored on the booking. A trip whose outbound run is cancelled has not set off. */
export function feePercentOf(
  { outboundLeg, departureDate, terms }: Booking,
  cancelledLegs: LegDirection[],
  now: Date,
): number {
  if (
    !cancelledLegs.includes('outbound') &&
    hasSetOff(outboundLeg, departureDate, now)
  )
    return FEE_AFTER_START_PERCENT;
  return feePercentOn(terms.schedule, departureDate, todayInJapan(now));
}

export type CancellationCost = Omit<CancellationQuoteDto, 'refundedByAgent'>;

/** Nothing for a hold, or for a trip with a cancelled run. */
export function cancellationCost(
  booking: Booking,
  cancelledLegs: LegDirection[],
  now: Date,
): CancellationCost {
  const paidYen = booking.confirmedAt ? booking.totalYen : 0;
  const isFree = !booking.confirmedAt || cancelledLegs.length > 0;
  const feePercent = isFree ? 0 : feePercentOf(booking, cancelledLegs, now);
  const feeYen = feeAmount(paidYen, feePercent);
  return { paidYen, feePercent, feeYen, refundYen: paidYen - feeYen };
}

/** A fee less what an agent waives of it. */
export function afterWaiver(feeYen: number, waiveYen: number = 0): number {
  if (waiveYen > feeYen)
    throw invalidInput({ waiveYen: `too_large:${feeYen}` });
  return feeYen - waiveYen;
}
