import { DestinationOfferDto, NamedPlaceDto } from '../catalog/destination.dto';
import { SearchPageQueryDto, type Page } from '../common/common.dto';
import { Id, Optional } from '../common/fields';
import type { Locale } from '../common/locale';
import { PictureDto } from '../media/picture.dto';

export class ArticleQueryDto extends SearchPageQueryDto {
  /** Articles on this destination or a place inside it. */
  @Optional()
  @Id()
  destinationId?: string;
}

export class ReadArticleQueryDto {
  /** Prices the chips with the trips that leave from here. */
  @Optional()
  @Id()
  departureAreaId?: string;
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

export class ArticleDto extends ArticleCardDto {
  /** Cleaned HTML; docs/articles.md lists what it may hold. */
  body!: string;
  /** The pictures in the body. */
  pictures!: PictureDto[];
  /** Every destination under the title or in the text, with what is on sale there now. */
  chips!: DestinationOfferDto[];
  related!: ArticleCardDto[];
  shareUrl!: string;
}
