import { useMutation } from '@tanstack/react-query';
import {
  AIRPORT_STATUSES,
  checkDto,
  SaveAirportDelayDto,
  type AirportDelayDto,
} from '@travel-booking/contract';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCheckedForm } from '../../hooks/use-dto-form';
import { useSendOnce } from '../../hooks/staff/use-send-once';
import { refreshAfterStaffWrite } from '../../hooks/staff/use-staff-records';
import { hasErrorCode, RequestError } from '../../services/request-error';
import {
  airportDelays,
  saveAirportDelay,
} from '../../services/ticketing/ticketing-service';
import { showToast } from '../../stores/toast.store';
import { CODE_INPUT, SavedBy } from '../staff';
import { Banner, Button, ChipsField, ErrorBanner, Row, TextField } from '../ui';
import { DelayBadge } from './delay-badge';
import { FormSheet } from './form-sheet';

interface DelaySheetProps {
  /** Left out for an airport that is not listed yet. */
  delay?: AirportDelayDto;
  onClose: () => void;
}

/** The minutes are hidden unless flights are delayed, and then don't count. */
function checkDelay(
  typed: SaveAirportDelayDto,
): ReturnType<typeof checkDto<SaveAirportDelayDto>> {
  const delayMinutes = typed.status === 'delayed' ? typed.delayMinutes : null;
  return checkDto(SaveAirportDelayDto, { ...typed, delayMinutes });
}

export function DelaySheet({ delay, onClose }: DelaySheetProps): ReactElement {
  const { t } = useTranslation();
  const dtoForm = useCheckedForm(checkDelay, {
    airportIata: delay?.airportIata ?? '',
    status: delay?.status ?? 'delayed',
    delayMinutes: delay?.delayMinutes ?? null,
    version: delay?.version ?? 0,
  });
  const { control } = dtoForm;
  const status = useWatch({ control, name: 'status' });
  const saveOnce = useSendOnce();
  const [newer, setNewer] = useState<AirportDelayDto>();
  const removal = useMutation({
    // It is gone either way, as after a reply that was lost.
    mutationFn: (id: string) =>
      airportDelays.remove(id).catch((failure: unknown) => {
        if (!hasErrorCode(failure, 'not_found')) throw failure;
      }),
    onSuccess: () => {
      refreshAfterStaffWrite();
      onClose();
    },
  });

  /** Once the agent has seen the newer status, a second Save replaces it. */
  const showNewer = (
    standing: AirportDelayDto | undefined,
    code: string,
  ): never => {
    setNewer(standing);
    dtoForm.form.setValue('version', standing?.version ?? 0);
    throw new RequestError(code);
  };
  const save = async (values: SaveAirportDelayDto): Promise<void> => {
    try {
      const { result, isEarlier } = await saveOnce(values, saveAirportDelay);
      if (isEarlier) showNewer(result, 'first_went_through');
      showToast(t('common.saved'));
    } catch (failure) {
      if (!hasErrorCode(failure, 'edit_conflict')) throw failure;
      showNewer(
        (await airportDelays.list({ q: values.airportIata })).items[0],
        'delay_changed',
      );
    } finally {
      refreshAfterStaffWrite();
    }
  };

  return (
    <FormSheet
      title={delay?.airportIata ?? t('ticketing.delays.add')}
      dtoForm={dtoForm}
      submitLabel={t('common.save')}
      onSubmit={save}
      onClose={onClose}
    >
      {newer && (
        <Banner
          tone="warning"
          title={t('ticketing.delays.now', { airport: newer.airportIata })}
        >
          <DelayBadge delay={newer} />
          <SavedBy record={newer} />
        </Banner>
      )}
      {!delay && (
        <TextField
          control={control}
          name="airportIata"
          label={t('ticketing.delays.airport')}
          hint={t('ticketing.delays.airportHint')}
          {...CODE_INPUT}
        />
      )}
      <ChipsField
        control={control}
        name="status"
        label={t('ticketing.delays.status')}
        hint={t('ticketing.delays.lifetime')}
        options={AIRPORT_STATUSES.map((value) => ({
          value,
          label: t(`ticketing.delays.statuses.${value}`),
        }))}
      />
      {status === 'delayed' && (
        <TextField
          control={control}
          name="delayMinutes"
          label={t('ticketing.delays.minutes')}
          inputMode="numeric"
        />
      )}
      {delay && (
        <Row wrap justify="space-between">
          <SavedBy record={delay} />
          <Button
            compact
            variant="dangerLink"
            label={t('common.remove')}
            busy={removal.isPending}
            onPress={() => removal.mutate(delay.id)}
          />
        </Row>
      )}
      <ErrorBanner error={removal.error} />
    </FormSheet>
  );
}
