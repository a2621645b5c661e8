import { StyleSheet, View } from 'react-native';

import { Panel, Text } from '../../components';
import { calculateInvoiceDue, formatRupees, type Allocation, type Invoice } from '../../domain';
import { useToday } from '../../hooks/useToday';
import { formatPeriod, formatReceiptNumber, t } from '../../i18n';
import { spacing } from '../../theme';

interface AllocationPreviewProps {
  label: string;
  /** What an invoice with no due left reads. */
  settledLabel?: string;
  invoices: readonly Invoice[];
  allocations: readonly Allocation[];
}

/** How one amount is split over several open invoices. */
export function AllocationPreview({
  label,
  settledLabel,
  invoices,
  allocations,
}: AllocationPreviewProps) {
  const today = useToday();

  function renderInvoice(invoice: Invoice) {
    const allocatedPaise =
      allocations.find(({ invoiceId }) => invoiceId === invoice.id)?.amountPaise ?? 0;
    const remainingPaise = calculateInvoiceDue(invoice) - allocatedPaise;
    return (
      <View key={invoice.id} accessible style={styles.row}>
        <View style={styles.invoice}>
          <Text variant="bodyMedium">{formatPeriod(invoice, today)}</Text>
          <Text variant="secondary">{formatReceiptNumber(invoice)}</Text>
        </View>
        <View>
          <Text variant="bodyStrong" align="right">
            {formatRupees(allocatedPaise)}
          </Text>
          <Text variant="secondary" tone={remainingPaise > 0 ? 'error' : 'success'} align="right">
            {remainingPaise > 0
              ? t('fees:stillDue', { amount: formatRupees(remainingPaise) })
              : (settledLabel ?? t('fees:receipt.outcome.paid'))}
          </Text>
        </View>
      </View>
    );
  }

  return <Panel label={label}>{invoices.map(renderInvoice)}</Panel>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  invoice: { flex: 1 },
});
