import assert from 'node:assert/strict';
import type { Order } from './buyers';
import type { Stage } from './drill';
import { eventually } from './eventually';

const BUYERS = 8;
const PLENTY = 1_000_000;

/** Keeps members booking, upgrading, changing and cancelling on one departure for as long as `fault` runs. */
export async function underLoad(
  { agency, random }: Stage,
  fault: () => Promise<void>,
): Promise<string> {
  const { make, buyers } = agency;
  const sale = await make.trip({
    departure: { seatsTotal: PLENTY, date: make.inDays(10) },
  });
  const green = await make.extraLeg(sale, 'outbound', {
    seats: PLENTY,
    extraPerAdult: 5000,
  });
  const suite = await make.extraRoomPlan(sale, {
    rooms: PLENTY,
    extraPerAdult: 8000,
  });
  const departureId = sale.departure.id;
  const retriesBefore = buyers.retries;
  let isOver = false;
  let bookings = 0;
  let changed = 0;

  async function keepBuying(): Promise<void> {
    while (!isOver) {
      // Those who vanish may leave live holds, so each booking is a new member's. The database may be down.
      const [{ token }] = await eventually(() => agency.signIn(1));
      const order: Order = {
        token,
        departureId,
        options: random.pick([
          {},
          { outboundLegId: green.id },
          { outboundLegId: green.id, roomPlanId: suite.id },
        ]),
        declinedOnce: random.fraction() < 0.2,
        then: random.pick(['check', 'change', 'cancel', 'vanish'] as const),
      };
      assert.ok(await buyers.buy(order));
      bookings++;
      if (order.then === 'change') changed++;
    }
  }

  await Promise.all([
    fault().finally(() => (isOver = true)),
    ...Array.from({ length: BUYERS }, keepBuying),
  ]);
  const [{ stored }] = await agency.query<{ stored: number }>(
    'select count(*) as stored from booking where departure_id = $1',
    [departureId],
  );
  assert.equal(stored, bookings, 'A repeated request made a second booking.');
  assert.ok(buyers.retries > retriesBefore, 'No request met the fault.');
  return `${bookings} bookings, ${changed} of them changed twice, ${buyers.retries - retriesBefore} requests repeated`;
}
