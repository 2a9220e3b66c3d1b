import { Injectable } from '@nestjs/common';
import {
  checkDto,
  GatewayPaymentDto,
  type GatewayRefundDto,
  type OpenGatewayPaymentDto,
} from '@travel-booking/contract';
import { log } from '../../common/log';
import { sendRequest } from '../../common/send-request';
import { Settings } from '../../common/settings';
import { checkoutError } from '../checkout-error';

/** Well inside the 15 seconds that the app waits. */
const TIMEOUT_MS = 8000;

/** Null when it does not follow the protocol. A payment service may add fields of its own. */
export function readGatewayPayment(message: unknown): GatewayPaymentDto | null {
  const { id, ref, status, amountYen, checkoutUrl } = Object(message) as Record<
    string,
    unknown
  >;
  return (
    checkDto(GatewayPaymentDto, { id, ref, status, amountYen, checkoutUrl })
      .value ?? null
  );
}

/** Speaks docs/payment-gateway.md. Every call may be repeated, and none may run inside a transaction. */
@Injectable()
export class GatewayClient {
  constructor(private readonly settings: Settings) {}

  async open(
    id: string,
    payment: OpenGatewayPaymentDto,
  ): Promise<GatewayPaymentDto> {
    const opened = await this.askAbout(id, 'PUT', '', payment);
    if (!opened || (opened.status === 'pending' && !opened.checkoutUrl))
      throw unavailable(id, 'no checkout');
    return opened;
  }

  /** Null when the gateway never heard of it. */
  find(id: string): Promise<GatewayPaymentDto | null> {
    return this.askAbout(id, 'GET', '');
  }

  /** The reply says `paid` if the member was quicker. */
  void(id: string): Promise<GatewayPaymentDto | null> {
    return this.askAbout(id, 'POST', '/void');
  }

  async refund(
    paymentId: string,
    refundId: string,
    refund: GatewayRefundDto,
  ): Promise<void> {
    const { status } = await this.call(
      paymentId,
      'PUT',
      `/refunds/${refundId}`,
      refund,
    );
    if (status !== 200)
      throw unavailable(paymentId, `refund answered ${status}`);
  }

  private async askAbout(
    id: string,
    method: string,
    path: string,
    body?: object,
  ): Promise<GatewayPaymentDto | null> {
    const { status, reply } = await this.call(id, method, path, body);
    if (status === 404) return null;
    const payment = status === 200 ? readGatewayPayment(reply) : null;
    if (payment?.id !== id) throw unavailable(id, `answered ${status}`);
    return payment;
  }

  private async call(
    id: string,
    method: string,
    path: string,
    body?: object,
  ): Promise<{ status: number; reply: unknown }> {
    const { url, apiKey } = this.settings.gateway;
    try {
      const { status, text } = await sendRequest(
        `${url}/payments/${id}${path}`,
        {
          method,
          headers: {
            Authorization: `Bearer ${apiKey}`,
            'Content-Type': 'application/json',
          },
          body: body && JSON.stringify(body),
          timeoutMs: TIMEOUT_MS,
        },
      );
      return {
        status,
        reply: status === 200 && text ? JSON.parse(text) : null,
      };
    } catch (error) {
      const { code, name } = error as NodeJS.ErrnoException;
      throw unavailable(id, code ?? name);
    }
  }
}

function unavailable(paymentId: string, cause: string): Error {
  log.warn({ paymentId, cause }, 'the payment service failed');
  return checkoutError('gateway_unavailable');
}
