import {
  addDays,
  type DateRangeDto,
  datesInRange,
  isCalendarDate,
  rangeProblems,
  type WeekdayRange,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { type Control, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDtoForm } from '../../../hooks/use-dto-form';
import { useFormat } from '../../../hooks/use-format';
import { useGoBack } from '../../../hooks/use-navigation';
import { useSendOnce } from '../../../hooks/staff/use-send-once';
import { refreshAfterStaffWrite } from '../../../hooks/staff/use-staff-records';
import { RequestError } from '../../../services/request-error';
import { saveRange } from '../../../services/staff/staff-catalog-service';
import { showToast } from '../../../stores/toast.store';
import { DateField, FormScreen, SwitchField } from '../../ui';
import { TicksField } from '../catalog/catalog-fields';
import { FieldRow } from '../field-layout';
import { useLabelled } from '../labelled';
import type { StockDay, StockProps } from './stock';

const A_SUNDAY = '2023-01-01';
const WEEK = [1, 2, 3, 4, 5, 6, 0];
const BLANK: DateRangeDto = {
  dateFrom: '',
  dateTo: '',
  weekdays: WEEK,
  overwrite: false,
};

function countDates(range: WeekdayRange): number {
  const isUsable =
    isCalendarDate(range.dateFrom) &&
    isCalendarDate(range.dateTo) &&
    Object.keys(rangeProblems(range, range.dateFrom)).length === 0;
  return isUsable ? datesInRange(range).length : 0;
}

/** Sets up many days at once: the chosen weekdays between two dates. */
export function StockRangeForm<
  Day extends StockDay,
  Amounts extends FieldValues,
>({ stock }: StockProps<Day, Amounts>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  const dtoForm = useDtoForm<DateRangeDto>(stock.rangeDto, {
    ...stock.ownerField,
    ...stock.blank,
    ...BLANK,
  });
  const { control } = dtoForm;
  const sendOnce = useSendOnce();
  const field = useLabelled(control, 'range');
  const count = countDates(useWatch({ control }) as WeekdayRange);

  const save = async (
    range: DateRangeDto,
    allowLeaving: () => void,
  ): Promise<void> => {
    const { result, isEarlier } = await sendOnce(range, (input, headers) =>
      saveRange(stock.resource, input, headers),
    );
    refreshAfterStaffWrite();
    if (isEarlier) throw new RequestError('first_went_through');
    showToast(t('staff.range.saved', { ...result }));
    allowLeaving();
    goBack();
  };

  return (
    <FormScreen
      title={t('staff.range.title')}
      subtitle={stock.ownerName}
      dtoForm={dtoForm}
      onSubmit={save}
      submitLabel={count ? t('staff.range.save', { count }) : undefined}
    >
      <FieldRow>
        <DateField {...field('dateFrom')} />
        <DateField {...field('dateTo')} />
      </FieldRow>
      <TicksField
        {...field('weekdays')}
        options={WEEK.map((value) => ({
          value,
          label: format.weekday(addDays(A_SUNDAY, value)),
        }))}
      />
      {stock.renderAmounts(control as unknown as Control<Amounts>)}
      <SwitchField {...field('overwrite')} />
    </FormScreen>
  );
}
