import { MINUTE_MS, type ItineraryItemDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { Fact } from '../ui';

/** When check-in or security closes. It is counted back from the departure, so it follows a new time. */
export function Deadline({
  item,
  minutes,
}: {
  item: ItineraryItemDto;
  minutes: number | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!minutes) return null;
  const text = t(
    `trips.ticket.deadline.${item.kind === 'flight' ? 'flight' : 'rail'}`,
    {
      time: format.time(
        Date.parse(item.start) - minutes * MINUTE_MS,
        item.startZone,
      ),
      duration: format.duration(minutes),
    },
  );
  return <Fact icon="clock-alert-outline" text={text} />;
}
