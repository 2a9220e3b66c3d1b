import type { Grant } from '../services/authorization';
import { requestGrant } from '../services/device/sign-in-page';
import { createSession } from '../services/session-service';
import { startSession } from './session.store';

export async function redeemGrant(grant: Grant): Promise<void> {
  await startSession(await createSession(grant));
}

export async function signIn(): Promise<void> {
  const grant = await requestGrant();
  if (grant) await redeemGrant(grant);
}
