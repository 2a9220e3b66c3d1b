import { isLiveStatus, tripStatusAt } from '@travel-booking/contract';
import type { Booking } from '../bookings/booking.entity';
import { checkoutError } from './checkout-error';

export function requireLiveHold(booking: Booking, now: Date): void {
  const status = tripStatusAt(booking, now);
  if (status !== 'held')
    throw checkoutError(
      status === 'cancelled' ? 'hold_expired' : 'already_confirmed',
    );
}

/** Paid for, and neither over nor cancelled. */
export function requireLiveTrip(booking: Booking, now: Date): void {
  const status = tripStatusAt(booking, now);
  if (!isLiveStatus(status))
    throw checkoutError(status === 'completed' ? 'trip_over' : 'not_confirmed');
}
