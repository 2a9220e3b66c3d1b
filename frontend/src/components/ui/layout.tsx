import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, spacing, type SpacingName, stylesFor } from '../../styles';

interface BoxProps extends ViewProps {
  gap?: SpacingName | 'none';
  align?: keyof typeof aligned;
  justify?: keyof typeof justified;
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
  return (
    <View
      {...props}
      style={[
        gaps[gap],
        align && aligned[align],
        justify && justified[justify],
        grow && styles.grow,
        style,
      ]}
    />
  );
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

// Not `gap`, which in a browser would win over a `rowGap` given in `style`.
const gaps = stylesFor({ ...spacing, none: 0 }, (size) => ({
  rowGap: size,
  columnGap: size,
}));

const aligned = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justified = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
  'space-evenly': { justifyContent: 'space-evenly' },
});

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.divider },
});
