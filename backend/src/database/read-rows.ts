import type { EntityClass } from '@mikro-orm/core';
import type { Database } from './database';

const selects = new Map<EntityClass<object>, string>();

function selectFrom(db: Database, entity: EntityClass<object>): string {
  const { props, tableName } = db.orm.getMetadata(entity);
  const columns = props.map(
    ({ name, fieldNames }) => `"${fieldNames[0]}" as "${name}"`,
  );
  const select = `select ${columns.join(', ')} from "${tableName}"`;
  selects.set(entity, select);
  return select;
}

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
  return db.query<Entity>(
    `${selects.get(entity) ?? selectFrom(db, entity)} ${clauses}`,
    values,
  );
}
