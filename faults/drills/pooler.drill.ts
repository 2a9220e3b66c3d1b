import assert from 'node:assert/strict';
import { Buyers } from '../frame/buyers';
import type { Drill } from '../frame/drill';
import { withPgBouncer } from '../frame/pgbouncer';

export const drill: Drill = {
  name: 'behind PgBouncer',
  async run({ agency, postgres, isShort }) {
    const people = await agency.signIn(isShort ? 10 : 200);
    const { departure } = await agency.make.trip({
      departure: { seatsTotal: people.length },
    });
    const behindPooler = (settings: string[]): Promise<unknown> =>
      withPgBouncer(postgres.url, settings, (port) =>
        agency.withNode(
          { DATABASE_URL: agency.databaseUrlVia(port) },
          async ({ url }) => {
            const buyers = new Buyers(() => url);
            const bookings = await Promise.all(
              people.map(({ token }) =>
                buyers.buy({ token, departureId: departure.id }),
              ),
            );
            assert.ok(bookings.every(Boolean));
          },
        ),
      );

    await behindPooler(['pool_mode = session']);
    for (const order of [0, 1])
      await assert.rejects(
        behindPooler([
          'pool_mode = transaction',
          `server_round_robin = ${order}`,
        ]),
        /Set its pool_mode to session/,
      );
    return `${people.length} bookings in session mode; in transaction mode the node refused to start and said why`;
  },
};
