import { Injectable } from '@nestjs/common';
import {
  idRule,
  pictureIdsIn,
  type ArticleCardDto,
  type ArticleDto,
  type ArticlePageDto,
  type ArticleQueryDto,
  type NamedPlaceDto,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { placesWithinSql } from '../catalog/catalog-sql';
import { DestinationsService } from '../catalog/destinations/destinations.service';
import { notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { cursorInstant, pageSize, readCursor, toPage } from '../common/paging';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { PicturesService } from '../media/pictures.service';
import type { ComposedArticle } from './article-composer';
import { CARD_COLUMNS, Parameters } from './article-sql';
import { toSearchQuery } from './search-terms';

type CardRow = Omit<
  ArticleCardDto,
  'heroImageUrl' | 'destinationIds' | 'publishedAt'
> & { publishedAt: Date };

interface Text {
  body: string;
  linkedDestinationIds: string[];
}

const RELATED_COUNT = 3;
const NEWEST_FIRST = 'order by a.published_at desc, a.id desc';

/** The one test of whether readers may see an article. Every statement here takes `now` as $1. */
const IS_VISIBLE = 'a.published_at <= $1';

/** What readers see. Nothing here returns a draft or a scheduled article. */
@Injectable()
export class ArticlesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly destinations: DestinationsService,
    private readonly pictures: PicturesService,
  ) {}

  async list(query: ArticleQueryDto): Promise<ArticlePageDto> {
    const parameters = new Parameters();
    parameters.add(this.clock.now());
    const conditions = [IS_VISIBLE];
    const after = readCursor(query, [cursorInstant, idRule]);
    if (after)
      conditions.push(
        `(a.published_at, a.id) < (${parameters.add(after[0])}, ${parameters.add(after[1])})`,
      );
    if (query.destinationId)
      conditions.push(
        `a.linked_destination_ids && ${placesWithinSql(`${parameters.add(query.destinationId)}::uuid`)}`,
      );
    if (query.q)
      conditions.push(
        `a.search_terms @@ ${parameters.add(toSearchQuery(query.q))}::tsquery`,
      );
    const rows = await this.db.query<CardRow>(
      `select ${CARD_COLUMNS} from article a where ${conditions.join(' and ')}
       ${NEWEST_FIRST} limit ${parameters.add(pageSize(query) + 1)}`,
      parameters.values,
    );
    return toPage(
      rows.map((row) => this.toCard(row)),
      query,
      (card) => [card.publishedAt, card.id],
    );
  }

  /** The destinations that have something to read, for the list's filter. */
  async places(): Promise<NamedPlaceDto[]> {
    return this.db.query<NamedPlaceDto>(
      `select d.id, d.name, d.name_ja as "nameJa" from destination d
       where exists (select from article a where ${IS_VISIBLE} and a.linked_destination_ids @> array[d.id])
       order by d.country <> 'JP', d.name`,
      [this.clock.now()],
    );
  }

  async card(id: string): Promise<ArticleCardDto | null> {
    const row = await this.db.queryOne<CardRow>(
      `select ${CARD_COLUMNS} from article a where ${IS_VISIBLE} and a.id = $2`,
      [this.clock.now(), id],
    );
    return row ? this.toCard(row) : null;
  }

  async read(id: string, departureAreaId?: string): Promise<ArticleDto> {
    const row = await this.db.queryOne<CardRow & Text>(
      `select ${CARD_COLUMNS}, a.body, a.linked_destination_ids as "linkedDestinationIds"
       from article a where ${IS_VISIBLE} and a.id = $2`,
      [this.clock.now(), id],
    );
    if (!row) throw notFound('article');
    return this.toArticle(row, departureAreaId);
  }

  /** What readers would get if this were published now. Nothing is stored. */
  async preview(article: ComposedArticle): Promise<ArticleDto> {
    const { body, linkedDestinationIds } = article;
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
    return this.toArticle({ ...row, body, linkedDestinationIds });
  }

  shareUrl(id: string): string {
    return `${this.settings.publicUrl}/articles/${id}/share`;
  }

  private async toArticle(
    { body, linkedDestinationIds, ...card }: CardRow & Text,
    departureAreaId?: string,
  ): Promise<ArticleDto> {
    const [pictures, chips, related] = await Promise.all([
      this.pictures.findMany(pictureIdsIn(body)),
      this.destinations.offers(linkedDestinationIds, departureAreaId),
      this.related(card, linkedDestinationIds),
    ]);
    return {
      ...this.toCard(card),
      body,
      pictures,
      chips,
      related,
      shareUrl: this.shareUrl(card.id),
    };
  }

  /** The newest on the same places, topped up with the newest in the same language. */
  private async related(
    { id, locale }: CardRow,
    destinationIds: string[],
  ): Promise<ArticleCardDto[]> {
    const newest = (rank: number, condition: string): string =>
      `(select a.id, ${rank} as rank from article a
        where ${IS_VISIBLE} and a.id <> $2 and ${condition} ${NEWEST_FIRST} limit ${RELATED_COUNT})`;
    const rows = await this.db.query<CardRow>(
      `select ${CARD_COLUMNS} from (
         select id, min(rank) as rank from (
           ${newest(1, 'a.linked_destination_ids && $3::uuid[]')}
           union all ${newest(2, 'a.locale = $4')}
         ) found group by id
       ) best join article a using (id)
       order by best.rank, a.published_at desc limit ${RELATED_COUNT}`,
      [this.clock.now(), id, destinationIds, locale],
    );
    return rows.map((row) => this.toCard(row));
  }

  private toCard(row: CardRow): ArticleCardDto {
    return {
      ...row,
      heroImageUrl:
        row.hero && `${this.settings.publicUrl}/pictures/${row.hero.id}`,
      destinationIds: row.places.map(({ id }) => id),
      publishedAt: row.publishedAt.toISOString(),
    };
  }
}
