import { StackActions, useNavigation } from '@react-navigation/native';
import type { BookingDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHoldAgain } from '../../hooks/booking/use-hold-again';
import { useOnline } from '../../hooks/use-online';
import { Button, Card, EmptyState, ErrorBanner, Screen } from '../ui';
import { BookingSummary } from './booking-summary';
import { RefundLines } from './refund-lines';

/** A hold that ran out or was released, and one tap to take it up again with all that was entered. */
export function EndedHold({ booking }: { booking: BookingDto }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const again = useHoldAgain(booking);
  const { productId, adults, children, infants, cancellation, payment } =
    booking;
  const rooms = booking.rooms.length;
  const wasCharged = booking.refunds.length > 0;
  const ending =
    !cancellation || cancellation.reason === 'expired' ? 'expired' : 'released';

  return (
    <Screen
      title={t('booking.title')}
      offlineMessage={t('booking.offline')}
      footer={
        <>
          <ErrorBanner error={again.error} area="booking" />
          <Button
            label={t('booking.ended.holdAgain')}
            busy={again.busy}
            disabled={!online}
            onPress={again.resume}
          />
          <Button
            variant="link"
            label={t('booking.otherDates')}
            onPress={() =>
              navigation.dispatch(
                StackActions.popTo('Product', {
                  productId,
                  departureId: booking.departureId,
                  adults,
                  children,
                  infants,
                  rooms: rooms > 1 ? rooms : undefined,
                  open: 'calendar',
                }),
              )
            }
          />
        </>
      }
    >
      <RefundLines refunds={booking.refunds} />
      <EmptyState
        icon="timer-sand-complete"
        title={t(`booking.ended.${wasCharged ? 'unconfirmed' : ending}`)}
        message={[
          t('booking.ended.notBooked'),
          payment &&
            t(`booking.ended.${wasCharged ? 'returned' : 'notCharged'}`),
          t('booking.ended.kept'),
        ]
          .filter(Boolean)
          .join(t('booking.sentenceGap'))}
      >
        <Card variant="outline" style={{ alignSelf: 'stretch' }}>
          <BookingSummary booking={booking} />
        </Card>
      </EmptyState>
    </Screen>
  );
}
