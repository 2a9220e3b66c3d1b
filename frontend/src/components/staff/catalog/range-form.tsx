import {
  addDays,
  type DateRangeDto,
  datesInRange,
  type DtoClass,
  isCalendarDate,
  rangeProblems,
  type WeekdayRange,
} from '@travel-booking/contract';
import type { ReactElement, ReactNode } from 'react';
import { type Control, type DefaultValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDtoForm } from '../../../hooks/use-dto-form';
import { useFormat } from '../../../hooks/use-format';
import { useGoBack } from '../../../hooks/use-navigation';
import { refreshAfterStaffWrite } from '../../../hooks/use-staff-records';
import { saveRange } from '../../../services/staff-catalog-service';
import { showToast } from '../../../stores/toast.store';
import { DateField, FormScreen, SwitchField, Text } from '../../ui';
import { FieldRow } from '../field-layout';
import { TicksField } from './catalog-fields';

const A_SUNDAY = '2023-01-01';
const WEEK = [1, 2, 3, 4, 5, 6, 0];

function countDates(range: WeekdayRange): number {
  const isUsable =
    isCalendarDate(range.dateFrom) &&
    isCalendarDate(range.dateTo) &&
    Object.keys(rangeProblems(range, range.dateFrom)).length === 0;
  return isUsable ? datesInRange(range).length : 0;
}

interface RangeFormProps<Range extends DateRangeDto> {
  owner: string | undefined;
  stock: { name: string };
  dto: DtoClass<Range>;
  blank: Partial<Range>;
  children: (control: Control<Range>) => ReactNode;
}

/** Sets up many days at once: the chosen weekdays between two dates. */
export function RangeForm<Range extends DateRangeDto>({
  owner,
  stock,
  dto,
  blank,
  children,
}: RangeFormProps<Range>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  const dtoForm = useDtoForm(dto, {
    dateFrom: '',
    dateTo: '',
    weekdays: WEEK,
    overwrite: false,
    ...blank,
  } as DefaultValues<Range>);
  const control = dtoForm.control as unknown as Control<DateRangeDto>;
  const count = countDates(useWatch({ control }) as WeekdayRange);

  const save = async (
    range: Range,
    allowLeaving: () => void,
  ): Promise<void> => {
    showToast(t('staff.range.saved', { ...(await saveRange(stock, range)) }));
    refreshAfterStaffWrite();
    allowLeaving();
    goBack();
  };

  return (
    <FormScreen
      title={t('staff.range.title')}
      dtoForm={dtoForm}
      onSubmit={save}
      submitLabel={count ? t('staff.range.save', { count }) : undefined}
    >
      <Text color="secondaryText">{owner}</Text>
      <FieldRow>
        <DateField
          control={control}
          name="dateFrom"
          label={t('staff.range.dateFrom')}
        />
        <DateField
          control={control}
          name="dateTo"
          label={t('staff.range.dateTo')}
        />
      </FieldRow>
      <TicksField
        control={control}
        name="weekdays"
        label={t('staff.range.weekdays')}
        options={WEEK.map((value) => ({
          value,
          label: format.weekday(addDays(A_SUNDAY, value)),
        }))}
      />
      {children(dtoForm.control)}
      <SwitchField
        control={control}
        name="overwrite"
        label={t('staff.range.overwrite')}
        hint={t('staff.range.overwriteHint')}
      />
    </FormScreen>
  );
}
