import { sumBy } from '../../domain';
import type { RowProblem } from '../problems';
import type { AskQuestion } from '../questions';
import type { PaymentWord } from './wordCells';

/** `null` is an amount that the register does not give. */
export interface RowAmounts {
  feePaise: number | null;
  discountPaise: number;
  earlierDuePaise: number;
  paidPaise: number | null;
  balancePaise: number | null;
  /** A register's Paid can include these three. Once settled, the two fees are what is billed. */
  registrationFeePaise: number;
  lockerFeePaise: number;
  depositPaise: number;
  advancePaise: number;
  /** What was paid above the fee, and is kept as an advance too. */
  overpaidPaise: number;
}

type SettledAmounts = { amounts: RowAmounts; problem?: RowProblem };

const EXTRA_NAMES = ['registrationFeePaise', 'lockerFeePaise', 'depositPaise'] as const;

type ExtraName = (typeof EXTRA_NAMES)[number];

export function calculateRowTotal(amounts: RowAmounts, feePaise: number): number {
  const { earlierDuePaise, registrationFeePaise, lockerFeePaise, discountPaise } = amounts;
  return feePaise + earlierDuePaise + registrationFeePaise + lockerFeePaise - discountPaise;
}

/** Gives a meaning to blank amounts, from the row's words and from which columns it has. */
export function fillBlankAmounts(
  amounts: RowAmounts,
  row: {
    paymentWord: PaymentWord | undefined;
    paidWord: PaymentWord | null;
    hasPaidColumn: boolean;
    hasBalanceColumn: boolean;
  },
  askQuestion: AskQuestion,
): SettledAmounts {
  const { paymentWord, paidWord, hasPaidColumn, hasBalanceColumn } = row;
  if (paymentWord === 'partial' && !amounts.paidPaise && !amounts.balancePaise) {
    const unpaid = { ...amounts, paidPaise: 0, balancePaise: null };
    if (askQuestion('partialPayment') === 'due') return { amounts: unpaid };
    return { amounts: unpaid, problem: { code: 'partialWithoutAmount', field: 'paid' } };
  }
  // Where a word contradicts a zero, the row does not say what was paid.
  const isContradicted =
    (paymentWord === 'paid' &&
      amounts.paidPaise === 0 &&
      !amounts.balancePaise &&
      amounts.feePaise) ||
    (paidWord === 'unpaid' && amounts.balancePaise === 0);
  if (isContradicted) return { amounts: { ...amounts, paidPaise: null, balancePaise: null } };
  if (amounts.paidPaise !== null || amounts.balancePaise !== null) return { amounts };
  if (paymentWord === 'unpaid' || (!paymentWord && hasPaidColumn))
    return { amounts: { ...amounts, paidPaise: 0 } };
  const isPaid = paymentWord === 'paid' || hasBalanceColumn;
  return { amounts: isPaid ? { ...amounts, balancePaise: 0 } : amounts };
}

/** The extras that explain why a row's paid amount and balance exceed its fee by `excessPaise`. */
function listIncludedExtras(amounts: RowAmounts, excessPaise: number, askQuestion: AskQuestion) {
  const names = EXTRA_NAMES.filter((name) => amounts[name] > 0);
  if (names.length === 0) return [];
  const subsets = names.reduce<ExtraName[][]>(
    (others, name) => [...others, ...others.map((other) => [...other, name])],
    [[]],
  );
  const exactNames = subsets.find(
    (subset) => sumBy(subset, (name) => amounts[name]) === excessPaise,
  );
  const isBalanced = amounts.paidPaise !== null && amounts.balancePaise !== null;
  if (isBalanced && exactNames && amounts.registrationFeePaise === 0) return exactNames;
  if (askQuestion('extrasInPaid') === 'always') return names;
  return exactNames ?? (excessPaise > 0 && !isBalanced ? names : []);
}

/** Takes a deposit out of the paid amount, and drops the fees that it does not include. */
function separateExtras(amounts: RowAmounts, askQuestion: AskQuestion): RowAmounts {
  const { feePaise, paidPaise, balancePaise } = amounts;
  const bare = { ...amounts, registrationFeePaise: 0, lockerFeePaise: 0 };
  const excessPaise =
    feePaise === null || paidPaise === null
      ? 0
      : paidPaise + (balancePaise ?? 0) - calculateRowTotal(bare, feePaise);
  for (const name of listIncludedExtras(amounts, excessPaise, askQuestion)) {
    if (name !== 'depositPaise') bare[name] = amounts[name];
    if (name !== 'depositPaise' || paidPaise === null) continue;
    // A deposit that is still to be paid is neither held nor due.
    bare.depositPaise = Math.min(amounts.depositPaise, paidPaise);
    bare.paidPaise = paidPaise - bare.depositPaise;
    const unpaidPaise = amounts.depositPaise - bare.depositPaise;
    bare.balancePaise = balancePaise && Math.max(0, balancePaise - unpaidPaise);
  }
  return bare;
}

/**
 * Derives the fee or the paid amount from the others, and accounts for any difference between them.
 * Returns `given` itself while the fee is unknown.
 */
export function settleAmounts(given: RowAmounts, askQuestion: AskQuestion): SettledAmounts {
  const isFeeDerivable = given.paidPaise !== null && given.balancePaise !== null;
  if (given.feePaise === null && !isFeeDerivable) return { amounts: given };
  const amounts = separateExtras(given, askQuestion);
  const { balancePaise } = amounts;
  const feePaise =
    amounts.feePaise ??
    (amounts.paidPaise ?? 0) + (balancePaise ?? 0) - calculateRowTotal(amounts, 0);
  if (feePaise < 0) return { amounts, problem: { code: 'earlierDueAboveTotal', field: 'balance' } };
  if (amounts.paidPaise === null && balancePaise === null) return { amounts };

  const totalPaise = calculateRowTotal(amounts, feePaise);
  const paidPaise = amounts.paidPaise ?? Math.max(0, totalPaise - (balancePaise ?? 0));
  const settled = { ...amounts, feePaise, paidPaise };
  const excessPaise = paidPaise + (balancePaise ?? 0) - totalPaise;
  if (totalPaise < 0 || excessPaise === 0 || (excessPaise < 0 && balancePaise === null))
    return { amounts: settled };

  if (excessPaise > 0 && !balancePaise) {
    if (askQuestion('paidAboveFee') === 'fix')
      return { amounts: settled, problem: { code: 'paidAboveFee', field: 'paid' } };
    return { amounts: { ...settled, paidPaise: totalPaise, overpaidPaise: excessPaise } };
  }
  if (excessPaise > 0 && askQuestion('balanceAboveFee') === 'earlierDue')
    return { amounts: { ...settled, earlierDuePaise: amounts.earlierDuePaise + excessPaise } };
  if (excessPaise < 0 && askQuestion('balanceBelowFee') === 'discount')
    return { amounts: { ...settled, discountPaise: amounts.discountPaise - excessPaise } };
  const figures = { totalPaise, paidPaise, balancePaise: balancePaise ?? 0 };
  return { amounts: settled, problem: { code: 'balanceMismatch', field: 'balance', ...figures } };
}
