import {
  feePeriods,
  feeScheduleOf,
  type ProductDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { Section, Text } from '../../ui';
import { FeeSchedule } from '../fee-schedule';

export function TermsTab({
  product,
  date,
  totalYen,
}: {
  product: ProductDto;
  date: string | undefined;
  totalYen: number | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { read } = useCatalogText();
  const isPriced = date !== undefined && totalYen !== undefined;
  return (
    <>
      <Section
        title={t('search.fees.title')}
        hint={
          isPriced
            ? t('search.fees.hint', { date: format.date(date) })
            : t('search.fees.needsDate')
        }
      >
        {isPriced && (
          <FeeSchedule
            periods={feePeriods(feeScheduleOf(product), date, totalYen)}
          />
        )}
        {product.cancellationTerms ? (
          <Text variant="small" color="secondaryText">
            {read(product, 'cancellationTerms')}
          </Text>
        ) : null}
      </Section>
      {product.ageBands ? (
        <Section title={t('search.product.ageBands')}>
          <Text variant="small">{read(product, 'ageBands')}</Text>
        </Section>
      ) : null}
    </>
  );
}
