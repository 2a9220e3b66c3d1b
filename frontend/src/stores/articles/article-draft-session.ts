import type {
  ArticleContentDto,
  StaffArticleDto,
} from '@travel-booking/contract';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import {
  type Draft,
  type DraftContent,
  localDrafts,
} from '../../services/articles/local-article-drafts';
import { hasErrorCode } from '../../services/request-error';
import { staffArticles } from '../../services/articles/staff-articles-service';

export interface DraftState {
  draft: Draft;
  /** The server lacks some of the content. */
  isDirty: boolean;
  isSaving: boolean;
  /** False once the device has refused to store the changes. */
  isOnDevice: boolean;
  /** Why the last save failed. */
  error: unknown;
  /** Someone else's save, which stops ours until the editor has chosen. */
  conflict: StaffArticleDto | null;
  /** Counts the times that the content was replaced, so that the text area starts afresh. */
  generation: number;
}

/** Enough to recognise a lost reply, without growing through a long spell on bad Wi-Fi. */
const REMEMBERED_SAVES = 200;

export function toContentDto({
  hero,
  ...content
}: DraftContent): ArticleContentDto {
  return { ...content, heroPictureId: hero?.id ?? null };
}

function standingOf(saved: StaffArticleDto): Omit<Draft, 'content'> {
  const { id, version, state, publishedAt, saveId } = saved;
  return { id, version, state, publishedAt, ownSaveIds: [saveId] };
}

export function draftOf(saved: StaffArticleDto): Draft {
  const { title, summary, body, hero, heroAlt, destinationIds } = saved;
  return {
    ...standingOf(saved),
    content: { title, summary, body, hero, heroAlt, destinationIds },
  };
}

/** One open article. Each change goes to the device at once, and to the server when it can. */
export class DraftSession {
  readonly store: StoreApi<DraftState>;
  private lastRequest: Promise<unknown> = Promise.resolve();
  private isEnded = false;

  constructor(draft: Draft, isDirty: boolean) {
    this.store = createStore<DraftState>(() => ({
      draft,
      isDirty,
      isSaving: false,
      isOnDevice: true,
      error: null,
      conflict: null,
      generation: 0,
    }));
  }

  get state(): DraftState {
    return this.store.getState();
  }

  edit(changes: Partial<DraftContent>): void {
    const content = { ...this.state.draft.content, ...changes };
    void this.change({ content }, { isDirty: true });
  }

  /** Readers must never see half an edit, so only a draft saves itself. */
  async autosave(): Promise<void> {
    const isDraft = (): boolean => this.state.draft.state === 'draft';
    // The failure is in `state.error`, and the next try is on its way.
    await this.inTurn(() => this.send(isDraft)).catch(() => {});
  }

  applyChanges(): Promise<void> {
    return this.inTurn(() => this.send());
  }

  publish(publishedAt?: string): Promise<void> {
    return this.inTurn(async () => {
      await this.send();
      await this.write(({ id, version }) =>
        staffArticles.publish(id, { version, publishedAt }),
      );
    });
  }

  unpublish(): Promise<void> {
    return this.inTurn(() =>
      this.write(({ id, version }) => staffArticles.unpublish(id, version)),
    );
  }

  remove(): Promise<void> {
    return this.inTurn(async () => {
      const { id, version } = this.state.draft;
      if (version > 0) await staffArticles.remove(id, version);
      await this.change({}, { isDirty: false });
      this.end();
    });
  }

  /** Drops this device's changes for what the server has now. */
  takeServerVersion(): Promise<void> {
    return this.inTurn(async () => {
      const saved = await staffArticles.get(this.state.draft.id);
      await this.change(draftOf(saved), {
        isDirty: false,
        error: null,
        conflict: null,
        generation: this.state.generation + 1,
      });
    });
  }

  /** Overwrites the version that the editor was shown, and no later one. */
  async overwrite(theirs: StaffArticleDto): Promise<void> {
    await this.change(standingOf(theirs), { conflict: null, isDirty: true });
    await this.applyChanges();
  }

  async keepBoth(): Promise<void> {
    await staffArticles.create(toContentDto(this.state.draft.content));
    await this.takeServerVersion();
  }

  /** After this, nothing more is stored or sent. */
  end(): void {
    this.isEnded = true;
  }

  private inTurn(request: () => Promise<void>): Promise<void> {
    const result = this.lastRequest.then(request);
    this.lastRequest = result.catch(() => {});
    return result;
  }

  private async send(mayGo: () => boolean = () => true): Promise<void> {
    if (!this.state.isDirty || this.isEnded || !mayGo()) return;
    const { content, ownSaveIds } = this.state.draft;
    const saveId = randomUUID();
    const dto = { ...toContentDto(content), saveId };
    const [base, ...unanswered] = ownSaveIds;
    await this.change(
      {
        ownSaveIds: [
          base ?? saveId,
          ...unanswered.slice(0, REMEMBERED_SAVES),
          saveId,
        ],
      },
      { isSaving: true },
    );
    try {
      const isSaved = await this.attempt(({ id, version }) =>
        version === 0
          ? staffArticles.create({ ...dto, id })
          : staffArticles.update(id, { ...dto, version }),
      );
      if (!isSaved) return await this.send(mayGo);
      const isDirty = this.state.draft.content !== content;
      await this.change({}, { isDirty, error: null });
    } catch (error) {
      this.store.setState({ error });
      throw error;
    } finally {
      this.store.setState({ isSaving: false });
    }
  }

  private async write(
    request: (draft: Draft) => Promise<StaffArticleDto>,
  ): Promise<void> {
    if (await this.attempt(request)) return;
    await this.send();
    await this.attempt(request);
  }

  /** False when the version was out of date for a harmless reason, and has been put right. */
  private async attempt(
    request: (draft: Draft) => Promise<StaffArticleDto>,
  ): Promise<boolean> {
    const { draft } = this.state;
    try {
      await this.change(standingOf(await request(draft)));
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'not_found') && draft.version > 0) {
        // Someone deleted it meanwhile. What was written here lives on as a draft.
        await this.change(
          { version: 0, state: 'draft', publishedAt: null },
          { isDirty: true },
        );
        return false;
      }
      if (!hasErrorCode(error, 'edit_conflict')) throw error;
      const theirs = await staffArticles.get(draft.id);
      if (!draft.ownSaveIds.includes(theirs.saveId)) {
        this.store.setState({ conflict: theirs });
        throw error;
      }
      await this.change(standingOf(theirs));
      return false;
    }
  }

  private async change(
    changes: Partial<Draft>,
    flags: Partial<DraftState> = {},
  ): Promise<void> {
    if (this.isEnded) return;
    const draft = { ...this.state.draft, ...changes };
    this.store.setState({ ...flags, draft });
    const stored = this.state.isDirty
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
