import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';

interface AlertLinkProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

/** One line of a `Panel` that opens what needs attention. */
export function AlertLink({ icon, label, onPress }: AlertLinkProps) {
  return (
    <Pressable onPress={() => onPress()} style={styles.link}>
      <Icon icon={icon} tone="warning" size={16} />
      <Text variant="secondaryStrong" tone="warning" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The touch target takes up the panel's gaps.
  link: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flex: 1 },
});
