import type { SheetFormat } from '@travel-booking/contract';
import { buffer } from 'node:stream/consumers';
import Papa from 'papaparse';
import { NEEDS_APOSTROPHE } from './table-file';
import { textWidth } from './text-width';

export type WrittenCell = string | number | null;

export interface WrittenColumn {
  header: string;
  /** A date's cells are `YYYY-MM-DD`. */
  type: 'text' | 'number' | 'yen' | 'date';
  /** In Latin characters. */
  width?: number;
}

export interface WrittenTable {
  format: SheetFormat;
  /** The worksheet's name, of which Excel takes few characters. */
  title: string;
  columns: WrittenColumn[];
  rows: Iterable<WrittenCell[]>;
}

// `@` keeps a cell text when someone edits it.
const NUMBER_FORMATS = {
  text: '@',
  number: '0',
  yen: '#,##0',
  date: 'yyyy/mm/dd',
};
const CSV_ROWS_AT_ONCE = 2000;

/** Japanese Excel takes a file for UTF-8 only if it starts with the mark. */
function writeCsv({ columns, rows }: WrittenTable): Buffer {
  const parts = [Buffer.from(Papa.BYTE_ORDER_MARK)];
  const waiting: WrittenCell[][] = [columns.map(({ header }) => header)];
  const flush = (): void => {
    const lines = Papa.unparse(waiting.splice(0), {
      escapeFormulae: NEEDS_APOSTROPHE,
    });
    parts.push(Buffer.from(`${lines}\r\n`));
  };
  for (const row of rows) {
    if (waiting.length === CSV_ROWS_AT_ONCE) flush();
    waiting.push(row);
  }
  flush();
  return Buffer.concat(parts);
}

async function writeWorkbook({
  title,
  columns,
  rows,
}: WrittenTable): Promise<Buffer> {
  const { writeXlsxStream } = await import('hucre/xlsx');
  function* cells(): Generator<(WrittenCell | Date)[]> {
    for (const row of rows)
      yield row.map((cell, index) =>
        cell && columns[index].type === 'date' ? new Date(cell) : cell,
      );
  }
  return buffer(
    writeXlsxStream(cells(), {
      name: title,
      freezePane: { rows: 1 },
      inlineStrings: false,
      columns: columns.map(({ header, type, width = 12 }) => ({
        header,
        numFmt: NUMBER_FORMATS[type],
        width: Math.max(width, textWidth(header) + 2),
      })),
    }),
  );
}

export async function writeTable(table: WrittenTable): Promise<Buffer> {
  return table.format === 'csv' ? writeCsv(table) : writeWorkbook(table);
}
