import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

/** With larger text, a value beside the title would break the title's words. */
const MAX_SCALE_SIDE_BY_SIDE = 1.3;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Grey text at the right. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  trailing,
  onPress,
  destructive,
  disabled,
  accessibilityLabel,
  testID,
}: ListRowProps): ReactElement {
  const stacked = PixelRatio.getFontScale() > MAX_SCALE_SIDE_BY_SIDE;
  const content = (
    <>
      {icon && (
        <Icon name={icon} color={destructive ? 'danger' : 'secondaryText'} />
      )}
      <Column grow gap="none">
        <Text color={destructive ? 'danger' : 'text'}>{title}</Text>
        {subtitle ? (
          <Text variant="small" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
        {value && stacked ? <Text color="secondaryText">{value}</Text> : null}
      </Column>
      {value && !stacked ? (
        <Text color="secondaryText" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ??
        (onPress && <Icon name="chevron-right" color="secondaryText" />)}
    </>
  );
  if (!onPress) {
    return (
      <View testID={testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Tappable
      once
      testID={testID}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Tappable>
  );
}

interface DetailRowProps {
  label: string;
  value: string;
  /** For a total. */
  strong?: boolean;
}

/** A label at the left and its value at the right, as on a receipt. */
export function DetailRow({
  label,
  value,
  strong,
}: DetailRowProps): ReactElement {
  return (
    <Row justify="space-between" align="baseline" gap="lg">
      <Text
        variant={strong ? 'body' : 'small'}
        bold={strong}
        color={strong ? 'text' : 'secondaryText'}
      >
        {label}
      </Text>
      <Text
        variant={strong ? 'heading' : 'body'}
        align="right"
        tabular
        style={styles.detail}
      >
        {value}
      </Text>
    </Row>
  );
}

/** A small icon and a line of text, for the facts on a card. */
export function Fact({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color="secondaryText" beside="small" />
      <Text variant="small" style={styles.fact}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  value: { maxWidth: '50%' },
  // Lets a browser break a word that is wider than the row, as a phone does.
  fact: { minWidth: 0 },
  disabled: { opacity: 0.45 },
  detail: { flexShrink: 0, maxWidth: '70%' },
});
