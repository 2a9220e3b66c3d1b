import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import document from '../../openapi.json';

// Makes requests from the OpenAPI document: mostly right, with one thing wrong.

const HOSTILE: unknown[] = [
  ...[
    null,
    true,
    [],
    {},
    [[]],
    [null],
    [{}],
    { $ne: null },
    { constructor: 1 },
  ],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, '1e999', 'NaN'],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\uD800',
    '%',
    '_',
    '\\',
    "'",
    '"',
    '{',
    '<b>',
    '?',
    '$1',
    'ß',
    '😀'.repeat(3000),
    'x'.repeat(5000),
  ],
  ...[
    '2027-02-30',
    '0000-01-01',
    '1900-01-01',
    '2199-12-31',
    '9999-12-31',
    '24:00',
    '2027-13-01T00:00:00Z',
    'Mars/Olympus',
  ],
  JSON.parse('['.repeat(40) + ']'.repeat(40)),
  Array(300).fill('x'),
];

export interface Operation {
  method: string;
  path: string;
  access: string;
  query: any;
  body?: any;
}

export const OPERATIONS: Operation[] = Object.entries<any>(
  document.paths,
).flatMap(([path, methods]) =>
  Object.entries<any>(methods).map(
    ([method, { parameters, requestBody, 'x-access': access }]) => {
      const inQuery = parameters.filter(
        (parameter: any) => parameter.in === 'query',
      );
      const query = {
        properties: Object.fromEntries(
          inQuery.map(({ name, schema }: any) => [name, schema]),
        ),
        required: inQuery
          .filter(({ required }: any) => required)
          .map(({ name }: any) => name),
      };
      return {
        method,
        path,
        access,
        query,
        body: requestBody?.content['application/json']?.schema,
      };
    },
  ),
);

export class RequestGenerator {
  private readonly draws: Iterator<number>;
  /** Values that replies held, by field name; ids also by the address that listed them. */
  private readonly seen = new Map<string, unknown[]>();

  constructor(seed: number) {
    this.draws = fc
      .sample(fc.noBias(fc.nat(2 ** 30)), { seed, numRuns: 1_000_000 })
      .values();
  }

  chance = (probability: number) =>
    this.draws.next().value < probability * 2 ** 30;
  pick = <Item>(items: readonly Item[]): Item =>
    items[this.draws.next().value % items.length];

  learn(resource: string, reply: any, key = 'items') {
    if (Array.isArray(reply))
      return reply.forEach((item): void => this.learn(resource, item, key));
    if (reply && typeof reply === 'object') {
      if (reply.id)
        this.remember(key === 'items' ? resource : `${key}Id`, reply.id);
      return Object.entries(reply).forEach(([name, value]): void =>
        this.learn(resource, value, name),
      );
    }
    if (reply !== null) this.remember(key, reply);
  }

  idFor(resource: string) {
    return this.pick(
      this.seen.get(resource) ?? this.seen.get('id') ?? [randomUUID()],
    );
  }

  /** A value that fits `schema`, taken from `saved` where that has one. */
  fitting(schema: any, name = '', saved?: any): any {
    const reference = schema.$ref ?? schema.allOf?.[0].$ref;
    if (reference)
      return saved === null
        ? null
        : this.fitting(
            (document.components.schemas as any)[reference.split('/').pop()],
            name,
            saved,
          );
    if (schema.properties) {
      const wanted = (key: string) =>
        schema.required?.includes(key) ||
        saved?.[key] !== undefined ||
        this.chance(0.2);
      return Object.fromEntries(
        Object.keys(schema.properties)
          .filter(wanted)
          .map((key) => [
            key,
            this.fitting(schema.properties[key], key, saved?.[key]),
          ]),
      );
    }
    if (schema.type === 'array') {
      const items = Array.isArray(saved)
        ? saved
        : Array(Math.max(schema.minItems ?? 0, this.pick([0, 1, 1, 2]))).fill(
            undefined,
          );
      return items.map((item) =>
        this.fitting(schema.items, name.replace(/s$/, ''), item),
      );
    }
    if (saved !== undefined) return saved;
    if (schema.enum) return this.pick(schema.enum);
    if (this.seen.has(name) && this.chance(0.85))
      return this.pick(this.seen.get(name)!);
    if (schema.type === 'boolean') return this.chance(0.5);
    if (schema.type !== 'string')
      return this.pick([schema.minimum ?? 0, 1, 2, schema.maximum ?? 3]);
    const formats: Record<string, unknown[]> = {
      uuid: [this.idFor('id')],
      date: [
        '1900-01-01',
        '2199-12-31',
        ...(this.seen.get('date') ?? []).slice(0, 6),
      ],
      'date-time': [
        '1900-01-01T00:00:00Z',
        '2199-12-31T23:59:59+14:00',
        '2027-03-14T02:30:00-05:00',
      ],
      email: ['someone@example.com'],
      uri: ['https://airline.example/check-in'],
    };
    return (
      schema.example ??
      this.pick(
        formats[schema.format] ?? [
          'HND',
          '09:30',
          '京都',
          'x'.repeat(Math.min(schema.maxLength ?? 5, 5000)),
        ],
      )
    );
  }

  /** Replaces one value, at any depth. */
  spoiled(value: any): any {
    const keys = value && typeof value === 'object' ? Object.keys(value) : [];
    if (keys.length === 0 || this.chance(0.1)) return this.pick(HOSTILE);
    const key = this.pick(keys);
    return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
      [key]: this.spoiled(value[key]),
    });
  }

  private remember(name: string, value: unknown) {
    const values = this.seen.get(name) ?? [];
    if (values.length < 200 && !values.includes(value))
      this.seen.set(name, [...values, value]);
  }
}
