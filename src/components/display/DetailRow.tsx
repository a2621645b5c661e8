import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Text } from '../primitives/Text';

interface DetailRowProps {
  label: string;
  value: string;
  tone?: Tone;
  isTotal?: boolean;
}

export function DetailRow({ label, value, tone, isTotal = false }: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text
        variant={isTotal ? 'bodyStrong' : 'body'}
        tone={isTotal ? 'default' : 'secondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'rowTitle' : 'bodyMedium'}
        tone={tone}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: 2 },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
