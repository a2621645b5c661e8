import { View } from 'react-native';

import { Text } from '../../components';
import type { ShiftHours } from '../../domain';
import { t } from '../../i18n';
import { createThemedStyles } from '../../theme';
import { listDaySegments } from './shiftHours';

const AXIS_TICKS = ['midnight', 'morning', 'noon', 'evening', 'midnight'] as const;

/** A bar from midnight to midnight with the shift's hours filled. */
export function ShiftTimeline({ hours }: { hours: ShiftHours }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {listDaySegments(hours).map(({ start, end }, index) => (
        <View
          key={index}
          style={[styles.segment, { left: `${start * 100}%`, width: `${(end - start) * 100}%` }]}
        />
      ))}
    </View>
  );
}

export function TimelineAxis() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.axis}>
      {AXIS_TICKS.map((tick, index) => (
        <Text key={index} variant="caption">
          {t(`plans:axis.${tick}`)}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: '100%', height: 8, marginTop: 4, backgroundColor: colors.surfaceVariant },
  segment: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.primary },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
