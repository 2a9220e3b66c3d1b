import type { FieldProblems } from '@travel-booking/contract';
import type { Actor } from '../../../common/access';

/** Cleaned fields, named as a form's. A field that is left out stays as it is. */
export type Values = Record<string, unknown>;

export interface StoredRow extends Values {
  version: number;
  updatedBy: string;
  updatedAtMs: number;
}

export interface PlannedRow {
  /** The same for two rows that mean one record. Null when it means none. */
  key: string | null;
  /** Null for a new record. */
  before: StoredRow | null;
  after: Values;
  /** What `write` takes, where that is less than `after`. Every row's stays in memory until then. */
  edit?: Values;
  /** What a form would be told on saving it. */
  problems: FieldProblems;
}

/** Records that are written many at a time, and named by their short codes. */
export interface BulkTable {
  /** Reads what the rows would replace, and locks nothing. */
  plan(rows: Values[]): Promise<PlannedRow[]>;
  /** Writes all, or throws `edit_conflict` when an edit or a sale has overtaken the plan. */
  write(actor: Actor, rows: Values[]): Promise<void>;
}

/** SQL for the fields of a `StoredRow` besides its values. */
export const STAMP_COLUMNS = `version, updated_by as "updatedBy", floor(date_part('epoch', updated_at) * 1000) as "updatedAtMs"`;
