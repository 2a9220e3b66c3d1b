import {
  PAYMENT_WEBHOOK_PATH,
  type GatewayPaymentDto,
} from '@travel-booking/contract';
import express, { type Request } from 'express';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Ledger, LEDGER_FILE } from '../../src/sandbox/ledger';
import { SandboxGateway } from '../../src/sandbox/sandbox-gateway';
import { sandboxRouter } from '../../src/sandbox/sandbox-router';
import { postWebhook, signWebhook } from '../../src/sandbox/webhook-sender';

/** `lose-reply` does the work and then cuts the connection. A number is a delay in milliseconds. */
export type CallFault =
  | 'none'
  | 'down'
  | 'lose-reply'
  | 'nonsense'
  | 'not-found'
  | 'plain-ok'
  | 'other-amount'
  | number;

/** The real sandbox behind a switchboard of faults, on a port of its own. */
export async function startUnreliableGateway() {
  const folder = mkdtempSync(join(tmpdir(), 'travel-booking-gateway-'));
  const ledger = new Ledger(join(folder, LEDGER_FILE));
  const apiKey = randomBytes(16).toString('hex');
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const gateway = {
    ledger,
    secret,
    env: {
      PAYMENT_GATEWAY_URL: url,
      PAYMENT_GATEWAY_KEY: apiKey,
      PAYMENT_WEBHOOK_SECRET: secret,
    },
    /** Where webhooks go. */
    serverUrl: (): string => '',
    now: (): Date => new Date(),
    onCall: (_request: Request): CallFault => 'none',
    onWebhook: (payment: GatewayPaymentDto): Promise<unknown> =>
      gateway.deliver(payment),
    deliver: (payment: GatewayPaymentDto): Promise<number> =>
      postWebhook(
        gateway.serverUrl() + PAYMENT_WEBHOOK_PATH,
        signWebhook(secret, payment),
      ),

    /** Keeps webhooks back, in the list that it returns. */
    withholdWebhooks(): GatewayPaymentDto[] {
      const withheld: GatewayPaymentDto[] = [];
      gateway.onWebhook = async (payment) => withheld.push(payment);
      return withheld;
    },

    recover(): void {
      gateway.onCall = () => 'none';
      gateway.onWebhook = gateway.deliver;
    },

    close(): void {
      server.close().closeAllConnections();
      rmSync(folder, { recursive: true });
    },
  };

  app.use('/payments', express.json(), async (request, response, next) => {
    const fault = gateway.onCall(request);
    if (fault === 'down') return void response.sendStatus(503);
    if (fault === 'nonsense') return void response.send('<h1>Maintenance</h1>');
    if (fault === 'not-found')
      return void response.status(404).send('<h1>Not Found</h1>');
    if (fault === 'plain-ok') response.json = () => response.send('OK');
    if (fault === 'other-amount') request.body.amountYen += 1000;
    if (fault === 'lose-reply') response.json = () => response.destroy();
    if (typeof fault === 'number') await sleep(fault);
    next();
  });
  const sandbox = new SandboxGateway({
    ledger,
    publicUrl: url,
    now: () => gateway.now(),
    notify: async (payment) => void (await gateway.onWebhook(payment)),
  });
  app.use(sandboxRouter(sandbox, apiKey));
  return gateway;
}

export type UnreliableGateway = Awaited<
  ReturnType<typeof startUnreliableGateway>
>;
