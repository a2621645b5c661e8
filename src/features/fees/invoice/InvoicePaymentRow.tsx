import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { StyleSheet, View } from 'react-native';

import { Button, PendingSyncBadge, Text } from '../../../components';
import {
  formatRupees,
  getGroupTender,
  getPaymentGroup,
  isPendingSync,
  joinDetails,
  type Payment,
} from '../../../domain';
import { findLockingClosing } from '../../../domain/closings';
import { getHeldPaise } from '../../../domain/heldMoney';
import { useLibrary, useLibraryQuery, useMember } from '../../../hooks/useLibrary';
import {
  formatDate,
  formatPaymentAmount,
  formatPaymentMode,
  formatVoidReason,
  getStaffName,
  t,
} from '../../../i18n';
import { spacing } from '../../../theme';
import { describeInvoice } from '../describeInvoice';
import { openPaymentReceipt } from '../invoiceNavigation';

interface InvoicePaymentRowProps {
  payment: Payment;
  /** Among held money, the sign follows the held balance, and the row names its invoice. */
  list: 'invoice' | 'heldMoney';
  onCorrect: () => void;
  onVoid: () => void;
}

export function InvoicePaymentRow({ payment, list, onCorrect, onVoid }: InvoicePaymentRowProps) {
  const { library, today } = useLibrary();
  const group = useLibraryQuery(getPaymentGroup, payment.id);
  const member = useMember();
  const lockingClosing = useLibraryQuery(findLockingClosing, { payment, member });
  const { voidReason, voided, correctedBy } = payment;
  const isVoided = voidReason !== null;
  const isHeldList = list === 'heldMoney';
  const amountText = isHeldList
    ? formatRupees(getHeldPaise({ ...payment, voidReason: null }))
    : formatPaymentAmount(payment);
  const invoice = group?.parts.find((part) => part.invoice.id === payment.invoiceId)?.invoice;
  const entry = joinDetails([amountText, formatPaymentMode(payment)]);
  const date = formatDate(payment.paidOn, today);
  const note = payment.note || (payment.isImported && t('importExport:paymentNote'));
  const details = joinDetails([
    date,
    getStaffName(library, payment.recordedBy),
    group && group.entries.length > 1
      ? t('fees:partOf', { amount: formatRupees(group.amountPaise) })
      : '',
    correctedBy ? t('fees:correctedBy', { name: getStaffName(library, correctedBy) }) : '',
  ]);

  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text
          variant="bodyStrong"
          tone={isVoided ? 'secondary' : 'default'}
          style={isVoided && styles.voided}
        >
          {entry}
        </Text>
        <Text variant="secondary">{details}</Text>
        {isHeldList && invoice && (
          <Text variant="secondary">{describeInvoice(invoice, today)}</Text>
        )}
        {note ? <Text variant="secondary">{note}</Text> : null}
        {isVoided && (
          <Text variant="secondary" tone="error">
            {t('fees:voidedWithReason', { reason: formatVoidReason(voidReason) })}
          </Text>
        )}
        {voided && (
          <Text variant="secondary">
            {t('fees:voidedBy', {
              name: getStaffName(library, voided.userId),
              date: formatDate(voided.date, today),
            })}
          </Text>
        )}
        {lockingClosing && !isVoided && (
          <Text variant="secondary">
            {t('closings:rejection.entryClosed', {
              name: getStaffName(library, lockingClosing.closedBy),
              date: formatDate(lockingClosing.date, today),
            })}
          </Text>
        )}
        {isPendingSync(payment) && <PendingSyncBadge />}
      </View>
      {!isVoided && (isHeldList || !lockingClosing) && (
        <View style={styles.actions}>
          {isHeldList && (
            <Button
              compact
              variant="text"
              icon={ReceiptIndianRupee}
              label={t('common:receipt')}
              aria-label={t('fees:proof.actionLabel', { entry, date })}
              onPress={() => openPaymentReceipt(payment.id)}
            />
          )}
          {!lockingClosing && payment.kind === 'payment' && group && getGroupTender(group) && (
            <Button
              compact
              variant="text"
              icon={Pencil}
              label={t('fees:correct.title')}
              aria-label={t('fees:correct.actionLabel', { entry, date })}
              onPress={onCorrect}
            />
          )}
          {!lockingClosing && (
            <Button
              compact
              variant="text"
              icon={Ban}
              label={t('fees:void')}
              aria-label={t('fees:void.actionLabel', { entry, date })}
              onPress={onVoid}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  texts: { gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.sm,
  },
  voided: { textDecorationLine: 'line-through' },
});
