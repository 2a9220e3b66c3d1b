import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { apiClient } from '../services/api-client';
import { secrets } from '../services/device/secrets';
import { pictureUrl } from '../services/picture-url';
import { queryClient } from '../services/query-client';
import { serverNow } from '../services/server-clock';
import {
  forgetAccount,
  registerWipe,
  signOut,
  startSession,
  useSession,
} from './session.store';

const wipe = jest.fn();
registerWipe(wipe);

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

beforeEach(async () => {
  onlineManager.setOnline(true);
  await forgetAccount();
  await signInAs('a');
  queryClient.setQueryDefaults(['trips'], { gcTime: Infinity });
  queryClient.setQueryData(['trips'], ['kyoto']);
  wipe.mockClear();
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

test('offline, a request fails at once', async () => {
  serverAnswers(200, {});
  onlineManager.setOnline(false);
  await expect(apiClient.post('/bookings')).rejects.toMatchObject({
    code: 'offline',
  });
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
