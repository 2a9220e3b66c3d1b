import type { NoticeDto, NoticeKind } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedRow } from '../../components/messages/feed-row';
import { PermissionBanner } from '../../components/messages/permission-banner';
import {
  AfterFirstFrame,
  Button,
  EmptyState,
  type IconName,
  PagedList,
  RowSkeletons,
  Screen,
  Text,
} from '../../components/ui';
import {
  useMarkNoticesRead,
  useNotices,
  useOpenNotice,
  useUnreadNotices,
} from '../../hooks/messages/use-notices';
import { useNotificationPermission } from '../../hooks/messages/use-notification-permission';
import { errorText } from '../../services/error-text';
import { showToast } from '../../stores/toast.store';

const ICONS: Record<NoticeKind, IconName> = {
  booking_confirmed: 'check-circle-outline',
  booking_cancelled: 'close-circle-outline',
  booking_changed: 'swap-horizontal',
  payment_refunded: 'cash-refund',
  itinerary_changed: 'calendar-edit',
  ticket_issued: 'ticket-confirmation-outline',
  agent_message: 'message-text-outline',
  reminder: 'alarm',
  announcement: 'bullhorn-outline',
};

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const notices = useNotices();
  const unread = useUnreadNotices();
  const markRead = useMarkNoticesRead();
  const open = useOpenNotice();
  const { permission } = useNotificationPermission();

  const renderNotice = (notice: NoticeDto): ReactElement => (
    <FeedRow
      icon={ICONS[notice.kind]}
      title={notice.title}
      at={notice.sentAt}
      unread={!notice.readAt}
      onPress={() => open(notice)}
    >
      <Text
        variant="small"
        color={notice.readAt ? 'secondaryText' : 'text'}
        // The rest of a confirmation is on the trip that it opens.
        numberOfLines={notice.kind === 'booking_confirmed' ? 3 : undefined}
      >
        {notice.body}
      </Text>
    </FeedRow>
  );

  return (
    <Screen
      title={t('messages.notices.title')}
      scroll={false}
      actions={
        unread > 0 && (
          <Button
            compact
            variant="link"
            label={t('messages.notices.markAllRead')}
            busy={markRead.isPending}
            onPress={() =>
              markRead.mutate(undefined, {
                onError: (error) => showToast(errorText(error)),
              })
            }
          />
        )
      }
    >
      <AfterFirstFrame>
        <PagedList
          query={notices}
          gap="none"
          skeleton={<RowSkeletons />}
          keyOf={({ id }) => id}
          renderItem={renderNotice}
          header={
            permission === 'granted' ? undefined : (
              <PermissionBanner explainRefusal />
            )
          }
          empty={
            <EmptyState
              icon="bell-outline"
              title={t('messages.notices.empty')}
              message={t('messages.notices.emptyHint')}
            />
          }
        />
      </AfterFirstFrame>
    </Screen>
  );
}
