import { addDaysToDate, isUnreleased } from '../../../src/domain';
import { buildRenewal } from '../../support/mutationBuilders';
import type { UserContext, WeightedGenerator } from './userContext';

export function pickMembership({ random, view }: UserContext) {
  return random.pickItem(view.listRecords('memberships').filter(isUnreleased));
}

function generateRenewal(context: UserContext) {
  const membership = pickMembership(context);
  if (!membership) return undefined;
  const { studentId, planId, seatId, shiftId, endDate } = membership;
  return buildRenewal({ studentId, planId, seatId, shiftId, startDate: addDaysToDate(endDate, 1) });
}

export const MEMBERSHIP_GENERATORS: WeightedGenerator[] = [[2, generateRenewal]];
