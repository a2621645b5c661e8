import { calculateExpectedCash } from '../../closings/records';
import { findDecrease, type MutationDiff, type ReviewRule } from '../mutationDiff';
import type { Finding } from '../records';

function findShortClosings(diff: MutationDiff): Finding[] {
  return diff
    .listCreated('closings')
    .flatMap((closing) =>
      findDecrease('shortClosing', closing, calculateExpectedCash(closing), closing.countedPaise),
    );
}

export const CLOSING_RULES: ReviewRule[] = [findShortClosings];
