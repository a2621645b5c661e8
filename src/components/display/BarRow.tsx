import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, spacing, useColors } from '../../theme';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';

interface BarProps {
  /** From 0 to 1; anything else is clamped, and `NaN` (0 of 0) is empty. */
  fraction: number;
  color?: 'primary' | 'accent' | 'success' | 'error';
}

export function Bar({ fraction, color = 'primary' }: BarProps) {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.min(1, Math.max(0, fraction || 0)) * 100;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

interface BarRowProps extends BarProps {
  label: string;
  value: string;
  /** The width of the value column, the same in sibling rows so that their bars line up. */
  valueWidth?: number;
  onPress?: () => void;
}

export function BarRow({ label, value, fraction, color, valueWidth = 72, onPress }: BarRowProps) {
  const styles = useStyles();
  const ariaLabel = `${label}: ${value}`;
  const content = (
    <>
      <Text variant="secondary" tone="default" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      <View style={styles.barColumn}>
        <Bar fraction={fraction} color={color} />
      </View>
      <Text variant="secondaryStrong" align="right" style={{ minWidth: valueWidth }}>
        {value}
      </Text>
    </>
  );
  if (!onPress)
    return (
      <View accessible role="group" aria-label={ariaLabel} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Pressable aria-label={ariaLabel} onPress={() => onPress()} style={[styles.row, styles.target]}>
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  target: { minHeight: MIN_TOUCH_SIZE, marginVertical: -spacing.xs },
  label: { width: 88 },
  barColumn: { flex: 1 },
  track: { height: 8, backgroundColor: colors.surfaceVariant },
  fill: { height: 8 },
}));
