import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';

interface PanelLinkProps {
  label: string;
  'aria-label'?: string;
  onPress: () => void;
}

/** The `trailing` element of a `Panel`. Its touch target reaches into the panel's padding. */
export function PanelLink({ label, onPress, 'aria-label': ariaLabel }: PanelLinkProps) {
  return (
    <Pressable aria-label={ariaLabel ?? label} onPress={() => onPress()} style={styles.link}>
      <Text variant="secondary">{label}</Text>
      <Icon icon={ChevronRight} tone="secondary" size={16} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
