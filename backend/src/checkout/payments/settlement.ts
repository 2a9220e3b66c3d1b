import { Injectable } from '@nestjs/common';
import { tripStatusAt, type GatewayPaymentDto } from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';
import { Payment } from '../../bookings/payment.entity';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { BookingLock, type Sale } from '../booking-lock';
import { Confirmation } from '../confirmation';
import { BookingNotices } from '../notices/booking-notices';
import type { StrayReason } from '../notices/notice-texts';
import { RefundsService } from '../refunds/refunds.service';
import { OpenCheckouts } from './open-checkouts';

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
    private readonly checkouts: OpenCheckouts,
    private readonly confirmation: Confirmation,
    private readonly refunds: RefundsService,
    private readonly notices: BookingNotices,
  ) {}

  async record({
    id,
    ref,
    status,
    amountYen,
  }: GatewayPaymentDto): Promise<void> {
    const known = await this.db.queryOne<{ bookingId: string }>(
      `update payment set gateway_ref = $2 where id = $1 and method = 'gateway' returning booking_id as "bookingId"`,
      [id, ref],
    );
    if (!known) throw notFound('payment');
    if (status === 'pending') return;
    await this.lock.asSystem(known.bookingId, async (sale) => {
      const payment = await this.db.em.findOneOrFail(Payment, id);
      if (payment.paidAt) return;
      payment.nextCheckAt = null;
      if (status === 'paid') await this.receive(sale, payment, amountYen);
      else if (payment.status === 'pending')
        Object.assign(payment, { status: 'failed', failure: status });
    });
  }

  private async receive(
    sale: Sale,
    payment: Payment,
    amountYen: number,
  ): Promise<void> {
    const now = this.clock.now();
    const { booking } = sale;
    const wasOpen = payment.status === 'pending';
    const reason = whyNotKept(booking, amountYen, now);
    Object.assign(payment, {
      status: 'paid',
      failure: null,
      amountYen,
      paidAt: now,
      accepted: reason === null,
    });
    if (reason) {
      this.refunds.owe(payment, amountYen, reason);
      await this.notices.strayPayment(booking, payment, reason);
      return;
    }
    if (!wasOpen) await this.checkouts.close([booking.id], 'voided');
    await this.confirmation.confirm(sale, now);
  }
}
