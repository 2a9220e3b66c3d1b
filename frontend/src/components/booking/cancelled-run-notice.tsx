import { useNavigation } from '@react-navigation/native';
import { memberMayCancel, type TripDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../hooks/use-catalog-text';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { useSession } from '../../stores/session.store';
import { useSavedTrips } from '../../stores/trips/saved-trips.store';
import { spacing } from '../../styles';
import { Banner, Button, Column, Text } from '../ui';

/** A train or flight that won't run, and the two ways out. Nothing on any other trip. */
export function CancelledRunNotice({
  trip,
  named,
}: {
  trip: TripDto;
  named?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { read } = useCatalogText();
  const now = useNow();
  const isOwn = useSession((session) => session.user?.id === trip.userId);
  const legs = trip.cancelledLegs.flatMap(
    (direction) => trip.options[`${direction}Leg`] ?? [],
  );
  if (legs.length === 0 || trip.cancellation || trip.status === 'held')
    return null;
  const [{ mode, direction }] = legs;
  const bookingId = trip.id;
  const mayCancel = memberMayCancel(trip, now);
  const isOver = new Date(trip.endsAt) <= now;
  return (
    <Banner tone="danger" title={t(`booking.run.cancelled.${mode}`)}>
      {named && (
        <Text variant="small" bold>
          {read(trip.product, 'title')}
        </Text>
      )}
      {legs.map((leg) => (
        <Text key={leg.direction} variant="small">
          {`${format.date(leg.date)} ${leg.departureTime} · ${read(leg, 'serviceNumber')}\n${read(leg, 'fromName')} → ${read(leg, 'toName')}`}
        </Text>
      ))}
      {isOwn && (
        <Column gap="sm" style={{ marginTop: spacing.xs }}>
          {!isOver && (
            <Button
              compact
              label={t(`booking.run.another.${mode}`)}
              onPress={() =>
                navigation.navigate('ChangeTrip', { bookingId, leg: direction })
              }
            />
          )}
          <Button
            compact
            variant="outline"
            label={t(
              mayCancel ? 'booking.run.refund' : 'booking.cancel.messageAgency',
            )}
            onPress={() =>
              navigation.navigate(mayCancel ? 'CancelTrip' : 'Thread', {
                bookingId,
              })
            }
          />
        </Column>
      )}
    </Banner>
  );
}

/** For Home, from the trips saved on the device. */
export function CancelledRunNotices(): ReactElement[] {
  return useSavedTrips((state) => state.trips)
    .filter(({ cancelledLegs }) => cancelledLegs.length > 0)
    .map((trip) => <CancelledRunNotice key={trip.id} named trip={trip} />);
}
