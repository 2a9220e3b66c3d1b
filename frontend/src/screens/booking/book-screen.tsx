import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ResumeBookingCard } from '../../components/booking/resume-booking-card';
import { Banner, EmptyState, QueryState, Screen } from '../../components/ui';
import { useNewHold } from '../../hooks/booking/use-booking';
import { useParams } from '../../hooks/use-navigation';
import { errorText } from '../../services/error-text';
import { hasErrorCode } from '../../services/request-error';
import { readOptions } from '../../utils/search/product-params';

/** Holds the seats, then gives its place to the steps. */
export function BookScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { totalYen, ...trip } = useParams<'Book'>();
  const { departureId, adults, children = 0, infants, rooms } = trip;
  const options = { ...readOptions(trip), roomCount: rooms };
  const hold = useNewHold(
    { departureId, adults, children, infants, options },
    totalYen,
    focused,
  );
  const bookingId = hold.data?.id;
  useEffect(() => {
    if (bookingId && focused)
      navigation.dispatch(StackActions.replace('Booking', { bookingId }));
  }, [bookingId, focused, navigation]);

  const otherDates = (): void =>
    navigation.dispatch(
      StackActions.popTo('Product', {
        ...trip,
        open: 'calendar',
      }),
    );
  return (
    <Screen title={t('booking.title')} offlineMessage={t('booking.offline')}>
      {hasErrorCode(hold.error, 'too_many_holds') ? (
        <>
          <Banner
            tone="warning"
            message={errorText(hold.error, 'booking')}
            action={{
              label: t('common.retry'),
              onPress: () => void hold.refetch(),
            }}
          />
          <ResumeBookingCard releasable />
        </>
      ) : hasErrorCode(
          hold.error,
          'sold_out',
          'sales_closed',
          'invalid_input',
        ) ? (
        <EmptyState
          icon="calendar-remove-outline"
          title={t('booking.unavailable')}
          message={
            hasErrorCode(hold.error, 'invalid_input')
              ? undefined
              : errorText(hold.error, 'booking')
          }
          action={{ label: t('booking.otherDates'), onPress: otherDates }}
        />
      ) : (
        <QueryState
          query={hold}
          skeleton={
            <EmptyState icon="timer-outline" title={t('booking.holding')} />
          }
        />
      )}
    </Screen>
  );
}
