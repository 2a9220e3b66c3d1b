import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, spacing, type SpacingName } from '../../styles';

interface BoxProps extends ViewProps {
  gap?: SpacingName | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room left over in its parent. */
  grow?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...props
}: BoxProps): ReactElement {
  const size = gap === 'none' ? 0 : spacing[gap];
  // Not `gap`, which in a browser would win over a `rowGap` given in `style`.
  const layout = {
    rowGap: size,
    columnGap: size,
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, grow && styles.grow, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: BoxProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.divider },
});
