import {
  createEqualityFilter,
  getLibraryDocumentPath,
  getLibraryPath,
  getMemberPath,
  LIMITS,
  PERMISSIONS,
  rejectWith,
  type CallableRequest,
  type CallableResponse,
  type Invite,
  type Library,
  type Member,
  type Permission,
} from '../../../src/domain';
import type { Transaction } from '../database/database';
import { getCallerName, type Caller, type ServerContext } from '../serverContext';
import { runAsOwner } from './ownerAccess';
import { lockTeam, writeStaffNames } from './team';

/** Removes duplicates and fixes the order. */
function normalizePermissions(permissions: readonly Permission[]): Permission[] {
  return PERMISSIONS.filter((permission) => permissions.includes(permission));
}

function getInvitePath({ libraryId, id }: Invite): string {
  return getLibraryDocumentPath(libraryId, 'invites', id);
}

/** Inviting an address again replaces its invite. */
export function inviteManager(
  server: ServerContext,
  caller: Caller,
  { libraryId, email, permissions }: CallableRequest<'inviteManager'>,
) {
  return runAsOwner(server, caller, libraryId, async (transaction) => {
    const { members, invites } = await lockTeam(server.database, transaction, libraryId);
    const activeMembers = members.filter((member) => member.status === 'active');
    if (activeMembers.some((member) => member.email === email)) {
      return rejectWith({ code: 'alreadyMember' });
    }
    const storedInvite = invites.find((invite) => invite.email === email);
    const managerCount = activeMembers.filter((member) => member.role === 'manager').length;
    if (!storedInvite && managerCount + invites.length >= LIMITS.managerCount) {
      return rejectWith({ code: 'limitReached', limitName: 'managerCount' });
    }
    const invite: Invite = {
      id: storedInvite?.id ?? server.generateId(),
      libraryId,
      email,
      permissions: normalizePermissions(permissions),
      invitedAtMs: server.getNowMs(),
    };
    transaction.setDocument(getInvitePath(invite), invite);
  });
}

export function cancelInvite(
  server: ServerContext,
  caller: Caller,
  { libraryId, email }: CallableRequest<'cancelInvite'>,
) {
  return runAsOwner(server, caller, libraryId, async (transaction) => {
    const { members, invites } = await lockTeam(server.database, transaction, libraryId);
    const invite = invites.find((candidate) => candidate.email === email);
    if (invite) return transaction.deleteDocument(getInvitePath(invite));
    // The owner must learn that the invitee got in first.
    if (members.some((member) => member.email === email && member.status === 'active')) {
      return rejectWith({ code: 'alreadyMember' });
    }
  });
}

/** Resolves with `false` when the invite has been cancelled or the caller is already a member. */
async function acceptInvite(
  transaction: Transaction,
  caller: Caller,
  listedInvite: Invite,
): Promise<boolean> {
  const { libraryId } = listedInvite;
  const memberPath = getMemberPath(libraryId, caller.userId);
  const [invite, library, storedMember] = await Promise.all([
    transaction.getDocument<Invite>(getInvitePath(listedInvite)),
    transaction.getDocument<Library>(getLibraryPath(libraryId)),
    transaction.getDocument<Member>(memberPath),
  ]);
  if (!invite || !library) return false;
  transaction.deleteDocument(getInvitePath(invite));
  if (storedMember?.status === 'active') return false;

  const member: Member = {
    libraryId,
    libraryName: library.name,
    userId: caller.userId,
    displayName: getCallerName(caller),
    email: caller.email,
    role: 'manager',
    permissions: invite.permissions,
    status: 'active',
  };
  transaction.setDocument(memberPath, member);
  writeStaffNames(transaction, library, {
    ...library.staffNames,
    [member.userId]: member.displayName,
  });
  return true;
}

export async function acceptInvites(
  { database }: ServerContext,
  caller: Caller,
): Promise<CallableResponse<'acceptInvites'>> {
  // Anyone can register an address. Only its holder can verify it.
  if (!caller.isEmailVerified) return rejectWith({ code: 'emailNotVerified' });
  const invites = await database.queryDocuments<Invite>({
    collectionPath: 'invites',
    isCollectionGroup: true,
    filters: [createEqualityFilter('email', caller.email)],
  });
  const libraryIds: string[] = [];
  for (const invite of invites) {
    const hasJoined = await database.runTransaction((transaction) =>
      acceptInvite(transaction, caller, invite),
    );
    if (hasJoined) libraryIds.push(invite.libraryId);
  }
  return { isAccepted: true, libraryIds };
}

export function updateManagerPermissions(
  server: ServerContext,
  caller: Caller,
  { libraryId, userId, permissions }: CallableRequest<'updateManagerPermissions'>,
) {
  const memberPath = getMemberPath(libraryId, userId);
  return runAsOwner(server, caller, libraryId, async (transaction) => {
    const member = await transaction.getDocument<Member>(memberPath);
    if (member?.role !== 'manager' || member.status !== 'active') {
      return rejectWith({ code: 'managerNotFound' });
    }
    transaction.setDocument(memberPath, {
      ...member,
      permissions: normalizePermissions(permissions),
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
    transaction.setDocument(memberPath, { ...member, status: 'revoked' });
  });
}
