import type { InboxThreadDto, MessageDto } from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { bookingFixtures } from '../../test/support/booking-fixtures';
import { catalogFixtures } from '../../test/support/catalog-fixtures';
import {
  startTestApp,
  type TestApp,
  type TestPerson,
} from '../../test/support/test-app';
import { signedInSocket } from '../../test/support/test-socket';
import { MessagesService } from './messages.service';

let app: TestApp;
let agent: TestPerson;
let departureId: string;

beforeAll(async () => {
  app = await startTestApp();
  agent = await app.signIn('agent');
  departureId = (
    await catalogFixtures(app).trip({ departure: { seatsTotal: 200 } })
  ).departure.id;
});
afterAll(() => app.close());

async function traveller(email?: string) {
  const member = await app.signIn('member', { email });
  const { id: bookingId, number } = await bookingFixtures(app).storeBooking(
    agent,
    member.email,
    { departureId },
  );
  const path = `/bookings/${bookingId}/messages`;
  return {
    ...member,
    bookingId,
    number,
    path,
    connect: () => signedInSocket(app.url, member.token),
    write: (body: string, as = member) =>
      as.http.post(path).send({ body, clientId: randomUUID() }).expect(201),
    thread: async (): Promise<MessageDto[]> =>
      (await member.http.get(path).query({ after: 0, limit: 100 }).expect(200))
        .body.items,
  };
}

describe('sending', () => {
  it('reaches the member’s other device and the agents, and a reply raises a notice', async () => {
    const hana = await traveller();
    const [phone, tablet, desk] = [
      await hana.connect(),
      await hana.connect(),
      await signedInSocket(app.url, agent.token),
    ];

    const ack = await phone.say(
      hana.bookingId,
      '  <b>Late</b> check-in?\n',
      'first',
    );
    const stored = {
      clientId: 'first',
      body: '<b>Late</b> check-in?',
      side: 'member',
      seq: 1,
      state: 'sent',
    };
    expect(ack).toMatchObject({
      event: 'message.ack',
      data: { ...stored, id: expect.any(String) },
    });
    expect(await tablet.next('message.new')).toEqual(ack.data);
    expect(await desk.next('message.new')).toEqual(ack.data);

    await desk.say(hana.bookingId, 'Until 22:00.');
    expect(await tablet.next('message.new')).toMatchObject({
      body: 'Until 22:00.',
      side: 'agency',
      seq: 2,
    });
    const { id } = await phone.next('notice.new');
    const { items } = (await hana.http.get('/notices')).body;
    expect(items[0]).toMatchObject({
      id,
      kind: 'agent_message',
      body: 'Until 22:00.',
      bookingId: hana.bookingId,
      pushed: true,
    });
  });

  it('stores and announces a message once when its ack was lost and it is resent', async () => {
    const hana = await traveller();
    const [watcher, cut] = [await hana.connect(), await hana.connect()];
    cut.send('message.send', {
      bookingId: hana.bookingId,
      body: 'Hello',
      clientId: 'lost',
    });
    const { id } = await watcher.next('message.new');
    cut.raw.terminate();

    const again = await hana.connect();
    expect(await again.say(hana.bookingId, 'Hello', 'lost')).toMatchObject({
      event: 'message.ack',
      data: { id },
    });
    await again.say(hana.bookingId, 'Next');

    expect(await watcher.next('message.new')).toMatchObject({
      body: 'Next',
      seq: 2,
    });
    expect(await hana.thread()).toHaveLength(2);
    expect(
      (await again.say(hana.bookingId, 'Other words', 'lost')).data,
    ).toMatchObject({ code: 'client_id_reused', clientId: 'lost' });
  });

  it.each([
    ['2,000 emoji', '😀'.repeat(2000)],
    ['2,000 emoji, cut in a different place', `a${'😀'.repeat(1999)}`],
    ['2,000 kanji', '旅'.repeat(2000)],
    ['2,000 characters that JSON escapes', '\u0001"\\\u0002'.repeat(500)],
  ])('delivers %s whole', async (_, body) => {
    const hana = await traveller();
    const socket = await hana.connect();
    expect((await socket.say(hana.bookingId, body)).event).toBe('message.ack');
    expect((await socket.next('message.new')).body).toBe(body);
    expect((await hana.thread())[0].body).toBe(body);
  });

  it.each([
    ['2,001 letters', 'a'.repeat(2001), 'too_long:2000'],
    ['only spaces', ' \u3000\n\t ', 'required'],
    ['a NUL', 'a\0b', 'bad_character'],
    ['a number', 7, 'invalid'],
  ])(
    'refuses %s, naming the field and the message',
    async (_, body, problem) => {
      const hana = await traveller();
      const answer = await (
        await hana.connect()
      ).say(hana.bookingId, body, 'bad');
      expect(answer).toMatchObject({
        event: 'error',
        data: { statusCode: 400, clientId: 'bad', fields: { body: problem } },
      });
      expect(await hana.thread()).toEqual([]);
    },
  );

  it('numbers messages without gaps, and announces them in that order, when both sides write at once', async () => {
    const hana = await traveller();
    const [phone, desk] = [
      await hana.connect(),
      await signedInSocket(app.url, agent.token),
    ];
    const turns = Array.from({ length: 20 }, (_, index) => String(index));
    await Promise.all(
      turns.flatMap((body) => [
        phone.say(hana.bookingId, body),
        desk.say(hana.bookingId, body),
      ]),
    );

    const thread = await hana.thread();
    expect(thread.map(({ seq }) => seq)).toEqual(
      Array.from({ length: 40 }, (_, index) => index + 1),
    );
    expect(
      thread.filter(({ side }) => side === 'member').map(({ body }) => body),
    ).toEqual(turns);
    for (const message of thread)
      expect(await phone.next('message.new')).toEqual(message);
  });
});

