import type { Grant } from '../services/authorization';
import { requestGrant } from '../services/device/sign-in-page';
import { errorText } from '../services/error-text';
import { createSession, fetchEndReason } from '../services/session-service';
import { lapsedToken } from '../services/session-storage';
import {
  deviceOwner,
  handleRevoked,
  startSession,
  useSession,
} from './session.store';
import { showToast } from './toast.store';

let redeeming: Promise<void> = Promise.resolve();

/** A failure is shown as a toast, since the screen that asked may be long gone. */
export function redeemGrant(grant: Grant): Promise<void> {
  redeeming = createSession(grant)
    .then(startSession)
    .catch((error: unknown) => showToast(errorText(error)));
  return redeeming;
}

export async function signIn(): Promise<void> {
  const grant = await requestGrant(deviceOwner()?.email);
  await (grant ? redeemGrant(grant) : redeeming);
}

/** A device with no live session still has to learn of a reset or an erasure. */
export async function checkLapsedSession(): Promise<void> {
  const token = lapsedToken.read();
  if (!token) return;
  const reason = await fetchEndReason(token);
  // The reset may be this device's own, on its way to signing in.
  await redeeming;
  const isNews = reason && reason !== useSession.getState().note?.reason;
  if (isNews && lapsedToken.read() === token) await handleRevoked(reason);
}
