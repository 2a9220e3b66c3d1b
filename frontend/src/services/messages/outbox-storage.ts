import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  checkDto,
  type MessageState,
  SendMessageDto,
} from '@travel-booking/contract';

const PREFIX = 'outbox/1/';

export interface OutboxEntry extends SendMessageDto {
  state: Exclude<MessageState, 'sent'>;
  /** Milliseconds, and the order of sending. */
  queuedAt: number;
}

// One key each, so that a damaged entry or a second browser tab can't take the others with it.
const entryKey = (userId: string, clientId: string): string =>
  `${PREFIX}${userId}/message/${clientId}`;
const draftKey = (userId: string, bookingId: string): string =>
  `${PREFIX}${userId}/draft/${bookingId}`;

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(prefix),
  );
}

function readEntry(text: string | null): OutboxEntry[] {
  try {
    const { state, queuedAt, ...message } = JSON.parse(
      text ?? '',
    ) as OutboxEntry;
    return checkDto(SendMessageDto, message).fields
      ? []
      : [{ ...message, state, queuedAt }];
  } catch {
    return [];
  }
}

export async function loadEntries(userId: string): Promise<OutboxEntry[]> {
  const stored = await AsyncStorage.multiGet(
    await keysUnder(entryKey(userId, '')),
  );
  return stored
    .flatMap(([, text]) => readEntry(text))
    .sort((a, b) => a.queuedAt - b.queuedAt);
}

export function saveEntry(userId: string, entry: OutboxEntry): Promise<void> {
  return AsyncStorage.setItem(
    entryKey(userId, entry.clientId),
    JSON.stringify(entry),
  );
}

export function removeEntry(userId: string, clientId: string): Promise<void> {
  return AsyncStorage.removeItem(entryKey(userId, clientId));
}

export async function loadDraft(
  userId: string,
  bookingId: string,
): Promise<string> {
  return (await AsyncStorage.getItem(draftKey(userId, bookingId))) ?? '';
}

export function saveDraft(
  userId: string,
  bookingId: string,
  text: string,
): Promise<void> {
  const key = draftKey(userId, bookingId);
  return text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key);
}

export async function clearOutboxStorage(): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(PREFIX));
}
