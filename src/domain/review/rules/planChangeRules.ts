import type { Membership } from '../../memberships/records';
import { readSaleTerms } from '../../memberships/saleChecks';
import { countBilledDays } from '../../pauses/pausedDays';
import { quoteChangedDays } from '../../pauses/planChangeDraft';
import { hasSameShifts } from '../../plans/shifts';
import { createFinding, findDecrease, type MutationDiff, type ReviewRule } from '../mutationDiff';
import type { Finding } from '../records';

/** A change from a date states what it billed for the remaining days. */
async function findLowDifference(diff: MutationDiff, previous: Membership, next: Membership) {
  const plan = await diff.recordReader.getRecord('plans', next.planId);
  if (!plan || !next.billedRate) return [];
  const { feePaise, dayCount } = next.billedRate;
  const wholeMembership = { ...next, startDate: previous.startDate };
  const terms = await readSaleTerms(diff.recordReader, wholeMembership, plan);
  return findDecrease('feeBelowPlan', next, quoteChangedDays(terms, previous, dayCount), feePaise);
}

/** What its plan asks for all the billed days of `membership`, without an agreed price. */
async function readPricePaise({ recordReader }: MutationDiff, membership: Membership) {
  const plan = await recordReader.getRecord('plans', membership.planId);
  if (!plan) return 0;
  const terms = { ...(await readSaleTerms(recordReader, membership, plan)), agreedPrice: null };
  return quoteChangedDays(terms, membership, countBilledDays(membership));
}

/** An edit or a move changes the whole membership, so its invoice should rise by the difference. */
async function findUnbilledUpgrade(diff: MutationDiff, previous: Membership, next: Membership) {
  const [previousPaise, nextPaise] = await Promise.all([
    readPricePaise(diff, previous),
    readPricePaise(diff, next),
  ]);
  const addedPaise = diff
    .listUpdated('invoices')
    .reduce((sum, invoice) => sum + invoice.next.amountPaise - invoice.previous.amountPaise, 0);
  if (nextPaise <= previousPaise + Math.max(0, addedPaise)) return [];
  const prices = [{ amountPaise: previousPaise }, { amountPaise: nextPaise }] as const;
  return [createFinding('unbilledUpgrade', next, ...prices)];
}

async function findUnderbilledChanges(diff: MutationDiff): Promise<Finding[]> {
  const findings = diff.listUpdated('memberships').map(async ({ previous, next: updated }) => {
    const laterDays = diff
      .listCreated('memberships')
      .find(({ changedFromId }) => changedFromId === previous.id);
    const next = laterDays ?? updated;
    if (next.planId === previous.planId && hasSameShifts(next.shiftIds, previous.shiftIds))
      return [];
    return next.lastChange?.action === 'planChange'
      ? findLowDifference(diff, previous, next)
      : findUnbilledUpgrade(diff, previous, next);
  });
  return (await Promise.all(findings)).flat();
}

export const PLAN_CHANGE_RULES: ReviewRule[] = [findUnderbilledChanges];
