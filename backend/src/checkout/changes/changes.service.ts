import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  type ChangeDto,
  type ChangeRequestDto,
  type ConfirmChangeDto,
  type ConfirmedChangeDto,
} from '@travel-booking/contract';
import { BookingAccess } from '../../bookings/booking-access';
import { toChangeDto } from '../../bookings/booking-dto';
import { BookingLock } from '../../bookings/booking-lock';
import { BookingViews } from '../../bookings/booking-views';
import { HoldExpiry } from '../../bookings/hold-expiry';
import type { LockedBooking } from '../../bookings/locked-booking';
import { PaymentBook } from '../../bookings/payment-book';
import { liveChange } from '../../bookings/trip-plan';
import type { Actor } from '../../common/access';
import { invalidInput } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { RateLimits } from '../../database/rate-limits';
import { requireLiveTrip } from '../booking-states';
import { feePercentOf } from '../cancellation/cancellation-quote';
import { checkoutError } from '../checkout-error';
import { StatementsService } from '../documents/statements.service';
import { Checkouts, type Attempt } from '../payments/checkouts';
import { PaymentWatcher } from '../payments/payment-watcher';
import { RefundSender } from '../payments/refund-sender';
import { ChangeMaker } from './change-maker';
import { ChangeQuoter } from './change-quoter';

/** A quote holds stock for nothing, so a member can't renew one all day. */
export const QUOTE_LIMIT = { name: 'change-quotes', max: 60, windowMs: DAY_MS };

/** A change to a paid trip, by its owner or an agent: quoted, then confirmed or given up. */
@Injectable()
export class ChangesService {
  constructor(
    private readonly clock: Clock,
    private readonly limits: RateLimits,
    private readonly access: BookingAccess,
    private readonly lock: BookingLock,
    private readonly views: BookingViews,
    private readonly expiry: HoldExpiry,
    private readonly payments: PaymentBook,
    private readonly quoter: ChangeQuoter,
    private readonly maker: ChangeMaker,
    private readonly checkouts: Checkouts,
    private readonly watcher: PaymentWatcher,
    private readonly sender: RefundSender,
    private readonly statements: StatementsService,
  ) {}

  async quote(
    actor: Actor,
    id: string,
    request: ChangeRequestDto,
  ): Promise<ChangeDto> {
    const byAgent = actor.role === 'agent';
    if (!byAgent && request.waiveYen !== undefined)
      throw invalidInput({ waiveYen: 'unknown_field' });
    await this.hearOfPayment(actor, id);
    if (!byAgent && !(await this.limits.allows(QUOTE_LIMIT, actor.id)))
      throw checkoutError('too_many_changes');
    await this.expiry.releaseOverdue();
    return this.lock.asOwnerOrAgent(actor, id, async (locked) => {
      requireLiveTrip(locked.booking, this.clock.now());
      await this.quoter.quote(locked, request, byAgent);
      return toChangeDto(locked.booking, this.clock.now())!;
    });
  }

  /** A quote that is gone already is left so. One that has been confirmed can't be given up. */
  async drop(actor: Actor, id: string, changeId: string): Promise<void> {
    await this.hearOfPayment(actor, id);
    await this.lock.asOwnerOrAgent(actor, id, async (locked) => {
      const { openChange, history } = locked.booking;
      if (history.some((entry) => entry.id === changeId))
        throw checkoutError('already_confirmed');
      if (openChange?.id === changeId) await locked.dropChange();
    });
  }

  async confirm(
    actor: Actor,
    id: string,
    changeId: string,
    confirmation: ConfirmChangeDto,
  ): Promise<ConfirmedChangeDto> {
    const { dueYen, returnUrl } = confirmation;
    const checkout = await this.checkouts.open(
      { locale: actor.locale, returnUrl },
      () =>
        this.lock.asOwnerOrAgent(actor, id, (locked) =>
          this.settle(locked, actor, changeId, confirmation),
        ),
    );
    if (dueYen < 0) await this.sender.sendAllOf(id);
    const booking = await this.views.of(await this.access.readable(actor, id));
    return { booking, checkoutUrl: checkout?.checkoutUrl ?? undefined };
  }

  /** Makes the change, unless the member must first pay through the attempt that it gives. */
  private async settle(
    locked: LockedBooking,
    actor: Actor,
    changeId: string,
    { dueYen: seenDueYen, statementVersion }: ConfirmChangeDto,
  ): Promise<Attempt | null> {
    const { booking } = locked;
    const made = booking.history.find((entry) => entry.id === changeId);
    if (made?.dueYen === seenDueYen) return null;
    if (made) throw checkoutError('due_changed');
    const state = await this.quoter.stateOf(booking);
    requireLiveTrip(booking, state.now);
    const quoted = liveChange(booking, state.now);
    if (quoted?.id !== changeId) throw checkoutError('change_lapsed');
    const isAgent = actor.role === 'agent';
    const change = { ...quoted, byAgent: quoted.byAgent || isAgent };
    const feePercent = feePercentOf(booking, state.cancelledLegs, state.now);
    if (seenDueYen !== change.dueYen || feePercent !== change.feePercent)
      throw checkoutError('due_changed');
    const refusal = await this.maker.whyNot(change, state);
    if (refusal) throw checkoutError(refusal);
    if (!isAgent)
      await this.statements.agree(
        { ...booking, ...change.plan },
        statementVersion,
      );

    const bill = { bookingId: booking.id, changeId, amountYen: change.dueYen };
    if (bill.amountYen > 0 && !isAgent) {
      const payment = await this.payments.openAttempt(bill);
      return {
        booking,
        payment: payment!,
        expiresAt: booking.changeExpiresAt!,
      };
    }
    if (bill.amountYen > 0) {
      await this.payments.closeOpen([booking.id], 'voided');
      await this.payments.takeByHand(bill, state.now);
    }
    await locked.stamp(actor);
    await this.maker.make(locked, change, state);
    return null;
  }

  /** So that a quote which has just been paid for is made, and not replaced. */
  private async hearOfPayment(actor: Actor, id: string): Promise<void> {
    const { openChange } = await this.access.readable(actor, id);
    if (openChange) await this.watcher.checkOpen(id);
  }
}
