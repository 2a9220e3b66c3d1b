import {
  feePeriods,
  feeScheduleOf,
  partyTotal,
  type DepartureDto,
  type Party,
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
  departure,
  party,
}: {
  product: ProductDto;
  departure: DepartureDto | undefined;
  party: Party;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { read } = useCatalogText();
  return (
    <>
      <Section
        title={t('search.fees.title')}
        hint={
          departure
            ? t('search.fees.hint', { date: format.date(departure.date) })
            : t('search.fees.needsDate')
        }
      >
        {departure && (
          <FeeSchedule
            periods={feePeriods(
              feeScheduleOf(product),
              departure.date,
              partyTotal(departure, party),
            )}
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
