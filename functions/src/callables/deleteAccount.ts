import {
  createUserMembersQuery,
  getEntitlementPath,
  getLibraryPath,
  getMemberPath,
  getUserPath,
  rejectWith,
  type CallableResponse,
  type Library,
  type Member,
} from '../../../src/domain';
import type { Transaction } from '../database/database';
import { writeTeamActivity } from '../mutations/teamActivity';
import type { Caller, ServerContext } from '../serverContext';
import { writeAccountDeletion } from './accountDeletions';
import { startLibraryDeletion } from './deleteLibrary';

const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;

/** Deletes an owner's library. A manager's name stays in `staffNames`, for what they recorded. */
async function removeMember(
  server: ServerContext,
  transaction: Transaction,
  member: Member,
): Promise<void> {
  const { libraryId, userId } = member;
  const library = await transaction.getDocument<Library>(getLibraryPath(libraryId));
  if (!library) return;
  if (member.role === 'owner') return startLibraryDeletion(server.database, transaction, library);
  transaction.deleteDocument(getMemberPath(libraryId, userId));
  if (member.status !== 'active') return;
  writeTeamActivity(server, transaction, {
    libraryId,
    userId,
    type: 'leaveLibrary',
    details: { managerId: userId },
  });
}

/** The Auth user goes last, so that after a failure the user can sign in and repeat the call. */
export async function deleteAccount(
  server: ServerContext,
  { userId, signedInAtMs }: Caller,
): Promise<CallableResponse<'deleteAccount'>> {
  if (server.getNowMs() - signedInAtMs > MAX_SIGN_IN_AGE_MS) {
    return rejectWith({ code: 'recentSignInRequired' });
  }
  const { database } = server;
  await database.runTransaction(async (transaction) =>
    writeAccountDeletion(transaction, { userId, deletedAtMs: server.getNowMs() }),
  );
  for (const member of await database.queryDocuments<Member>(createUserMembersQuery(userId))) {
    await database.runTransaction((transaction) => removeMember(server, transaction, member));
  }
  await database.deleteRecursively(getUserPath(userId));
  await database.deleteRecursively(getEntitlementPath(userId));
  await server.deleteAuthUser(userId);
  return { isAccepted: true };
}
