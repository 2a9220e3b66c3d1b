import {
  MINUTE_MS,
  PAYMENT_WEBHOOK_PATH,
  type BookingDto,
} from '@travel-booking/contract';
import { randomBytes, randomUUID } from 'node:crypto';
import { submitCheckout } from '../../test/support/booking-fixtures';
import { atOnce, startShop, type Shop } from '../../test/support/shop';
import type { TestPerson } from '../../test/support/test-app';
import { postWebhook, signWebhook } from '../sandbox/webhook-sender';

let shop: Shop;
let member: TestPerson;
let held: BookingDto;
let suiteId: string;

beforeAll(async () => {
  shop = await startShop();
});
beforeEach(async () => {
  member = await shop.app.signIn();
  const sale = await shop.make.trip();
  suiteId = (
    await shop.make.extraRoomPlan(sale, { rooms: 1, extraPerAdult: 8000 })
  ).id;
  held = await shop.book.holdBooking(member, {
    departureId: sale.departure.id,
  });
});
afterEach(async () => {
  shop.gateway.recover();
  await shop.wait(2);
  await shop.wait(2);
  expect(await shop.audit()).toEqual([]);
});
afterAll(() => shop.close());

const post = (action: string, body?: object) =>
  member.http.post(`/bookings/${held.id}/${action}`).send(body);
const pay = (totalYen = held.totalYen) => post('pay', { totalYen });
const openCheckout = () => shop.book.openCheckout(member, held);
const choose = (roomPlanId: string) =>
  member.http
    .patch(`/bookings/${held.id}`)
    .send({ options: { roomPlanId } })
    .expect(200);
const booking = () => shop.read(member, held);
const statuses = () => shop.charges(held).map(({ status }) => status);
const noticeKinds = async () =>
  (await shop.notices(member)).map(({ kind }) => kind);

/** The money is taken, and the server has not heard of it. */
async function payUnheard() {
  const withheld = shop.gateway.withholdWebhooks();
  await submitCheckout(await openCheckout(), 'paid');
  shop.gateway.recover();
  return withheld[0];
}

describe('paying', () => {
  it('confirms the booking, with an itinerary, a notice and an e-mail', async () => {
    const { body } = await pay().expect(200);
    expect(body.payment).toMatchObject({
      status: 'pending',
      amountYen: 48_600,
    });
    expect((await booking()).status).toBe('held');
    await submitCheckout(body.checkoutUrl, 'paid');
    const trip = await booking();
    expect(trip).toMatchObject({
      status: 'confirmed',
      holdExpiresAt: null,
      payment: { id: body.payment.id, status: 'paid' },
    });
    expect(trip.itinerary[0]).toMatchObject({
      kind: 'rail',
      serviceNumber: 'Nozomi 21',
    });
    expect(await noticeKinds()).toEqual(['booking_confirmed']);
    expect(await shop.app.mailTo(member.email)).toMatchObject([
      {
        subject: `Booking ${held.number} is confirmed`,
        text: expect.stringContaining('¥48,600'),
        attachments: [
          {
            filename: `trip-${held.number}.ics`,
            content: expect.stringContaining('Tokyo → Kyoto'),
          },
        ],
      },
    ]);
    await shop.wait(20);
    expect(await shop.seats(held.departureId)).toEqual({ held: 0, sold: 1 });
  });

  it('attaches no calendar file if the trip is cancelled before the e-mail leaves', async () => {
    await submitCheckout((await pay().expect(200)).body.checkoutUrl, 'paid');
    await member.http.post(`/bookings/${held.id}/cancel`).expect(200);
    const mails = await shop.app.mailTo(member.email);
    expect(mails.map(({ attachments }) => attachments)).toEqual([[], []]);
  });

  it('refuses a total that the server does not have, and a booking with no names', async () => {
    expect((await pay(1).expect(409)).body.code).toBe('total_changed');
    ({ body: held } = await member.http
      .post('/bookings')
      .send({ departureId: held.departureId, adults: 1, children: 0 }));
    expect((await pay().expect(409)).body.code).toBe('travellers_missing');
    expect(statuses()).toEqual([]);
  });

  it('returns only to an address of the app', async () => {
    const { totalYen } = held;
    await post('pay', {
      totalYen,
      returnUrl: 'https://elsewhere.example/',
    }).expect(400);
    const { body } = await post('pay', {
      totalYen,
      returnUrl: 'tabiji://booking',
    }).expect(200);
    expect(
      (await submitCheckout(body.checkoutUrl, 'paid')).headers.get('location'),
    ).toBe('tabiji://booking');
  });

  it('makes one charge of five taps on Pay, and of a retry after it is paid', async () => {
    const urls = await atOnce(5, openCheckout);
    await Promise.all(urls.map((url) => submitCheckout(url, 'paid')));
    expect((await pay().expect(200)).body).toMatchObject({
      payment: { status: 'paid' },
      checkoutUrl: null,
    });
    expect(statuses()).toEqual(['paid']);
  });

  it('keeps the hold when a card is declined, and takes another try', async () => {
    await submitCheckout(await openCheckout(), 'failed');
    expect(await booking()).toMatchObject({
      status: 'held',
      payment: { status: 'failed', failure: 'declined' },
    });
    await submitCheckout(await openCheckout(), 'paid');
    expect((await booking()).status).toBe('confirmed');
    expect(statuses()).toEqual(['declined', 'paid']);
  });

  it('ends an abandoned checkout with its hold', async () => {
    const url = await openCheckout();
    await shop.wait(15);
    expect((await submitCheckout(url, 'paid')).status).toBe(410);
    expect(await booking()).toMatchObject({
      status: 'cancelled',
      payment: { status: 'failed', failure: 'expired' },
    });
    expect((await pay().expect(409)).body.code).toBe('hold_expired');
  });

  it('voids the open checkout when the room changes', async () => {
    const oldPage = await openCheckout();
    await choose(suiteId);
    await shop.wait(0);
    expect((await submitCheckout(oldPage, 'paid')).status).toBe(410);
    expect(statuses()).toEqual(['voided']);
  });
});

