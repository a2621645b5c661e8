import { getCollectTarget, type CollectTarget } from '../billing/collecting/collectTarget';
import { comparePayments } from '../billing/invoices/invoices';
import type { Payment } from '../billing/records';
import type { LocalDate } from '../common/dates';
import { sumBy } from '../common/sums';
import { compareTextIgnoringCase } from '../common/text';
import { getStudentSummary } from '../students/lists/studentRoster';
import { createStudentFilter } from '../students/lists/studentSearch';
import type { Student } from '../students/records';
import type { Ledger } from '../view/ledger';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';
import { getHeldBalances, getHeldKind, sumHeldBalances, type HeldBalances } from './heldBalances';

/** One student's held money, and the dues that it could pay. */
export interface HeldAccount extends CollectTarget {
  /** Newest first, voided ones included. */
  entries: Payment[];
}

export function getHeldAccount(
  view: LibraryView,
  _today: LocalDate,
  studentId: string,
): HeldAccount | null {
  const target = getCollectTarget(view, { studentId });
  const entries = view
    .listStudentRecords('payments', studentId)
    .filter((payment) => getHeldKind(payment) !== null)
    .sort((first, second) => comparePayments(second, first));
  return target && { ...target, entries };
}

export interface Holder {
  student: Student;
  balances: HeldBalances;
}

const getHolder = memoize(({ student, payments }: Ledger): Holder => ({
  student,
  balances: getHeldBalances(payments),
}));

export interface HeldOverview {
  /** Those who have left come first, since their money is waiting to be settled. Then by name. */
  holders: Holder[];
  totals: HeldBalances;
}

/** A ledger with held money is never archived. */
export function getHeldOverview(view: LibraryView): HeldOverview {
  const holders = view
    .listOpenLedgers()
    .map((ledger) => getHolder(ledger))
    .filter(({ balances }) => sumHeldBalances(balances) > 0)
    .sort(
      ({ student: first }, { student: second }) =>
        Number(first.leftAt === null) - Number(second.leftAt === null) ||
        compareTextIgnoringCase(first.name, second.name),
    );
  const totals = {
    deposit: sumBy(holders, ({ balances }) => balances.deposit),
    advance: sumBy(holders, ({ balances }) => balances.advance),
  };
  return { holders, totals };
}

export function searchHolders(
  view: LibraryView,
  today: LocalDate,
  searchText: string,
): readonly Holder[] {
  const rows = getHeldOverview(view).holders.map((holder) => ({
    ...holder,
    seatLabel: getStudentSummary(view, today, holder.student.id)?.seatLabel ?? '',
  }));
  return createStudentFilter(view, searchText)(rows);
}
