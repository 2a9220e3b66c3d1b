import { useIsFocused } from '@react-navigation/native';
import {
  focusManager,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  MessageDto,
  MessageState,
  ThreadSide,
} from '@travel-booking/contract';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import {
  catchUp,
  loadEarlier,
  messagesKey,
} from '../../services/messages/message-cache';
import { markMessagesRead } from '../../services/messages/messages-service';
import { SAVED_ON_DEVICE } from '../../services/query-client';
import { useOutbox } from '../../stores/messages/outbox.store';
import { useSession } from '../../stores/session.store';
import { useOnline } from '../use-online';

/** A stored message or one still in the outbox. */
export interface ShownMessage {
  key: string;
  bookingId: string;
  clientId: string;
  body: string;
  isOwnSide: boolean;
  state: MessageState | 'read';
  at: number;
}

export interface Conversation {
  query: UseQueryResult<MessageDto[]>;
  /** Newest first. */
  messages: ShownMessage[];
  earlier: {
    exists: boolean;
    isLoading: boolean;
    error: unknown;
    load: () => void;
  };
}

const subscribeToFocus = (onChange: () => void): (() => void) =>
  focusManager.subscribe(onChange);

/** A message counts as read only while its thread is in front of the reader. */
function useMarkRead(bookingId: string, unreadSeq: number | undefined): void {
  const isAppInFront = useSyncExternalStore(subscribeToFocus, () =>
    focusManager.isFocused(),
  );
  const canMark = [isAppInFront, useIsFocused(), useOnline()].every(Boolean);
  const { mutate } = useMutation({
    mutationFn: (seq: number) => markMessagesRead(bookingId, seq),
    retry: 2,
  });
  useEffect(() => {
    if (canMark && unreadSeq) mutate(unreadSeq);
  }, [bookingId, canMark, unreadSeq, mutate]);
}

export function useConversation(
  bookingId: string,
  side: ThreadSide,
): Conversation {
  const user = useSession((session) => session.user);
  const query = useQuery({
    queryKey: messagesKey(bookingId),
    queryFn: () => catchUp(bookingId),
    staleTime: 0,
    // An agent's device keeps nobody else's messages.
    ...(user?.role !== 'agent' && SAVED_ON_DEVICE),
  });
  const stored = query.data;
  const outbox = useOutbox(({ entries }) => entries);
  const earlier = useMutation({ mutationFn: () => loadEarlier(bookingId) });
  useMarkRead(
    bookingId,
    stored?.filter((message) => message.side !== side && !message.readAt).pop()
      ?.seq,
  );

  const messages = useMemo(() => {
    const sent = (stored ?? []).map(
      ({
        senderId,
        clientId,
        body,
        side: from,
        readAt,
        sentAt,
      }): ShownMessage => ({
        key: `${senderId}/${clientId}`,
        bookingId,
        clientId,
        body,
        isOwnSide: from === side,
        state: readAt ? 'read' : 'sent',
        at: Date.parse(sentAt),
      }),
    );
    const unsent = outbox
      .filter((entry) => entry.bookingId === bookingId)
      .map(({ queuedAt, ...entry }): ShownMessage => ({
        ...entry,
        key: `${user?.id}/${entry.clientId}`,
        isOwnSide: true,
        at: queuedAt,
      }))
      // Its ack was lost, and catching up has found it.
      .filter(({ key }) => !sent.some((message) => message.key === key));
    return [...sent, ...unsent].reverse();
  }, [stored, outbox, bookingId, side, user?.id]);

  return {
    query,
    messages,
    earlier: {
      exists: (stored?.[0]?.seq ?? 1) > 1,
      isLoading: earlier.isPending,
      error: earlier.error,
      load: () => earlier.mutate(),
    },
  };
}
