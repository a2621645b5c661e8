import {
  getReceivedPayment,
  hasAccess,
  MUTATIONS,
  sumInvoiceDues,
  type LibraryView,
  type Member,
} from '../../domain';
import type { CollectRequest } from '../../hooks/studentSheets';
import type { QueueEntry, RejectedEntry } from '../../sync';
import { findScreenLink } from './screenLinks';

/** Where the user can change a rejected entry and save it again, or remove its cause. */
export type Correction = { label: string } & (
  { href: string } | { collectRequest: CollectRequest } | { isSheet: true }
);

function getFormHref(entry: QueueEntry, view: LibraryView): string | null {
  const query = `?correct=${entry.mutationId}`;
  switch (entry.type) {
    case 'admitStudent':
    case 'importStudent':
      return `/student/new${query}`;
    case 'renewMembership':
      return `/student/${entry.input.studentId}/renew${query}`;
    case 'rejoinStudent':
    case 'resumeMembership':
      return `/student/${entry.input.studentId}/rejoin${query}`;
    case 'editStudent':
      return `/student/${entry.input.studentId}/edit${query}`;
    case 'editMembership':
      return `/membership/${entry.input.membershipId}${query}`;
    case 'editInvoice': {
      const invoice = view.getRecord('invoices', entry.input.invoiceId);
      return invoice ? `/invoice/${invoice.id}/edit${query}` : null;
    }
    case 'addTemplate':
      return `/template${query}`;
    case 'editTemplate':
      return `/template${query}&templateId=${entry.input.templateId}`;
    case 'addExpense':
      return `/expense${query}`;
    case 'editExpense':
      return `/expense${query}&expenseId=${entry.input.expenseId}`;
    default:
      return null;
  }
}

/** Whether `CorrectionSheets` has a form that could save the entry. */
function hasCorrectionSheet(entry: QueueEntry, view: LibraryView): boolean {
  switch (entry.type) {
    case 'refundPayment':
      return (view.getRecord('invoices', entry.input.invoiceId)?.paidPaise ?? 0) > 0;
    case 'addPlan':
      return true;
    case 'editPlan': {
      const { planId, changes } = entry.input;
      return changes.isArchived === undefined && view.getRecord('plans', planId) !== undefined;
    }
    default:
      return false;
  }
}

/** The saved student to whom the entry's money could go instead. */
function getPayerId({ entry, rejection }: RejectedEntry): string | null {
  if (entry.type === 'collectPayment') return entry.input.studentId;
  if (entry.type === 'renewMembership' || entry.type === 'rejoinStudent')
    return entry.input.payment && entry.input.studentId;
  if (entry.type === 'admitStudent' && rejection.code === 'duplicateMobile')
    return entry.input.payment && rejection.studentId;
  return null;
}

/** The same period was sold on another phone, which issued an invoice for it. */
function isDuplicateEnrolment({ entry, rejection: { code } }: RejectedEntry): boolean {
  if (entry.type === 'admitStudent') return code === 'duplicateMobile';
  return code === 'membershipOverlap' || code === 'studentNotLeft';
}

/** A copy of a saved payment can be rejected for its amount before its id is checked. */
export function isEntrySaved(
  { entry, rejection }: RejectedEntry,
  view: LibraryView | null,
): boolean {
  if (rejection.code === 'alreadyExists') return true;
  const paymentId =
    entry.type === 'refundPayment' ? entry.input.id : getReceivedPayment(entry)?.paymentIds[0];
  return view?.getRecord('payments', paymentId) !== undefined;
}

function findFormCorrection(
  { entry, rejection }: RejectedEntry,
  view: LibraryView,
  member: Member,
): Correction | null {
  if (!hasAccess(member, MUTATIONS[entry.type].permission)) return null;
  if (hasCorrectionSheet(entry, view)) return { label: 'Correct', isSheet: true };
  const href = getFormHref(entry, view);
  if (!href) return findScreenLink(entry, view);
  if ('studentId' in entry.input) {
    const student = view.getRecord('students', entry.input.studentId);
    if (!student || student.isErased) return null;
  }
  const isSeatTaken = rejection.code === 'seatConflict' || rejection.code === 'seatInactive';
  return { label: isSeatTaken ? 'Pick another seat' : 'Correct', href };
}

function findPaymentCorrection(
  rejectedEntry: RejectedEntry,
  view: LibraryView,
  member: Member,
): Correction | null {
  const { type, mutationId } = rejectedEntry.entry;
  const studentId = getPayerId(rejectedEntry);
  if (!studentId || !hasAccess(member, 'fees')) return null;
  if (sumInvoiceDues(view.listStudentRecords('invoices', studentId)) === 0) return null;
  return {
    label: type === 'collectPayment' ? 'Correct payment' : 'Put payment on the existing invoice',
    collectRequest: { studentId, correctedMutationId: mutationId },
  };
}

export function listCorrections(
  rejectedEntry: RejectedEntry,
  view: LibraryView,
  member: Member,
): Correction[] {
  const formCorrection = findFormCorrection(rejectedEntry, view, member);
  // Moving the payment drops the rest of the entry, so the student would not be renewed.
  if (formCorrection && !isDuplicateEnrolment(rejectedEntry)) return [formCorrection];
  const paymentCorrection = findPaymentCorrection(rejectedEntry, view, member);
  return [paymentCorrection, formCorrection].filter((correction) => correction !== null);
}
