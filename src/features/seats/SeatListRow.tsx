import { StyleSheet, View } from 'react-native';

import { Badge, PendingSyncBadge, Pressable, Text } from '../../components';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { SEAT_TONES, useSeatStyles } from './seatColors';
import { SelectionMark, SHORT_LABEL_LENGTH, type SeatItemProps } from './SeatTile';
import { ShiftMarks } from './ShiftMarks';

export function SeatListRow({
  summary,
  appearance,
  isPendingSync,
  isSelected,
  isDisabled,
  onPress,
  title,
  subtitle,
}: SeatItemProps & { title: string; subtitle: string }) {
  const seatStyles = useSeatStyles();
  const { id, label } = summary.seat;
  const tone = SEAT_TONES[appearance];
  const isExpiring = appearance === 'expiring';
  return (
    <Pressable
      disabled={isDisabled}
      onPress={() => onPress(id)}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <View style={[styles.seat, seatStyles[appearance]]}>
        <Text
          variant={label.length > SHORT_LABEL_LENGTH ? 'captionStrong' : 'rowTitle'}
          tone={tone}
          align="center"
        >
          {label}
        </Text>
        {appearance !== 'inactive' && <ShiftMarks takenShifts={summary.takenShifts} tone={tone} />}
        {isSelected && <SelectionMark />}
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== '' && (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {(isSelected || isExpiring || isPendingSync) && (
          <View style={styles.badges}>
            {isSelected && <Badge tone="success" label={t('seats:selected')} />}
            {isExpiring && <Badge tone="warning" label={t('common:studentStatus.expiring')} />}
            {isPendingSync && <PendingSyncBadge />}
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
