import {
  feePeriods,
  feeScheduleOf,
  type ProductDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { useFormat } from '../../../hooks/use-format';
import { DetailRow, Section, Text } from '../../ui';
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
      {(['priceIncludes', 'priceExcludes', 'ageBands'] as const)
        .filter((field) => read(product, field))
        .map((field) => (
          <Section key={field} title={t(`search.product.${field}`)}>
            <Text variant="small">{read(product, field)}</Text>
          </Section>
        ))}
      <Section title={t('search.product.conditions')}>
        <DetailRow
          label={t('search.product.minimumParty')}
          value={t('search.party.size', { people: product.minimumParty })}
        />
        <DetailRow
          label={t('search.product.escort')}
          value={t(`search.product.escorts.${product.escort}`)}
        />
      </Section>
    </>
  );
}
