import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { requestGrant } from './sign-in-page';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes),
  digestStringAsync: async (_, text) =>
    require('node:crypto').createHash('sha256').update(text).digest('base64'),
}));

/** Plays the system's browser, which ends on the redirect address with `reply(state)` as its query. */
function browserReturns(reply) {
  const opened = {};
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    Object.assign(opened, Object.fromEntries(new URL(url).searchParams), {
      page: url.split('?')[0],
    });
    return { type: 'success', url: `${redirectUri}?${reply(opened.state)}` };
  });
  return opened;
}

test('a phone signs in by PKCE and returns through the app’s scheme', async () => {
  const opened = browserReturns((state) => `code=abc&state=${state}`);
  const grant = await requestGrant();
  expect(grant).toMatchObject({
    code: 'abc',
    redirectUri: 'tabiji://signed-in',
  });
  expect(opened).toMatchObject({
    page: 'http://localhost:3000/auth/authorize',
    client_id: 'app',
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256')
      .update(grant.codeVerifier)
      .digest('base64url'),
  });
});

test('a code that comes back with another state is refused', async () => {
  browserReturns(() => 'code=abc&state=other');
  await expect(requestGrant()).rejects.toMatchObject({
    code: 'state_mismatch',
  });
});

test('closing the page is no error', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await requestGrant()).toBeNull();
});
