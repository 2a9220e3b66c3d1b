import { Field } from '../common/field';
import {
  Id,
  Instant,
  OneOf,
  Optional,
  stringRule,
  Text,
  Yen,
} from '../common/fields';
import { LOCALES, type Locale } from '../common/locale';
import { MAX_TOTAL_YEN } from './pay.dto';

// The messages between the server and a payment service; docs/payment-gateway.md has the protocol.

export const PAYMENT_WEBHOOK_PATH = '/payments/webhook';

/** All but `pending` are final. */
export const GATEWAY_STATUSES = [
  'pending',
  'paid',
  'declined',
  'expired',
  'voided',
] as const;
export type GatewayStatus = (typeof GATEWAY_STATUSES)[number];

export class OpenGatewayPaymentDto {
  @Yen({ max: MAX_TOTAL_YEN })
  amountYen!: number;

  /** The booking number. */
  @Text({ max: 40 })
  reference!: string;

  @Text({ max: 500 })
  description!: string;

  @OneOf(LOCALES)
  locale!: Locale;

  @Instant()
  expiresAt!: string;

  @Optional()
  @Text({ max: 500 })
  returnUrl?: string;
}

/** The reply to every payment call, and the `data` of a webhook. */
export class GatewayPaymentDto {
  /** The server's id of the payment. */
  @Id()
  id!: string;

  /** The payment service's own. */
  @Text({ max: 200 })
  ref!: string;

  @OneOf(GATEWAY_STATUSES)
  status!: GatewayStatus;

  @Yen({ max: MAX_TOTAL_YEN })
  amountYen!: number;

  @Optional()
  @Field(
    stringRule({ format: 'uri' }, String, (text) =>
      /^https?:\/\/\S{1,2000}$/.test(text) ? null : 'invalid',
    ),
  )
  checkoutUrl?: string;
}

export class GatewayRefundDto {
  @Yen({ min: 1, max: MAX_TOTAL_YEN })
  amountYen!: number;
}
