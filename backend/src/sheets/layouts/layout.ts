import {
  fieldRuleOf,
  LegEditDto,
  type DtoClass,
  type FieldRule,
} from '@travel-booking/contract';
import { numberCell, type CellKind, type Words } from './cell-kinds';

export interface Column {
  field: string;
  header: Words;
  /** Other headers that mean this column. */
  aliases?: string[];
  kind: CellKind;
  /** The form's rule. A column with none is exported to be read, and never imported. */
  rule?: FieldRule;
  /** What an empty cell does: leaves the field alone, or sets it to this. It is a problem otherwise. */
  blank?: 'keeps' | { value: unknown };
  width?: number;
}

export interface Layout {
  /** The worksheet's name. */
  title: Words;
  columns: Column[];
  /** The fields that say which record a row is. A file must have their columns. */
  key: string[];
  /** The fields that name a row in a preview. */
  label: string[];
}

type Details = Partial<Omit<Column, 'field' | 'header' | 'kind'>>;

export function infoColumn(
  field: string,
  en: string,
  ja: string,
  kind: CellKind,
  details?: Details,
): Column {
  return { field, header: { en, ja }, kind, ...details };
}

/** Makes columns that are judged as the fields of a form are. */
export function columnsOf<Dto extends object>(
  form: DtoClass<Dto>,
): (
  field: keyof Dto & string,
  en: string,
  ja: string,
  kind: CellKind,
  details?: Details,
) => Column {
  return (field, en, ja, kind, details) =>
    infoColumn(field, en, ja, kind, {
      rule: fieldRuleOf(form, field),
      ...details,
    });
}

/** The version at which the row was exported. */
export const VERSION = columnsOf(LegEditDto)(
  'version',
  'Version',
  '版',
  numberCell,
  { blank: 'keeps', width: 8 },
);
