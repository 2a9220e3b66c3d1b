import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, shadows, spacing } from '../../styles';
import { Tappable } from './tappable';

interface CardProps {
  children: ReactNode;
  variant?: 'raised' | 'outline' | 'quiet';
  /** No padding, for a picture that runs to the edges. */
  flush?: boolean;
  /** Makes the whole card one button; put no other button inside. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  variant = 'raised',
  flush,
  onPress,
  accessibilityLabel,
  style,
  ...props
}: CardProps): ReactElement {
  const look = [
    styles.card,
    styles[variant],
    flush ? styles.flush : styles.padded,
    style,
  ];
  if (!onPress) return <View {...props} style={look} />;
  return (
    <Tappable
      {...props}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={look}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.md, backgroundColor: colors.background },
  raised: { borderWidth: 1, borderColor: colors.divider, ...shadows.card },
  outline: { borderWidth: 1, borderColor: colors.border },
  quiet: { backgroundColor: colors.fill },
  padded: { padding: spacing.lg, gap: spacing.sm },
  flush: { overflow: 'hidden' },
});
