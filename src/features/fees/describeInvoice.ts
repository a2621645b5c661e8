import { joinDetails, type Invoice, type LocalDate } from '../../domain';
import { formatPeriod, formatReceiptNumber, t } from '../../i18n';

/** No. 12 · 7 Dec – 6 Jan */
export function describeInvoice(invoice: Invoice, today: LocalDate): string {
  const isKeptMoney = invoice.membershipId === null;
  return joinDetails([
    formatReceiptNumber(invoice),
    isKeptMoney ? t('fees:line.keptMoney') : formatPeriod(invoice, today),
  ]);
}
