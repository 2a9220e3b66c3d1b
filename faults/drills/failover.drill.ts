import assert from 'node:assert/strict';
import { signedInSocket } from '../../backend/test/support/test-socket';
import { Buyers } from '../frame/buyers';
import type { Drill } from '../frame/drill';
import { eventually } from '../frame/eventually';
import { startRelay } from '../frame/relay';
import { secondsTaken } from '../frame/timed';

const MAX_RECOVERY_SECONDS = 30;

export const drill: Drill = {
  name: 'database failover',
  async run({ agency, postgres, isShort }) {
    const relay = await startRelay(Number(new URL(postgres.url).port));
    const DATABASE_URL = agency.databaseUrlVia(relay.port);
    const { departure } = await agency.make.trip();
    const [{ token }] = await agency.signIn(1);
    const setReadOnly = async (isOn: boolean): Promise<void> => {
      await agency.query(
        `alter system set default_transaction_read_only = ${isOn}`,
      );
      await agency.query('select pg_reload_conf()');
    };

    return agency
      .withNode({ DATABASE_URL }, async ({ url }) => {
        const buyers = new Buyers(() => url);
        const readiness = (status: number): Promise<void> =>
          eventually(async () =>
            assert.equal((await fetch(`${url}/ready`)).status, status),
          );
        const fillPool = (): Promise<unknown> =>
          Promise.all(
            Array.from({ length: 30 }, () =>
              buyers.call({ path: '/me', token }),
            ),
          );

        const recoverFrom = async (fault: () => void): Promise<number> => {
          await fillPool();
          const oldSocket = await signedInSocket(url, token);
          fault();
          const seconds = await secondsTaken(async () => {
            await fillPool();
            await readiness(200);
            // Its app reconnects, and fetches the events that it has missed.
            await oldSocket.closed;
          });
          assert.ok(seconds < MAX_RECOVERY_SECONDS, `It took ${seconds} s.`);
          return seconds;
        };

        let recovery = await recoverFrom(relay.silence);
        if (!isShort) {
          const withoutListener = await recoverFrom(() => {
            relay.silence();
            relay.cutListeners();
          });
          recovery = Math.max(recovery, withoutListener);
        }

        await setReadOnly(true);
        await readiness(503).finally(() => setReadOnly(false));
        await readiness(200);
        assert.ok(await buyers.buy({ token, departureId: departure.id }));
        return `serving again ${recovery} s after every connection went silent; not ready while the database was read-only`;
      })
      .finally(relay.close);
  },
};
