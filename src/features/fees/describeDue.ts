import { calculateInvoiceTotal, formatRupees, joinDetails, type CollectTarget } from '../../domain';
import { formatReceiptNumber, t } from '../../i18n';

/** No. 12 · ₹300 due of ₹800, or ₹1,100 due on 2 invoices */
export function describeDue({ invoices, duePaise }: CollectTarget): string {
  const amount = formatRupees(duePaise);
  if (duePaise === 0) return t('fees:nothingToCollect');
  const [invoice] = invoices;
  if (!invoice || invoices.length > 1)
    return t('fees:dueOnInvoices', { amount, count: invoices.length });
  const total = formatRupees(calculateInvoiceTotal(invoice));
  return joinDetails([formatReceiptNumber(invoice), t('fees:dueOfTotal', { amount, total })]);
}
