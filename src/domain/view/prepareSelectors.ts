import { matchWholeLedger } from '../billing/history/feeHistory';
import type { LocalDate } from '../common/dates';
import { getNameKeys } from '../common/nameSearch';
import { saleEndIndex } from '../finance/planning';
import { paymentIndex } from '../finance/totals';
import { getStudentRoster, getStudentSummary } from '../students/lists/studentRoster';
import type { LibraryView } from './LibraryView';

/**
 * Fills the memos that grow with the archive, so that the first search, Fee History or Net Profit
 * does not have to. It yields between steps. Skipping it changes no result.
 */
export function* prepareSelectors(view: LibraryView, today: LocalDate): Generator<void> {
  for (const ledgers of view.listLedgerGroups()) {
    for (const ledger of ledgers) {
      getStudentSummary(view, today, ledger.student.id);
      getNameKeys(ledger.student);
      matchWholeLedger(ledger);
    }
    paymentIndex.indexGroup(ledgers);
    saleEndIndex.indexGroup(ledgers);
    yield;
  }
  void getStudentRoster(view, today).summariesByStatus.left;
}
