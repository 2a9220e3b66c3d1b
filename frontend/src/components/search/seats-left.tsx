import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const FEW_SEATS = 6;
const FEW_ROOMS = 3;

export function areFewLeft(seats: number | null): boolean {
  return seats !== null && seats > 0 && seats <= FEW_SEATS;
}

export function areFewRooms(rooms: number | null): rooms is number {
  return rooms !== null && rooms > 0 && rooms <= FEW_ROOMS;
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
