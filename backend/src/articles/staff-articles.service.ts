import { Injectable } from '@nestjs/common';
import {
  idRule,
  plainTextOf,
  type ArticleState,
  type CreateArticleDto,
  type FieldProblems,
  type PublishArticleDto,
  type StaffArticleDto,
  type StaffArticlePageDto,
  type StaffArticleQueryDto,
  type StaffArticleRowDto,
  type UpdateArticleDto,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import type { Actor } from '../common/access';
import { editConflict, invalidInput, notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { cursorInstant, pageSize, readCursor, toPage } from '../common/paging';
import { Database } from '../database/database';
import { pictureJson } from '../media/picture-sql';
import { ArticleComposer } from './article-composer';
import { Parameters } from './article-sql';
import { Article } from './article.entity';
import { toSearchQuery } from './search-terms';

type Stored<Dto> = Omit<Dto, 'updatedAt' | 'publishedAt'> & {
  updatedAt: Date;
  publishedAt: Date | null;
};

/** Every statement here takes `now` as $1. */
const IS_IN_STATE: Record<ArticleState, string> = {
  draft: 'a.published_at is null',
  scheduled: 'a.published_at > $1',
  published: 'a.published_at <= $1',
};

const STATE = `case when ${IS_IN_STATE.draft} then 'draft'
  when ${IS_IN_STATE.scheduled} then 'scheduled' else 'published' end`;

const ROW_COLUMNS = `a.id, a.version, a.updated_by as "updatedBy", a.updated_at as "updatedAt",
  a.title, ${pictureJson('a.hero_picture_id')} as hero, ${STATE} as state, a.published_at as "publishedAt"`;

function withTextInstants<Dto extends StaffArticleRowDto>(
  row: Stored<Dto>,
): Dto {
  return {
    ...row,
    updatedAt: row.updatedAt.toISOString(),
    publishedAt: row.publishedAt?.toISOString() ?? null,
  } as Dto;
}

/** Only a draft may be unfinished. */
function checkComplete({ publishedAt, title, body }: Article): void {
  if (!publishedAt) return;
  const missing: FieldProblems = {};
  if (!title) missing.title = 'required';
  if (!plainTextOf(body)) missing.body = 'required';
  if (Object.keys(missing).length > 0) throw invalidInput(missing);
}

@Injectable()
export class StaffArticlesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly composer: ArticleComposer,
  ) {}

  async list(query: StaffArticleQueryDto): Promise<StaffArticlePageDto> {
    const parameters = new Parameters();
    parameters.add(this.clock.now());
    const conditions = ['true'];
    const after = readCursor(query, [cursorInstant, idRule]);
    if (after)
      conditions.push(
        `(a.updated_at, a.id) < (${parameters.add(after[0])}, ${parameters.add(after[1])})`,
      );
    if (query.state) conditions.push(IS_IN_STATE[query.state]);
    if (query.q)
      conditions.push(
        `a.search_terms @@ ${parameters.add(toSearchQuery(query.q))}::tsquery`,
      );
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
    const row = await this.db.queryOne<Stored<StaffArticleDto>>(
      `select ${ROW_COLUMNS}, a.summary, a.body, a.hero_alt as "heroAlt",
         a.destination_ids as "destinationIds", a.save_id as "saveId"
       from article a where a.id = $2`,
      [this.clock.now(), id],
    );
    if (!row) throw notFound('article');
    return withTextInstants(row);
  }

  async create(dto: CreateArticleDto, actor: Actor): Promise<StaffArticleDto> {
    return this.db.transaction(async (em) => {
      const content = await this.composer.compose(dto);
      if (dto.id && (await em.count(Article, { id: dto.id })))
        throw editConflict();
      const article = em.create(Article, {
        ...content,
        ...(dto.id && { id: dto.id }),
        saveId: dto.saveId ?? randomUUID(),
        publishedAt: dto.publishedAt ? new Date(dto.publishedAt) : null,
      });
      article.stamp(actor, this.clock.now());
      checkComplete(article);
      return this.get(article.id);
    });
  }

  async update(
    id: string,
    dto: UpdateArticleDto,
    actor: Actor,
  ): Promise<StaffArticleDto> {
    return this.db.transaction(async () =>
      this.change(id, dto.version, actor, {
        ...(await this.composer.compose(dto)),
        saveId: dto.saveId ?? randomUUID(),
      }),
    );
  }

  async publish(
    id: string,
    { version, publishedAt }: PublishArticleDto,
    actor: Actor,
  ): Promise<StaffArticleDto> {
    return this.change(id, version, actor, {
      publishedAt: publishedAt ? new Date(publishedAt) : this.clock.now(),
    });
  }

  async unpublish(
    id: string,
    version: number,
    actor: Actor,
  ): Promise<StaffArticleDto> {
    return this.change(id, version, actor, { publishedAt: null });
  }

  async remove(id: string, version: number): Promise<void> {
    const removed = await this.db.query(
      'delete from article where id = $1 and version = $2 returning id',
      [id, version],
    );
    if (removed.length > 0) return;
    await this.get(id);
    throw editConflict();
  }

  private async change(
    id: string,
    version: number,
    actor: Actor,
    changes: Partial<Article>,
  ): Promise<StaffArticleDto> {
    return this.db.transaction(async (em) => {
      const article = await em.findOne(Article, id);
      if (!article) throw notFound('article');
      article.stamp(actor, this.clock.now(), version);
      checkComplete(Object.assign(article, changes));
      return this.get(id);
    });
  }
}
