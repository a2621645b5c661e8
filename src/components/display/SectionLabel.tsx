import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Text } from '../primitives/Text';

interface SectionLabelProps {
  children: ReactNode;
  tone?: Tone;
  trailing?: ReactNode;
}

export function SectionLabel({ children, tone, trailing }: SectionLabelProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="label" tone={tone} style={styles.label}>
        {children}
      </Text>
      {typeof trailing === 'string' ? <Text variant="secondary">{trailing}</Text> : trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  label: { flex: 1 },
});
