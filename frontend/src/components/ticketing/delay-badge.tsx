import {
  isDelayStatusFresh,
  type AirportDelayDto,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { serverNow } from '../../services/server-clock';
import { Badge } from '../ui';

export function DelayBadge({
  delay,
}: {
  delay: AirportDelayDto;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, delayMinutes } = delay;
  if (!isDelayStatusFresh(delay, new Date(serverNow())))
    return <Badge label={t('ticketing.delays.stale')} />;
  const label = t(`ticketing.delays.statuses.${status}`);
  return (
    <Badge
      tone={
        status === 'on_time'
          ? 'success'
          : status === 'delayed'
            ? 'warning'
            : 'danger'
      }
      label={
        delayMinutes ? `${label} · ${format.duration(delayMinutes)}` : label
      }
    />
  );
}
