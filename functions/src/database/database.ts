import type { DocumentQuery } from '../../../src/domain';

/** The caller states the document type: only the server writes the documents that it reads. */
export interface DocumentReader {
  getDocument<Document>(path: string): Promise<Document | null>;
}

/**
 * Every read must come before the first write. A document is read once, then served from memory.
 *
 * It has no queries, because the emulator locks a queried collection in every library. To depend on
 * a query, first read a document that every change to its result also writes.
 */
export interface Transaction extends DocumentReader {
  setDocument(path: string, document: object): void;
  deleteDocument(path: string): void;
}

export interface Database extends DocumentReader {
  queryDocuments<Document>(query: DocumentQuery): Promise<Document[]>;
  /** Commits all of the writes or none. Under contention, `operation` runs more than once. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Deletes a document and its subcollections. It is not atomic, and is safe to repeat. */
  deleteRecursively(path: string): Promise<void>;
}