describe('money that cannot be kept', () => {
  async function expectRefunded(reason: string) {
    await shop.wait(0);
    expect((await booking()).refunds).toMatchObject([
      { reason, amountYen: 48_600, status: 'succeeded' },
    ]);
    expect(await noticeKinds()).toContain('payment_refunded');
  }

  it('refunds a payment on the old page after a room upgrade, and does not confirm', async () => {
    const oldPage = await openCheckout();
    ({ body: held } = await choose(suiteId));
    await submitCheckout(oldPage, 'paid');
    expect((await booking()).status).toBe('held');
    await expectRefunded('old_total');
    await submitCheckout(await openCheckout(), 'paid');
    expect(await booking()).toMatchObject({
      status: 'confirmed',
      payment: { amountYen: 56_600 },
    });
  });

  it('refunds a payment that arrives after expiry, when the seats have gone to someone else', async () => {
    const late = await payUnheard();
    shop.app.clock.advance(15 * MINUTE_MS);
    await shop.book.paidBooking(await shop.app.signIn(), {
      departureId: held.departureId,
      adults: 5,
    });
    await shop.gateway.deliver(late);
    await expectRefunded('late');
    expect(await booking()).toMatchObject({
      status: 'cancelled',
      payment: { status: 'refunded' },
    });
    expect(await shop.seats(held.departureId)).toEqual({ held: 0, sold: 5 });
  });

  it('refunds a payment that arrives after cancellation', async () => {
    const late = await payUnheard();
    await post('cancel').expect(200);
    await shop.gateway.deliver(late);
    await expectRefunded('late');
  });

  it('keeps one of two payments, in whichever order they are heard of', async () => {
    const first = await payUnheard();
    await choose(suiteId);
    await choose(held.options.roomPlan!.id);
    const second = await payUnheard();
    await Promise.all([second, first].map(shop.gateway.deliver));
    expect((await booking()).status).toBe('confirmed');
    await expectRefunded('duplicate');
  });

  it('frees the seats once and refunds once when a cancel meets the payment', async () => {
    const paid = await payUnheard();
    await Promise.all([
      shop.gateway.deliver(paid),
      post('cancel').expect(200),
      post('cancel').expect(200),
    ]);
    await shop.wait(1);
    expect(await booking()).toMatchObject({
      status: 'cancelled',
      refunds: [{ amountYen: 48_600, status: 'succeeded' }],
    });
    expect(await shop.seats(held.departureId)).toEqual({ held: 0, sold: 0 });
  });
});

