import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';
import {
  type ColorName,
  colors,
  stylesFor,
  type TextVariant,
  typography,
} from '../../styles';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for times, prices in columns and countdowns. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  bold,
  align,
  tabular,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        styles.base,
        inks[color],
        align && styles[align],
        bold && styles.bold,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const inks = stylesFor(colors, (color) => ({ color }));

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  bold: { fontWeight: '700' },
  tabular: { fontVariant: ['tabular-nums'] },
});
