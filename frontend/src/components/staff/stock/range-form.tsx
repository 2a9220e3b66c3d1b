import {
  datesInRange,
  EVERY_WEEKDAY,
  isCalendarDate,
  rangeProblems,
  type WeekdayRange,
} from '@travel-booking/contract';
import type { ReactElement, ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useSendOnce } from '../../../hooks/staff/use-send-once';
import { refreshAfterStaffWrite } from '../../../hooks/staff/use-staff-records';
import type { DtoForm } from '../../../hooks/use-dto-form';
import { useGoBack } from '../../../hooks/use-navigation';
import { RequestError } from '../../../services/request-error';
import type { OnceHeaders } from '../../../services/staff/send-once';
import { showToast } from '../../../stores/toast.store';
import { DateField, FormScreen } from '../../ui';
import { WeekdaysField } from '../catalog/catalog-fields';
import { FieldRow } from '../field-layout';
import { useLabelled } from '../labelled';

export const BLANK_RANGE = {
  dateFrom: '',
  dateTo: '',
  weekdays: [...EVERY_WEEKDAY],
};

function countDates(range: WeekdayRange): number {
  const isUsable =
    isCalendarDate(range.dateFrom) &&
    isCalendarDate(range.dateTo) &&
    Object.keys(rangeProblems(range, range.dateFrom)).length === 0;
  return isUsable ? datesInRange(range).length : 0;
}

interface RangeFormProps<Range extends WeekdayRange> {
  title: string;
  subtitle: string | undefined;
  dtoForm: DtoForm<Range>;
  /** Gives the words for what was done. */
  send: (range: Range, headers: OnceHeaders) => Promise<string>;
  submitLabel: (count: number) => string;
  /** Comes before the dates. */
  lead?: ReactNode;
  children?: ReactNode;
}

/** Does one thing to many days at once: the chosen weekdays between two dates. */
export function RangeForm<Range extends WeekdayRange>({
  send,
  submitLabel,
  lead,
  children,
  ...screen
}: RangeFormProps<Range>): ReactElement {
  const goBack = useGoBack();
  const sendOnce = useSendOnce();
  const control = screen.dtoForm.control as unknown as Control<WeekdayRange>;
  const field = useLabelled(control, 'range');
  const count = countDates(useWatch({ control }) as WeekdayRange);

  const save = async (
    range: Range,
    allowLeaving: () => void,
  ): Promise<void> => {
    const { result, isEarlier } = await sendOnce(range, send).finally(
      refreshAfterStaffWrite,
    );
    if (isEarlier) throw new RequestError('first_went_through');
    showToast(result);
    allowLeaving();
    goBack();
  };

  return (
    <FormScreen
      {...screen}
      onSubmit={save}
      submitLabel={count ? submitLabel(count) : undefined}
    >
      {lead}
      <FieldRow>
        <DateField {...field('dateFrom')} />
        <DateField {...field('dateTo')} />
      </FieldRow>
      <WeekdaysField {...field('weekdays')} />
      {children}
    </FormScreen>
  );
}
