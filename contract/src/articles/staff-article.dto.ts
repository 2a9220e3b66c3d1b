import {
  SearchPageQueryDto,
  StaffRecordDto,
  type Page,
} from '../common/common.dto';
import { Field, type FieldRule } from '../common/field';
import {
  Flag,
  Id,
  idRule,
  Instant,
  ListOf,
  Nullable,
  OneOf,
  Optional,
  stringRule,
  Text,
  WholeNumber,
} from '../common/fields';
import type { Locale } from '../common/locale';
import { PictureDto } from '../media/picture.dto';
import { TranslationDto } from './article.dto';

export const ARTICLE_LIMITS = {
  bodyBytes: 500 * 1024,
  title: 120,
  summary: 240,
  pictureText: 200,
  destinations: 8,
  trips: 6,
  chips: 40,
  pictures: 50,
} as const;

export const ARTICLE_STATES = ['draft', 'scheduled', 'published'] as const;
export type ArticleState = (typeof ARTICLE_STATES)[number];

export const articleBodyRule: FieldRule = stringRule(
  { description: 'HTML of at most 500 KB in UTF-8' },
  String,
  (html) =>
    new TextEncoder().encode(html).length > ARTICLE_LIMITS.bodyBytes
      ? 'body_too_large'
      : null,
);

export const ARTICLE_VERSIONS = { min: 1, max: 2 ** 31 - 1 };

/** Everything that an editor writes. A draft may leave any of it empty. */
export class ArticleContentDto {
  @Text({ min: 0, max: ARTICLE_LIMITS.title })
  title: string = '';

  @Text({ min: 0, max: ARTICLE_LIMITS.summary })
  summary: string = '';

  @Field(articleBodyRule)
  body: string = '';

  @Nullable()
  @Id()
  heroPictureId?: string | null;

  @Text({ min: 0, max: ARTICLE_LIMITS.pictureText })
  heroAlt: string = '';

  @ListOf(idRule, { max: ARTICLE_LIMITS.destinations })
  destinationIds: string[] = [];

  /** The trips under the article. With none, readers get the cheapest to its places. Left out of an edit, they stay. */
  @Optional()
  @ListOf(idRule, { max: ARTICLE_LIMITS.trips })
  productIds?: string[];
}

export class SaveArticleDto extends ArticleContentDto {
  /** Chosen by the caller and kept, so that after a lost reply it can tell its own save from someone else's. */
  @Optional()
  @Id()
  saveId?: string;
}

export class CreateArticleDto extends SaveArticleDto {
  /** Lets a draft that began offline be sent twice and stored once. */
  @Optional()
  @Id()
  id?: string;

  /** Publishes or schedules it in the same request. */
  @Optional()
  @Instant()
  publishedAt?: string;
}

export class UpdateArticleDto extends SaveArticleDto {
  @WholeNumber(ARTICLE_VERSIONS)
  version!: number;
}

export class ArticleVersionDto {
  @WholeNumber(ARTICLE_VERSIONS)
  version!: number;
}

export class PublishArticleDto extends ArticleVersionDto {
  /** Now, when left out. */
  @Optional()
  @Instant()
  publishedAt?: string;

  /** Publishes the working copy's changes too. Otherwise they go on waiting. */
  @Optional()
  @Flag()
  withChanges?: boolean;
}

export class RescheduleArticleDto {
  @Instant()
  publishedAt!: string;
}

export class PinArticleDto {
  @Flag()
  isLead!: boolean;
}

export class LinkTranslationDto {
  /** The same story in the other language; null parts them. */
  @Nullable()
  @Id()
  translationId?: string | null;
}

export class StaffArticleQueryDto extends SearchPageQueryDto {
  @Optional()
  @OneOf(ARTICLE_STATES)
  state?: ArticleState;
}

export class ArticleCountsDto {
  reads!: number;
  chipTaps!: number;
  bookings!: number;
}

export class ArticleDayDto extends ArticleCountsDto {
  /** In Japan. */
  date!: string;
}

export class ArticleResultsDto {
  total!: ArticleCountsDto;
  /** The last 30 days, ending today. */
  days!: ArticleDayDto[];
}

/** An article's content, as the editor shows it. */
export class ArticleCopyDto {
  title!: string;
  summary!: string;
  body!: string;
  hero!: PictureDto | null;
  heroAlt!: string;
  destinationIds!: string[];
  productIds!: string[];
}

export class StaffArticleRowDto extends StaffRecordDto {
  title!: string;
  hero!: PictureDto | null;
  state!: ArticleState;
  publishedAt!: string | null;
  locale!: Locale;
  /** It is pinned above the other articles in its language. */
  isLead!: boolean;
  /** The working copy differs from what is published or scheduled. */
  hasChanges!: boolean;
  /** Over the last 30 days. */
  counts!: ArticleCountsDto;
}

export class StaffArticlePageDto implements Page<StaffArticleRowDto> {
  items!: StaffArticleRowDto[];
  nextCursor!: string | null;
}

/** Its own content is what is published or scheduled; a draft's is its working copy. */
export class StaffArticleDto extends StaffArticleRowDto {
  summary!: string;
  body!: string;
  heroAlt!: string;
  destinationIds!: string[];
  productIds!: string[];
  workingCopy!: ArticleCopyDto;
  translation!: TranslationDto | null;
  /** The `saveId` of the last change to the content. */
  saveId!: string;
}
