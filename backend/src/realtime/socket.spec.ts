import { DAY_MS, SOCKET_CLOSE, SOCKET_LIMITS } from '@travel-booking/contract';
import fc from 'fast-check';
import { bookingFixtures } from '../../test/support/booking-fixtures';
import { startTestApp, type TestApp } from '../../test/support/test-app';
import { openSocket, signedInSocket } from '../../test/support/test-socket';
import { ROLE_CHANGED, SessionsService } from '../auth/sessions.service';
import { Broadcast } from '../database/broadcast';
import { UsersService } from '../users/users.service';
import { OpenSockets } from './open-sockets';
import { RealtimeService } from './realtime.service';

const BAD_FRAMES = 2000;

let app: TestApp;

beforeAll(async () => {
  app = await startTestApp({ env: { SESSION_DAYS: '30' } });
});
afterAll(() => app.close());

async function connected() {
  const member = await app.signIn();
  return { member, socket: await signedInSocket(app.url, member.token) };
}

const signedOut = (reason: string) => ({
  code: SOCKET_CLOSE.signedOut,
  reason,
});
const announce = (userId: string, bookingId = 'trip') =>
  app.get(RealtimeService).toUser(userId, 'itinerary.changed', { bookingId });

describe('signing in', () => {
  it.each([
    ['sends before signing in', 'message.send', { body: 'Hi' }],
    ['has a made-up token', 'session.open', { token: 'a.b.c' }],
    ['has no token', 'session.open', null],
  ])('closes a guest who %s', async (_, event, data) => {
    const socket = await openSocket(app.url);
    socket.send(event, data);
    expect(await socket.closed).toEqual(signedOut('sign_in_required'));
  });

  it('takes no token from the address', async () => {
    const socket = await openSocket(
      app.url,
      `?token=${(await app.signIn()).token}`,
    );
    socket.send('message.send', {});
    expect(await socket.closed).toEqual(signedOut('sign_in_required'));
  });
});

describe('a session’s end', () => {
  it('closes its socket on sign-out, refuses its token, and leaves the member’s other session', async () => {
    const { member, socket } = await connected();
    const otherToken = await app
      .get(SessionsService)
      .open(await app.get(UsersService).get(member.id));
    const other = await signedInSocket(app.url, otherToken);

    await member.http.delete('/auth/session');
    expect(await socket.next('session.ended')).toEqual({
      reason: 'signed_out',
    });
    expect(await socket.closed).toEqual(signedOut('session_revoked'));
    await expect(signedInSocket(app.url, member.token)).rejects.toThrow(
      'session_revoked',
    );
    await announce(member.id);
    await other.next('itinerary.changed');
  });

  it('lets nothing through an expired socket in either direction, and closes an idle one', async () => {
    const [listening, talking, idle] = [
      await connected(),
      await connected(),
      await connected(),
    ];
    app.clock.advance(31 * DAY_MS);

    await announce(listening.member.id);
    talking.socket.send('message.send', {});
    for (const { socket } of [listening, talking])
      expect(await socket.closed).toEqual(signedOut('token_expired'));
    expect([
      ...listening.socket.all('itinerary.changed'),
      ...talking.socket.all('error'),
    ]).toEqual([]);
    await app.runJobs();
    expect(await idle.socket.closed).toEqual(signedOut('token_expired'));
  });

  it('makes a socket sign in again when the role changes', async () => {
    const { member, socket } = await connected();
    await app.get(Broadcast).publish(ROLE_CHANGED, { userId: member.id });
    expect(await socket.closed).toEqual({
      code: SOCKET_CLOSE.reconnect,
      reason: 'role_changed',
    });
  });
});

it('announces nothing from a transaction that rolls back', async () => {
  const { member, socket } = await connected();
  const undone = app.db.transaction(async () => {
    await announce(member.id, 'undone');
    throw new Error('roll back');
  });
  await expect(undone).rejects.toThrow();
  await announce(member.id, 'done');
  expect(await socket.next('itinerary.changed')).toEqual({ bookingId: 'done' });
});

