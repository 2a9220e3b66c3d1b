import { setTimeout as sleep } from 'node:timers/promises';

const LIMIT_MS = 120_000;

/** Repeats `attempt` until it stops throwing, and gives up with its last error. */
export async function eventually<Result>(
  attempt: () => Promise<Result>,
  pauseMs: number = 200,
): Promise<Result> {
  const giveUpAt = Date.now() + LIMIT_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await sleep(pauseMs);
    }
  }
}
