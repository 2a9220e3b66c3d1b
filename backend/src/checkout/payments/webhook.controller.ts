import {
  Controller,
  HttpCode,
  Post,
  Req,
  type RawBodyRequest,
} from '@nestjs/common';
import { PAYMENT_WEBHOOK_PATH } from '@travel-booking/contract';
import type { Request } from 'express';
import { Webhook } from 'standardwebhooks';
import { Access } from '../../common/access';
import { ApiError, invalidInput, unavailable } from '../../common/api-error';
import { log } from '../../common/log';
import { Settings } from '../../common/settings';
import { readGatewayPayment } from './gateway-client';
import { Settlement } from './settlement';

@Controller()
export class WebhookController {
  private readonly webhook: Webhook;

  constructor(
    settings: Settings,
    private readonly settlement: Settlement,
  ) {
    this.webhook = new Webhook(settings.gateway.webhookSecret);
  }

  /** For the payment service, which signs it in the Standard Webhooks format. */
  @Post(PAYMENT_WEBHOOK_PATH)
  @Access('public')
  @HttpCode(204)
  async receive(@Req() request: RawBodyRequest<Request>): Promise<void> {
    const payment = readGatewayPayment(this.verified(request)?.data);
    if (!payment) throw invalidInput({ data: 'invalid' });
    await this.settlement.record(payment).catch((error: unknown) => {
      // The protocol retries only a 5xx, and a lost race would otherwise be answered 409.
      if (error instanceof ApiError && error.statusCode === 404) throw error;
      log.error({ paymentId: payment.id, error }, 'a webhook was not recorded');
      throw unavailable();
    });
  }

  private verified({
    rawBody,
    headers,
  }: RawBodyRequest<Request>): { data?: unknown } | null {
    try {
      return this.webhook.verify(
        rawBody ?? '',
        headers as Record<string, string>,
      ) as { data?: unknown } | null;
    } catch {
      throw new ApiError(
        400,
        'bad_signature',
        'The signature is wrong, or more than five minutes old.',
      );
    }
  }
}
