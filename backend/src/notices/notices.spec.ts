import type { NoticeDto, NoticeKind } from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { bookingFixtures } from '../../test/support/booking-fixtures';
import { catalogFixtures } from '../../test/support/catalog-fixtures';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../test/support/test-app';
import { Scheduler } from '../common/scheduler';
import { NoticesService, type OutgoingNotice } from './notices.service';
import { Reminders } from './reminders';

let app: TestApp;
let agent: TestPerson;

const inJapan = (time: string) => app.clock.set(`2027-03-${time}:00+09:00`);

beforeAll(async () => {
  app = await startTestApp({ now: '2027-03-01T12:00:00+09:00' });
  agent = await app.signIn('agent');
});
beforeEach(() => inJapan('01T12:00'));
afterAll(() => app.close());

async function noticesOf(member: TestPerson, kind: NoticeKind) {
  const items: NoticeDto[] = (await member.http.get('/notices').expect(200))
    .body.items;
  return items.filter((notice) => notice.kind === kind);
}

async function departureOn(date: string, title = 'Kyoto temples') {
  const product = { title, titleJa: '京都の寺めぐり' };
  return (
    await catalogFixtures(app).trip({
      product,
      departure: { date, seatsTotal: 20 },
    })
  ).departure.id;
}

describe('a notice', () => {
  const send = (member: TestPerson, fields: Partial<OutgoingNotice> = {}) =>
    app.get(NoticesService).send({
      userId: member.id,
      kind: 'itinerary_changed',
      text: {
        en: { title: 'Changed', body: 'New train' },
        ja: { title: '変更', body: '列車の変更' },
      },
      ...fields,
    });

  it('is mailed in the member’s language, once for its key, and listed in whichever they use now', async () => {
    const member = await app.signIn('member', { locale: 'ja' });
    await Promise.all(
      [1, 2].map(() =>
        send(member, { dedupeKey: 'once', mail: { to: member.email } }),
      ),
    );
    expect(await noticesOf(member, 'itinerary_changed')).toMatchObject([
      { title: '変更', body: '列車の変更' },
    ]);
    expect(await app.mailTo(member.email)).toMatchObject([{ subject: '変更' }]);

    await member.http.patch('/me').send({ locale: 'en' }).expect(200);
    expect(await noticesOf(member, 'itinerary_changed')).toMatchObject([
      { title: 'Changed', body: 'New train' },
    ]);
  });

  it.each([
    ['bookings', 'booking_confirmed'],
    ['messages', 'agent_message'],
    ['itinerary', 'itinerary_changed'],
    ['reminders', 'reminder'],
  ] as const)(
    'is listed and not pushed when %s is switched off',
    async (setting, silenced) => {
      const member = await app.signIn();
      const notifications = {
        bookings: true,
        messages: true,
        itinerary: true,
        reminders: true,
        [setting]: false,
      };
      await member.http.patch('/me').send({ notifications }).expect(200);
      for (const kind of [
        'booking_confirmed',
        'agent_message',
        'itinerary_changed',
        'reminder',
      ] as const) {
        await send(member, { kind });
        expect(await noticesOf(member, kind)).toMatchObject([
          { pushed: kind !== silenced },
        ]);
      }
    },
  );

  it('is paged, and marked read by its member alone', async () => {
    const [hana, ken] = [await app.signIn(), await app.signIn()];
    for (let sent = 0; sent < 3; sent++) await send(hana);
    const page = async (cursor?: string) =>
      (await hana.http.get('/notices').query({ limit: 2, cursor })).body;
    const first = await page();
    const ids = [...first.items, ...(await page(first.nextCursor)).items].map(
      ({ id }) => id,
    );
    expect(new Set(ids).size).toBe(3);

    await ken.http.post('/notices/read').send({ ids }).expect(204);
    await hana.http
      .post('/notices/read')
      .send({ ids: [ids[0]] })
      .expect(204);
    expect((await page()).unreadCount).toBe(2);
    await hana.http.post('/notices/read').expect(204);
    expect((await page()).unreadCount).toBe(0);
  });
});

