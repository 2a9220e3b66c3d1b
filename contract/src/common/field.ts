import { Transform } from 'class-transformer';
import { registerDecorator } from 'class-validator';
import type { Problem } from './problems';

export type FieldSchema = Record<string, unknown>;

/** One kind of input: how it is tidied, judged and described in OpenAPI. */
export interface FieldRule {
  schema: FieldSchema;
  clean?: (value: unknown) => unknown;
  /** Never sees null or undefined. */
  problem: (value: unknown) => Problem | null;
}

export interface DescribedField {
  target: object;
  key: string;
  schema: FieldSchema;
  rule: FieldRule;
}

/** The server turns these into OpenAPI, so that the app needs no Swagger. */
export const describedFields: DescribedField[] = [];

/** The rule of one of a DTO's fields, for judging many values without building the DTO for each. */
export function fieldRuleOf(dto: new () => object, key: string): FieldRule {
  const instance = new dto();
  return describedFields.find(
    (field) =>
      field.key === key && instance instanceof field.target.constructor,
  )!.rule;
}

export function isBlank(value: unknown): boolean {
  return value == null || (typeof value === 'string' && value.trim() === '');
}

export function judge(rule: FieldRule, value: unknown): Problem | null {
  if (value == null) return 'required';
  const problem = rule.problem(value);
  return problem && isBlank(value) ? 'required' : problem;
}

/** Makes a property decorator of a rule. */
export function Field(rule: FieldRule): PropertyDecorator {
  return (target, key) => {
    const { clean, schema } = rule;
    describedFields.push({ target, key: String(key), schema, rule });
    if (clean) Transform(({ value }) => clean(value))(target, key);
    registerDecorator({
      name: 'field',
      target: target.constructor,
      propertyName: String(key),
      validator: {
        validate: (value: unknown) => judge(rule, value) === null,
        defaultMessage: (failure) => judge(rule, failure?.value) ?? 'invalid',
      },
    });
  };
}
