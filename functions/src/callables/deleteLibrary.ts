import {
  getDeletedLibraryPath,
  getLibraryDocumentPath,
  getLibraryPath,
  getMemberPath,
  normalizeSearchText,
  rejectWith,
  type CallableRequest,
  type CallableResponse,
  type DeletedLibrary,
  type Library,
} from '../../../src/domain';
import type { Database, Transaction } from '../database/database';
import type { Caller, ServerContext } from '../serverContext';
import { getOwnedLibrariesLockPath, runAsOwner } from './ownerAccess';
import { lockTeam } from './team';

// A library is too large to delete in one transaction. One transaction removes all access and
// leaves a `LibraryDeletion`, whose trigger deletes the records in the background, and then it.

const DELETIONS_PATH = 'libraryDeletions';

interface LibraryDeletion {
  libraryId: string;
  ownerId: string;
}

export function getDeletionPath(libraryId: string): string {
  return `${DELETIONS_PATH}/${libraryId}`;
}

export async function startLibraryDeletion(
  database: Database,
  transaction: Transaction,
  { id: libraryId, name: libraryName, ownerId }: Library,
): Promise<void> {
  const { members, invites } = await lockTeam(database, transaction, libraryId);
  const deletedLibrary: DeletedLibrary = { libraryId, libraryName };
  for (const { userId, role, status } of members) {
    transaction.deleteDocument(getMemberPath(libraryId, userId));
    if (role === 'manager' && status === 'active') {
      transaction.setDocument(getDeletedLibraryPath(userId, libraryId), deletedLibrary);
    }
  }
  for (const { id } of invites) {
    transaction.deleteDocument(getLibraryDocumentPath(libraryId, 'invites', id));
  }
  transaction.deleteDocument(getLibraryPath(libraryId));
  transaction.deleteDocument(getOwnedLibrariesLockPath(ownerId));
  const deletion: LibraryDeletion = { libraryId, ownerId };
  transaction.setDocument(getDeletionPath(libraryId), deletion);
}

/** Deletes the records of a deleted library. It is safe to repeat. */
export async function finishLibraryDeletion(
  { database }: ServerContext,
  libraryId: string,
): Promise<void> {
  // A trigger can be delivered again after the deletion has finished and the id is free.
  if (!(await database.getDocument(getDeletionPath(libraryId)))) return;
  await database.deleteRecursively(getLibraryPath(libraryId));
  await database.deleteRecursively(getDeletionPath(libraryId));
}

export async function finishLibraryDeletions(server: ServerContext): Promise<void> {
  const deletions = await server.database.queryDocuments<LibraryDeletion>({
    collectionPath: DELETIONS_PATH,
  });
  for (const { libraryId } of deletions) await finishLibraryDeletion(server, libraryId);
}

export async function deleteLibrary(
  server: ServerContext,
  caller: Caller,
  { libraryId, confirmedName }: CallableRequest<'deleteLibrary'>,
): Promise<CallableResponse<'deleteLibrary'>> {
  const response = await runAsOwner(server, caller, libraryId, async (transaction, library) => {
    if (normalizeSearchText(confirmedName) !== normalizeSearchText(library.name)) {
      return rejectWith({ code: 'libraryNameMismatch' });
    }
    return startLibraryDeletion(server.database, transaction, library);
  });
  const isDeleted = response.isAccepted || response.rejection.code === 'libraryDeleted';
  return isDeleted ? { isAccepted: true } : response;
}
