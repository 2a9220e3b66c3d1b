import assert from 'node:assert/strict';
import type { Database } from '../../backend/src/database/database';
import type { Drill } from '../frame/drill';

const BUYERS = 1000;
const SEATS = 50;

/** The same race in transactions that check and then write, with no condition on the update and no constraint. */
async function sellUnguarded(db: Database): Promise<number> {
  await db.query(
    `create table unguarded as select ${SEATS} as total, 0 as sold`,
  );
  const buy = (): Promise<void> =>
    db.transaction(async () => {
      if (await db.queryOne('select from unguarded where sold < total'))
        await db.query('update unguarded set sold = sold + 1');
    });
  await Promise.all(Array.from({ length: BUYERS }, buy));
  const [{ sold }] = await db.query<{ sold: number }>(
    'delete from unguarded returning sold',
  );
  return sold;
}

export const drill: Drill = {
  name: 'race for the last seats',
  async run({ agency }) {
    const { departure } = await agency.make.trip({
      departure: { seatsTotal: SEATS },
    });
    const members = await agency.signIn(BUYERS);
    const bought = await Promise.all(
      members.map(({ token }) =>
        agency.buyers.buy({ token, departureId: departure.id }),
      ),
    );
    const { seatsSold, seatsHeld } = await agency.make.reloadDeparture(
      departure.id,
    );
    assert.deepEqual(
      { winners: bought.filter(Boolean).length, seatsSold, seatsHeld },
      { winners: SEATS, seatsSold: SEATS, seatsHeld: 0 },
    );

    const soldUnguarded = await sellUnguarded(agency.db);
    assert.ok(
      soldUnguarded > SEATS,
      'The control did not oversell, so the race proves nothing.',
    );
    return `${BUYERS} buyers on two nodes bought ${seatsSold} of ${SEATS} seats; without the guard, ${soldUnguarded}`;
  },
};