describe('limits', () => {
  it('closes on a frame that is too large', async () => {
    const { socket } = await connected();
    socket.raw.send('x'.repeat(SOCKET_LIMITS.frameBytes + 1));
    expect((await socket.closed).code).toBe(1009);
  });

  it('closes on a flood', async () => {
    const { socket } = await connected();
    for (let sent = 0; sent <= 2 * SOCKET_LIMITS.framesPerWindow; sent++)
      socket.send('message.send', {});
    expect(await socket.closed).toEqual({
      code: SOCKET_CLOSE.overLimit,
      reason: 'too_many_frames',
    });
  });

  it('refuses one socket too many for an account', async () => {
    const { token } = await app.signIn();
    for (let open = 0; open < SOCKET_LIMITS.socketsPerUser; open++)
      await signedInSocket(app.url, token);
    await expect(signedInSocket(app.url, token)).rejects.toThrow(
      'too_many_sockets',
    );
  });

  it('closes a socket that has not signed in by its deadline, and keeps one that has', async () => {
    const timers = jest.spyOn(global, 'setTimeout');
    const [silent, { socket }] = [await openSocket(app.url), await connected()];
    const deadlines = timers.mock.calls.filter(
      ([, ms]) => ms === SOCKET_LIMITS.signInMs,
    );
    timers.mockRestore();
    for (const [passDeadline] of deadlines) passDeadline();

    expect(await silent.closed).toEqual({
      code: SOCKET_CLOSE.reconnect,
      reason: 'sign_in_timeout',
    });
    expect((await socket.say('', '')).event).toBe('error');
  });

  it('drops a socket that has stopped reading, and keeps one that reads', async () => {
    const { member, socket: stalled } = await connected();
    const reading = await signedInSocket(app.url, member.token);
    const sockets = app.get(OpenSockets);
    const frame = JSON.stringify({
      event: 'heartbeat',
      data: 'x'.repeat(2 ** 17),
    });
    const stillOpen = () =>
      sockets.of(member.id).filter(({ isOpen }) => isOpen);
    stalled.raw.pause();

    // The system's own buffers fill first, and their size varies.
    for (let sent = 0; sent < 1000 && stillOpen().length === 2; sent++) {
      sockets.deliver({ userId: member.id, agents: false }, frame);
      await reading.next('heartbeat');
    }
    expect(stillOpen()).toHaveLength(1);
    stalled.raw.resume();
    expect((await stalled.closed).code).toBe(1006);
  });

  it('drops a socket that answers no ping, and keeps one that does', async () => {
    const [dead, alive] = [await connected(), await connected()];
    dead.socket.raw.pong = () => {};
    for (let beat = 0; beat < 2; beat++) {
      await app.runJobs();
      await alive.socket.next('heartbeat');
      // Its answer shows that the pong ahead of it has arrived.
      await alive.socket.say('', '');
    }
    expect((await dead.socket.closed).code).toBe(1006);
  });
});

it(`answers ${BAD_FRAMES} seeded bad frames with a 4xx each, stores nothing and stays open`, async () => {
  const { member, socket } = await connected();
  const agent = await app.signIn('agent');
  const { id: bookingId } = await bookingFixtures(app).storeBooking(
    agent,
    member.email,
  );
  const good = { bookingId, body: 'Hello', clientId: 'good' };
  const notText = fc
    .jsonValue({ maxDepth: 4 })
    .filter((value) => typeof value !== 'string');
  const unstorable = fc.constantFrom('', '\0', 'a\ud800', 'x'.repeat(5000));
  const sending = (data: unknown) =>
    JSON.stringify({ event: 'message.send', data });
  const frames = fc.oneof(
    fc.uint8Array({ maxLength: 200 }),
    fc.string({ unit: 'grapheme' }),
    fc.json(),
    fc.jsonValue().map(sending),
    fc
      .oneof(
        fc.jsonValue(),
        fc.constantFrom('constructor', 'message.new', 'session.open'),
      )
      .map((event) => JSON.stringify({ event, data: good })),
    fc
      .tuple(
        fc.constantFrom(...Object.keys(good)),
        fc.oneof(notText, unstorable),
      )
      .map(([field, value]) => sending({ ...good, [field]: value })),
    fc
      .constantFrom('senderId', 'seq', 'side', '__proto__', 'toString')
      .map((field) => sending({ ...good, [field]: 'x' })),
    fc
      .oneof(fc.uuid(), fc.string())
      .map((id) => sending({ ...good, bookingId: id })),
    fc
      .nat(10_000)
      .map((depth) =>
        sending({ ...good, body: 0 }).replace(
          '"body":0',
          `"body":${'['.repeat(depth + 1)}${']'.repeat(depth + 1)}`,
        ),
      ),
  );

  for (const frame of fc.sample(frames, { numRuns: BAD_FRAMES, seed: 1 })) {
    app.clock.advance(SOCKET_LIMITS.windowMs / 100);
    socket.raw.send(frame);
    expect([400, 404]).toContain(
      (
        (await socket.take('error', 'message.ack')).data as {
          statusCode: number;
        }
      ).statusCode,
    );
  }
  expect(await socket.say(bookingId, 'Still here')).toMatchObject({
    data: { seq: 1 },
  });
});
