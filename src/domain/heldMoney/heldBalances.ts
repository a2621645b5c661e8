import { getSignedPaise } from '../billing/invoices/invoices';
import { HELD_KINDS, type HeldKind, type Payment } from '../billing/records';
import type { LocalDate } from '../common/dates';
import { rejectWith, type Rejected } from '../mutations/rejections';
import { isTombstone, type RecordChange } from '../records';

/** In paise. */
export type HeldBalances = Record<HeldKind, number>;

export function isHeldKind(mode: string): mode is HeldKind {
  return HELD_KINDS.some((kind) => kind === mode);
}

/** The kind of held money that `payment` changes, or `null` for an ordinary entry. */
export function getHeldKind({ heldAs, mode }: Pick<Payment, 'heldAs' | 'mode'>): HeldKind | null {
  return heldAs ?? (isHeldKind(mode) ? mode : null);
}

/** What an entry adds to held money: negative when it is returned or applied, and 0 once voided. */
export function getHeldPaise(payment: Payment): number {
  if (payment.heldAs) return getSignedPaise(payment);
  return isHeldKind(payment.mode) ? 0 - getSignedPaise(payment) : 0;
}

/** Every figure of held money comes from here. */
export function getHeldBalances(payments: readonly Payment[]): HeldBalances {
  const balances = { deposit: 0, advance: 0 };
  for (const payment of payments) {
    const kind = getHeldKind(payment);
    if (kind) balances[kind] += getHeldPaise(payment);
  }
  return balances;
}

export function sumHeldBalances({ deposit, advance }: HeldBalances): number {
  return deposit + advance;
}

function getBalanceOn(payments: readonly Payment[], kind: HeldKind, date: LocalDate): number {
  return getHeldBalances(payments.filter(({ paidOn }) => paidOn <= date))[kind];
}

function listHeldDates(payments: readonly Payment[]): LocalDate[] {
  const heldEntries = payments.filter((payment) => getHeldKind(payment) !== null);
  return [...new Set(heldEntries.map(({ paidOn }) => paidOn))].sort();
}

/** What a payment of `paidOn` can use: the advance held on that day, which no later entry needs. */
export function calculateUsableAdvance(payments: readonly Payment[], paidOn: LocalDate): number {
  const dates = [paidOn, ...listHeldDates(payments).filter((date) => date > paidOn)];
  return Math.max(0, Math.min(...dates.map((date) => getBalanceOn(payments, 'advance', date))));
}

/** Held money cannot be settled on a day before this one. */
export function findLastTakenDate(
  payments: readonly Payment[],
  kinds: readonly HeldKind[],
): LocalDate | undefined {
  return payments
    .filter(
      (payment) => getHeldPaise(payment) > 0 && kinds.some((kind) => kind === getHeldKind(payment)),
    )
    .map(({ paidOn }) => paidOn)
    .sort()
    .at(-1);
}

/** Names the latest entry that changed the student's held money. */
export function rejectAsHeldMoneyChanged(studentPayments: readonly Payment[]): Rejected {
  const latest = studentPayments
    .filter((payment) => getHeldKind(payment) !== null)
    .sort((first, second) => (first.sequenceNumber ?? 0) - (second.sequenceNumber ?? 0))
    .at(-1);
  const changed = latest && (latest.voided ?? { userId: latest.recordedBy, date: latest.paidOn });
  const balances = getHeldBalances(studentPayments);
  return rejectWith({ code: 'heldMoneyChanged', balances, ...(changed && { changed }) });
}

/** `studentPayments` with the payments among `changes` added or replaced. */
export function applyPaymentChanges(
  studentPayments: readonly Payment[],
  changes: readonly RecordChange[],
): Payment[] {
  const paymentsById = new Map(studentPayments.map((payment) => [payment.id, payment]));
  for (const change of changes) {
    if (change.collectionName !== 'payments' || isTombstone(change.record)) continue;
    paymentsById.set(change.record.id, change.record);
  }
  return [...paymentsById.values()];
}

/** Rejects `changes` when they would take a deposit or an advance below 0, now or on any earlier day. */
export function checkHeldBalances(
  studentPayments: readonly Payment[],
  changes: readonly RecordChange[],
): Rejected | null {
  const payments = applyPaymentChanges(studentPayments, changes);
  const { deposit, advance } = getHeldBalances(payments);
  if (deposit < 0 || advance < 0) return rejectAsHeldMoneyChanged(studentPayments);
  for (const date of listHeldDates(payments)) {
    const kind = HELD_KINDS.find((candidate) => getBalanceOn(payments, candidate, date) < 0);
    if (kind) return rejectWith({ code: 'heldMoneyUsedEarly', kind, date });
  }
  return null;
}
