import {
  createAuthRequest,
  type Grant,
  SIGN_IN_ENDPOINTS,
} from '../authorization';

/** Opens the server's sign-in page; `null` if the person closed it. */
export async function requestGrant(): Promise<Grant | null> {
  const request = createAuthRequest();
  const result = await request.promptAsync(SIGN_IN_ENDPOINTS, {
    preferEphemeralSession: true,
  });
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success' || !request.codeVerifier) return null;
  return {
    code: result.params.code,
    codeVerifier: request.codeVerifier,
    redirectUri: request.redirectUri,
  };
}

/** Only a browser restarts the app on the way back from the sign-in page. */
export function takeGrantFromLaunch(): Grant | null {
  return null;
}
