import type { Finding, FindingKind, ReviewItemRow } from '../../domain/review';

/** The kinds whose record is not on a student's page. */
const RECORD_LINKS: Partial<Record<FindingKind, (recordId: string) => string>> = {
  backdatedExpense: (recordId) => `/expense?expenseId=${recordId}`,
  expenseEdit: (recordId) => `/expense?expenseId=${recordId}`,
  expenseDeletion: () => '/expenses',
  loweredPlanPrice: () => '/plans',
  newPlan: () => '/plans',
  lengthenedPlan: () => '/plans',
  loweredLockerPrice: () => '/lockers',
  shortClosing: (recordId) => `/closing/${recordId}`,
};

export function getFindingHref({ kind, recordId }: Finding, student: ReviewItemRow['student']) {
  return RECORD_LINKS[kind]?.(recordId) ?? (student && `/student/${student.id}`);
}