describe('access', () => {
  it('refuses another member and an editor, who hear nothing of the thread', async () => {
    const [hana, ken, editor] = [
      await traveller(),
      await traveller(),
      await app.signIn('editor'),
    ];
    const [kenSocket, editorSocket] = [
      await ken.connect(),
      await signedInSocket(app.url, editor.token),
    ];
    const own = await hana.connect();

    await hana.write('Private');
    await hana.write('Private too', agent);
    await hana.http.post(`${hana.path}/read`).send({ seq: 2 }).expect(204);
    await own.next('thread.read');

    for (const [outsider, socket] of [
      [ken, kenSocket],
      [editor, editorSocket],
    ] as const) {
      // The answer comes behind anything that was wrongly sent to this socket before it.
      expect(
        (await socket.say(hana.bookingId, 'Let me in')).data,
      ).toMatchObject({ statusCode: 403, code: 'access_refused' });
      expect([
        ...socket.all('message.new'),
        ...socket.all('thread.read'),
        ...socket.all('notice.new'),
      ]).toEqual([]);
      await outsider.http.get(hana.path).expect(403);
      await outsider.http
        .post(hana.path)
        .send({ body: 'Hi', clientId: 'x' })
        .expect(403);
      await outsider.http
        .post(`${hana.path}/read`)
        .send({ seq: 1 })
        .expect(403);
      await outsider.http.get('/staff/threads').expect(403);
    }
    await app.guest.get(hana.path).expect(401);
    expect(await hana.thread()).toHaveLength(2);
  });

  it('answers 404 for a booking that does not exist', async () => {
    const socket = await signedInSocket(app.url, agent.token);
    expect((await socket.say(randomUUID(), 'Anyone?')).data).toMatchObject({
      statusCode: 404,
    });
  });
});

