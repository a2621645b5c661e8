import { toLocalDate, type LocalDate } from '../common/dates';
import { sumAmounts, sumBy } from '../common/sums';
import { getPaymentMovement, sumCash } from '../finance/drawerMovements';
import { isPendingSync } from '../records';
import type { RejectedPayment } from '../rejectedPayments/records';
import type { LibraryView } from '../view/LibraryView';
import { getClosingIndex } from './closingIndex';
import { getOriginGroupId } from './coverage';
import type { DrawerEntry } from './drawerEntries';
import type { Closing } from './records';

/** Cash that has moved, and that no payment or expense records. Cash paid out is negative. */
export interface UnsavedCash {
  key: string;
  cashPaise: number;
  recordedOn: LocalDate;
}

/** One exchange of a rejected entry. Only Mark left has more than one. */
interface RejectedCash extends UnsavedCash {
  rejectedPayment: RejectedPayment;
  /** The part of the exchange's cash that has become a record. `cashPaise` is the rest. */
  recordedCashPaise: number;
}

export interface DrawerScope {
  userId: string;
  startDate: LocalDate;
  /** The member's unclosed entries. */
  entries: readonly DrawerEntry[];
  /** The cash of this phone's "Not saved" entries, which counts until the server's record arrives. */
  localCash: readonly UnsavedCash[];
}

const REVERSAL_MARKER = '/reversed-';

/** Whether a closing's entry takes back unsaved cash that an earlier closing counted. */
export function isReversalKey(key: string): boolean {
  return key.includes(REVERSAL_MARKER);
}

/** The money that a pending save moves in the act of paying or refunding whose first payment has `id`. */
function sumPendingPayments(view: LibraryView, id: string): number {
  const first = view.getRecord('payments', id);
  // The owner's recording has an `origin`, and raises `recordedPaise` on the phone too.
  if (!first || first.origin || !isPendingSync(first)) return 0;
  return sumAmounts(
    view
      .listStudentRecords('payments', first.studentId)
      .filter((payment) => getOriginGroupId(payment) === getOriginGroupId(first))
      .filter((payment) => getPaymentMovement(payment) !== null),
  );
}

/** What a pending resend or correction records. Only the server adds it to `recordedPaise`. */
function getResentPaise(view: LibraryView, rejectedPayment: RejectedPayment): number {
  const { id, kind, refunds, resolution } = rejectedPayment;
  if (resolution) return 0;
  if (kind !== 'expense') {
    return sumBy(refunds ?? [rejectedPayment], (exchange: { id: string }) =>
      sumPendingPayments(view, exchange.id),
    );
  }
  const expense = view.getRecord('expenses', id);
  return expense && isPendingSync(expense) ? expense.amountPaise : 0;
}

/** Of a split payment, the cash is recorded first. */
function listRejectedCash(view: LibraryView, rejectedPayment: RejectedPayment): RejectedCash[] {
  const { kind, refunds, upiPaise = 0, recordedAtMs } = rejectedPayment;
  const applySign = (amountPaise: number) => (kind === 'payment' ? amountPaise : 0 - amountPaise);
  let remainingPaise = Math.max(
    rejectedPayment.recordedPaise,
    getResentPaise(view, rejectedPayment),
  );
  return (refunds ?? [rejectedPayment]).map(({ id, amountPaise, mode }) => {
    const wholeCashPaise = mode === 'cash' ? amountPaise - upiPaise : 0;
    const recordedPaise = Math.min(remainingPaise, wholeCashPaise);
    remainingPaise = Math.max(0, remainingPaise - amountPaise);
    return {
      key: id,
      cashPaise: applySign(wholeCashPaise - recordedPaise),
      recordedCashPaise: applySign(recordedPaise),
      recordedOn: toLocalDate(recordedAtMs),
      rejectedPayment,
    };
  });
}

/** A monthly bill that another phone has recorded was paid once, from that phone's drawer. */
function isUnsettled({ resolution, rejection }: RejectedPayment): boolean {
  return resolution === null && (rejection.code !== 'billSettled' || rejection.isSkipped);
}

