import { RequestError } from '../services/request-error';
import { useSession } from '../stores/session.store';

/** Whether a request failed for want of a sign-in that has since been made. */
export function useSignedInSince(error: unknown): boolean {
  const neededSignIn = error instanceof RequestError && error.status === 401;
  return useSession(({ status }) => neededSignIn && status === 'signed-in');
}
