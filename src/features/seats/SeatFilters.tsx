import { ScrollView, StyleSheet, View } from 'react-native';

import { ChipGroup, SyncBanner, TabStrip, Text } from '../../components';
import { SEAT_STATUS_FILTERS, type SeatRow, type SeatStatusFilter, type Shift } from '../../domain';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { useSeatStyles } from './seatColors';

export interface SeatFilter {
  /** `null` covers all shifts. */
  shiftId: string | null;
  status: SeatStatusFilter;
}

const ALL_SHIFTS = 'all';

function SeatLegend({ hasPartialSeats }: { hasPartialSeats: boolean }) {
  const seatStyles = useSeatStyles();
  const entries = [
    {
      label: hasPartialSeats ? t('seats:legend.full') : t('seats:legend.taken'),
      style: seatStyles.full,
    },
    ...(hasPartialSeats ? [{ label: t('seats:legend.partial'), style: seatStyles.partial }] : []),
    { label: t('seats:expiring'), style: seatStyles.expiring },
    { label: t('seats:free'), style: seatStyles.free },
  ];
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, style }) => (
        <View key={label} style={styles.legendEntry}>
          <View style={[styles.swatch, style]} />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

interface SeatFiltersProps {
  filter: SeatFilter;
  shifts: readonly Shift[];
  rowsByStatus: Record<SeatStatusFilter, readonly SeatRow[]>;
  hasLegend: boolean;
  onChange: (filter: SeatFilter) => void;
}

export function SeatFilters({
  filter,
  shifts,
  rowsByStatus,
  hasLegend,
  onChange,
}: SeatFiltersProps) {
  const statusOptions = SEAT_STATUS_FILTERS.filter(
    (status) =>
      status !== 'inactive' || rowsByStatus.inactive.length > 0 || filter.status === status,
  ).map((status) => ({
    value: status,
    label: `${t(`seats:filter.${status}`)} ${rowsByStatus[status].length}`,
  }));
  return (
    <View>
      {shifts.length > 0 && (
        <TabStrip
          tabs={[
            { value: ALL_SHIFTS, label: t('seats:filter.allShifts') },
            ...shifts.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.shiftId ?? ALL_SHIFTS}
          onChange={(value) =>
            onChange({ ...filter, shiftId: value === ALL_SHIFTS ? null : value })
          }
        />
      )}
      <SyncBanner />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <ChipGroup
          label={t('seats:filter.label')}
          options={statusOptions}
          value={filter.status}
          onChange={(status) => onChange({ ...filter, status })}
        />
      </ScrollView>
      {hasLegend && <SeatLegend hasPartialSeats={filter.shiftId === null && shifts.length > 1} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 11, height: 11 },
});
