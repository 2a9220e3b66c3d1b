import { useNavigation } from '@react-navigation/native';
import { localized, type ThreadDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat, useLocale } from '../../hooks/use-format';
import { useOutbox } from '../../stores/messages/outbox.store';
import { radius, spacing } from '../../styles';
import { Picture, Text } from '../ui';
import { FeedRow } from './feed-row';

/** "Fri 12 Feb · K7M2Q9XA" */
export function useBookingLine(): (thread: ThreadDto) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ departureDate, bookingNumber, isCancelled }) =>
    [
      format.date(departureDate),
      bookingNumber,
      isCancelled && t('messages.cancelled'),
    ]
      .filter(Boolean)
      .join(' · ');
}

export function ThreadRow({ thread }: { thread: ThreadDto }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const bookingLine = useBookingLine();
  const { bookingId, lastMessage, unreadCount, pictureId } = thread;
  const unsent = useOutbox(({ entries }) =>
    entries.filter((entry) => entry.bookingId === bookingId).pop(),
  );

  const preview = (): string => {
    if (unsent)
      return t('messages.preview', {
        label: t(`messages.states.${unsent.state}`),
        text: unsent.body,
      });
    if (!lastMessage) return t('messages.list.start');
    if (lastMessage.side === 'agency') return lastMessage.excerpt;
    return t('messages.preview', {
      label: t('messages.you'),
      text: lastMessage.excerpt,
    });
  };

  return (
    <FeedRow
      icon="bag-suitcase-outline"
      picture={
        pictureId ? (
          <Picture picture={pictureId} width={56} style={styles.picture} />
        ) : undefined
      }
      title={t('messages.tripTo', {
        place: localized(thread, 'destinationName', locale),
      })}

      at={lastMessage?.sentAt}
      unread={unreadCount}
      onPress={() => navigation.navigate('Thread', { bookingId })}
    >
      <Text variant="caption" color="secondaryText">
        {bookingLine(thread)}
      </Text>
      <Text
        variant="small"
        numberOfLines={2}
        color={
          unsent?.state === 'failed'
            ? 'danger'
            : unreadCount
              ? 'text'
              : 'secondaryText'
        }
        style={styles.preview}
      >
        {preview()}
      </Text>
    </FeedRow>
  );
}

const styles = StyleSheet.create({
  picture: { width: 56, height: 56, borderRadius: radius.md },
  preview: { marginTop: spacing.xs },
});
