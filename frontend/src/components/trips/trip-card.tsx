import { useNavigation } from '@react-navigation/native';
import {
  type BookingDto,
  localized,
  tripStatusAt,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat, useLocale } from '../../hooks/use-format';
import { colors, radius, spacing } from '../../styles';
import { tripDates } from '../../utils/trips/trip-times';
import { Badge, Card, Column, Fact, Picture, Row, Text } from '../ui';
import { SavedState } from './saved-state';
import { TripStatusBadge, useCountdown } from './trip-status-badge';

export function TripCard({
  trip,
  now,
}: {
  trip: BookingDto;
  now: Date;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const format = useFormat();
  const countdown = useCountdown(trip, now);
  const status = tripStatusAt(trip, now);
  const isLive = countdown !== null;
  return (
    <Card
      flush
      onPress={() => navigation.navigate('Trip', { bookingId: trip.id })}
    >
      <View>
        <Picture
          picture={trip.product.pictureId}
          aspectRatio={isLive ? 2.2 : 3.6}
        />
        {status === 'confirmed' && (
          <View style={styles.countdown}>
            <Text variant="small" bold>
              {countdown}
            </Text>
          </View>
        )}
      </View>
      <Column gap="sm" style={styles.body}>
        <Row wrap>
          <TripStatusBadge trip={trip} now={now} />
          <Badge label={t(`trips.channel.${trip.channel}`)} />
        </Row>
        <Text variant="heading">
          {localized(trip.product, 'title', locale)}
        </Text>
        <Column gap="xs">
          <Fact
            icon="calendar-blank-outline"
            text={tripDates(trip, locale, now)}
          />
          <Fact
            icon="account-multiple-outline"
            text={format.party(trip.adults, trip.children)}
          />
          <Fact
            icon="pound"
            text={t('trips.numbered', { number: trip.number })}
          />
        </Column>
        {isLive && <SavedState bookingId={trip.id} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg },
  countdown: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
});
