import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useLocale } from '../../../hooks/use-format';
import { Button } from '../button';
import { Sheet } from '../sheet';
import type { DateInputProps } from './date-input-props';

interface DatePickerOptions extends Pick<
  DateInputProps,
  'label' | 'value' | 'onChange' | 'mode' | 'min' | 'max'
> {
  /** Android opens on its list of years. */
  yearFirst?: boolean;
}

/** The phone's own picker: a dialog on Android, and on iOS a `sheet` for the caller to draw. */
export function useDatePicker({
  label,
  value,
  onChange,
  mode = 'date',
  min,
  max,
  yearFirst,
}: DatePickerOptions): { open: () => void; sheet: ReactElement | null } {
  const { t } = useTranslation();
  const locale = useLocale();
  const [draft, setDraft] = useState<Date | null>(null);

  // The pickers deal in instants, in the phone's zone. A day is its noon, which stays that
  // day where the system and the JavaScript engine disagree on a past year's clock changes.
  const toInstant = (text?: string | null): Date | undefined =>
    text
      ? DateTime.fromISO(mode === 'date' ? `${text}T12:00` : text).toJSDate()
      : undefined;
  const limits = {
    mode,
    minimumDate: toInstant(min),
    maximumDate: toInstant(max),
  };
  const choose = (picked: Date): void => {
    const local = DateTime.fromJSDate(picked).toISO() ?? '';
    setDraft(null);
    onChange(mode === 'date' ? local.slice(0, 10) : local.slice(11, 16));
  };

  return {
    open() {
      Keyboard.dismiss();
      const start = toInstant(value || min || max) ?? new Date();
      if (Platform.OS !== 'android') return setDraft(start);
      DateTimePickerAndroid.open({
        ...limits,
        value: start,
        is24Hour: true,
        startOnYearSelection: yearFirst,
        onValueChange: (_, picked) => choose(picked),
      });
    },
    sheet: draft && (
      <Sheet
        visible
        title={label}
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
          style={{ alignSelf: 'center' }}
        />
      </Sheet>
    ),
  };
}
