import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../styles';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave out for a chip that acts as a button. */
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon,
  accessibilityLabel = label,
  ...props
}: ChipProps): ReactElement {
  const shownIcon = selected ? 'check' : icon;
  return (
    <Tappable
      {...props}
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          selected && styles.selected,
          props.disabled && styles.disabled,
        ]}
      >
        {shownIcon && <Icon name={shownIcon} size={18} />}
        <Text variant="small" bold={selected} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** One line that scrolls sideways instead of wrapping. */
  scroll?: boolean;
}

/** One choice among a few. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChipGroupProps<Value>): ReactElement {
  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      wrap={!scroll}
      style={styles.group}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    minHeight: 38,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  label: { minWidth: 0 },
  selected: { backgroundColor: colors.sage },
  disabled: { opacity: 0.45 },
  group: { rowGap: 2 },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
