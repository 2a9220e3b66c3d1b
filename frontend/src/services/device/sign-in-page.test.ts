import { createHash } from 'node:crypto';
import { getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { requestGrant, watchGrants } from './sign-in-page';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));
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
  expect(await requestGrant()).toBeNull();
});

test('closing the page is no error', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await requestGrant()).toBeNull();
});

describe('when Android ends the wait while the page is still open', () => {
  async function leavePage() {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    expect(await requestGrant('hana@example.com')).toBeNull();
    const query = new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;
    expect(query.get('login_hint')).toBe('hana@example.com');
    return {
      link: `tabiji://signed-in?code=abc&state=${query.get('state')}`,
      challenge: query.get('code_challenge'),
    };
  }

  async function watch(launchLink) {
    const challenges = [];
    // Android revives a killed task with its first intent, and the link follows before React can hear it.
    jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
    jest.mocked(getLinkingURL).mockReturnValue(launchLink);
    watchGrants(({ codeVerifier }) =>
      challenges.push(
        createHash('sha256').update(codeVerifier).digest('base64url'),
      ),
    );
    await new Promise((resolve) => setTimeout(resolve));
    return { challenges, open: Linking.addEventListener.mock.lastCall[1] };
  }

  test('its link is redeemed once, even after a second tap on Sign in', async () => {
    const { challenges, open } = await watch(null);
    const { link, challenge } = await leavePage();
    await leavePage();
    open({ url: 'tabiji://signed-in?code=abc&state=other' });
    open({ url: link });
    open({ url: link });
    expect(challenges).toEqual([challenge]);
  });

  test('its link is redeemed when it launches a killed app', async () => {
    const { link, challenge } = await leavePage();
    expect((await watch(link)).challenges).toEqual([challenge]);
  });
});
