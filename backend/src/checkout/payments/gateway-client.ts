import { Injectable } from '@nestjs/common';
import {
  checkDto,
  GatewayPaymentDto,
  type GatewayRefundDto,
  type OpenGatewayPaymentDto,
} from '@travel-booking/contract';
import { log } from '../../common/log';
import { sendRequest, type Reply } from '../../common/send-request';
import { Settings } from '../../common/settings';
import { checkoutError } from '../checkout-error';

/** Well inside the 15 seconds that the app waits. */
const TIMEOUT_MS = 8000;

/** A proxy's maintenance page can come with 200. The content type won't tell: many servers call a plain `OK` HTML. */
const WEB_PAGE = /<(!doctype html|html|head|title|body|div|h\d|p)[\s>]/i;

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

function readReply(text: string): GatewayPaymentDto | null {
  try {
    return readGatewayPayment(JSON.parse(text));
  } catch {
    return null;
  }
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
      throw gatewayFailure(id, 'no checkout');
    return opened;
  }

  /** Null on a 404, which a proxy in front of the gateway may give too. */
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
    const { status, text } = await this.call(
      paymentId,
      'PUT',
      `/refunds/${refundId}`,
      refund,
    );
    if (status !== 200)
      throw gatewayFailure(paymentId, `refund answered ${status}`);
    if (WEB_PAGE.test(text))
      throw gatewayFailure(paymentId, 'refund answered with a web page');
  }

  private async askAbout(
    id: string,
    method: string,
    path: string,
    body?: object,
  ): Promise<GatewayPaymentDto | null> {
    const { status, text } = await this.call(id, method, path, body);
    if (status === 404) return null;
    const payment = status === 200 ? readReply(text) : null;
    if (payment?.id !== id) throw gatewayFailure(id, `answered ${status}`);
    return payment;
  }

  private async call(
    id: string,
    method: string,
    path: string,
    body?: object,
  ): Promise<Reply> {
    const { url, apiKey } = this.settings.gateway;
    try {
      return await sendRequest(`${url}/payments/${id}${path}`, {
        method,
        headers: {
          Authorization: `Bearer ${apiKey}`,
          'Content-Type': 'application/json',
        },
        body: body && JSON.stringify(body),
        timeoutMs: TIMEOUT_MS,
      });
    } catch (error) {
      const { code, name } = error as NodeJS.ErrnoException;
      throw gatewayFailure(id, code ?? name);
    }
  }
}

export function gatewayFailure(paymentId: string, cause: string): Error {
  log.warn({ paymentId, cause }, 'the payment service failed');
  return checkoutError('gateway_unavailable');
}
