import type { Page } from '../common/common.dto';
import { choiceRule, Id, ListOf, Nested, WholeNumber } from '../common/fields';
import {
  ARTICLE_VERSIONS,
  ArticleContentDto,
  ArticleCopyDto,
  StaffArticleDto,
} from './staff-article.dto';

/** The parts of an article that merge one by one. */
export const ARTICLE_FIELDS = [
  'title',
  'summary',
  'body',
  'hero',
  'heroAlt',
  'destinationIds',
  'productIds',
] as const satisfies (keyof ArticleCopyDto)[];
export type ArticleField = (typeof ARTICLE_FIELDS)[number];

export class SaveWorkingCopyDto {
  /** The version that the changes started from; 0 makes a draft with this id, unless it is there. */
  @WholeNumber({ ...ARTICLE_VERSIONS, min: 0 })
  version!: number;

  /** Chosen by the caller for one sitting. A writer never clashes with its own saves, so a lost reply does no harm. */
  @Id()
  writerId!: string;

  /** Rises with each of the writer's requests, so that a late one can't undo a later one. */
  @WholeNumber({ ...ARTICLE_VERSIONS, min: 0 })
  turn!: number;

  /** The parts of `content` to save. */
  @ListOf(choiceRule(ARTICLE_FIELDS), { max: ARTICLE_FIELDS.length })
  fields!: ArticleField[];

  @Nested(() => ArticleContentDto)
  content!: ArticleContentDto;
}

export class ClashDto {
  field!: ArticleField;
  /** The e-mail address of whoever changed it first. */
  by!: string;
}

export class SavedWorkingCopyDto {
  article!: StaffArticleDto;
  /** Parts that someone else had changed too. Theirs stand, and the caller's are in the history. */
  clashes!: ClashDto[];
}

export type RevisionKind = 'edited' | 'published' | 'set_aside';

export class ArticleRevisionRowDto {
  id!: string;
  kind!: RevisionKind;
  title!: string;
  savedBy!: string;
  savedAt!: string;
}

export class ArticleRevisionListDto implements Page<ArticleRevisionRowDto> {
  items!: ArticleRevisionRowDto[];
  nextCursor!: string | null;
}

export class ArticleRevisionDto extends ArticleRevisionRowDto {
  content!: ArticleCopyDto;
}
