import type { DocumentQuery } from '../../../src/domain';

/** The caller states the document type: only the server writes the documents that it reads. */
interface DocumentReader {
  getDocument<Document>(path: string): Promise<Document | null>;
  queryDocuments<Document>(query: DocumentQuery): Promise<Document[]>;
}

/** Every read must come before the first write. A document is read once, then served from memory. */
export interface Transaction extends DocumentReader {
  setDocument(path: string, document: object): void;
  deleteDocument(path: string): void;
}

export interface Database extends DocumentReader {
  /** Commits all of the writes or none. Under contention, `operation` runs more than once. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Deletes a document and its subcollections. It is not atomic, and is safe to repeat. */
  deleteRecursively(path: string): Promise<void>;
}
