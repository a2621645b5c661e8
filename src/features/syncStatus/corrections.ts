import {
  getReceivedPayment,
  hasAccess,
  MUTATIONS,
  sumInvoiceDues,
  type LibraryView,
  type Member,
} from '../../domain';
import { t } from '../../i18n';
import type { RejectedEntry } from '../../sync';
import type { Correction } from './presenterTypes';
import { getPresenter } from './presenters';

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
  return getPresenter(entry.type).findCorrection(entry.input, { entry, rejection, view });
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
    label: t(
      type === 'collectPayment'
        ? 'syncStatus:correction.payment'
        : 'syncStatus:correction.movePayment',
    ),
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
