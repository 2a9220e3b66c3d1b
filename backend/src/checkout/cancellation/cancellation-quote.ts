import {
  FEE_AFTER_START_PERCENT,
  feeAmount,
  feePercentOn,
  hasSetOff,
  todayInJapan,
  type CancellationQuoteDto,
  type StaffCancelBookingDto,
} from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';
import { invalidInput } from '../../common/api-error';

function feePercentOf(booking: Booking, now: Date): number {
  if (hasSetOff(booking.outboundLeg, booking.departureDate, now))
    return FEE_AFTER_START_PERCENT;
  return feePercentOn(
    booking.terms.schedule,
    booking.departureDate,
    todayInJapan(now),
  );
}

/** By the terms stored on the booking. Giving up a hold costs nothing. */
export function quoteCancellation(
  booking: Booking,
  now: Date,
): CancellationQuoteDto {
  const paidYen = booking.confirmedAt ? booking.totalYen : 0;
  const feePercent = booking.confirmedAt ? feePercentOf(booking, now) : 0;
  const feeYen = feeAmount(paidYen, feePercent);
  return {
    paidYen,
    feePercent,
    feeYen,
    refundYen: paidYen - feeYen,
    refundedByAgent: booking.channel !== 'app',
  };
}

/** The quote less what an agent waives of its fee. */
export function afterWaiver(
  quote: CancellationQuoteDto,
  { waiveFee, waiveYen = 0 }: StaffCancelBookingDto,
): CancellationQuoteDto {
  if (waiveYen > quote.feeYen)
    throw invalidInput({ waiveYen: `too_large:${quote.feeYen}` });
  const feeYen = waiveFee ? 0 : quote.feeYen - waiveYen;
  return { ...quote, feeYen, refundYen: quote.paidYen - feeYen };
}
