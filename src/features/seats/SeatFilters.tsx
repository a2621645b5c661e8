import { ScrollView, StyleSheet, View } from 'react-native';

import { ChipGroup, SyncBanner, TabStrip, Text } from '../../components';
import {
  canReadCollection,
  listUnreservedMemberships,
  SEAT_STATUS_FILTERS,
  type SeatRow,
  type SeatStatusFilter,
  type Shift,
} from '../../domain';
import { useLibrary, useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { useTileStyles } from '../../shared/floorPlan/tileStyles';
import { spacing } from '../../theme';

export interface SeatFilter {
  /** `null` covers all shifts. */
  shiftId: string | null;
  status: SeatStatusFilter;
}

const ALL_SHIFTS = 'all';

const OPTIONAL_FILTERS: readonly SeatStatusFilter[] = ['partial', 'toPay', 'inactive'];

function SeatLegend() {
  const tileStyles = useTileStyles();
  const { library } = useLibrary();
  const canReadDues = canReadCollection(useMember(), 'invoices');
  const entries = [
    { label: t(canReadDues ? 'floorPlan:paid' : 'seats:legend.taken'), style: tileStyles.paid },
    { label: t('seats:expiring'), style: tileStyles.expiring },
    ...(canReadDues ? [{ label: t('floorPlan:owes'), style: tileStyles.owing }] : []),
    ...(library.graceDays > 0 ? [{ label: t('floorPlan:late'), style: tileStyles.late }] : []),
  ];
  return entries.map(({ label, style }) => (
    <View key={label} aria-hidden style={styles.legendEntry}>
      <View style={[styles.swatch, style]} />
      <Text variant="caption">{label}</Text>
    </View>
  ));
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
  const unreservedCount = useLibraryQuery(listUnreservedMemberships, filter.shiftId).length;
  const statusOptions = SEAT_STATUS_FILTERS.filter(
    (status) =>
      !OPTIONAL_FILTERS.includes(status) ||
      rowsByStatus[status].length > 0 ||
      filter.status === status,
  ).map((status) => ({
    value: status,
    label: `${t(`seats:filter.${status}`)} ${rowsByStatus[status].length}`,
  }));
  return (
    <View>
      {shifts.length > 0 && (
        <TabStrip
          tabs={[
            ...shifts.map(({ id, name }) => ({ value: id, label: name })),
            { value: ALL_SHIFTS, label: t('seats:filter.allShifts') },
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
      <View style={styles.legend}>
        {hasLegend && <SeatLegend />}
        {unreservedCount > 0 && (
          <Text variant="captionStrong">
            {t('floorPlan:unreservedCount', { studentCount: unreservedCount })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 11, height: 11 },
});
