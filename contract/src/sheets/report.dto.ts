import { CalendarDate, Code, Id, OneOf, Optional } from '../common/fields';
import { LanguageQueryDto, SHEET_FORMATS, type SheetFormat } from './sheet.dto';

export const REPORT_NAMES = ['rooms', 'passengers', 'sales'] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

export const MAX_REPORT_ROWS = 20_000;

export class ReportQueryDto extends LanguageQueryDto {
  /** Gives a file in place of JSON. */
  @Optional()
  @OneOf(SHEET_FORMATS)
  format?: SheetFormat;
}

export class DatedReportQueryDto extends ReportQueryDto {
  @CalendarDate()
  dateFrom!: string;

  /** `dateFrom` unless given. */
  @Optional()
  @CalendarDate()
  dateTo?: string;
}

export class RoomsReportQueryDto extends DatedReportQueryDto {
  @Id()
  accommodationId!: string;
}

export class PassengersReportQueryDto extends DatedReportQueryDto {
  @Id()
  legId!: string;
}

export class SalesReportQueryDto extends ReportQueryDto {
  /** `YYYY-MM`, in Japan's calendar. */
  @Code(/^(19|2[01])\d\d-(0[1-9]|1[0-2])$/)
  month!: string;
}

export class ReportColumnDto {
  /** The same in every language. */
  key!: string;
  header!: string;
  /** A date's cells are `YYYY-MM-DD`. */
  type!: 'text' | 'number' | 'yen' | 'date';
  /** In Latin characters. */
  width!: number;
}

export class ReportDto {
  title!: string;
  columns!: ReportColumnDto[];
  /** Each has a text, a number or null for every column. */
  rows!: unknown[][];
  totals!: unknown[] | null;
}
