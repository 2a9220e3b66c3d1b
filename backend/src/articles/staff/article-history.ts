import { Injectable } from '@nestjs/common';
import {
  MINUTE_MS,
  pictureIdsIn,
  type ArticleRevisionDto,
  type ArticleRevisionRowDto,
} from '@travel-booking/contract';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { contentOf, type Content } from '../article-content';
import { ArticleRevision } from '../article-revision.entity';
import { copyJson } from './staff-article-views';

/** One writer's saves within this time are one revision. */
const SITTING_MS = 10 * MINUTE_MS;
/** Unless a save removes more characters than this, which may be a slip. */
const LARGE_CUT = 200;
/** Of each kind, so that a day's typing never pushes out what was published. */
export const KEPT_REVISIONS = 50;

export type NewRevision = Pick<
  ArticleRevision,
  'articleId' | 'kind' | 'content' | 'writerId' | 'savedBy'
>;

function picturesOf({ heroPictureId, body }: Content): string[] {
  return [...(heroPictureId ? [heroPictureId] : []), ...pictureIdsIn(body)];
}

function continues(
  last: ArticleRevision,
  next: NewRevision,
  now: Date,
): boolean {
  return (
    next.kind !== 'published' &&
    last.kind === next.kind &&
    last.writerId === next.writerId &&
    now.getTime() - last.startedAt.getTime() < SITTING_MS &&
    last.content.body.length - next.content.body.length <= LARGE_CUT
  );
}

const ROW_COLUMNS = `id, kind, content ->> 'title' as title, saved_by as "savedBy",
  to_char(saved_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "savedAt"`;

@Injectable()
export class ArticleHistory {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Call while the article is locked. */
  async record(revision: NewRevision): Promise<void> {
    const { articleId, kind, content } = revision;
    const now = this.clock.now();
    const saved = {
      content: contentOf(content),
      pictureIds: picturesOf(content),
      savedAt: now,
    };
    await this.db.transaction(async (em) => {
      await em.flush();
      const last = await em.findOne(
        ArticleRevision,
        { articleId },
        { orderBy: { position: 'desc' } },
      );
      if (last && continues(last, revision, now))
        return void Object.assign(last, saved);
      const position = (last?.position ?? 0) + 1;
      em.create(ArticleRevision, {
        ...revision,
        ...saved,
        position,
        startedAt: now,
      });
      const pushedOut = await em.find(
        ArticleRevision,
        { articleId, kind },
        { orderBy: { position: 'desc' }, offset: KEPT_REVISIONS },
      );
      em.remove(pushedOut);
    });
  }

  /** Newest first. */
  list(articleId: string): Promise<ArticleRevisionRowDto[]> {
    return this.db.query(
      `select ${ROW_COLUMNS} from article_revision where article_id = $1 order by position desc`,
      [articleId],
    );
  }

  async get(articleId: string, id: string): Promise<ArticleRevisionDto> {
    const revision = await this.db.queryOne<ArticleRevisionDto>(
      `select ${ROW_COLUMNS}, ${copyJson('content')} as content
       from article_revision where article_id = $1 and id = $2`,
      [articleId, id],
    );
    if (!revision) throw notFound('revision');
    return revision;
  }
}
