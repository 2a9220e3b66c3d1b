import { useNavigation } from '@react-navigation/native';
import { type InboxThreadDto, localized } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedRow } from '../../../components/messages/feed-row';
import { useBookingLine } from '../../../components/messages/thread-row';
import { RecordList } from '../../../components/staff';
import { Badge, Column, Text } from '../../../components/ui';
import { useFormat, useLocale } from '../../../hooks/use-format';
import { inboxThreads } from '../../../services/messages/staff-messages-service';

function InboxRow({ thread }: { thread: InboxThreadDto }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const locale = useLocale();
  const bookingLine = useBookingLine();
  const { bookingId, lastMessage, waitingSince } = thread;
  return (
    <FeedRow
      icon={waitingSince ? 'message-alert-outline' : 'check'}
      title={thread.memberName ?? thread.memberEmail}
      at={lastMessage?.sentAt}
      unread={thread.unreadCount}
      onPress={() => navigation.navigate('StaffThread', { bookingId })}
    >
      <Column gap="xs">
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {bookingLine(thread)} · {localized(thread, 'title', locale)}
        </Text>
        <Text
          variant="small"
          numberOfLines={2}
          color={waitingSince ? 'text' : 'secondaryText'}
        >
          {lastMessage?.side === 'agency'
            ? t('messages.preview', {
                label: t('messages.inbox.agency'),
                text: lastMessage.excerpt,
              })
            : lastMessage?.excerpt}
        </Text>
        {waitingSince && (
          <Badge
            tone="warning"
            label={t('messages.inbox.waiting', {
              time: format.dateTime(waitingSince),
            })}
          />
        )}
      </Column>
    </FeedRow>
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordList
      title={t('messages.inbox.title')}
      source={inboxThreads}
      searchLabel={t('messages.inbox.search')}
      keyOf={({ bookingId }) => bookingId}
      renderItem={(thread) => <InboxRow thread={thread} />}
      empty={{
        icon: 'inbox-outline',
        title: t('messages.inbox.empty'),
        message: t('messages.inbox.emptyHint'),
      }}
    />
  );
}
