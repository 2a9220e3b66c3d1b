import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { i18n } from '../../services/i18n';
import {
  clearOutboxStorage,
  loadEntries,
  type OutboxEntry,
  removeEntry,
  saveEntry,
} from '../../services/messages/outbox-storage';
import { serverNow } from '../../services/server-clock';

interface OutboxState {
  /** Whose messages these are. They are sent on no other account's socket. */
  userId: string | null;
  entries: OutboxEntry[];
}

const EMPTY: OutboxState = { userId: null, entries: [] };

export const useOutbox = create<OutboxState>(() => EMPTY);

let latestChange: Promise<unknown> = Promise.resolve();

/** Changes take turns, so storage and memory agree and a wipe comes after any write under way. */
function inTurn(
  change: (state: OutboxState) => Promise<OutboxState>,
): Promise<void> {
  const done = latestChange.then(async () =>
    useOutbox.setState(await change(useOutbox.getState())),
  );
  latestChange = done.catch(() => {});
  return done;
}

function without(entries: OutboxEntry[], clientId: string): OutboxEntry[] {
  return entries.filter((entry) => entry.clientId !== clientId);
}

export function openOutbox(userId: string): Promise<void> {
  return inTurn(async () => ({ userId, entries: await loadEntries(userId) }));
}

/** Resolves once the message is stored, and rejects if it can't be. A retry passes its `clientId`. */
export function queueMessage(
  bookingId: string,
  body: string,
  clientId: string = randomUUID(),
): Promise<void> {
  return inTurn(async ({ userId, entries }) => {
    if (!userId) throw new Error('The outbox is not open.');
    const queuedAt = Math.max(
      serverNow(),
      ...entries.map((entry) => entry.queuedAt + 1),
    );
    const entry: OutboxEntry = {
      bookingId,
      body,
      clientId,
      state: 'pending',
      queuedAt,
    };
    await saveEntry(userId, entry);
    return { userId, entries: [...without(entries, clientId), entry] };
  });
}

// Should either write below fail, the stored copy is sent again at the next start, which is harmless.

export function markFailed(refused: OutboxEntry): Promise<void> {
  return inTurn(async ({ userId, entries }) => {
    const failed: OutboxEntry = { ...refused, state: 'failed' };
    if (userId && entries.includes(refused))
      await saveEntry(userId, failed).catch(() => {});
    return {
      userId,
      entries: entries.map((entry) => (entry === refused ? failed : entry)),
    };
  });
}

export function dropMessage(clientId: string): Promise<void> {
  return inTurn(async ({ userId, entries }) => {
    if (userId) await removeEntry(userId, clientId).catch(() => {});
    return { userId, entries: without(entries, clientId) };
  });
}

export function unsentMessagesWarning(): string | null {
  const count = useOutbox.getState().entries.length;
  return count > 0 ? i18n.t('messages.unsent', { count }) : null;
}

export function wipeOutbox(): Promise<void> {
  return inTurn(async () => {
    useOutbox.setState(EMPTY);
    await clearOutboxStorage();
    return EMPTY;
  });
}
