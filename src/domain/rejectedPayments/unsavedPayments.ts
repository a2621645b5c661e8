import { getReceivedPayment } from '../billing/collecting/collectTarget';
import {
  calculateInvoiceDue,
  compareInvoices,
  comparePayments,
  getCollectedPaise,
  isInvoiceCancelled,
} from '../billing/invoices/invoices';
import { calculatePaidPaise } from '../billing/payments/paymentAct';
import { isVoided, listPaymentGroup } from '../billing/payments/payments';
import type { Payment } from '../billing/records';
import { countPeriodDays, type Period } from '../common/dates';
import { sumAmounts } from '../common/sums';
import { isHeldKind } from '../heldMoney/heldBalances';
import type { Mutation } from '../mutations/registry';
import type { Rejection } from '../mutations/rejections';
import { clipPeriods } from '../pauses/pausedDays';
import type { LibraryView } from '../view/LibraryView';
import { getMoneyCollectionName, getMovedMoney } from './movedMoney';

/** A "Not saved" entry on the phone that made it. */
export interface RejectedMutation {
  entry: Mutation;
  rejection: Rejection;
}

export function findMutationStudentId({ input }: Mutation): string | undefined {
  if ('student' in input) return input.student.id;
  return 'studentId' in input ? input.studentId : undefined;
}

/** Another phone recorded the same month of a monthly bill. */
export function isDuplicateBill({ entry, rejection }: RejectedMutation): boolean {
  return (
    entry.type === 'recordMonthlyBill' && rejection.code === 'billSettled' && !rejection.isSkipped
  );
}

export function isMoneyRecorded(view: LibraryView, entry: Mutation): boolean {
  const money = getMovedMoney(entry);
  return money !== null && view.getRecord(getMoneyCollectionName(money), money.id) !== undefined;
}

/** The saved student whom `entry` is about, also when it follows their second admission. */
export function findSavedStudentId(
  view: LibraryView,
  entry: Mutation,
  rejectedMutations: readonly RejectedMutation[],
): string | null {
  const studentId = findMutationStudentId(entry);
  const rejection = rejectedMutations.find(
    (other) => 'student' in other.entry.input && other.entry.input.student.id === studentId,
  )?.rejection;
  const savedId = rejection?.code === 'duplicateMobile' ? rejection.studentId : studentId;
  return view.getRecord('students', savedId)?.id ?? null;
}

/** Whether the two share more than half of the shorter one's days. */
function isSamePeriod(first: Period, second: Period): boolean {
  const [shared] = clipPeriods([first], second);
  const shorterDayCount = Math.min(countPeriodDays(first), countPeriodDays(second));
  return shared !== undefined && countPeriodDays(shared) * 2 > shorterDayCount;
}

/** The same period was sold on another phone, which issued an invoice for it. */
export function isDuplicateEnrolment(
  view: LibraryView,
  { entry, rejection: { code } }: RejectedMutation,
): boolean {
  if (entry.type === 'admitStudent') return code === 'duplicateMobile';
  if (entry.type !== 'renewMembership' || code !== 'membershipOverlap') {
    return code === 'membershipOverlap' || code === 'studentNotLeft';
  }
  // A renewal also overlaps the previous period once a pause, a closure or an edit has extended it.
  const { studentId, membership } = entry.input;
  return view
    .listStudentRecords('invoices', studentId)
    .some((invoice) => !isInvoiceCancelled(invoice) && isSamePeriod(invoice, membership));
}

function listReferencedInvoiceIds({ input }: Mutation): string[] {
  if ('allocations' in input) return input.allocations.map(({ invoiceId }) => invoiceId);
  return 'invoiceId' in input && input.invoiceId ? [input.invoiceId] : [];
}

/**
 * For an entry that was rejected because its student or invoice did not exist: `blocked` while the
 * entry that creates it is also rejected, and `ready` once it exists. Otherwise `null`.
 */
