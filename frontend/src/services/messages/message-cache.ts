import { MAX_PAGE_SIZE, type MessageDto } from '@travel-booking/contract';
import {
  hasGap,
  mergeMessages,
  settledThrough,
} from '../../utils/messages/message-list';
import { fetchMessages } from './messages-service';
import { queryClient } from '../query-client';

const PAGE_SIZE = 50;

/** The queries that socket events make stale. */
const LIVE_KEYS = {
  messages: ['messages'],
  threads: ['threads'],
  notices: ['notices'],
  inbox: ['staff', 'threads'],
};

type LiveQuery = keyof typeof LIVE_KEYS;

const awaitingRefresh = new Set<LiveQuery>();

/** A fetch under way may predate the news, so one more follows it, however many ask meanwhile. */
export async function refreshLive(...names: LiveQuery[]): Promise<void> {
  await Promise.all(
    names.map(async (name) => {
      if (awaitingRefresh.has(name)) return;
      awaitingRefresh.add(name);
      await queryClient.refetchQueries(
        { queryKey: LIVE_KEYS[name], fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
      awaitingRefresh.delete(name);
      await queryClient.invalidateQueries(
        { queryKey: LIVE_KEYS[name] },
        { cancelRefetch: false },
      );
    }),
  );
}

export function messagesKey(bookingId: string): [LiveQuery, string] {
  return ['messages', bookingId];
}

function knownMessages(bookingId: string): MessageDto[] {
  return queryClient.getQueryData<MessageDto[]>(messagesKey(bookingId)) ?? [];
}

/** Changes a thread that this device has opened; any other is fetched when it is. */
export function updateMessages(
  bookingId: string,
  change: (known: MessageDto[]) => MessageDto[],
): void {
  if (!queryClient.getQueryState(messagesKey(bookingId))) return;
  const messages = change(knownMessages(bookingId));
  if (messages.length > 0)
    queryClient.setQueryData(messagesKey(bookingId), messages);
  if (hasGap(messages)) void refreshLive('messages');
}

export function addMessages(bookingId: string, arrived: MessageDto[]): void {
  updateMessages(bookingId, (known) => mergeMessages(known, arrived));
}

/** The latest page the first time, and afterwards everything that was missed. */
export async function catchUp(bookingId: string): Promise<MessageDto[]> {
  const known = knownMessages(bookingId);
  const after = known.length > 0 ? settledThrough(known) : undefined;
  const arrived: MessageDto[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchMessages(bookingId, {
      after,
      cursor,
      limit: after === undefined ? PAGE_SIZE : MAX_PAGE_SIZE,
    });
    arrived.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && after !== undefined);
  // Read again: the socket may have added to it meanwhile.
  return mergeMessages(knownMessages(bookingId), arrived);
}

export async function loadEarlier(bookingId: string): Promise<void> {
  const [first] = knownMessages(bookingId);
  const after = Math.max(0, first.seq - 1 - PAGE_SIZE);
  addMessages(
    bookingId,
    (await fetchMessages(bookingId, { after, limit: PAGE_SIZE })).items,
  );
}
