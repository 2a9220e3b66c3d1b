import { placeFields } from '../catalog/catalog-sql';
import { columns, jsonArray, jsonObject } from '../database/json-sql';
import { pictureJson } from '../media/picture-sql';

/** A sub-select giving the `NamedPlaceDto[]` of an id array expression, in its order. */
function placesJson(idsExpression: string): string {
  return `(select ${jsonArray(jsonObject(placeFields('d')), 'wanted.position')}
    from unnest(${idsExpression}::uuid[]) with ordinality wanted(id, position)
    join destination d on d.id = wanted.id)`;
}

/** What a card shows of the article `a`. */
export const CARD_COLUMNS = `a.id, a.title, a.teaser as summary, a.locale,
  ${pictureJson(
    `coalesce(a.hero_picture_id, (select picture_id from destination where id = a.linked_destination_ids[1]))`,
  )} as hero,
  case when a.hero_picture_id is null then '' else a.hero_alt end as "heroAlt",
  ${placesJson('a.destination_ids')} as places,
  a.reading_minutes as "readingMinutes", a.published_at as "publishedAt"`;

/** A sub-select giving the `TranslationDto` of the article `a`, if the translation `t` meets the condition. */
export function translationJson(condition: string = 'true'): string {
  return `(select ${jsonObject(columns('t', 'id', 'title', 'locale'))}
    from article t where t.id = a.translation_id and ${condition})`;
}

/** An article is about the places under its title, or with none there, those in its text. */
export function isAboutSql(placeIds: string): string {
  return `(a.linked_destination_ids && ${placeIds} and (a.destination_ids = '{}' or a.destination_ids && ${placeIds}))`;
}

/** The one test of whether readers may see the article `a`. A statement that uses it takes `now` as $1. */
export const IS_VISIBLE = 'a.published_at <= $1';

export const NEWEST_FIRST = 'order by a.published_at desc, a.id desc';

/** Collects a statement's parameters, so that a filter left out is left out of its plan too. */
export class Parameters {
  readonly values: unknown[] = [];

  add(value: unknown): string {
    return `$${this.values.push(value)}`;
  }
}
