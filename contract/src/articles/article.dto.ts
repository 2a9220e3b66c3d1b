import { DatedTravellerFilterDto } from '../catalog/catalog-query.dto';
import { DestinationOfferDto, NamedPlaceDto } from '../catalog/destination.dto';
import {
  MAX_PAGE_SIZE,
  SearchPageQueryDto,
  type Page,
} from '../common/common.dto';
import { Id, idRule, ListOf, OneOf, Optional } from '../common/fields';
import { LOCALES, type Locale } from '../common/locale';
import { PictureDto } from '../media/picture.dto';

export class ArticleQueryDto extends SearchPageQueryDto {
  /** Articles about this destination or a place inside it. */
  @Optional()
  @Id()
  destinationId?: string;

  /** Every language, when left out. */
  @Optional()
  @OneOf(LOCALES)
  language?: Locale;
}

export class ArticleLanguageQueryDto {
  @Optional()
  @OneOf(LOCALES)
  language?: Locale;
}

export class ArticleIdsQueryDto {
  @ListOf(idRule, { max: MAX_PAGE_SIZE })
  ids: string[] = [];
}

export class ArticleIdsDto {
  ids!: string[];
}

/** What is counted for an article, day by day. */
export const ARTICLE_COUNTS = ['reads', 'chipTaps', 'bookings'] as const;
export type ArticleCount = (typeof ARTICLE_COUNTS)[number];

export class CountArticleQueryDto {
  @OneOf(ARTICLE_COUNTS)
  of!: ArticleCount;
}

/** The chips are priced for this area, party and dates. */
export class ReadArticleQueryDto extends DatedTravellerFilterDto {
  /** Answers with the article's translation, if that is in this language. */
  @Optional()
  @OneOf(LOCALES)
  language?: Locale;
}

export class ArticleCardDto {
  id!: string;
  /** Plain text, exactly as typed. */
  title!: string;
  /** The editor's summary, or else the opening of the text. */
  summary!: string;
  /** The language that the article is written in. */
  locale!: Locale;
  /** The editor's cover, or else the picture of the first destination. */
  hero!: PictureDto | null;
  heroAlt!: string;
  heroImageUrl!: string | null;
  /** The destinations under the title, in order. */
  destinationIds!: string[];
  /** The names of `destinationIds`. */
  places!: NamedPlaceDto[];
  readingMinutes!: number;
  publishedAt!: string;
}

export class ArticlePageDto implements Page<ArticleCardDto> {
  items!: ArticleCardDto[];
  nextCursor!: string | null;
}

export class ArticlePlaceListDto implements Page<NamedPlaceDto> {
  items!: NamedPlaceDto[];
  nextCursor!: string | null;
}

export class TranslationDto {
  id!: string;
  title!: string;
  locale!: Locale;
}

export class ArticleDto extends ArticleCardDto {
  /** Cleaned HTML; docs/articles.md lists what it may hold. */
  body!: string;
  /** The pictures in the body. */
  pictures!: PictureDto[];
  /** Every destination under the title or in the text, with the cheapest trip that the party can book there. */
  chips!: DestinationOfferDto[];
  /** The trips that the editor chose to show under it, in order. */
  productIds!: string[];
  /** The same story in the other language, if that is published. */
  translation!: TranslationDto | null;
  related!: ArticleCardDto[];
  shareUrl!: string;
}
