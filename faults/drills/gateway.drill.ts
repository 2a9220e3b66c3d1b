import {
  MINUTE_MS,
  PAYMENT_WEBHOOK_PATH,
  type GatewayPaymentDto,
} from '@travel-booking/contract';
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import {
  postWebhook,
  signWebhook,
} from '../../backend/src/sandbox/webhook-sender';
import type { CallFault } from '../../backend/test/support/unreliable-gateway';
import type { Drill, Stage } from '../frame/drill';
import { underLoad } from '../frame/under-load';

/** Lasts for a number of calls, so a slow machine meets as many faults as a quick one. */
function spell(
  { gateway }: Stage,
  calls: number,
  fault: () => CallFault,
): Promise<void> {
  let seen = 0;
  return new Promise((resolve) => {
    gateway.onCall = () => {
      if (++seen >= calls) resolve();
      return fault();
    };
  });
}

/** Claims that declined payments were paid. Had one been believed, the audit would find money that never moved. */
async function sendFalseWebhooks(
  { gateway }: Stage,
  declined: GatewayPaymentDto[],
): Promise<void> {
  const otherSecret = `whsec_${randomBytes(32).toString('base64')}`;
  for (const payment of declined) {
    const claim = { ...payment, status: 'paid' as const };
    const forged = signWebhook(otherSecret, claim);
    const replayed = signWebhook(
      gateway.secret,
      claim,
      new Date(Date.now() - 10 * MINUTE_MS),
    );
    for (const webhook of [forged, replayed])
      assert.equal(
        await postWebhook(gateway.serverUrl() + PAYMENT_WEBHOOK_PATH, webhook),
        400,
      );
  }
}

export const drill: Drill = {
  name: 'unreliable gateway',
  async run(stage) {
    const { gateway, random, agency, isShort } = stage;
    const calls = isShort ? 60 : 600;
    const slowMs = isShort ? 300 : 9000;
    const counts = { dropped: 0, repeated: 0, delayed: 0 };
    const delayed: GatewayPaymentDto[] = [];
    const declined: GatewayPaymentDto[] = [];

    gateway.onWebhook = async (payment) => {
      if (payment.status === 'declined') declined.push(payment);
      const fate = random.pick(['dropped', 'repeated', 'delayed'] as const);
      counts[fate]++;
      if (fate === 'delayed') delayed.push(payment);
      if (fate === 'repeated')
        await Promise.all([1, 2, 3].map(() => gateway.deliver(payment)));
    };
    const figures = await underLoad(stage, async () => {
      await spell(stage, calls, () =>
        random.pick([
          'none',
          'none',
          'none',
          'down',
          'lose-reply',
          'nonsense',
          100,
          slowMs,
        ] as const),
      );
      await spell(stage, calls / 4, () => 'down');
      await spell(stage, calls / 4, () => 'none');
    });
    await agency.buyers.buy({
      token: (await agency.signIn(1))[0].token,
      departureId: (await agency.make.trip()).departure.id,
      declinedOnce: true,
    });
    for (const payment of delayed.reverse())
      assert.equal(await gateway.deliver(payment), 204);
    await sendFalseWebhooks(stage, declined);
    return (
      `${figures}; webhooks: ${counts.dropped} dropped, ${counts.repeated} sent three times, ${counts.delayed} late and in reverse, ` +
      `${declined.length * 2} forged or replayed and refused`
    );
  },
};
