import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ResumeBookingCard } from '../../components/booking/resume-booking-card';
import { Banner, EmptyState, QueryState, Screen } from '../../components/ui';
import { useNewHold } from '../../hooks/booking/use-new-hold';
import { useParams } from '../../hooks/use-navigation';
import { errorText, problemText } from '../../services/error-text';
import { hasErrorCode, RequestError } from '../../services/request-error';
import { readOptions } from '../../utils/search/product-params';

/** Holds the seats, then gives its place to the steps. */
export function BookScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { productId, departureId, totalYen, ...asked } = useParams<'Book'>();
  const { adults, children = 0, infants = 0, rooms } = asked;
  const options = { ...readOptions(asked), roomCount: rooms };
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

  const toProduct = (open?: 'calendar'): void =>
    navigation.dispatch(
      StackActions.popTo('Product', { productId, departureId, ...asked, open }),
    );
  const problems =
    hold.error instanceof RequestError ? Object.entries(hold.error.fields) : [];
  const isChoiceGone = problems.some(([path]) => path.startsWith('options.'));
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
      ) : isChoiceGone ? (
        <EmptyState
          icon="swap-horizontal"
          title={t('booking.choiceGone')}
          message={t('booking.choiceGoneHint')}
          action={{
            label: t('booking.chooseAgain'),
            onPress: () => toProduct(),
          }}
        />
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
              ? problemText(problems[0]?.[1])
              : errorText(hold.error, 'booking')
          }
          action={{
            label: t('booking.otherDates'),
            onPress: () => toProduct('calendar'),
          }}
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