describe('reading', () => {
  it('pages forward from a seq, and backward from the newest', async () => {
    const hana = await traveller();
    for (const body of 'abcde') await hana.write(body);
    async function pages(query: object) {
      const bodies: string[] = [];
      let cursor: string | undefined;
      do {
        const page = (
          await hana.http.get(hana.path).query({ ...query, limit: 2, cursor })
        ).body;
        bodies.push(page.items.map(({ body }: MessageDto) => body).join(''));
        cursor = page.nextCursor;
      } while (cursor);
      return bodies;
    }
    expect(await pages({ after: 1 })).toEqual(['bc', 'de']);
    expect(await pages({})).toEqual(['ed', 'cb', 'a']);
  });

  it('counts as unread what arrived after the last message seen', async () => {
    const hana = await traveller();
    const threads = async () =>
      (await hana.http.get('/threads').expect(200)).body;
    expect(await threads()).toMatchObject({
      unreadCount: 0,
      items: [{ bookingId: hana.bookingId, lastMessage: null }],
    });
    for (const body of 'abc') await hana.write(body, agent);

    await Promise.all(
      [1, 2].map(() =>
        hana.http.post(`${hana.path}/read`).send({ seq: 2 }).expect(204),
      ),
    );
    expect(await threads()).toMatchObject({
      unreadCount: 1,
      items: [
        { unreadCount: 1, lastMessage: { excerpt: 'c', side: 'agency' } },
      ],
    });
    expect((await hana.thread()).map(({ readAt }) => readAt !== null)).toEqual([
      true,
      true,
      false,
    ]);

    await hana.http.post(`${hana.path}/read`).send({ seq: 3 }).expect(204);
    expect((await threads()).unreadCount).toBe(0);
    // Only the booking's confirmation is left.
    expect((await hana.http.get('/notices')).body.unreadCount).toBe(1);
  });
});

describe('the inbox', () => {
  async function inbox(q: string) {
    const threads: InboxThreadDto[] = [];
    let cursor: string | undefined;
    do {
      const page = (
        await agent.http
          .get('/staff/threads')
          .query({ q, limit: 1, cursor })
          .expect(200)
      ).body;
      threads.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return threads
      .map(
        ({ memberEmail, waitingSince }) =>
          memberEmail[0] + (waitingSince ? '?' : ''),
      )
      .join(' ');
  }

  it('lists the longest wait first, then the answered, latest first', async () => {
    const people = [];
    for (const name of 'abcd') {
      people.push(await traveller(`${name}@queue.example.com`));
      await people.at(-1)!.write('Question');
      app.clock.advance(1000);
    }
    const [a, b, c] = people;
    await b.write('Any news?');
    await a.write('Answer', agent);
    app.clock.advance(1000);
    await c.write('Answer', agent);

    expect(await inbox('@QUEUE.')).toBe('b? d? c a');
    expect(await inbox(c.number.toLowerCase())).toBe('c');
    expect(await inbox('%')).toBe('');
  });

  it('closes a thread that needs no answer, but not over a message that the agent has not seen', async () => {
    const hana = await traveller('h@thanks.example.com');
    const close = (seq: number) =>
      agent.http.post(`/staff/threads/${hana.bookingId}/close`).send({ seq });
    await hana.write('Thanks!');
    await hana.write('One more thing');
    await close(1).expect(409);
    await close(2).expect(204);
    expect(await inbox('@thanks.')).toBe('h');
    await hana.write('Hello?');
    expect(await inbox('@thanks.')).toBe('h?');
  });
});

it('erases both sides of a member’s threads, and nobody else’s', async () => {
  const [hana, ken] = [await traveller(), await traveller()];
  for (const person of [hana, ken]) await person.write('Dear Sato-sama', agent);
  await app.get(MessagesService).eraseFor([]);
  await app.get(MessagesService).eraseFor([hana.bookingId]);
  expect([(await hana.thread()).length, (await ken.thread()).length]).toEqual([
    0, 1,
  ]);
});
