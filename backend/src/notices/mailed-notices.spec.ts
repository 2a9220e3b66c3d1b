import { DAY_MS, MINUTE_MS } from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { bookingFixtures } from '../../test/support/booking-fixtures';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../test/support/test-app';

let app: TestApp;
let agent: TestPerson;
beforeAll(async () => {
  app = await startTestApp();
  agent = await app.signIn('agent');
});
afterAll(() => app.close());

async function trip() {
  const member = await app.signIn();
  const contact = `${randomUUID()}@example.com`;
  const booking = await bookingFixtures(app).paidBooking(member);
  await app.db.query('update booking set contact_email = $2 where id = $1', [
    booking.id,
    contact,
  ]);
  return {
    member,
    booking,
    mails: async (words: string) =>
      (await app.mailTo(contact)).filter(({ text }) => text.includes(words)),
    announce: (body: string, fields = {}) =>
      agent.http.post('/staff/notices').send({
        bookingNumber: booking.number,
        title: 'News',
        body,
        ...fields,
      }),
    reply: (body: string) =>
      agent.http
        .post(`/bookings/${booking.id}/messages`)
        .send({ body, clientId: randomUUID() })
        .expect(201),
  };
}

test('a notice from the composer is mailed to the booking’s contact, with the way to the trip', async () => {
  const { booking, announce, mails } = await trip();
  await announce('A typhoon is near').expect(201);
  const [{ text }, ...others] = await mails('typhoon');
  expect(others).toEqual([]);
  expect(text).toContain(booking.number);
  expect(text).toContain(`/app/trips/${booking.id}`);
});

test('a reply is mailed whole after five minutes, unless it was read', async () => {
  const { member, booking, reply, mails } = await trip();
  const long = `Second: ${'so '.repeat(100)}on`;
  await reply('First');
  await reply(long);
  await member.http
    .post(`/bookings/${booking.id}/messages/read`)
    .send({ seq: 1 })
    .expect(204);
  expect(await mails('First')).toEqual([]);
  const [{ nextAttemptAt, createdAt }] = await mails(long);
  expect(Math.round((+nextAttemptAt - +createdAt) / MINUTE_MS)).toBe(5);
});

test('neither is mailed to a member who switched it off', async () => {
  const { member, announce, reply, mails } = await trip();
  await member.http
    .patch('/me')
    .send({ notifications: { bookings: false, messages: false } })
    .expect(200);
  await announce('Unwanted').expect(201);
  await reply('Unwanted');
  expect(await mails('Unwanted')).toEqual([]);
});

test('a retry for another audience is not answered with the first notice', async () => {
  const [first, second, id] = [await trip(), await trip(), randomUUID()];
  await first.announce('Gate 4', { id }).expect(201);
  await first.announce('Gate 4', { id }).expect(201);
  await second.announce('Gate 4', { id }).expect(409);
  expect(await first.mails('Gate 4')).toHaveLength(1);
});

test('notices are kept for 400 days, and unsent mail for three', async () => {
  const { member, announce, mails } = await trip();
  await announce('Old news').expect(201);
  const kept = async (days: number) => {
    app.clock.advance(days * DAY_MS);
    await app.runJobs();
    return [
      await member.http.get('/notices'),
      await agent.http.get('/staff/notices'),
    ].map(({ text }) => text.includes('Old news'));
  };
  expect(await kept(399)).toEqual([true, true]);
  expect(await mails('Old news')).toEqual([]);
  expect(await kept(2)).toEqual([false, false]);
});
