import { MINUTE_MS, type BookingDto } from '@travel-booking/contract';
import { submitCheckout } from '../../test/support/booking-fixtures';
import { startShop, type Shop } from '../../test/support/shop';
import type { TestPerson } from '../../test/support/test-app';
import { Departure } from '../catalog/entities';

let shop: Shop;
let member: TestPerson;
let agent: TestPerson;

beforeAll(async () => {
  shop = await startShop();
  agent = await shop.app.signIn('agent');
});
beforeEach(async () => {
  member = await shop.app.signIn();
});
afterEach(async () => {
  shop.gateway.recover();
  await shop.wait(2);
  expect(await shop.audit()).toEqual([]);
});
afterAll(() => shop.close());

const post = ({ id }: BookingDto, action: string, body?: object) =>
  member.http.post(`/bookings/${id}/${action}`).send(body);
const agentCancel = ({ id }: BookingDto, body: object) =>
  agent.http.post(`/staff/bookings/${id}/cancel`).send(body);
const departureIn = async (days: number) =>
  (await shop.make.trip({ departure: { date: shop.make.inDays(days) } }))
    .departure.id;

async function paidUnheard(): Promise<BookingDto> {
  const held = await shop.book.holdBooking(member);
  const page = await shop.book.openCheckout(member, held);
  shop.app.clock.advance(61_000);
  shop.gateway.withholdWebhooks();
  await submitCheckout(page, 'paid');
  return held;
}

describe('money is never lost track of', () => {
  it('follows an acknowledged payment past a proxy’s 404, and refunds it', async () => {
    const held = await paidUnheard();
    shop.gateway.onCall = () => 'not-found';
    await post(held, 'release').expect(200);
    await shop.wait(1);
    shop.gateway.recover();
    await shop.wait(1);
    await shop.wait(0);
    expect((await shop.read(member, held)).refunds).toMatchObject([
      { reason: 'late', amountYen: 48_600, status: 'succeeded' },
    ]);
  });

  it('says that a payment is being checked after the hold has ended, then how it ended', async () => {
    const held = await paidUnheard();
    shop.gateway.onCall = () => 'down';
    await shop.wait(15);
    expect((await post(held, 'check-payment')).body).toMatchObject({
      status: 'cancelled',
      checkingPayment: true,
    });
    shop.gateway.recover();
    expect((await post(held, 'check-payment')).body).toMatchObject({
      checkingPayment: false,
      refunds: [{ reason: 'late' }],
    });
  });

  it('takes a plain OK as a refund made, and says how much of the payment it was', async () => {
    const booking = await shop.book.paidBooking(member, {
      departureId: await departureIn(10),
    });
    shop.gateway.onCall = () => 'plain-ok';
    expect((await post(booking, 'cancel')).body).toMatchObject({
      payment: { amountYen: 48_600, refundedYen: 38_880 },
      refunds: [{ status: 'succeeded' }],
    });
  });

  it('does not take a maintenance page for a refund made', async () => {
    const booking = await shop.book.paidBooking(member, {
      departureId: await departureIn(10),
    });
    shop.gateway.onCall = () => 'nonsense';
    expect((await post(booking, 'cancel')).body.refunds).toMatchObject([
      { status: 'pending' },
    ]);
    shop.gateway.recover();
    await shop.wait(1);
    expect(
      (await member.http.get(`/bookings/${booking.id}`)).body.refunds,
    ).toMatchObject([{ status: 'succeeded' }]);
  });

  it('voids a checkout for another amount instead of handing it over', async () => {
    const held = await shop.book.holdBooking(member);
    shop.gateway.onCall = () => 'other-amount';
    await post(held, 'pay', { totalYen: held.totalYen }).expect(503);
    shop.gateway.recover();
    await shop.wait(0);
    await submitCheckout(await shop.book.openCheckout(member, held), 'paid');
    expect(shop.charges(held)).toMatchObject([
      { status: 'voided' },
      { status: 'paid', amountYen: 48_600 },
    ]);
  });

  it('refunds once when a trip is cancelled again after a restore', async () => {
    const booking = await shop.book.paidBooking(member, {
      departureId: await departureIn(1),
    });
    const restore = await shop.backUp();
    const { body: first } = await post(booking, 'cancel').expect(200);
    await restore();
    expect((await shop.read(member, booking)).status).toBe('confirmed');
    const { body: second } = await post(booking, 'cancel').expect(200);
    expect(second.refunds).toMatchObject([
      { id: first.refunds[0].id, status: 'succeeded' },
    ]);
    expect(Object.values(shop.charges(booking)[0].refunds)).toEqual([29_160]);
  });

  it('deducts a store refund from the receipt only once it is made, by one agent', async () => {
    const booking = await shop.book.storeBooking(agent, member.email, {
      departureId: await departureIn(10),
    });
    const receipt = async () =>
      (await member.http.get(`/bookings/${booking.id}/receipt`)).body.content;
    const { refunds } = (await post(booking, 'cancel')).body;
    expect(await receipt()).toMatch(/¥48,600-[^]*未返金[^]*¥38,880/);

    const complete = (person: TestPerson) =>
      person.http.post(`/staff/refunds/${refunds[0].id}/complete`);
    await complete(agent).expect(200);
    await complete(agent).expect(200);
    const { body } = await complete(await shop.app.signIn('agent')).expect(409);
    expect(body.code).toBe('refund_already_made');
    expect(await receipt()).toContain('¥9,720-');
    expect(await receipt()).not.toContain('未返金');
  });
});

