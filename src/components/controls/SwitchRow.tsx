import { Pressable, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../primitives/Text';
import { Switch, type SwitchProps } from './Switch';

export interface SwitchRowProps extends SwitchProps {
  description?: string;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  return (
    <View style={styles.row}>
      {/* Extends the touch target only: the switch is the control that screen readers announce. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.labelArea}
      >
        <View style={styles.texts}>
          <Text variant="bodyMedium">{label}</Text>
          {description ? <Text variant="secondary">{description}</Text> : null}
        </View>
      </Pressable>
      <Switch label={label} value={value} onChange={onChange} />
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
