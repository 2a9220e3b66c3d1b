import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../styles';
import type { Option } from './chip';
import { Tappable } from './tappable';
import { Text } from './text';

interface TextTabsProps<Value extends string> {
  tabs: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs that run edge to edge and scroll sideways when they don't fit. */
export function TextTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TextTabsProps<Value>): ReactElement {
  return (
    <View style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.tabs}>
          {tabs.map((tab) => {
            const selected = tab.value === value;
            return (
              <Tappable
                key={tab.value}
                role="tab"
                aria-selected={selected}
                onPress={() => onChange(tab.value)}
                style={[styles.tab, selected && styles.selected]}
              >
                <Text
                  bold={selected}
                  color={selected ? 'text' : 'secondaryText'}
                >
                  {tab.label}
                </Text>
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tabs: { flexDirection: 'row', gap: 20, paddingHorizontal: spacing.lg },
  tab: {
    minHeight: 48,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.text },
});
