import { randomUUID } from 'expo-crypto';
import {
  type DraftContent,
  localDrafts,
} from '../../services/articles/local-article-drafts';
import { staffArticles } from '../../services/articles/staff-articles-service';
import { draftOf, DraftSession } from './article-draft-session';
import { registerWipe } from '../session.store';

const BLANK: DraftContent = {
  title: '',
  summary: '',
  body: '',
  hero: null,
  heroAlt: '',
  destinationIds: [],
};

/** A session outlives its screen, so that reopening joins a save that is still under way. */
const sessions = new Map<string, DraftSession>();

registerWipe(() => {
  for (const session of sessions.values()) session.end();
  sessions.clear();
});

/** Needs no connection: the server hears of the article with its first save. */
export function startDraft(): string {
  const id = randomUUID();
  sessions.set(
    id,
    new DraftSession(
      {
        id,
        content: BLANK,
        version: 0,
        state: 'draft',
        publishedAt: null,
        ownSaveIds: [],
      },
      false,
    ),
  );
  return id;
}

/** Unsent changes on this device come before the server's copy. */
export async function openDraft(id: string): Promise<DraftSession> {
  const open = sessions.get(id);
  if (open && (open.state.isDirty || open.state.draft.version === 0))
    return open;
  const unsent = await localDrafts.read(id);
  const session = new DraftSession(
    unsent ?? draftOf(await staffArticles.get(id)),
    unsent !== null,
  );
  sessions.set(id, session);
  return session;
}

export async function draftContent(id: string): Promise<DraftContent> {
  return (sessions.get(id) ?? (await openDraft(id))).state.draft.content;
}
