import {
  createLibraryCollectionQuery,
  getLibraryPath,
  getMemberPath,
  type Invite,
  type Library,
  type Member,
} from '../../../src/domain';
import { acquireLock } from '../database/acquireLock';
import type { Database, Transaction } from '../database/database';
import { stampChanges, writeChanges } from '../mutations/libraryChanges';

/**
 * `transaction` must have read the library. Nobody can then be added before it commits: a new
 * invite takes the same lock, and a new member writes the library.
 */
export async function lockTeam(database: Database, transaction: Transaction, libraryId: string) {
  await acquireLock(transaction, `${getLibraryPath(libraryId)}/locks/team`);
  return readTeam(database, libraryId);
}

export async function readTeam(database: Database, libraryId: string) {
  const [members, invites] = await Promise.all([
    database.queryDocuments<Member>(createLibraryCollectionQuery(libraryId, 'members')),
    database.queryDocuments<Invite>(createLibraryCollectionQuery(libraryId, 'invites')),
  ]);
  return { members, invites };
}

/** Stores `member`, and their name in the library's `staffNames`. */
export function writeMember(transaction: Transaction, library: Library, member: Member): void {
  transaction.setDocument(getMemberPath(library.id, member.userId), member);
  const staffNames = { ...library.staffNames, [member.userId]: member.displayName };
  // This raises the `sequenceNumber`, because a phone stores the library only when that changes.
  writeChanges(transaction, stampChanges({ ...library, staffNames }, []));
}
