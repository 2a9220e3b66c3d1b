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

export const SIGN_IN_ENDPOINTS = {
  authorizationEndpoint: `${serverUrl}/auth/authorize`,
};

/** An authorization-code request with a fresh PKCE verifier and state. */
export function createAuthRequest(): AuthRequest {
  return new AuthRequest({
    clientId: APP_CLIENT_ID,
    redirectUri: appLink('signed-in'),
    extraParams: { ui_locales: currentLocale() },
  });
}
