import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/use-format';
import type { DateInputProps } from './date-input-props';
import { useDatePicker } from './date-picker';
import { PickerButton } from './field-frame';

export function DateInput(props: DateInputProps): ReactElement {
  const { value, mode = 'date', label, hideLabel, hint, error } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const picker = useDatePicker(props);
  return (
    <>
      <PickerButton
        {...{ label, hideLabel, hint, error }}
        text={
          value && mode === 'date'
            ? format.fullDate(value)
            : (value ?? undefined)
        }
        placeholder={t('common.choose')}
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        onPress={picker.open}
      />
      {picker.sheet}
    </>
  );
}
