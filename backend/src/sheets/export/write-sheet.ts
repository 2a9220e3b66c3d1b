import type { Locale, SheetFormat, SheetName } from '@travel-booking/contract';
import { writeTable, type WrittenCell } from '../files/write-table';
import { shown } from '../layouts/cell-kinds';
import { LAYOUTS } from '../layouts/layouts';

export interface SheetToWrite {
  name: SheetName;
  format: SheetFormat;
  locale: Locale;
  /** JSON arrays of rows, each an array in the order of the layout's columns. */
  batches: Buffer[];
}

/** Runs in the decoder, which keeps the request thread free. */
export function writeSheet({
  name,
  format,
  locale,
  batches,
}: SheetToWrite): Promise<Buffer> {
  const { title, columns } = LAYOUTS[name];
  function* rows(): Generator<WrittenCell[]> {
    for (const batch of batches)
      for (const row of JSON.parse(batch.toString()) as unknown[][])
        yield columns.map(({ kind }, index) => shown(kind, row[index], locale));
  }
  return writeTable({
    format,
    title: title[locale],
    columns: columns.map(({ header, kind, width }) => ({
      header: header[locale],
      type: kind.type,
      width,
    })),
    rows: rows(),
  });
}
