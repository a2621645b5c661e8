import { BottomTabBarHeightCallbackContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';

export interface TabBarItem {
  icon: IconComponent;
  label: string;
  isActive: boolean;
  onPress: () => void;
}

function TabButton({ icon, label, isActive, onPress }: TabBarItem) {
  const styles = useStyles();
  const tone = isActive ? 'onHeaderAccent' : 'onHeaderSecondary';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={() => onPress()}
      style={styles.item}
    >
      {isActive && <View style={styles.indicator} />}
      <Icon icon={icon} tone={tone} size={22} />
      <Text variant="captionStrong" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({ items }: { items: readonly TabBarItem[] }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The navigator otherwise reports its own bar's height, and a footer misses the keyboard's edge.
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      testID="tab-bar"
      role="tablist"
      onLayout={({ nativeEvent }) => setTabBarHeight?.(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {items.map((item) => (
        <TabButton key={item.label} {...item} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.header },
  item: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 3 },
  indicator: { position: 'absolute', top: 0, width: 28, height: 2, backgroundColor: colors.accent },
}));
