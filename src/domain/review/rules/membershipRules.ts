import type { Period } from '../../common/dates';
import { createFinding, type MutationDiff, type ReviewRule } from '../mutationDiff';
import type { Finding, FindingValue } from '../records';

function toPeriodValue({ startDate, endDate }: Period): FindingValue {
  return { period: { startDate, endDate } };
}

function findAddedDays(diff: MutationDiff): Finding[] {
  return diff
    .listUpdated('memberships')
    .filter(
      ({ previous, next }) =>
        next.endDate > previous.endDate || next.startDate < previous.startDate,
    )
    .map(({ previous, next }) =>
      createFinding('addedDays', next, toPeriodValue(previous), toPeriodValue(next)),
    );
}

export const MEMBERSHIP_RULES: ReviewRule[] = [findAddedDays];
