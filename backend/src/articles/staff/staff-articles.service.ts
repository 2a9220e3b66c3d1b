import { Injectable } from '@nestjs/common';
import {
  ARTICLE_FIELDS,
  ArticleContentDto,
  plainTextOf,
  type ArticleField,
  type CreateArticleDto,
  type FieldProblems,
  type PublishArticleDto,
  type RevisionKind,
  type SavedWorkingCopyDto,
  type SaveWorkingCopyDto,
  type StaffArticleDto,
  type UpdateArticleDto,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import type { Actor } from '../../common/access';
import {
  ApiError,
  editConflict,
  invalidInput,
  notFound,
} from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { ArticleComposer, type ComposedArticle } from '../article-composer';
import {
  contentOf,
  differingFields,
  filledIn,
  pickFields,
  type Content,
  type FieldEdit,
} from '../article-content';
import { Article } from '../article.entity';
import { ArticleHistory } from './article-history';
import { mergeFields } from './merge-fields';
import { StaffArticleViews } from './staff-article-views';

type Writer = Omit<FieldEdit, 'version'>;

function writerOf(
  actor: Actor,
  writerId: string = randomUUID(),
  turn: number = 0,
): Writer {
  return { writerId, turn, by: actor.email };
}

function workingCopyOf(article: Article): Content {
  return { ...contentOf(article), ...article.changes };
}

function keepChanges(article: Article, working: Content): void {
  const fields = differingFields(article, working);
  article.changes = fields.length > 0 ? pickFields(working, fields) : null;
}

function noteEdits(
  article: Article,
  fields: readonly ArticleField[],
  edit: FieldEdit,
): void {
  const edits = fields.map((field) => [field, edit]);
  article.fieldEdits = { ...article.fieldEdits, ...Object.fromEntries(edits) };
}

/** Only a draft may be unfinished. */
function checkComplete({ publishedAt, title, body }: Article): void {
  if (!publishedAt) return;
  const missing: FieldProblems = {};
  if (!title) missing.title = 'required';
  if (!plainTextOf(body)) missing.body = 'required';
  if (Object.keys(missing).length > 0) throw invalidInput(missing);
}

/** Changes an article's content and whether readers see it. */
@Injectable()
export class StaffArticlesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly composer: ArticleComposer,
    private readonly history: ArticleHistory,
    private readonly views: StaffArticleViews,
  ) {}

  create(dto: CreateArticleDto, actor: Actor): Promise<StaffArticleDto> {
    const { id = randomUUID(), publishedAt, saveId } = dto;
    return this.inTurn(id, async (existing) => {
      if (existing) throw editConflict();
      const content = await this.composer.composeExactly(filledIn(dto));
      await this.insert(
        id,
        content,
        actor,
        writerOf(actor, saveId),
        publishedAt ? new Date(publishedAt) : null,
      );
      return this.views.get(id);
    });
  }

  /** Never changes what readers see. */
  saveWorkingCopy(
    id: string,
    dto: SaveWorkingCopyDto,
    actor: Actor,
  ): Promise<SavedWorkingCopyDto> {
    const writer = writerOf(actor, dto.writerId, dto.turn);
    const sent = pickFields(filledIn(dto.content), dto.fields);
    return this.inTurn(id, async (article) => {
      if (!article && dto.version > 0) throw notFound('article');
      const working = article
        ? workingCopyOf(article)
        : filledIn(new ArticleContentDto());
      const mine = await this.composer.compose({ ...working, ...sent });
      if (!article) {
        await this.insert(id, mine, actor, writer, null);
        return { article: await this.views.get(id), clashes: [] };
      }
      const changed = differingFields(working, mine).filter((field) =>
        dto.fields.includes(field),
      );
      const { taken, clashes } = mergeFields(changed, article.fieldEdits, dto);
      if (clashes.length > 0) await this.record(id, 'set_aside', mine, writer);
      if (taken.length > 0) {
        const merged = { ...working, ...pickFields(mine, taken) };
        if (article.publishedAt) keepChanges(article, merged);
        else
          Object.assign(
            article,
            taken.length === changed.length
              ? mine
              : await this.composer.compose(merged),
          );
        article.saveId = writer.writerId;
        noteEdits(article, taken, { ...writer, version: article.version + 1 });
        article.stamp(actor, this.clock.now());
        await this.record(id, 'edited', merged, writer);
      }
      return { article: await this.views.get(id), clashes };
    });
  }

  /** Replaces the content that readers get. Changes that wait in the working copy's other fields go on waiting. */
  replace(
    id: string,
    dto: UpdateArticleDto,
    actor: Actor,
  ): Promise<StaffArticleDto> {
    const writer = writerOf(actor, dto.saveId);
    return this.change(id, dto.version, actor, async (article) => {
      const content = await this.composer.composeExactly(
        filledIn(dto, article.productIds),
      );
      const changed = differingFields(article, content);
      const working = {
        ...workingCopyOf(article),
        ...pickFields(content, changed),
      };
      checkComplete(
        Object.assign(article, content, { saveId: writer.writerId }),
      );
      keepChanges(article, working);
      noteEdits(article, changed, { ...writer, version: article.version + 1 });
      return article.publishedAt ? 'published' : 'edited';
    });
  }

  publish(
    id: string,
    dto: PublishArticleDto,
    actor: Actor,
  ): Promise<StaffArticleDto> {
    return this.change(id, dto.version, actor, async (article) => {
      const now = this.clock.now();
      // A correction doesn't make a story new.
      const keptDate =
        dto.withChanges && this.isLive(article) ? article.publishedAt : now;
      if (dto.withChanges) await this.takeChanges(article);
      article.publishedAt = dto.publishedAt
        ? new Date(dto.publishedAt)
        : keptDate;
      checkComplete(article);
      return 'published';
    });
  }

  /** Moves the time alone, and only of an article that is still waiting for it. */
  reschedule(
    id: string,
    publishedAt: string,
    actor: Actor,
  ): Promise<StaffArticleDto> {
    return this.change(id, undefined, actor, async (article) => {
      if (!article.publishedAt || this.isLive(article))
        throw new ApiError(
          409,
          'not_scheduled',
          'The article is no longer scheduled.',
        );
      article.publishedAt = new Date(publishedAt);
    });
  }

  unpublish(
    id: string,
    version: number,
    actor: Actor,
  ): Promise<StaffArticleDto> {
    return this.change(id, version, actor, async (article) => {
      await this.takeChanges(article);
      article.publishedAt = null;
      article.isLead = false;
    });
  }

  remove(id: string, version: number): Promise<void> {
    return this.inTurn(id, async (article) => {
      if (!article) throw notFound('article');
      if (article.version !== version) throw editConflict();
      this.db.em.remove(article);
    });
  }

  private isLive({ publishedAt }: Article): boolean {
    return publishedAt !== null && publishedAt <= this.clock.now();
  }

  private async takeChanges(article: Article): Promise<void> {
    if (!article.changes) return;
    const content = await this.composer.compose(workingCopyOf(article));
    Object.assign(article, content, { changes: null });
  }

  private async insert(
    id: string,
    content: ComposedArticle,
    actor: Actor,
    writer: Writer,
    publishedAt: Date | null,
  ): Promise<void> {
    const article = Object.assign(new Article(), content, {
      id,
      publishedAt,
      saveId: writer.writerId,
    });
    article.stamp(actor, this.clock.now());
    noteEdits(article, ARTICLE_FIELDS, { ...writer, version: 1 });
    checkComplete(article);
    this.db.em.persist(article);
    await this.record(
      id,
      publishedAt ? 'published' : 'edited',
      content,
      writer,
    );
  }

  private record(
    articleId: string,
    kind: RevisionKind,
    content: Content,
    { writerId, by }: Writer,
  ): Promise<void> {
    return this.history.record({
      articleId,
      kind,
      content,
      writerId,
      savedBy: by,
    });
  }

  private change(
    id: string,
    version: number | undefined,
    actor: Actor,
    /** Says what kind of revision the result is, if it is one. */
    apply: (article: Article) => Promise<RevisionKind | void>,
  ): Promise<StaffArticleDto> {
    return this.inTurn(id, async (article) => {
      if (!article) throw notFound('article');
      if (version !== undefined && version !== article.version)
        throw editConflict();
      const kind = await apply(article);
      // Before anything is flushed, so that the version rises by one.
      article.stamp(actor, this.clock.now());
      if (kind) await this.record(id, kind, article, writerOf(actor));
      return this.views.get(id);
    });
  }

  /** Not a row lock: that can't cover a row still to be made, and a place's renaming locks the place before its articles. */
  private inTurn<Result>(
    id: string,
    work: (article: Article | null) => Promise<Result>,
  ): Promise<Result> {
    return this.db.transaction(async (em) => {
      await this.db.lockName(`article ${id}`);
      return work(await em.findOne(Article, id));
    });
  }
}
