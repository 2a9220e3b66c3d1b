import {
  dateOfTripDay,
  FEE_AFTER_START_PERCENT,
  feeAmount,
  feePercentOn,
  legInstants,
  todayInJapan,
  type CancellationQuoteDto,
} from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';

/** A trip starts when its outbound leg leaves. One with no leg counts as started from its second day. */
function hasSetOff(
  { outboundLeg, departureDate }: Booking,
  now: Date,
): boolean {
  return (
    outboundLeg !== null &&
    legInstants(outboundLeg, dateOfTripDay(departureDate, outboundLeg.day))
      .start <= now
  );
}

function feePercentOf(booking: Booking, now: Date): number {
  if (hasSetOff(booking, now)) return FEE_AFTER_START_PERCENT;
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
  waiveFee: boolean = false,
): CancellationQuoteDto {
  const paidYen = booking.confirmedAt ? booking.totalYen : 0;
  const feePercent =
    waiveFee || !booking.confirmedAt ? 0 : feePercentOf(booking, now);
  const feeYen = feeAmount(paidYen, feePercent);
  return {
    paidYen,
    feePercent,
    feeYen,
    refundYen: paidYen - feeYen,
    refundedByAgent: booking.channel !== 'app',
  };
}