export function getDependencyStatus(
  view: LibraryView | null,
  { entry, rejection }: RejectedMutation,
  rejectedMutations: readonly RejectedMutation[],
): 'blocked' | 'ready' | null {
  if (rejection.code !== 'notFound') return null;
  const { collectionName } = rejection;
  if (collectionName !== 'invoices' && collectionName !== 'students') return null;
  const ids =
    collectionName === 'invoices'
      ? listReferencedInvoiceIds(entry)
      : [findMutationStudentId(entry)];
  if (ids.length > 0 && ids.every((id) => view?.getRecord(collectionName, id))) return 'ready';
  const isBlocked = rejectedMutations.some(
    ({ entry: { input } }) =>
      ('student' in input && ids.includes(input.student.id)) ||
      ('invoice' in input && ids.includes(input.invoice.id)),
  );
  return isBlocked ? 'blocked' : null;
}

/** What the entry meant to pay on each saved invoice. A duplicate enrolment meant the latest one. */
function listIntendedAllocations(view: LibraryView, rejected: RejectedMutation, studentId: string) {
  const { entry } = rejected;
  if (entry.type === 'collectPayment' && entry.input.studentId === studentId) {
    return entry.input.allocations;
  }
  if (entry.type !== 'collectPayment' && !isDuplicateEnrolment(view, rejected)) return [];
  const invoice = [...view.listStudentRecords('invoices', studentId)].sort(compareInvoices).at(-1);
  const act = getReceivedPayment(entry);
  if (!invoice || !act) return [];
  // A renewal also collects earlier dues, whose invoices are saved.
  const dues = (act.dues ?? []).filter(({ invoiceId }) => view.getRecord('invoices', invoiceId));
  const amountPaise = calculatePaidPaise(act) - sumAmounts(dues);
  return [...dues, { invoiceId: invoice.id, amountPaise }];
}

/** The latest payments of `studentId`, without which the rejected payment would have fitted. */
export function listCompetingPayments(
  view: LibraryView,
  rejected: RejectedMutation,
  studentId: string,
): Payment[] {
  const newestFirst = view
    .listStudentRecords('payments', studentId)
    .filter((payment) => getCollectedPaise(payment) > 0)
    .sort(
      (first, second) =>
        (second.sequenceNumber ?? 0) - (first.sequenceNumber ?? 0) ||
        comparePayments(second, first),
    );
  const competingPayments: Payment[] = [];
  for (const { invoiceId, amountPaise } of listIntendedAllocations(view, rejected, studentId)) {
    const invoice = view.getRecord('invoices', invoiceId);
    let excessPaise = invoice ? amountPaise - calculateInvoiceDue(invoice) : 0;
    for (const payment of newestFirst) {
      if (payment.invoiceId !== invoiceId) continue;
      // A duplicate enrolment can repeat a part payment, which leaves enough due for both.
      const isSameAmount =
        isDuplicateEnrolment(view, rejected) && payment.amountPaise === amountPaise;
      if (excessPaise <= 0 && !isSameAmount) break;
      competingPayments.push(payment);
      excessPaise -= payment.amountPaise;
    }
  }
  return competingPayments;
}

/** The money that changed hands in `payments`, and in the deposits and advances taken with them. */
export function sumHandedOver(view: LibraryView, payments: readonly Payment[]): number {
  const heldEntries = payments
    .flatMap((payment) =>
      listPaymentGroup(view.listStudentRecords('payments', payment.studentId), payment),
    )
    .filter(({ heldAs }) => heldAs);
  const entries = [...new Set([...payments, ...heldEntries])];
  return sumAmounts(entries.filter(({ mode }) => !isHeldKind(mode)));
}

/** The saved refunds that can be the money that `entry` handed back, such as a repeated Mark left's. */
export function listCompetingRefunds(view: LibraryView, entry: Mutation): Payment[] {
  const money = getMovedMoney(entry);
  const studentId =
    findMutationStudentId(entry) ??
    view.getRecord('invoices', listReferencedInvoiceIds(entry)[0])?.studentId;
  if (money?.kind !== 'refund' || !studentId) return [];
  return view
    .listStudentRecords('payments', studentId)
    .filter((payment) => payment.kind === 'refund' && !isVoided(payment))
    .filter(({ mode, paidOn }) => !isHeldKind(mode) && paidOn >= money.paidOn);
}
