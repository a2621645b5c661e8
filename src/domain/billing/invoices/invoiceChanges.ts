import { LIMITS } from '../../common/limits';
import { getAttribution } from '../../mutations/attribution';
import type { MutationContext } from '../../mutations/definition';
import { rejectWith, type Rejected } from '../../mutations/rejections';
import { findOverwrittenField } from '../../records';
import type { ExpectedInvoice, Invoice, InvoiceChange } from '../records';
import {
  calculateInvoiceDue,
  calculateInvoiceTotal,
  isInvoiceCancelled,
  type InvoiceAmounts,
} from './invoices';

/** `invoice` is the changed record, which the mutator stores with `updateRecord`. */
export type InvoiceOutcome = { isAccepted: true; invoice: Invoice } | Rejected;

/** Every change of an invoice's amounts goes through here, so that a conflict can name it. */
export function changeInvoice(
  invoice: Invoice,
  changes: Partial<Invoice>,
  action: InvoiceChange['action'],
  mutationContext: MutationContext,
): Invoice {
  return { ...invoice, ...changes, lastChange: { action, ...getAttribution(mutationContext) } };
}

/** The `change` field of a rejection. Firestore refuses a key whose value is `undefined`. */
export function pickLastChange({ lastChange }: Invoice): { change?: InvoiceChange } {
  return lastChange ? { change: lastChange } : {};
}

export function getExpectedInvoice(invoice: Invoice): ExpectedInvoice {
  const { amountPaise, discountPaise, paidPaise } = invoice;
  return { amountPaise, discountPaise, paidPaise };
}

/** An entry of release 1.0 has no `expectedInvoice`, and is not checked. */
export function checkExpectedInvoice(
  invoice: Invoice,
  expectedInvoice: ExpectedInvoice | undefined,
): Rejected | null {
  const isChanged = findOverwrittenField(invoice, expectedInvoice) !== undefined;
  return isChanged ? rejectAsInvoiceChanged(invoice) : null;
}

export function rejectAsInvoiceChanged(invoice: Invoice): Rejected {
  return rejectWith({
    code: 'invoiceChanged',
    totalPaise: calculateInvoiceTotal(invoice),
    paidPaise: invoice.paidPaise,
    ...pickLastChange(invoice),
  });
}

export function checkNotCancelled(invoice: Invoice): Rejected | null {
  if (!isInvoiceCancelled(invoice)) return null;
  return rejectWith({ code: 'invoiceCancelled', ...pickLastChange(invoice) });
}

export function checkDue(
  invoice: InvoiceAmounts & Pick<Invoice, 'lastChange'>,
  amountPaise: number,
): Rejected | null {
  const duePaise = calculateInvoiceDue(invoice);
  if (amountPaise <= duePaise) return null;
  const { lastChange } = invoice;
  // The Sync screen names a competing payment from the records.
  const isChangeReported = lastChange && lastChange.action !== 'payment';
  return rejectWith({
    code: 'paymentAboveDue',
    duePaise,
    ...(isChangeReported && { change: lastChange }),
  });
}

export function payInvoice(
  invoice: Invoice,
  amountPaise: number,
  mutationContext: MutationContext,
): Invoice {
  const paidPaise = invoice.paidPaise + amountPaise;
  return changeInvoice(invoice, { paidPaise }, 'payment', mutationContext);
}

export interface InvoiceEdit {
  changes: Partial<
    Pick<
      Invoice,
      'amountPaise' | 'registrationFeePaise' | 'earlierDuePaise' | 'charges' | 'discountPaise'
    >
  >;
  expectedInvoice?: ExpectedInvoice;
}

export function editInvoiceAmounts(
  invoice: Invoice,
  { changes, expectedInvoice }: InvoiceEdit,
  mutationContext: MutationContext,
): InvoiceOutcome {
  const rejected = checkNotCancelled(invoice) ?? checkExpectedInvoice(invoice, expectedInvoice);
  if (rejected) return rejected;
  const edited = changeInvoice(invoice, changes, 'edit', mutationContext);
  if (edited.amountPaise > LIMITS.amountPaise) return rejectWith({ code: 'amountAboveLimit' });
  if (calculateInvoiceTotal(edited) < 0) return rejectWith({ code: 'discountAboveAmount' });
  if (edited.amountPaise !== invoice.amountPaise) {
    edited.amountEditCount = (invoice.amountEditCount ?? 0) + 1;
  }
  if (invoice.waivedPaise) edited.waivedPaise = Math.min(invoice.waivedPaise, edited.discountPaise);
  return { isAccepted: true, invoice: edited };
}

export interface Waiver {
  amountPaise: number;
  expectedInvoice?: ExpectedInvoice;
}

/** Turns `amountPaise` of the due into a discount. */
export function waiveInvoiceDue(
  invoice: Invoice,
  { amountPaise, expectedInvoice }: Waiver,
  mutationContext: MutationContext,
): InvoiceOutcome {
  const duePaise = calculateInvoiceDue(invoice);
  if (amountPaise > duePaise || checkExpectedInvoice(invoice, expectedInvoice)) {
    return rejectWith({ code: 'dueChanged', duePaise, ...pickLastChange(invoice) });
  }
  const changes = {
    discountPaise: invoice.discountPaise + amountPaise,
    waivedPaise: (invoice.waivedPaise ?? 0) + amountPaise,
  };
  return { isAccepted: true, invoice: changeInvoice(invoice, changes, 'waiver', mutationContext) };
}

/** Makes what was waived due again. */
export function restoreWaivedDue(invoice: Invoice, mutationContext: MutationContext): Invoice {
  const discountPaise = invoice.discountPaise - (invoice.waivedPaise ?? 0);
  return changeInvoice(invoice, { discountPaise, waivedPaise: 0 }, 'edit', mutationContext);
}
