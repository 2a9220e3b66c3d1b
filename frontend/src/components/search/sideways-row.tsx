import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../styles';

/** Scrolls sideways out to the edges of a padded screen. */
export function SidewaysRow({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  // At a desk there may be only a mouse, which needs a bar to drag.
  const isWide = useWindowDimensions().width > sizes.readableWidth;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={isWide}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
