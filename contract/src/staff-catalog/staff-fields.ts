import {
  Code,
  ListOf,
  Nullable,
  Text,
  WholeNumber,
  wholeNumberRule,
} from '../common/fields';

export const TITLE = { max: 120 };
export const NOTE = { min: 0, max: 1000 };
export const LONG_TEXT = { min: 0, max: 4000 };
export const GALLERY = { max: 12 };

/** A text's Japanese twin, which may be left blank. */
export function Twin({ max }: { max: number }): PropertyDecorator {
  return (target, key) => {
    Text({ max })(target, key);
    Nullable()(target, key);
  };
}

/** The version at which the record was opened. */
export function Version(): PropertyDecorator {
  return WholeNumber({ min: 1, max: 2 ** 31 - 1 });
}

/** Starts with a letter, so that a spreadsheet keeps it as text. */
export const SHORT_CODE = /^[A-Z][A-Z0-9-]{0,15}$/;

/** What staff type for a record. Left blank, a new record is given one and an edited one keeps its own. */
export function ShortCode(): PropertyDecorator {
  return (target, key) => {
    Code(SHORT_CODE, 'short_code')(target, key);
    Nullable()(target, key);
  };
}

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6] as const;

export function Weekdays(): PropertyDecorator {
  return ListOf(wholeNumberRule({ min: 0, max: 6 }), { min: 1, max: 7 });
}
