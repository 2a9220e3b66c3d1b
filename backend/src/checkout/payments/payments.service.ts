import { Injectable } from '@nestjs/common';
import {
  localized,
  type BookingDto,
  type CheckoutDto,
  type PayDto,
} from '@travel-booking/contract';
import { BookingAccess } from '../../bookings/booking-access';
import { toPaymentDto } from '../../bookings/booking-dto';
import { BookingViews } from '../../bookings/booking-views';
import type { Booking } from '../../bookings/booking.entity';
import { Payment } from '../../bookings/payment.entity';
import type { Actor } from '../../common/access';
import { invalidInput } from '../../common/api-error';
import { isAppAddress } from '../../common/app-address';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/settings';
import { Database } from '../../database/database';
import { BookingLock, requireLiveHold } from '../booking-lock';
import { checkoutError } from '../checkout-error';
import { GatewayClient } from './gateway-client';
import { CHECK_EVERY_MS, PaymentWatcher } from './payment-watcher';
import { Settlement } from './settlement';

@Injectable()
export class PaymentsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly lock: BookingLock,
    private readonly access: BookingAccess,
    private readonly views: BookingViews,
    private readonly gateway: GatewayClient,
    private readonly settlement: Settlement,
    private readonly watcher: PaymentWatcher,
  ) {}

  async pay(member: Actor, id: string, request: PayDto): Promise<CheckoutDto> {
    if (request.returnUrl && !isAppAddress(this.settings, request.returnUrl))
      throw invalidInput({ returnUrl: 'invalid' });
    // If the open attempt has ended unheard, the second round finds the booking paid or starts a new one.
    const checkout =
      (await this.openCheckout(member, id, request)) ??
      (await this.openCheckout(member, id, request));
    if (!checkout) throw checkoutError('gateway_unavailable');
    return checkout;
  }

  async check(member: Actor, id: string): Promise<BookingDto> {
    await this.access.owned(member, id);
    await this.watcher.checkOpen(id);
    return this.views.of(await this.access.owned(member, id));
  }

  private async openCheckout(
    member: Actor,
    id: string,
    { totalYen, returnUrl }: PayDto,
  ): Promise<CheckoutDto | null> {
    const { booking, payment } = await this.lock.asOwner(
      member,
      id,
      async (sale) => ({
        booking: sale.booking,
        payment: await this.attemptFor(sale.booking, totalYen),
      }),
    );
    if (payment.accepted)
      return { payment: toPaymentDto(payment), checkoutUrl: null };
    const reported = await this.gateway.open(payment.id, {
      amountYen: payment.amountYen,
      reference: booking.number,
      description: localized(booking.product, 'title', member.locale),
      locale: member.locale,
      expiresAt: booking.holdExpiresAt!.toISOString(),
      returnUrl,
    });
    await this.settlement.record(reported);
    if (reported.status !== 'pending') return null;
    return {
      payment: { ...toPaymentDto(payment), gatewayRef: reported.ref },
      checkoutUrl: reported.checkoutUrl!,
    };
  }

  /** The row is committed before the gateway hears of it, so no charge can be unknown here. */
  private async attemptFor(
    booking: Booking,
    totalYen: number,
  ): Promise<Payment> {
    const { em } = this.db;
    const now = this.clock.now();
    const bookingId = booking.id;
    const isPaid =
      booking.status !== 'cancelled' && booking.confirmedAt !== null;
    if (!isPaid) requireLiveHold(booking, now);
    if (totalYen !== booking.totalYen)
      throw checkoutError('total_changed', { totalYen: 'invalid' });
    if (isPaid) return em.findOneOrFail(Payment, { bookingId, accepted: true });
    const [{ isNamed, openId }] = await this.db.query<{
      isNamed: boolean;
      openId: string | null;
    }>(
      `select exists (select from traveller where booking_id = $1) as "isNamed",
         (select id from payment where booking_id = $1 and status = 'pending') as "openId"`,
      [bookingId],
    );
    if (!isNamed)
      throw checkoutError('travellers_missing', { travellers: 'required' });
    if (openId) return em.findOneOrFail(Payment, openId);
    return em.create(Payment, {
      bookingId,
      amountYen: totalYen,
      status: 'pending',
      method: 'gateway',
      nextCheckAt: this.clock.after(CHECK_EVERY_MS),
      createdAt: now,
    });
  }
}
