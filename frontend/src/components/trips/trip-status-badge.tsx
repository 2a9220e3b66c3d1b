import {
  type BookingDto,
  type BookingStatus,
  daysBetween,
  todayInJapan,
  tripStatusAt,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../ui';

const TONES: Record<BookingStatus, Tone> = {
  held: 'warning',
  confirmed: 'success',
  in_travel: 'accent',
  completed: 'neutral',
  cancelled: 'danger',
};

/** The status at `now`, which moves on by itself with no network. */
export function TripStatusBadge({
  trip,
  now,
}: {
  trip: BookingDto;
  now: Date;
}): ReactElement {
  const { t } = useTranslation();
  const status = tripStatusAt(trip, now);
  const neverPaid =
    status === 'cancelled' &&
    (trip.status === 'held' || trip.cancellation?.neverPaid);
  return (
    <Badge
      tone={neverPaid ? 'neutral' : TONES[status]}
      label={t(`trips.status.${neverPaid ? 'neverPaid' : status}`)}
    />
  );
}

/** "Tomorrow", "In 12 days" or "In travel"; null for a trip that has ended. */
export function useCountdown(trip: BookingDto, now: Date): string | null {
  const { t } = useTranslation();
  const status = tripStatusAt(trip, now);
  if (status === 'in_travel') return t('trips.status.in_travel');
  if (status !== 'confirmed') return null;
  const days = daysBetween(todayInJapan(now), trip.departureDate);
  if (days <= 0) return t('trips.today');
  return days === 1 ? t('trips.tomorrow') : t('trips.inDays', { days });
}