describe('reminders for a departure on 10 March', () => {
  const THREE_DAYS = 'Your trip starts in 3 days';
  const TOMORROW = 'Your trip starts tomorrow';

  async function traveller() {
    const member = await app.signIn();
    const booking = await bookingFixtures(app).storeBooking(
      agent,
      member.email,
      { departureId: await departureOn('2027-03-10') },
    );
    async function titlesAt(time: string) {
      inJapan(time);
      await app.runJobs();
      return (await noticesOf(member, 'reminder')).map(({ title }) => title);
    }
    return { member, booking, titlesAt };
  }

  it('come at 09:00 three days and one day before, and the last says to open the app', async () => {
    const { member, titlesAt } = await traveller();
    expect(await titlesAt('07T08:59')).toEqual([]);
    expect(await titlesAt('07T09:00')).toEqual([THREE_DAYS]);
    expect(await titlesAt('08T12:00')).toEqual([THREE_DAYS]);
    expect(await titlesAt('09T09:00')).toEqual([TOMORROW, THREE_DAYS]);
    expect(await titlesAt('10T09:00')).toHaveLength(2);
    expect((await noticesOf(member, 'reminder'))[0].body).toMatch(
      /Kyoto temples: open the app.*tickets are saved/,
    );
  });

  it('skip the 3-day one for a trip booked the day before', async () => {
    inJapan('09T15:00');
    expect(await (await traveller()).titlesAt('09T15:01')).toEqual([TOMORROW]);
  });

  it('are sent once when two nodes return after the hour', async () => {
    const { titlesAt } = await traveller();
    const otherNode = new Scheduler();
    new Reminders(app.db, app.clock, app.get(NoticesService), otherNode);
    const [titles] = await Promise.all([
      titlesAt('07T23:30'),
      otherNode.runAll(),
    ]);
    expect(titles).toEqual([THREE_DAYS]);
    expect(await titlesAt('07T23:31')).toEqual([THREE_DAYS]);
  });

  it('are dropped when the server returns and they are no longer true', async () => {
    expect(await (await traveller()).titlesAt('08T00:00')).toEqual([]);
  });

  it('are not sent for a cancelled trip', async () => {
    const { member, booking, titlesAt } = await traveller();
    expect(
      (await member.http.post(`/bookings/${booking.id}/cancel`)).body.status,
    ).toBe('cancelled');
    expect([
      ...(await titlesAt('07T09:00')),
      ...(await titlesAt('09T09:00')),
    ]).toEqual([]);
  });
});

