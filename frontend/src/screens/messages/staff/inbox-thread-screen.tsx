import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import {
  type InboxThreadDto,
  isErasedAddress,
  localized,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConversationFrame } from '../../../components/messages/conversation-frame';
import { useBookingLine } from '../../../components/messages/thread-row';
import {
  Button,
  Column,
  EmptyState,
  Row,
  Screen,
  Text,
} from '../../../components/ui';
import { useConversation } from '../../../hooks/messages/use-conversation';
import { useFormat, useLocale } from '../../../hooks/use-format';
import { useParams } from '../../../hooks/use-navigation';
import { useStaffRecord } from '../../../hooks/staff/use-staff-records';
import { errorText } from '../../../services/error-text';
import { refreshLive } from '../../../services/messages/message-cache';
import {
  closeThread,
  inboxThreads,
} from '../../../services/messages/staff-messages-service';
import { showToast } from '../../../stores/toast.store';
import { colors, spacing } from '../../../styles';

function BookingAtHand({
  thread,
  lastSeq,
}: {
  thread: InboxThreadDto;
  lastSeq?: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const locale = useLocale();
  const bookingLine = useBookingLine();
  const { bookingId, adults, children, totalYen, waitingSince } = thread;
  const close = useMutation({
    mutationFn: (seq: number) => closeThread(bookingId, seq),
    onSuccess: () => refreshLive('inbox'),
    onError: (error) => showToast(errorText(error)),
  });
  return (
    <Row wrap style={styles.booking}>
      <Column gap="none" style={styles.facts}>
        <Text variant="small" bold numberOfLines={1}>
          {localized(thread, 'title', locale)}
        </Text>
        <Text variant="small" selectable>
          {[
            bookingLine(thread),
            format.party(adults, children),
            format.yen(totalYen),
          ].join(' · ')}
        </Text>
      </Column>
      <Row wrap gap="none" style={styles.actions}>
        <Button
          compact
          variant="link"
          label={t('messages.inbox.openBooking')}
          onPress={() =>
            navigation.navigate('StaffBooking', { bookingId }, { pop: true })
          }
        />
        {waitingSince && lastSeq ? (
          <Button
            compact
            variant="link"
            label={t('messages.inbox.close')}
            busy={close.isPending}
            onPress={() => close.mutate(lastSeq)}
          />
        ) : null}
      </Row>
    </Row>
  );
}

export function InboxThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = useParams<'StaffThread'>();
  const thread = useStaffRecord(inboxThreads, bookingId).data;
  const conversation = useConversation(bookingId, 'agency');
  const memberName =
    thread?.memberName ?? thread?.memberEmail ?? t('messages.title');
  if (thread && isErasedAddress(thread.memberEmail))
    return (
      <Screen title={t('account.erased')}>
        <EmptyState
          icon="shield-account-outline"
          title={t('account.errors.member_erased')}
        />
      </Screen>
    );
  return (
    <ConversationFrame
      bookingId={bookingId}
      conversation={conversation}
      title={memberName}
      subtitle={[thread?.memberName && thread.memberEmail, thread?.contactPhone]
        .filter(Boolean)
        .join(' · ')}
      top={
        thread && (
          <BookingAtHand
            thread={thread}
            lastSeq={conversation.query.data?.slice(-1)[0]?.seq}
          />
        )
      }
      otherName={memberName}
      emptyMessage={t('messages.inbox.startHint')}
    />
  );
}

const styles = StyleSheet.create({
  booking: {
    rowGap: 0,
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.infoFill,
  },
  actions: { flexShrink: 1, columnGap: spacing.lg },
  facts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    paddingVertical: spacing.sm,
  },
});
