import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../chip';
import { ChoiceCard } from '../choice';
import { Column } from '../layout';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { type FieldFrameProps, PickerButton } from './field-frame';

export interface SelectProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** One choice among more than fit as chips. */
export function Select<Value>({
  options,
  value,
  onChange,
  placeholder,
  ...frame
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerButton
        {...frame}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('common.choose')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={frame.label} onClose={() => setOpen(false)}>
        <Column role="radiogroup" aria-label={frame.label} gap="sm">
          {options.map((option) => (
            <ChoiceCard
              key={String(option.value)}
              selected={option.value === value}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
            >
              <Text>{option.label}</Text>
            </ChoiceCard>
          ))}
        </Column>
      </Sheet>
    </>
  );
}
