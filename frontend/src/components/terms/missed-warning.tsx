import { localized, type MissedDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useLocale } from '../../hooks/use-format';
import { Banner, Text } from '../ui';

/** The meals and activities that the chosen trains or flights leave no time for. */
export function MissedWarning({
  missed = [],
}: {
  missed: MissedDto[] | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  if (missed.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title={t('terms.missed.title')}
    >
      {missed.map((one, index) => (
        <Text key={index} variant="small" bold>
          {`${format.date(one.date)} · ${localized(one, 'title', locale)}`}
        </Text>
      ))}
      <Text variant="small">{t('terms.missed.hint')}</Text>
    </Banner>
  );
}
