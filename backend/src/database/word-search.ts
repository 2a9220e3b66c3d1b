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
