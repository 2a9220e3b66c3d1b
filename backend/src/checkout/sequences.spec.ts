import {
  DAY_MS,
  MINUTE_MS,
  type BookingDto,
  type GatewayPaymentDto,
} from '@travel-booking/contract';
import fc from 'fast-check';
import { submitCheckout } from '../../test/support/booking-fixtures';
import { startShop, type Shop } from '../../test/support/shop';
import type { TestPerson } from '../../test/support/test-app';
import { Departure } from '../catalog/entities';

let shop: Shop;
beforeAll(async () => {
  shop = await startShop();
});
afterAll(() => shop.close());

const WEIGHTS = {
  hold: 5,
  change: 5,
  pay: 2,
  submit: 2,
  payUnheard: 4,
  payInFull: 3,
  decline: 1,
  deliver: 3,
  expire: 2,
  cancel: 3,
  release: 1,
  holdAgain: 1,
  jobs: 1,
  toggleGateway: 1,
  nextDay: 1,
};
type Action = keyof typeof WEIGHTS;

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as Action),
      weight,
    })),
  ),
  pick: fc.nat(5),
  variant: fc.nat(11),
});
// The steps of one round run at the same moment.
const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), {
  minLength: 15,
  maxLength: 25,
});

/** A scarce departure, two members, and every action that they, the gateway and time can take. */
async function newWorld() {
  const { app, make, book, gateway } = shop;
  const sale = await make.trip({
    departure: { seatsTotal: 9, date: make.inDays(9) },
  });
  const green = await make.extraLeg(sale, 'outbound', {
    seats: 3,
    extraPerAdult: 5001,
    extraPerChild: 2500,
  });
  const suite = await make.extraRoomPlan(sale, {
    rooms: 2,
    extraPerAdult: 8000,
  });
  const choices = [
    { outboundLegId: green.id },
    { roomPlanId: suite.id },
    { outboundLegId: sale.outboundLeg!.id },
    { roomPlanId: sale.roomPlan!.id },
  ];
  const members = [await app.signIn(), await app.signIn()];
  const bookings: { owner: TestPerson; latest: BookingDto }[] = [];
  const pages: string[] = [];
  const webhooks: GatewayPaymentDto[] = gateway.withholdWebhooks();
  const recent = <Item>(items: Item[], pick: number) =>
    items.at(-1 - (pick % Math.min(items.length, 3)));

  async function call(
    pick: number,
    send: (
      entry: (typeof bookings)[number],
      path: string,
    ) => PromiseLike<{
      status: number;
      body: BookingDto & { code: string; checkoutUrl: string };
    }>,
  ) {
    const entry = recent(bookings, pick);
    if (!entry) return;
    const { status, body } = await send(entry, `/bookings/${entry.latest.id}`);
    if (status >= 300)
      expect(body.code).not.toMatch(/server_error|busy|already_exists/);
    else if (body.checkoutUrl) pages.push(body.checkoutUrl);
    else if (status === 201)
      bookings.push({ owner: entry.owner, latest: body });
    else if (body.number) entry.latest = body;
  }

  const finish = (pick: number, outcome: 'paid' | 'failed') =>
    pages.length && submitCheckout(recent(pages, pick)!, outcome);

  const pay = (pick: number) =>
    call(pick, ({ owner, latest }, path) =>
      owner.http.post(`${path}/pay`).send({ totalYen: latest.totalYen }),
    );
  const payUnheard = (pick: number) => pay(pick).then(() => finish(0, 'paid'));
  const deliver = async (pick: number) =>
    webhooks.length &&
    expect(await gateway.deliver(recent(webhooks, pick)!)).toBe(204);

  return {
    pay,
    payUnheard,
    payInFull: (pick) => payUnheard(pick).then(() => deliver(0)),
    deliver,
    async hold(pick, variant) {
      const owner = members[pick % 2];
      const party = {
        adults: 1 + (variant % 2),
        children: variant % 3 === 0 ? 1 : 0,
      };
      const { status, body } = await owner.http
        .post('/bookings')
        .send({ departureId: sale.departure.id, ...party });
      if (status !== 201)
        return expect(body.code).toMatch(/sold_out|too_many_holds/);
      await owner.http
        .patch(`/bookings/${body.id}`)
        .send({ travellers: book.travellersFor(party.adults, party.children) });
      bookings.push({ owner, latest: body });
    },
    change: (pick, variant) =>
      call(pick, ({ owner }, path) =>
        owner.http.patch(path).send({ options: choices[variant % 4] }),
      ),
    cancel: (pick) =>
      call(pick, ({ owner }, path) => owner.http.post(`${path}/cancel`)),
    release: (pick) =>
      call(pick, ({ owner }, path) => owner.http.post(`${path}/release`)),
    holdAgain: (pick) =>
      call(pick, ({ owner }, path) => owner.http.post(`${path}/hold-again`)),
    submit: (pick) => finish(pick, 'paid'),
    decline: (pick) => finish(pick, 'failed'),
    expire: () => app.clock.advance(8 * MINUTE_MS),
    nextDay: () => app.clock.advance(DAY_MS),
    jobs: () => app.runJobs(),
    toggleGateway: (pick) =>
      (gateway.onCall = () =>
        (['down', 'lose-reply'] as const)[pick] ?? 'none'),
  } satisfies Record<Action, (pick: number, variant: number) => unknown>;
}

it('keeps seats equal to live bookings, and money kept equal to money owed, through any sequence', async () => {
  await fc.assert(
    fc.asyncProperty(rounds, async (sequence) => {
      const world = await newWorld();
      for (const round of sequence)
        await Promise.all(
          round.map(({ action, pick, variant }) =>
            world[action](pick, variant),
          ),
        );
      shop.gateway.recover();
      await shop.wait(1);
      await shop.wait(5);
      expect(await shop.audit()).toEqual([]);
    }),
    {
      seed: Number(process.env.SEED ?? 7),
      numRuns: Number(process.env.RUNS ?? 25),
      endOnFailure: true,
    },
  );

  // The sequences prove something only if they reach the hard cases.
  const reached = await shop.app.db.query<{ outcome: string }>(
    `select reason as outcome from refund union select cancel_reason from booking union select 'fee' from booking where cancellation_fee_yen > 0`,
  );
  expect(reached.map(({ outcome }) => outcome)).toEqual(
    expect.arrayContaining([
      'cancellation',
      'late',
      'expired',
      'released',
      'fee',
    ]),
  );
}, 300_000);

it('has an audit that notices a lost seat and a lost refund', async () => {
  const { departureId, payment } = await shop.book.paidBooking(
    await shop.app.signIn(),
  );
  await shop.app.db.em.nativeUpdate(Departure, departureId, { seatsSold: 0 });
  shop.gateway.ledger.save({
    ...shop.gateway.ledger.find(payment!.id)!,
    refunds: { unknown: 1 },
  });
  expect((await shop.audit()).map((problem) => problem.split(':')[0])).toEqual([
    'seats differ from bookings',
    "a payment differs from the gateway's ledger",
    'money paid less refunded is not what is owed',
  ]);
});
