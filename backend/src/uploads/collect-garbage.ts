import { Session } from 'node:inspector/promises';

/** V8 would keep a large job's garbage until it next ran short, and the decoder needs that room. */
export async function collectGarbage(): Promise<void> {
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.collectGarbage');
  // Not from within the session's own answer.
  setImmediate(() => session.disconnect());
}
