import { z } from 'zod';

import { checkDue, payInvoice } from '../billing/invoices/invoiceChanges';
import { allocatePayment, sumInvoiceDues } from '../billing/invoices/invoices';
import { rejectAsEmptyAct } from '../billing/payments/paymentAct';
import { checkPaymentDate } from '../billing/payments/paymentDates';
import { deriveId, listPaymentParts, type PaymentSource } from '../billing/payments/paymentParts';
import { createPayment } from '../billing/payments/payments';
import {
  allocationsSchema,
  HELD_KINDS,
  paymentFieldsSchema,
  type HeldKind,
  type Invoice,
  type Payment,
} from '../billing/records';
import { amountPaiseSchema, idSchema } from '../common/fieldSchemas';
import { sumAmounts, sumBy } from '../common/sums';
import { hasAccess } from '../library/library';
import { createRecord, type MutationContext } from '../mutations/definition';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import type { RecordChange } from '../records';
import {
  findLastTakenDate,
  getHeldBalances,
  rejectAsHeldMoneyChanged,
  type HeldBalances,
} from './heldBalances';

/** What becomes of held money. `mode` is that of the returned part. */
export const heldSettlementSchema = paymentFieldsSchema.omit({ amountPaise: true }).extend({
  id: idSchema,
  /** The balances to settle from, as the user saw them. An absent kind is left alone. */
  expectedBalances: z.partialRecord(z.enum(HELD_KINDS), z.int().positive()),
  allocations: allocationsSchema,
  keptPaise: amountPaiseSchema,
  returnedPaise: amountPaiseSchema,
});

export type HeldSettlement = z.infer<typeof heldSettlementSchema>;

export type HeldSettlementAmounts = Pick<
  HeldSettlement,
  'expectedBalances' | 'allocations' | 'keptPaise' | 'returnedPaise'
>;

/** An advance is spent before a deposit. */
const SPENDING_ORDER = ['advance', 'deposit'] as const;

/** Pays `invoices` oldest first, keeps up to `keptPaise` of the rest, and returns what is left. */
export function proposeHeldSettlement(
  balances: Partial<HeldBalances>,
  invoices: readonly Invoice[],
  keptPaise = 0,
): HeldSettlementAmounts {
  const heldEntries = Object.entries(balances).filter(([, amountPaise]) => amountPaise > 0);
  const heldPaise = sumBy(heldEntries, ([, amountPaise]) => amountPaise);
  const appliedPaise = Math.min(heldPaise, sumInvoiceDues(invoices));
  const remainingPaise = heldPaise - appliedPaise;
  return {
    expectedBalances: Object.fromEntries(heldEntries),
    allocations: allocatePayment(invoices, appliedPaise) ?? [],
    keptPaise: Math.min(keptPaise, remainingPaise),
    returnedPaise: Math.max(0, remainingPaise - keptPaise),
  };
}

/** Kept money is income, so it gets an invoice and a receipt number like any other. */
function createKeptInvoice(studentId: string, { id, keptPaise, paidOn }: HeldSettlement) {
  return createRecord('invoices', {
    id,
    studentId,
    membershipId: null,
    receiptNo: null,
    amountPaise: keptPaise,
    discountPaise: 0,
    paidPaise: keptPaise,
    issuedOn: paidOn,
    planName: '',
    shiftName: null,
    seatLabel: '',
    startDate: paidOn,
    endDate: paidOn,
  });
}

/** Returning, applying and keeping are three groups, so that each can be voided alone. */
function listSettlementEntries(
  studentId: string,
  settlement: HeldSettlement,
  sources: PaymentSource<HeldKind>[],
  mutationContext: MutationContext,
): RecordChange[] {
  const { id, allocations, keptPaise, returnedPaise, mode, paidOn, note } = settlement;
  const keptId = deriveId(id, 1);
  const appliedId = deriveId(id, 2);
  const destinations = [
    ...allocations.map((allocation, index) => ({
      ...allocation,
      id: deriveId(appliedId, index),
      groupId: appliedId,
    })),
    { id: keptId, groupId: keptId, invoiceId: id, amountPaise: keptPaise },
    { id, groupId: id, invoiceId: null, amountPaise: returnedPaise },
  ];
  return listPaymentParts(sources, destinations).map((part) => {
    const fields = { ...part, studentId, paidOn, note };
    return createPayment(
      part.invoiceId === null ? { ...fields, kind: 'refund', heldAs: part.mode, mode } : fields,
      mutationContext,
    );
  });
}

interface SettledHeldMoney {
  isAccepted: true;
  /** The invoices that were paid, which the caller stores with `updateRecord`. */
  invoices: Invoice[];
  /** The new entries, and the invoice of kept money. */
  changes: RecordChange[];
}

/** `invoices` and `payments` are the student's, with the caller's earlier changes applied. */
export function applyHeldSettlement(
  studentId: string,
  { invoices, payments }: { invoices: readonly Invoice[]; payments: readonly Payment[] },
  settlement: HeldSettlement,
  mutationContext: MutationContext,
): SettledHeldMoney | Rejected {
  if (!hasAccess(mutationContext.member, 'fees')) {
    return rejectWith({ code: 'permissionDenied', requirement: 'fees' });
  }
  const { expectedBalances, allocations, keptPaise, returnedPaise } = settlement;
  const balances = getHeldBalances(payments);
  const kinds = SPENDING_ORDER.filter((kind) => expectedBalances[kind] !== undefined);
  const sources = kinds.map((kind) => ({ mode: kind, amountPaise: balances[kind] }));
  const settledPaise = sumAmounts(allocations) + keptPaise + returnedPaise;
  if (
    kinds.some((kind) => expectedBalances[kind] !== balances[kind]) ||
    settledPaise > sumAmounts(sources)
  ) {
    return rejectAsHeldMoneyChanged(payments);
  }
  if (settledPaise === 0) return rejectAsEmptyAct();
  const takenOn = findLastTakenDate(payments, kinds);
  if (takenOn && settlement.paidOn < takenOn)
    return rejectWith({ code: 'refundBeforePayment', paidOn: takenOn });
  const dateRejection = checkPaymentDate(settlement.paidOn, mutationContext);
  if (dateRejection) return dateRejection;

  const paidInvoices: Invoice[] = [];
  for (const { invoiceId, amountPaise } of allocations) {
    const invoice = invoices.find(({ id }) => id === invoiceId);
    if (!invoice) return rejectAsNotFound('invoices');
    const dueRejection = checkDue(invoice, amountPaise);
    if (dueRejection) return dueRejection;
    paidInvoices.push(payInvoice(invoice, amountPaise, mutationContext));
  }
  const changes = listSettlementEntries(studentId, settlement, sources, mutationContext);
  if (keptPaise > 0) changes.push(createKeptInvoice(studentId, settlement));
  return { isAccepted: true, invoices: paidInvoices, changes };
}
