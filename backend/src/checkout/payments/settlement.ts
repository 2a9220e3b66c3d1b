import { Injectable } from '@nestjs/common';
import { tripStatusAt, type GatewayPaymentDto } from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';

import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { BookingLock } from '../booking-lock';
import { Confirmation } from '../confirmation';
import { BookingNotices } from '../notices/booking-notices';
import type { StrayReason } from '../notices/notice-texts';
import { RefundsService } from '../refunds/refunds.service';
import { OpenCheckouts } from './open-checkouts';

/** Takes the id, the reference and the reported status. Money that has arrived is never overruled. */
const NOTE_REPORT = `update payment set gateway_ref = $2,
    status = case when $3 not in ('pending', 'paid') and status = 'pending' then 'failed' else status end,
    failure = case when $3 not in ('pending', 'paid') and status = 'pending' then $3 else failure end,
    next_check_at = case when $3 in ('pending', 'paid') then next_check_at end
  where id = $1 and method = 'gateway'
  returning booking_id as "bookingId"`;

const RECEIVE = `update payment
  set status = 'paid', failure = null, next_check_at = null, amount_yen = $2, paid_at = $3, accepted = $4
  where id = $1 and paid_at is null returning id`;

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
    const known = await this.db.queryOne<{ bookingId: string }>(NOTE_REPORT, [
      id,
      ref,
      status,
    ]);
    if (!known) throw notFound('payment');
    if (status === 'paid')
      await this.lock.asSystem(known.bookingId, ({ booking }) =>
        this.receive(booking, id, amountYen),
      );
  }

  private async receive(
    booking: Booking,
    id: string,
    amountYen: number,
  ): Promise<void> {
    const now = this.clock.now();
    const reason = whyNotKept(booking, amountYen, now);
    const isNews = await this.db.queryOne(RECEIVE, [
      id,
      amountYen,
      now,
      reason === null,
    ]);
    if (!isNews) return;
    if (reason) {
      this.refunds.owe(
        { id, bookingId: booking.id, method: 'gateway' },
        amountYen,
        reason,
      );
      await this.notices.strayPayment(booking, amountYen, reason);
      return;
    }
    // A voided attempt can confirm too, while a later one is open.
    await this.checkouts.close([booking.id], 'voided');
    await this.confirmation.confirm(booking, now);
  }
}
