import type { Database } from './database';

const SCRATCH_SCHEMA = 'as_the_entities_say';

/**
 * The ORM matches an index written as SQL by its name alone. So this builds the
 * entities' schema beside the real one, lets PostgreSQL spell both out, and rolls back.
 */
export async function changedIndexStatements(
  database: Database,
): Promise<string[]> {
  const creation = await database.orm.schema.getCreateSchemaSQL({
    wrap: false,
  });
  const connection = await database.pool.acquireConnection();
  try {
    await connection.query(
      `begin; create schema ${SCRATCH_SCHEMA}; set local search_path = ${SCRATCH_SCHEMA}, public; ${creation}`,
    );
    const { rows } = await connection.query(
      `select indexname as name, replace(wanted.indexdef, ' ${SCRATCH_SCHEMA}.', ' ') as definition
       from pg_indexes wanted join pg_indexes migrated using (indexname)
       where wanted.schemaname = '${SCRATCH_SCHEMA}' and migrated.schemaname = 'public'
         and replace(wanted.indexdef, ' ${SCRATCH_SCHEMA}.', ' public.') <> migrated.indexdef
         and not exists (select from pg_constraint where conname = indexname and contype in ('p', 'u'))
       order by indexname`,
    );
    return (rows as { name: string; definition: string }[]).flatMap(
      ({ name, definition }) => [`drop index if exists "${name}"`, definition],
    );
  } finally {
    await connection.query('rollback');
    await database.pool.releaseConnection(connection);
  }
}
