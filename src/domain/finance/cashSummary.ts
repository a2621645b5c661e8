import { comparePayments } from '../billing/invoices/invoices';
import { HELD_KINDS, PAYMENT_MODES, type EntryMode } from '../billing/records';
import type { LocalDate } from '../common/dates';
import { sumBy } from '../common/sums';
import { compareTextIgnoringCase } from '../common/text';
import { isPendingSync } from '../records';
import type { LibraryView } from '../view/LibraryView';
import { listRecordsBy } from '../view/recordIndexes';
import { getPaymentMovement, sumCash, sumMovements, type DrawerMovement } from './drawerMovements';
import type { Expense } from './records';
import { createPaymentRow, type PaymentRow } from './reports';
import { listPeriodPayments, sumExpenses, sumPayments, type CollectionTotals } from './totals';

export interface CashlessAmount {
  mode: EntryMode;
  /** Deposits and advances taken, less those returned. Otherwise fees less refunds. */
  isHeld: boolean;
  amountPaise: number;
}

export interface StaffCashSummary {
  userId: string;
  /** Oldest first, without voided entries. */
  paymentRows: PaymentRow[];
  cashExpenses: Expense[];
  /** Payments less refunds, in every mode. */
  collections: CollectionTotals;
  cashReceivedPaise: number;
  cashRefundPaise: number;
  /** Deposits and advances taken, less those returned. */
  cashHeldPaise: number;
  cashExpensePaise: number;
  /** Negative when more cash was paid out than received. */
  cashBalancePaise: number;
  /** Without amounts of 0. */
  cashlessAmounts: CashlessAmount[];
  isPendingSync: boolean;
}

export interface CashSummary {
  /** Everyone who recorded a payment, a refund or a cash expense on the date, by name. */
  staff: StaffCashSummary[];
  collectedPaise: number;
  cashBalancePaise: number;
}

const HELD_MOVEMENT_KINDS: DrawerMovement['kind'][] = [...HELD_KINDS, 'heldReturn'];

function listCashlessAmounts(
  { paiseByMode }: CollectionTotals,
  movements: DrawerMovement[],
): CashlessAmount[] {
  const heldMovements = movements.filter(({ kind }) => HELD_MOVEMENT_KINDS.includes(kind));
  return [...PAYMENT_MODES, ...HELD_KINDS]
    .filter((mode) => mode !== 'cash')
    .flatMap((mode) => {
      const heldPaise = sumMovements(heldMovements.filter((movement) => movement.mode === mode));
      return [
        { mode, isHeld: false, amountPaise: paiseByMode[mode] },
        { mode, isHeld: true, amountPaise: heldPaise },
      ];
    })
    .filter(({ amountPaise }) => amountPaise !== 0);
}

function summarizeStaff(view: LibraryView, date: LocalDate, userId: string): StaffCashSummary {
  const payments = listPeriodPayments(view, { startDate: date, endDate: date })
    .filter(({ recordedBy, voidReason }) => recordedBy === userId && voidReason === null)
    .sort(comparePayments);
  const cashExpenses = listRecordsBy(view, 'expenses', 'date', date)
    .filter(({ recordedBy, mode }) => recordedBy === userId && mode === 'cash')
    .sort((first, second) => first.recordedAtMs - second.recordedAtMs);
  const collections = sumPayments(payments);
  const movements = payments.flatMap((payment) => getPaymentMovement(payment) ?? []);
  const sumKinds = (...kinds: DrawerMovement['kind'][]) =>
    sumCash(movements.filter(({ kind }) => kinds.includes(kind)));
  const cashExpensePaise = sumExpenses(cashExpenses).totalPaise;
  return {
    userId,
    paymentRows: payments.map((payment) => createPaymentRow(view, payment)),
    cashExpenses,
    collections,
    cashReceivedPaise: sumKinds('payment'),
    cashRefundPaise: Math.abs(sumKinds('refund')),
    cashHeldPaise: sumKinds(...HELD_MOVEMENT_KINDS),
    cashExpensePaise,
    cashBalancePaise: sumCash(movements) - cashExpensePaise,
    cashlessAmounts: listCashlessAmounts(collections, movements),
    isPendingSync: payments.some(isPendingSync) || cashExpenses.some(isPendingSync),
  };
}

export function getCashSummary(view: LibraryView, _today: LocalDate, date: LocalDate): CashSummary {
  const records = [
    ...listPeriodPayments(view, { startDate: date, endDate: date }),
    ...listRecordsBy(view, 'expenses', 'date', date),
  ];
  const userIds = new Set(records.map(({ recordedBy }) => recordedBy));
  const getSortName = ({ userId }: StaffCashSummary) => view.library.staffNames[userId] ?? '';
  const staff = Array.from(userIds, (userId) => summarizeStaff(view, date, userId))
    .filter(({ paymentRows, cashExpenses }) => paymentRows.length + cashExpenses.length > 0)
    .sort((first, second) => compareTextIgnoringCase(getSortName(first), getSortName(second)));
  return {
    staff,
    collectedPaise: sumBy(staff, ({ collections }) => collections.totalPaise),
    cashBalancePaise: sumBy(staff, ({ cashBalancePaise }) => cashBalancePaise),
  };
}
