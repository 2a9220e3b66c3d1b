import { DAY_MS } from '@travel-booking/contract';
import { bookingFixtures } from '../../test/support/booking-fixtures';
import { startTestApp, type TestApp } from '../../test/support/test-app';
import { NoticesService } from '../notices/notices.service';

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp();
});
afterAll(() => app.close());

async function tablesHolding(pattern: string) {
  const tables = await app.db.query<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const holding = [];
  for (const { name } of tables) {
    if (
      await app.db.queryOne(
        `select 1 from "${name}" entry where entry::text ~* $1 limit 1`,
        [pattern],
      )
    )
      holding.push(name);
  }
  return holding;
}

test('erasure waits for the trip to end, then leaves sales figures and nothing that names the member', async () => {
  const [member, agent] = [
    await app.signIn('member', { email: 'zenigata@example.com' }),
    await app.signIn('agent'),
  ];
  await member.http.patch('/me').send({
    nameLatin: 'ZENIGATA KOICHI',
    nameLocal: '銭形',
    birthDate: '1971-10-24',
    phone: '090-1234-5678',
  });
  const booking = await bookingFixtures(app).paidBooking(member, {
    travellers: [{ nameLatin: 'ZENIGATA KOICHI', birthDate: '1971-10-24' }],
    options: { request: 'Zenigata is allergic to soba' },
  });
  const { itinerary } = (await member.http.get(`/bookings/${booking.id}`)).body;
  const read = await agent.http
    .post('/staff/barcodes')
    .send({ text: 'ZENIGATA', format: 'QR' });
  const ticket = {
    itineraryItemId: itinerary.find(({ kind }: any) => kind === 'rail').id,
    travellerId: booking.travellers[0].id,
    ticketNumber: 'ZENIGATA1',
    barcodeId: read.body.items[0].barcodeImageUrl.split('/').pop(),
  };
  await agent.http
    .post('/staff/tickets')
    .send({ bookingId: booking.id, tickets: [ticket] })
    .expect(201);
  await member.http
    .post(`/bookings/${booking.id}/messages`)
    .send({ body: 'Zenigata here', clientId: '1' })
    .expect(201);
  await agent.http
    .post(`/bookings/${booking.id}/messages`)
    .send({ body: 'Dear Mr Zenigata', clientId: '1' })
    .expect(201);
  await agent.http.post('/staff/notices').send({
    email: member.email,
    title: 'Mr Zenigata',
    body: 'Your hat is here, Mr Zenigata',
  });
  const personal = 'zenigata|銭形|1971-10-24|090-1234-5678';
  expect(await tablesHolding(personal)).toEqual(
    expect.arrayContaining([
      'account',
      'booking',
      'mail',
      'message',
      'ticket',
      'traveller',
    ]),
  );

  const erase = () =>
    agent.http.post(`/staff/deletion-requests/${member.id}/erase`);
  await erase().expect(404);
  await member.http.post('/me/deletion-request').expect(200);
  expect(
    (await agent.http.get('/staff/deletion-requests?q=銭形')).body.items,
  ).toMatchObject([{ id: member.id, tripsAhead: 1 }]);
  expect((await erase().expect(409)).body.code).toBe('trip_ahead');

  app.clock.advance(60 * DAY_MS);
  await app.runJobs();
  await erase().expect(204);
  await erase().expect(204);

  const reply = await agent.http
    .post(`/bookings/${booking.id}/messages`)
    .send({ body: 'Goodbye, Mr Zenigata', clientId: '2' });
  expect([reply.status, reply.body.code]).toEqual([409, 'member_erased']);
  const notice = await agent.http.post('/staff/notices').send({
    bookingNumber: booking.number,
    title: 'Mr Zenigata',
    body: 'Hello',
  });
  expect(notice.body.fields).toEqual({ bookingNumber: 'member_erased' });
  const text = { title: 'Mr Zenigata', body: 'Refunded' };
  await app.get(NoticesService).send({
    userId: member.id,
    kind: 'payment_refunded',
    text: { en: text, ja: text },
  });

  expect(await tablesHolding(personal)).toEqual([]);
  expect(await app.db.query('select id from barcode')).toEqual([]);
  expect((await member.http.get('/me').expect(401)).body).toMatchObject({
    code: 'session_revoked',
    fields: { session: 'erased' },
  });
  expect((await agent.http.get('/staff/deletion-requests')).body.items).toEqual(
    [],
  );
  expect(
    (await agent.http.get(`/staff/bookings/${booking.id}`).expect(200)).text,
  ).toContain(`"totalYen":${booking.totalYen}`);
  expect(await app.db.query('select amount_yen from payment')).toEqual([
    { amount_yen: booking.totalYen },
  ]);
});
