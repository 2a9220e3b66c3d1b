import { ReceiptQueryDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDtoForm } from '../../hooks/use-dto-form';
import { fetchReceipt } from '../../services/booking/booking-service';
import { printDocument, shareDocument } from '../../services/device/documents';
import { Button, ErrorBanner, Sheet, TextField } from '../ui';

export function ReceiptSheet({
  bookingId,
  onClose,
}: {
  bookingId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { control, submit, submitting, error } = useDtoForm(ReceiptQueryDto, {
    addressee: '',
  });
  const deliver = (send: typeof printDocument): (() => void) =>
    submit(async (query) => send(await fetchReceipt(bookingId, query)));
  return (
    <Sheet
      visible
      title={t('booking.receipt.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="share-variant-outline"
            label={t('booking.receipt.share')}
            disabled={submitting}
            onPress={deliver(shareDocument)}
          />
          <Button
            variant="outline"
            icon="printer-outline"
            label={t('booking.receipt.print')}
            disabled={submitting}
            onPress={deliver(printDocument)}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="addressee"
        label={t('booking.receipt.addressee')}
        hint={t('booking.receipt.addresseeHint')}
      />
      <ErrorBanner error={error} />
    </Sheet>
  );
}
