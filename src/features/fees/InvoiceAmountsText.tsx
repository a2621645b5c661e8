import { Text } from '../../components';
import {
  calculateInvoiceDue,
  calculateInvoiceOverpayment,
  calculateInvoiceTotal,
  formatRupees,
  type InvoiceAmounts,
} from '../../domain';
import { t } from '../../i18n';

/** ₹350 of ₹550 · ₹200 due */
export function InvoiceAmountsText({ amounts }: { amounts: InvoiceAmounts }) {
  const duePaise = calculateInvoiceDue(amounts);
  const overpaidPaise = calculateInvoiceOverpayment(amounts);
  const paidText = t('fees:history.paidOfTotal', {
    paid: formatRupees(amounts.paidPaise),
    total: formatRupees(calculateInvoiceTotal(amounts)),
  });
  const isSettled = duePaise === 0 && overpaidPaise === 0;
  return (
    <Text variant="secondary" tone="default">
      {isSettled ? paidText : `${paidText} · `}
      {!isSettled && (
        <Text variant="secondaryStrong" tone={duePaise > 0 ? 'error' : 'warning'}>
          {duePaise > 0
            ? t('fees:history.amountDue', { amount: formatRupees(duePaise) })
            : t('fees:amountOverpaid', { amount: formatRupees(overpaidPaise) })}
        </Text>
      )}
    </Text>
  );
}
