import { Injectable } from '@nestjs/common';
import {
  hasSetOff,
  tripStatusAt,
  type CancelBookingDto,
  type CancellationQuoteDto,
  type CancelReason,
  type StaffCancelBookingDto,
} from '@travel-booking/contract';
import { BookingAccess } from '../../bookings/booking-access';
import type { Booking } from '../../bookings/booking.entity';
import { Payment } from '../../bookings/payment.entity';
import type { Refund } from '../../bookings/refund.entity';
import type { Actor } from '../../common/access';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { readRows } from '../../database/read-rows';
import { BookingLock } from '../booking-lock';
import { checkoutError } from '../checkout-error';
import { BookingNotices } from '../notices/booking-notices';
import { OpenCheckouts } from '../payments/open-checkouts';
import { PaymentWatcher } from '../payments/payment-watcher';
import { RefundsService } from '../refunds/refunds.service';
import { afterWaiver, quoteCancellation } from './cancellation-quote';

function requireCancellable(booking: Booking, actor: Actor, now: Date): void {
  const status = tripStatusAt(booking, now);
  if (status === 'completed') throw checkoutError('trip_over');
  if (
    status !== 'held' &&
    actor.role !== 'agent' &&
    hasSetOff(booking.outboundLeg, booking.departureDate, now)
  )
    throw checkoutError('trip_started');
}

/** A repeated request succeeds only if the booking ended as it asks. */
function requireEndedAsAsked(
  { confirmedAt, totalYen, cancellationFeeYen }: Booking,
  { paidYen, feeYen, waiveFee, waiveYen = 0 }: StaffCancelBookingDto,
): void {
  const expectedFeeYen = waiveFee
    ? 0
    : (feeYen ?? cancellationFeeYen + waiveYen) - waiveYen;
  const wasPaidYen = confirmedAt ? totalYen : 0;
  if (
    expectedFeeYen !== cancellationFeeYen ||
    (paidYen ?? wasPaidYen) !== wasPaidYen
  )
    throw checkoutError('already_cancelled');
}

@Injectable()
export class CancellationService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly access: BookingAccess,
    private readonly lock: BookingLock,
    private readonly checkouts: OpenCheckouts,
    private readonly watcher: PaymentWatcher,
    private readonly refunds: RefundsService,
    private readonly notices: BookingNotices,
  ) {}

  async quote(actor: Actor, id: string): Promise<CancellationQuoteDto> {
    const booking = await this.access.readable(actor, id);
    const now = this.clock.now();
    if (tripStatusAt(booking, now) === 'cancelled')
      throw checkoutError('not_confirmed');
    requireCancellable(booking, actor, now);
    return quoteCancellation(booking, now);
  }

  /** Leaving the booking steps must never cancel a trip that has just been paid for. */
  async release(member: Actor, id: string): Promise<Booking> {
    await this.access.owned(member, id);
    await this.watcher.checkOpen(id);
    return this.lock.asOwner(member, id, async (sale) => {
      const status = tripStatusAt(sale.booking, this.clock.now());
      if (status === 'held') await this.endHold(sale.booking, 'released');
      else if (status !== 'cancelled') throw checkoutError('already_confirmed');
      return sale.booking;
    });
  }

  /** By the owner or an agent. Cancelling what is already cancelled changes nothing. */
  async cancel(
    actor: Actor,
    id: string,
    request: CancelBookingDto | StaffCancelBookingDto,
  ): Promise<Booking> {
    const { booking, refund } = await this.lock.asOwnerOrAgent(
      actor,
      id,
      async (sale) => ({
        booking: sale.booking,
        refund: await this.end(sale.booking, actor, request),
      }),
    );
    if (refund?.method === 'gateway') await this.refunds.sendNow(refund.id);
    return booking;
  }

  private async end(
    booking: Booking,
    actor: Actor,
    request: StaffCancelBookingDto,
  ): Promise<Refund | null> {
    const now = this.clock.now();
    if (tripStatusAt(booking, now) === 'cancelled') {
      requireEndedAsAsked(booking, request);
      return null;
    }
    requireCancellable(booking, actor, now);
    const byTerms = quoteCancellation(booking, now);
    const { paidYen = byTerms.paidYen, feeYen = byTerms.feeYen } = request;
    if (paidYen !== byTerms.paidYen) throw checkoutError('booking_changed');
    if (!request.waiveFee && feeYen !== byTerms.feeYen)
      throw checkoutError('fee_changed');
    const quote = afterWaiver(byTerms, request);
    const reason = actor.role === 'agent' ? 'agent' : 'member';
    if (reason === 'agent')
      Object.assign(booking, { updatedBy: actor.email, updatedAt: now });
    if (!booking.confirmedAt) {
      await this.endHold(booking, reason);
      return null;
    }
    Object.assign(booking, {
      status: 'cancelled',
      cancelReason: reason,
      cancelledAt: now,
      cancellationFeeYen: quote.feeYen,
    });
    const [payment] = await readRows(
      this.db,
      Payment,
      'where booking_id = $1 and accepted',
      [booking.id],
    );
    const refund = await this.refunds.owe(
      payment,
      quote.refundYen,
      'cancellation',
    );
    await this.notices.cancelled(booking, quote);
    return refund;
  }

  private async endHold(booking: Booking, reason: CancelReason): Promise<void> {
    Object.assign(booking, {
      status: 'cancelled',
      cancelReason: reason,
      cancelledAt: this.clock.now(),
    });
    await this.checkouts.close([booking.id], 'voided');
  }
}
