import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  type ColorName,
  colors,
  radius,
  sizes,
  spacing,
  stylesFor,
} from '../../styles';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

const VARIANTS = {
  primary: { fill: 'primary', edge: 'primary', ink: 'inverse' },
  secondary: { fill: 'sage', edge: 'sage', ink: 'text' },
  outline: { fill: 'background', edge: 'border', ink: 'text' },
  danger: { fill: 'danger', edge: 'danger', ink: 'inverse' },
  link: { fill: 'transparent', edge: 'transparent', ink: 'primary' },
  dangerLink: { fill: 'transparent', edge: 'transparent', ink: 'danger' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  /** Shown, and read by screen readers unless `accessibilityLabel` says more. */
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Lower, with smaller text, for use inside rows and cards. */
  compact?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { fill, ink } = VARIANTS[variant];
  return (
    <Tappable
      {...props}
      once
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        looks[variant],
        compact && styles.compact,
        fill === 'transparent' && styles.bare,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text
        bold
        align="center"
        variant={compact ? 'small' : 'body'}
        color={ink}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const looks = stylesFor(VARIANTS, ({ fill, edge }) => ({
  backgroundColor: colors[fill],
  borderColor: colors[edge],
}));

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.input,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  bare: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
  },
  disabled: { opacity: 0.45 },
});
