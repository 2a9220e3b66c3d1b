import { useNavigation } from '@react-navigation/native';
import { type AnnouncementDto, localized } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RecordList } from '../../../components/staff';
import { Column, Text } from '../../../components/ui';
import { useMemberAddress } from '../../../hooks/account/use-member-address';
import { useFormat, useLocale } from '../../../hooks/use-format';
import { announcements } from '../../../services/messages/staff-messages-service';
import { colors, spacing } from '../../../styles';

function SentNotice({
  title,
  body,
  count,
  email,
  bookingNumber,
  departure,
  updatedAt,
  updatedBy,
}: AnnouncementDto): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const addressOf = useMemberAddress();
  const audience = [
    bookingNumber && t('staff.booking.title', { number: bookingNumber }),
    departure && format.date(departure.date),
    departure && localized(departure, 'title', locale),
    email ? addressOf(email) : t('messages.composer.recipients', { count }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Column gap="xs" style={styles.row}>
      <Text bold>{title}</Text>
      <Text variant="small" selectable>
        {body}
      </Text>
      <Text variant="caption" color="secondaryText">
        {t('messages.composer.sentTo', { audience })}
      </Text>
      <Text variant="caption" color="secondaryText">
        {t('messages.composer.sentBy', {
          who: updatedBy,
          when: format.dateTime(updatedAt),
        })}
      </Text>
    </Column>
  );
}

export function SentNoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RecordList
      title={t('messages.composer.history')}
      source={announcements}
      searchLabel={t('messages.composer.search')}
      add={{
        label: t('messages.composer.new'),
        onPress: () =>
          navigation.navigate('StaffNotice', undefined, { pop: true }),
      }}
      renderItem={(announcement) => <SentNotice {...announcement} />}
      empty={{
        icon: 'bullhorn-outline',
        title: t('messages.composer.empty'),
        message: t('messages.composer.emptyHint'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
