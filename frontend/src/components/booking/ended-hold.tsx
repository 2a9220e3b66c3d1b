import { StackActions, useNavigation } from '@react-navigation/native';
import type { BookingDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingAction } from '../../hooks/booking/use-booking';
import { useOnline } from '../../hooks/use-online';
import { holdAgain } from '../../services/booking/booking-service';
import { errorText } from '../../services/error-text';
import {
  draftOf,
  dropDraft,
  saveDraft,
} from '../../stores/booking/booking-drafts.store';
import { Banner, Button, Card, EmptyState, Screen } from '../ui';
import { BookingSummary } from './booking-summary';
import { RefundLines } from './refund-lines';

/** A hold that ran out or was released, and one tap to take it up again with all that was entered. */
export function EndedHold({ booking }: { booking: BookingDto }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const again = useBookingAction(booking.id, () => holdAgain(booking.id));

  const resume = (): void =>
    again.mutate(undefined, {
      onSuccess: ({ id, lostChoices }) => {
        const draft = draftOf(booking.id);
        const mustChooseAgain =
          lostChoices.length > 0 && draft.step === 'payment';
        saveDraft(id, {
          ...draft,
          ...(mustChooseAgain && { step: 'options' }),
          heldAgain: { lostChoices, totalYen: booking.totalYen },
        });
        dropDraft(booking.id);
        navigation.dispatch(StackActions.replace('Booking', { bookingId: id }));
      },
    });
  const { productId, adults, children, cancellation } = booking;
  const hasExpired = !cancellation || cancellation.reason === 'expired';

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
          hasExpired ? 'booking.ended.expired' : 'booking.ended.released',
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
