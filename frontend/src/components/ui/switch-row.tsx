import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { colors } from '../../styles';
import { ListRow } from './list-row';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

// react-native-web colours the thumb of a switch that is on by a prop of its own.
const THUMB = {
  thumbColor: colors.background,
  activeThumbColor: colors.background,
};

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={
        <Switch
          {...THUMB}
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={{ false: colors.border, true: colors.primary }}
        />
      }
    />
  );
}
