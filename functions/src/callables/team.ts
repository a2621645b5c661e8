import {
  createLibraryCollectionQuery,
  type Invite,
  type Library,
  type Member,
} from '../../../src/domain';
import type { Transaction } from '../database/database';
import { stampChanges, writeChanges } from '../mutations/libraryChanges';

export async function readTeam(transaction: Transaction, libraryId: string) {
  const [members, invites] = await Promise.all([
    transaction.queryDocuments<Member>(createLibraryCollectionQuery(libraryId, 'members')),
    transaction.queryDocuments<Invite>(createLibraryCollectionQuery(libraryId, 'invites')),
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
