import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchCalendarFile } from '../../services/booking/booking-service';
import { shareFile } from '../../services/device/share-file';
import { errorText } from '../../services/error-text';
import { showToast } from '../../stores/toast.store';
import { ListRow } from '../ui';

/** A browser gets the whole trip as one calendar file. */
export function CalendarRow({
  bookingId,
}: {
  bookingId: string;
}): ReactElement {
  const { t } = useTranslation();
  const calendar = useMutation({
    mutationFn: async () => {
      const { fileName, content, contentType } =
        await fetchCalendarFile(bookingId);
      await shareFile({ fileName, content, mimeType: contentType });
    },
    onError: (error) => showToast(errorText(error, 'booking')),
  });
  return (
    <ListRow
      icon="calendar-plus"
      title={t('booking.actions.calendar')}
      disabled={calendar.isPending}
      onPress={calendar.mutate}
    />
  );
}
