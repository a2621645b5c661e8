import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  Columns,
  Divider,
  Panel,
  PendingSyncBadge,
  Text,
  useIsNarrowWindow,
} from '../../components';
import {
  calculateInvoiceOverpayment,
  formatRupees,
  getInvoiceState,
  isPendingSync,
  listMatchingPayments,
  sumPayments,
  type InvoiceSummary,
  type LocalDate,
  type PaymentFilter,
} from '../../domain';
import { openCollectSheet, openWaiveSheet } from '../../hooks/studentSheets';
import {
  formatDate,
  formatPaymentAmount,
  formatPaymentMode,
  formatPeriod,
  formatReceiptNumber,
  getPaymentModeLabel,
  getStudentName,
  t,
} from '../../i18n';
import { spacing } from '../../theme';
import { ContactButtons } from '../messages/ContactButtons';
import { InvoiceFigures } from './InvoiceFigures';
import { openInvoiceEditor, openReceipt } from './invoiceNavigation';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';
import { PaymentLine } from './PaymentLine';

interface InvoiceCardProps extends PaymentFilter {
  summary: InvoiceSummary;
  today: LocalDate;
  onRefund: (summary: InvoiceSummary) => void;
}

/** Under a mode or period, the card lists and sums only the matching payments. */
export function InvoiceCard({ summary, mode, period, today, onRefund }: InvoiceCardProps) {
  const { invoice, student, status } = summary;
  // Four buttons do not fit a narrow card. The Collect sheet also offers to waive.
  const isNarrow = useIsNarrowWindow();
  const overpaidPaise = calculateInvoiceOverpayment(invoice);
  const isFiltered = mode !== null || period !== null;
  const payments = isFiltered ? listMatchingPayments(summary.payments, { mode, period }) : [];
  const matchingPaid = {
    label: mode
      ? t('fees:history.paidByMode', { mode: getPaymentModeLabel(mode) })
      : t('fees:history.inPeriod'),
    paise: sumPayments(payments).totalPaise,
  };
  const name = getStudentName(student);
  const request = { studentId: student.id, invoiceId: invoice.id };
  const invoiceText = `${formatReceiptNumber(invoice)} · ${formatPeriod(invoice, today)}`;

  function getActionProps(label: string) {
    return { compact: true, label, 'aria-label': `${label}, ${name}, ${invoiceText}` };
  }

  return (
    <Panel testID="invoice-card" style={styles.card}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary">{invoiceText}</Text>
        </View>
        <InvoiceStatusBadge status={getInvoiceState(invoice, summary.payments)} />
      </View>
      <View style={styles.figureRow}>
        <View style={styles.figures}>
          <InvoiceFigures amounts={invoice} paid={isFiltered ? matchingPaid : undefined} />
        </View>
        {status !== 'paid' && <ContactButtons student={student} purpose="feeDue" />}
      </View>
      {payments.length > 0 && <Divider dashed />}
      {payments.map((payment) => (
        <PaymentLine
          key={payment.id}
          isCompact
          label={`${formatDate(payment.paidOn, today)} · ${formatPaymentMode(payment)}`}
          amountText={formatPaymentAmount(payment)}
          isVoided={payment.voidReason !== null}
        />
      ))}
      {(overpaidPaise > 0 || isPendingSync(invoice)) && (
        <View style={styles.badges}>
          {overpaidPaise > 0 && (
            <Badge
              tone="warning"
              label={t('fees:amountOverpaid', { amount: formatRupees(overpaidPaise) })}
            />
          )}
          {isPendingSync(invoice) && <PendingSyncBadge />}
        </View>
      )}
      <Columns gap={6}>
        {status !== 'paid' && (
          <Button
            {...getActionProps(t('common:collect'))}
            onPress={() => openCollectSheet(request)}
          />
        )}
        {status !== 'paid' && !isNarrow && (
          <Button
            {...getActionProps(t('fees:waive'))}
            variant="outline"
            onPress={() => openWaiveSheet(request)}
          />
        )}
        {overpaidPaise > 0 && (
          <Button {...getActionProps(t('fees:refund'))} onPress={() => onRefund(summary)} />
        )}
        <Button
          {...getActionProps(t('common:edit'))}
          variant="outline"
          onPress={() => openInvoiceEditor(invoice.id)}
        />
        <Button
          {...getActionProps(t('common:receipt'))}
          variant="outline"
          onPress={() => openReceipt(invoice.id)}
        />
      </Columns>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingBottom: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  titles: { flex: 1 },
  figureRow: { flexDirection: 'row', alignItems: 'center' },
  figures: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
