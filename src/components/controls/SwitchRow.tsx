import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { spacing, useColors } from '../../theme';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';

export interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  disabled = false,
}: SwitchRowProps) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {/* Extends the touch target only: the switch is the control that screen readers announce. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.labelArea}
      >
        {icon && <Icon icon={icon} />}
        <View style={styles.texts}>
          <Text variant="bodyMedium" tone={disabled ? 'secondary' : 'default'}>
            {label}
          </Text>
          {description ? <Text variant="secondary">{description}</Text> : null}
        </View>
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        color={colors.accent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labelArea: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
