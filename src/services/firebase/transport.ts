import type { CallableName, DocumentQuery } from '../../domain';
import type { DocumentListener, Unsubscribe } from '../interfaces';

export type FunctionName = CallableName | 'syncMutations' | 'exchangeSeats';

/** The calls that the app makes to Firestore and Cloud Functions. No read uses a cache. */
export interface Transport {
  callFunction<Response>(name: FunctionName, request: object): Promise<Response>;
  getDocument<Document>(path: string): Promise<Document | null>;
  queryDocuments<Document>(query: DocumentQuery): Promise<Document[]>;
  countDocuments(query: DocumentQuery): Promise<number>;
  watchDocument<Document>(path: string, listener: DocumentListener<Document>): Unsubscribe;
  /** Offline, the promise stays pending until the connection returns. */
  mergeDocument(path: string, fields: object): Promise<void>;
  /** Offline, the promise stays pending until the connection returns. */
  deleteDocument(path: string): Promise<void>;
}
