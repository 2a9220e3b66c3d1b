import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../styles';

/** Scrolls sideways out to the edges of a padded screen. */
export function SidewaysRow({
  children,
  label,
}: {
  children: ReactNode;
  /** For a row with nothing to focus in it, which a keyboard could not otherwise scroll. */
  label?: string;
}): ReactElement {
  // At a desk there may be only a mouse, which needs a bar to drag.
  const isWide = useWindowDimensions().width > sizes.readableWidth;
  return (
    <ScrollView
      horizontal
      {...(label && { tabIndex: 0, role: 'group', 'aria-label': label })}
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
