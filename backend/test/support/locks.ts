import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../../src/database/database';

/** Called inside a transaction, it waits until another one waits for its locks. */
export async function untilHoldingUpAnother(db: Database) {
  const heldUp =
    'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  while ((await db.query(heldUp)).length === 0) await sleep(20);
}
