import {
  FollowTimetableDto,
  type BookedRunDto,
  type StaffRecordDto,
} from '@travel-booking/contract';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBookedRuns } from '../../../hooks/staff/use-runs';
import { useDtoForm } from '../../../hooks/use-dto-form';
import { retimeSoldTrips } from '../../../services/staff/runs-service';
import { Banner, DateField } from '../../ui';
import { ReachSheet } from './reach-sheet';

function total(
  runs: BookedRunDto[],
  count: 'bookingCount' | 'behindCount',
): number {
  return runs.reduce((sum, run) => sum + run[count], 0);
}

function FollowSheet({
  legId,
  behind: opened,
  onClose,
}: {
  legId: string;
  behind: BookedRunDto[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [behind] = useState(opened);
  const dtoForm = useDtoForm(FollowTimetableDto, { from: behind[0].date });
  const { control } = dtoForm;
  const from = useWatch({ control, name: 'from' });
  return (
    <ReachSheet
      action="retime"
      title={t('runs.sold.action')}
      bookingCount={total(
        behind.filter(({ date }) => date >= from),
        'behindCount',
      )}
      dtoForm={dtoForm}
      send={(since, headers) => retimeSoldTrips(legId, since, headers)}
      onClose={onClose}
    >
      <DateField
        control={control}
        name="from"
        label={t('runs.sold.from')}
        hint={t('runs.sold.earlier')}
      />
    </ReachSheet>
  );
}

/** How many sold trips have a service. When a save leaves them at the old times, it offers to retime them. */
export function SoldTrips({
  leg: { id, version },
}: {
  leg: StaffRecordDto;
}): ReactElement | null {
  const { t } = useTranslation();
  const runs = useBookedRuns(id, version).data ?? [];
  const behind = runs.filter(({ behindCount }) => behindCount > 0);
  const [offeredAt, setOfferedAt] = useState(version);
  const [isOpen, setOpen] = useState(false);
  if (behind.length > 0 && offeredAt !== version) {
    setOfferedAt(version);
    setOpen(true);
  }
  if (runs.length === 0) return null;
  const count = t('runs.sold.count', { count: total(runs, 'bookingCount') });
  return (
    <>
      {behind.length > 0 ? (
        <Banner
          tone="warning"
          title={t('runs.sold.behind', { count: total(behind, 'behindCount') })}
          message={count}
          action={{
            label: t('runs.sold.action'),
            onPress: () => setOpen(true),
          }}
        />
      ) : (
        <Banner tone="info" title={count} message={t('runs.sold.willAsk')} />
      )}
      {isOpen && (
        <FollowSheet
          legId={id}
          behind={behind}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
