import { type ReactElement, useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { colors, sizes, spacing } from '../../styles';
import type { Option } from './chip';
import { Tappable } from './tappable';
import { Text } from './text';

interface TextTabsProps<Value extends string> {
  tabs: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const NARROW = 360;

/** Underlined tabs that run edge to edge and scroll sideways when they don't fit. */
export function TextTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TextTabsProps<Value>): ReactElement {
  const { width } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const middles = useRef(new Map<Value, number>());
  const reveal = (): void => {
    const middle = middles.current.get(value);
    if (middle)
      scroller.current?.scrollTo({ x: Math.max(0, middle - width / 2) });
  };
  useEffect(reveal, [value, width]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
      >
        <View
          role="tablist"
          style={[styles.tabs, width < NARROW && styles.close]}
        >
          {tabs.map((tab) => {
            const selected = tab.value === value;
            return (
              <Tappable
                key={tab.value}
                role="tab"
                aria-selected={selected}
                onPress={() => onChange(tab.value)}
                onLayout={({ nativeEvent: { layout } }) => {
                  middles.current.set(tab.value, layout.x + layout.width / 2);
                  if (selected) reveal();
                }}
                style={[styles.tab, selected && styles.selected]}
              >
                <Text
                  variant={width < NARROW ? 'small' : 'body'}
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
  close: { gap: spacing.md },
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
