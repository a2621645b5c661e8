import DataLoader from 'dataloader';
import type {
  DocumentSnapshot,
  Firestore,
  Transaction as FirestoreTransaction,
  Query,
  QuerySnapshot,
} from 'firebase-admin/firestore';

import { addStoredDefaults, type DocumentQuery } from '../../../src/domain';
import type { Database, Transaction } from './database';

/** Every mutation of a library writes its one counter, so several phones at once contend. */
const MAX_TRANSACTION_ATTEMPTS = 10;

function buildQuery(firestore: Firestore, documentQuery: DocumentQuery): Query {
  const { collectionPath, filters = [], orderBy, startAfter, limit } = documentQuery;
  let query: Query = documentQuery.isCollectionGroup
    ? firestore.collectionGroup(collectionPath)
    : firestore.collection(collectionPath);
  for (const { field, operator, value } of filters) query = query.where(field, operator, value);
  for (const field of orderBy?.fields ?? []) query = query.orderBy(field, orderBy?.direction);
  if (startAfter) query = query.startAfter(...startAfter);
  return limit === undefined ? query : query.limit(limit);
}

function readData<Document>(snapshot: DocumentSnapshot): Document {
  return addStoredDefaults(snapshot.ref.parent.id, snapshot.data() as Document);
}

function toDocument<Document>(snapshot: DocumentSnapshot): Document | null {
  return snapshot.exists ? readData<Document>(snapshot) : null;
}

function toDocuments<Document>(snapshot: QuerySnapshot): Document[] {
  return snapshot.docs.map((document) => readData<Document>(document));
}

function createTransaction(firestore: Firestore, transaction: FirestoreTransaction): Transaction {
  // Documents that are requested together share one round trip, and none is read twice.
  const snapshotLoader = new DataLoader((paths: readonly string[]) =>
    transaction.getAll(...paths.map((path) => firestore.doc(path))),
  );
  return {
    getDocument: async (path) => toDocument(await snapshotLoader.load(path)),
    // Firestore's methods return the transaction, which must never become a function's response.
    setDocument(path, document) {
      transaction.set(firestore.doc(path), document);
    },
    deleteDocument(path) {
      transaction.delete(firestore.doc(path));
    },
  };
}

export function createFirestoreDatabase(firestore: Firestore): Database {
  return {
    getDocument: async (path) => toDocument(await firestore.doc(path).get()),
    queryDocuments: async (query) => toDocuments(await buildQuery(firestore, query).get()),
    runTransaction: (operation) =>
      firestore.runTransaction(
        (transaction) => operation(createTransaction(firestore, transaction)),
        { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
      ),
    deleteRecursively: (path) => firestore.recursiveDelete(firestore.doc(path)),
  };
}
