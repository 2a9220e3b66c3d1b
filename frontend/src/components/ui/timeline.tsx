import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../styles';
import { Card } from './card';
import { Text } from './text';

export interface TimelineEntry {
  key: string;
  content: ReactNode;
  /** Marks what comes next; say so in the content too. */
  highlighted?: boolean;
}

interface TimelineProps {
  entries: readonly TimelineEntry[];
  firstNumber?: number;
}

/** Numbered circles joined by a line, with a bordered card beside each. */
export function Timeline({
  entries,
  firstNumber = 1,
}: TimelineProps): ReactElement {
  return (
    <View role="list">
      {entries.map(({ key, content, highlighted }, index) => {
        const last = index === entries.length - 1;
        return (
          <View key={key} role="listitem" style={styles.entry}>
            <View aria-hidden style={styles.rail}>
              <View style={[styles.lead, index > 0 && styles.line]} />
              <View
                style={[styles.circle, highlighted && styles.highlightedCircle]}
              >
                <Text
                  variant="caption"
                  bold
                  color="inverse"
                  allowFontScaling={false}
                >
                  {firstNumber + index}
                </Text>
              </View>
              {!last && <View style={[styles.tail, styles.line]} />}
            </View>
            <Card
              variant="outline"
              style={[
                styles.card,
                !last && styles.spaced,
                highlighted && styles.highlightedCard,
              ]}
            >
              {content}
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  lead: { height: spacing.md },
  tail: { flex: 1 },
  line: { width: 2, backgroundColor: colors.border },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  highlightedCircle: { backgroundColor: colors.accentText },
  card: { flex: 1, padding: spacing.md, gap: spacing.xs },
  spaced: { marginBottom: spacing.md },
  highlightedCard: { borderColor: colors.accentText },
});
