import { isVoided } from '../../billing/payments/payments';
import type { Payment } from '../../billing/records';
import { toLocalDate } from '../../common/dates';
import { sumAmounts } from '../../common/sums';
import { calculateUnrecordedPaise } from '../../rejectedPayments/movedMoney';
import { createFinding, type MutationDiff, type ReviewRule } from '../mutationDiff';
import type { Finding, FindingValue } from '../records';

/** One act of paying can be several entries. Their `mode` is stated only when they share it. */
function summarizeEntries([first, ...others]: [Payment, ...Payment[]]): FindingValue {
  return {
    amountPaise: first.amountPaise + sumAmounts(others),
    ...(others.every(({ mode }) => mode === first.mode) && { mode: first.mode }),
    date: first.paidOn,
  };
}

function hasEntries(entries: Payment[]): entries is [Payment, ...Payment[]] {
  return entries.length > 0;
}

function findVoids(diff: MutationDiff): Finding[] {
  const voided = diff
    .listUpdated('payments')
    .filter(({ previous, next }) => !isVoided(previous) && isVoided(next))
    .map(({ previous }) => previous);
  if (!hasEntries(voided)) return [];
  const previous = summarizeEntries(voided);
  const corrections = diff.listCreated('payments').filter(({ correctedBy }) => correctedBy);
  if (hasEntries(corrections)) {
    return [createFinding('correction', voided[0], previous, summarizeEntries(corrections))];
  }
  const kind = voided[0].kind === 'refund' ? 'refundVoid' : 'void';
  return [createFinding(kind, voided[0], previous, { amountPaise: 0 })];
}

function findRefunds(diff: MutationDiff): Finding[] {
  return diff
    .listCreated('payments')
    .filter(({ kind }) => kind === 'refund')
    .map((refund) => {
      const invoice = diff.listUpdated('invoices').find(({ next }) => next.id === refund.invoiceId);
      const previous = invoice ? { amountPaise: invoice.previous.paidPaise } : null;
      const kind = refund.invoiceId === null ? 'heldReturn' : 'refund';
      return createFinding(kind, refund, previous, summarizeEntries([refund]));
    });
}

/** A clock that was set back dates money on the device's "today", so a late arrival counts too. */
function findEarlierDates(diff: MutationDiff): Finding[] {
  const entries = diff.listCreated('payments').filter(({ correctedBy }) => !correctedBy);
  if (!hasEntries(entries)) return [];
  const [{ paidOn, arrivedAtMs }] = entries;
  const { today } = diff.context;
  if (paidOn < today) {
    return [
      createFinding('backdatedPayment', entries[0], { date: today }, summarizeEntries(entries)),
    ];
  }
  if (arrivedAtMs === undefined) return [];
  const arrival = { date: toLocalDate(arrivedAtMs) };
  return [createFinding('lateArrival', entries[0], arrival, summarizeEntries(entries))];
}

/** A collector can declare their own rejected money returned or a duplicate. */
function findResolutions(diff: MutationDiff): Finding[] {
  return diff.listUpdated('rejectedPayments').flatMap(({ previous, next }) => {
    if (previous.resolution || !next.resolution) return [];
    const money = { amountPaise: calculateUnrecordedPaise(previous), date: previous.paidOn };
    const { outcome } = next.resolution;
    return [createFinding('rejectedPaymentResolution', next, money, { outcome })];
  });
}

export const PAYMENT_RULES: ReviewRule[] = [
  findVoids,
  findRefunds,
  findEarlierDates,
  findResolutions,
];
