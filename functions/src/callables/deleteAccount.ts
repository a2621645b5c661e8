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
import type { Database, Transaction } from '../database/database';
import type { Caller, ServerContext } from '../serverContext';
import { purgeDeletedLibraries, removeLibraryAccess } from './deleteLibrary';
import { writeStaffNames } from './team';

const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;

async function leaveLibrary(
  database: Database,
  transaction: Transaction,
  member: Member,
): Promise<void> {
  const { libraryId, userId } = member;
  const library = await transaction.getDocument<Library>(getLibraryPath(libraryId));
  if (!library) return;
  if (member.role === 'owner') return removeLibraryAccess(database, transaction, library);

  const staffNames = { ...library.staffNames };
  delete staffNames[userId];
  writeStaffNames(transaction, library, staffNames);
  transaction.deleteDocument(getMemberPath(libraryId, userId));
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
  for (const member of await database.queryDocuments<Member>(createUserMembersQuery(userId))) {
    await database.runTransaction((transaction) => leaveLibrary(database, transaction, member));
  }
  await purgeDeletedLibraries(server, userId);
  await database.deleteRecursively(getUserPath(userId));
  await database.deleteRecursively(getEntitlementPath(userId));
  await server.deleteAuthUser(userId);
  return { isAccepted: true };
}
