import type { Database, Transaction } from '../../../functions/src/database/database';
import { addStoredDefaults, type DocumentQuery } from '../../../src/domain';
import type { Unsubscribe } from '../../../src/services/interfaces';
import { requireIndex } from './queryIndexes';
import { runQuery } from './runQuery';

/** Copies a value as a network hop does, so that no two parties share an object. */
export function cloneJson<Value>(value: unknown): Value {
  return JSON.parse(JSON.stringify(value));
}

function splitPath(path: string): [parentPath: string, id: string] {
  const separatorIndex = path.lastIndexOf('/');
  return [path.slice(0, separatorIndex), path.slice(separatorIndex + 1)];
}

/** Firestore in memory. Transactions run one at a time, and nothing waits on a timer. */
export class FakeDatabase implements Database {
  /** Documents that the functions have read and written, as Firestore bills them. */
  readCount = 0;

  private readonly collections = new Map<string, Map<string, object>>();
  private readonly changeListeners = new Set<() => void>();
  private lastTransaction: Promise<unknown> = Promise.resolve();

  /** For tests and stand-ins: synchronous, and not counted. */
  peekDocument<Document>(path: string): Document | null {
    const [collectionPath, id] = splitPath(path);
    return cloneJson(this.collections.get(collectionPath)?.get(id) ?? null);
  }

  /** For tests and stand-ins: synchronous, and not counted. */
  peekDocuments<Document>(query: DocumentQuery): Document[] {
    requireIndex(query);
    const collections = query.isCollectionGroup
      ? [...this.collections]
          .filter(([path]) => splitPath(path)[1] === query.collectionPath)
          .map(([, documents]) => documents)
      : [this.collections.get(query.collectionPath) ?? []];
    const entries = collections.flatMap((documents) => [...documents]);
    return cloneJson(runQuery(entries, query));
  }

  listAllDocuments(): [path: string, document: object][] {
    const entries = [...this.collections].flatMap(([collectionPath, documents]) =>
      [...documents].map(([id, document]) => [`${collectionPath}/${id}`, document]),
    );
    return cloneJson(entries);
  }

  /** Applies the writes in one step. `null` deletes a document. */
  writeDocuments(writes: Iterable<readonly [path: string, document: object | null]>): void {
    for (const [path, document] of writes) {
      const [collectionPath, id] = splitPath(path);
      const documents = this.collections.get(collectionPath) ?? new Map<string, object>();
      this.collections.set(collectionPath, documents);
      if (document) documents.set(id, cloneJson(document));
      else documents.delete(id);
    }
    for (const notifyListener of [...this.changeListeners]) notifyListener();
  }

  watchChanges(listener: () => void): Unsubscribe {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  async getDocument<Document>(path: string): Promise<Document | null> {
    this.readCount += 1;
    const [collectionPath] = splitPath(path);
    return addStoredDefaults(splitPath(collectionPath)[1], this.peekDocument<Document>(path));
  }

  async queryDocuments<Document>(query: DocumentQuery): Promise<Document[]> {
    const documents = this.peekDocuments<Document>(query);
    this.readCount += Math.max(1, documents.length);
    const [, collectionId] = splitPath(query.collectionPath);
    return documents.map((document) => addStoredDefaults(collectionId, document));
  }

  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>) {
    const result = this.lastTransaction.then(() => this.commitTransaction(operation));
    this.lastTransaction = Promise.allSettled([result]);
    return result;
  }

  async deleteRecursively(path: string): Promise<void> {
    for (const collectionPath of [...this.collections.keys()]) {
      if (collectionPath.startsWith(`${path}/`)) this.collections.delete(collectionPath);
    }
    this.writeDocuments([[path, null]]);
  }

  private async commitTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const reads = new Map<string, Promise<unknown>>();
    const writes = new Map<string, object | null>();

    function requireNoWrites(): void {
      if (writes.size > 0) throw new Error('A transaction must finish reading before it writes');
    }

    const result = await operation({
      getDocument: <Document>(path: string) => {
        requireNoWrites();
        const document = reads.get(path) ?? this.getDocument(path);
        reads.set(path, document);
        return document as Promise<Document | null>;
      },
      setDocument: (path, document) => writes.set(path, document),
      deleteDocument: (path) => writes.set(path, null),
    });
    this.writeDocuments(writes);
    return result;
  }
}
