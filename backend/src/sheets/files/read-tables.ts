import { SHEET_LIMITS } from '@travel-booking/contract';
import AdmZip from 'adm-zip';
import { detect } from 'encoding-japanese';
import { decode } from 'iconv-lite';
import Papa from 'papaparse';
import { fileRefusal } from '../file-refusal';
import { NEEDS_APOSTROPHE, type Cell } from './table-file';

const ZIP = Buffer.from('PK\x03\x04');
/** An .xls file, or any workbook with a password. */
const COMPOUND_FILE = Buffer.from('d0cf11e0', 'hex');
const WORKSHEET = /^xl\/worksheets\/[^/]+\.xml$/;

/** How far down a header may be. */
export const MAX_HEADER_ROW = 50;

export interface TableReader {
  isHeader(cells: Cell[]): boolean;
  /** Once for each worksheet that has one. Rows are numbered as a spreadsheet shows them. */
  header(cells: Cell[], row: number, isCommaSeparated?: boolean): void;
  /** `isMalformed` is for a CSV row whose quotes don't pair up. */
  row(cells: Cell[], row: number, isMalformed?: boolean): void;
}

async function* worksheetRows(
  bytes: Buffer,
  sheet: number,
): AsyncGenerator<{ index: number; values: Cell[] }> {
  const { streamXlsxRows } = await import('hucre/xlsx');
  try {
    yield* streamXlsxRows(bytes, { sheet });
  } catch {
    throw fileRefusal('sheet_unreadable');
  }
}

function partsOf(bytes: Buffer): AdmZip.IZipEntry[] {
  try {
    return new AdmZip(bytes).getEntries();
  } catch {
    throw fileRefusal('sheet_unreadable');
  }
}

async function readWorkbook(bytes: Buffer, reader: TableReader): Promise<void> {
  const parts = partsOf(bytes);
  const unpacked = parts.reduce((sum, { header }) => sum + header.size, 0);
  if (unpacked > SHEET_LIMITS.unpackedBytes)
    throw fileRefusal('sheet_unpacks_too_large');
  const sheets = parts.filter(({ entryName }) => WORKSHEET.test(entryName));
  if (sheets.length === 0) throw fileRefusal('sheet_unreadable');
  for (const sheet of sheets.keys()) {
    let hasHeader = false;
    for await (const { index, values } of worksheetRows(bytes, sheet)) {
      if (hasHeader) reader.row(values, index + 1);
      else if (index >= MAX_HEADER_ROW) break;
      else if ((hasHeader = reader.isHeader(values)))
        reader.header(values, index + 1);
    }
  }
}

function unescaped(text: string): string {
  return text[0] === "'" && NEEDS_APOSTROPHE.test(text) ? text.slice(1) : text;
}

function readCsv(bytes: Buffer, reader: TableReader): void {
  const encoding = detect(bytes, ['UTF16', 'UTF8', 'SJIS']);
  if (!encoding) throw fileRefusal('sheet_unreadable');
  const text = decode(bytes, encoding).replace(/\r\n?/g, '\n');
  // The separator is the header's, since a title above it may have any.
  const header = text
    .split('\n', MAX_HEADER_ROW)
    .map((line) => Papa.parse<string[]>(line, { preview: 1 }))
    .find(({ data }) => reader.isHeader(data[0] ?? []));
  if (!header) return;
  const { delimiter } = header.meta;
  let row = 0;
  let hasHeader = false;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step: ({ data, errors }) => {
      row += 1;
      if (hasHeader) reader.row(data.map(unescaped), row, errors.length > 0);
      else if ((hasHeader = reader.isHeader(data)))
        reader.header(data, row, delimiter === ',');
    },
  });
}

/** Hands over the rows of an xlsx or CSV file one at a time, from its header on. */
export async function readTables(
  bytes: Buffer,
  reader: TableReader,
): Promise<void> {
  const start = bytes.subarray(0, 4);
  if (start.equals(COMPOUND_FILE)) throw fileRefusal('sheet_unreadable');
  return start.equals(ZIP)
    ? readWorkbook(bytes, reader)
    : readCsv(bytes, reader);
}
