import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat, useLocale } from '../../../hooks/use-format';
import { Button } from '../button';
import { Sheet } from '../sheet';
import type { DateInputProps } from './date-input-props';
import { PickerButton } from './field-frame';

// The system pickers deal in instants. Reading and writing them in the phone's own
// zone gives back the day that was picked, wherever the phone is.
const toLocal = (value: string | null | undefined): Date | undefined =>
  value ? DateTime.fromISO(value).toJSDate() : undefined;

export function DateInput({
  value,
  onChange,
  mode = 'date',
  min,
  max,
  ...frame
}: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const [draft, setDraft] = useState<Date | null>(null);
  const limits = { mode, minimumDate: toLocal(min), maximumDate: toLocal(max) };

  const choose = (picked: Date): void => {
    const local = DateTime.fromJSDate(picked).toISO() ?? '';
    setDraft(null);
    onChange(mode === 'date' ? local.slice(0, 10) : local.slice(11, 16));
  };
  const open = (): void => {
    const start = toLocal(value || min || max) ?? new Date();
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      ...limits,
      value: start,
      is24Hour: true,
      onValueChange: (_, picked) => choose(picked),
    });
  };

  return (
    <>
      <PickerButton
        {...frame}
        text={
          value && mode === 'date'
            ? format.fullDate(value)
            : (value ?? undefined)
        }
        placeholder={t('common.choose')}
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        onPress={open}
      />
      {draft && (
        <Sheet
          visible
          title={frame.label}
          onClose={() => setDraft(null)}
          footer={
            <Button label={t('common.done')} onPress={() => choose(draft)} />
          }
        >
          <DateTimePicker
            {...limits}
            value={draft}
            display="spinner"
            locale={locale}
            themeVariant="light"
            onValueChange={(_, picked) => setDraft(picked)}
          />
        </Sheet>
      )}
    </>
  );
}
