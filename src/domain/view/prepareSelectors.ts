import { matchWholeLedger } from '../billing/history/feeHistory';
import { listUnclosedPayments } from '../closings/closingIndex';
import { LEDGER_COLLECTION_NAMES } from '../collections';
import type { LocalDate } from '../common/dates';
import { getNameKeys } from '../common/nameSearch';
import { saleEndIndex } from '../finance/planning';
import { paymentIndex } from '../finance/totals';
import { getStudentRoster, getStudentSummary } from '../students/lists/studentRoster';
import type { LibraryView } from './LibraryView';

const HOME_GROUPS_PER_STEP = 12;

/** Like `prepareSelectors`, for what Home reads of the archive as soon as that is published. */
export function* prepareHomeSelectors(view: LibraryView, today: LocalDate): Generator<void> {
  if (view.library.closingStartDate === undefined) return;
  for (const [index, ledgers] of view.listLedgerGroups().entries()) {
    listUnclosedPayments(view, today, ledgers);
    if ((index + 1) % HOME_GROUPS_PER_STEP === 0) yield;
  }
}

/**
 * Fills the memos that grow with the history, so that the first save, search, Fee History or Net
 * Profit does not have to. It yields between steps. Skipping it changes no result.
 */
export function* prepareSelectors(view: LibraryView, today: LocalDate): Generator<void> {
  for (const name of LEDGER_COLLECTION_NAMES) view.contents.openIds.getStudentIds(name);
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
