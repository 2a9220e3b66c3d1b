import { Transform, Type } from 'class-transformer';
import { isEmail, ValidateIf, ValidateNested } from 'class-validator';
import { DateTime, IANAZone } from 'luxon';
import { isCalendarDate } from '../rules/calendar';
import { cleanLatinName, isLatinName, MAX_NAME_LENGTH } from '../rules/names';
import {
  Field,
  isBlank,
  judge,
  type FieldRule,
  type FieldSchema,
} from './field';
import type { Problem } from './problems';
import {
  plainWidth,
  readDate,
  readEmail,
  readNumber,
  readPhone,
  readTime,
  readYen,
} from './typed-input';

/** Keeps the price of the largest party inside a 32-bit column. */
export const MAX_YEN = 20_000_000;

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function isId(value: unknown): value is string {
  return typeof value === 'string' && UUID.test(value);
}

function onText(read: (text: string) => unknown): (value: unknown) => unknown {
  return (value) => (typeof value === 'string' ? read(value) : value);
}

/** The base of every rule for a string; features build their own on it. */
export function stringRule(
  schema: FieldSchema,
  read: (text: string) => string,
  problem: (text: string) => Problem | null,
): FieldRule {
  return {
    schema: { type: 'string', ...schema },
    clean: onText(read),
    problem: (value) => {
      if (typeof value !== 'string') return 'invalid';
      return UNSTORABLE.test(value) ? 'bad_character' : problem(value);
    },
  };
}

export interface TextOptions {
  /** Counted in code points, so an emoji is one. */
  max: number;
  /** 1 unless given; 0 allows an empty text. */
  min?: number;
  /** Keeps spaces at both ends, where they are data. */
  exact?: boolean;
}

export function textRule({ max, min = 1, exact }: TextOptions): FieldRule {
  return stringRule(
    { minLength: min, maxLength: max },
    (text) => (exact ? text : text.trim()),
    (text) => {
      const length = [...text].length;
      if (length < min) return `too_short:${min}`;
      return length > max ? `too_long:${max}` : null;
    },
  );
}

export interface NumberRange {
  min: number;
  max: number;
}

export function wholeNumberRule(
  { min, max }: NumberRange,
  read: (text: string) => unknown = readNumber,
  notWhole: Problem = 'whole_number',
): FieldRule {
  return {
    schema: { type: 'integer', minimum: min, maximum: max },
    clean: onText(read),
    problem: (value) => {
      if (typeof value !== 'number' || !Number.isInteger(value))
        return notWhole;
      if (value < min) return `too_small:${min}`;
      return value > max ? `too_large:${max}` : null;
    },
  };
}

export function choiceRule(choices: readonly string[]): FieldRule {
  return stringRule({ enum: [...choices] }, plainWidth, (text) =>
    choices.includes(text) ? null : 'choice',
  );
}

export const idRule: FieldRule = stringRule(
  { format: 'uuid' },
  (text) => text.toLowerCase(),
  (text) => (isId(text) ? null : 'invalid'),
);

export const dateRule: FieldRule = stringRule(
  { format: 'date' },
  readDate,
  (text) => (isCalendarDate(text) ? null : 'date'),
);

export function Text(options: TextOptions): PropertyDecorator {
  return Field(textRule(options));
}

/** A code such as an airport's or a seat's: plain width, upper case. */
export function Code(
  pattern: RegExp,
  problem: Problem = 'invalid',
): PropertyDecorator {
  return Field(
    stringRule(
      { pattern: pattern.source },
      (text) => plainWidth(text).toUpperCase(),
      (text) => (pattern.test(text) ? null : problem),
    ),
  );
}

export function WholeNumber(range: NumberRange): PropertyDecorator {
  return Field(wholeNumberRule(range));
}

export function Yen({
  min = 0,
  max = MAX_YEN,
}: Partial<NumberRange> = {}): PropertyDecorator {
  return Field(wholeNumberRule({ min, max }, readYen, 'yen'));
}

export function Flag(): PropertyDecorator {
  return Field({
    schema: { type: 'boolean' },
    clean: onText((text) =>
      /^(true|false)$/.test(text) ? text === 'true' : text,
    ),
    problem: (value) => (typeof value === 'boolean' ? null : 'invalid'),
  });
}

export function OneOf(choices: readonly string[]): PropertyDecorator {
  return Field(choiceRule(choices));
}

export function Id(): PropertyDecorator {
  return Field(idRule);
}

/** `YYYY-MM-DD`. */
export function CalendarDate(): PropertyDecorator {
  return Field(dateRule);
}

/** `HH:mm`. */
export function TimeOfDay(): PropertyDecorator {
  const pattern = /^([01]\d|2[0-3]):[0-5]\d$/;
  return Field(
    stringRule({ pattern: pattern.source }, readTime, (text) =>
      pattern.test(text) ? null : 'time',
    ),
  );
}

