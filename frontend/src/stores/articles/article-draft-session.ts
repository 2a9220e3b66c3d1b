import {
  ARTICLE_FIELDS,
  type ArticleCopyDto,
  type ArticleField,
  type ClashDto,
  type StaffArticleDto,
} from '@travel-booking/contract';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import {
  type Draft,
  localDrafts,
} from '../../services/articles/local-article-drafts';
import {
  staffArticles,
  toContentDto,
} from '../../services/articles/staff-articles-service';
import { hasErrorCode, wasRefused } from '../../services/request-error';

export interface DraftState {
  draft: Draft;
  /** The server's last word; null until it has been reached. */
  saved: StaffArticleDto | null;
  /** False once the device has refused to store the changes. */
  isOnDevice: boolean;
  /** Why the last save failed. */
  error: unknown;
  /** The failure of a write that has since turned out to have gone through. */
  falseAlarm: unknown;
  /** Fields that someone else changed too. They stay unsent until the editor has chosen. */
  clashes: ClashDto[];
  isDeleted: boolean;
  /** Counts the times that a colleague's changes came in. */
  arrivals: number;
  /** Counts the times that the text was replaced, so that the text area starts afresh. */
  generation: number;
}

/** Whether the article shows what a write asked for. */
type IsDone = (saved: StaffArticleDto) => boolean;

/** The editor and the server spell some markup differently. */
function comparable(content: ArticleCopyDto, field: ArticleField): string {
  if (field === 'hero') return content.hero?.id ?? '';
  return String(content[field])
    .replaceAll(' />', '>')
    .replaceAll('&nbsp;', '\u00a0')
    .trim();
}

export function differingFields(
  a: ArticleCopyDto,
  b: ArticleCopyDto,
): ArticleField[] {
  return ARTICLE_FIELDS.filter(
    (field) => comparable(a, field) !== comparable(b, field),
  );
}

function pick(
  content: ArticleCopyDto,
  fields: ArticleField[],
): Partial<ArticleCopyDto> {
  return Object.fromEntries(fields.map((field) => [field, content[field]]));
}

/** One open article. Each change goes to the device at once, and to the server's working copy when it can. */
export class DraftSession {
  readonly store: StoreApi<DraftState>;
  private lastRequest: Promise<unknown> = Promise.resolve();
  private isEnded = false;
  private unanswered?: { failure: unknown; isDone: IsDone };

  constructor(draft: Draft, saved: StaffArticleDto | null = null) {
    this.store = createStore<DraftState>(() => ({
      draft,
      saved,
      isOnDevice: true,
      error: null,
      falseAlarm: null,
      clashes: [],
      isDeleted: false,
      arrivals: 0,
      generation: 0,
    }));
  }

  get state(): DraftState {
    return this.store.getState();
  }

  edit(changes: Partial<ArticleCopyDto>): void {
    const { content, unsent } = this.state.draft;
    void this.change({
      content: { ...content, ...changes },
      unsent: ARTICLE_FIELDS.filter(
        (field) => field in changes || unsent.includes(field),
      ),
    });
  }

  /** Sends what is unsent and takes in what others have saved. A failure is left in `state.error`. */
  async autosave(): Promise<void> {
    await this.inTurn(() => this.sync()).catch(() => {});
  }

  /** Makes a request about the article as it now is on the server, with everything typed so far sent. */
  act(
    request: (saved: StaffArticleDto) => Promise<StaffArticleDto | void>,
  ): Promise<void> {
    return this.inTurn(async () => {
      const reply = await request(await this.sync());
      if (reply) await this.takeIn(reply);
    });
  }

  /** For a write inside `act`. If its reply is lost, the article tells whether it went through, now or once it can be read. */
  async outcomeOf(
    write: Promise<StaffArticleDto>,
    isDone: IsDone,
  ): Promise<StaffArticleDto> {
    try {
      return await write;
    } catch (failure) {
      if (wasRefused(failure)) throw failure;
      const saved = await this.sync().catch(() => null);
      if (saved && isDone(saved)) return saved;
      this.unanswered = { failure, isDone };
      throw failure;
    }
  }

  /** Puts other content in the working copy. What it replaces stays in the history. */
  async restore(
    content: (saved: StaffArticleDto) => ArticleCopyDto,
  ): Promise<void> {
    await this.act(async (saved) => {
      const restored = content(saved);
      // A new writer begins a new revision.
      await this.change(
        {
          content: restored,
          unsent: differingFields(saved.workingCopy, restored),
          version: saved.version,
          writerId: randomUUID(),
        },
        { clashes: [], generation: this.state.generation + 1 },
      );
    });
    await this.autosave();
  }

