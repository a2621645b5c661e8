import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip, type Option } from '../../components';
import { INVOICE_STATUS_LABELS, PAYMENT_MODE_OPTIONS, type FeeFilter } from '../../domain';
import { PeriodFilterChip } from '../../shared/periods/PeriodFilterChip';
import { spacing } from '../../theme';

const MODE_FILTER_OPTIONS = [
  { value: 'all', label: 'All modes' } as const,
  ...PAYMENT_MODE_OPTIONS,
];

const STATUS_FILTER_OPTIONS: Option<NonNullable<FeeFilter['status']> | 'all'>[] = [
  { value: 'all', label: 'Any status' },
  { value: 'open', label: 'To collect', description: 'Due and partial together' },
  { value: 'due', label: INVOICE_STATUS_LABELS.due, description: 'Nothing paid yet' },
  {
    value: 'partial',
    label: INVOICE_STATUS_LABELS.partial,
    description: 'Part of the fee is paid',
  },
  { value: 'paid', label: INVOICE_STATUS_LABELS.paid, description: 'Nothing is due' },
];

interface FeeFilterBarProps extends Pick<FeeFilter, 'period' | 'mode' | 'status'> {
  onChange: (changes: Partial<FeeFilter>) => void;
}

export const FeeFilterBar = memo(function FeeFilterBar({ onChange, ...filter }: FeeFilterBarProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <PeriodFilterChip period={filter.period} onChange={(period) => onChange({ period })} />
      <FilterChip
        label="Payment mode"
        options={MODE_FILTER_OPTIONS}
        value={filter.mode ?? 'all'}
        onChange={(mode) => onChange({ mode: mode === 'all' ? null : mode })}
      />
      <FilterChip
        label="Status"
        options={STATUS_FILTER_OPTIONS}
        value={filter.status ?? 'all'}
        onChange={(status) => onChange({ status: status === 'all' ? null : status })}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { gap: 6, paddingHorizontal: spacing.gutter },
});
