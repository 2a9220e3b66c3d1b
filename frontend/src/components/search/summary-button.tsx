import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../styles';
import { Column, Icon, type IconName, Tappable, Text } from '../ui';

interface SummaryButtonProps {
  icon: IconName;
  label: string;
  value: string;
  onPress: () => void;
}

/** A roomy field that shows the current choice and opens a sheet to change it. */
export function SummaryButton({
  icon,
  label,
  value,
  onPress,
}: SummaryButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={24} color="accent" />
      <Column grow gap="none">
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <Text bold>{value}</Text>
      </Column>
      <Icon name="chevron-down" color="secondaryText" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
});
