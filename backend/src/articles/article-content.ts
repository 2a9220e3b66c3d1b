import {
  ARTICLE_FIELDS,
  type ArticleContentDto,
  type ArticleField,
} from '@travel-booking/contract';
import { isDeepStrictEqual } from 'node:util';

/** All that an editor writes, with nothing left out. */
export type Content = Required<ArticleContentDto>;

/** Who last changed a field of the working copy. */
export interface FieldEdit {
  /** The article's version after the change. */
  version: number;
  writerId: string;
  turn: number;
  by: string;
}

export type FieldEdits = Partial<Record<ArticleField, FieldEdit>>;

function keyOf(field: ArticleField): keyof Content {
  return field === 'hero' ? 'heroPictureId' : field;
}

export function pickFields(
  content: Partial<Content>,
  fields: readonly ArticleField[],
): Partial<Content> {
  return Object.fromEntries(
    fields.map((field) => [keyOf(field), content[keyOf(field)]]),
  );
}

export function contentOf(article: Content): Content {
  return pickFields(article, ARTICLE_FIELDS) as Content;
}

export function filledIn(
  { heroPictureId, productIds, ...rest }: ArticleContentDto,
  earlierProductIds: string[] = [],
): Content {
  return contentOf({
    ...rest,
    heroPictureId: heroPictureId ?? null,
    productIds: productIds ?? earlierProductIds,
  });
}

export function differingFields(a: Content, b: Content): ArticleField[] {
  return ARTICLE_FIELDS.filter(
    (field) => !isDeepStrictEqual(a[keyOf(field)], b[keyOf(field)]),
  );
}
