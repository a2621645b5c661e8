import {
  createLibraryCollectionQuery,
  getLibraryDocumentPath,
  getLibraryPath,
  getMemberPath,
  type Accepted,
  type Library,
  type Member,
  type RecordChange,
} from '../../../src/domain';
import type { Transaction } from '../database/database';

/** Takes the library's next receipt number. The transaction that stores the invoice stores both. */
function assignReceiptNo(library: Library): number {
  const receiptNo = library.nextReceiptNo;
  library.nextReceiptNo += 1;
  return receiptNo;
}

/** Stores `changes` and the library under its next `sequenceNumber`, which it returns. */
export function writeLibraryChanges(
  transaction: Transaction,
  library: Library,
  changes: readonly RecordChange[],
): number {
  const sequenceNumber = library.sequenceNumber + 1;
  const nextLibrary: Library = {
    ...library,
    sequenceNumber,
    collectionSequenceNumbers: { ...library.collectionSequenceNumbers },
  };
  for (const { collectionName, record, isNew } of changes) {
    const isNewInvoice = collectionName === 'invoices' && isNew;
    transaction.setDocument(getLibraryDocumentPath(library.id, collectionName, record.id), {
      ...record,
      ...(isNewInvoice && { receiptNo: assignReceiptNo(nextLibrary) }),
      sequenceNumber,
    });
    nextLibrary.collectionSequenceNumbers[collectionName] = sequenceNumber;
  }
  transaction.setDocument(getLibraryPath(library.id), nextLibrary);
  return sequenceNumber;
}

async function copyNameToMembers(transaction: Transaction, library: Library): Promise<void> {
  const members = await transaction.queryDocuments<Member>(
    createLibraryCollectionQuery(library.id, 'members'),
  );
  for (const member of members.filter(({ status }) => status === 'active')) {
    transaction.setDocument(getMemberPath(library.id, member.userId), {
      ...member,
      libraryName: library.name,
    });
  }
}

/** Stores an accepted mutation's changes, and resolves with their `sequenceNumber`. */
export async function writeOutcome(
  transaction: Transaction,
  library: Library,
  outcome: Accepted,
): Promise<number> {
  const changedLibrary = { ...library, ...outcome.libraryChanges };
  if (changedLibrary.name !== library.name) await copyNameToMembers(transaction, changedLibrary);
  return writeLibraryChanges(transaction, changedLibrary, outcome.changes);
}
