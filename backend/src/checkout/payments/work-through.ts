import { ApiError } from '../../common/api-error';

const CALLS_AT_ONCE = 20;

/** The client has logged it, and the row says when to try again. */
export function ignoreGatewayFailure(error: unknown): void {
  if (!(error instanceof ApiError && error.code === 'gateway_unavailable'))
    throw error;
}

/**
 * Works on due rows a batch at a time until none is left. Claiming a row moves its next
 * turn, so nodes never double up. A failure ends the run once its batch is over.
 */
export async function workThrough<Due>(
  claim: (limit: number) => Promise<Due[]>,
  work: (due: Due) => Promise<void>,
): Promise<void> {
  for (;;) {
    const batch = await claim(CALLS_AT_ONCE);
    const results = await Promise.allSettled(batch.map(work));
    const failures = results.filter((result) => result.status === 'rejected');
    for (const { reason } of failures) ignoreGatewayFailure(reason);
    if (failures.length > 0 || batch.length < CALLS_AT_ONCE) return;
  }
}
