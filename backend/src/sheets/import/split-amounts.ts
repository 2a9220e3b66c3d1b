import { isBlank } from '@travel-booking/contract';
import type { Cell } from '../files/table-file';

/** What stands before an amount's first comma, and what follows it. */
const HEAD = /^\P{Nd}*(?![0０])\p{Nd}{1,3}$/u;
const GROUP = /^\p{Nd}{3}\P{Nd}*$/u;
const MAX_COMMAS = 2;

export interface RowColumn {
  index: number;
  /** Whether its value may have been typed with a comma. */
  mayBeSplit: boolean;
  accepts(cell: Cell): boolean;
}

/** The row once for each amount that the column's cell makes with those after it. */
function joinings({ index, mayBeSplit }: RowColumn, cells: Cell[]): Cell[][] {
  const rows: Cell[][] = [];
  if (!mayBeSplit || !HEAD.test(String(cells[index]))) return rows;
  for (let last = index + 1; last <= index + MAX_COMMAS; last++) {
    if (!GROUP.test(String(cells[last]))) break;
    const amount = cells.slice(index, last + 1).join();
    rows.push([...cells.slice(0, index), amount, ...cells.slice(last + 1)]);
  }
  return rows;
}

/** Whether the cells suit their columns, with amounts joined or not. People leave out a row's last cells. */
function linesUp([column, ...later]: RowColumn[], cells: Cell[]): boolean {
  if (!column || cells.slice(column.index).every(isBlank)) return true;
  return (
    (column.accepts(cells[column.index]) && linesUp(later, cells)) ||
    joinings(column, cells).some((joined) => linesUp(later, joined))
  );
}

/**
 * The first column of a comma-separated row that may hold the 48 of an unquoted 48,600.
 * Counting cells can't tell, so the two are taken as they stand only if joining them
 * would put a later cell in a column that refuses it.
 */
export function findSplitAmount<Column extends RowColumn>(
  columns: Column[],
  cells: Cell[],
): Column | undefined {
  return columns.find((column, at) =>
    joinings(column, cells).some((joined) =>
      linesUp(columns.slice(at + 1), joined),
    ),
  );
}
