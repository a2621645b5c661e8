import { buildCollection } from '../billing/collecting/collection';
import { getCollectTarget, type CollectTarget } from '../billing/collecting/collectTarget';
import { buildPaymentAct, calculateBill, type Bill } from '../billing/payments/paymentAct';
import type { LocalDate } from '../common/dates';
import { sumBy } from '../common/sums';
import type { Member } from '../library/library';
import type { Mutation } from '../mutations/registry';
import { getStudentRoster, type StudentSummary } from '../students/lists/studentRoster';
import { createStudentFilter } from '../students/lists/studentSearch';
import type { Student } from '../students/records';
import type { LibraryView } from '../view/LibraryView';
import { calculateUnrecordedPaise } from './movedMoney';
import type { RejectedPayment } from './records';

export interface RejectedPaymentRow {
  rejectedPayment: RejectedPayment;
  /** `null` when the payer is not a saved student. */
  target: CollectTarget | null;
}

/** Unresolved first, then newest first. */
export function listRejectedPayments(view: LibraryView): RejectedPaymentRow[] {
  return [...view.listRecords('rejectedPayments')]
    .sort(
      (first, second) =>
        Number(first.resolution !== null) - Number(second.resolution !== null) ||
        second.recordedAtMs - first.recordedAtMs,
    )
    .map((rejectedPayment) => {
      const studentId = findPayer(view, rejectedPayment)?.id;
      return { rejectedPayment, target: studentId ? getCollectTarget(view, { studentId }) : null };
    });
}

/** The owner admits a former member's student anew, so the mobile number is the only link. */
function findPayer(view: LibraryView, { studentId, payer }: RejectedPayment): Student | undefined {
  const student = view.getRecord('students', studentId);
  if (student || !payer) return student;
  return view.listRecords('students').find(({ mobile }) => mobile === payer.mobile);
}

/** What waits for the owner, so it is 0 for a manager, whose phone holds only their own. */
export function sumUnresolvedPayments(view: LibraryView, member: Member): number {
  if (member.role !== 'owner') return 0;
  const unresolved = view
    .listRecords('rejectedPayments')
    .filter(({ resolution }) => resolution === null);
  return sumBy(unresolved, calculateUnrecordedPaise);
}

/** The students who have a due that rejected money could pay. */
export function searchPayers(
  view: LibraryView,
  today: LocalDate,
  searchText: string,
): readonly StudentSummary[] {
  const summaries = getStudentRoster(view, today).openSummaries;
  return createStudentFilter(view, searchText)(summaries.filter(({ duePaise }) => duePaise > 0));
}

/** A deposit is recorded before the dues, so an earlier recording has used it up first. */
function getRecordingBill(rejectedPayment: RejectedPayment, { invoices }: CollectTarget): Bill {
  const { depositPaise = 0, recordedPaise } = rejectedPayment;
  return { invoices, depositPaise: Math.max(0, depositPaise - recordedPaise) };
}

/** How much of the money is a deposit, or is owed by `target`. */
export function calculateRecordablePaise(
  rejectedPayment: RejectedPayment,
  target: CollectTarget,
): number {
  const { toCollectPaise } = calculateBill(getRecordingBill(rejectedPayment, target));
  return Math.min(toCollectPaise, calculateUnrecordedPaise(rejectedPayment));
}

/** Records `amountPaise` of the money. What exceeds `calculateRecordablePaise` becomes an advance. */
export function buildPaymentRecording(
  rejectedPayment: RejectedPayment,
  target: CollectTarget,
  generateId: () => string,
  amountPaise = calculateRecordablePaise(rejectedPayment, target),
): Mutation<'recordRejectedPayment'> {
  // With the original id, a later resend from the collector's phone is rejected as a duplicate.
  const id = rejectedPayment.recordedPaise === 0 ? rejectedPayment.id : generateId();
  const { mode, paidOn } = rejectedPayment;
  const payment = { id, amountPaise, mode, paidOn, note: '' };
  const act = buildPaymentAct(getRecordingBill(rejectedPayment, target), payment) ?? payment;
  const { studentId, allocations, heldPaymentId, depositPaise, advancePaise } = buildCollection(
    target.student.id,
    act,
  );
  return {
    type: 'recordRejectedPayment',
    input: {
      rejectedPaymentId: rejectedPayment.id,
      unrecordedPaise: calculateUnrecordedPaise(rejectedPayment),
      studentId,
      allocations,
      ...(heldPaymentId && { heldPaymentId }),
      ...(depositPaise && { depositPaise }),
      ...(advancePaise && { advancePaise }),
    },
  };
}
