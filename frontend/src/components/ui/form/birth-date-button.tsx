import {
  addDays,
  isCalendarDate,
  readDate,
  todayInJapan,
} from '@travel-booking/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../../../services/server-clock';
import { IconButton } from '../icon-button';
import { useDatePicker } from './date-picker';

/** Given only a latest day, Android's picker moves any day before 1970 up to that year. */
const EARLIEST = '1900-01-01';

interface BirthDateButtonProps {
  label: string;
  typed: string;
  onChange: (date: string) => void;
}

export function BirthDateButton({
  label,
  typed,
  onChange,
}: BirthDateButtonProps): ReactElement {
  const { t } = useTranslation();
  const date = readDate(typed);
  const max = addDays(todayInJapan(new Date(serverNow())), -1);
  const picker = useDatePicker({
    label,
    value: isCalendarDate(date) && date >= EARLIEST && date < max ? date : max,
    onChange,
    min: EARLIEST,
    max,
    yearFirst: true,
  });
  return (
    <>
      <IconButton
        icon="calendar-outline"
        color="secondaryText"
        label={t('common.openCalendar')}
        onPress={picker.open}
      />
      {picker.sheet}
    </>
  );
}
