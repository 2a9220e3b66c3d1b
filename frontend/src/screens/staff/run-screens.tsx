import { useNavigation } from '@react-navigation/native';
import {
  hasSameTimes,
  isCalendarDate,
  todayInJapan,
  type RunDto,
} from '@travel-booking/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS } from '../../components/search/catalog-icons';
import { RecordList, RecordRow } from '../../components/staff';
import type { RunAction } from '../../components/staff/runs/reach-sheet';
import {
  Passengers,
  RunBadge,
  RunHistory,
  Twins,
} from '../../components/staff/runs/run-parts';
import { RunSheet } from '../../components/staff/runs/run-sheets';
import {
  Badge,
  Banner,
  Button,
  Column,
  DateInput,
  Icon,
  QueryState,
  Row,
  Screen,
  Section,
  Text,
  type IconName,
} from '../../components/ui';
import { useCatalogLabels } from '../../hooks/staff/use-catalog-labels';
import { isUnderWay, useBookedRuns, useRun } from '../../hooks/staff/use-runs';
import { useStaffRecord } from '../../hooks/staff/use-staff-records';
import { useFormat } from '../../hooks/use-format';
import { useParams } from '../../hooks/use-navigation';
import { serverNow } from '../../services/server-clock';
import { staffLegs } from '../../services/staff/staff-catalog-service';

const ICONS: Record<RunAction, IconName> = {
  write: 'bullhorn-outline',
  retime: 'clock-edit-outline',
  cancel: 'cancel',
  reinstate: 'backup-restore',
};

export function RunServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const { navigate } = useNavigation();
  return (
    <RecordList
      title={t('staff.menu.StaffRuns.title')}
      source={staffLegs}
      searchLabel={t('staff.leg.search')}
      empty={{ icon: 'train', title: t('staff.leg.none') }}
      renderItem={(leg) => (
        <RecordRow
          {...labels.leg(leg)}
          leading={<Icon name={KIND_ICONS[leg.mode]} color="secondaryText" />}
          onPress={() => navigate('StaffRunDates', { legId: leg.id })}
        />
      )}
    />
  );
}

export function RunDatesScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = useCatalogLabels();
  const { navigate } = useNavigation();
  const { legId } = useParams<'StaffRunDates'>();
  const leg = useStaffRecord(staffLegs, legId).data;
  const booked = useBookedRuns(legId);
  const [picked, setPicked] = useState(todayInJapan(new Date(serverNow())));
  const open = (date: string): void => navigate('StaffRun', { legId, date });
  return (
    <Screen
      title={t('runs.link')}
      subtitle={leg && labels.leg(leg).title}
      onRefresh={booked.refetch}
    >
      <Column gap="sm">
        <DateInput
          label={t('runs.dates.pick')}
          value={picked}
          onChange={setPicked}
        />
        <Button
          variant="secondary"
          label={t('runs.dates.open')}
          disabled={!isCalendarDate(picked)}
          onPress={() => open(picked)}
        />
      </Column>
      <Section title={t('runs.dates.booked')}>
        <QueryState query={booked}>
          {(runs) => (
            <Column gap="none">
              {runs.length === 0 && (
                <Text color="secondaryText">{t('runs.dates.none')}</Text>
              )}
              {runs.map(({ date, status, bookingCount, behindCount }) => (
                <RecordRow
                  key={date}
                  title={format.fullDate(date)}
                  subtitle={t('runs.bookings', { count: bookingCount })}
                  trailing={
                    behindCount > 0 ? (
                      <Badge
                        tone="warning"
                        label={t('runs.dates.behind', { count: behindCount })}
                      />
                    ) : (
                      <RunBadge status={status} />
                    )
                  }
                  onPress={() => open(date)}
                />
              ))}
            </Column>
          )}
        </QueryState>
      </Section>
    </Screen>
  );
}

function RunHeading({ run }: { run: RunDto }): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const { leg } = run;
  const isRetimed = !hasSameTimes(run, leg);
  return (
    <Column gap="xs">
      <Text variant="heading">{labels.leg(leg).title}</Text>
      <Text>{labels.leg({ ...leg, ...run }).subtitle}</Text>
      {isRetimed && (
        <Text variant="small" color="secondaryText">
          {t('runs.timetable', {
            times: `${leg.departureTime} → ${leg.arrivalTime}`,
          })}
        </Text>
      )}
      <Row wrap gap="xs">
        <RunBadge status={run.status} />
        {isRetimed && <Badge tone="info" label={t('runs.status.retimed')} />}
      </Row>
    </Column>
  );
}

function RunActions({ run }: { run: RunDto }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<RunAction>();
  const actions: RunAction[] =
    run.status === 'cancelled'
      ? ['write', 'reinstate']
      : ['write', 'retime', 'cancel'];
  return (
    <Row wrap>
      {actions.map((action) => (
        <Button
          key={action}
          compact
          variant={action === 'write' ? 'secondary' : 'outline'}
          icon={ICONS[action]}
          label={t(`runs.${action}.action`)}
          onPress={() => setOpen(action)}
        />
      ))}
      {open && (
        <RunSheet action={open} run={run} onClose={() => setOpen(undefined)} />
      )}
    </Row>
  );
}

/** A train or flight on one date: who is on it, and what can be done to them all. */
export function RunScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const key = useParams<'StaffRun'>();
  const query = useRun(key);
  return (
    <Screen
      title={
        query.data ? format.fullDate(key.date) : t('staff.menu.StaffRuns.title')
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(run) => (
          <Column gap="lg">
            <RunHeading run={run} />
            <RunActions run={run} />
            {isUnderWay(run) && <Banner message={t('runs.underWay')} />}
            <Twins run={run} />
            <Passengers run={run} />
            <RunHistory run={run} />
          </Column>
        )}
      </QueryState>
    </Screen>
  );
}
