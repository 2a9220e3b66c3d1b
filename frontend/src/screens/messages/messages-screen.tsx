import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '../../components/messages/permission-banner';
import { StaffHours } from '../../components/messages/staff-hours';
import { ThreadRow } from '../../components/messages/thread-row';
import { SignInPrompt } from '../../components/sign-in/sign-in-prompt';
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Row,
  RowSkeletons,
  Screen,
} from '../../components/ui';
import { useOpenTab } from '../../hooks/use-navigation';
import { useUnreadNotices } from '../../hooks/messages/use-notices';
import { useNotificationPermission } from '../../hooks/messages/use-notification-permission';
import { useThreads } from '../../hooks/messages/use-threads';
import { useSession } from '../../stores/session.store';

function HeaderActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAgent = useSession(({ user }) => user?.role === 'agent');
  const unread = useUnreadNotices();
  const label = t('messages.notices.title');
  return (
    <Row>
      {isAgent && (
        <Button
          compact
          variant="secondary"
          label={t('messages.inbox.title')}
          onPress={() => navigation.navigate('StaffInbox')}
        />
      )}
      <IconButton
        icon={unread ? 'bell-badge' : 'bell-outline'}
        color={unread ? 'accent' : 'text'}
        label={unread ? t('common.withUnread', { label, unread }) : label}
        onPress={() => navigation.navigate('Notices')}
      />
    </Row>
  );
}

function NoThreads(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isAgent = useSession(({ user }) => user?.role === 'agent');
  return isAgent ? (
    <EmptyState
      icon="inbox-outline"
      title={t('messages.list.agent')}
      message={t('messages.list.agentHint')}
      action={{
        label: t('messages.list.openInbox'),
        onPress: () => navigation.navigate('StaffInbox'),
      }}
    />
  ) : (
    <EmptyState
      icon="message-text-outline"
      title={t('messages.list.empty')}
      message={t('messages.list.emptyHint')}
      action={{
        label: t('messages.list.findTrip'),
        onPress: () => openTab('Home'),
      }}
    />
  );
}

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const isGuest = useSession(({ user }) => user === null);
  const threads = useThreads();
  const { permission } = useNotificationPermission();

  if (isGuest) {
    return (
      <Screen title={t('messages.title')}>
        <SignInPrompt title={t('messages.list.signIn')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('messages.title')}
      scroll={false}
      actions={<HeaderActions />}
      top={<StaffHours />}
    >
      <PagedList
        query={threads}
        gap="none"
        skeleton={<RowSkeletons />}
        keyOf={({ bookingId }) => bookingId}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        header={
          permission === 'undetermined' ? <PermissionBanner /> : undefined
        }
        empty={<NoThreads />}
      />
    </Screen>
  );
}
