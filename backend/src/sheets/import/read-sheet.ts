import {
  isBlank,
  judge,
  SHEET_LIMITS,
  type SheetName,
} from '@travel-booking/contract';
import { fileRefusal } from '../file-refusal';
import { readTables, type TableReader } from '../files/read-tables';
import type { Cell } from '../files/table-file';
import { folded, Unreadable, type FilledCell } from '../layouts/cell-kinds';
import { VERSION, type Column, type Layout } from '../layouts/layout';
import { LAYOUTS } from '../layouts/layouts';
import { note, type FoundProblems } from './found-problems';
import { findSplitAmount, type RowColumn } from './split-amounts';

/** Few enough for the request thread to compare between two other requests. */
const CELLS_PER_BATCH = 15_000;
const MAX_QUOTED = 40;
const MAX_IGNORED = 20;
const MAX_REMEMBERED = 2000;
const UNIT = /\((円|yen|jpy|¥|税込|席|室)\)$/;
const FORMULA_ERROR =
  /^#(N\/A|NAME\?|DIV\/0!|(REF|VALUE|NUM|NULL|SPILL|CALC|スピル)!)$/;

export interface ReadSheet {
  /** The file's own header for each field that it has. */
  headers: Record<string, string>;
  ignoredColumns: string[];
  /** JSON arrays of the rows whose cells all pass: the fields, and the `row` number. */
  batches: Uint8Array[];
  rowCount: number;
  problems: FoundProblems;
}

interface PlacedColumn extends Column, RowColumn {
  /** A sheet repeats the same few codes, dates and amounts. */
  remembered: Map<unknown, unknown>;
}

function quoted(cell: Cell): string {
  const text = cell instanceof Date ? cell.toJSON()?.slice(0, 10) : cell;
  return String(text ?? '')
    .trim()
    .slice(0, MAX_QUOTED)
    .replace(/\p{Surrogate}/gu, '');
}

function cleaned({ kind, rule }: Column, cell: FilledCell): unknown {
  if (typeof cell === 'string' && FORMULA_ERROR.test(cell))
    return new Unreadable('formula_error');
  const read = kind.read(cell);
  if (read instanceof Unreadable) return read;
  const value = rule!.clean ? rule!.clean(read) : read;
  const problem = judge(rule!, value);
  return problem ? new Unreadable(problem) : value;
}

function valueOf(column: PlacedColumn, cell: Cell): unknown {
  const { blank, remembered } = column;
  if (isBlank(cell)) {
    if (!blank) return new Unreadable('required');
    return blank === 'keeps' ? undefined : blank.value;
  }
  if (remembered.has(cell)) return remembered.get(cell);
  const value = cleaned(column, cell!);
  if (remembered.size < MAX_REMEMBERED) remembered.set(cell, value);
  return value;
}

/** An export puts two counts side by side, 200 seats and 150 sold, and must come back as it is. */
function mayBeSplit({ field, kind }: Column, next?: Column): boolean {
  if (kind.type !== 'number') return kind.type === 'yen';
  return field !== VERSION.field && next?.kind.type !== 'number';
}

class SheetReader implements TableReader {
  private readonly read: ReadSheet = {
    headers: {},
    ignoredColumns: [],
    batches: [],
    rowCount: 0,
    problems: { count: 0, first: [] },
  };
  private readonly byHeader = new Map<string, Column>();
  private readonly waiting: object[] = [];
  private placed: PlacedColumn[] = [];
  private headerCells?: Cell[];
  private isHeaderRefused: boolean = false;
  private filledRows: number = 0;

  constructor(private readonly layout: Layout) {
    for (const column of layout.columns) {
      const { field, header, aliases = [] } = column;
      for (const name of [field, header.en, header.ja, ...aliases])
        this.byHeader.set(folded(name), column);
    }
  }

  isHeader(cells: Cell[]): boolean {
    const columns = cells.map((cell) => this.columnOf(cell));
    const isKey = (column?: Column): boolean =>
      this.layout.key.includes(column?.field ?? '');
    return columns.some(isKey) && new Set(columns.filter(Boolean)).size > 1;
  }

