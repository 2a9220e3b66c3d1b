import {
  localized,
  openingOf,
  plainTextOf,
  readingsIn,
  type Locale,
  type NamedPlaceDto,
} from '@travel-booking/contract';
import { Destination } from '../catalog/entities';
import type { Database } from '../database/database';
import type { Article } from './article.entity';
import { toSearchVector } from './search-terms';

const TABLE = /<table>.*?<\/table>/gs;

/** In the order asked for; an unknown id is left out. */
export async function findPlaces(
  db: Database,
  ids: string[],
): Promise<NamedPlaceDto[]> {
  const places = await db.em.find(
    Destination,
    { id: { $in: ids } },
    {
      fields: ['name', 'nameJa'],
      disableIdentityMap: true,
    },
  );
  return ids.flatMap((id) => places.filter((place) => place.id === id));
}

export function namesById(
  places: NamedPlaceDto[],
  locale: Locale,
): Map<string, string> {
  return new Map(
    places.map((place) => [place.id, localized(place, 'name', locale)]),
  );
}

/** The stored columns that repeat an article's words and the names of its places. */
export function wordsOf(
  {
    title,
    summary,
    body,
    locale,
  }: Pick<Article, 'title' | 'summary' | 'body' | 'locale'>,
  places: NamedPlaceDto[],
): Pick<Article, 'teaser' | 'searchTerms' | 'headlineTerms'> {
  const text = plainTextOf(body);
  const placeNames = places.flatMap(({ name, nameJa }) => [name, nameJa]);
  return {
    teaser: summary || openingOf(plainTextOf(body.replace(TABLE, '')), locale),
    searchTerms: toSearchVector(
      [title, summary, ...placeNames, text, ...readingsIn(body)].join('\n'),
    ),
    headlineTerms: toSearchVector(title),
  };
}
