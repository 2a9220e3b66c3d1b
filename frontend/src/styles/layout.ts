import type { ViewStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { sm: 6, md: 10, lg: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  input: 50,
  readableWidth: 720,
  wideWidth: 1440,
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)' },
} as const satisfies Record<string, ViewStyle>;

/** Centres content at a readable width on a wide window. */
export const readable = {
  width: '100%',
  maxWidth: sizes.readableWidth,
  alignSelf: 'center',
} as const satisfies ViewStyle;

export type SpacingName = keyof typeof spacing;
