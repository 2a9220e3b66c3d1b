import {
  MAX_REPORT_ROWS,
  type Locale,
  type ReportColumnDto,
  type ReportDto,
} from '@travel-booking/contract';
import { ApiError } from '../../common/api-error';
import { textWidth } from '../files/text-width';
import type { WrittenCell } from '../files/write-table';

export type ReportColumn = [
  en: string,
  ja: string,
  type: ReportColumnDto['type'],
  leastWidth: number,
];

export type ReportRow<Columns> = Record<keyof Columns, WrittenCell>;

export interface DateSpan {
  dateFrom: string;
  dateTo: string;
}

/** Longer text, such as a request, wraps. */
const WIDEST_COLUMN = 32;

function widthFor(cells: WrittenCell[], leastWidth: number): number {
  const widest = cells.reduce<number>(
    (width, cell) => Math.max(width, textWidth(`${cell ?? ''}`)),
    leastWidth,
  );
  return Math.min(widest, WIDEST_COLUMN);
}

export function reportOf<Columns extends Record<string, ReportColumn>>(
  title: string,
  columns: Columns,
  locale: Locale,
  rows: ReportRow<Columns>[],
  totals?: ReportRow<Columns>,
): ReportDto {
  if (rows.length > MAX_REPORT_ROWS)
    throw new ApiError(
      413,
      'report_too_long',
      `The list has more than ${MAX_REPORT_ROWS} rows. Choose fewer dates.`,
    );
  const keys = Object.keys(columns);
  const cellsOf = (row: ReportRow<Columns>): WrittenCell[] =>
    keys.map((key) => row[key]);
  return {
    title,
    columns: Object.entries(columns).map(
      ([key, [en, ja, type, leastWidth]]) => {
        const header = { en, ja }[locale];
        const cells = [header, ...rows.map((row) => row[key])];
        return { key, header, type, width: widthFor(cells, leastWidth) };
      },
    ),
    rows: rows.map(cellsOf),
    totals: totals ? cellsOf(totals) : null,
  };
}
