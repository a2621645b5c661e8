import {
  getMemberPath,
  isStaffNameTaken,
  normalizePermissions,
  rejectWith,
  type CallableRequest,
  type CallableResponse,
  type Member,
} from '../../../src/domain';
import { writeTeamActivity } from '../mutations/teamActivity';
import type { Caller, ServerContext } from '../serverContext';
import { listOwnerMembers, runAsOwner } from './ownerAccess';
import { lockTeam, writeMember } from './team';

export function updateManager(
  server: ServerContext,
  caller: Caller,
  { libraryId, userId, ...changes }: CallableRequest<'updateManager'>,
) {
  const memberPath = getMemberPath(libraryId, userId);
  return runAsOwner(server, caller, libraryId, async (transaction, library) => {
    const previous = await transaction.getDocument<Member>(memberPath);
    if (previous?.role !== 'manager' || previous.status !== 'active') {
      return rejectWith({ code: 'managerNotFound' });
    }
    const member: Member = {
      ...previous,
      displayName: changes.displayName ?? previous.displayName,
      permissions: changes.permissions
        ? normalizePermissions(changes.permissions)
        : previous.permissions,
    };
    if (member.displayName === previous.displayName) {
      transaction.setDocument(memberPath, member);
    } else {
      const { invites } = await lockTeam(server.database, transaction, libraryId);
      if (isStaffNameTaken(library, invites, member)) return rejectWith({ code: 'staffNameTaken' });
      writeMember(transaction, library, member);
      writeTeamActivity(server, transaction, {
        libraryId,
        userId: caller.userId,
        type: 'renameManager',
        details: { managerId: userId, managerName: previous.displayName },
      });
    }
    if (member.permissions.join() === previous.permissions.join()) return;
    writeTeamActivity(server, transaction, {
      libraryId,
      userId: caller.userId,
      type: 'updateManagerPermissions',
      details: {
        managerId: userId,
        previousPermissions: previous.permissions,
        permissions: member.permissions,
      },
    });
  });
}

export function revokeManager(
  server: ServerContext,
  caller: Caller,
  { libraryId, userId }: CallableRequest<'revokeManager'>,
) {
  const memberPath = getMemberPath(libraryId, userId);
  return runAsOwner(server, caller, libraryId, async (transaction) => {
    const member = await transaction.getDocument<Member>(memberPath);
    if (member?.role !== 'manager') return rejectWith({ code: 'managerNotFound' });
    if (member.status !== 'active') return;
    transaction.setDocument(memberPath, { ...member, status: 'revoked' });
    writeTeamActivity(server, transaction, {
      libraryId,
      userId: caller.userId,
      type: 'revokeManager',
      details: { managerId: userId },
    });
  });
}

/** A manager ends their own access. What they recorded stays, under their name. */
export function leaveLibrary(
  server: ServerContext,
  { userId }: Caller,
  { libraryId }: CallableRequest<'leaveLibrary'>,
): Promise<CallableResponse<'leaveLibrary'>> {
  const memberPath = getMemberPath(libraryId, userId);
  return server.database.runTransaction(async (transaction) => {
    const member = await transaction.getDocument<Member>(memberPath);
    if (member?.status !== 'active') return { isAccepted: true };
    if (member.role === 'owner') return rejectWith({ code: 'ownerCannotLeave' });
    const formerMember: Member = { ...member, status: 'revoked', hasLeft: true };
    transaction.setDocument(memberPath, formerMember);
    writeTeamActivity(server, transaction, {
      libraryId,
      userId,
      type: 'leaveLibrary',
      details: { managerId: userId },
    });
    return { isAccepted: true };
  });
}

/** Changes the caller's name in each library that they own, up to the first where it is taken. */
export async function renameOwner(
  server: ServerContext,
  caller: Caller,
  { displayName }: CallableRequest<'renameOwner'>,
): Promise<CallableResponse<'renameOwner'>> {
  for (const { libraryId } of await listOwnerMembers(server.database, caller.userId)) {
    const response = await runAsOwner(server, caller, libraryId, async (transaction, library) => {
      const previous = await transaction.getDocument<Member>(
        getMemberPath(libraryId, caller.userId),
      );
      if (!previous || previous.displayName === displayName) return;
      const owner = { ...previous, displayName };
      const { invites } = await lockTeam(server.database, transaction, libraryId);
      if (isStaffNameTaken(library, invites, owner)) return rejectWith({ code: 'staffNameTaken' });
      writeMember(transaction, library, owner);
    });
    if (!response.isAccepted) return response;
  }
  return { isAccepted: true };
}
