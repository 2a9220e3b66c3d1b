import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const FEW_SEATS = 6;

export function areFewLeft(seats: number | null): boolean {
  return seats !== null && seats > 0 && seats <= FEW_SEATS;
}

/** Speaks only when seats are really running out. */
export function SeatsLeft({
  seats,
}: {
  seats: number | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (seats === 0) return <Badge label={t('search.soldOut')} />;
  if (!areFewLeft(seats)) return null;
  return <Badge tone="accent" label={t('search.onlyLeft', { seats })} />;
}
