import { z } from 'zod';

import { idSchema } from '../../common/fieldSchemas';
import { LIMITS } from '../../common/limits';
import { hasAccess } from '../../library/library';
import { updateRecord, type MutationContext } from '../../mutations/definition';
import { rejectWith, type Rejected } from '../../mutations/rejections';
import type { RecordChange } from '../../records';
import {
  allocateRefund,
  checkRefundedPayments,
  listRefundablePayments,
  refundInvoice,
  refundSchema,
  type Refund,
} from '../corrections/refunds';
import { VOID_REASON_CODES } from '../corrections/voidReasons';
import { voidEntries } from '../corrections/voids';
import { isVoided, listPaymentGroup } from '../payments/payments';
import { expectedInvoiceSchema, type Invoice, type Payment } from '../records';
import {
  changeInvoice,
  checkExpectedInvoice,
  checkNotCancelled,
  getExpectedInvoice,
  pickLastChange,
  rejectAsInvoiceChanged,
} from './invoiceChanges';

/** What becomes of the money that was paid on an invoice. */
const settlementSchema = z.discriminatedUnion('kind', [
  z.strictObject({
    kind: z.literal('void'),
    paymentIds: z.array(idSchema).min(1).max(LIMITS.invoicesPerMutation),
  }),
  refundSchema.extend({ kind: z.literal('refund') }),
]);

export const invoiceCancellationSchema = z.strictObject({
  /** Absent for a member who cannot read invoices. */
  expectedInvoice: expectedInvoiceSchema.optional(),
  /** `null` when nothing was paid. */
  settlement: settlementSchema.nullable(),
});

export type InvoiceCancellation = z.infer<typeof invoiceCancellationSchema>;

export type SettlementChoice =
  { kind: 'void' } | ({ kind: 'refund'; id: string } & Pick<Refund, 'mode' | 'paidOn'>);

function listLiveEntries(studentPayments: readonly Payment[], invoice: Invoice): Payment[] {
  return studentPayments.filter((entry) => entry.invoiceId === invoice.id && !isVoided(entry));
}

/** `false` when the invoice has a refund, or a payment that also paid another invoice. */
export function canVoidInvoicePayments(
  invoice: Invoice,
  studentPayments: readonly Payment[],
): boolean {
  return listLiveEntries(studentPayments, invoice).every(
    (entry) =>
      entry.kind === 'payment' &&
      listPaymentGroup(studentPayments, entry).every(({ invoiceId }) => invoiceId === invoice.id),
  );
}

/** The input that cancels `invoice` as the user sees it. `choice` matters only if it was paid. */
export function buildInvoiceCancellation(
  invoice: Invoice,
  studentPayments: readonly Payment[],
  choice: SettlementChoice,
): InvoiceCancellation {
  const expectedInvoice = getExpectedInvoice(invoice);
  const amountPaise = invoice.paidPaise;
  if (amountPaise === 0) return { expectedInvoice, settlement: null };
  if (choice.kind === 'void') {
    const paymentIds = listLiveEntries(studentPayments, invoice).map(({ id }) => id);
    return { expectedInvoice, settlement: { kind: 'void', paymentIds } };
  }
  const refundParts = allocateRefund(
    listRefundablePayments(studentPayments, invoice.id),
    amountPaise,
  );
  return { expectedInvoice, settlement: { ...choice, amountPaise, note: '', refundParts } };
}

function settlePayments(
  invoice: Invoice,
  studentPayments: readonly Payment[],
  settlement: InvoiceCancellation['settlement'],
  mutationContext: MutationContext,
): { isAccepted: true; invoice: Invoice; paymentChanges: RecordChange[] } | Rejected {
  if (!settlement) return { isAccepted: true, invoice, paymentChanges: [] };
  if (!hasAccess(mutationContext.member, 'fees')) {
    return rejectWith({ code: 'permissionDenied', requirement: 'fees' });
  }
  if (settlement.kind === 'refund') {
    const refunded =
      checkRefundedPayments(studentPayments, settlement) ??
      refundInvoice(invoice, studentPayments, settlement, mutationContext);
    if (!refunded.isAccepted) return refunded;
    return { isAccepted: true, invoice: refunded.invoice, paymentChanges: [refunded.refundChange] };
  }
  if (!canVoidInvoicePayments(invoice, studentPayments))
    return rejectWith({ code: 'paymentShared' });
  const entries = listLiveEntries(studentPayments, invoice);
  if (entries.some(({ id }) => !settlement.paymentIds.includes(id))) {
    return rejectAsInvoiceChanged(invoice);
  }
  const voidReason = VOID_REASON_CODES.cancelled;
  return voidEntries(invoice, studentPayments, { entries, voidReason }, mutationContext);
}

/** The changes that cancel `invoice`, and void or refund all that was paid on it. */
export function cancelInvoice(
  invoice: Invoice,
  studentPayments: readonly Payment[],
  { expectedInvoice, settlement }: InvoiceCancellation,
  mutationContext: MutationContext,
): { isAccepted: true; changes: RecordChange[] } | Rejected {
  const rejected = checkNotCancelled(invoice) ?? checkExpectedInvoice(invoice, expectedInvoice);
  if (rejected) return rejected;
  // Cancelling first makes all that was paid an overpayment, so a refund leaves `amountPaise` alone.
  const cancelled = { ...invoice, cancelledOn: mutationContext.today };
  const settled = settlePayments(cancelled, studentPayments, settlement, mutationContext);
  if (!settled.isAccepted) return settled;
  if (settled.invoice.paidPaise > 0) {
    const { paidPaise } = invoice;
    return rejectWith({ code: 'invoiceHasPayments', paidPaise, ...pickLastChange(invoice) });
  }
  const changedInvoice = changeInvoice(settled.invoice, {}, 'cancellation', mutationContext);
  return {
    isAccepted: true,
    changes: [updateRecord('invoices', changedInvoice), ...settled.paymentChanges],
  };
}
