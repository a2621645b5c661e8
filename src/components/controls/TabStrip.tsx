import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';

interface TabStripProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

const PREVIOUS_TAB_VISIBLE_WIDTH = 64;

function scrollToTab(scrollView: ScrollView | null, tabOffset: number) {
  scrollView?.scrollTo({ x: Math.max(0, tabOffset - PREVIOUS_TAB_VISIBLE_WIDTH) });
}

export function TabStrip<Value extends string>({ tabs, value, onChange }: TabStripProps<Value>) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  // A tab moves whenever a count changes width, which needs no render.
  const tabOffsetsRef = useRef(new Map<Value, number>());

  useEffect(() => {
    const offset = tabOffsetsRef.current.get(value);
    if (offset !== undefined) scrollToTab(scrollRef.current, offset);
  }, [value]);

  function handleTabLayout(tabValue: Value, offset: number) {
    if (tabOffsetsRef.current.get(tabValue) === offset) return;
    tabOffsetsRef.current.set(tabValue, offset);
    if (tabValue === value) scrollToTab(scrollRef.current, offset);
  }

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Pressable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              onLayout={({ nativeEvent }) => handleTabLayout(tab.value, nativeEvent.layout.x)}
              style={styles.tab}
            >
              <Text variant="secondaryStrong" tone={isSelected ? 'default' : 'secondary'}>
                {tab.count === undefined ? tab.label : `${tab.label} ${tab.count}`}
              </Text>
              {isSelected && <View style={styles.indicator} />}
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { paddingTop: spacing.xs, borderBottomWidth: 1, borderColor: colors.outline },
  content: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  indicator: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: 0,
    height: 3,
    backgroundColor: colors.accent,
  },
}));
