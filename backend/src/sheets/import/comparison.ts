import {
  SHEET_LIMITS,
  type Locale,
  type SheetChangeDto,
} from '@travel-booking/contract';
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type {
  PlannedRow,
  StoredRow,
  Values,
} from '../../catalog/staff/bulk/bulk-table';
import { asTyped, shown } from '../layouts/cell-kinds';
import { VERSION, type Column, type Layout } from '../layouts/layout';
import { note, type FoundProblem, type FoundProblems } from './found-problems';

export interface SheetRow extends Values {
  row: number;
  version?: number;
}

interface Comparing {
  layout: Layout;
  /** The fields that the file has. */
  fields: string[];
  locale: Locale;
  agentEmail: string;
  now: Date;
  /** That of the preview which this must repeat. */
  previewToken?: string;
}

function isSame(before: unknown, after: unknown): boolean {
  return (
    isDeepStrictEqual(before, after) ||
    (typeof before === 'string' && asTyped(before) === after)
  );
}

/** What a file's rows would do to the records as they are now. */
export class Comparison {
  created: number = 0;
  updated: number = 0;
  unchanged: number = 0;
  readonly problems: FoundProblems = { count: 0, first: [] };
  readonly changes: SheetChangeDto[] = [];
  readonly writes: Values[] = [];

  private readonly compared: Column[];
  private readonly rowsByKey = new Map<string, number>();
  private readonly digest = createHash('sha256');
  private readonly editedSincePreview: FoundProblem[] = [];
  private readonly previewedAtMs: number;

  constructor(private readonly comparing: Comparing) {
    const { layout, fields, previewToken } = comparing;
    this.previewedAtMs = parseInt(previewToken ?? '');
    this.compared = layout.columns.filter(
      ({ field }) =>
        fields.includes(field) &&
        field !== VERSION.field &&
        !layout.key.includes(field),
    );
  }

  add(given: SheetRow, planned: PlannedRow): void {
    const { key, before, after, edit = after, problems } = planned;
    const { row } = given;
    const keyField = this.comparing.layout.key.at(-1)!;
    const refuse = (field: string, problem: string): void => {
      const value = typeof given[field] === 'object' ? '' : given[field];
      note(this.problems, { row, field, problem, value: `${value ?? ''}` });
    };
    if (key !== null) {
      const first = this.rowsByKey.get(key);
      const twice = keyField === 'date' ? 'row_twice' : 'leg_twice';
      if (first) return refuse(keyField, `${twice}:${first}`);
      this.rowsByKey.set(key, row);
    }
    const changed = this.compared.filter(({ field }) =>
      before ? !isSame(before[field], after[field]) : true,
    );
    if (before && changed.length === 0) {
      this.unchanged += 1;
      return;
    }
    const refused = Object.entries(problems);
    for (const [path, problem] of refused) refuse(path.split('.')[0], problem);
    if (refused.length > 0) return;
    if (before && this.undoesColleague(given, before)) {
      const problem = `changed_since_export:${before.updatedBy}`;
      return note(this.problems, { row, field: VERSION.field, problem });
    }

    this[before ? 'updated' : 'created'] += 1;
    this.writes.push(edit);
    this.digest.update(`${row}:${before?.version} `);
    if (this.changes.length < SHEET_LIMITS.listed)
      this.changes.push(this.describe(given, before, after, changed));
    if (
      before &&
      before.updatedAtMs >= this.previewedAtMs &&
      this.editedSincePreview.length < SHEET_LIMITS.listed
    )
      this.editedSincePreview.push({
        row,
        field: changed[0].field,
        problem: `changed_since_preview:${before.updatedBy}`,
      });
  }

  /**
   * Call once, after the last row. Gives the token that stands for these changes: a digest of the
   * versions that they replace, which finds any edit, after the time, which tells the edited rows.
   */
  finish(): string {
    const { previewToken, now, layout } = this.comparing;
    const digest = this.digest.digest('base64url');
    const isOutdated =
      previewToken !== undefined &&
      !previewToken.endsWith(`.${digest}`) &&
      this.writes.length > 0 &&
      this.problems.count === 0;
    if (isOutdated) {
      for (const found of this.editedSincePreview) note(this.problems, found);
      if (this.problems.count === 0)
        note(this.problems, {
          row: this.changes[0].row,
          field: layout.key[0],
          problem: 'preview_outdated',
        });
    }
    return `${now.getTime()}.${digest}`;
  }

  /** An agent's own later edits don't count, so that they can mend a file and apply it again. */
  private undoesColleague({ version }: SheetRow, before: StoredRow): boolean {
    return (
      version !== undefined &&
      version < before.version &&
      before.updatedBy !== this.comparing.agentEmail
    );
  }

  private describe(
    given: SheetRow,
    before: StoredRow | null,
    after: Values,
    changed: Column[],
  ): SheetChangeDto {
    const { layout, locale } = this.comparing;
    const text = ({ kind, field }: Column, values: Values): string =>
      shown(kind, values[field], locale)?.toLocaleString('en') ?? '';
    return {
      row: given.row,
      label: layout.label
        .map((field) => given[field] ?? after[field])
        .filter(Boolean)
        .join(' · '),
      isNew: !before,
      cells: changed
        .map((column) => ({
          column: column.header[locale],
          before: before && text(column, before),
          after: text(column, after),
        }))
        .filter((cell) => cell.before !== null || cell.after !== ''),
    };
  }
}
