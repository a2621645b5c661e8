import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip, type Option } from '../../../components';
import { INVOICE_STATUSES, type FeeFilter, type PaymentMode } from '../../../domain';
import { getInvoiceStateLabel, listPaymentModeOptions, t } from '../../../i18n';
import { PeriodFilterChip } from '../../../shared/periods/PeriodFilterChip';
import { spacing } from '../../../theme';

function listModeOptions(): Option<PaymentMode | 'all'>[] {
  return [{ value: 'all', label: t('fees:filter.allModes') }, ...listPaymentModeOptions()];
}

function listStatusOptions(): Option<NonNullable<FeeFilter['status']> | 'all'>[] {
  return [
    { value: 'all', label: t('fees:filter.anyStatus') },
    { value: 'open', label: t('fees:filter.open'), description: t('fees:filter.description.open') },
    ...INVOICE_STATUSES.map((status) => ({
      value: status,
      label: getInvoiceStateLabel(status),
      description: t(`fees:filter.description.${status}`),
    })),
  ];
}

interface FeeFilterBarProps extends Pick<FeeFilter, 'period' | 'mode' | 'status'> {
  onChange: (changes: Partial<FeeFilter>) => void;
}

export function FeeFilterBar({ onChange, ...filter }: FeeFilterBarProps) {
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
        label={t('fees:paymentMode')}
        options={listModeOptions()}
        value={filter.mode ?? 'all'}
        onChange={(mode) => onChange({ mode: mode === 'all' ? null : mode })}
      />
      <FilterChip
        label={t('fees:status')}
        options={listStatusOptions()}
        value={filter.status ?? 'all'}
        onChange={(status) => onChange({ status: status === 'all' ? null : status })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { gap: 6, paddingHorizontal: spacing.gutter },
});
