import { LEG_MODES, type LegMode } from '../catalog/catalog-codes';
import {
  CalendarDate,
  Flag,
  Id,
  OneOf,
  Optional,
  Text,
} from '../common/fields';
import { LOCALES, type Locale } from '../common/locale';

export const SHEET_NAMES = [
  'departures',
  'legs',
  'leg-allotments',
  'room-allotments',
] as const;
export type SheetName = (typeof SHEET_NAMES)[number];

export const SHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SheetFormat = (typeof SHEET_FORMATS)[number];

export const SHEET_LIMITS = {
  rows: 200_000,
  bytes: 15 * 1024 * 1024,
  unpackedBytes: 200 * 1024 * 1024,
  /** Of each of a reply's two lists. */
  listed: 200,
} as const;

export class LanguageQueryDto {
  /** The language of headers and messages; the agent's own unless given. */
  @Optional()
  @OneOf(LOCALES)
  language?: Locale;
}

/** A filter that does not belong to the sheet is refused. */
export class SheetExportQueryDto extends LanguageQueryDto {
  @OneOf(SHEET_FORMATS)
  format: SheetFormat = 'xlsx';

  /** For departures. */
  @Optional()
  @Id()
  productId?: string;

  /** For allotments: the leg or the room plan. */
  @Optional()
  @Id()
  ownerId?: string;

  /** For legs and their allotments. */
  @Optional()
  @Id()
  legId?: string;

  /** For room allotments. */
  @Optional()
  @Id()
  roomPlanId?: string;

  /** For room allotments. */
  @Optional()
  @Id()
  accommodationId?: string;

  /** For departures and allotments. Today in Japan unless given. */
  @Optional()
  @CalendarDate()
  dateFrom?: string;

  /** For departures and allotments. */
  @Optional()
  @CalendarDate()
  dateTo?: string;

  /** For legs, like the three that follow. */
  @Optional()
  @Text({ max: 200 })
  q?: string;

  @Optional()
  @OneOf(LEG_MODES)
  mode?: LegMode;

  @Optional()
  @Text({ max: 80 })
  fromName?: string;

  @Optional()
  @Text({ max: 80 })
  toName?: string;
}

export class SheetImportQueryDto extends LanguageQueryDto {
  /** Stores the rows, unless any has a problem. */
  @Flag()
  apply: boolean = false;

  /** A preview's `previewToken`. With it, a row that someone has edited since is a problem. */
  @Optional()
  @Text({ max: 100 })
  previewToken?: string;
}

export class SheetProblemDto {
  /** As the spreadsheet numbers it, from 1. */
  row!: number;
  /** The header as the file has it. */
  column!: string;
  code!: string;
  message!: string;
}

export class SheetCellChangeDto {
  column!: string;
  /** Null on a new row. */
  before!: string | null;
  after!: string;
}

export class SheetChangeDto {
  row!: number;
  /** Its code, and its date or name. */
  label!: string;
  isNew!: boolean;
  cells!: SheetCellChangeDto[];
}

export class SheetResultDto {
  /** True once the file's rows are stored. An apply with problems stores nothing, and counts nothing as created or updated. */
  applied!: boolean;
  created!: number;
  updated!: number;
  unchanged!: number;
  problemCount!: number;
  /** The first 200. */
  problems!: SheetProblemDto[];
  /** The first 200. */
  changes!: SheetChangeDto[];
  /** Headers that are not this sheet's, whose cells were not read. */
  ignoredColumns!: string[];
  previewToken!: string;
}

/** How far an import has come. While `reading`, the number of rows is not known yet. */
export interface SheetProgress {
  sheet: SheetName;
  stage: 'reading' | 'checking' | 'storing';
  done: number;
  total: number;
}
