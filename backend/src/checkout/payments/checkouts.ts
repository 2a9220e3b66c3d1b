import { Injectable } from '@nestjs/common';
import {
  localized,
  type CheckoutDto,
  type Locale,
  type PaymentDto,
} from '@travel-booking/contract';
import type { Booking } from '../../bookings/booking.entity';
import { PaymentBook } from '../../bookings/payment-book';
import { invalidInput } from '../../common/api-error';
import { isAppAddress } from '../../common/app-address';
import { Settings } from '../../common/settings';
import { checkoutError } from '../checkout-error';
import { GatewayClient, gatewayFailure } from './gateway-client';
import { Settlement } from './settlement';

/** A committed payment row, which the gateway may not have heard of yet. */
export interface Attempt {
  booking: Booking;
  payment: PaymentDto;
  expiresAt: Date;
}

export interface Payer {
  locale: Locale;
  returnUrl?: string;
}

/** Opens the gateway's checkout page, for a booking or for a change to one. */
@Injectable()
export class Checkouts {
  constructor(
    private readonly settings: Settings,
    private readonly gateway: GatewayClient,
    private readonly payments: PaymentBook,
    private readonly settlement: Settlement,
  ) {}

  /**
   * `prepare` commits the attempt before the gateway hears of it, so no charge can be unknown here.
   * It gives null when there is nothing to pay, and so does this.
   */
  async open(
    payer: Payer,
    prepare: () => Promise<Attempt | null>,
  ): Promise<CheckoutDto | null> {
    if (payer.returnUrl && !isAppAddress(this.settings, payer.returnUrl))
      throw invalidInput({ returnUrl: 'invalid' });
    // If the open attempt has ended unheard, the second round finds it paid or starts a new one.
    for (let round = 0; round < 2; round++) {
      const attempt = await prepare();
      if (!attempt) return null;
      const checkout = await this.ask(attempt, payer);
      if (checkout) return checkout;
    }
    throw checkoutError('gateway_unavailable');
  }

  private async ask(
    { booking, payment, expiresAt }: Attempt,
    { locale, returnUrl }: Payer,
  ): Promise<CheckoutDto | null> {
    const reported = await this.gateway.open(payment.id, {
      amountYen: payment.amountYen,
      reference: booking.number,
      description: localized(booking.product, 'title', locale),
      locale,
      expiresAt: expiresAt.toISOString(),
      returnUrl,
    });
    await this.settlement.record(reported);
    if (reported.status !== 'pending') return null;
    if (reported.amountYen !== payment.amountYen) {
      await this.payments.closeOpen([booking.id], 'voided');
      throw gatewayFailure(payment.id, 'another amount');
    }
    return {
      payment: { ...payment, gatewayRef: reported.ref },
      checkoutUrl: reported.checkoutUrl!,
    };
  }
}
