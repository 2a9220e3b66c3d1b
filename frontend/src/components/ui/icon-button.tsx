import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, colors, radius, shadows, sizes } from '../../styles';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` is a white disc for use over a picture. */
  variant?: 'plain' | 'outline' | 'floating';
  color?: ColorName;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      {...props}
      aria-label={label}
      style={[
        styles.button,
        styles[variant],
        props.disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: {},
  outline: { borderWidth: 1, borderColor: colors.border },
  floating: { backgroundColor: colors.background, ...shadows.card },
  disabled: { opacity: 0.35 },
});