/** The rejected cash that `userId` took or paid out, and that nobody has resent, recorded or settled. */
export function listUnsettledCash(
  view: LibraryView,
  _today: LocalDate,
  userId: string,
): RejectedPayment[] {
  return view
    .listRecords('rejectedPayments')
    .filter((record) => record.recordedBy === userId && isUnsettled(record))
    .filter((record) => getResentPaise(view, record) === 0)
    .filter((record) => listRejectedCash(view, record).some(({ cashPaise }) => cashPaise !== 0));
}

/** How much of the unrecorded cash `closing` expected. */
function getCountedPaise(closing: Closing, cash: RejectedCash): number {
  const entry = closing.entries.find(({ key }) => key === cash.key);
  if (!entry) return 0;
  const countedPaise = entry.cashPaise - cash.recordedCashPaise;
  return cash.cashPaise > 0
    ? Math.max(0, Math.min(countedPaise, cash.cashPaise))
    : Math.min(0, Math.max(countedPaise, cash.cashPaise));
}

/** Whether `entry` can be the same cash, entered anew. An admission that is redone has a new student. */
function isRedone(view: LibraryView, cash: RejectedCash, entry: DrawerEntry): boolean {
  const { kind, studentId } = cash.rejectedPayment;
  const [movement] = entry.movements;
  if (entry.key === cash.key || sumCash(entry.movements) !== cash.cashPaise) return false;
  if (movement.kind === 'expense') return kind === 'expense';
  if (kind === 'expense') return false;
  return movement.payment.studentId === studentId || !view.getRecord('students', studentId);
}

/**
 * Takes back cash that a closing counted. Returned cash leaves the drawer of whoever says so. Cash
 * that was entered anew after the closing moved only once, so its reversal cancels that entry.
 */
function listReversals(view: LibraryView, rejectedCash: RejectedCash[], scope: DrawerScope) {
  const { findCoveringClosing } = getClosingIndex(view);
  const unmatchedEntries = new Set(scope.entries);
  return rejectedCash.flatMap((cash): UnsavedCash[] => {
    const { resolution, recordedBy } = cash.rejectedPayment;
    const closing = findCoveringClosing(recordedBy, cash.key);
    if (!resolution || !closing) return [];
    const { outcome, resolvedBy, resolvedOn } = resolution;
    const key = `${cash.key}${REVERSAL_MARKER}${resolvedOn}`;
    const reversal = { key, cashPaise: -getCountedPaise(closing, cash), recordedOn: resolvedOn };
    if (outcome === 'returned') return resolvedBy === scope.userId ? [reversal] : [];
    if (outcome !== 'duplicate' || ![recordedBy, resolvedBy].includes(scope.userId)) return [];
    const redoneEntry = [...unmatchedEntries].find(
      (entry) =>
        entry.recordedAtMs >= closing.closedAtMs &&
        toLocalDate(entry.recordedAtMs) <= resolvedOn &&
        isRedone(view, cash, entry),
    );
    if (!redoneEntry) return [];
    unmatchedEntries.delete(redoneEntry);
    return [reversal];
  });
}

/** The unsaved cash that the member's next closing counts, one item for each key. */
export function listUncountedCash(view: LibraryView, scope: DrawerScope): UnsavedCash[] {
  const { userId, startDate, entries, localCash } = scope;
  const rejectedCash = view
    .listRecords('rejectedPayments')
    .flatMap((record) => listRejectedCash(view, record));
  const storedKeys = new Set([...entries, ...rejectedCash].map(({ key }) => key));
  const unsavedCash = [
    ...localCash.filter(({ key }) => !storedKeys.has(key)),
    ...rejectedCash.filter(
      ({ rejectedPayment }) =>
        rejectedPayment.recordedBy === userId && isUnsettled(rejectedPayment),
    ),
    ...listReversals(view, rejectedCash, scope),
  ];
  const { findCoveringClosing } = getClosingIndex(view);
  return [...new Map(unsavedCash.map((cash) => [cash.key, cash])).values()].filter(
    ({ key, cashPaise, recordedOn }) =>
      cashPaise !== 0 && recordedOn >= startDate && !findCoveringClosing(userId, key),
  );
}
