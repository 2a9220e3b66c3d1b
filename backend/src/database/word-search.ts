import { Index } from '@mikro-orm/core';
import { plainWidth } from '@travel-booking/contract';
import { containsPattern } from '../common/paging';
import type { SqlValues } from './sql-values';

const TRIGRAM = 3;

/** SQL that joins columns, which may be null, into one text in plain width. Normalizing is slow, so it asks first. */
export function textOf(...columns: string[]): string {
  const text = columns
    .map((column) => `coalesce(${column}, '')`)
    .join(` || ' ' || `);
  return `(case when (${text}) is nfkc normalized then ${text} else normalize(${text}, nfkc) end)`;
}

/** SQL for a text's characters, whose index finds what is too short for a trigram: 京都, 沖縄. */
export function charactersOf(text: string): string {
  return `string_to_array(lower(${text}), null)`;
}

/** The two indexes that answer `holdsEveryWord` on these columns. They are named after the first. */
export function WordIndexes(
  table: string,
  ...columns: string[]
): ClassDecorator {
  const text = textOf(...columns);
  const keys = {
    search: `${text} gin_trgm_ops`,
    characters: charactersOf(text),
  };
  return (entity) => {
    for (const [kind, key] of Object.entries(keys)) {
      const name = `${table}_${columns[0]}_${kind}`;
      const expression = `create index ${name} on ${table} using gin (${key})`;
      Index({ name, expression })(entity);
    }
  };
}

/** The conditions under which `text` holds every word of `q`. */
export function holdsEveryWord(
  text: string,
  q: string,
  values: SqlValues,
): string[] {
  const words = [...new Set(plainWidth(q).split(' ').filter(Boolean))];
  const short = words.filter((word) => [...word].length < TRIGRAM);
  // Nearly every title has any given Latin letter, so those would narrow nothing.
  const telling = short.join('').replace(/[ -~]/g, '');
  const conditions = words
    .filter((word) => !short.includes(word))
    .map(
      (word) => `${text} ilike ${values.add(containsPattern(word), 'text')}`,
    );
  // `all` keeps these off the trigram index, which would be read whole for them.
  if (short.length > 0)
    conditions.push(
      `${text} ilike all(${values.add(short.map(containsPattern), 'text[]')})`,
    );
  if (telling)
    conditions.push(
      `${charactersOf(text)} @> ${charactersOf(values.add(telling, 'text'))}`,
    );
  return conditions;
}
