import { Injectable } from '@nestjs/common';
import { tripStatusAt, type GatewayPaymentDto } from '@travel-booking/contract';
import { BookingLock } from '../../bookings/booking-lock';
import type { Booking } from '../../bookings/booking.entity';
import type { LockedBooking } from '../../bookings/locked-booking';
import { PaymentBook } from '../../bookings/payment-book';
import { Payment } from '../../bookings/payment.entity';
import { RefundBook } from '../../bookings/refund-book';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { readRows } from '../../database/read-rows';
import { Confirmation } from '../confirmation';
import { BookingNotices } from '../notices/booking-notices';
import type { StrayReason } from '../notices/notice-texts';

/** Only a live hold whose current total the money equals can keep it. */
function whyNotKept(
  booking: Booking,
  amountYen: number,
  now: Date,
): StrayReason | null {
  if (tripStatusAt(booking, now) !== 'held')
    return booking.status === 'cancelled' || !booking.confirmedAt
      ? 'late'
      : 'duplicate';
  return amountYen === booking.totalYen ? null : 'old_total';
}

/** Records what the gateway reports, whether by webhook or by look-up, in any order and any number of times. */
@Injectable()
export class Settlement {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly lock: BookingLock,
    private readonly payments: PaymentBook,
    private readonly refunds: RefundBook,
    private readonly confirmation: Confirmation,
    private readonly notices: BookingNotices,
  ) {}

  async record(reported: GatewayPaymentDto): Promise<void> {
    if (reported.status === 'paid')
      await this.lock.asGateway(reported.id, (locked) =>
        this.receive(locked, reported),
      );
    else if (!(await this.payments.noteUnpaid(reported)))
      throw notFound('payment');
  }

  private async receive(
    locked: LockedBooking,
    reported: GatewayPaymentDto,
  ): Promise<void> {
    const { booking } = locked;
    const { id: paymentId, amountYen } = reported;
    const [{ paidAt }] = await readRows(this.db, Payment, 'where id = $1', [
      paymentId,
    ]);
    if (paidAt) return;
    const now = this.clock.now();
    const reason = whyNotKept(booking, amountYen, now);
    await this.payments.receive(booking.id, reported, reason === null);
    if (!reason) return this.confirmation.confirm(locked, now);
    const whole = { bookingId: booking.id, paymentId, amountYen };
    await this.refunds.owe(
      [{ ...whole, method: 'gateway', earlierRefunds: 0 }],
      reason,
    );
    await this.notices.strayPayment(booking, amountYen, reason);
  }
}
