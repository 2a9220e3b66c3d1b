import AsyncStorage from '@react-native-async-storage/async-storage';
import { FakeSocket } from '../../../test/fake-socket';
import { startLiveSession } from './live-session';
import {
  openOutbox,
  queueMessage,
  useOutbox,
  wipeOutbox,
} from './outbox.store';
import { useSession } from '../session.store';

jest.mock('../../services/messages/notices-service', () => ({
  fetchNotices: async () => ({ items: [] }),
}));
jest.mock('../../services/device/notifications', () => ({
  deviceNotifications: {},
}));

const BOOKING = '00000000-0000-4000-8000-000000000001';
const onTripsChanged = jest.fn();
let stop = () => {};

const settle = () => jest.advanceTimersByTimeAsync(0);
const write = (body: string) => queueMessage(BOOKING, body, `id-${body}`);
const states = () =>
  useOutbox.getState().entries.map(({ body, state }) => `${body} ${state}`);
const sentBodies = () => FakeSocket.latest.messages.map(({ body }) => body);

async function start(userId = 'hana') {
  stop();
  await openOutbox(userId);
  stop = startLiveSession({ token: `token-${userId}`, userId, onTripsChanged });
}

async function answer(event: 'message.ack' | 'error', body: string) {
  FakeSocket.latest.emit(event, { bookingId: BOOKING, clientId: `id-${body}` });
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers();
  FakeSocket.install();
  await wipeOutbox();
  await start();
});
afterEach(() => stop());

it('keeps the token out of the address', () => {
  FakeSocket.latest.accept();
  expect(FakeSocket.latest.url).toBe('ws://localhost:3000/socket');
  expect(FakeSocket.latest.sent).toEqual([
    { event: 'session.open', data: { token: 'token-hana' } },
  ]);
});

it('reconnects after 1, 2, 4 … 30 seconds, and starts over once it is through', async () => {
  async function expectRetryAfter(seconds: number) {
    const dropped = FakeSocket.latest;
    dropped.drop();
    await jest.advanceTimersByTimeAsync(seconds * 1000 - 1);
    expect(FakeSocket.latest).toBe(dropped);
    await jest.advanceTimersByTimeAsync(1);
    expect(FakeSocket.latest).not.toBe(dropped);
  }
  for (const seconds of [1, 2, 4, 8, 16, 30, 30])
    await expectRetryAfter(seconds);
  FakeSocket.latest.accept();
  await expectRetryAfter(1);
});

it('replaces a socket that has gone silent, and keeps one that beats', async () => {
  FakeSocket.latest.accept();
  for (let beat = 0; beat < 4; beat++) {
    await jest.advanceTimersByTimeAsync(25_000);
    FakeSocket.latest.emit('heartbeat', {});
  }
  expect(FakeSocket.opened).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(FakeSocket.opened).toHaveLength(2);
});

it('resends under the same clientId when the ack is lost, and holds the next one back', async () => {
  FakeSocket.latest.accept();
  await write('one');
  await write('two');
  const [first] = FakeSocket.latest.messages;
  expect(sentBodies()).toEqual(['one']);

  await jest.advanceTimersByTimeAsync(16_000);
  FakeSocket.latest.accept();
  expect(FakeSocket.opened[1].messages).toEqual([first]);
  await answer('message.ack', 'one');
  await answer('message.ack', 'two');
  expect(sentBodies()).toEqual(['one', 'two']);
  expect(await AsyncStorage.getAllKeys()).not.toContainEqual(
    expect.stringContaining('outbox'),
  );
});

it('marks a refused message as failed, goes on, and sends it again on retry', async () => {
  FakeSocket.latest.accept();
  await write('one');
  await write('two');
  await answer('error', 'one');
  await answer('message.ack', 'two');
  await openOutbox('hana');
  expect(states()).toEqual(['one failed']);

  await write('one');
  expect(sentBodies()).toEqual(['one', 'two', 'one']);
});

it('keeps pending messages through a 401, a restart and a damaged neighbour', async () => {
  useSession.setState({ status: 'signed-in', token: 'token-hana' });
  await write('one');
  await write('two');
  await AsyncStorage.setItem('outbox/1/hana/message/torn', '{"bookingId":');
  FakeSocket.latest.drop(4401, 'token_expired');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(useSession.getState().status).toBe('expired');
  expect(FakeSocket.opened).toHaveLength(1);

  useOutbox.setState({ userId: null, entries: [] });
  await start();
  FakeSocket.latest.accept();
  await answer('message.ack', 'one');
  expect(sentBodies()).toEqual(['one', 'two']);
});

it('never sends one member’s pending messages as another, even if the wipe has not run', async () => {
  await write('private');
  stop();
  stop = startLiveSession({
    token: 'token-ken',
    userId: 'ken',
    onTripsChanged,
  });
  FakeSocket.latest.accept();
  await openOutbox('ken');
  expect(sentBodies()).toEqual([]);
  expect(states()).toEqual([]);
});

it('sends nothing that it could not store', async () => {
  FakeSocket.latest.accept();
  await settle();
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error('disk full'));
  await expect(write('one')).rejects.toThrow('disk full');
  expect(sentBodies()).toEqual([]);
});

it('refreshes the saved trips on connecting, on an itinerary change and on a trip’s notice', () => {
  onTripsChanged.mockClear();
  FakeSocket.latest.accept();
  FakeSocket.latest.emit('itinerary.changed', { bookingId: BOOKING });
  FakeSocket.latest.emit('notice.new', {
    id: 'n',
    kind: 'booking_cancelled',
    bookingId: BOOKING,
  });
  expect(onTripsChanged).toHaveBeenCalledTimes(3);
});
