import { useNavigation } from '@react-navigation/native';
import {
  isLiveStatus,
  localized,
  tripStatusAt,
} from '@travel-booking/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormat, useLocale } from '../../hooks/use-format';
import { useOpenTab } from '../../hooks/use-navigation';
import { useNow } from '../../hooks/use-now';
import { useSavedTrips } from '../../stores/saved-trips.store';
import { useSession } from '../../stores/session.store';
import { pictureShade, radius, spacing } from '../../styles';
import {
  Button,
  Card,
  Column,
  Icon,
  Picture,
  Row,
  Section,
  Tappable,
  Text,
} from '../ui';
import type { TripPanelProps } from './trip-panel';
import { useCountdown } from './trip-status-badge';

const TILE = 156;

function TripTile({ trip, now }: TripPanelProps): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const date = useFormat().date(trip.departureDate);
  const countdown = useCountdown(trip, now);
  return (
    <Tappable
      aria-label={`${localized(trip.product, 'title', locale)}, ${date}, ${countdown}`}
      style={styles.tile}
      onPress={() => navigation.navigate('Trip', { bookingId: trip.id })}
    >
      {/* At the screen's width, so that Trips and Trip detail find the same file cached when offline. */}
      <Picture
        picture={trip.product.pictureId}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={pictureShade}
        locations={[0, 0.4, 1]}
        style={styles.caption}
      >
        <Text bold color="inverse" numberOfLines={2}>
          {localized(trip.product, 'destinationName', locale)}
        </Text>
        <Text
          variant="caption"
          color="inverse"
        >{`${date} · ${countdown}`}</Text>
      </LinearGradient>
    </Tappable>
  );
}

function NoTripsCard({ isGuest }: { isGuest: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card variant="quiet">
      <Row gap="md">
        <Icon name="bag-suitcase-outline" size={32} color="primary" />
        <Column grow gap="none">
          <Text bold>
            {t(isGuest ? 'common.signIn.welcome' : 'trips.home.none')}
          </Text>
          <Text variant="small" color="secondaryText">
            {t(isGuest ? 'trips.home.guestHint' : 'trips.empty.hint')}
          </Text>
        </Column>
      </Row>
      {isGuest && (
        <Button
          compact
          variant="outline"
          label={t('common.signIn.action')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Card>
  );
}

export function UpcomingTrips(): ReactElement | null {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const now = useNow();
  const isGuest = useSession((session) => !session.user);
  const everSynced = useSavedTrips((state) => state.syncedAt !== null);
  const trips = useSavedTrips((state) => state.trips).filter((trip) =>
    isLiveStatus(tripStatusAt(trip, now)),
  );
  if (trips.length === 0)
    return isGuest || everSynced ? <NoTripsCard isGuest={isGuest} /> : null;
  return (
    <Section
      title={t('trips.home.title')}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('trips.home.seeAll'),
        onPress: () => openTab('Trips'),
      }}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.tiles}
      >
        {trips.map((trip) => (
          <TripTile key={trip.id} trip={trip} now={now} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.lg },
  tile: {
    width: TILE,
    minHeight: TILE,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.md,
  },
  caption: { padding: spacing.sm, paddingTop: spacing.xl },
});
