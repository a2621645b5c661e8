import type { Mutation } from '../../../src/domain';
import { buildReviewMutations } from '../../../src/domain/review';
import type { UserContext, WeightedGenerator } from './userContext';

function generateTick({ random, view }: UserContext): Mutation | undefined {
  const item = random.pickItem(view.listRecords('reviewItems'));
  return item && buildReviewMutations([item.id], item.reviewedOn === null)[0];
}

export const REVIEW_GENERATORS: WeightedGenerator[] = [[1, generateTick]];
