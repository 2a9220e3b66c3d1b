import { useQueryClient } from '@tanstack/react-query';
import type { BookingDto } from '@travel-booking/contract';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshEverything } from '../../hooks/booking/use-booking';
import { useOpenTab } from '../../hooks/use-navigation';
import { Button, Screen, Text } from '../ui';
import { BookingSummary } from './booking-summary';
import { CancellationFigures } from './cancellation-figures';
import { RefundLines } from './refund-lines';

export function CancelledBooking({
  booking,
}: {
  booking: BookingDto;
}): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const queryClient = useQueryClient();
  const refundsDone = booking.refunds.filter(
    ({ status }) => status === 'succeeded',
  ).length;
  useEffect(() => refreshEverything(queryClient), [queryClient, refundsDone]);
  return (
    <Screen
      title={t('booking.cancel.doneTitle')}
      footer={
        <Button
          label={t('booking.cancel.toTrips')}
          onPress={() => openTab('Trips')}
        />
      }
    >
      <Text variant="title" role="heading" aria-level={2}>
        {t(
          booking.cancellation?.reason === 'agent'
            ? 'booking.cancel.doneByAgency'
            : 'booking.cancel.done',
        )}
      </Text>
      <BookingSummary booking={booking} />
      {booking.cancellation?.neverPaid === false && (
        <CancellationFigures {...booking.cancellation} />
      )}
      <RefundLines refunds={booking.refunds} />
    </Screen>
  );
}
