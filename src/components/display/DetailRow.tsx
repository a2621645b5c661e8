import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { useIsNarrowWindow } from '../layout/useIsNarrowWindow';
import { Text } from '../primitives/Text';

interface DetailRowProps {
  label: string;
  value: string;
  tone?: Tone;
  isTotal?: boolean;
}

/** In a narrow window a value that does not fit beside its label moves under it. */
export function DetailRow({ label, value, tone, isTotal = false }: DetailRowProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <View accessible style={[styles.row, isNarrow && styles.wrappingRow]}>
      <Text
        variant={isTotal ? 'bodyStrong' : 'body'}
        tone={isTotal ? 'default' : 'secondary'}
        style={isNarrow ? styles.wrappingText : styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'amount' : 'bodyMedium'}
        tone={tone}
        align="right"
        style={isNarrow ? styles.wrappingText : styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.lg, paddingVertical: 2 },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
  wrappingRow: { flexWrap: 'wrap' },
  wrappingText: { flexGrow: 1, maxWidth: '100%' },
});
