import { plainToInstance } from 'class-transformer';
import { validateSync, type ValidationError } from 'class-validator';
import type { DtoClass } from './fields';
import type { FieldProblems } from './problems';

export const MAX_NESTING = 12;
const MAX_FIELDS = 100;
const MAX_ENTRIES = 1000;
const MAX_PROBLEMS = 50;

export type Checked<Dto> =
  | { value: Dto; fields?: undefined }
  | { value?: undefined; fields: FieldProblems };

/** Finds what class-transformer would overflow on, be slow over or silently drop. */
function shapeProblems(value: unknown, path: string[]): FieldProblems | null {
  if (typeof value !== 'object' || value === null) return null;
  if (path.length > MAX_NESTING) return { [path[0]]: 'invalid' };
  const most = Array.isArray(value) ? MAX_ENTRIES : MAX_FIELDS;
  if (Object.keys(value).length > most)
    return { [path.join('.') || 'body']: `too_many:${most}` };
  for (const [key, child] of Object.entries(value)) {
    if (key in Object.prototype)
      return { [[...path, key].join('.')]: 'unknown_field' };
    const problems = shapeProblems(child, [...path, key]);
    if (problems) return problems;
  }
  return null;
}

function flatten(
  errors: ValidationError[],
  prefix: string,
): [string, string][] {
  return errors.flatMap(
    ({ property, constraints, children = [] }): [string, string][] => {
      const path = prefix + property;
      if (!constraints) return flatten(children, `${path}.`);
      if (constraints.whitelistValidation) return [[path, 'unknown_field']];
      return [[path, constraints.field ?? Object.values(constraints)[0]]];
    },
  );
}

/** Cleans and judges input. HTTP, the socket and the app's forms all use it. */
export function checkDto<Dto extends object>(
  dto: DtoClass<Dto>,
  input: unknown,
): Checked<Dto> {
  const plain = input ?? {};
  if (typeof plain !== 'object' || Array.isArray(plain))
    return { fields: { body: 'invalid' } };
  const misshapen = shapeProblems(plain, []);
  if (misshapen) return { fields: misshapen };

  const value = plainToInstance(dto, plain, { exposeDefaultValues: true });
  const errors = validateSync(value, {
    whitelist: true,
    forbidNonWhitelisted: true,
    forbidUnknownValues: false,
  });
  if (errors.length === 0) return { value };
  return {
    fields: Object.fromEntries(flatten(errors, '').slice(0, MAX_PROBLEMS)),
  };
}
