import type { AccommodationDetailDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogText } from '../../../hooks/use-catalog-text';
import { Fact } from '../../ui';

export function PaidOnSpot({
  inn,
}: {
  inn: AccommodationDetailDto | null | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const { read } = useCatalogText();
  if (!inn?.paidOnSpot) return null;
  return (
    <Fact
      icon="cash"
      text={t('search.product.paidOnSpot', {
        charges: read(inn, 'paidOnSpot'),
      })}
    />
  );
}
