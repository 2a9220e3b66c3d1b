import { StackActions, useNavigation } from '@react-navigation/native';
import { LEG_MODES, LegInputDto } from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BilingualField,
  FieldRow,
  NEW_RECORD,
  RecordForm,
  RecordList,
  RecordRow,
} from '../../components/staff';
import { TimeField } from '../../components/staff/catalog/catalog-fields';
import { Links } from '../../components/staff/links';
import {
  Badge,
  ChipsField,
  Icon,
  Section,
  SwitchField,
  TextField,
} from '../../components/ui';
import { useCatalogLabels } from '../../hooks/use-catalog-labels';
import { useParams } from '../../hooks/use-navigation';
import { staffLegs } from '../../services/staff-catalog-service';

const BLANK: LegInputDto = {
  ...new LegInputDto(),
  mode: 'rail',
  carrier: '',
  serviceNumber: '',
  travelClass: '',
  fromName: '',
  departureTime: '',
  toName: '',
  arrivalTime: '',
};

const ARRIVAL_DAYS = { before: -1, same: 0, next: 1, later: 2 } as const;

export function LegsScreen(): ReactElement {
  const { t } = useTranslation();
  const labels = useCatalogLabels();
  const navigation = useNavigation();
  const open = (id: string): void => navigation.navigate('StaffLeg', { id });
  return (
    <RecordList
      title={t('staff.menu.StaffLegs.title')}
      source={staffLegs}
      searchLabel={t('staff.leg.search')}
      add={{ label: t('staff.leg.add'), onPress: () => open(NEW_RECORD) }}
      empty={{
        icon: 'train',
        title: t('staff.leg.none'),
        message: t('staff.leg.noneHint'),
      }}
      renderItem={(leg) => (
        <RecordRow
          {...labels.leg(leg)}
          leading={
            <Icon
              name={leg.mode === 'rail' ? 'train' : 'airplane'}
              color="secondaryText"
            />
          }
          badges={
            leg.hasAllotment && <Badge label={t('staff.allotment.badge')} />
          }
          onPress={() => open(leg.id)}
        />
      )}
    />
  );
}

interface EndProps {
  control: Control<LegInputDto>;
  end: 'from' | 'to';
  isFlight: boolean;
}

function LegEnd({ control, end, isFlight }: EndProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t(`staff.leg.${end}.title`)}>
      <BilingualField
        control={control}
        name={`${end}Name`}
        label={t(`staff.leg.${end}.name`)}
      />
      {isFlight && (
        <FieldRow narrow>
          <TextField
            control={control}
            name={`${end}Airport`}
            label={t(`staff.leg.${end}.airport`)}
            autoCapitalize="characters"
          />
          <TextField
            control={control}
            name={`${end}Terminal`}
            label={t(`staff.leg.${end}.terminal`)}
          />
        </FieldRow>
      )}
      <FieldRow narrow>
        <TimeField
          control={control}
          name={end === 'from' ? 'departureTime' : 'arrivalTime'}
          label={t(`staff.leg.${end}.time`)}
          hint={t('staff.leg.localTime')}
        />
        <TextField
          control={control}
          name={`${end}Zone`}
          label={t(`staff.leg.${end}.zone`)}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldRow>
    </Section>
  );
}

function LegFields({
  control,
}: {
  control: Control<LegInputDto>;
}): ReactElement {
  const { t } = useTranslation();
  const isFlight = useWatch({ control, name: 'mode' }) === 'flight';
  return (
    <>
      <Section title={t('staff.leg.service')}>
        <ChipsField
          control={control}
          name="mode"
          label={t('staff.leg.mode')}
          options={LEG_MODES.map((value) => ({
            value,
            label: t(`staff.leg.modes.${value}`),
          }))}
        />
        <BilingualField
          control={control}
          name="carrier"
          label={t('staff.leg.carrier')}
        />
        <BilingualField
          control={control}
          name="serviceNumber"
          label={t('staff.leg.serviceNumber')}
          hint={t('staff.leg.serviceNumberHint')}
        />
        <BilingualField
          control={control}
          name="travelClass"
          label={t('staff.leg.travelClass')}
        />
        {isFlight && (
          <FieldRow>
            <TextField
              control={control}
              name="carrierCode"
              label={t('staff.leg.carrierCode')}
              autoCapitalize="characters"
            />
            <TextField
              control={control}
              name="checkInUrl"
              label={t('staff.leg.checkInUrl')}
              hint={t('staff.leg.checkInUrlHint')}
              inputMode="url"
              autoCapitalize="none"
            />
          </FieldRow>
        )}
      </Section>
      <LegEnd control={control} end="from" isFlight={isFlight} />
      <LegEnd control={control} end="to" isFlight={isFlight} />
      <ChipsField
        control={control}
        name="arrivalDayOffset"
        label={t('staff.leg.arrivalDay')}
        options={Object.entries(ARRIVAL_DAYS).map(([day, value]) => ({
          value,
          label: t(`staff.leg.arrivalDays.${day as keyof typeof ARRIVAL_DAYS}`),
        }))}
      />
      <SwitchField
        control={control}
        name="hasAllotment"
        label={t('staff.allotment.has')}
        hint={t('staff.allotment.hasHint')}
      />
    </>
  );
}

export function LegScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, copyOf } = useParams<'StaffLeg'>();
  return (
    <RecordForm
      title={t(id === NEW_RECORD ? 'staff.leg.add' : 'staff.leg.title')}
      id={id}
      copyOf={{ id: copyOf }}
      resource={staffLegs}
      dto={LegInputDto}
      blank={BLANK}
      onSaved={(saved) =>
        navigation.setParams({ id: saved.id, copyOf: undefined })
      }
    >
      {({ control, record }) => (
        <>
          {record && (
            <Links
              links={[
                record.hasAllotment && {
                  label: t('staff.allotment.title.leg'),
                  icon: 'calendar-month-outline',
                  onPress: () =>
                    navigation.navigate('StaffAllotments', {
                      kind: 'leg',
                      ownerId: record.id,
                    }),
                },
                {
                  label: t('staff.form.copy'),
                  icon: 'content-copy',
                  onPress: () =>
                    navigation.dispatch(
                      StackActions.push('StaffLeg', {
                        id: NEW_RECORD,
                        copyOf: record.id,
                      }),
                    ),
                },
              ]}
            />
          )}
          <LegFields control={control} />
        </>
      )}
    </RecordForm>
  );
}
