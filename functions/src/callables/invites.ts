import {
  createEqualityFilter,
  getLibraryDocumentPath,
  getLibraryPath,
  isStaffNameTaken,
  LIMITS,
  normalizePermissions,
  rejectWith,
  type CallableRequest,
  type CallableResponse,
  type Invite,
  type Library,
  type Member,
  type ReceivedInvite,
  type Rejected,
} from '../../../src/domain';
import type { Database, Transaction } from '../database/database';
import { writeTeamActivity } from '../mutations/teamActivity';
import { getCallerName, type Caller, type ServerContext } from '../serverContext';
import { isAccountDeleted } from './accountDeletions';
import { runAsOwner } from './ownerAccess';
import { lockTeam, readTeam, writeMember } from './team';

/** Anyone can invite any address, so the invitee's list is bounded. */
const MAX_LISTED_INVITE_COUNT = 50;

function getInvitePath({ libraryId, id }: Invite): string {
  return getLibraryDocumentPath(libraryId, 'invites', id);
}

/** Inviting an address again replaces its invite. */
export function inviteManager(
  server: ServerContext,
  caller: Caller,
  { libraryId, email, displayName, permissions }: CallableRequest<'inviteManager'>,
) {
  return runAsOwner(server, caller, libraryId, async (transaction, library) => {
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
    const userId = members.find((member) => member.email === email)?.userId;
    if (isStaffNameTaken(library, invites, { userId, email, displayName })) {
      return rejectWith({ code: 'staffNameTaken' });
    }
    const invite: Invite = {
      id: storedInvite?.id ?? server.generateId(),
      libraryId,
      email,
      displayName,
      permissions: normalizePermissions(permissions),
      invitedAtMs: server.getNowMs(),
    };
    const isRepeated =
      storedInvite?.displayName === displayName &&
      storedInvite.permissions.join() === invite.permissions.join();
    if (isRepeated) return;
    transaction.setDocument(getInvitePath(invite), invite);
    writeTeamActivity(server, transaction, {
      libraryId,
      userId: caller.userId,
      type: 'inviteManager',
      details: { managerName: displayName, permissions: invite.permissions },
    });
  });
}

export function cancelInvite(
  server: ServerContext,
  caller: Caller,
  { libraryId, email }: CallableRequest<'cancelInvite'>,
) {
  return runAsOwner(server, caller, libraryId, async (transaction) => {
    const { members, invites } = await lockTeam(server.database, transaction, libraryId);
    // The owner must learn that the invitee has already accepted.
    if (members.some((member) => member.email === email && member.status === 'active')) {
      return rejectWith({ code: 'alreadyMember' });
    }
    const invite = invites.find((candidate) => candidate.email === email);
    if (!invite) return;
    transaction.deleteDocument(getInvitePath(invite));
    writeTeamActivity(server, transaction, {
      libraryId,
      userId: caller.userId,
      type: 'cancelInvite',
      details: { managerName: invite.displayName },
    });
  });
}

async function toReceivedInvites(database: Database, invite: Invite): Promise<ReceivedInvite[]> {
  const { libraryId, permissions } = invite;
  const library = await database.getDocument<Library>(getLibraryPath(libraryId));
  if (!library) return [];
  const ownerName = library.staffNames[library.ownerId] ?? '';
  return [{ libraryId, libraryName: library.name, ownerName, permissions }];
}

export async function listInvites(
  { database }: ServerContext,
  caller: Caller,
): Promise<CallableResponse<'listInvites'>> {
  if (await isAccountDeleted(database, caller)) return rejectWith({ code: 'accountDeleted' });
  // Anyone can register an address. Only its holder can verify it.
  if (!caller.isEmailVerified) return rejectWith({ code: 'emailNotVerified' });
  const invites = await database.queryDocuments<Invite>({
    collectionPath: 'invites',
    isCollectionGroup: true,
    filters: [createEqualityFilter('email', caller.email)],
    limit: MAX_LISTED_INVITE_COUNT,
  });
  const received = await Promise.all(invites.map((invite) => toReceivedInvites(database, invite)));
  return { isAccepted: true, invites: received.flat() };
}

interface InviteeState {
  library: Library;
  /** All of the library's invites. */
  invites: Invite[];
  invite: Invite | undefined;
  member: Member | undefined;
}

/** Runs `operation` in the transaction that reads the caller's invite and member record. */
function runAsInvitee<Response>(
  { database }: ServerContext,
  caller: Caller,
  libraryId: string,
  operation: (transaction: Transaction, state: InviteeState) => Response | Rejected,
): Promise<Response | Rejected> {
  return database.runTransaction(async (transaction) => {
    if (!caller.isEmailVerified) return rejectWith({ code: 'emailNotVerified' });
    const [library, isDeleted] = await Promise.all([
      transaction.getDocument<Library>(getLibraryPath(libraryId)),
      isAccountDeleted(transaction, caller),
    ]);
    if (isDeleted) return rejectWith({ code: 'accountDeleted' });
    if (!library) return rejectWith({ code: 'inviteNotFound' });
    const { members, invites } = await readTeam(database, libraryId);
    const listedInvite = invites.find(({ email }) => email === caller.email);
    // Reading the invite in the transaction orders this call with a cancellation or an edit.
    const invite =
      listedInvite && (await transaction.getDocument<Invite>(getInvitePath(listedInvite)));
    const member = members.find(({ userId }) => userId === caller.userId);
    return operation(transaction, { library, invites, invite: invite ?? undefined, member });
  });
}

/** An invite of release 1.0 has no name. The address stands in for one that is taken. */
function getInviteeName(caller: Caller, { library, invites, invite }: InviteeState): string {
  if (invite?.displayName) return invite.displayName;
  const displayName = getCallerName(caller);
  const isTaken = isStaffNameTaken(library, invites, { ...caller, displayName });
  return isTaken ? caller.email : displayName;
}

export function acceptInvite(
  server: ServerContext,
  caller: Caller,
  { libraryId }: CallableRequest<'acceptInvite'>,
): Promise<CallableResponse<'acceptInvite'>> {
  return runAsInvitee(server, caller, libraryId, (transaction, state) => {
    const { library, invite } = state;
    if (invite) transaction.deleteDocument(getInvitePath(invite));
    if (state.member?.status === 'active') return { isAccepted: true, member: state.member };
    if (!invite) return rejectWith({ code: 'inviteNotFound' });

    const member: Member = {
      libraryId,
      libraryName: library.name,
      userId: caller.userId,
      displayName: getInviteeName(caller, state),
      email: caller.email,
      role: 'manager',
      permissions: invite.permissions,
      status: 'active',
    };
    writeMember(transaction, library, member);
    writeTeamActivity(server, transaction, {
      libraryId,
      userId: caller.userId,
      type: 'acceptInvite',
      details: { managerId: caller.userId },
    });
    return { isAccepted: true, member };
  });
}

export function declineInvite(
  server: ServerContext,
  caller: Caller,
  { libraryId }: CallableRequest<'declineInvite'>,
): Promise<CallableResponse<'declineInvite'>> {
  return runAsInvitee(server, caller, libraryId, (transaction, { invite }) => {
    if (!invite) return rejectWith({ code: 'inviteNotFound' });
    transaction.deleteDocument(getInvitePath(invite));
    writeTeamActivity(server, transaction, {
      libraryId,
      userId: caller.userId,
      type: 'declineInvite',
      details: { managerName: invite.displayName },
    });
    return { isAccepted: true };
  });
}
