import type { LibraryView, LocalDate } from '../../domain';
import {
  findSavedStudentId,
  getDependencyStatus,
  listCompetingPayments,
  type RejectedMutation,
} from '../../domain/rejectedPayments';
import { formatDate } from '../dateFormat';
import { formatPaymentPhrase } from '../feeText';
import { getStaffName } from '../names';
import { t } from '../translate';
import { describeRejection } from './index';

interface RejectedEntryContext {
  view: LibraryView | null;
  today: LocalDate;
  /** All "Not saved" entries of the library. */
  rejectedEntries: readonly RejectedMutation[];
}

function describeCompetingPayments(
  rejected: RejectedMutation,
  { view, today, rejectedEntries }: RejectedEntryContext,
): string[] {
  const studentId = view && findSavedStudentId(view, rejected.entry, rejectedEntries);
  if (!view || !studentId) return [];
  return listCompetingPayments(view, rejected, studentId).map((payment) =>
    t('syncStatus:reason.competingPayment', {
      staffName: getStaffName(view.library, payment.recordedBy),
      payment: formatPaymentPhrase(payment),
      date: formatDate(payment.paidOn, today),
    }),
  );
}

/** Why a "Not saved" entry is still out of the records, which can differ from its stored rejection. */
export function describeRejectedEntry(
  rejected: RejectedMutation,
  context: RejectedEntryContext,
): string {
  const { view, today, rejectedEntries } = context;
  const { rejection } = rejected;
  const dependencyStatus = getDependencyStatus(view, rejected, rejectedEntries);
  const sentences = [
    dependencyStatus
      ? t(`syncStatus:reason.${dependencyStatus}`)
      : describeRejection(rejection, view, today),
    ...describeCompetingPayments(rejected, context),
  ];
  if (rejection.code === 'notMember' && rejection.isShownToOwner) {
    sentences.push(t('syncStatus:reason.shownToOwner'));
  }
  return sentences.join(' ');
}
