import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const FEW_SEATS = 6;

/** Speaks only when seats are really running out. */
export function SeatsLeft({
  seats,
}: {
  seats: number | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (seats === null || seats > FEW_SEATS) return null;
  if (seats === 0) return <Badge label={t('search.soldOut')} />;
  return <Badge tone="accent" label={t('search.onlyLeft', { seats })} />;
}
