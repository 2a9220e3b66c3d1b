import { useNavigation } from '@react-navigation/native';
import { canOpenCompanion } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../stores/session.store';
import { spacing } from '../../styles';
import { memberMayChange } from '../../utils/booking/change-limits';
import { CancelledRunNotice } from '../booking/cancelled-run-notice';
import { Badge, Button, Column, Row, Text } from '../ui';
import { ActionTile } from './action-tile';
import { CompanionButton } from './companion-button';
import { ContactsButton } from './contacts-button';
import { SavedState } from './saved-state';
import { SyncBanner } from './sync-banner';
import { goesAhead, type TripPanelProps } from './trip-panel';
import { TripStatusBadge } from './trip-status-badge';

export function TripSummary({ trip, now }: TripPanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useSession((session) => session.user?.id === trip.userId);
  const hasContacts = trip.product.market === 'overseas' && goesAhead(trip);
  const companion = canOpenCompanion(trip, now) && trip.companion;
  const message = {
    icon: 'message-text-outline',
    label: t('trips.messageAgency'),
    onPress: () =>
      navigation.navigate(isOwn ? 'Thread' : 'StaffThread', {
        bookingId: trip.id,
      }),
  } as const;

  return (
    <Column style={styles.summary}>
      <CancelledRunNotice trip={trip} />
      <SyncBanner />
      <Row justify="space-between" wrap>
        <Column gap="none">
          <Text variant="caption" color="secondaryText">
            {t('trips.number')}
          </Text>
          <Text variant="heading" selectable style={styles.number}>
            {trip.number}
          </Text>
        </Column>
        <Row wrap>
          <TripStatusBadge trip={trip} now={now} />
          <Badge label={t(`trips.channel.${trip.channel}`)} />
        </Row>
      </Row>
      <SavedState bookingId={trip.id} />
      {hasContacts || companion ? (
        <Row align="stretch">
          <ActionTile {...message} />
          {hasContacts && <ContactsButton contacts={trip.contacts} />}
          {companion && <CompanionButton companion={companion} />}
        </Row>
      ) : (
        <Row wrap>
          <Button
            compact
            variant="secondary"
            {...message}
            style={styles.action}
          />
          {isOwn && memberMayChange(trip, now) && (
            <Button
              compact
              variant="secondary"
              icon="swap-horizontal"
              label={t('booking.change.title')}
              style={styles.action}
              onPress={() =>
                navigation.navigate('ChangeTrip', { bookingId: trip.id })
              }
            />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg, paddingBottom: spacing.sm },
  action: { flexGrow: 1 },
  number: { letterSpacing: 1 },
});
