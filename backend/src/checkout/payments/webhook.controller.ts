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
import { ApiError, invalidInput } from '../../common/api-error';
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
    await this.settlement.record(payment);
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
