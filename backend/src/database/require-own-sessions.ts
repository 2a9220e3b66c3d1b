import type { Knex } from '@mikro-orm/postgresql';
import type { Client } from 'pg';
import { StartupError } from '../common/startup-error';

const ROUNDS = 3;

async function sessionOf(connection: Client): Promise<number> {
  const { rows } = await connection.query('select pg_backend_pid() as id');
  return rows[0].id;
}

/** Behind a pooler in transaction mode, two connections meet in one session, or one wanders among several. */
export async function requireOwnSessions(pool: Knex.Client): Promise<void> {
  const first: Client = await pool.acquireConnection();
  const second: Client = await pool.acquireConnection();
  const ofFirst = new Set<number>();
  const ofSecond = new Set<number>();
  try {
    for (let round = 0; round < ROUNDS; round++) {
      ofFirst.add(await sessionOf(first)).add(await sessionOf(first));
      ofSecond.add(await sessionOf(second));
    }
  } finally {
    await pool.releaseConnection(first);
    await pool.releaseConnection(second);
  }
  const [[firstId], [secondId]] = [ofFirst, ofSecond];
  if (ofFirst.size > 1 || ofSecond.size > 1 || firstId === secondId)
    throw new StartupError(
      'DATABASE_URL leads to a pooler that shares sessions. Set its pool_mode to session, or connect to PostgreSQL directly.',
    );
}
