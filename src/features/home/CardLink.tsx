import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { Icon, Pressable, Text } from '../../components';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

interface CardLinkProps {
  label: string;
  'aria-label'?: string;
  onPress: () => void;
}

/** The `trailing` element of a `Panel`. Its touch target reaches into the panel's padding. */
export function CardLink({ label, onPress, 'aria-label': ariaLabel }: CardLinkProps) {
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
