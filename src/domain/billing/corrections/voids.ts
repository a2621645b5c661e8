import { LIMITS } from '../../common/limits';
import { isHeldKind } from '../../heldMoney/heldBalances';
import { getAttribution } from '../../mutations/attribution';
import { updateRecord, type MutationContext } from '../../mutations/definition';
import type { RecordReader } from '../../mutations/recordReader';
import { rejectAsNotFound, rejectWith, type Rejected } from '../../mutations/rejections';
import type { RecordChange } from '../../records';
import { changeInvoice } from '../invoices/invoiceChanges';
import { getCollectedPaise } from '../invoices/invoices';
import { isVoided } from '../payments/payments';
import type { Invoice, Payment } from '../records';
import { listRefundsOf } from './refunds';

/** What voiding `entry` adds back to the invoice's amount. A later edit of the amount stands. */
export function calculateRestoredPaise(invoice: Invoice, entry: Payment): number {
  const isSuperseded = (invoice.amountEditCount ?? 0) > (entry.invoiceEditCount ?? 0);
  return isSuperseded ? 0 : entry.invoiceReductionPaise;
}

function rejectAsVoided({ voided }: Payment): Rejected {
  return rejectWith({ code: 'alreadyVoided', ...(voided && { voided }) });
}

/** Checks that `entry`, a payment or a refund of `invoice`, can be voided. */
function checkVoid(
  invoice: Invoice,
  studentPayments: readonly Payment[],
  entry: Payment,
): Rejected | null {
  if (isVoided(entry)) return rejectAsVoided(entry);
  const [refund] = listRefundsOf(studentPayments, entry.id);
  if (refund) {
    const refunded = { userId: refund.recordedBy, date: refund.paidOn };
    return rejectWith({ code: 'voidBelowRefunds', refunded });
  }
  if (getCollectedPaise(entry) > invoice.paidPaise) return rejectWith({ code: 'voidBelowRefunds' });
  const paidPaise = invoice.paidPaise - getCollectedPaise(entry);
  const amountPaise = invoice.amountPaise + calculateRestoredPaise(invoice, entry);
  if (Math.max(paidPaise, amountPaise) > LIMITS.amountPaise) {
    return rejectWith({ code: 'amountAboveLimit' });
  }
  return null;
}

/** Voids `entries`, which all belong to `invoice`. */
export function voidEntries(
  invoice: Invoice,
  studentPayments: readonly Payment[],
  { entries, voidReason }: { entries: readonly Payment[]; voidReason: string },
  mutationContext: MutationContext,
): { isAccepted: true; invoice: Invoice; paymentChanges: RecordChange[] } | Rejected {
  let changedInvoice = invoice;
  for (const entry of entries) {
    const rejected = checkVoid(changedInvoice, studentPayments, entry);
    if (rejected) return rejected;
    const changes = {
      paidPaise: changedInvoice.paidPaise - getCollectedPaise(entry),
      amountPaise: changedInvoice.amountPaise + calculateRestoredPaise(invoice, entry),
    };
    changedInvoice = changeInvoice(changedInvoice, changes, 'void', mutationContext);
  }
  // Money that is no longer kept is held again, and is not owed.
  const hasHeldPayment = entries.some(({ kind, mode }) => kind === 'payment' && isHeldKind(mode));
  if (invoice.membershipId === null && hasHeldPayment) {
    changedInvoice = { ...changedInvoice, cancelledOn: mutationContext.today };
  }
  const voided = getAttribution(mutationContext);
  const paymentChanges = entries.map((entry) =>
    updateRecord('payments', entry, { voidReason, voided }),
  );
  return { isAccepted: true, invoice: changedInvoice, paymentChanges };
}

interface VoidedGroup {
  isAccepted: true;
  /** The changed invoices by id. */
  invoices: Map<string, Invoice>;
  paymentChanges: RecordChange[];
}

/** Voids `entries` on each of their invoices. The caller checks the held balances that remain. */
export async function voidGroup(
  recordReader: RecordReader,
  studentPayments: readonly Payment[],
  { entries, voidReason }: { entries: readonly Payment[]; voidReason: string },
  mutationContext: MutationContext,
): Promise<VoidedGroup | Rejected> {
  const group: VoidedGroup = { isAccepted: true, invoices: new Map(), paymentChanges: [] };
  for (const invoiceId of new Set(entries.flatMap((entry) => entry.invoiceId ?? []))) {
    const invoice = await recordReader.getRecord('invoices', invoiceId);
    if (!invoice) return rejectAsNotFound('invoices');
    const invoiceEntries = entries.filter((entry) => entry.invoiceId === invoiceId);
    const voided = voidEntries(
      invoice,
      studentPayments,
      { entries: invoiceEntries, voidReason },
      mutationContext,
    );
    if (!voided.isAccepted) return voided;
    group.invoices.set(invoiceId, voided.invoice);
    group.paymentChanges.push(...voided.paymentChanges);
  }
  for (const entry of entries.filter(({ heldAs }) => heldAs)) {
    if (isVoided(entry)) return rejectAsVoided(entry);
    const voided = getAttribution(mutationContext);
    group.paymentChanges.push(updateRecord('payments', entry, { voidReason, voided }));
  }
  return group;
}

export function listInvoiceChanges(invoices: Map<string, Invoice>): RecordChange[] {
  return [...invoices.values()].map((invoice) => updateRecord('invoices', invoice));
}