describe('the composer', () => {
  const text = { title: 'Typhoon', body: 'Trains may stop.' };
  const compose = (request: object) =>
    agent.http.post('/staff/notices').send({ ...text, ...request });
  const count = async (audience: object) =>
    (
      await agent.http
        .post('/staff/notices/audience')
        .send(audience)
        .expect(200)
    ).body.count;

  it('reaches each traveller on a departure once, even if the request is repeated', async () => {
    const departureId = await departureOn('2027-04-01', 'Cherry blossoms');
    const [hana, ken, browsing] = [
      await app.signIn(),
      await app.signIn(),
      await app.signIn(),
    ];
    for (const member of [hana, hana, ken])
      await bookingFixtures(app).storeBooking(agent, member.email, {
        departureId,
      });
    await browsing.http
      .post('/bookings')
      .send({ departureId, adults: 1, children: 0 })
      .expect(201);

    const offered = (
      await agent.http
        .get('/staff/notices/departures')
        .query({ q: 'cherry' })
        .expect(200)
    ).body;
    expect(offered.items).toMatchObject([
      { id: departureId, date: '2027-04-01' },
    ]);
    expect(await count({ departureId })).toBe(2);
    expect(
      (await compose({ departureId, count: 1 }).expect(409)).body.code,
    ).toBe('audience_changed');
    const id = randomUUID();
    await Promise.all(
      [1, 2].map(() => compose({ id, departureId, count: 2 }).expect(201)),
    );

    for (const member of [hana, ken])
      expect(await noticesOf(member, 'announcement')).toMatchObject([text]);
    expect(await noticesOf(browsing, 'announcement')).toEqual([]);
    const history = (
      await agent.http.get('/staff/notices').query({ q: 'typhoon' }).expect(200)
    ).body;
    expect(history.items).toMatchObject([
      {
        id,
        count: 2,
        updatedBy: agent.email,
        email: null,
        departure: {
          id: departureId,
          date: '2027-04-01',
          title: 'Cherry blossoms',
        },
      },
    ]);
  });

  it('lists what was sent before audiences were stored', async () => {
    const released = await startTestApp({
      dump: `${readFileSync(join(__dirname, '../../test/fixtures/database-v1/dump.sql'))}
        insert into public.announcement
        select gen_random_uuid(), 1, 'aoi@example.com', '2027-01-05Z', 'Snow', 'Dress warmly.', 1, id
        from public.account where email = 'hana@example.com'`,
    });
    try {
      const { http } = await released.signIn('agent');
      expect((await http.get('/staff/notices')).body.items).toMatchObject([
        {
          title: 'Snow',
          body: 'Dress warmly.',
          count: 1,
          updatedBy: 'aoi@example.com',
          updatedAt: '2027-01-05T00:00:00.000Z',
          email: 'hana@example.com',
          bookingNumber: null,
          departure: null,
        },
      ]);
    } finally {
      await released.close();
    }
  });

  it('still reaches a departure that is under way', async () => {
    const [hana, departureId] = [
      await app.signIn(),
      await departureOn('2027-03-20', 'Under way'),
    ];
    const { id } = await bookingFixtures(app).storeBooking(agent, hana.email, {
      departureId,
    });
    inJapan('21T12:00');
    await app.runJobs();
    expect((await hana.http.get(`/bookings/${id}`)).body.status).toBe(
      'in_travel',
    );
    expect(await count({ departureId })).toBe(1);
    expect(
      (
        await agent.http
          .get('/staff/notices/departures')
          .query({ q: 'under way' })
      ).body.items,
    ).toHaveLength(1);
  });

  it('finds a booking and a member as they are typed, and forgets both on erasure', async () => {
    const hana = await app.signIn();
    const booking = await bookingFixtures(app).storeBooking(agent, hana.email, {
      departureId: await departureOn('2027-04-02'),
    });
    await compose({
      title: 'Dear Hana',
      bookingNumber: ` ${booking.number.toLowerCase()}`,
    }).expect(201);
    app.clock.advance(1000);
    await compose({
      title: 'Dear Hana',
      email: hana.email.toUpperCase(),
    }).expect(201);
    expect(await noticesOf(hana, 'announcement')).toMatchObject([
      { bookingId: null },
      { bookingId: booking.id },
    ]);

    const history = async (cursor?: string) =>
      (
        await agent.http
          .get('/staff/notices')
          .query({ q: 'Dear', limit: 1, cursor })
          .expect(200)
      ).body;
    expect(await history((await history()).nextCursor)).toMatchObject({
      items: [
        { bookingNumber: booking.number, email: hana.email, departure: null },
      ],
      nextCursor: null,
    });
    expect(
      (await agent.http.get('/staff/notices').query({ q: hana.email })).body
        .items,
    ).toMatchObject([
      { bookingNumber: null },
      { bookingNumber: booking.number },
    ]);
    await app.get(NoticesService).eraseFor(hana.id);
    expect([
      ...(await history()).items,
      ...(await noticesOf(hana, 'announcement')),
    ]).toEqual([]);
  });

  it.each([
    [{}, { bookingNumber: 'required' }],
    [{ email: 'nobody@example.com' }, { email: 'no_recipient' }],
    [
      { bookingNumber: 'ABCD2345', email: 'a@example.com' },
      { email: 'one_audience' },
    ],
  ])('refuses the audience %j', async (audience, fields) => {
    expect((await compose(audience).expect(400)).body.fields).toEqual(fields);
  });

  it('is not for editors', async () => {
    await (
      await app.signIn('editor')
    ).http
      .post('/staff/notices')
      .send({ ...text, email: agent.email })
      .expect(403);
  });
});
