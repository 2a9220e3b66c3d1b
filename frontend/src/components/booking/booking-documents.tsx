import { type BookingDto, isLiveStatus } from '@travel-booking/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TermsRow } from '../terms/terms-row';
import { ListRow } from '../ui';
import { CalendarRow } from './calendar-row';
import { ReceiptSheet } from './receipt-sheet';

/** The rows for the calendar, the terms and the receipt of a paid booking. */
export function BookingDocuments({
  booking,
}: {
  booking: BookingDto;
}): ReactElement {
  const { t } = useTranslation();
  const [receiptOpen, setReceiptOpen] = useState(false);
  return (
    <>
      {isLiveStatus(booking.status) && <CalendarRow bookingId={booking.id} />}
      <TermsRow bookingId={booking.id} />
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
