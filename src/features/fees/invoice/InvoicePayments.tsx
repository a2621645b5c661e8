import HandCoins from 'lucide-react-native/icons/hand-coins';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { Button, Columns, Panel, Text } from '../../../components';
import { listMatchingPayments, type InvoiceSummary } from '../../../domain';
import { openCollectSheet, openWaiveSheet } from '../../../hooks/studentSheets';
import { t } from '../../../i18n';
import { PaymentList } from './PaymentList';

interface InvoicePaymentsProps {
  summary: InvoiceSummary;
  /** Collect, Waive and Refund act on the saved amounts, so they wait for an unsaved edit. */
  hasUnsavedEdit: boolean;
  onRefund: () => void;
}

/** An invoice's payments and refunds, with the actions that add, correct or void one. */
export function InvoicePayments({ summary, hasUnsavedEdit, onRefund }: InvoicePaymentsProps) {
  const { invoice, duePaise } = summary;
  const payments = listMatchingPayments(summary.payments);
  const request = { studentId: invoice.studentId, invoiceId: invoice.id };

  return (
    <Panel label={t('fees:payments')}>
      {payments.length === 0 && <Text tone="secondary">{t('fees:nothingPaid')}</Text>}
      <PaymentList payments={payments} list="invoice" />
      {duePaise > 0 && (
        <Columns>
          <Button
            compact
            icon={HandCoins}
            label={t('common:collect')}
            disabled={hasUnsavedEdit}
            onPress={() => openCollectSheet(request)}
          />
          <Button
            compact
            variant="outline"
            label={t('fees:waive')}
            disabled={hasUnsavedEdit}
            onPress={() => openWaiveSheet(request)}
          />
        </Columns>
      )}
      {invoice.paidPaise > 0 && (
        <Button
          compact
          variant="outline"
          icon={Undo2}
          label={t('fees:refund')}
          disabled={hasUnsavedEdit}
          onPress={onRefund}
        />
      )}
      {hasUnsavedEdit && <Text variant="secondary">{t('fees:edit.saveFirst')}</Text>}
    </Panel>
  );
}
