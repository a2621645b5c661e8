import { z } from 'zod';

import { amountPaiseSchema, idSchema, positiveAmountPaiseSchema } from '../../common/fieldSchemas';
import { sumAmounts } from '../../common/sums';
import { checkHeldBalances } from '../../heldMoney/heldBalances';
import type { ActivityDetails } from '../../mutations/activityDetails';
import { createRecord, updateRecord, type MutationContext } from '../../mutations/definition';
import type { RecordReader } from '../../mutations/recordReader';
import { rejectAsNotFound, rejectWith, type Rejected } from '../../mutations/rejections';
import type { RecordChange } from '../../records';
import { checkDue, payInvoice } from '../invoices/invoiceChanges';
import { allocatePayment, sumInvoiceDues } from '../invoices/invoices';
import {
  allocationsSchema,
  paymentFieldsSchema,
  type Invoice,
  type Payment,
  type PaymentFields,
} from '../records';
import { checkPaymentDate } from './paymentDates';
import { deriveId, listPaymentParts } from './paymentParts';
import { createPayment } from './payments';
import { listTenders } from './tenders';

/**
 * One act of paying. `amountPaise` is handed over, and `advanceUsedPaise` adds to it. Of their sum,
 * what is neither held nor spent on `dues` pays the invoice that the same save issues.
 */
export const paymentActSchema = paymentFieldsSchema.extend({
  id: idSchema,
  /** 0 when an advance pays everything. */
  amountPaise: amountPaiseSchema,
  /** The part of a cash payment that came by UPI. */
  upiPaise: positiveAmountPaiseSchema.optional(),
  advanceUsedPaise: positiveAmountPaiseSchema.optional(),
  /** What it pays on earlier invoices. */
  dues: allocationsSchema.optional(),
  depositPaise: positiveAmountPaiseSchema.optional(),
  advancePaise: positiveAmountPaiseSchema.optional(),
});

export type PaymentAct = z.infer<typeof paymentActSchema>;

/** Everything that one act of paying can pay. */
export interface Bill {
  /** The total of the invoice that the same save issues. */
  newInvoicePaise?: number;
  /** The earlier invoices whose dues are included. */
  invoices?: readonly Invoice[];
  /** The deposit to take. */
  depositPaise?: number;
  /** The advance that the student holds. */
  heldAdvancePaise?: number;
}

export function calculateBill(bill: Bill): { advanceUsedPaise: number; toCollectPaise: number } {
  const { newInvoicePaise = 0, invoices = [], depositPaise = 0, heldAdvancePaise = 0 } = bill;
  const duePaise = newInvoicePaise + sumInvoiceDues(invoices);
  const advanceUsedPaise = Math.min(heldAdvancePaise, duePaise);
  return { advanceUsedPaise, toCollectPaise: duePaise - advanceUsedPaise + depositPaise };
}

/**
 * Spends the money on the deposit, the earlier dues oldest first, and the new invoice. The rest
 * becomes an advance. `null` when nothing is paid.
 */
export function buildPaymentAct(
  bill: Bill,
  payment: PaymentFields & Pick<PaymentAct, 'id' | 'upiPaise'>,
): PaymentAct | null {
  const { invoices = [] } = bill;
  const { advanceUsedPaise, toCollectPaise } = calculateBill(bill);
  if (payment.amountPaise + advanceUsedPaise === 0) return null;
  const depositPaise = Math.min(bill.depositPaise ?? 0, payment.amountPaise);
  const advancePaise = Math.max(0, payment.amountPaise - toCollectPaise);
  const paidPaise = payment.amountPaise + advanceUsedPaise - depositPaise - advancePaise;
  const dues = allocatePayment(invoices, Math.min(paidPaise, sumInvoiceDues(invoices))) ?? [];
  return {
    ...payment,
    ...(advanceUsedPaise > 0 && { advanceUsedPaise }),
    ...(dues.length > 0 && { dues }),
    ...(depositPaise > 0 && { depositPaise }),
    ...(advancePaise > 0 && { advancePaise }),
  };
}

/** What `act` pays on invoices, the new one included. */
export function calculatePaidPaise(act: PaymentAct): number {
  const { amountPaise, advanceUsedPaise = 0, depositPaise = 0, advancePaise = 0 } = act;
  return amountPaise + advanceUsedPaise - depositPaise - advancePaise;
}

function calculateNewInvoicePaise(act: PaymentAct): number {
  return calculatePaidPaise(act) - sumAmounts(act.dues ?? []);
}

export function rejectAsEmptyAct(): Rejected {
  return rejectWith({ code: 'invalidInput', path: 'amountPaise', issue: { code: 'amountZero' } });
}