describe('an action on stale facts', () => {
  it('refuses to waive the fee of a trip that the member has cancelled meanwhile', async () => {
    const booking = await shop.book.paidBooking(member, {
      departureId: await departureIn(10),
    });
    await post(booking, 'cancel', { feeYen: 9720 }).expect(200);
    await post(booking, 'cancel', { feeYen: 9720 }).expect(200);
    const { body } = await agentCancel(booking, { waiveFee: true }).expect(409);
    expect(body.code).toBe('already_cancelled');
  });

  it('waives part of a fee once, however often it is sent', async () => {
    const booking = await shop.book.paidBooking(member, {
      departureId: await departureIn(10),
    });
    await agentCancel(booking, { waiveYen: 9721 }).expect(400);
    const request = { feeYen: 9720, waiveYen: 720 };
    await agentCancel(booking, request).expect(200);
    expect(
      (await agentCancel(booking, request).expect(200)).body,
    ).toMatchObject({
      cancellation: { feeYen: 9000 },
      refunds: [{ amountYen: 39_600 }],
    });
  });

  it('refuses to cancel as unpaid a hold that has been paid meanwhile', async () => {
    const booking = await shop.book.paidBooking(member);
    const { body } = await agentCancel(booking, { paidYen: 0, feeYen: 0 });
    expect(body.code).toBe('booking_changed');
    expect((await shop.read(member, booking)).status).toBe('confirmed');
  });

  it('holds nothing when the price has risen since it was shown', async () => {
    const departureId = await departureIn(30);
    await shop.app.db.em.nativeUpdate(Departure, departureId, {
      pricePerAdult: 50_000,
    });
    const { body } = await member.http
      .post('/bookings')
      .send({ departureId, adults: 2, totalYen: 97_200 })
      .expect(409);
    expect(body).toMatchObject({
      code: 'total_changed',
      fields: { totalYen: 'now:100000' },
    });
    expect(await shop.seats(departureId)).toEqual({ held: 0, sold: 0 });
  });
});

it('refuses two adults who are one baby, naming each', async () => {
  const held = await shop.book.holdBooking(member, { adults: 2 });
  const baby = { nameLatin: 'ABE TARO', birthDate: shop.make.inDays(-30) };
  const { body } = await member.http
    .patch(`/bookings/${held.id}`)
    .send({ travellers: [baby, baby] })
    .expect(400);
  expect(body.fields).toEqual({
    'travellers.0.birthDate': 'adult_too_young',
    'travellers.1.birthDate': 'adult_too_young',
    'travellers.1.nameLatin': 'same_person',
  });
});

it('lets an agent, and no member, book today’s departure', async () => {
  const departureId = await departureIn(1);
  shop.app.clock.set(`${shop.make.inDays(1)}T07:00:00+09:00`);
  await member.http
    .post('/bookings')
    .send({ departureId, adults: 1 })
    .expect(409);
  await shop.book.storeBooking(agent, member.email, { departureId });
  shop.app.clock.advance(24 * 60 * MINUTE_MS);
  await expect(
    shop.book.storeBooking(agent, member.email, { departureId }),
  ).rejects.toThrow('409');
});