  /** Settles the clashes with the version that the editor was shown, and no later one. */
  async settle(
    theirs: StaffArticleDto,
    givenUp: ArticleField[],
  ): Promise<void> {
    await this.act(async (saved) => {
      const { draft, generation } = this.state;
      await this.change(
        {
          content: { ...draft.content, ...pick(saved.workingCopy, givenUp) },
          unsent: draft.unsent.filter((field) => !givenUp.includes(field)),
          version: theirs.version,
        },
        {
          clashes: [],
          generation: generation + Number(givenUp.includes('body')),
        },
      );
    });
    await this.autosave();
  }

  /** Makes a new draft of an article that someone deleted. */
  async revive(): Promise<void> {
    await this.change(
      { version: 0, state: 'draft', unsent: [...ARTICLE_FIELDS] },
      { isDeleted: false, saved: null, error: null, clashes: [] },
    );
    await this.autosave();
  }

  /** Drops what this device holds. */
  async discard(): Promise<void> {
    await this.change({ unsent: [] });
    this.end();
  }

  /** After this, nothing more is stored or sent. */
  end(): void {
    this.isEnded = true;
  }

  private inTurn(request: () => Promise<unknown>): Promise<void> {
    const result = this.lastRequest.then(async () => {
      if (!this.isEnded) await request();
    });
    this.lastRequest = result.catch(() => {});
    return result;
  }

  private async sync(): Promise<StaffArticleDto> {
    const sent = this.state.draft;
    try {
      if (sent.unsent.length === 0 && sent.version > 0) {
        await this.takeIn(await staffArticles.get(sent.id));
      } else {
        const turn = sent.turn + 1;
        await this.change({ turn });
        const { article, clashes } = await staffArticles.save(sent.id, {
          version: sent.version,
          writerId: sent.writerId,
          turn,
          fields: sent.unsent,
          content: toContentDto({
            ...sent.content,
            body: sent.unsent.includes('body') ? sent.content.body : '',
          }),
        });
        await this.takeIn(article, sent, clashes);
      }
      return this.state.saved!;
    } catch (error) {
      this.store.setState({
        error,
        isDeleted: this.state.isDeleted || hasErrorCode(error, 'not_found'),
      });
      throw error;
    }
  }

  private async takeIn(
    article: StaffArticleDto,
    sent?: Draft,
    clashes: ClashDto[] = this.state.clashes,
  ): Promise<void> {
    const { draft, saved, arrivals, generation } = this.state;
    const isAccepted = (field: ArticleField): boolean =>
      Boolean(sent?.unsent.includes(field)) &&
      !clashes.some((clash) => clash.field === field);
    const unsent = draft.unsent.filter(
      (field) =>
        !isAccepted(field) || draft.content[field] !== sent?.content[field],
    );
    // Against the server's last copy, since it spells this device's own text its own way.
    const arrived = differingFields(
      saved?.workingCopy ?? draft.content,
      article.workingCopy,
    ).filter((field) => !draft.unsent.includes(field));
    await this.change(
      {
        content:
          arrived.length > 0
            ? { ...draft.content, ...pick(article.workingCopy, arrived) }
            : draft.content,
        unsent,
        state: article.state,
        // A change that the server hasn't accepted must still be checked against what it grew from.
        version: unsent.every(isAccepted) ? article.version : draft.version,
      },
      {
        saved: article,
        clashes,
        error: null,
        falseAlarm: this.unanswered?.isDone(article)
          ? this.unanswered.failure
          : this.state.falseAlarm,
        isDeleted: false,
        arrivals: arrivals + Number(arrived.length > 0),
        generation: generation + Number(arrived.includes('body')),
      },
    );
  }

  private async change(
    changes: Partial<Draft>,
    flags: Partial<DraftState> = {},
  ): Promise<void> {
    if (this.isEnded) return;
    const draft = { ...this.state.draft, ...changes };
    this.store.setState({ ...flags, draft });
    const stored =
      draft.unsent.length > 0
        ? localDrafts.write(draft)
        : localDrafts.remove(draft.id);
    this.store.setState({
      isOnDevice: await stored.then(
        () => true,
        () => false,
      ),
    });
  }
}
