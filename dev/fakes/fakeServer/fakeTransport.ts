import { HANDLERS } from '../../../functions/src/handlers';
import type { Caller, ServerContext } from '../../../functions/src/serverContext';
import type { DocumentQuery } from '../../../src/domain';
import type { Transport } from '../../../src/services/firebase/transport';
import type { DocumentListener } from '../../../src/services/interfaces';
import type { FakeNetwork } from '../fakeNetwork';
import { canReadPath, canRunQuery, canWritePath } from './accessRules';
import { cloneJson, type FakeDatabase } from './FakeDatabase';
import type { FakeAuth } from './fakeAuth';

/** Firestore bills a count as one read for this many documents. */
const DOCUMENTS_PER_COUNT_READ = 1000;

export interface FakeTransport extends Transport {
  /** Documents that the phone has read, as Firestore bills them. */
  readCount: number;
}

function createError(code: string, target: string): Error {
  return Object.assign(new Error(`${code}: ${target}`), { code });
}

export function createFakeTransport(
  server: ServerContext & { database: FakeDatabase },
  auth: FakeAuth,
  network: FakeNetwork,
): FakeTransport {
  const { database } = server;

  function authorizeRequest(target: string, isAllowed: (userId: string) => boolean): Caller {
    if (!network.isOnline()) throw createError('unavailable', target);
    const caller = auth.getCaller();
    if (!caller || !isAllowed(caller.userId)) throw createError('permission-denied', target);
    return caller;
  }

  function readDocument<Document>(path: string): Document | null {
    authorizeRequest(path, (userId) => canReadPath(database, userId, path));
    return database.peekDocument(path);
  }

  function readDocuments<Document>(query: DocumentQuery): Document[] {
    authorizeRequest(query.collectionPath, (userId) => canRunQuery(database, userId, query));
    return database.peekDocuments(query);
  }

  function watchDocument<Document>(path: string, listener: DocumentListener<Document>) {
    let isAttached = true;
    let deliveredJson: string | null = null;

    function deliverSnapshot(): void {
      if (!isAttached) return;
      if (!network.isOnline()) {
        // Firestore delivers the document again after a reconnect, changed or not.
        deliveredJson = null;
        return;
      }
      const userId = auth.getCaller()?.userId;
      if (userId === undefined || !canReadPath(database, userId, path)) {
        detachListener();
        listener.onError(createError('permission-denied', path));
        return;
      }
      const document = database.peekDocument<Document>(path);
      if (JSON.stringify(document) === deliveredJson) return;
      deliveredJson = JSON.stringify(document);
      transport.readCount += 1;
      listener.onChange(document);
    }

    function scheduleDelivery(): void {
      void Promise.resolve().then(deliverSnapshot);
    }

    const unsubscribers = [
      database.watchChanges(scheduleDelivery),
      network.watchConnection(scheduleDelivery),
    ];

    function detachListener(): void {
      isAttached = false;
      for (const unsubscribeSource of unsubscribers) unsubscribeSource();
    }
    return detachListener;
  }

  function waitUntilOnline(): Promise<void> {
    if (network.isOnline()) return Promise.resolve();
    return new Promise((resolve) => {
      const unsubscribeNetwork = network.watchConnection((isOnline) => {
        if (!isOnline) return;
        unsubscribeNetwork();
        resolve();
      });
    });
  }

  const transport: FakeTransport = {
    readCount: 0,
    watchDocument,
    async callFunction(name, request) {
      const caller = authorizeRequest(name, () => true);
      return cloneJson(await HANDLERS[name](server, caller, cloneJson(request)));
    },
    async getDocument<Document>(path: string) {
      const document = readDocument<Document>(path);
      transport.readCount += 1;
      return document;
    },
    async queryDocuments<Document>(query: DocumentQuery) {
      const documents = readDocuments<Document>(query);
      transport.readCount += Math.max(1, documents.length);
      return documents;
    },
    async countDocuments(query) {
      const documentCount = readDocuments(query).length;
      transport.readCount += Math.max(1, Math.ceil(documentCount / DOCUMENTS_PER_COUNT_READ));
      return documentCount;
    },
    async mergeDocument(path, fields) {
      await waitUntilOnline();
      authorizeRequest(path, (userId) => canWritePath(userId, path));
      const storedFields = database.peekDocument<object>(path);
      database.writeDocuments([[path, { ...storedFields, ...cloneJson<object>(fields) }]]);
    },
    async deleteDocument(path) {
      await waitUntilOnline();
      authorizeRequest(path, (userId) => canWritePath(userId, path));
      database.writeDocuments([[path, null]]);
    },
  };
  return transport;
}
