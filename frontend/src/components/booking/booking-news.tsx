import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useBookingDrafts } from '../../stores/booking/booking-drafts.store';
import { Banner, Text } from '../ui';

/** How the hold differs from what the member asked for. It stays until they move to another step. */
export function BookingNews({
  bookingId,
}: {
  bookingId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const news = useBookingDrafts((state) => state.drafts[bookingId]?.news);
  if (!news) return null;
  const { lostChoices, seenYen, heldYen } = news;
  const lines = lostChoices.map((field) => t(`booking.news.lost.${field}`));
  if (seenYen !== heldYen)
    lines.push(
      t('booking.news.newTotal', {
        earlier: format.yen(seenYen),
        total: format.yen(heldYen),
      }),
    );
  if (lines.length === 0) return null;
  const priceNews = heldYen > seenYen ? 'dearer' : 'cheaper';
  const kind = lostChoices.length > 0 ? 'changed' : priceNews;
  return (
    <Banner
      tone={kind === 'cheaper' ? 'info' : 'warning'}
      title={t(`booking.news.${kind}`)}
    >
      {lines.map((line) => (
        <Text key={line} variant="small">
          {line}
        </Text>
      ))}
    </Banner>
  );
}
