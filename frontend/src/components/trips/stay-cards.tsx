import { localized } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/use-format';
import { useHandOff } from '../../hooks/trips/use-hand-off';
import { spacing } from '../../styles';
import { RoomGuests } from '../booking/room-list';
import { PaidOnSpotNote } from '../booking/trip-notes';
import { FacilityList } from '../search/facility-list';
import { Card, Column, Fact, Icon, ListRow, Picture, Text } from '../ui';
import type { TripPanelProps } from './trip-panel';

export function StayCards({ trip }: TripPanelProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { call, copy } = useHandOff();
  const { roomPlan, arrivalTime } = trip.options;
  return (
    <>
      {trip.accommodations.map((stay) => {
        const address = localized(stay, 'address', locale);
        return (
          <Card key={stay.id} flush>
            {stay.pictureId && (
              <Picture picture={stay.pictureId} aspectRatio={2.2} />
            )}
            <Column gap="sm" style={styles.body}>
              <Text variant="heading" role="heading" aria-level={2}>
                {localized(stay, 'name', locale)}
              </Text>
              <Fact
                icon="login"
                text={t('trips.stay.checkIn', { time: stay.checkInTime })}
              />
              <Fact
                icon="logout"
                text={t('trips.stay.checkOut', { time: stay.checkOutTime })}
              />
              {roomPlan && stay.id === trip.product.accommodationId && (
                <>
                  <Fact
                    icon="door"
                    text={localized(roomPlan, 'name', locale)}
                  />
                  <Fact
                    icon="silverware-fork-knife"
                    text={t(`search.meals.${roomPlan.meals}`)}
                  />
                  <RoomGuests booking={trip} />
                  {arrivalTime ? (
                    <Fact
                      icon="clock-outline"
                      text={t('booking.requests.arriving', {
                        time: arrivalTime,
                      })}
                    />
                  ) : null}
                  <PaidOnSpotNote booking={trip} />
                </>
              )}
              <FacilityList facilities={stay.facilities} />
              <View>
                <ListRow
                  icon="map-marker-outline"
                  title={address}
                  accessibilityLabel={t('trips.stay.copyAddress', { address })}
                  trailing={
                    <Icon name="content-copy" size={20} color="primary" />
                  }
                  onPress={() => copy(address)}
                />
                <ListRow
                  icon="phone-outline"
                  title={stay.phone}
                  accessibilityLabel={t('trips.call', {
                    name: localized(stay, 'name', locale),
                    phone: stay.phone,
                  })}
                  onPress={() => call(stay.phone)}
                />
              </View>
            </Column>
          </Card>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, paddingBottom: spacing.sm },
});
