import type { Invoice } from '../billing/records';
import type { LibraryView } from '../view/LibraryView';
import type { Mutation } from './registry';

/** The invoice that a refund, a void or an invoice edit changes. */
export function findMutationInvoice(view: LibraryView, { input }: Mutation): Invoice | undefined {
  if ('invoiceId' in input) return view.getRecord('invoices', input.invoiceId);
  if ('paymentId' in input)
    return view.getRecord('invoices', view.getRecord('payments', input.paymentId)?.invoiceId);
  return undefined;
}

export function findEditedPlan(view: LibraryView, mutation: Mutation | undefined) {
  return mutation?.type === 'editPlan' ? view.getRecord('plans', mutation.input.planId) : undefined;
}
