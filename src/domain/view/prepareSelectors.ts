import { matchWholeLedger } from '../billing/history/feeHistory';
import type { LocalDate } from '../common/dates';
import { getNameKeys } from '../common/nameSearch';
import { collectSaleEnds } from '../finance/planning';
import { groupPaymentsByMonth } from '../finance/totals';
import { getStudentRoster, getStudentSummary } from '../students/lists/studentRoster';
import type { LibraryView } from './LibraryView';

const GROUPS_PER_STEP = 4;

/**
 * Fills the memos that grow with the archive, so that the first search, Fee History or Net Profit
 * does not have to. It yields between steps. Skipping it changes no result.
 */
export function* prepareSelectors(view: LibraryView, today: LocalDate): Generator<void> {
  for (const [index, ledgers] of view.listLedgerGroups().entries()) {
    for (const ledger of ledgers) {
      getStudentSummary(view, today, ledger.student.id);
      getNameKeys(ledger.student);
      matchWholeLedger(ledger);
    }
    groupPaymentsByMonth(ledgers);
    collectSaleEnds(ledgers);
    if (index % GROUPS_PER_STEP === GROUPS_PER_STEP - 1) yield;
  }
  yield;
  void getStudentRoster(view, today).summariesByStatus.left;
}
