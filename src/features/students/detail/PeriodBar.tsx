import { View } from 'react-native';

import {
  countDaysBetween,
  countPeriodDays,
  type LocalDate,
  type Membership,
  type Period,
} from '../../../domain';
import { clipPeriods } from '../../../domain/pauses';
import { createThemedStyles, useColors } from '../../../theme';

interface PeriodBarProps {
  membership: Membership;
  /** The last day that has been used. */
  usedUntil: LocalDate;
  color: 'primary' | 'error';
}

/** The days of a membership from left to right: used ones filled, paused ones in the accent. */
export function PeriodBar({ membership, usedUntil, color }: PeriodBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const dayCount = countPeriodDays(membership);
  const used = clipPeriods([{ startDate: membership.startDate, endDate: usedUntil }], membership);

  function getPosition(part: Period) {
    const offset = countDaysBetween(membership.startDate, part.startDate) / dayCount;
    return {
      left: `${offset * 100}%`,
      width: `${(countPeriodDays(part) / dayCount) * 100}%`,
    } as const;
  }

  return (
    <View style={styles.track}>
      {used.map((part) => (
        <View
          key={part.startDate}
          style={[styles.part, getPosition(part), { backgroundColor: colors[color] }]}
        />
      ))}
      {membership.pauses?.map((pause) => (
        <View key={pause.id} style={[styles.part, styles.pause, getPosition(pause)]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, backgroundColor: colors.surfaceVariant },
  part: { position: 'absolute', height: 8 },
  pause: { backgroundColor: colors.accent },
}));
