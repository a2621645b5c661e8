import {
  createLibraryCollectionQuery,
  getLibraryPath,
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
  const [members, invites] = await Promise.all([
    database.queryDocuments<Member>(createLibraryCollectionQuery(libraryId, 'members')),
    database.queryDocuments<Invite>(createLibraryCollectionQuery(libraryId, 'invites')),
  ]);
  return { members, invites };
}

/** Raises the `sequenceNumber` too, because a phone stores the library only when that moves. */
export function writeStaffNames(
  transaction: Transaction,
  library: Library,
  staffNames: Library['staffNames'],
): void {
  writeChanges(transaction, stampChanges({ ...library, staffNames }, []));
}
