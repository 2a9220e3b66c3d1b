import {
  localized,
  RunMessageDto,
  SaveRunDto,
  type RunDto,
  type RunTwinsDto,
  type TwinRunDto,
} from '@travel-booking/contract';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCatalogLabels } from '../../../hooks/staff/use-catalog-labels';
import { useDtoForm } from '../../../hooks/use-dto-form';
import { useLocale } from '../../../hooks/use-format';
import {
  saveRun,
  writeToRun,
  type RunKey,
} from '../../../services/staff/runs-service';
import {
  Checkbox,
  ChipsField,
  Column,
  Text,
  TextField,
  useField,
} from '../../ui';
import { ARRIVAL_DAYS } from '../catalog/leg-fields';
import { FieldRow, TimeField } from '../field-layout';
import { ReachSheet, type RunAction } from './reach-sheet';

interface SheetProps {
  run: RunDto;
  /** The same vehicle's other legs that the action can take in. */
  twins: TwinRunDto[];
  onClose: () => void;
}

const keyOf = ({ leg, date }: RunDto): RunKey => ({ legId: leg.id, date });

/** What befalls a vehicle befalls all its classes, so they start ticked. */
const allOf = (twins: TwinRunDto[]): RunTwinsDto => ({
  alsoLegIds: twins.map(({ leg }) => leg.id),
});

function useReach(
  { run, twins }: SheetProps,
  control: Control<RunTwinsDto>,
): number {
  const ticked = useWatch({ control, name: 'alsoLegIds' }) ?? [];
  return twins
    .filter(({ leg }) => ticked.includes(leg.id))
    .reduce((sum, { bookingCount }) => sum + bookingCount, run.bookingCount);
}

function TwinChoices({
  twins,
  control,
}: Pick<SheetProps, 'twins'> & {
  control: Control<RunTwinsDto>;
}): ReactElement | null {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const { onChange, error } = useField({ control, name: 'alsoLegIds' });
  const ticked = useWatch({ control, name: 'alsoLegIds' }) ?? [];
  if (twins.length === 0) return null;
  return (
    <Column gap="none">
      <Text variant="small" bold>
        {t('runs.twins')}
      </Text>
      {twins.map(({ leg, bookingCount, sameRoute }) => (
        <Checkbox
          key={leg.id}
          label={[
            labels.leg(leg).title,
            !sameRoute && labels.leg(leg).subtitle,
            t('runs.bookings', { count: bookingCount }),
          ]
            .filter(Boolean)
            .join(' · ')}
          value={ticked.includes(leg.id)}
          onChange={(isOn) =>
            onChange(
              isOn ? [...ticked, leg.id] : ticked.filter((id) => id !== leg.id),
            )
          }
        />
      ))}
      {error ? (
        <Text variant="small" color="danger">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

function WriteSheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { run, twins, onClose } = props;
  const dtoForm = useDtoForm(RunMessageDto, {
    ...allOf(twins),
    title: '',
    body: '',
  });
  const { control } = dtoForm;
  const ofTwins = control as unknown as Control<RunTwinsDto>;
  return (
    <ReachSheet
      action="write"
      bookingCount={useReach(props, ofTwins)}
      dtoForm={dtoForm}
      send={(message, headers) => writeToRun(keyOf(run), message, headers)}
      onClose={onClose}
    >
      <TextField control={control} name="title" label={t('runs.write.title')} />
      <TextField
        control={control}
        name="body"
        label={t('runs.write.body')}
        multiline
      />
      <TwinChoices twins={twins} control={ofTwins} />
    </ReachSheet>
  );
}

/** The day of arrival is asked for only once the server has doubted the times. */
function TimeFields({
  run: { leg },
  control,
}: Pick<SheetProps, 'run'> & { control: Control<SaveRunDto> }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const isDoubted = useFormState({ control }).errors.arrivalDayOffset;
  const day = useWatch({ control, name: 'arrivalDayOffset' });
  return (
    <>
      <FieldRow narrow>
        <TimeField
          control={control}
          name="departureTime"
          label={t('runs.retime.leaves', {
            place: localized(leg, 'fromName', locale),
          })}
        />
        <TimeField
          control={control}
          name="arrivalTime"
          label={t('runs.retime.arrives', {
            place: localized(leg, 'toName', locale),
          })}
        />
      </FieldRow>
      {(isDoubted || day !== undefined) && (
        <ChipsField
          control={control}
          name="arrivalDayOffset"
          label={t('staff.leg.arrivalDayOffset')}
          hint={t('runs.retime.muchLonger')}
          options={ARRIVAL_DAYS.map(([name, value]) => ({
            value,
            label: t(`staff.leg.arrivalDays.${name}`),
          }))}
        />
      )}
    </>
  );
}

function EditSheet(
  props: SheetProps & { action: Exclude<RunAction, 'write'> },
): ReactElement {
  const { run, twins, action, onClose } = props;
  const { departureTime, arrivalTime, version } = run;
  const edits = {
    retime: { departureTime, arrivalTime },
    cancel: { status: 'cancelled' },
    reinstate: { status: 'running' },
  } as const;
  const dtoForm = useDtoForm<SaveRunDto>(SaveRunDto, {
    ...allOf(twins),
    ...edits[action],
    version,
  });
  const { control } = dtoForm;
  const ofTwins = control as unknown as Control<RunTwinsDto>;
  return (
    <ReachSheet
      action={action}
      bookingCount={useReach(props, ofTwins)}
      dtoForm={dtoForm}
      send={(edit, headers) => saveRun(keyOf(run), edit, headers)}
      onClose={onClose}
    >
      {action === 'retime' && <TimeFields run={run} control={control} />}
      <TwinChoices twins={twins} control={ofTwins} />
    </ReachSheet>
  );
}

const TAKES_IN: Record<RunAction, (twin: TwinRunDto) => boolean> = {
  write: () => true,
  retime: ({ sameRoute, status }) => sameRoute && status !== 'cancelled',
  cancel: ({ status }) => status !== 'cancelled',
  reinstate: ({ status }) => status === 'cancelled',
};

/** Keeps the run as it was when the sheet opened: that is what the agent is acting on. */
export function RunSheet({
  action,
  onClose,
  ...opened
}: Omit<SheetProps, 'twins'> & { action: RunAction }): ReactElement {
  const [run] = useState(opened.run);
  const props = { run, twins: run.twins.filter(TAKES_IN[action]), onClose };
  return action === 'write' ? (
    <WriteSheet {...props} />
  ) : (
    <EditSheet {...props} action={action} />
  );
}
