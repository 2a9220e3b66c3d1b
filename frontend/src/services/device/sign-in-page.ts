import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import {
  type Grant,
  grantIn,
  type PendingSignIn,
  prepareSignIn,
} from '../authorization';
import { jsonSecret } from '../session-storage';
import { launchLink } from './app-links';

/** Someone who taps Sign in again may still finish in an earlier tab. */
const TABS_REMEMBERED = 3;

const pendingSignIns = jsonSecret<PendingSignIn[]>('pending-sign-ins');

/** Gives each grant once, although Android delivers its link twice. */
function takeGrant(url: string | null): Grant | null {
  const grant = url ? grantIn(url, pendingSignIns.read() ?? []) : null;
  if (grant) pendingSignIns.write([]);
  return grant;
}

/** Opens the server's sign-in page. `null` if it was left, or `watchGrants` had the grant first. */
export async function requestGrant(email?: string): Promise<Grant | null> {
  const { url, pending } = await prepareSignIn(email);
  pendingSignIns.write(
    [...(pendingSignIns.read() ?? []), pending].slice(-TABS_REMEMBERED),
  );
  const result = await openAuthSessionAsync(url, pending.redirectUri, {
    preferEphemeralSession: true,
  });
  return result.type === 'success' ? takeGrant(result.url) : null;
}

/** On Android the wait above ends whenever the app comes to the front, or is killed, while the page lives on. */
export function watchGrants(onGrant: (grant: Grant) => void): () => void {
  const open = (url: string | null): void => {
    const grant = takeGrant(url);
    if (grant) onGrant(grant);
  };
  open(launchLink());
  const subscription = Linking.addEventListener('url', ({ url }) => open(url));
  return () => subscription.remove();
}

/** On a phone `watchGrants` takes it, after the first frame. */
export function takeGrantFromLaunch(): Grant | null {
  return null;
}
