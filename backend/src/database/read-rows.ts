import type { EntityClass } from '@mikro-orm/core';
import type { Database } from './database';
import { tableOf } from './table';

/**
 * An entity's rows by one prepared statement, for hot reads: building and tracking entities costs
 * far more than the query. They are plain objects, so changing one saves nothing.
 */
export function readRows<Entity extends object>(
  db: Database,
  entity: EntityClass<Entity>,
  clauses: string,
  values: unknown[],
): Promise<Readonly<Entity>[]> {
  const { name, selectList } = tableOf(db, entity);
  return db.query<Entity>(
    `select ${selectList} from "${name}" ${clauses}`,
    values,
  );
}
