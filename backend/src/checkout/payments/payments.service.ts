import { Injectable } from '@nestjs/common';
import {
  localized,
  type BookingDto,
  type CheckoutDto,
  type PayDto,
  type PaymentDto,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { BookingAccess } from '../../bookings/booking-access';
import { PAYMENT_JSON } from '../../bookings/booking-sql';
import { BookingViews } from '../../bookings/booking-views';
import type { Booking } from '../../bookings/booking.entity';

import type { Actor } from '../../common/access';
import { invalidInput } from '../../common/api-error';
import { isAppAddress } from '../../common/app-address';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/settings';
import { Database } from '../../database/database';
import { BookingLock, requireLiveHold } from '../booking-lock';
import { checkoutError, requireSeenTotal } from '../checkout-error';
import { GatewayClient, gatewayFailure } from './gateway-client';
import { OpenCheckouts } from './open-checkouts';
import { CHECK_EVERY_MS, PaymentWatcher } from './payment-watcher';
import { Settlement } from './settlement';

/** Gives the open attempt if there is one, and nothing while names are missing. */
const OPEN_ATTEMPT = `insert into payment (id, booking_id, amount_yen, status, method, next_check_at, created_at)
  select $1, $2, $3, 'pending', 'gateway', $4, $5 where exists (select from traveller where booking_id = $2)
  on conflict (booking_id) where status = 'pending' do update set amount_yen = payment.amount_yen
  returning ${PAYMENT_JSON} as payment`;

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
    private readonly checkouts: OpenCheckouts,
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
    if (payment.status === 'paid') return { payment, checkoutUrl: null };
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
    if (reported.amountYen !== payment.amountYen) {
      await this.checkouts.close([id], 'voided');
      throw gatewayFailure(payment.id, 'another amount');
    }
    return {
      payment: { ...payment, gatewayRef: reported.ref },
      checkoutUrl: reported.checkoutUrl!,
    };
  }

  /** The row is committed before the gateway hears of it, so no charge can be unknown here. */
  private async attemptFor(
    booking: Booking,
    totalYen: number,
  ): Promise<PaymentDto> {
    const now = this.clock.now();

    const isPaid =
      booking.status !== 'cancelled' && booking.confirmedAt !== null;
    if (!isPaid) requireLiveHold(booking, now);
    requireSeenTotal(totalYen, booking.totalYen);
    if (isPaid) return (await this.views.of(booking)).payment!;
    const attempt = await this.db.queryOne<{ payment: PaymentDto }>(
      OPEN_ATTEMPT,
      [
        randomUUID(),
        booking.id,
        totalYen,
        this.clock.after(CHECK_EVERY_MS),
        now,
      ],
    );
    if (!attempt)
      throw checkoutError('travellers_missing', { travellers: 'required' });
    return attempt.payment;
  }
}
