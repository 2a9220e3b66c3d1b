import { ARTICLE_FIELDS, type ArticleCopyDto } from '@travel-booking/contract';
import { randomUUID } from 'expo-crypto';
import {
  type Draft,
  localDrafts,
} from '../../services/articles/local-article-drafts';
import { staffArticles } from '../../services/articles/staff-articles-service';
import { registerWipe } from '../session.store';
import { DraftSession } from './article-draft-session';

const BLANK: ArticleCopyDto = {
  title: '',
  summary: '',
  body: '',
  hero: null,
  heroAlt: '',
  destinationIds: [],
  productIds: [],
};

/** A session outlives its screen, so that reopening joins a save that is still under way. */
const sessions = new Map<string, DraftSession>();

registerWipe(() => {
  for (const session of sessions.values()) session.end();
  sessions.clear();
});

function register(session: DraftSession): DraftSession {
  sessions.set(session.state.draft.id, session);
  return session;
}

function asNewWriter(
  standing: Pick<Draft, 'id' | 'state' | 'version' | 'content'>,
): Draft {
  return { ...standing, unsent: [], writerId: randomUUID(), turn: 0 };
}

/** Needs no connection: the server hears of the article with its first save. */
export function startDraft(content?: ArticleCopyDto): DraftSession {
  const draft = asNewWriter({
    id: randomUUID(),
    state: 'draft',
    version: 0,
    content: content ?? BLANK,
  });
  return register(
    new DraftSession(
      content ? { ...draft, unsent: [...ARTICLE_FIELDS] } : draft,
    ),
  );
}

function sessionAhead(id: string): DraftSession | undefined {
  const session = sessions.get(id);
  const draft = session?.state.draft;
  return draft && (draft.unsent.length > 0 || draft.version === 0)
    ? session
    : undefined;
}

/** Unsent changes on this device come before the server's copy. */
export async function openDraft(id: string): Promise<DraftSession> {
  const unsent = await localDrafts.read(id);
  const ahead = sessionAhead(id);
  if (ahead) return ahead;
  if (unsent) return register(new DraftSession(unsent));
  const saved = await staffArticles.get(id);
  const { state, version, workingCopy: content } = saved;
  return register(
    new DraftSession(asNewWriter({ id, state, version, content }), saved),
  );
}

/** Sends what was typed offline, and gives what still couldn't go. */
export async function sendUnsentDrafts(): Promise<Draft[]> {
  const waiting = await localDrafts.list();
  await Promise.allSettled(
    waiting.map(async ({ id }) => (await openDraft(id)).autosave()),
  );
  return localDrafts.list();
}

export async function draftContent(id: string): Promise<ArticleCopyDto> {
  return (sessions.get(id) ?? (await openDraft(id))).state.draft.content;
}
