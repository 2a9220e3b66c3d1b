import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '../../hooks/use-debounced';
import { ChipGroup, Input, type Option } from '../ui';
import { PLAIN_INPUT } from './labelled';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({
  label,
  value,
  onChange,
}: SearchBoxProps): ReactElement {
  return (
    <Input
      {...PLAIN_INPUT}
      hideLabel
      label={label}
      placeholder={label}
      icon="magnify"
      value={value}
      onChangeText={onChange}
      maxLength={100}
      returnKeyType="search"
    />
  );
}

/** What is typed in a `SearchBox`, and the `q` to send for it once the typing pauses. */
export function useSearchText(first = ''): {
  text: string;
  setText: (text: string) => void;
  q: string | undefined;
} {
  const [text, setText] = useState(first);
  return { text, setText, q: useDebounced(text.trim()) || undefined };
}

interface FilterChipsProps<Value> {
  options: Option<Value>[];
  /** Undefined is "All". */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup<Value | undefined>
      scroll
      label={t('staff.list.filter')}
      options={[{ value: undefined, label: t('staff.list.all') }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
