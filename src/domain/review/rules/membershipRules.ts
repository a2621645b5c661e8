import { countPeriodDays, type Period } from '../../common/dates';
import type { Membership } from '../../memberships/records';
import { createFinding, type MutationDiff, type ReviewRule } from '../mutationDiff';
import type { Finding, FindingValue } from '../records';

function toPeriodValue({ startDate, endDate }: Period): FindingValue {
  return { period: { startDate, endDate } };
}

function listNewPauses(previous: Membership, { pauses = [] }: Membership) {
  return pauses.filter((pause) => !previous.pauses?.some(({ id }) => id === pause.id));
}

/** A pause moves later renewals too. It is one finding, with the last day before and after. */
function findPause(diff: MutationDiff): Finding | null {
  const versions = diff
    .listUpdated('memberships')
    .sort((first, second) => (first.next.endDate < second.next.endDate ? -1 : 1));
  const pauses = versions.flatMap(({ previous, next }) => listNewPauses(previous, next));
  const [firstPause, lastPause, last] = [pauses[0], pauses.at(-1), versions.at(-1)];
  if (!firstPause || !lastPause || !last) return null;
  const period = { startDate: firstPause.startDate, endDate: lastPause.endDate };
  const { previous, next } = last;
  return createFinding('pause', next, { date: previous.endDate }, { date: next.endDate, period });
}

/** Moving both dates earlier, as an early return does to a renewal, gives nothing away. */
function hasAddedDays(previous: Period, next: Period): boolean {
  return next.endDate > previous.endDate || countPeriodDays(next) > countPeriodDays(previous);
}

function findAddedDays(diff: MutationDiff): Finding[] {
  const pause = findPause(diff);
  if (pause) return [pause];
  return diff
    .listUpdated('memberships')
    .filter(({ previous, next }) => hasAddedDays(previous, next))
    .map(({ previous, next }) =>
      createFinding('addedDays', next, toPeriodValue(previous), toPeriodValue(next)),
    );
}

export const MEMBERSHIP_RULES: ReviewRule[] = [findAddedDays];
