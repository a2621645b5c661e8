import { isUnreleased, type Mutation } from '../../../src/domain';
import { generateRenewalOf } from './memberships';
import { generateDeparture } from './students';
import type { UserContext } from './userContext';

/** Renews one student, or marks them as left. Every phone picks the same one, so that they conflict. */
export function generateRenewalOrDeparture(context: UserContext): Mutation | undefined {
  const { random, view } = context;
  const [membership] = view
    .listRecords('memberships')
    .filter((candidate) => isUnreleased(candidate) && candidate.sequenceNumber !== null)
    .sort(
      (first, second) =>
        first.studentId.localeCompare(second.studentId) ||
        second.endDate.localeCompare(first.endDate),
    );
  if (!membership) return undefined;
  return random.nextBoolean()
    ? generateRenewalOf(context, membership)
    : generateDeparture(context, membership.studentId);
}
