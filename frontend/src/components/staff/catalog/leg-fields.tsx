import {
  AGENCY_ZONE,
  LEG_MODES,
  type LegInputDto,
  plainWidth,
  STOP_USES,
  todayInJapan,
} from '@travel-booking/contract';
import { type ReactElement, useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/use-format';
import { useStaffRecord } from '../../../hooks/staff/use-staff-records';
import { serverNow } from '../../../services/server-clock';
import { staffAirports } from '../../../services/staff/staff-catalog-service';
import { typedMinutes } from '../../../utils/staff/leg-input';
import { KIND_ICONS } from '../../search/catalog-icons';
import { Banner, ChipsField, Section, SwitchField, TextField } from '../../ui';
import { BilingualField, FieldRow, TimeField } from '../field-layout';
import {
  CODE_INPUT,
  type FieldsProps,
  PLAIN_INPUT,
  useLabelled,
} from '../labelled';
import { RepeatingRows } from '../repeating-rows';
import { OptionalDateField, WeekdaysField } from './catalog-fields';

export const ARRIVAL_DAYS = [
  ['before', -1],
  ['same', 0],
  ['next', 1],
  ['later', 2],
] as const;
const TIME_FIELDS = { from: 'departureTime', to: 'arrivalTime' } as const;

interface EndProps extends FieldsProps<LegInputDto> {
  end: 'from' | 'to';
}

/** A newly typed airport brings its time zone, which can still be typed over. */
function useAirportZone({ form: { control, setValue }, end }: EndProps): void {
  const name = `${end}Airport` as const;
  const code = plainWidth(useWatch({ control, name }) ?? '').toUpperCase();
  const { dirtyFields, touchedFields } = useFormState({ control });
  const isTyped = dirtyFields[name] || touchedFields[name];
  const airport = useStaffRecord(
    staffAirports,
    isTyped && /^[A-Z]{3}$/.test(code) ? code : null,
  ).data;
  useEffect(() => {
    if (airport)
      setValue(`${end}Zone`, airport.timeZone, {
        shouldDirty: true,
        shouldValidate: true,
      });
  }, [airport, end, setValue]);
}

function LegEnd({ form, end }: EndProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const field = useLabelled(control, 'leg');
  const [mode, zone] = useWatch({ control, name: ['mode', `${end}Zone`] });
  const isFlight = mode === 'flight';
  useAirportZone({ form, end });
  return (
    <Section title={t(`staff.leg.${end}`)}>
      <BilingualField {...field(`${end}Name`)} />
      {isFlight && (
        <FieldRow narrow>
          <TextField {...field(`${end}Airport`)} {...CODE_INPUT} />
          <TextField {...field(`${end}Terminal`)} />
        </FieldRow>
      )}
      <FieldRow narrow>
        <TimeField
          {...field(TIME_FIELDS[end])}
          hint={isFlight ? t('staff.leg.localTime') : undefined}
        />
        {(isFlight || zone !== AGENCY_ZONE) && (
          <TextField {...field(`${end}Zone`)} {...PLAIN_INPUT} />
        )}
      </FieldRow>
    </Section>
  );
}

function Stops({
  form: { control, getValues },
}: FieldsProps<LegInputDto>): ReactElement {
  const { t } = useTranslation();
  const field = useLabelled(control, 'trainStop');
  return (
    <Section
      title={t('staff.trainStop.heading')}
      hint={t('staff.trainStop.hint')}
    >
      <RepeatingRows
        movable
        control={control}
        name="stops"
        rowTitle={(position) => t('staff.trainStop.row', { position })}
        addLabel={t('staff.trainStop.add')}
        newRow={() => ({
          name: '',
          nameJa: null,
          time: '',
          use: getValues('stops').at(-1)?.use ?? 'board',
        })}
      >
        {(index) => (
          <>
            <BilingualField {...field(`stops.${index}.name`)} />
            <FieldRow>
              <TimeField {...field(`stops.${index}.time`)} />
              <ChipsField
                {...field(`stops.${index}.use`)}
                options={STOP_USES.map((value) => ({
                  value,
                  label: t(`staff.trainStop.uses.${value}`),
                }))}
              />
            </FieldRow>
          </>
        )}
      </RepeatingRows>
    </Section>
  );
}

/** A wrong zone or arrival date shows here as a length that can't be right. */
function JourneyTime({ form }: FieldsProps<LegInputDto>): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const leg = useWatch({ control: form.control }) as LegInputDto;
  const minutes = typedMinutes(leg, todayInJapan(new Date(serverNow())));
  if (!minutes) return null;
  return (
    <Banner
      icon="clock-outline"
      message={t('staff.leg.takes', { time: format.duration(minutes) })}
    />
  );
}

export function LegFields({ form }: FieldsProps<LegInputDto>): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const field = useLabelled(control, 'leg');
  const mode = useWatch({ control, name: 'mode' });
  return (
    <>
      <Section title={t('staff.leg.service')}>
        <ChipsField
          {...field('mode')}
          options={LEG_MODES.map((value) => ({
            value,
            label: t(`staff.outline.kinds.${value}`),
            icon: KIND_ICONS[value],
          }))}
        />
        <BilingualField {...field('carrier')} />
        <BilingualField
          {...field('serviceNumber')}
          hint={t(`staff.leg.serviceExample.${mode}`)}
        />
        <BilingualField {...field('travelClass')} />
        <TextField {...field('code')} {...CODE_INPUT} />
        {mode === 'flight' && (
          <FieldRow>
            <TextField {...field('carrierCode')} {...CODE_INPUT} />
            <TextField
              {...field('checkInUrl')}
              {...PLAIN_INPUT}
              inputMode="url"
            />
          </FieldRow>
        )}
      </Section>
      <LegEnd form={form} end="from" />
      {mode === 'rail' && <Stops form={form} />}
      <LegEnd form={form} end="to" />
      <ChipsField
        {...field('arrivalDayOffset')}
        options={ARRIVAL_DAYS.map(([day, value]) => ({
          value,
          label: t(`staff.leg.arrivalDays.${day}`),
        }))}
      />
      <JourneyTime form={form} />
      <Section title={t('staff.leg.runs')} hint={t('staff.leg.runsHint')}>
        <FieldRow>
          <OptionalDateField {...field('firstDate')} />
          <OptionalDateField {...field('lastDate')} />
        </FieldRow>
        <WeekdaysField {...field('weekdays')} />
        <SwitchField {...field('hasAllotment')} />
      </Section>
    </>
  );
}
