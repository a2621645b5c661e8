import { matchWholeLedger } from '../billing/history/feeHistory';
import type { LocalDate } from '../common/dates';
import { getNameKeys } from '../common/nameSearch';
import { getStudentRoster, getStudentSummary } from '../students/lists/studentRoster';
import type { LibraryView } from './LibraryView';

const LEDGERS_PER_STEP = 500;

/**
 * Fills the memos that grow with the archive, so that the first search or Fee History does not have
 * to. It yields between steps. Skipping it changes no result.
 */
export function* prepareSelectors(view: LibraryView, today: LocalDate): Generator<void> {
  for (const [index, ledger] of view.listLedgers().entries()) {
    getStudentSummary(view, today, ledger.student.id);
    getNameKeys(ledger.student);
    matchWholeLedger(ledger);
    if (index % LEDGERS_PER_STEP === LEDGERS_PER_STEP - 1) yield;
  }
  yield;
  void getStudentRoster(view, today).summariesByStatus.left;
}