export function checkActAmounts(act: PaymentAct): Rejected | null {
  const { amountPaise, upiPaise, advanceUsedPaise = 0 } = act;
  if (amountPaise + advanceUsedPaise === 0) return rejectAsEmptyAct();
  const isValid =
    amountPaise >= 0 &&
    (!upiPaise || (act.mode === 'cash' && upiPaise < amountPaise)) &&
    advanceUsedPaise <= calculatePaidPaise(act) &&
    calculateNewInvoicePaise(act) >= 0;
  return isValid
    ? null
    : rejectWith({ code: 'invalidInput', path: 'amountPaise', issue: { code: 'invalid' } });
}

export interface PaymentActOptions {
  studentId: string;
  /** Unpaid, and not stored yet. */
  newInvoice?: Invoice;
  /** The ids for `act.dues`, from an input that names its own. */
  duePaymentIds?: readonly string[];
  entryFields?: Partial<Pick<Payment, 'recordedBy' | 'correctedBy' | 'isImported' | 'origin'>>;
}

/** One entry for each tender on each invoice or held balance. The first has the id of `act`. */
export function listActEntries(
  act: PaymentAct,
  { studentId, newInvoice, duePaymentIds = [], entryFields }: PaymentActOptions,
  mutationContext: MutationContext,
): RecordChange[] {
  const { id: groupId, paidOn, note, dues = [] } = act;
  const destinations = [
    { invoiceId: newInvoice?.id ?? null, amountPaise: calculateNewInvoicePaise(act) },
    ...dues,
    { invoiceId: null, heldAs: 'deposit' as const, amountPaise: act.depositPaise ?? 0 },
    { invoiceId: null, heldAs: 'advance' as const, amountPaise: act.advancePaise ?? 0 },
  ]
    .filter(({ amountPaise }) => amountPaise > 0)
    .map((destination, index) => ({
      id: duePaymentIds[index] ?? deriveId(groupId, index),
      ...destination,
    }));
  const advance = { mode: 'advance' as const, amountPaise: act.advanceUsedPaise ?? 0 };
  return listPaymentParts([advance, ...listTenders(act)], destinations).map((part) =>
    createPayment({ studentId, groupId, paidOn, note, ...part, ...entryFields }, mutationContext),
  );
}

/** What the activity log keeps of `act`. */
export function getActDetails(act: PaymentAct): ActivityDetails {
  const { amountPaise, mode, upiPaise, advanceUsedPaise, depositPaise, advancePaise } = act;
  return {
    paidPaise: amountPaise,
    mode,
    ...(upiPaise && { upiPaise }),
    ...(advanceUsedPaise && { advanceUsedPaise }),
    ...(depositPaise && { depositPaise }),
    ...(advancePaise && { advancePaise }),
  };
}

/** The changes of an act of paying: its entries, the invoices that it pays, and `newInvoice`. */
export async function recordPaymentAct(
  recordReader: RecordReader,
  act: PaymentAct | null,
  options: PaymentActOptions,
  mutationContext: MutationContext,
): Promise<{ isAccepted: true; changes: RecordChange[] } | Rejected> {
  const { studentId, newInvoice } = options;
  const paidPaise = act ? calculateNewInvoicePaise(act) : 0;
  const changes: RecordChange[] = [];
  if (newInvoice) changes.push(createRecord('invoices', { ...newInvoice, paidPaise }));
  if (!act) return { isAccepted: true, changes };

  const nothingDue = { amountPaise: 0, discountPaise: 0, paidPaise: 0 };
  const rejected = checkActAmounts(act) ?? checkDue(newInvoice ?? nothingDue, paidPaise);
  if (rejected) return rejected;
  for (const { invoiceId, amountPaise } of act.dues ?? []) {
    const invoice = await recordReader.getRecord('invoices', invoiceId);
    if (invoice?.studentId !== studentId) return rejectAsNotFound('invoices');
    const dueRejection =
      checkPaymentDate(act.paidOn, mutationContext, invoice.issuedOn) ??
      checkDue(invoice, amountPaise);
    if (dueRejection) return dueRejection;
    changes.push(updateRecord('invoices', payInvoice(invoice, amountPaise, mutationContext)));
  }
  const dateRejection = checkPaymentDate(act.paidOn, mutationContext);
  if (dateRejection) return dateRejection;

  const entries = listActEntries(act, options, mutationContext);
  if (act.advanceUsedPaise) {
    const studentPayments = await recordReader.listStudentRecords('payments', studentId);
    const balanceRejection = checkHeldBalances(studentPayments, entries);
    if (balanceRejection) return balanceRejection;
  }
  return { isAccepted: true, changes: [...changes, ...entries] };
}
