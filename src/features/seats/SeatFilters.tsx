import { ScrollView, StyleSheet, View } from 'react-native';

import { ChipGroup, SyncBanner, TabStrip, Text } from '../../components';
import { SEAT_STATUS_FILTERS, type SeatRow, type SeatStatusFilter, type Shift } from '../../domain';
import { spacing } from '../../theme';
import { useSeatStyles } from './seatColors';

export interface SeatFilter {
  /** `null` covers all shifts. */
  shiftId: string | null;
  status: SeatStatusFilter;
}

export const STATUS_FILTER_LABELS: Record<SeatStatusFilter, string> = {
  all: 'All',
  available: 'Available',
  occupied: 'Occupied',
  inactive: 'Not in use',
};

const ALL_SHIFTS = 'all';

function SeatLegend({ hasPartialSeats }: { hasPartialSeats: boolean }) {
  const seatStyles = useSeatStyles();
  const entries = [
    { label: hasPartialSeats ? 'Full' : 'Taken', style: seatStyles.full },
    ...(hasPartialSeats ? [{ label: 'Some shifts', style: seatStyles.partial }] : []),
    { label: 'Expiring', style: seatStyles.expiring },
    { label: 'Free', style: seatStyles.free },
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
    label: `${STATUS_FILTER_LABELS[status]} ${rowsByStatus[status].length}`,
  }));
  return (
    <View>
      {shifts.length > 0 && (
        <TabStrip
          tabs={[
            { value: ALL_SHIFTS, label: 'All shifts' },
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
          label="Seat status"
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