/** ISO 8601 with an offset. */
export function Instant(): PropertyDecorator {
  const pattern =
    /^(19|2[01])\d\d-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,6})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
  return Field(
    stringRule({ format: 'date-time' }, plainWidth, (text) =>
      pattern.test(text) && DateTime.fromISO(text).isValid ? null : 'instant',
    ),
  );
}

const zonesSeen = new Set<string>();

/** Asking Intl is slow, and an itinerary names the same few zones many times. */
function isTimeZone(text: string): boolean {
  if (zonesSeen.has(text)) return true;
  const isValid = /^[A-Za-z]/.test(text) && IANAZone.isValidZone(text);
  if (isValid) zonesSeen.add(text);
  return isValid;
}

export function TimeZone(): PropertyDecorator {
  return Field(
    stringRule({ example: 'Asia/Tokyo' }, plainWidth, (text) =>
      isTimeZone(text) ? null : 'time_zone',
    ),
  );
}

export function Email(): PropertyDecorator {
  return Field(
    stringRule({ format: 'email' }, readEmail, (text) =>
      !text.includes('"') && isEmail(text, { allow_utf8_local_part: false })
        ? null
        : 'email',
    ),
  );
}

/** `minDigits: 3` admits emergency numbers. */
export function Phone({
  minDigits = 8,
}: { minDigits?: number } = {}): PropertyDecorator {
  return Field(
    stringRule({ example: '090-1234-5678' }, readPhone, (text) => {
      const digits = text.replace(/\D/g, '').length;
      const fits =
        /^\+?[\d ().-]{3,30}$/.test(text) &&
        digits >= minDigits &&
        digits <= 15;
      return fits ? null : 'phone';
    }),
  );
}

export function LatinName(): PropertyDecorator {
  return Field(
    stringRule(
      { maxLength: MAX_NAME_LENGTH, example: 'SATO HANA' },
      cleanLatinName,
      (text) => (isLatinName(text) ? null : 'latin_name'),
    ),
  );
}

export function HttpsUrl(): PropertyDecorator {
  return Field(
    stringRule(
      { format: 'uri', maxLength: 2000 },
      (text) => text.trim().replace(/^https:/i, 'https:'),
      (text) =>
        text.length <= 2000 &&
        /^https:\/\/[\w-]+(\.[\w-]+)+(:\d+)?([/?#]\S*)?$/.test(text)
          ? null
          : 'https_url',
    ),
  );
}

export type DtoClass<Dto extends object = object> = new () => Dto;

function isRecord(value: unknown): boolean {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function nesting(dto: () => DtoClass, rule: FieldRule): PropertyDecorator {
  return (target, key) => {
    Type(dto)(target, key);
    Field(rule)(target, key);
    ValidateNested({ message: 'invalid' })(target, key);
  };
}

export function Nested(dto: () => DtoClass): PropertyDecorator {
  return nesting(dto, {
    schema: {},
    problem: (value) => (isRecord(value) ? null : 'invalid'),
  });
}

export interface ListSize {
  min?: number;
  max: number;
}

/** A list of DTOs (`() => TravellerDto`) or of plain values (`idRule`). */
export function ListOf(
  entry: (() => DtoClass) | FieldRule,
  { min = 0, max }: ListSize,
): PropertyDecorator {
  const schema = { minItems: min, maxItems: max };
  const each =
    (problemOf: (value: unknown) => Problem | null) =>
    (list: unknown): Problem | null => {
      if (!Array.isArray(list)) return 'invalid';
      if (list.length < min) return `too_few:${min}`;
      if (list.length > max) return `too_many:${max}`;
      return list.map(problemOf).find(Boolean) ?? null;
    };
  if (typeof entry === 'function') {
    return nesting(entry, {
      schema,
      problem: each((value) => (isRecord(value) ? null : 'invalid')),
    });
  }
  return Field({
    schema: { ...schema, type: 'array', items: entry.schema },
    // A query string gives a list of one as a bare value.
    clean: (list) => {
      const values = typeof list === 'string' ? [list] : list;
      return Array.isArray(values) && entry.clean
        ? values.map(entry.clean)
        : values;
    },
    problem: each((value) => judge(entry, value)),
  });
}

function blankMeans(blank: null | undefined): PropertyDecorator {
  return (target, key) => {
    Transform(({ value, obj }) => (isBlank(obj[key]) ? blank : value))(
      target,
      key,
    );
    ValidateIf((_dto, value) => !isBlank(value))(target, key);
  };
}

/** May be left out; null and blank text count as left out. */
export function Optional(): PropertyDecorator {
  return blankMeans(undefined);
}

/** May be left out or cleared; blank text becomes null. */
export function Nullable(): PropertyDecorator {
  return blankMeans(null);
}
