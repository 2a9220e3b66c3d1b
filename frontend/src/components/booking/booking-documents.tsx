import { useMutation } from '@tanstack/react-query';
import { type BookingDto, isLiveStatus } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchCalendarFile } from '../../services/booking/booking-service';
import { shareFile } from '../../services/device/share-file';
import { errorText } from '../../services/error-text';
import { showToast } from '../../stores/toast.store';
import { ListRow } from '../ui';
import { ReceiptSheet } from './receipt-sheet';

/** The rows for the calendar file and the receipt of a paid booking. */
export function BookingDocuments({
  booking,
}: {
  booking: BookingDto;
}): ReactElement {
  const { t } = useTranslation();
  const [receiptOpen, setReceiptOpen] = useState(false);
  const calendar = useMutation({
    mutationFn: async () => {
      const { fileName, content, contentType } = await fetchCalendarFile(
        booking.id,
      );
      await shareFile({ fileName, content, mimeType: contentType });
    },
    onError: (error) => showToast(errorText(error, 'booking')),
  });
  return (
    <>
      {isLiveStatus(booking.status) && (
        <ListRow
          icon="calendar-plus"
          title={t('booking.actions.calendar')}
          disabled={calendar.isPending}
          onPress={calendar.mutate}
        />
      )}
      <ListRow
        icon="receipt-text-outline"
        title={t('booking.receipt.title')}
        onPress={() => setReceiptOpen(true)}
      />
      {receiptOpen && (
        <ReceiptSheet
          bookingId={booking.id}
          onClose={() => setReceiptOpen(false)}
        />
      )}
    </>
  );
}
