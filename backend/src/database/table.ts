import type { EntityClass } from '@mikro-orm/core';
import type { Database } from './database';

/** An entity's table, for statements that leave the ORM out. */
export interface Table {
  name: string;
  /** Column names by property. */
  columns: Record<string, string>;
  /** Every column, named as its property. */
  selectList: string;
  /** Stores the rows of a JSON array, whose keys are column names. */
  upsert: string;
}

const tables = new Map<EntityClass<object>, Table>();

/** In place of `*`, which breaks a running node's statements when the next release's migration adds a column. */
export function columnList(columns: string[]): string {
  return columns.map((column) => `"${column}"`).join(', ');
}

export function tableOf(db: Database, entity: EntityClass<object>): Table {
  const known = tables.get(entity);
  if (known) return known;
  const { props, tableName: name } = db.orm.getMetadata(entity);
  const columns = Object.fromEntries(
    props.map((property) => [property.name, property.fieldNames[0]]),
  );
  const selectList = Object.entries(columns)
    .map(([property, column]) => `"${name}"."${column}" as "${property}"`)
    .join(', ');
  const replaced = Object.values(columns)
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`);
  const names = columnList(Object.values(columns));
  const upsert = `insert into "${name}" (${names}) select ${names} from json_populate_recordset(null::"${name}", $1)
    on conflict (id) do update set ${replaced}`;
  const table = { name, columns, selectList, upsert };
  tables.set(entity, table);
  return table;
}
