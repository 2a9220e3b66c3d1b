import { APP_CLIENT_ID } from '@travel-booking/contract';
import { AuthRequest } from 'expo-auth-session';
import { appLink } from './device/app-links';
import { serverUrl } from './device/server-address';
import { currentLocale } from './i18n';

export interface Grant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** What must outlive the visit to the sign-in page, for its code to be redeemed. */
export interface PendingSignIn extends Omit<Grant, 'code'> {
  state: string;
}

const SIGN_IN_ENDPOINTS = {
  authorizationEndpoint: `${serverUrl}/auth/authorize`,
};

/** An authorization-code request with a fresh PKCE verifier and state. */
export async function prepareSignIn(
  email?: string,
): Promise<{ url: string; pending: PendingSignIn }> {
  const request = new AuthRequest({
    clientId: APP_CLIENT_ID,
    redirectUri: appLink('signed-in'),
    extraParams: {
      ui_locales: currentLocale(),
      ...(email && { login_hint: email }),
    },
  });
  const url = await request.makeAuthUrlAsync(SIGN_IN_ENDPOINTS);
  const { state, codeVerifier = '', redirectUri } = request;
  return { url, pending: { state, codeVerifier, redirectUri } };
}

/** The grant in the address that the page returned to, if it answers one of these requests. */
export function grantIn(
  address: string,
  requests: PendingSignIn[],
): Grant | null {
  const query = new URLSearchParams(address.split('#')[0].split('?')[1]);
  const code = query.get('code');
  const request = requests.find(({ state }) => state === query.get('state'));
  if (!code || !request) return null;
  return {
    code,
    codeVerifier: request.codeVerifier,
    redirectUri: request.redirectUri,
  };
}
