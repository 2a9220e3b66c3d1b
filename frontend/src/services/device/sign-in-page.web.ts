import {
  createAuthRequest,
  type Grant,
  SIGN_IN_ENDPOINTS,
} from '../authorization';
import { visitOutsidePage } from './outside-page';

const KEY = 'pending-sign-in';

interface PendingSignIn extends Omit<Grant, 'code'> {
  state: string;
  startedAt: string;
}

export async function requestGrant(): Promise<Grant | null> {
  const request = createAuthRequest();
  const url = await request.makeAuthUrlAsync(SIGN_IN_ENDPOINTS);
  const { state, codeVerifier, redirectUri } = request;
  sessionStorage.setItem(
    KEY,
    JSON.stringify({
      state,
      codeVerifier,
      redirectUri,
      startedAt: location.href,
    }),
  );
  await visitOutsidePage(url, redirectUri);
  return null;
}

/** Reads the code that the sign-in page sent back, and returns to the address where sign-in began. */
export function takeGrantFromLaunch(): Grant | null {
  const query = new URLSearchParams(location.search);
  const code = query.get('code');
  const pending = JSON.parse(
    sessionStorage.getItem(KEY) ?? 'null',
  ) as PendingSignIn | null;
  if (!code || pending?.state !== query.get('state')) return null;
  sessionStorage.removeItem(KEY);
  history.replaceState(null, '', pending.startedAt);
  return {
    code,
    codeVerifier: pending.codeVerifier,
    redirectUri: pending.redirectUri,
  };
}
