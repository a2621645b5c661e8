import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';

import { Icon, Pressable, Text } from '../../components';
import type { SeatSummary } from '../../domain';
import { t } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { SEAT_TONES, useSeatStyles } from './seatColors';
import type { SeatAppearance } from './seatText';
import { ShiftMarks } from './ShiftMarks';

export const TILE_GAP = 5;
export const SHORT_LABEL_LENGTH = 4;

/** Every value is a primitive or stable, so a save re-renders only the seats that it changed. */
export interface SeatItemProps {
  summary: SeatSummary;
  appearance: SeatAppearance;
  isPendingSync: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: (seatId: string) => void;
}

export function SelectionMark() {
  const styles = useStyles();
  return (
    <View style={styles.selection}>
      <View style={styles.check}>
        <Icon icon={Check} tone="onPrimary" size={14} />
      </View>
    </View>
  );
}

export function SeatTile({
  summary,
  appearance,
  isPendingSync,
  isSelected,
  isDisabled,
  onPress,
  caption,
  note,
}: SeatItemProps & { caption: string; note: string }) {
  const styles = useStyles();
  const seatStyles = useSeatStyles();
  const { id, label } = summary.seat;
  const tone = SEAT_TONES[appearance];
  const ariaLabel = [
    label,
    caption,
    note,
    isPendingSync && t('common:pendingSync'),
    isSelected && t('seats:selected'),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Pressable
      aria-label={ariaLabel}
      disabled={isDisabled}
      onPress={() => onPress(id)}
      style={[styles.tile, seatStyles[appearance], isDisabled && styles.disabled]}
    >
      <Text variant={label.length > SHORT_LABEL_LENGTH ? 'captionStrong' : 'rowTitle'} tone={tone}>
        {label}
      </Text>
      <View style={styles.captions}>
        <Text variant="caption" tone={tone} numberOfLines={1}>
          {caption}
        </Text>
        {note !== '' && (
          <Text variant="captionStrong" tone={tone} numberOfLines={1}>
            {note}
          </Text>
        )}
      </View>
      {appearance !== 'inactive' && <ShiftMarks takenShifts={summary.takenShifts} tone={tone} />}
      {isPendingSync && !isSelected && (
        <View style={styles.pending}>
          <Icon icon={CloudUpload} tone={tone} size={12} />
        </View>
      )}
      {isSelected && <SelectionMark />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 74,
    margin: TILE_GAP / 2,
    paddingHorizontal: 5,
    paddingTop: spacing.xs,
    paddingBottom: 6,
  },
  captions: { flexGrow: 1 },
  disabled: { opacity: 0.35 },
  pending: { position: 'absolute', top: 2, right: 2 },
  selection: {
    position: 'absolute',
    top: -3,
    right: -3,
    bottom: -3,
    left: -3,
    alignItems: 'flex-end',
    borderWidth: 3,
    borderColor: colors.success,
  },
  check: { paddingLeft: 2, paddingBottom: 2, backgroundColor: colors.success },
}));
