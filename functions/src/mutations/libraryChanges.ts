import {
  getLibraryDocumentPath,
  getLibraryPath,
  PROTOCOL_VERSION,
  type Library,
  type RecordChange,
} from '../../../src/domain';
import type { Transaction } from '../database/database';

/** A library and the records that changed with it. They are stored in one transaction. */
export interface StampedChanges {
  library: Library;
  changes: RecordChange[];
}

function assignReceiptNo(library: Library): number {
  const receiptNo = library.nextReceiptNo;
  library.nextReceiptNo += 1;
  return receiptNo;
}

/** Puts the library's next `sequenceNumber` on `changes`, and a receipt number on new invoices. */
export function stampChanges(previous: Library, changes: readonly RecordChange[]): StampedChanges {
  const sequenceNumber = previous.sequenceNumber + 1;
  const library: Library = {
    ...previous,
    dataVersion: PROTOCOL_VERSION,
    sequenceNumber,
    collectionSequenceNumbers: { ...previous.collectionSequenceNumbers },
  };
  const stampedChanges: RecordChange[] = [];
  for (const { collectionName, record, isNew } of changes) {
    const isNewInvoice = collectionName === 'invoices' && isNew;
    const stampedRecord = {
      ...record,
      ...(isNewInvoice && { receiptNo: assignReceiptNo(library) }),
      sequenceNumber,
    };
    stampedChanges.push({ collectionName, record: stampedRecord } as RecordChange);
    library.collectionSequenceNumbers[collectionName] = sequenceNumber;
  }
  return { library, changes: stampedChanges };
}

export function writeChanges(transaction: Transaction, { library, changes }: StampedChanges): void {
  for (const { collectionName, record } of changes) {
    transaction.setDocument(getLibraryDocumentPath(library.id, collectionName, record.id), record);
  }
  transaction.setDocument(getLibraryPath(library.id), library);
}
