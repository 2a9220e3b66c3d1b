import {
  DAY_MS,
  feeAmount,
  MINUTE_MS,
  type ChangeDto,
  type GatewayPaymentDto,
} from '@travel-booking/contract';
import fc from 'fast-check';
import { submitCheckout } from '../../../test/support/booking-fixtures';
import { auditStock } from '../../../test/support/sales-audit';
import { startShop, type Shop } from '../../../test/support/shop';
import { Departure, ProductRoomPlan } from '../../catalog/entities';

let shop: Shop;
beforeAll(async () => {
  shop = await startShop();
});
afterAll(() => shop.close());

const WEIGHTS = {
  change: 12,
  changeUnheard: 5,
  changeTooLate: 3,
  quoteOnly: 3,
  confirmOld: 2,
  deliver: 4,
  cancelRun: 1,
  reinstateRun: 1,
  retimeRun: 3,
  cancel: 1,
  waive: 2,
  reprice: 2,
  lapse: 3,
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
  pick: fc.noBias(fc.nat(5)),
  variant: fc.noBias(fc.nat(59)),
});
// The steps of one round run at the same moment.
const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 2 }), {
  minLength: 14,
  maxLength: 20,
});

/** An app booking and a store booking on a scarce departure, and all that can befall them. */
async function newWorld() {
  const { app, make, book, gateway } = shop;
  gateway.recover();
  const sale = await make.trip({
    departure: { seatsTotal: 8, date: make.inDays(9) },
    product: { infantAgeLimit: 3, infantsPerAdult: 1, returnWithinDays: 1 },
  });
  const { id: departureId, date } = sale.departure;
  await app.db.em.nativeUpdate(
    ProductRoomPlan,
    { productId: sale.product.id },
    { amountsByGuests: [{ guests: 1, perAdult: 9001, perChild: 4000 }] },
  );
  const green = await make.extraLeg(sale, 'outbound', {
    seats: 4,
    extraPerAdult: 5001,
    extraPerChild: 2500,
  });
  const suite = await make.extraRoomPlan(sale, {
    rooms: 2,
    extraPerAdult: 8000,
    roomPlan: { sleeps: 3 },
  });
  const suiteAlone = await make.extraRoomPlan(sale, {
    extraPerAdult: 3000,
    roomPlan: { sleeps: 3, sameRoomAsId: suite.id, hasAllotment: true },
  });
  const [member, agent] = [await app.signIn(), await app.signIn('agent')];
  const bookings = [
    await book.paidBooking(member, { departureId, adults: 2, children: 1 }),
    await book.storeBooking(agent, member.email, { departureId, adults: 2 }),
  ];
  const webhooks: GatewayPaymentDto[] = gateway.withholdWebhooks();
  const quotes: { path: string; dueYen: number }[] = [];
  const tripOf = (pick: number) => shop.read(member, bookings[pick % 2]);
  const askerOf = (pick: number) => (pick > 3 ? agent : member);
  let people = 0;

  async function send(pick: number, path: string, body?: object) {
    const reply = await askerOf(pick).http.post(path).send(body);
    expect(reply.body.code ?? '').not.toMatch(
      /server_error|busy|already_exists|in_use|unavailable/,
    );
    return reply.ok ? reply.body : undefined;
  }

  async function quoteOnly(pick: number, variant: number) {
    const { id, travellers, cancelledLegs } = await tripOf(pick);
    const add = (daysOld: number) => ({
      addTravellers: [
        {
          nameLatin: `ABE ${'A'.repeat(++people)}`,
          birthDate: make.inDays(-daysOld),
        },
      ],
    });
    const remove = {
      removeTravellerIds: [travellers[variant % travellers.length].id],
    };
    const requests = [
      { options: { outboundLegId: green.id } },
      { options: { outboundLegId: sale.outboundLeg!.id } },
      { options: { roomPlanId: suite.id } },
      { options: { roomPlanId: suiteAlone.id } },
      {
        options: {
          roomPlanId: sale.roomPlan!.id,
          returnDaysLater: variant % 2,
        },
      },
      { options: { roomCount: 1 + (variant % 3) } },
      add(9000),
      add(variant % 2 ? 200 : 2500),
      remove,
      { ...remove, ...add(9000), options: { outboundLegId: green.id } },
      remove,
    ];
    const path = `/bookings/${id}/changes`;
    const quote: ChangeDto | undefined = await send(
      pick,
      path,
      requests[variant % requests.length],
    );
    if (!quote) return;
    // Changing first never makes cancelling cheaper. With a cancelled run, that is free anyway.
    const isFree =
      [...cancelledLegs, ...(await tripOf(pick)).cancelledLegs].length > 0;
    const fallYen = quote.feeYen - quote.dueYen;
    expect(quote.feeYen).toBeGreaterThanOrEqual(
      isFree ? 0 : feeAmount(fallYen, quote.feePercent),
    );
    quotes.push({ path: `${path}/${quote.id}/confirm`, dueYen: quote.dueYen });
    return quotes.at(-1);
  }

  async function confirm(pick: number, quote?: (typeof quotes)[number]) {
    const made =
      quote && (await send(pick, quote.path, { dueYen: quote.dueYen }));
    if (made?.checkoutUrl) await submitCheckout(made.checkoutUrl, 'paid');
  }

  const changeUnheard = async (pick: number, variant: number) =>
    confirm(pick, await quoteOnly(pick, variant));
  async function deliver(pick: number) {
    const webhook = webhooks.at(-1 - (pick % Math.min(webhooks.length, 3)));
    if (webhook) expect(await gateway.deliver(webhook)).toBe(204);
  }

  async function saveRun(pick: number, edit: object) {
    const { id } = [green, sale.outboundLeg!][pick % 2];
    const { ok, body } = await agent.http
      .put(`/staff/legs/${id}/runs/${date}`)
      .send(edit);
    if (!ok) expect(body.code).toBe('run_cancelled');
  }

  return {
    quoteOnly,
    changeUnheard,
    deliver,
    change: (pick, variant) =>
      changeUnheard(pick, variant).then(() => deliver(0)),
    async changeTooLate(pick, variant) {
      await changeUnheard(pick, variant);
      app.clock.advance(15 * MINUTE_MS);
      await deliver(0);
    },
    confirmOld: (pick, variant) => confirm(pick, quotes.at(-1 - (variant % 2))),
    cancelRun: (pick) => saveRun(pick, { status: 'cancelled' }),
    reinstateRun: (pick) => saveRun(pick, { status: 'running' }),
    retimeRun: (pick, variant) =>
      saveRun(pick, {
        departureTime: `09:${10 + (variant % 3)}`,
        arrivalTime: '11:40',
      }),
    cancel: (pick) => send(pick, `/bookings/${bookings[pick % 2].id}/cancel`),
    async waive(pick) {
      const { id, feesYen } = await tripOf(pick);
      await send(4, `/staff/bookings/${id}/waive-fee`, {
        feesYen,
        amountYen: Math.ceil(feesYen / 2),
      });
    },
    reprice: (_pick, variant) =>
      app.db.em.nativeUpdate(Departure, departureId, {
        pricePerAdult: 40_000 + 333 * variant,
      }),
    lapse: () => app.clock.advance(15 * MINUTE_MS),
    nextDay: () => app.clock.advance(DAY_MS),
  } satisfies Record<Action, (pick: number, variant: number) => unknown>;
}