  header(cells: Cell[], row: number, isCommaSeparated: boolean = false): void {
    const { key } = this.layout;
    const { headers, ignoredColumns } = this.read;
    const refuse = (field: string, problem: string): void => {
      this.isHeaderRefused = true;
      note(this.read.problems, { row, field, problem });
    };
    if (this.headerCells) return refuse(key[0], 'second_worksheet');
    this.headerCells = cells;
    for (const [index, cell] of cells.entries()) {
      const column = this.columnOf(cell);
      if (!column && !isBlank(cell) && ignoredColumns.length < MAX_IGNORED)
        ignoredColumns.push(quoted(cell));
      if (!column?.rule) continue;
      if (headers[column.field]) refuse(column.field, 'column_twice');
      headers[column.field] = quoted(cell);
      const placed: PlacedColumn = {
        ...column,
        index,
        remembered: new Map(),
        mayBeSplit:
          isCommaSeparated &&
          mayBeSplit(column, this.columnOf(cells[index + 1])),
        accepts: (given) => !(valueOf(placed, given) instanceof Unreadable),
      };
      this.placed.push(placed);
    }
    for (const field of key)
      if (!headers[field]) refuse(field, 'column_missing');
    const isValue = ({ field, rule }: Column): boolean =>
      rule !== undefined && field !== VERSION.field && !key.includes(field);
    if (!this.placed.some(isValue))
      refuse(this.layout.columns.find(isValue)!.field, 'no_value_column');
  }

  row(cells: Cell[], row: number, isMalformed: boolean = false): void {
    if (this.isHeaderRefused) return;
    const { placed } = this;
    const header = this.headerCells!;
    const refuse = (field: string, problem: string, cell?: Cell): void =>
      note(this.read.problems, { row, field, problem, value: quoted(cell) });
    if (isMalformed) return refuse(placed[0].field, 'open_quote');
    if (
      placed.every(({ index }) => isBlank(cells[index])) ||
      placed.every(({ index }) => cells[index] === header[index])
    )
      return;
    if (++this.filledRows > SHEET_LIMITS.rows)
      throw fileRefusal('sheet_too_many_rows');
    // An unquoted 48,600 has pushed every later cell one column to the right.
    if (!cells.slice(header.length).every(isBlank))
      return refuse(placed.at(-1)!.field, 'extra_cells');
    const split = findSplitAmount(placed, cells);
    if (split) {
      const both = cells.slice(split.index, split.index + 2).join();
      return refuse(split.field, 'split_amount', both);
    }

    const values: Record<string, unknown> = { row };
    let passes = true;
    for (const column of placed) {
      const value = valueOf(column, cells[column.index]);
      values[column.field] = value;
      if (!(value instanceof Unreadable)) continue;
      passes = false;
      refuse(column.field, value.problem, cells[column.index]);
    }
    if (passes && this.waiting.push(values) * placed.length >= CELLS_PER_BATCH)
      this.closeBatch();
  }

  finish(): ReadSheet {
    if (!this.headerCells)
      note(this.read.problems, {
        row: 1,
        field: this.layout.key[0],
        problem: 'no_header',
      });
    if (this.waiting.length > 0) this.closeBatch();
    return this.read;
  }

  private closeBatch(): void {
    const rows = this.waiting.splice(0);
    this.read.rowCount += rows.length;
    this.read.batches.push(Buffer.from(JSON.stringify(rows)));
  }

  private columnOf(cell: Cell): Column | undefined {
    return typeof cell === 'string' && cell.length < 100
      ? this.byHeader.get(folded(cell).replace(UNIT, ''))
      : undefined;
  }
}

/** Runs in the decoder. */
export async function readSheet({
  name,
  bytes,
}: {
  name: SheetName;
  bytes: Buffer;
}): Promise<ReadSheet> {
  const reader = new SheetReader(LAYOUTS[name]);
  await readTables(bytes, reader);
  return reader.finish();
}
