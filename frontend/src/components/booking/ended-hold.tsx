import { StackActions, useNavigation } from '@react-navigation/native';
import type { BookingDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingAction } from '../../hooks/use-booking';
import { useFormat } from '../../hooks/use-format';
import { useOnline } from '../../hooks/use-online';
import { holdAgain } from '../../services/booking-service';
import { errorText } from '../../services/error-text';
import {
  draftOf,
  dropDraft,
  saveDraft,
} from '../../stores/booking-drafts.store';
import { showToast } from '../../stores/toast.store';
import { Banner, Button, Card, EmptyState, Screen } from '../ui';
import { BookingSummary } from './booking-summary';
import { RefundLines } from './refund-lines';

/** A hold that ran out or was released, and one tap to take it up again with all that was entered. */
export function EndedHold({ booking }: { booking: BookingDto }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const online = useOnline();
  const again = useBookingAction(booking.id, () => holdAgain(booking.id));

  const resume = (): void =>
    again.mutate(undefined, {
      onSuccess: ({ id, lostChoices, totalYen }) => {
        saveDraft(id, {
          ...draftOf(booking.id),
          ...(lostChoices.length > 0 &&
            draftOf(booking.id).step === 'payment' && { step: 'options' }),
        });
        dropDraft(booking.id);
        if (lostChoices.length > 0) showToast(t('booking.ended.lostChoices'));
        else if (totalYen !== booking.totalYen)
          showToast(
            t('booking.ended.newTotal', { total: format.yen(totalYen) }),
          );
        navigation.dispatch(StackActions.replace('Booking', { bookingId: id }));
      },
    });
  const { productId, adults, children } = booking;

  return (
    <Screen
      title={t('booking.title')}
      offlineMessage={t('booking.offline')}
      footer={
        <>
          {again.error && (
            <Banner tone="danger" message={errorText(again.error, 'booking')} />
          )}
          <Button
            label={t('booking.ended.holdAgain')}
            busy={again.isPending}
            disabled={!online}
            onPress={resume}
          />
          <Button
            variant="link"
            label={t('booking.otherDates')}
            onPress={() =>
              navigation.dispatch(
                StackActions.popTo('Product', { productId, adults, children }),
              )
            }
          />
        </>
      }
    >
      <RefundLines refunds={booking.refunds} />
      <EmptyState
        icon="timer-sand-complete"
        title={t(
          booking.cancellation?.reason === 'released'
            ? 'booking.ended.released'
            : 'booking.ended.expired',
        )}
        message={t('booking.ended.message')}
      >
        <Card variant="outline" style={{ alignSelf: 'stretch' }}>
          <BookingSummary booking={booking} />
        </Card>
      </EmptyState>
    </Screen>
  );
}
