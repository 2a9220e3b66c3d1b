import assert from 'node:assert/strict';
import { Buyers } from '../frame/buyers';
import type { Agency } from '../frame/agency';
import type { Drill } from '../frame/drill';
import { eventually } from '../frame/eventually';
import type { ProductProcess } from '../frame/product-process';
import { secondsTaken } from '../frame/timed';

const WAITING_BUYERS = 12;
const SOONER_THAN_ANY_TIME_OUT = 5;

async function sessionsThat(agency: Agency, are: string): Promise<number> {
  const rows = await agency.query(
    `select from pg_stat_activity where datname = current_database() and ${are}`,
  );
  return rows.length;
}

/** A sale waits for the drill's own lock, and gets it when its node can no longer commit. */
async function freezeInSale(
  agency: Agency,
  node: ProductProcess,
  departureId: string,
): Promise<{ sale: Promise<unknown> }> {
  const [{ token }] = await agency.signIn(1);
  const buyers = new Buyers(() => node.url);
  const { id } = await buyers.call<{ id: string }>({
    method: 'POST',
    path: '/bookings',
    token,
    body: { departureId, adults: 1 },
  });
  return agency.db.transaction(async () => {
    await agency.query('select from departure where id = $1 for update', [
      departureId,
    ]);
    const path = `/bookings/${id}/release`;
    const sale = buyers.call({ method: 'POST', path, token });
    await eventually(async () => {
      await agency.query('select pg_stat_clear_snapshot()');
      assert.ok(await sessionsThat(agency, `wait_event_type = 'Lock'`));
    }, 20);
    process.kill(node.pid, 'SIGSTOP');
    return { sale };
  });
}

export const drill: Drill = {
  name: 'node frozen in a sale',
  async run({ agency }) {
    const [frozen, awake] = agency.nodes;
    const { departure } = await agency.make.trip({
      departure: { seatsTotal: 100 },
    });
    const other = await agency.make.trip();
    const [bystander, ...people] = await agency.signIn(WAITING_BUYERS + 1);
    const buyers = new Buyers(() => awake.url);
    const hold = (token: string, departureId: string): Promise<unknown> =>
      buyers.call({
        method: 'POST',
        path: '/bookings',
        token,
        body: { departureId, adults: 1 },
      });

    const { sale } = await freezeInSale(agency, frozen, departure.id);
    try {
      let served = 0;
      const holding = secondsTaken(() =>
        Promise.all(
          people.map(({ token }) =>
            hold(token, departure.id).then(() => served++),
          ),
        ),
      );
      await eventually(async () =>
        assert.ok((await sessionsThat(agency, `wait_event_type = 'Lock'`)) > 1),
      );
      const othersTook = await secondsTaken(async () => {
        await buyers.call({ path: `/products?productId=${other.product.id}` });
        await hold(bystander.token, other.departure.id);
      });
      assert.equal(served, 0, 'Other work waited for the frozen sale.');
      assert.ok(
        othersTook < SOONER_THAN_ANY_TIME_OUT,
        `It took ${othersTook} s.`,
      );
      return `a search and another departure's hold took ${othersTook} s meanwhile; all ${WAITING_BUYERS} waiting holds were served after ${await holding} s, with the node still frozen`;
    } finally {
      process.kill(frozen.pid, 'SIGCONT');
      await sale;
    }
  },
};