/** Live trips whose leg or itinerary shows another time than their run has. */
const BEHIND_THEIR_RUN = `select booking.id from booking
  join leg on leg.id::text = outbound_leg ->> 'id'
  left join run on run.leg_id = leg.id and run.date::text = outbound_leg ->> 'date'
  left join itinerary_item item on item.booking_id = booking.id and item.leg_id = leg.id
  where status <> 'cancelled' and not coalesce(run.departure_time, leg.departure_time) = all (array[
    outbound_leg ->> 'departureTime', coalesce(to_char(item.starts_at at time zone item.start_zone, 'HH24:MI'), '')])`;

it('keeps stock and money in balance after every step of any history', async () => {
  const { db } = shop.app;
  await fc.assert(
    fc.asyncProperty(rounds, async (history) => {
      const world = await newWorld();
      for (const round of history) {
        await Promise.all(
          round.map(({ action, pick, variant }) =>
            world[action](pick, variant),
          ),
        );
        expect(
          await auditStock((sql, values) => db.query(sql, values)),
        ).toEqual([]);
      }
      shop.gateway.recover();
      await shop.wait(16);
      await shop.wait(1);
      await shop.wait(1);
      expect(await shop.audit()).toEqual([]);
      expect(await db.query(BEHIND_THEIR_RUN)).toEqual([]);
    }),
    {
      seed: Number(process.env.SEED ?? 7),
      numRuns: Number(process.env.RUNS ?? 10),
      endOnFailure: true,
    },
  );

  // The histories prove something only if they reach the hard cases.
  const reached = await db.query<{ outcome: string }>(
    `select reason as outcome from refund
     union select 'paid by ' || method from payment where change_id is not null and accepted
     union select 'refunded twice' from refund group by payment_id having count(*) > 1
     union select 'another price' from traveller where price_differences <> '{}'
     union select substring(title from 'New times|is cancelled|after all') from notice`,
  );
  expect(reached.map(({ outcome }) => outcome)).toEqual(
    expect.arrayContaining([
      'change',
      'waiver',
      'late',
      'cancellation',
      'paid by gateway',
      'paid by elsewhere',
      'refunded twice',
      'another price',
      'New times',
      'is cancelled',
    ]),
  );
}, 300_000);
