import { isLatinName, plainWidth, ticketName } from '@travel-booking/contract';
import { SqlValues } from '../database/sql-values';
import { charactersOf, holdsEveryWord, textOf } from '../database/word-search';
import { containsPattern } from '../common/paging';
import type { Database } from '../database/database';
import { ACCOUNT_WORDS } from '../users/user.entity';
import { BOOKING_WORDS } from './booking.entity';
import { TRAVELLER_WORDS } from './traveller.entity';

const MAX_WORDS = 6;
const TRIGRAM = 3;

/** With this many matches, reading the newest bookings mostly fills a page sooner than sorting the matches. */
export const MANY_MATCHES = 1000;

/** A part of a booking that may hold every word of a search. */
interface Source {
  /** A query that finds the ids of such bookings through an index. It may stop after `most`. */
  ids: (values: SqlValues, most: number | 'all') => string;
  /** Whether the row `booking` is one of them. */
  test: (values: SqlValues) => string;
}

export interface Matches {
  /** Then `condition` has to test each booking. Otherwise it lists them. */
  areMany: boolean;
  /** SQL on the row `booking`. */
  condition: (values: SqlValues) => string;
}

const isAscii = (word: string): boolean => /^[ -~]*$/.test(word);

/** Spelled as `ACCOUNT_WORDS` and `BOOKING_WORDS` are: small letters, with no accents or hyphens. */
function wordsOf(typed: string): string[] {
  return plainWidth(typed)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’()‐-―−-]/g, '')
    .normalize('NFC')
    .split(' ')
    .filter(Boolean)
    .slice(0, MAX_WORDS);
}

/** No index finds one or two letters inside a word, so when they are all there is, they must start one. */
function patternsOf(words: string[]): string[] {
  const areShort = words.every(
    (word) => isAscii(word) && word.length < TRIGRAM,
  );
  return words.map((word) => containsPattern(areShort ? ` ${word}` : word));
}

/** `all` keeps this off the indexes. */
function holdsAll(text: string, words: string[], values: SqlValues): string {
  return `${text} like all(${values.add(patternsOf(words), 'text[]')})`;
}

/** The same, with conditions that the text's indexes answer. */
function findsAll(text: string, words: string[], values: SqlValues): string {
  const characters = words.join('').replace(/[ -~]/g, '');
  // Everyone at a domain shares its trigrams, so only the mailbox narrows an address.
  const clues = patternsOf(
    words.map((word) => word.replace(/(?<=...@).*/, '')),
  ).filter(
    (pattern) => pattern.startsWith('% ') || /[a-z\d]{3}/i.test(pattern),
  );
  return [
    holdsAll(text, words, values),
    ...(characters
      ? [
          `${charactersOf(text)} @> ${charactersOf(values.add(characters, 'text'))}`,
        ]
      : clues.map((clue) => `${text} like ${values.add(clue, 'text')}`)),
  ].join(' and ');
}

function ownFields(words: string[]): Source {
  return {
    ids: (values) =>
      `select id from booking where ${findsAll(BOOKING_WORDS, words, values)}`,
    test: (values) => holdsAll(BOOKING_WORDS, words, values),
  };
}

function member(words: string[]): Source {
  return {
    ids: (
      values,
    ) => `select unnest(array(select id from booking where user_id = account.id))
      from account where ${findsAll(ACCOUNT_WORDS, words, values)}`,
    test: (values) =>
      `(select ${holdsAll(ACCOUNT_WORDS, words, values)} from account where id = booking.user_id)`,
  };
}

function traveller(name: string): Source {
  const words = ticketName(name).split(' ').slice(0, MAX_WORDS);
  return {
    ids: (values) =>
      `select booking_id from traveller where ${findsAll(TRAVELLER_WORDS, words, values)}`,
    test: (values) =>
      `(select bool_or(${holdsAll(TRAVELLER_WORDS, words, values)}) from traveller where booking_id = booking.id)`,
  };
}

function productOrInn(typed: string): Source {
  const holds = (values: SqlValues, ...columns: string[]): string =>
    holdsEveryWord(textOf(...columns), typed, values).join(' and ');
  const products = (
    values: SqlValues,
  ): string => `select id from product where ${holds(values, 'title', 'title_ja')}
    union all
    select id from product where accommodation_id = any(array(select id from accommodation where ${holds(values, 'name', 'name_ja')}))`;
  return {
    ids: (
      values,
      most,
    ) => `select unnest(array(select id from booking where product_id = found.id limit ${most}))
      from (${products(values)}) found`,
    test: (values) => `booking.product_id in (${products(values)})`,
  };
}

