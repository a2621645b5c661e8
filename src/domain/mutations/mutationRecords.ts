import type { Invoice } from '../billing/records';
import type { LibraryView } from '../view/LibraryView';
import type { Mutation } from './registry';

/** The invoice that a refund, a void or an invoice edit changes. */
export function findMutationInvoice(view: LibraryView, { input }: Mutation): Invoice | undefined {
  const { invoices, payments } = view.tables;
  if ('invoiceId' in input) return invoices.getRecord(input.invoiceId);
  if ('paymentId' in input)
    return invoices.getRecord(payments.getRecord(input.paymentId)?.invoiceId);
  return undefined;
}
