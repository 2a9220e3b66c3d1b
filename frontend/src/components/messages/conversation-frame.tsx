import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import type {
  Conversation,
  ShownMessage,
} from '../../hooks/messages/use-conversation';
import { hasErrorCode } from '../../services/request-error';
import { useSession } from '../../stores/session.store';
import {
  Banner,
  EmptyState,
  ErrorBanner,
  ErrorState,
  QueryState,
  RowSkeletons,
  Screen,
  type ScreenProps,
} from '../ui';
import { MessageComposer } from './message-composer';
import { MessageList } from './message-list';

interface ConversationFrameProps extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'actions' | 'top'
> {
  bookingId: string;
  conversation: Conversation;
  otherName: string;
  emptyMessage: string;
  onQueued?: () => void;
}

/** A thread's screen, the same for the member and the agent. One can write before its history loads. */
export function ConversationFrame({
  bookingId,
  conversation: { query, messages, earlier },
  otherName,
  emptyMessage,
  onQueued,
  ...screen
}: ConversationFrameProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlatList<ShownMessage>>(null);
  const isExpired = useSession(({ status }) => status === 'expired');

  if (
    hasErrorCode(query.error, 'access_refused', 'not_found', 'invalid_input')
  ) {
    return (
      <Screen title={screen.title}>
        <ErrorState error={query.error} />
      </Screen>
    );
  }

  const isUnknownOffline = query.fetchStatus === 'paused' && !query.data;
  const hasPending = messages.some(({ state }) => state === 'pending');
  const footer = (
    <>
      {isUnknownOffline && messages.length > 0 && (
        <Banner tone="neutral" message={t('messages.thread.historyLater')} />
      )}
      {isExpired
        ? hasPending && (
            <Banner
              tone="neutral"
              message={t('messages.thread.signInToSend')}
            />
          )
        : messages.length > 0 && (
            <ErrorBanner
              error={query.error}
              onRetry={() => void query.refetch()}
            />
          )}
      <MessageComposer
        key={bookingId}
        bookingId={bookingId}
        onQueued={() => {
          list.current?.scrollToOffset({ offset: 0 });
          onQueued?.();
        }}
      />
    </>
  );

  return (
    <Screen
      {...screen}
      scroll={messages.length === 0}
      offlineMessage={t('messages.thread.offline')}
      footer={footer}
    >
      {messages.length > 0 ? (
        <MessageList
          ref={list}
          messages={messages}
          earlier={earlier}
          otherName={otherName}
        />
      ) : isUnknownOffline ? (
        <EmptyState
          icon="cloud-off-outline"
          title={t('messages.thread.writeNow')}
          message={t('messages.thread.historyLater')}
        />
      ) : (
        <QueryState query={query} skeleton={<RowSkeletons />}>
          {() => (
            <EmptyState
              icon="message-text-outline"
              title={t('messages.thread.empty')}
              message={emptyMessage}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
