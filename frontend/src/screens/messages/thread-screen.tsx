import { useNavigation } from '@react-navigation/native';
import { localized } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationFrame } from '../../components/messages/conversation-frame';
import { StaffHours } from '../../components/messages/staff-hours';
import { useBookingLine } from '../../components/messages/thread-row';
import { IconButton } from '../../components/ui';
import { useAgency } from '../../hooks/use-agency';
import { useConversation } from '../../hooks/messages/use-conversation';
import { useLocale } from '../../hooks/use-format';
import { useParams } from '../../hooks/use-navigation';
import { useNotificationPermission } from '../../hooks/messages/use-notification-permission';
import { useThread } from '../../hooks/messages/use-threads';

export function ThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const bookingLine = useBookingLine();
  const { bookingId } = useParams<'Thread'>();
  const thread = useThread(bookingId);
  const { permission, ask } = useNotificationPermission();
  return (
    <ConversationFrame
      bookingId={bookingId}
      conversation={useConversation(bookingId, 'member')}
      title={
        thread
          ? t('messages.tripTo', {
              place: localized(thread, 'destinationName', locale),
            })
          : t('messages.title')
      }
      subtitle={thread && bookingLine(thread)}
      actions={
        <IconButton
          icon="bag-suitcase-outline"
          label={t('messages.thread.openTrip')}
          onPress={() =>
            navigation.navigate('Trip', { bookingId }, { pop: true })
          }
        />
      }
      top={<StaffHours />}
      otherName={useAgency().data?.name ?? t('common.appName')}
      emptyMessage={t('messages.thread.emptyHint')}
      // Someone who has just asked a question wants to hear of the answer.
      onQueued={() => permission === 'undetermined' && ask()}
    />
  );
}
