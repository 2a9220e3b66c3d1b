import type { MikroORM } from '@mikro-orm/postgresql';
import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { extname, join } from 'node:path';
import type { Client } from 'pg';

const load = createRequire(__filename);
const extension = extname(__filename);

export const MIGRATION_OPTIONS = {
  path: join(__dirname, 'migrations'),
  glob: `*${extension}`,
  tableName: 'mikro_orm_migrations',
  snapshot: false,
  silent: true,
  disableForeignKeys: false,
};

/** Most starts have nothing to apply, and loading the migrator would be a tenth of their time. */
export async function isUpToDate(connection: Client): Promise<boolean> {
  const { path, tableName } = MIGRATION_OPTIONS;
  const table = await connection.query(
    'select from pg_class where oid = to_regclass($1)',
    [tableName],
  );
  if (table.rowCount === 0) return false;
  const { rows } = await connection.query<{ name: string }>(
    `select name from ${tableName}`,
  );
  const applied = new Set(rows.map(({ name }) => name + extension));
  const files = await readdir(path);
  return files.every((file) => !file.endsWith(extension) || applied.has(file));
}

/** Returns the names of those that it applied. */
export async function runMigrations(orm: MikroORM): Promise<string[]> {
  const { Migrator } = load(
    '@mikro-orm/migrations',
  ) as typeof import('@mikro-orm/migrations');
  return (await new Migrator(orm.em).up()).map(({ name }) => name);
}
