import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { signedInSocket } from '../../backend/test/support/test-socket';
import type { Agency } from '../frame/agency';
import type { Drill } from '../frame/drill';
import { eventually } from '../frame/eventually';
import { underLoad } from '../frame/under-load';

/** One node confirms the booking, so at least one of the sockets hears of it through the database. */
async function expectEveryNodeToListen(agency: Agency): Promise<void> {
  const [{ token }] = await agency.signIn(1);
  const sockets = await Promise.all(
    agency.nodes.map(({ url }) => signedInSocket(url, token)),
  );
  const booking = await agency.buyers.buy({
    token,
    departureId: (await agency.make.trip()).departure.id,
  });
  for (const socket of sockets) {
    await eventually(async () =>
      assert.deepEqual(
        socket.all('notice.new').map(({ bookingId }) => bookingId),
        [booking?.id],
      ),
    );
    socket.raw.close();
  }
}

export const drill: Drill = {
  name: 'database restart under load',
  async run(stage) {
    const { agency, postgres, isShort } = stage;
    const restarts = isShort ? 1 : 5;
    const figures = await underLoad(stage, async () => {
      for (let count = 0; count < restarts; count++) {
        await sleep(1000);
        await postgres.restart(500);
        for (const { url } of agency.nodes)
          await eventually(async () =>
            assert.ok((await fetch(`${url}/ready`)).ok),
          );
      }
    });
    await expectEveryNodeToListen(agency);
    return `${restarts} crashed and restarted, ${figures}; both nodes listen again unaided`;
  },
};
