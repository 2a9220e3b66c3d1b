import type { EntityClass } from '@mikro-orm/core';
import type { Database } from './database';
import type { Statement } from './sql-values';
import { tableOf, type Table } from './table';

/** An entity's columns, without its methods. */
export type Fields<Entity> = {
  [
    Key in keyof Entity as Entity[Key] extends CallableFunction ? never : Key
  ]: Entity[Key];
};

/** Named as `json_populate_record` wants them. */
export function byColumn({ columns }: Table, fields: object): object {
  const row: Record<string, unknown> = {};
  for (const [property, value] of Object.entries(fields))
    row[columns[property]] = value;
  return row;
}

export function upsertOf(table: Table, rows: object[]): Statement {
  return [
    table.upsert,
    [JSON.stringify(rows.map((row) => byColumn(table, row)))],
  ];
}

/** Stores whole rows through `db.write`, for hot writes. A row whose id is there already is replaced. */
export async function writeRows<Entity extends { id: string }>(
  db: Database,
  entity: EntityClass<Entity>,
  rows: NoInfer<Fields<Entity>>[],
): Promise<void> {
  if (rows.length === 0) return;
  const table = tableOf(db, entity);
  await db.write(table.name, upsertOf(table, rows));
}
