import {
  createUserMembersQuery,
  getLibraryPath,
  getMemberPath,
  getUserPath,
  hasAccess,
  rejectWith,
  type Library,
  type Member,
  type Rejected,
} from '../../../src/domain';
import type { Database, Transaction } from '../database/database';
import type { Caller, ServerContext } from '../serverContext';

/** Creating a library writes this document, and deleting one removes it. */
export function getOwnedLibrariesLockPath(ownerId: string): string {
  return `${getUserPath(ownerId)}/locks/ownedLibraries`;
}

export async function listOwnerMembers(database: Database, userId: string): Promise<Member[]> {
  const members = await database.queryDocuments<Member>(createUserMembersQuery(userId));
  return members.filter((member) => member.role === 'owner');
}

/** Runs `operation` in the transaction that finds the caller to be the library's owner. */
export function runAsOwner(
  server: ServerContext,
  caller: Caller,
  libraryId: string,
  operation: (transaction: Transaction, library: Library) => Promise<Rejected | void>,
): Promise<{ isAccepted: true } | Rejected> {
  return server.database.runTransaction(async (transaction) => {
    const [library, member] = await Promise.all([
      transaction.getDocument<Library>(getLibraryPath(libraryId)),
      transaction.getDocument<Member>(getMemberPath(libraryId, caller.userId)),
    ]);
    if (!library) return rejectWith({ code: 'libraryDeleted' });
    if (member?.status !== 'active') return rejectWith({ code: 'notMember' });
    if (!hasAccess(member, 'owner')) {
      return rejectWith({ code: 'permissionDenied', requirement: 'owner' });
    }
    return (await operation(transaction, library)) ?? { isAccepted: true };
  });
}
