import {
  type Grant,
  grantIn,
  type PendingSignIn,
  prepareSignIn,
} from '../authorization';
import { visitOutsidePage } from './outside-page';

const KEY = 'pending-sign-in';

export async function requestGrant(email?: string): Promise<Grant | null> {
  const { url, pending } = await prepareSignIn(email);
  sessionStorage.setItem(
    KEY,
    JSON.stringify({ ...pending, startedAt: location.href }),
  );
  await visitOutsidePage(url, pending.redirectUri);
  return null;
}

/** A browser always comes back by a launch. */
export function watchGrants(_onGrant: (grant: Grant) => void): () => void {
  return () => {};
}

/** Reads the code that the sign-in page sent back, and returns to the address where sign-in began. */
export function takeGrantFromLaunch(): Grant | null {
  const pending = JSON.parse(sessionStorage.getItem(KEY) ?? 'null') as
    (PendingSignIn & { startedAt: string }) | null;
  const grant = pending && grantIn(location.href, [pending]);
  if (!grant) return null;
  sessionStorage.removeItem(KEY);
  history.replaceState(null, '', pending.startedAt);
  return grant;
}
