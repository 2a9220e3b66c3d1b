import type { AirportDelayDto } from '@travel-booking/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordList, RecordRow } from '../../components/staff';
import { DelayBadge } from '../../components/ticketing/delay-badge';
import { DelaySheet } from '../../components/ticketing/delay-sheet';
import { useFormat } from '../../hooks/use-format';
import { airportDelays } from '../../services/ticketing/ticketing-service';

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
            trailing={<DelayBadge delay={delay} />}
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
