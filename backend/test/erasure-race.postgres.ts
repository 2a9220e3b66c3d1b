import { setTimeout as sleep } from 'node:timers/promises';
import { BookingErasure } from '../src/bookings/booking-erasure';
import { BookingNotices } from '../src/checkout/notices/booking-notices';
import { UsersService } from '../src/users/users.service';
import { submitCheckout } from './support/booking-fixtures';
import { untilHoldingUpAnother } from './support/locks';
import { startShop, type Shop } from './support/shop';

/** Longer than PostgreSQL waits before it looks for a deadlock, so that the webhook is the one to lose. */
const PAUSE_MS = 1500;

let shop: Shop;
beforeAll(async () => {
  shop = await startShop();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => shop.close());

/** The erasure starts when the webhook has locked the booking, and before it writes the member's notice. */
async function eraseBesideLateWebhook() {
  const { app, book, gateway } = shop;
  const [member, agent] = [await app.signIn(), await app.signIn('agent')];
  const held = await book.holdBooking(member);
  gateway.recover();
  const withheld = gateway.withholdWebhooks();
  await submitCheckout(await book.openCheckout(member, held), 'paid');
  gateway.onCall = () => 'down';
  await member.http.post(`/bookings/${held.id}/release`).expect(200);
  await member.http.post('/me/deletion-request').expect(200);

  const notices = app.get(BookingNotices);
  const tell = notices.strayPayment.bind(notices);
  let reach = () => {};
  const reached = new Promise<void>((resolve) => (reach = resolve));
  jest
    .spyOn(notices, 'strayPayment')
    .mockImplementationOnce(async (...told) => {
      reach();
      await untilHoldingUpAnother(shop.app.db);
      await sleep(PAUSE_MS);
      return tell(...told);
    });
  const [webhook, erasure] = await Promise.all([
    gateway.deliver(withheld[0]),
    reached.then(() =>
      agent.http.post(`/staff/deletion-requests/${member.id}/erase`),
    ),
  ]);
  return {
    webhook,
    erasure: erasure.body.code,
    again: () => gateway.deliver(withheld[0]),
  };
}

it('records the late payment first, and the erasure then waits for its refund', async () => {
  expect(await eraseBesideLateWebhook()).toMatchObject({
    webhook: 204,
    erasure: 'refund_owed',
  });
});

it('would deadlock if the account were locked first, and then asks the gateway to try again (the control)', async () => {
  jest.spyOn(shop.app.get(BookingErasure), 'lockAll').mockResolvedValue();
  const { webhook, again } = await eraseBesideLateWebhook();
  expect([webhook, await again()]).toEqual([503, 204]);
});

describe('a store sale during the erasure of its address', () => {
  /** Gives whose the sale is. It starts when the erasure has made its checks. */
  async function sellBesideErasure() {
    const { app, book, make } = shop;
    const [member, agent] = [await app.signIn(), await app.signIn('agent')];
    const { departure } = await make.trip();
    await member.http.post('/me/deletion-request').expect(200);
    const users = app.get(UsersService);
    const anonymise = users.anonymise.bind(users);
    let reach = () => {};
    const reached = new Promise<void>((resolve) => (reach = resolve));
    jest.spyOn(users, 'anonymise').mockImplementationOnce(async (id) => {
      reach();
      await untilHoldingUpAnother(shop.app.db);
      return anonymise(id);
    });
    const [sale] = await Promise.all([
      reached.then(() =>
        book.storeBooking(agent, member.email, { departureId: departure.id }),
      ),
      agent.http
        .post(`/staff/deletion-requests/${member.id}/erase`)
        .expect(204),
    ]);
    return sale.userId === member.id ? 'the erased account' : 'a new account';
  }

  it('goes to a new account', async () => {
    expect(await sellBesideErasure()).toBe('a new account');
  });

  it('would put names on the erased one if the address were read with no lock (the control)', async () => {
    const users = shop.app.get(UsersService);
    const findOrCreate = users.findOrCreateByEmail.bind(users);
    jest
      .spyOn(users, 'findOrCreateByEmail')
      .mockImplementation(
        async (email) =>
          (await users.findByEmail(email)) ?? findOrCreate(email),
      );
    expect(await sellBesideErasure()).toBe('the erased account');
  });
});
