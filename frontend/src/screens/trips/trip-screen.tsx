import { useNavigation } from '@react-navigation/native';
import { localized, type TripDto } from '@travel-booking/contract';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CouponList } from '../../components/trips/coupon-list';
import { Itinerary } from '../../components/trips/itinerary';
import { LegList } from '../../components/trips/leg-list';
import { StayCards } from '../../components/trips/stay-cards';
import { useOfflineMessage } from '../../components/trips/sync-banner';
import { TripDetails } from '../../components/trips/trip-details';
import { goesAhead } from '../../components/trips/trip-panel';
import { TripSummary } from '../../components/trips/trip-summary';
import {
  AfterFirstFrame,
  Column,
  PictureHeader,
  QueryState,
  Screen,
  TextTabs,
} from '../../components/ui';
import { useAfterFocus } from '../../hooks/use-after-focus';
import { useFormat, useLocale } from '../../hooks/use-format';
import { useParams } from '../../hooks/use-navigation';
import { useNow } from '../../hooks/use-now';
import { useTrip } from '../../hooks/trips/use-trip';
import { syncTrips } from '../../stores/trips/trip-sync';
import { spacing } from '../../styles';
import { legsOf } from '../../utils/trips/trip-tickets';
import { tripDates } from '../../utils/trips/trip-times';

const PANELS = {
  itinerary: Itinerary,
  tickets: LegList,
  stay: StayCards,
  coupons: CouponList,
  details: TripDetails,
};

export type TripTab = keyof typeof PANELS;

function tabsOf(trip: TripDto): TripTab[] {
  if (!goesAhead(trip)) return ['details'];
  const shown: Record<TripTab, boolean> = {
    itinerary: true,
    tickets: legsOf(trip).length > 0,
    stay: trip.accommodations.length > 0,
    coupons: true,
    details: true,
  };
  return (Object.keys(PANELS) as TripTab[]).filter((tab) => shown[tab]);
}

function TripContent({ trip }: { trip: TripDto }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const format = useFormat();
  const now = useNow();
  const asked = useParams<'Trip'>().tab;
  const tabs = tabsOf(trip);
  const tab = tabs.find((candidate) => candidate === asked) ?? tabs[0];
  // The underline moves at the tap, and the panel follows.
  const Panel = PANELS[useDeferredValue(tab)];
  return (
    <>
      <PictureHeader
        picture={trip.product.pictureId}
        height={240}
        title={localized(trip.product, 'title', locale)}
        subtitle={[
          tripDates(trip, locale, now),
          format.party(trip.adults, trip.children, trip.infants),
        ].join(trip.children + trip.infants > 0 ? '\n' : ' · ')}
      />
      <TripSummary trip={trip} now={now} />
      <AfterFirstFrame>
        {tabs.length > 1 && (
          <TextTabs
            tabs={tabs.map((value) => ({
              value,
              label: t(`trips.tabs.${value}`),
            }))}
            value={tab}
            onChange={(value) => navigation.setParams({ tab: value } as never)}
          />
        )}
        <Column gap="xl" style={styles.panel}>
          <Panel trip={trip} now={now} />
        </Column>
      </AfterFirstFrame>
    </>
  );
}

export function TripScreen(): ReactElement {
  const { t } = useTranslation();
  const trip = useTrip(useParams<'Trip'>().bookingId);
  const offlineMessage = useOfflineMessage();
  useAfterFocus(syncTrips);
  return (
    <Screen
      title={t('trips.trip')}
      header={trip.data ? 'none' : 'bar'}
      offlineMessage={offlineMessage}
      onRefresh={trip.refetch}
    >
      <QueryState query={trip}>
        {(data) => <TripContent trip={data} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, paddingBottom: spacing.xxl },
});
