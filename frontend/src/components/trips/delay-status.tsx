import {
  isDelayStatusFresh,
  type ItineraryItemDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { Banner } from '../ui';

const TONES = {
  on_time: 'success',
  delayed: 'warning',
  ground_stop: 'danger',
  closed: 'danger',
} as const;

/** The departure airport's status. A saved one goes stale on the device too. */
export function DelayStatus({
  item,
  now,
}: {
  item: ItineraryItemDto;
  now: Date;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const delay = item.delayStatus;
  if (!delay || !isDelayStatusFresh(delay, now)) return null;
  const airport = item.airportIata;
  return (
    <Banner
      tone={TONES[delay.status]}
      title={
        delay.status === 'delayed' && delay.delayMinutes
          ? t('trips.delay.delayedBy', {
              airport,
              duration: format.duration(delay.delayMinutes),
            })
          : t(`trips.delay.${delay.status}`, { airport })
      }
      message={t('trips.delay.asOf', {
        time: format.dateTime(delay.updatedAt, item.startZone),
      })}
    />
  );
}