/** Addresses are so alike that their trigrams narrow little, so a whole one is looked up as it stands. */
function wholeAddress(typed: string): Source[] {
  const address = plainWidth(typed).toLowerCase();
  if (!/^\S+@\S+\.\S+$/.test(address)) return [];
  const tests: Source['test'][] = [
    (values) => `booking.contact_email = ${values.add(address, 'text')}`,
    (values) =>
      `booking.user_id = (select id from account where email = ${values.add(address, 'text')})`,
  ];
  return tests.map((test) => ({
    ids: (values) => `select id from booking where ${test(values)}`,
    test,
  }));
}

function personOrNumber(typed: string): Source[] {
  const words = wordsOf(typed);
  if (words.length === 0) return [];
  return [
    words.every(isAscii) && ownFields(words),
    member(words),
    isLatinName(typed) && traveller(typed),
  ].filter((source) => source !== false);
}

function trip(typed: string): Source[] {
  const mayBeTitle =
    !typed.includes('@') &&
    wordsOf(typed).some((word) => /[a-z]{3}/.test(word) || !isAscii(word));
  return mayBeTitle ? [productOrInn(typed)] : [];
}

function theirsOnTrip(who: string, where: string): Source[] {
  const people = personOrNumber(who);
  if (people.length === 0) return [];
  return trip(where).map((onTrip) => ({
    // `exists` spares looking for the person when the words name no trip.
    ids: (
      values,
    ) => `select id from booking where exists (${onTrip.ids(values, 1)}) and ${onTrip.test(values)}
      and id = any(array(${idsOf(people, values, 'all')}))`,
    test: (values) => `(${onTrip.test(values)} and ${anyOf(people, values)})`,
  }));
}

/** Some words name the person and the rest the trip, in either order: `sato kyoto`. */
function personOnTrip(typed: string): Source[] {
  const words = plainWidth(typed).split(' ').slice(0, MAX_WORDS);
  return words.slice(1).flatMap((_, index) => {
    const head = words.slice(0, index + 1).join(' ');
    const tail = words.slice(index + 1).join(' ');
    return [...theirsOnTrip(head, tail), ...theirsOnTrip(tail, head)];
  });
}

function idsOf(
  sources: Source[],
  values: SqlValues,
  most: number | 'all',
): string {
  return sources.map(({ ids }) => ids(values, most)).join(' union all ');
}

function anyOf(sources: Source[], values: SqlValues): string {
  return `(${sources.map(({ test }) => test(values)).join(' or ')})`;
}

async function idsFrom(
  db: Database,
  sources: Source[],
  most: number,
): Promise<string[]> {
  if (sources.length === 0) return [];
  const values = new SqlValues();
  // `materialized` hides the limit, for which the planner would trade the indexes for a scan.
  const found = await db.query<{ id: string }>(
    ...values.statement(`with found (id) as materialized (${idsOf(sources, values, most)})
      select id from found limit ${most}`),
  );
  return found.map(({ id }) => id);
}

/**
 * The bookings whose contact or member has exactly the address typed. With none, those whose number and contact,
 * member, traveller, or product or inn holds every word typed. Failing that, those whose person and trip hold
 * them between them. It stops looking at `many`.
 */
export async function findMatches(
  db: Database,
  typed: string,
  many: number = MANY_MATCHES,
): Promise<Matches> {
  for (const sources of [
    wholeAddress(typed),
    [...personOrNumber(typed), ...trip(typed)],
    personOnTrip(typed),
  ]) {
    const ids = await idsFrom(db, sources, many);
    if (ids.length === 0) continue;
    const areMany = ids.length === many;
    const condition: Matches['condition'] = (values) =>
      areMany
        ? anyOf(sources, values)
        : `booking.id = any(${values.add(ids, 'uuid[]')})`;
    return { areMany, condition };
  }
  return { areMany: false, condition: () => 'false' };
}

/** An SQL condition on the row `booking`: that `findMatches` finds it. */
export async function bookingMatches(
  db: Database,
  typed: string,
  values: SqlValues,
): Promise<string> {
  return (await findMatches(db, typed)).condition(values);
}