describe('a gateway that misbehaves', () => {
  it.each(['down', 'nonsense', 'lose-reply'] as const)(
    '%s: says so, keeps the hold, and charges once on a retry',
    async (fault) => {
      shop.gateway.onCall = () => fault;
      expect((await pay().expect(503)).body.code).toBe('gateway_unavailable');
      shop.gateway.recover();
      await submitCheckout(await openCheckout(), 'paid');
      expect((await booking()).status).toBe('confirmed');
      expect(statuses()).toEqual(['paid']);
    },
  );

  it('slow: holds up nothing else meanwhile, and is given up on', async () => {
    const reached = new Promise<void>((resolve) => {
      shop.gateway.onCall = () => {
        resolve();
        return 8500;
      };
    });
    const paying = pay().then(({ status }) => status);
    await reached;
    const changing = choose(suiteId).then(() => 'changed');
    expect(await Promise.race([paying, changing])).toBe('changed');
    expect(await paying).toBe(503);
  });

  it.each([
    ['by the job', () => shop.wait(1)],
    ['when the member comes back', () => post('check-payment').expect(200)],
    ['when Pay is tapped again', () => pay().expect(200)],
    ['when the member leaves the steps', () => post('release').expect(409)],
  ])('drops the webhook: the payment is found %s', async (_when, notice) => {
    await payUnheard();
    expect((await booking()).status).toBe('held');
    await notice();
    expect((await booking()).status).toBe('confirmed');
    expect(statuses()).toEqual(['paid']);
  });

  it('drops the webhook of a decline: Pay opens a new checkout', async () => {
    shop.gateway.withholdWebhooks();
    const declined = await openCheckout();
    await submitCheckout(declined, 'failed');
    expect(await openCheckout()).not.toBe(declined);
  });

  it('repeats a webhook: the booking is confirmed once', async () => {
    const paid = await payUnheard();
    expect(await atOnce(5, () => shop.gateway.deliver(paid))).toEqual(
      Array(5).fill(204),
    );
    expect(await noticeKinds()).toEqual(['booking_confirmed']);
    expect((await booking()).refunds).toEqual([]);
  });

  it('reorders webhooks: older news never undoes a payment', async () => {
    const withheld = shop.gateway.withholdWebhooks();
    await submitCheckout(await openCheckout(), 'failed');
    await submitCheckout(await openCheckout(), 'paid');
    const [declined, paid] = withheld;
    for (const news of [
      paid,
      declined,
      { ...paid, status: 'pending' as const },
    ])
      await shop.gateway.deliver(news);
    expect(await booking()).toMatchObject({
      status: 'confirmed',
      payment: { id: paid.id, status: 'paid' },
    });
  });

  it('fails a refund: it shows as pending, to agents too, until a retry succeeds', async () => {
    await submitCheckout(await openCheckout(), 'paid');
    shop.gateway.onCall = () => 'down';
    const { body } = await post('cancel').expect(200);
    expect(body).toMatchObject({
      status: 'cancelled',
      payment: { status: 'paid' },
      refunds: [{ status: 'pending' }],
    });
    shop.gateway.onCall = () => 'lose-reply';
    await shop.wait(1);
    const agent = await shop.app.signIn('agent');
    const { body: stuck } = await agent.http.get('/staff/refunds').expect(200);
    expect(stuck.items).toMatchObject([
      { bookingNumber: held.number, method: 'gateway', attempts: 2 },
    ]);
    await agent.http
      .post(`/staff/refunds/${stuck.items[0].id}/complete`)
      .expect(409);
    shop.gateway.recover();
    await shop.wait(1);
    expect(await booking()).toMatchObject({
      payment: { status: 'refunded' },
      refunds: [{ status: 'succeeded' }],
    });
    expect(Object.values(shop.charges(held)[0].refunds)).toEqual([48_600]);
  });
});

describe('webhooks', () => {
  it('refuses one that is unsigned, forged, altered or replayed, and changes nothing', async () => {
    const { payment } = (await pay()).body;
    const claim = {
      id: payment.id,
      ref: payment.gatewayRef,
      status: 'paid' as const,
      amountYen: held.totalYen,
    };
    const genuine = signWebhook(shop.gateway.secret, {
      ...claim,
      status: 'declined',
    });
    const attempts = [
      { headers: { 'Content-Type': 'application/json' }, body: genuine.body },
      signWebhook(`whsec_${randomBytes(32).toString('base64')}`, claim),
      { ...genuine, body: genuine.body.replaceAll('declined', 'paid') },
      signWebhook(
        shop.gateway.secret,
        claim,
        new Date(Date.now() - 6 * MINUTE_MS),
      ),
    ];
    for (const webhook of attempts)
      expect(
        await postWebhook(shop.app.url + PAYMENT_WEBHOOK_PATH, webhook),
      ).toBe(400);
    expect(await booking()).toMatchObject({
      status: 'held',
      payment: { status: 'pending' },
    });
  });

  it('answers 404 for a payment that it never made', async () => {
    expect(
      await shop.gateway.deliver({
        id: randomUUID(),
        ref: 'other',
        status: 'paid',
        amountYen: 1,
      }),
    ).toBe(404);
  });
});
