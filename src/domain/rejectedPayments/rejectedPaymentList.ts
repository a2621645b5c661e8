import { getCollectTarget, type CollectTarget } from '../billing/collectTarget';
import { allocatePayment } from '../billing/invoices';
import type { LocalDate } from '../common/dates';
import type { Mutation } from '../mutations/registry';
import type { Student } from '../students/records';
import { getStudentRoster, type StudentSummary } from '../students/studentRoster';
import { createStudentFilter } from '../students/studentSearch';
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

export function sumUnresolvedPayments(view: LibraryView): number {
  return view
    .listRecords('rejectedPayments')
    .filter(({ resolution }) => resolution === null)
    .reduce((sum, rejectedPayment) => sum + calculateUnrecordedPaise(rejectedPayment), 0);
}

/** The students who have a due that rejected money could pay. */
export function searchPayers(
  view: LibraryView,
  today: LocalDate,
  searchText: string,
): readonly StudentSummary[] {
  const summaries = [...getStudentRoster(view, today).openSummariesById.values()];
  return createStudentFilter(view, searchText)(summaries.filter(({ duePaise }) => duePaise > 0));
}

export function calculateRecordablePaise(
  rejectedPayment: RejectedPayment,
  { duePaise }: CollectTarget,
): number {
  return Math.min(duePaise, calculateUnrecordedPaise(rejectedPayment));
}

/** Records as much of the money as `target` owes. */
export function buildPaymentRecording(
  rejectedPayment: RejectedPayment,
  target: CollectTarget,
  generateId: () => string,
): Mutation<'recordRejectedPayment'> {
  const paidPaise = calculateRecordablePaise(rejectedPayment, target);
  // With the original id, a later resend from the collector's phone is rejected as a duplicate.
  const firstId = rejectedPayment.recordedPaise === 0 ? rejectedPayment.id : generateId();
  const allocations = (allocatePayment(target.invoices, paidPaise) ?? []).map(
    (allocation, index) => ({ ...allocation, paymentId: index === 0 ? firstId : generateId() }),
  );
  return {
    type: 'recordRejectedPayment',
    input: {
      rejectedPaymentId: rejectedPayment.id,
      unrecordedPaise: calculateUnrecordedPaise(rejectedPayment),
      studentId: target.student.id,
      allocations,
    },
  };
}
