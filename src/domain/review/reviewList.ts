import type { LocalDate } from '../common/dates';
import type { Member } from '../library/library';
import type { Mutation } from '../mutations/registry';
import {
  listRejectedPayments,
  type RejectedPaymentRow,
} from '../rejectedPayments/rejectedPaymentList';
import type { Student } from '../students/records';
import type { LibraryView } from '../view/LibraryView';
import { REVIEW_ITEMS_PER_MUTATION } from './mutations';
import type { ReviewItem } from './records';

export interface ReviewItemRow {
  item: ReviewItem;
  /** `null` when the item concerns no student, or one who was deleted. */
  student: Student | null;
}

export type ReviewRow = ReviewItemRow | RejectedPaymentRow;

export function listReviewItemRows(view: LibraryView): ReviewItemRow[] {
  return [...view.listRecords('reviewItems')]
    .sort(
      (first, second) =>
        second.serverTimeMs - first.serverTimeMs || second.createdAtMs - first.createdAtMs,
    )
    .map((item) => ({
      item,
      student: view.getRecord('students', item.findings[0]?.studentId) ?? null,
    }));
}

/** Rejected money comes first, and then the newest arrival. */
export function getReviewList(view: LibraryView): Record<'open' | 'reviewed', ReviewRow[]> {
  const moneyRows = listRejectedPayments(view);
  const itemRows = listReviewItemRows(view);
  return {
    open: [
      ...moneyRows.filter(({ rejectedPayment }) => !rejectedPayment.resolution),
      ...itemRows.filter(({ item }) => !item.reviewedOn),
    ],
    reviewed: [
      ...moneyRows.filter(({ rejectedPayment }) => rejectedPayment.resolution),
      ...itemRows.filter(({ item }) => item.reviewedOn),
    ],
  };
}

/** It needs no archived record. It is 0 for a manager. */
export function countOpenReviews(view: LibraryView, _today: LocalDate, member: Member): number {
  if (member.role !== 'owner') return 0;
  return (
    view.listRecords('reviewItems').filter(({ reviewedOn }) => !reviewedOn).length +
    view.listRecords('rejectedPayments').filter(({ resolution }) => !resolution).length
  );
}

export function buildReviewMutations(
  itemIds: readonly string[],
  isReviewed: boolean,
): Mutation<'setReviewed'>[] {
  const mutations: Mutation<'setReviewed'>[] = [];
  for (let index = 0; index < itemIds.length; index += REVIEW_ITEMS_PER_MUTATION) {
    const reviewItemIds = itemIds.slice(index, index + REVIEW_ITEMS_PER_MUTATION);
    mutations.push({ type: 'setReviewed', input: { reviewItemIds, isReviewed } });
  }
  return mutations;
}
