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

/** Takes the id, the reference and a status other than `paid`. Money that has arrived is never overruled. */
const NOTE_UNPAID = `update payment set gateway_ref = $2,
    status = case when $3 <> 'pending' and status = 'pending' then 'failed' else status end,
    failure = case when $3 <> 'pending' and status = 'pending' then $3 else failure end,
    next_check_at = case when $3 = 'pending' then next_check_at end
  where id = $1 and method = 'gateway' returning id`;

/** Returns no row if the money was recorded before. A voided attempt can be paid too, while a later one is open. */
const RECEIVE = `update payment
  set status = 'paid', failure = null, next_check_at = null, gateway_ref = $2, amount_yen = $3, paid_at = $4, accepted = $5
  where id = $1 and paid_at is null
  returning exists (
    select from payment other where other.booking_id = payment.booking_id and other.id <> $1 and other.status = 'pending'
  ) as "isAnotherOpen"`;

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

  async record(reported: GatewayPaymentDto): Promise<void> {
    const { id, ref, status } = reported;
    if (status === 'paid')
      await this.lock.asGateway(id, ({ booking }) =>
        this.receive(booking, reported),
      );
    else if (!(await this.db.queryOne(NOTE_UNPAID, [id, ref, status])))
      throw notFound('payment');
  }

  private async receive(
    booking: Booking,
    { id, ref, amountYen }: GatewayPaymentDto,
  ): Promise<void> {
    const now = this.clock.now();
    const reason = whyNotKept(booking, amountYen, now);
    const received = await this.db.queryOne<{ isAnotherOpen: boolean }>(
      RECEIVE,
      [id, ref, amountYen, now, reason === null],
    );
    if (!received) return;
    if (reason) {
      await this.refunds.owe(
        { id, bookingId: booking.id, method: 'gateway' },
        amountYen,
        reason,
      );
      await this.notices.strayPayment(booking, amountYen, reason);
      return;
    }
    if (received.isAnotherOpen)
      await this.checkouts.close([booking.id], 'voided');
    await this.confirmation.confirm(booking, now);
  }
}
