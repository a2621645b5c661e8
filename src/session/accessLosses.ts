import type { Member } from '../domain';
import type { AccessLoss } from './accountFormat';

/** Returns the losses to tell the user of, after their member records became `members`. */
export function updateAccessLosses(
  losses: readonly AccessLoss[],
  previousMembers: readonly Member[],
  members: readonly Member[],
): AccessLoss[] {
  const activeMembers = previousMembers.filter(
    ({ libraryId, status }) =>
      status === 'active' && !losses.some((loss) => loss.libraryId === libraryId),
  );
  return [...losses, ...activeMembers].flatMap(({ libraryId, libraryName }): AccessLoss[] => {
    const member = members.find((candidate) => candidate.libraryId === libraryId);
    if (member?.status === 'active' || member?.hasLeft) return [];
    return [{ libraryId, libraryName, reason: member ? 'revoked' : 'deleted' }];
  });
}
