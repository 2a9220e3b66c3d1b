import {
  SearchPageQueryDto,
  StaffRecordDto,
  type Page,
} from '../common/common.dto';
import { Field, type FieldRule } from '../common/field';
import {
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
import { PictureDto } from '../media/picture.dto';

export const ARTICLE_LIMITS = {
  bodyBytes: 500 * 1024,
  title: 120,
  summary: 240,
  pictureText: 200,
  destinations: 8,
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

const VERSIONS = { min: 1, max: 2 ** 31 - 1 };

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
  @WholeNumber(VERSIONS)
  version!: number;
}

export class ArticleVersionDto {
  @WholeNumber(VERSIONS)
  version!: number;
}

export class PublishArticleDto extends ArticleVersionDto {
  /** Now, when left out. */
  @Optional()
  @Instant()
  publishedAt?: string;
}

export class StaffArticleQueryDto extends SearchPageQueryDto {
  @Optional()
  @OneOf(ARTICLE_STATES)
  state?: ArticleState;
}

export class StaffArticleRowDto extends StaffRecordDto {
  title!: string;
  hero!: PictureDto | null;
  state!: ArticleState;
  publishedAt!: string | null;
}

export class StaffArticlePageDto implements Page<StaffArticleRowDto> {
  items!: StaffArticleRowDto[];
  nextCursor!: string | null;
}

export class StaffArticleDto extends StaffArticleRowDto {
  summary!: string;
  body!: string;
  heroAlt!: string;
  destinationIds!: string[];
  /** The `saveId` of the last change to the content. */
  saveId!: string;
}
