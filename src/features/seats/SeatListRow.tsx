import { StyleSheet, View } from 'react-native';

import { Badge, PendingSyncBadge, Pressable, Text } from '../../components';
import { joinDetails, listSeatStudents, type SeatRow } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { getShiftNames, t } from '../../i18n';
import { TILE_TONES, useTileStyles } from '../../shared/floorPlan/tileStyles';
import { spacing } from '../../theme';
import { describeEndDate } from '../students/studentStatusText';
import {
  describeAvailability,
  describeSeat,
  isSeatPendingSync,
  joinStudentNames,
} from './seatText';
import { ShiftMarks } from './ShiftMarks';

const SHORT_LABEL_LENGTH = 4;

interface SeatListRowProps {
  row: SeatRow;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: (seatId: string) => void;
}

export function SeatListRow({ row, isSelected, isDisabled, onPress }: SeatListRowProps) {
  const { view, today } = useLibrary();
  const tileStyles = useTileStyles();
  const { seat, takenShifts } = row.summary;
  const { appearance: seatAppearance, description } = describeSeat(row, today);
  const appearance = isSelected ? 'selected' : seatAppearance;
  const tone = TILE_TONES[appearance];
  const availability = describeAvailability(row, today);
  const [student, secondStudent] = listSeatStudents(row);
  const isPending = isSeatPendingSync(row);
  // The end date of a single student already says late or paused.
  const isAlertNamed = secondStudent
    ? seatAppearance !== 'partial'
    : seatAppearance === 'owing' || seatAppearance === 'expiring';
  const subtitle = student
    ? joinDetails([
        row.holders.map(({ membership }) => getShiftNames(view, membership.shiftIds)).join(', '),
        !secondStudent && describeEndDate(student, today),
        isAlertNamed && description,
        availability,
      ])
    : row.trial && description;
  return (
    <Pressable
      disabled={isDisabled}
      onPress={() => onPress(seat.id)}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <View style={[styles.seat, tileStyles[appearance]]}>
        <Text
          variant={seat.label.length > SHORT_LABEL_LENGTH ? 'captionStrong' : 'bodyStrong'}
          tone={tone}
          align="center"
        >
          {seat.label}
        </Text>
        {seat.isActive && <ShiftMarks takenShifts={takenShifts} tone={tone} />}
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {student ? joinStudentNames(row) : availability}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {(isSelected || isPending) && (
          <View style={styles.badges}>
            {isSelected && <Badge tone="success" label={t('seats:selected')} />}
            {isPending && <PendingSyncBadge />}
          </View>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  disabled: { opacity: 0.35 },
  seat: { width: 68, minHeight: 48, justifyContent: 'center', padding: 5 },
  texts: { flex: 1, gap: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 2 },
});
