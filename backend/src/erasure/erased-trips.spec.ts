import { MINUTE_MS } from '@travel-booking/contract';
import { startShop, type Shop } from '../../test/support/shop';
import type { TestPerson } from '../../test/support/test-app';

let shop: Shop;
let agent: TestPerson;
beforeAll(async () => {
  shop = await startShop();
  agent = await shop.app.signIn('agent');
});
afterAll(() => shop.close());

const travellers = [{ nameLatin: 'ZENIGATA KOICHI', birthDate: '1971-10-24' }];

it('keeps no name in a history or an open quote, and takes none again', async () => {
  const member = await shop.app.signIn();
  const { id, endsAt } = await shop.book.paidBooking(member, { travellers });
  await agent.http
    .patch(
      `/bookings/${id}/travellers/${(await shop.read(member, { id })).travellers[0].id}`,
    )
    .send({ nameLatin: 'ZENIGATA KOUICHI' })
    .expect(200);
  await member.http.post('/me/deletion-request').expect(200);
  shop.app.clock.set(
    new Date(Date.parse(endsAt) - 5 * MINUTE_MS).toISOString(),
  );
  await agent.http
    .post(`/bookings/${id}/changes`)
    .send({ addTravellers: [{ ...travellers[0], nameLatin: 'ZENIGATA MIO' }] })
    .expect(201);
  await shop.wait(6);
  await agent.http
    .post(`/staff/deletion-requests/${member.id}/erase`)
    .expect(204);

  expect(
    await shop.app.db.query(
      `select id from booking where booking::text ~* 'zenigata'`,
    ),
  ).toEqual([]);
  expect(await shop.audit()).toEqual([]);
  const { version } = (await agent.http.get(`/staff/itineraries/${id}`)).body;
  const saved = await agent.http.put(`/staff/itineraries/${id}`).send({
    version,
    items: [
      {
        kind: 'activity',
        title: 'Tea for Mr Zenigata',
        startDate: shop.make.inDays(0),
        startTime: '10:00',
      },
    ],
    contacts: [],
  });
  expect(saved.body).toMatchObject({ code: 'member_erased' });
});

it('leaves no notice of a store booking with the stranger whose address was typed', async () => {
  const [member, stranger] = [await shop.app.signIn(), await shop.app.signIn()];
  const own = await shop.book.paidBooking(stranger);
  const { id } = await shop.book.storeBooking(agent, stranger.email, {
    travellers,
  });
  expect(await shop.notices(stranger)).toHaveLength(2);
  await agent.http
    .patch(`/staff/bookings/${id}`)
    .send({ email: member.email })
    .expect(200);
  expect(await shop.notices(stranger)).toMatchObject([{ bookingId: own.id }]);
});
