import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { apiClient, checkConnection } from '../services/api-client';
import { followConnectivity } from '../services/connection';
import { secrets } from '../services/device/secrets';
import { pictureUrl } from '../services/picture-url';
import { queryClient } from '../services/query-client';
import { serverNow } from '../services/server-clock';
import { endSignedOutSessions } from '../services/session-service';
import {
  forgetAccount,
  registerUnsentWork,
  registerWipe,
  signOut,
  startSession,
  useSession,
} from './session.store';
import { checkLapsedSession } from './sign-in';

const wipe = jest.fn();
registerWipe(wipe);
const wipeUnsent = jest.fn();
registerUnsentWork({ warning: () => null, wipe: wipeUnsent });

const signInAs = (id) =>
  startSession({ token: `token-${id}`, user: { id, role: 'member' } });

function serverAnswers(status, data, headers = {}) {
  apiClient.defaults.adapter = async (config) => {
    const response = { status, data, headers, config };
    if (status >= 400)
      throw new AxiosError('refused', undefined, config, null, response);
    return response;
  };
}

function nothingAnswers() {
  apiClient.defaults.adapter = async (config) => {
    throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  };
}

const serverRevokes = (session) =>
  serverAnswers(401, { code: 'session_revoked', fields: { session } });

async function request() {
  await apiClient.get('/bookings').catch(() => {});
  await new Promise((resolve) => setTimeout(resolve));
}

beforeEach(async () => {
  onlineManager.setOnline(true);
  await forgetAccount();
  await signInAs('a');
  queryClient.setQueryDefaults(['trips'], { gcTime: Infinity });
  queryClient.setQueryData(['trips'], ['kyoto']);
  wipe.mockClear();
  wipeUnsent.mockClear();
});

test('an expired token keeps the account and all that is saved, through the next sign-in', async () => {
  serverAnswers(401, { code: 'token_expired' });
  await expect(apiClient.get('/bookings')).rejects.toMatchObject({
    code: 'token_expired',
    status: 401,
  });
  expect(useSession.getState()).toMatchObject({
    status: 'expired',
    token: null,
    user: { id: 'a' },
  });

  await signInAs('a');
  expect(wipe).not.toHaveBeenCalled();
  expect(queryClient.getQueryData(['trips'])).toEqual(['kyoto']);
});

test.each([
  ['a revoked session', () => apiClient.get('/bookings').catch(() => {})],
  ['signing out', signOut],
  ['signing in as someone else', () => signInAs('b')],
])('%s leaves nothing of the account', async (_, end) => {
  serverAnswers(401, { code: 'session_revoked' });
  await end();
  await new Promise((resolve) => setTimeout(resolve));
  expect(wipe).toHaveBeenCalledTimes(1);
  expect(wipeUnsent).toHaveBeenCalledTimes(1);
  expect(queryClient.getQueryData(['trips'])).toBeUndefined();
  expect(secrets.read('session-token')).not.toBe('token-a');
  expect(useSession.getState().user?.id).not.toBe('a');
});

test.each([200, 401])(
  'a Wi-Fi login page with status %i is a network failure and ends nothing',
  async (status) => {
    serverAnswers(status, '<html>Welcome</html>', {
      'content-type': 'text/html',
    });
    await expect(apiClient.get('/bookings')).rejects.toMatchObject({
      code: 'network',
    });
    expect(useSession.getState().status).toBe('signed-in');
  },
);

test('a reply that arrives after another member has signed in is dropped', async () => {
  apiClient.defaults.adapter = async (config) => {
    await signInAs('b');
    return { status: 200, data: { owner: 'a' }, headers: {}, config };
  };
  await expect(apiClient.get('/bookings')).rejects.toMatchObject({
    code: 'session_changed',
  });
});

test.each([
  ['a', 0],
  ['b', 1],
])(
  'a reset elsewhere says so and keeps unsent work; signing in as %s wipes it %i times',
  async (next, times) => {
    serverRevokes('password_changed');
    await request();
    await checkLapsedSession();
    expect(useSession.getState()).toMatchObject({
      status: 'guest',
      note: { reason: 'password_changed' },
    });
    expect([wipe.mock.calls.length, wipeUnsent.mock.calls.length]).toEqual([
      1, 0,
    ]);
    await signInAs(next);
    expect(wipeUnsent).toHaveBeenCalledTimes(times);
    expect(useSession.getState().note).toBeNull();
  },
);

test.each([
  ['expired', () => serverAnswers(401, { code: 'token_expired' })],
  ['was reset', () => serverRevokes('password_changed')],
])(
  'a device whose session %s still learns of an erasure',
  async (_, refuse) => {
    refuse();
    await request();
    await checkLapsedSession();
    expect(wipeUnsent).not.toHaveBeenCalled();
    serverRevokes('erased');
    await checkLapsedSession();
    expect(wipeUnsent).toHaveBeenCalledTimes(1);
    expect(useSession.getState()).toEqual({
      status: 'guest',
      token: null,
      user: null,
      note: { reason: 'erased' },
    });
  },
);

test('signing out offline ends the server’s session later, once', async () => {
  nothingAnswers();
  await signOut();
  const sent = [];
  apiClient.defaults.adapter = async (config) => {
    sent.push(`${config.method} ${config.headers.Authorization}`);
    return { status: 204, headers: {}, config };
  };
  await endSignedOutSessions();
  await endSignedOutSessions();
  expect(sent).toEqual(['delete Bearer token-a']);
});

test('the device’s “offline” stands only until the server answers', async () => {
  followConnectivity();
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });
  nothingAnswers();
  await expect(apiClient.post('/bookings')).rejects.toMatchObject({
    code: 'offline',
  });

  serverAnswers(200, '<html>Wi-Fi</html>', { 'content-type': 'text/html' });
  await checkConnection();
  expect(onlineManager.isOnline()).toBe(false);
  serverAnswers(200, { status: 'ok' });
  await checkConnection();
  expect(onlineManager.isOnline()).toBe(true);

  nothingAnswers();
  await request();
  expect(onlineManager.isOnline()).toBe(false);
});

test('a reply that was on its way when the signal went leaves the app offline', async () => {
  followConnectivity();
  const report = NetInfo.addEventListener.mock.lastCall[0];
  report({ isConnected: true });
  apiClient.defaults.adapter = async (config) => {
    report({ isConnected: false });
    return { status: 200, data: {}, headers: {}, config };
  };
  await apiClient.get('/agency');
  expect(onlineManager.isOnline()).toBe(false);
});

test('the clock follows the server, but not a reply from a cache', async () => {
  const serverTime = Date.parse('2030-01-01T00:00:00Z');
  serverAnswers(200, {}, { date: new Date(serverTime).toUTCString() });
  await apiClient.get('/me');
  serverAnswers(
    200,
    {},
    { date: new Date(0).toUTCString(), 'cache-control': 'max-age=60' },
  );
  await apiClient.get('/agency');
  expect(Math.abs(serverNow() - serverTime)).toBeLessThan(60_000);
});

it('gives staff, and nobody else, a pass in each picture’s address', async () => {
  const claims = Buffer.from('{"sub":"??>~","sid":"s-1"}').toString(
    'base64url',
  );
  const addressFor = async (role) => {
    await startSession({ token: `h.${claims}.s`, user: { id: role, role } });
    return pictureUrl('p', 100);
  };

  expect(await addressFor('member')).toMatch(/\/pictures\/p\/320$/);
  expect(await addressFor('editor')).toMatch(/\/320\?pass=s-1$/);
  await forgetAccount();
  expect(pictureUrl('p', 100)).toMatch(/\/320$/);
});
