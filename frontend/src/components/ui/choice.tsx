import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../styles';
import { Icon } from './icon';
import { Column } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

interface ChoiceCardProps {
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
  children: ReactNode;
}

/** A roomy radio button. Wrap a set in `<Column role="radiogroup">`. */
export function ChoiceCard({
  selected,
  accessibilityLabel,
  children,
  ...props
}: ChoiceCardProps): ReactElement {
  return (
    <Tappable
      {...props}
      role="radio"
      aria-checked={selected}
      aria-label={accessibilityLabel}
      style={[
        styles.card,
        selected && styles.selected,
        props.disabled && styles.disabled,
      ]}
    >
      <Icon
        name={selected ? 'check-circle' : 'circle-outline'}
        color={selected ? 'success' : 'secondaryText'}
      />
      <Column grow gap="xs">
        {children}
      </Column>
    </Tappable>
  );
}

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({
  label,
  value,
  onChange,
}: CheckboxProps): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      style={styles.checkbox}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={value ? 'primary' : 'secondaryText'}
      />
      <Text>{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
  selected: { borderColor: colors.success, backgroundColor: colors.sageFill },
  disabled: { borderColor: colors.fill, backgroundColor: colors.fill },
  checkbox: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
