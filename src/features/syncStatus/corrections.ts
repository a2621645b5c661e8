import {
  formatRupees,
  getCollectTarget,
  hasAccess,
  MUTATIONS,
  sumAmounts,
  type LibraryView,
  type Member,
} from '../../domain';
import {
  findSavedStudentId,
  getDependencyStatus,
  getMovedMoney,
  isDuplicateBill,
  isDuplicateEnrolment,
  isMoneyRecorded,
  listCompetingPayments,
  listCompetingRefunds,
  sumHandedOver,
  type MovedMoney,
} from '../../domain/rejectedPayments';
import { t } from '../../i18n';
import type { RejectedEntry } from '../../sync';
import { getPresenter } from '../presentations';
import type { Correction } from './presenterTypes';

export interface OpenLibrary {
  view: LibraryView;
  member: Member;
  rejectedEntries: readonly RejectedEntry[];
}

/** A copy of a saved payment can be rejected for its amount before its id is checked. */
export function isEntrySaved(
  { entry, rejection }: RejectedEntry,
  view: LibraryView | null,
): boolean {
  if (rejection.code === 'alreadyExists') return true;
  return view !== null && isMoneyRecorded(view, entry);
}

function findFormCorrection(
  { entry, rejection }: RejectedEntry,
  { view, member }: OpenLibrary,
): Correction | null {
  if (!hasAccess(member, MUTATIONS[entry.type].permission)) return null;
  return getPresenter(entry.type).findCorrection(entry.input, { entry, rejection, view, member });
}

/** What rejected money can pay without becoming an advance: the student's dues, and its deposit. */
function getPayablePaise(view: LibraryView, studentId: string, money: MovedMoney): number {
  return (getCollectTarget(view, { studentId })?.duePaise ?? 0) + (money.depositPaise ?? 0);
}

function findPaymentCorrection(
  rejectedEntry: RejectedEntry,
  { view, member, rejectedEntries }: OpenLibrary,
): Correction | null {
  const { entry } = rejectedEntry;
  const money = getMovedMoney(entry);
  if (money?.kind !== 'payment' || !hasAccess(member, 'fees')) return null;
  const studentId = findSavedStudentId(view, entry, rejectedEntries);
  if (!studentId) {
    const isBlocked = getDependencyStatus(view, rejectedEntry, rejectedEntries) === 'blocked';
    return isBlocked ? null : { label: t('rejectedPayments:chooseStudent'), isPayerPicker: true };
  }
  const duePaise = getPayablePaise(view, studentId, money);
  if (duePaise === 0) return null;

  function getLabel(amountPaise: number): string {
    if (entry.type !== 'collectPayment') return t('syncStatus:correction.movePayment');
    if (entry.input.studentId !== studentId) return t('syncStatus:correction.existingStudent');
    return duePaise < amountPaise
      ? t('syncStatus:correction.part', { amount: formatRupees(duePaise) })
      : t('syncStatus:correction.payment');
  }

  return {
    label: getLabel(money.amountPaise),
    collectRequest: { studentId, correctedMutationId: entry.mutationId },
  };
}

export function listCorrections(rejectedEntry: RejectedEntry, library: OpenLibrary): Correction[] {
  // A resend is all that it needs.
  if (getDependencyStatus(library.view, rejectedEntry, library.rejectedEntries) === 'ready')
    return [];
  const formCorrection = findFormCorrection(rejectedEntry, library);
  // Moving the payment drops the rest of the entry, so the student would not be renewed.
  if (formCorrection && !isDuplicateEnrolment(library.view, rejectedEntry)) return [formCorrection];
  const paymentCorrection = findPaymentCorrection(rejectedEntry, library);
  return [paymentCorrection, formCorrection].filter((correction) => correction !== null);
}

/**
 * Offered for money that exceeds what it can pay. It is never the main action, because such money
 * is often a second record of a payment that is already saved.
 */
export function findAdvanceCorrection(
  rejectedEntry: RejectedEntry,
  library: OpenLibrary,
): Correction | null {
  const { view, member, rejectedEntries } = library;
  const { entry } = rejectedEntry;
  const money = getMovedMoney(entry);
  const studentId = findSavedStudentId(view, entry, rejectedEntries);
  if (money?.kind !== 'payment' || !studentId || !hasAccess(member, 'fees')) return null;
  if (getDependencyStatus(view, rejectedEntry, rejectedEntries) !== null) return null;
  const excessPaise = money.amountPaise - getPayablePaise(view, studentId, money);
  if (excessPaise <= 0) return null;
  return {
    label: t('fees:refund.submitAdvance', { amount: formatRupees(excessPaise) }),
    collectRequest: { studentId, correctedMutationId: entry.mutationId, isExcessKept: true },
  };
}

export type DeskOutcome = 'duplicate' | 'returned';

/** The ways to account for an entry's money without recording it. */
export function listDeskOutcomes(
  rejectedEntry: RejectedEntry,
  { view, rejectedEntries }: OpenLibrary,
): DeskOutcome[] {
  const money = getMovedMoney(rejectedEntry.entry);
  if (!money) return [];
  if (isDuplicateBill(rejectedEntry)) return ['duplicate', 'returned'];
  const studentId = findSavedStudentId(view, rejectedEntry.entry, rejectedEntries);
  const competingPayments = studentId ? listCompetingPayments(view, rejectedEntry, studentId) : [];
  const savedPaise =
    money.kind === 'refund'
      ? sumAmounts(listCompetingRefunds(view, rejectedEntry.entry))
      : sumHandedOver(view, competingPayments);
  // A copy of a smaller payment would leave the difference unaccounted for.
  return savedPaise >= money.amountPaise ? ['duplicate', 'returned'] : ['returned'];
}
