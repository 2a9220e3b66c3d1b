import { Injectable } from '@nestjs/common';
import {
  idRule,
  type ArticleState,
  type StaffArticleDto,
  type StaffArticlePageDto,
  type StaffArticleQueryDto,
  type StaffArticleRowDto,
} from '@travel-booking/contract';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import {
  cursorInstant,
  pageSize,
  readCursor,
  toPage,
} from '../../common/paging';
import { Database } from '../../database/database';
import { pictureJson } from '../../media/picture-sql';
import { countsJson, firstRecentDay } from '../article-counts';
import { ArticleSearch } from '../article-search';
import { IS_VISIBLE, Parameters, translationJson } from '../article-sql';

type Stored<Dto> = Omit<Dto, 'updatedAt' | 'publishedAt'> & {
  updatedAt: Date;
  publishedAt: Date | null;
};

/** Every statement here takes `now` as $1, and the first day to count as $2. */
const IS_IN_STATE: Record<ArticleState, string> = {
  draft: 'a.published_at is null',
  scheduled: 'a.published_at > $1',
  published: IS_VISIBLE,
};

const STATE = `case when ${IS_IN_STATE.draft} then 'draft'
  when ${IS_IN_STATE.scheduled} then 'scheduled' else 'published' end`;

const ROW_COLUMNS = `a.id, a.version, a.updated_by as "updatedBy", a.updated_at as "updatedAt",
  a.title, ${pictureJson('a.hero_picture_id')} as hero, ${STATE} as state, a.published_at as "publishedAt",
  a.locale, a.is_lead as "isLead", a.changes is not null as "hasChanges", ${countsJson('a.id', '$2')} as counts`;

const WORKING_CONTENT = `(jsonb_build_object('title', a.title, 'summary', a.summary, 'body', a.body,
  'heroPictureId', a.hero_picture_id, 'heroAlt', a.hero_alt, 'destinationIds', a.destination_ids,
  'productIds', a.product_ids) || coalesce(a.changes, '{}'))`;

/** The `ArticleCopyDto` of a stored `Content`. */
export function copyJson(content: string): string {
  return `(select (c - 'heroPictureId') || jsonb_build_object('hero', ${pictureJson(`(c ->> 'heroPictureId')::uuid`)})
    from (select ${content}) stored (c))`;
}

function withTextInstants<Dto extends StaffArticleRowDto>(
  row: Stored<Dto>,
): Dto {
  return {
    ...row,
    updatedAt: row.updatedAt.toISOString(),
    publishedAt: row.publishedAt?.toISOString() ?? null,
  } as Dto;
}

/** What editors see: articles in every state. */
@Injectable()
export class StaffArticleViews {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly search: ArticleSearch,
  ) {}

  async list(query: StaffArticleQueryDto): Promise<StaffArticlePageDto> {
    const parameters = this.commonParameters();
    const conditions = ['true'];
    const after = readCursor(query, [cursorInstant, idRule]);
    if (after)
      conditions.push(
        `(a.updated_at, a.id) < (${parameters.add(after[0])}, ${parameters.add(after[1])})`,
      );
    if (query.state) conditions.push(IS_IN_STATE[query.state]);
    if (query.q) {
      const mentions = (await this.search.ranks(query.q)).at(-1);
      conditions.push(mentions?.(parameters) ?? 'false');
    }
    const rows = await this.db.query<Stored<StaffArticleRowDto>>(
      `select ${ROW_COLUMNS} from article a where ${conditions.join(' and ')}
       order by a.updated_at desc, a.id desc limit ${parameters.add(pageSize(query) + 1)}`,
      parameters.values,
    );
    return toPage(rows.map(withTextInstants), query, (row) => [
      row.updatedAt,
      row.id,
    ]);
  }

  async get(id: string): Promise<StaffArticleDto> {
    const parameters = this.commonParameters();
    const row = await this.db.queryOne<Stored<StaffArticleDto>>(
      `select ${ROW_COLUMNS}, a.summary, a.body, a.hero_alt as "heroAlt",
         a.destination_ids as "destinationIds", a.product_ids as "productIds", a.save_id as "saveId",
         ${copyJson(WORKING_CONTENT)} as "workingCopy", ${translationJson()} as translation
       from article a where a.id = ${parameters.add(id)}`,
      parameters.values,
    );
    if (!row) throw notFound('article');
    return withTextInstants(row);
  }

  private commonParameters(): Parameters {
    const parameters = new Parameters();
    const now = this.clock.now();
    parameters.add(now);
    parameters.add(firstRecentDay(now));
    return parameters;
  }
}
