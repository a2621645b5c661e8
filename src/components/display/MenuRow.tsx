import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';

interface MenuRowProps {
  icon?: IconComponent;
  label: string;
  description?: string;
  /** Text, or an element such as a `Badge`. */
  value?: ReactNode;
  tone?: 'default' | 'error';
  hasChevron?: boolean;
  onPress: () => void;
}

export function MenuRow({
  icon,
  label,
  description,
  value,
  tone = 'default',
  hasChevron = true,
  onPress,
}: MenuRowProps) {
  const isTextValue = typeof value === 'string' || typeof value === 'number';
  return (
    <Pressable onPress={() => onPress()} style={styles.row}>
      {icon && <Icon icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="bodyMedium" tone={tone}>
          {label}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {isTextValue ? (
        <Text variant="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
      {hasChevron && <Icon icon={ChevronRight} tone="secondary" size={18} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
});
