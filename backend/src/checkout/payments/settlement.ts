import { Injectable } from '@nestjs/common';
import {
  tripStatusAt,
  type GatewayPaymentDto,
  type LegDirection,
} from '@travel-booking/contract';
import { BookingLock } from '../../bookings/booking-lock';
import type { LockedBooking } from '../../bookings/locked-booking';
import { PaymentBook } from '../../bookings/payment-book';
import { RefundBook } from '../../bookings/refund-book';
import { liveChange } from '../../bookings/trip-plan';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { ChangeMaker } from '../changes/change-maker';
import { ChangeQuoter } from '../changes/change-quoter';
import { Confirmation } from '../confirmation';
import { BookingNotices } from '../notices/booking-notices';
import type { StrayReason } from '../notices/notice-texts';

/** What money buys, or why it must go back. */
type Purchase = (() => Promise<void>) | StrayReason;

/** Records what the gateway reports, whether by webhook or by look-up, in any order and any number of times. */
@Injectable()
export class Settlement {
  constructor(
    private readonly clock: Clock,
    private readonly lock: BookingLock,
    private readonly payments: PaymentBook,
    private readonly refunds: RefundBook,
    private readonly confirmation: Confirmation,
    private readonly quoter: ChangeQuoter,
    private readonly maker: ChangeMaker,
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
    const received = await this.payments.receive(reported);
    if (!received) return;
    const { changeId, cancelledLegs, isAnotherOpen } = received;
    const purchase = changeId
      ? await this.ofChange(locked, changeId, amountYen)
      : await this.ofBooking(locked, cancelledLegs, amountYen);
    if (typeof purchase === 'function') {
      if (isAnotherOpen) await this.payments.closeOpen([booking.id], 'voided');
      return purchase();
    }
    await this.payments.refuse(paymentId);
    const whole = { bookingId: booking.id, paymentId, amountYen };
    await this.refunds.owe(
      [{ ...whole, method: 'gateway', earlierRefunds: 0 }],
      purchase,
    );
    await this.notices.strayPayment(
      booking,
      amountYen,
      purchase,
      changeId !== null,
    );
  }

  /** Only a live hold, on runs that still go, whose current total the money equals can keep it. */
  private async ofBooking(
    locked: LockedBooking,
    cancelledLegs: LegDirection[],
    amountYen: number,
  ): Promise<Purchase> {
    const { status, confirmedAt, totalYen } = locked.booking;
    const now = this.clock.now();
    if (tripStatusAt(locked.booking, now) !== 'held')
      return status === 'cancelled' || !confirmedAt ? 'late' : 'duplicate';
    if (cancelledLegs.length > 0) {
      await locked.cancel('agent');
      return 'late';
    }
    if (amountYen !== totalYen) return 'old_total';
    return () => this.confirmation.confirm(locked, now);
  }

  private async ofChange(
    locked: LockedBooking,
    changeId: string,
    amountYen: number,
  ): Promise<Purchase> {
    const { booking } = locked;
    if (booking.history.some(({ id }) => id === changeId)) return 'duplicate';
    const state = await this.quoter.stateOf(booking);
    const change = liveChange(booking, state.now);
    if (change?.id !== changeId || (await this.maker.whyNot(change, state)))
      return 'late';
    if (amountYen !== change.dueYen) return 'old_total';
    return () => this.maker.make(locked, change, state);
  }
}
