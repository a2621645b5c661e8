import { StyleSheet, View } from 'react-native';

import { Panel, Text } from '../../components';
import { calculateInvoiceDue, formatRupees, type Allocation, type Invoice } from '../../domain';
import { useToday } from '../../hooks/useToday';
import { formatPeriod, formatReceiptNumber } from '../../i18n';
import { spacing } from '../../theme';

interface AllocationPreviewProps {
  invoices: readonly Invoice[];
  allocations: readonly Allocation[];
}

/** How one payment is split over several open invoices. */
export function AllocationPreview({ invoices, allocations }: AllocationPreviewProps) {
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
            {remainingPaise > 0 ? `${formatRupees(remainingPaise)} still due` : 'Paid in full'}
          </Text>
        </View>
      </View>
    );
  }

  return <Panel label="Oldest is paid first">{invoices.map(renderInvoice)}</Panel>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  invoice: { flex: 1 },
});
