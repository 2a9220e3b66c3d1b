import type { BookingDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useBookingDrafts } from '../../stores/booking/booking-drafts.store';
import { Banner, Text } from '../ui';

/** What differs from the hold that ended. It stays until the member moves to another step. */
export function HeldAgainNotice({
  booking: { id, totalYen },
}: {
  booking: BookingDto;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const earlier = useBookingDrafts((state) => state.drafts[id]?.heldAgain);
  if (!earlier) return null;
  const lines = earlier.lostChoices.map((field) =>
    t(`booking.ended.lost.${field}`),
  );
  if (earlier.totalYen !== totalYen)
    lines.push(
      t('booking.ended.newTotal', {
        earlier: format.yen(earlier.totalYen),
        total: format.yen(totalYen),
      }),
    );
  if (lines.length === 0) return null;
  return (
    <Banner tone="warning" title={t('booking.ended.changed')}>
      {lines.map((line) => (
        <Text key={line} variant="small">
          {line}
        </Text>
      ))}
    </Banner>
  );
}
