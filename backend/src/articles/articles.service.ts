import { Injectable } from '@nestjs/common';
import {
  pictureIdsIn,
  type ArticleCardDto,
  type ArticleDto,
  type DatedTravellerFilterDto,
  type Locale,
  type ReadArticleQueryDto,
  type TranslationDto,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { DestinationsService } from '../catalog/destinations/destinations.service';
import { notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { PublicReads } from '../database/public-reads';
import { PicturesService } from '../media/pictures.service';
import { toCard, type CardRow } from './article-card';
import type { ComposedArticle } from './article-composer';
import {
  CARD_COLUMNS,
  IS_VISIBLE,
  isAboutSql,
  NEWEST_FIRST,
  translationJson,
} from './article-sql';

interface Text {
  body: string;
  linkedDestinationIds: string[];
  productIds: string[];
  translation: TranslationDto | null;
}

export type ArticleText = ArticleCardDto & Text;

const RELATED_COUNT = 3;

/** One article as readers see it. Nothing here returns a draft or a scheduled article. */
@Injectable()
export class ArticlesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly destinations: DestinationsService,
    private readonly pictures: PicturesService,
    private readonly reads: PublicReads,
  ) {}

  /** The article, or its translation if `choose` prefers that one's language. */
  async find(
    id: string,
    choose: (languages: Locale[]) => Locale | undefined,
  ): Promise<ArticleText | undefined> {
    const asWritten = await this.reads.short(() => this.text(id));
    const translation = asWritten?.translation;
    return translation &&
      choose([asWritten.locale, translation.locale]) === translation.locale
      ? this.reads.short(() => this.text(translation.id))
      : asWritten;
  }

  async read(
    id: string,
    { language, ...pricing }: ReadArticleQueryDto,
  ): Promise<ArticleDto> {
    const found = await this.find(id, () => language);
    if (!found) throw notFound('article');
    return this.toArticle(found, pricing);
  }

  /** What readers would get if this were published now. Nothing is stored. */
  async preview(
    article: ComposedArticle,
    pricing: DatedTravellerFilterDto,
  ): Promise<ArticleDto> {
    const { body, linkedDestinationIds, productIds } = article;
    const [row] = await this.db.query<CardRow>(
      `select ${CARD_COLUMNS} from json_populate_record(null::article, $1) a`,
      [
        {
          id: randomUUID(),
          title: article.title,
          teaser: article.teaser,
          locale: article.locale,
          hero_picture_id: article.heroPictureId,
          hero_alt: article.heroAlt,
          destination_ids: article.destinationIds,
          linked_destination_ids: linkedDestinationIds,
          reading_minutes: article.readingMinutes,
          published_at: this.clock.now(),
        },
      ],
    );
    return this.toArticle(
      {
        ...toCard(row, this.settings),
        body,
        linkedDestinationIds,
        productIds,
        translation: null,
      },
      pricing,
    );
  }

  shareUrl(id: string): string {
    return `${this.settings.publicUrl}/articles/${id}/share`;
  }

  private async text(id: string): Promise<ArticleText | undefined> {
    const row = await this.db.queryOne<CardRow & Text>(
      `select ${CARD_COLUMNS}, a.body, a.linked_destination_ids as "linkedDestinationIds", a.product_ids as "productIds",
         ${translationJson('t.published_at <= $1 and t.locale <> a.locale')} as translation
       from article a where ${IS_VISIBLE} and a.id = $2`,
      [this.clock.now(), id],
    );
    return row && { ...row, ...toCard(row, this.settings) };
  }

  private async toArticle(
    { linkedDestinationIds, ...article }: ArticleText,
    pricing: DatedTravellerFilterDto,
  ): Promise<ArticleDto> {
    const [pictures, chips, related] = await Promise.all([
      this.reads.short(() =>
        this.pictures.findMany(pictureIdsIn(article.body)),
      ),
      this.destinations.offers(linkedDestinationIds, pricing),
      this.reads.short(() =>
        this.related(
          article,
          article.destinationIds.length > 0
            ? article.destinationIds
            : linkedDestinationIds,
        ),
      ),
    ]);
    return {
      ...article,
      pictures,
      chips,
      related,
      shareUrl: this.shareUrl(article.id),
    };
  }

  /** In the same language: the newest about the same places, topped up with the newest. */
  private async related(
    { id, locale }: ArticleCardDto,
    destinationIds: string[],
  ): Promise<ArticleCardDto[]> {
    const newest = (rank: number, condition: string): string =>
      `(select a.id, ${rank} as rank from article a
        where ${IS_VISIBLE} and a.id <> $2 and a.locale = $4 and ${condition} ${NEWEST_FIRST} limit ${RELATED_COUNT})`;
    const rows = await this.db.query<CardRow>(
      `select ${CARD_COLUMNS} from (
         select id, min(rank) as rank from (
           ${newest(1, isAboutSql('$3::uuid[]'))}
           union all ${newest(2, 'true')}
         ) found group by id
       ) best join article a using (id)
       order by best.rank, a.published_at desc limit ${RELATED_COUNT}`,
      [this.clock.now(), id, destinationIds, locale],
    );
    return rows.map((row) => toCard(row, this.settings));
  }
}
