import HandCoins from 'lucide-react-native/icons/hand-coins';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Columns, Panel, PendingSyncBadge, RowGroup, Text } from '../../components';
import {
  isPendingSync,
  listMatchingPayments,
  type InvoiceSummary,
  type Payment,
} from '../../domain';
import { openCollectSheet } from '../../hooks/studentSheets';
import { useLibrary } from '../../hooks/useLibrary';
import { formatDate, formatPaymentAmount, formatPaymentMode, getStaffName } from '../../i18n';
import { spacing } from '../../theme';
import { VoidSheet } from './VoidSheet';

interface InvoicePaymentsProps {
  summary: InvoiceSummary;
  /** Collect and Refund act on the saved amounts, so they wait for an unsaved edit. */
  hasUnsavedEdit: boolean;
  onRefund: () => void;
}

/** An invoice's payments and refunds, with the actions that add or void one. */
export function InvoicePayments({ summary, hasUnsavedEdit, onRefund }: InvoicePaymentsProps) {
  const { invoice, duePaise } = summary;
  const [voidedPayment, setVoidedPayment] = useState<Payment | null>(null);
  const payments = listMatchingPayments(summary.payments);

  return (
    <Panel label="Payments">
      {payments.length === 0 && <Text tone="secondary">Nothing has been paid yet.</Text>}
      <RowGroup>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} onVoid={setVoidedPayment} />
        ))}
      </RowGroup>
      <Columns>
        {duePaise > 0 && (
          <Button
            compact
            icon={HandCoins}
            label="Collect"
            disabled={hasUnsavedEdit}
            onPress={() =>
              openCollectSheet({ studentId: invoice.studentId, invoiceId: invoice.id })
            }
          />
        )}
        {invoice.paidPaise > 0 && (
          <Button
            compact
            variant="outline"
            icon={Undo2}
            label="Refund"
            disabled={hasUnsavedEdit}
            onPress={onRefund}
          />
        )}
      </Columns>
      {hasUnsavedEdit && <Text variant="secondary">Save your change to collect or refund.</Text>}
      <VoidSheet payment={voidedPayment} onClose={() => setVoidedPayment(null)} />
    </Panel>
  );
}

function PaymentRow({ payment, onVoid }: { payment: Payment; onVoid: (payment: Payment) => void }) {
  const { library, today } = useLibrary();
  const isVoided = payment.voidReason !== null;
  const title = `${formatPaymentAmount(payment)} · ${formatPaymentMode(payment)}`;
  const dateText = formatDate(payment.paidOn, today);
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text
          variant="bodyStrong"
          tone={isVoided ? 'secondary' : 'default'}
          style={isVoided && styles.voided}
        >
          {title}
        </Text>
        <Text variant="secondary">{`${dateText} · ${getStaffName(library, payment.recordedBy)}`}</Text>
        {payment.note !== '' && <Text variant="secondary">{payment.note}</Text>}
        {isVoided && (
          <Text variant="secondary" tone="error">{`Voided: ${payment.voidReason}`}</Text>
        )}
        {isPendingSync(payment) && <PendingSyncBadge />}
      </View>
      {!isVoided && (
        <Button
          compact
          variant="dangerOutline"
          label="Void"
          aria-label={`Void ${title}, ${dateText}`}
          onPress={() => onVoid(payment)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1, gap: 2 },
  voided: { textDecorationLine: 'line-through' },
});
