import {
  type BookingDto,
  feePeriods,
  localized,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/use-format';
import { FeeSchedule } from '../search/fee-schedule';
import { Section, Text } from '../ui';

/** The terms stored on the booking, which a later catalog edit doesn't change. */
export function BookedTerms({
  booking,
}: {
  booking: BookingDto;
}): ReactElement {
  const { t } = useTranslation();
  const text = localized(booking.terms, 'text', useLocale());
  return (
    <Section title={t('booking.review.terms')}>
      <FeeSchedule
        periods={feePeriods(
          booking.terms.schedule,
          booking.departureDate,
          booking.totalYen,
        )}
      />
      {text ? (
        <Text variant="small" color="secondaryText">
          {text}
        </Text>
      ) : null}
    </Section>
  );
}
