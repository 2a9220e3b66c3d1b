import {
  isDelayStatusFresh,
  type AirportDelayDto,
} from '@travel-booking/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordList, RecordRow } from '../../components/staff';
import { DelaySheet } from '../../components/ticketing/delay-sheet';
import { Badge } from '../../components/ui';
import { useFormat } from '../../hooks/use-format';
import { serverNow } from '../../services/server-clock';
import { airportDelays } from '../../services/ticketing/ticketing-service';

function StatusBadge({ delay }: { delay: AirportDelayDto }): ReactElement {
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

export function StaffDelaysScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState<{ delay?: AirportDelayDto } | null>(
    null,
  );
  return (
    <>
      <RecordList
        title={t('ticketing.delays.title')}
        source={airportDelays}
        searchLabel={t('ticketing.delays.airport')}
        add={{
          label: t('ticketing.delays.add'),
          onPress: () => setEditing({}),
        }}
        empty={{
          icon: 'airplane-clock',
          title: t('ticketing.delays.empty'),
          message: t('ticketing.delays.emptyHint'),
        }}
        renderItem={(delay) => (
          <RecordRow
            title={delay.airportIata}
            subtitle={t('ticketing.delays.updated', {
              when: format.dateTime(delay.updatedAt),
            })}
            trailing={<StatusBadge delay={delay} />}
            onPress={() => setEditing({ delay })}
          />
        )}
      />
      {editing && (
        <DelaySheet delay={editing.delay} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
