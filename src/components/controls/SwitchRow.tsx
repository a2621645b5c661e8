import { Pressable, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Switch, type SwitchProps } from './Switch';

export interface SwitchRowProps extends SwitchProps {
  description?: string;
  icon?: IconComponent;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  disabled = false,
}: SwitchRowProps) {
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
      <Switch label={label} value={value} onChange={onChange} disabled={disabled} />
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
