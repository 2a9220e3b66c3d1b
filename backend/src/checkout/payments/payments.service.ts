import { Injectable } from '@nestjs/common';
import type { BookingDto, CheckoutDto, PayDto } from '@travel-booking/contract';
import { BookingAccess } from '../../bookings/booking-access';
import { BookingLock } from '../../bookings/booking-lock';
import { BookingViews } from '../../bookings/booking-views';
import type { Booking } from '../../bookings/booking.entity';
import { PaymentBook } from '../../bookings/payment-book';
import type { Actor } from '../../common/access';
import { Clock } from '../../common/clock';
import { requireLiveHold } from '../booking-states';
import { checkoutError, requireSeenTotal } from '../checkout-error';
import { StatementsService } from '../documents/statements.service';
import { Checkouts, type Attempt } from './checkouts';
import { PaymentWatcher } from './payment-watcher';

@Injectable()
export class PaymentsService {
  constructor(
    private readonly clock: Clock,
    private readonly lock: BookingLock,
    private readonly access: BookingAccess,
    private readonly views: BookingViews,
    private readonly payments: PaymentBook,
    private readonly checkouts: Checkouts,
    private readonly watcher: PaymentWatcher,
    private readonly statements: StatementsService,
  ) {}

  async pay(member: Actor, id: string, order: PayDto): Promise<CheckoutDto> {
    const checkout = await this.checkouts.open(
      { locale: member.locale, returnUrl: order.returnUrl },
      () =>
        this.lock.asOwner(member, id, ({ booking }) =>
          this.attemptFor(booking, order),
        ),
    );
    if (checkout) return checkout;
    const { payment } = await this.read(member, id);
    return { payment: payment!, checkoutUrl: null };
  }

  async check(member: Actor, id: string): Promise<BookingDto> {
    await this.access.owned(member, id);
    await this.watcher.checkOpen(id);
    return this.read(member, id);
  }

  private async read(member: Actor, id: string): Promise<BookingDto> {
    return this.views.of(await this.access.owned(member, id));
  }

  /** Null when it is paid already. */
  private async attemptFor(
    booking: Booking,
    { totalYen: seenYen, statementVersion }: PayDto,
  ): Promise<Attempt | null> {
    const { id: bookingId, status, confirmedAt, totalYen } = booking;
    const isPaid = status !== 'cancelled' && confirmedAt !== null;
    if (!isPaid) requireLiveHold(booking, this.clock.now());
    requireSeenTotal(seenYen, totalYen);
    if (isPaid) return null;
    await this.statements.agree(booking, statementVersion);
    const payment = await this.payments.openAttempt({
      bookingId,
      changeId: null,
      amountYen: totalYen,
    });
    if (!payment)
      throw checkoutError('travellers_missing', { travellers: 'required' });
    return { booking, payment, expiresAt: booking.holdExpiresAt! };
  }
}
