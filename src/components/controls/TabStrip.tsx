import { useEffect, useRef, useState } from 'react';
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

export function TabStrip<Value extends string>({ tabs, value, onChange }: TabStripProps<Value>) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const selectedOffset = tabOffsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - PREVIOUS_TAB_VISIBLE_WIDTH) });
  }, [selectedOffset]);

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
              onLayout={({ nativeEvent: { layout } }) =>
                setTabOffsets((offsets) => ({ ...offsets, [tab.value]: layout.x }))
              }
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
