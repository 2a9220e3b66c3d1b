import { addDays } from '@travel-booking/contract';
import assert from 'node:assert/strict';
import type { CatalogFixtures } from '../../backend/test/support/catalog-fixtures';
import type { Drill } from '../frame/drill';

const BUYERS = 1000;
const ROOMS = 9;

/** The inn runs out first on one date, and the train on the other. */
const DATES = [
  { inDays: 40, trainSeats: 12 },
  { inDays: 50, trainSeats: 7 },
];

/** The ids of each date's departures: three products, each with a plan of its own for the inn's one kind of room. */
async function stockThreeProducts(make: CatalogFixtures): Promise<string[][]> {
  const { id: accommodationId } = await make.accommodation();
  const room = await make.roomPlan(accommodationId, { hasAllotment: true });
  const train = await make.leg({ hasAllotment: true });
  const departureIds: string[][] = DATES.map(() => []);
  for (const meals of ['room_only', 'breakfast', 'half_board'] as const) {
    const product = await make.product({ accommodationId });
    const plan = await make.roomPlan(accommodationId, {
      meals,
      sameRoomAsId: room.id,
      hasAllotment: true,
    });
    await make.offerRoomPlan(product, plan.id, { isDefault: true });
    await make.offerLeg(product, train.id, 'outbound', { isDefault: true });
    for (const [index, { inDays }] of DATES.entries()) {
      const { id } = await make.departure(product.id, {
        date: make.inDays(inDays),
        seatsTotal: BUYERS,
      });
      departureIds[index].push(id);
    }
  }
  for (const { inDays, trainSeats } of DATES) {
    const date = make.inDays(inDays);
    await make.legAllotment(train.id, date, trainSeats);
    for (const night of [0, 1])
      await make.roomAllotment(room.id, addDays(date, night), ROOMS);
  }
  return departureIds;
}

export const drill: Drill = {
  name: 'three products, one inn and one train',
  async run({ agency, random }) {
    const departureIds = await stockThreeProducts(agency.make);
    const members = await agency.signIn(BUYERS);
    const bought = await Promise.all(
      members.map(({ token }) =>
        agency.buyers.buy({
          token,
          departureId: random.pick(departureIds.flat()),
        }),
      ),
    );
    const sold = departureIds.map(
      (ids) =>
        bought.filter((booking) => booking && ids.includes(booking.departureId))
          .length,
    );
    assert.deepEqual(
      sold,
      DATES.map(({ trainSeats }) => Math.min(ROOMS, trainSeats)),
    );
    return `${BUYERS} buyers on two nodes bought ${sold[0]} of ${ROOMS} rooms on one date, and ${sold[1]} of ${DATES[1].trainSeats} train seats on the other`;
  },
};
