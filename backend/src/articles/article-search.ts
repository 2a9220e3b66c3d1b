import { Injectable } from '@nestjs/common';
import { placesWithinSql } from '../catalog/catalog-sql';
import { DestinationsService } from '../catalog/destinations/destinations.service';
import { Database } from '../database/database';
import { isAboutSql, type Parameters } from './article-sql';
import { toSearchQuery } from './search-terms';

/** Further words are matched as text alone. */
const MOST_PLACE_WORDS = 4;

/** A condition on the article `a`. */
export type Condition = (parameters: Parameters) => string;

interface Word {
  terms: string | null;
  /** The places that the word names, and those inside them. */
  placeIds: string[];
}

function each(
  words: Word[],
  termsColumn: string,
  hasPlace: (placeIds: string) => string,
): Condition {
  return (parameters) =>
    words
      .map(({ terms, placeIds }) => {
        const inText = `a.${termsColumn} @@ ${parameters.add(terms)}::tsquery`;
        if (placeIds.length === 0) return inText;
        return `(${inText} or ${hasPlace(`${parameters.add(placeIds)}::uuid[]`)})`;
      })
      .join(' and ');
}

/** Understands what a reader typed, with places matched as the destination picker matches them. */
@Injectable()
export class ArticleSearch {
  constructor(
    private readonly db: Database,
    private readonly destinations: DestinationsService,
  ) {}

  /** Best first: articles about every word, then those that mention every word. */
  async ranks(typed: string): Promise<Condition[]> {
    const words = await this.wordsOf(typed);
    if (words.length === 0) return [];
    return [
      each(words, 'headline_terms', isAboutSql),
      each(
        words,
        'search_terms',
        (ids) => `a.linked_destination_ids && ${ids}`,
      ),
    ];
  }

  private async wordsOf(typed: string): Promise<Word[]> {
    const parts = typed.split(/[\s、,]+/).filter(toSearchQuery);
    if (parts.length === 0) return [];
    const whole = await this.wordOf(typed);
    if (parts.length === 1 || whole.placeIds.length > 0) return [whole];
    const words: Word[] = [];
    for (const part of parts.slice(0, MOST_PLACE_WORDS))
      words.push(await this.wordOf(part));
    const terms = toSearchQuery(parts.slice(MOST_PLACE_WORDS).join(' '));
    return terms ? [...words, { terms, placeIds: [] }] : words;
  }

  private async wordOf(text: string): Promise<Word> {
    const terms = toSearchQuery(text);
    const named = await this.destinations.meantBy(text);
    if (named.length === 0) return { terms, placeIds: [] };
    const within = await this.db.query<{ id: string }>(
      `select distinct unnest(${placesWithinSql('named.id')}) as id from unnest($1::uuid[]) named (id)`,
      [named],
    );
    return { terms, placeIds: within.map(({ id }) => id) };
  }
}
