import { useNavigation } from '@react-navigation/native';
import {
  isLiveStatus,
  localized,
  tripStatusAt,
} from '@travel-booking/contract';

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useLocale } from '../../hooks/use-format';
import { useOpenTab } from '../../hooks/use-navigation';
import { useNow } from '../../hooks/use-now';
import { useSavedTrips } from '../../stores/trips/saved-trips.store';
import { useSession } from '../../stores/session.store';
import { PictureTile, useSquareTile } from '../search/home/picture-tile';
import { SidewaysRow } from '../search/sideways-row';
import { Button, Card, Column, Icon, Row, Section, Text } from '../ui';
import type { TripPanelProps } from './trip-panel';
import { useCountdown } from './trip-status-badge';

const TILE_SIZE = 164;

function TripTile({ trip, now }: TripPanelProps): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const date = useFormat().date(trip.departureDate);
  const countdown = useCountdown(trip, now);
  const tile = useSquareTile(TILE_SIZE);
  return (
    <PictureTile
      pictureId={trip.product.pictureId}
      title={localized(trip.product, 'destinationName', locale)}
      subtitle={`${date} · ${countdown}`}
      style={tile}
      onPress={() => navigation.navigate('Trip', { bookingId: trip.id })}
    />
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
  const isTravelling = trips.some(
    (trip) => tripStatusAt(trip, now) === 'in_travel',
  );
  return (
    <Section
      title={t(isTravelling ? 'trips.home.travelling' : 'trips.home.title')}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('trips.home.seeAll'),
        onPress: () => openTab('Trips'),
      }}
    >
      <SidewaysRow>
        {trips.map((trip) => (
          <TripTile key={trip.id} trip={trip} now={now} />
        ))}
      </SidewaysRow>
    </Section>
  );
}
