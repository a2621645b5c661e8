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

/** A link in a `Panel` to what needs attention. */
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
  link: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
