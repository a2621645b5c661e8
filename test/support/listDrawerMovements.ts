import {
  getExpenseMovement,
  getPaymentMovement,
  listPeriodExpenses,
  listPeriodPayments,
  type DrawerMovement,
  type LibraryView,
  type Period,
} from '../../src/domain';

/** In every mode and in no particular order, voided entries included. */
export function listDrawerMovements(view: LibraryView, period: Period): DrawerMovement[] {
  return [
    ...listPeriodPayments(view, period).flatMap((payment) => getPaymentMovement(payment) ?? []),
    ...listPeriodExpenses(view, period).map(getExpenseMovement),
  ];
}
