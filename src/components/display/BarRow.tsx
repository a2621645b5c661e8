import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, spacing, useColors } from '../../theme';
import { useIsNarrowWindow } from '../layout/useIsNarrowWindow';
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
  /** For a label or a value that is too long for its column. Pass the same to sibling rows. */
  isLong?: boolean;
  onPress?: () => void;
}

/** In a narrow window the bar moves under its label and value, where it has the whole width. */
export function BarRow({
  label,
  value,
  fraction,
  color,
  valueWidth = 72,
  isLong = false,
  onPress,
}: BarRowProps) {
  const styles = useStyles();
  const isStacked = useIsNarrowWindow() || isLong;
  const ariaLabel = `${label}: ${value}`;
  const bar = <Bar fraction={fraction} color={color} />;
  const content = (
    <>
      <View style={[styles.line, isStacked && styles.wrappingLine]}>
        <Text
          variant="secondary"
          tone="default"
          numberOfLines={isStacked ? undefined : 2}
          style={isStacked ? styles.wrappingLabel : styles.label}
        >
          {label}
        </Text>
        {!isStacked && <View style={styles.barColumn}>{bar}</View>}
        <Text
          variant="secondaryStrong"
          align="right"
          style={!isStacked && { minWidth: valueWidth }}
        >
          {value}
        </Text>
      </View>
      {isStacked && bar}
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
  row: { justifyContent: 'center', gap: spacing.xs },
  target: { minHeight: MIN_TOUCH_SIZE, marginVertical: -spacing.xs, paddingVertical: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrappingLine: { flexWrap: 'wrap' },
  label: { width: 88 },
  wrappingLabel: { flexGrow: 1, maxWidth: '100%' },
  barColumn: { flex: 1 },
  track: { height: 8, backgroundColor: colors.surfaceVariant },
  fill: { height: 8 },
}));
