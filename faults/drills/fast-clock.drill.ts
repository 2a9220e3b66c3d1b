import { MINUTE_MS, type BookingDto } from '@travel-booking/contract';
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Buyers } from '../frame/buyers';
import type { Drill } from '../frame/drill';

/** Past the end of a whole hold. */
const AHEAD_MS = 20 * MINUTE_MS;
const TWO_SWEEPS_MS = 2500;

export const drill: Drill = {
  name: 'node with a fast clock',
  async run({ agency }) {
    const { departure } = await agency.make.trip();
    const [{ token }] = await agency.signIn(1);
    const { id } = await agency.buyers.call<BookingDto>({
      method: 'POST',
      path: '/bookings',
      token,
      body: { departureId: departure.id, adults: 1 },
    });
    const fastClock = {
      NODE_OPTIONS: `--require ${JSON.stringify(join(__dirname, '../frame/fast-clock.js'))}`,
      CLOCK_AHEAD_MS: String(AHEAD_MS),
    };
    return agency.withNode(fastClock, async ({ url }) => {
      await sleep(TWO_SWEEPS_MS);
      const buyers = new Buyers(() => url);
      const { status, holdSecondsLeft } = await buyers.call<BookingDto>({
        path: `/bookings/${id}`,
        token,
      });
      assert.equal(status, 'held');
      assert.ok(await buyers.buy({ token, departureId: departure.id }));
      return `20 minutes fast, it left a hold alone, gave it ${holdSecondsLeft} s, and sold a trip`;
    });
  },
};
