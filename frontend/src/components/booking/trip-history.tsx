import type { BookingDto, HistoryEntryDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useLocale } from '../../hooks/use-format';
import { Card, Column, DetailRow, Section, Text } from '../ui';

export function HistoryCard({
  entry: { at, kind, byAgent, lines, feeYen, dueYen },
}: {
  entry: HistoryEntryDto;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  return (
    <Card variant="outline">
      <Column gap="none">
        <Text bold>{t(`booking.history.${kind}`)}</Text>
        <Text variant="small" color="secondaryText">
          {[format.dateTime(at), byAgent && t('booking.history.byAgent')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Column>
      {lines[locale].map((line) => (
        <Text key={line} variant="small">
          {line}
        </Text>
      ))}
      {feeYen > 0 && (
        <DetailRow
          label={t('booking.history.fee')}
          value={format.yen(feeYen)}
        />
      )}
      {dueYen !== 0 && (
        <DetailRow
          label={t(dueYen > 0 ? 'booking.price.paid' : 'booking.cancel.refund')}
          value={format.yen(Math.abs(dueYen))}
        />
      )}
    </Card>
  );
}

/** What was changed, corrected or waived since the trip was paid for, the latest first. */
export function TripHistory({
  booking: { history },
}: {
  booking: BookingDto;
}): ReactElement | null {
  const { t } = useTranslation();
  if (history.length === 0) return null;
  return (
    <Section title={t('booking.history.title')}>
      {[...history].reverse().map((entry) => (
        <HistoryCard key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}
