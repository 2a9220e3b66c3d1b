import { jsonArray, jsonObject, placeFields } from '../catalog/catalog-sql';
import { pictureJson } from '../media/picture-sql';

/** A sub-select giving the `NamedPlaceDto[]` of an id array expression, in its order. */
export function placesJson(idsExpression: string): string {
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

/** Collects a statement's parameters, so that a filter left out is left out of its plan too. */
export class Parameters {
  readonly values: unknown[] = [];

  add(value: unknown): string {
    return `$${this.values.push(value)}`;
  }
}
