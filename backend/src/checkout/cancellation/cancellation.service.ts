import { Injectable } from '@nestjs/common';
import {
  memberMayCancel,
  tripStatusAt,
  type CancellationQuoteDto,
  type StaffCancelBookingDto,
} from '@travel-booking/contract';
import { BookingAccess } from '../../bookings/booking-access';
import { BookingLock } from '../../bookings/booking-lock';
import { BookingRows } from '../../bookings/booking-rows';
import type { Booking } from '../../bookings/booking.entity';
import type { LockedBooking } from '../../bookings/locked-booking';
import { isByHand, RefundBook } from '../../bookings/refund-book';
import type { Actor } from '../../common/access';
import { Clock } from '../../common/clock';
import { checkoutError } from '../checkout-error';
import { BookingNotices } from '../notices/booking-notices';
import { PaymentWatcher } from '../payments/payment-watcher';
import { RefundSender } from '../payments/refund-sender';
import {
  afterWaiver,
  cancellationCost,
  type CancellationCost,
} from './cancellation-quote';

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
    private readonly clock: Clock,
    private readonly access: BookingAccess,
    private readonly lock: BookingLock,
    private readonly rows: BookingRows,
    private readonly watcher: PaymentWatcher,
    private readonly refunds: RefundBook,
    private readonly sender: RefundSender,
    private readonly notices: BookingNotices,
  ) {}

  async quote(actor: Actor, id: string): Promise<CancellationQuoteDto> {
    const booking = await this.access.readable(actor, id);
    if (tripStatusAt(booking, this.clock.now()) === 'cancelled')
      throw checkoutError('not_confirmed');
    return this.withRefundMethod(id, await this.costFor(booking, actor));
  }

  /** Leaving the booking steps must never cancel a trip that has just been paid for. */
  async release(member: Actor, id: string): Promise<Booking> {
    await this.access.owned(member, id);
    await this.watcher.checkOpen(id);
    return this.lock.asOwner(member, id, async (locked) => {
      const status = tripStatusAt(locked.booking, this.clock.now());
      if (status === 'held') await locked.cancel('released');
      else if (status !== 'cancelled') throw checkoutError('already_confirmed');
      return locked.booking;
    });
  }

  /** By the owner or an agent. Cancelling what is already cancelled changes nothing. */
  async cancel(
    actor: Actor,
    id: string,
    request: StaffCancelBookingDto,
  ): Promise<Booking> {
    const booking = await this.lock.asOwnerOrAgent(
      actor,
      id,
      async (locked) => {
        if (tripStatusAt(locked.booking, this.clock.now()) === 'cancelled')
          requireEndedAsAsked(locked.booking, request);
        else await this.end(locked, actor, request);
        return locked.booking;
      },
    );
    await this.sender.sendAllOf(id);
    return booking;
  }

  private async end(
    locked: LockedBooking,
    actor: Actor,
    { paidYen, feeYen: seenYen, waiveFee, waiveYen }: StaffCancelBookingDto,
  ): Promise<void> {
    const { booking } = locked;
    const cost = await this.costFor(booking, actor);
    if ((paidYen ?? cost.paidYen) !== cost.paidYen)
      throw checkoutError('booking_changed');
    if (!waiveFee && (seenYen ?? cost.feeYen) !== cost.feeYen)
      throw checkoutError('fee_changed');
    const feeYen = waiveFee ? 0 : afterWaiver(cost.feeYen, waiveYen);
    if (booking.confirmedAt) {
      const charged = { ...cost, feeYen, refundYen: cost.paidYen - feeYen };
      const quote = await this.withRefundMethod(booking.id, charged);
      await this.notices.cancelled(booking, quote);
    }
    await locked.stamp(actor);
    await locked.cancel(actor.role === 'agent' ? 'agent' : 'member', feeYen);
  }

  /** Refuses when `actor` can no longer cancel it. */
  private async costFor(
    booking: Booking,
    actor: Actor,
  ): Promise<CancellationCost> {
    const now = this.clock.now();
    const status = tripStatusAt(booking, now);
    const cancelledLegs = await this.rows.cancelledLegsOf(booking.id);
    const trip = { ...booking, options: booking, cancelledLegs };
    if (status !== 'held' && !memberMayCancel(trip, now)) {
      if (status === 'completed') throw checkoutError('trip_over');
      if (actor.role !== 'agent') throw checkoutError('trip_started');
    }
    return cancellationCost(booking, cancelledLegs, now);
  }

  private async withRefundMethod(
    bookingId: string,
    cost: CancellationCost,
  ): Promise<CancellationQuoteDto> {
    const shares = await this.refunds.sharesOf(bookingId, cost.refundYen);
    return { ...cost, refundedByAgent: isByHand(shares) };
  }
}
