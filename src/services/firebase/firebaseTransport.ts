import type { User } from 'firebase/auth';
import { deleteDoc, doc, onSnapshot, setDoc, type DocumentSnapshot } from 'firebase/firestore';
import { doc as liteDoc, getCount, getDoc, getDocs } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import type { DocumentQuery } from '../../domain';
import type { FirebaseClients } from './clients';
import { buildQuery } from './firestoreQuery';
import { getFunctionTimeoutMs, REQUEST_TIMEOUT_MS } from './requestTimeouts';
import type { FunctionName, Transport } from './transport';

function toDocument<Document>(snapshot: DocumentSnapshot): Document | null {
  return snapshot.exists() ? (snapshot.data() as Document) : null;
}

/** Auth reloads the user at start and keeps the old token, whose claims the functions read. */
async function refreshStaleToken(user: User): Promise<void> {
  const { claims } = await user.getIdTokenResult();
  const isVerificationStale = user.emailVerified && !claims.email_verified;
  const isNameStale = Boolean(user.displayName) && !claims.name;
  if (isVerificationStale || isNameStale) await user.getIdToken(true);
}

export function createFirebaseTransport(clients: FirebaseClients): Transport {
  const { auth, firestore, liteFirestore, functions } = clients;

  /** A request that is sent before Auth restores the session would carry no token. */
  function sendRequest<Response>(
    target: string,
    operation: () => Promise<Response>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ) {
    return new Promise<Response>((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`Request to ${target} timed out after ${timeoutMs} ms`)),
        timeoutMs,
      );
      auth
        .authStateReady()
        .then(operation)
        .finally(() => clearTimeout(timer))
        .then(resolve, reject);
    });
  }

  return {
    callFunction<Response>(name: FunctionName, request: object) {
      const timeout = getFunctionTimeoutMs(name);
      async function sendAuthorizedCall() {
        if (auth.currentUser) await refreshStaleToken(auth.currentUser);
        const sendCall = httpsCallable<unknown, Response>(functions, name, { timeout });
        // The SDK sends an `undefined` field as `null`, which an optional field does not accept.
        const response = await sendCall(JSON.parse(JSON.stringify(request)));
        return response.data;
      }
      return sendRequest(name, sendAuthorizedCall, timeout);
    },

    // The full SDK answers from an attached listener, which can be behind the results of a query.
    getDocument: <Document>(path: string) =>
      sendRequest(path, async () => {
        const snapshot = await getDoc(liteDoc(liteFirestore, path));
        return snapshot.exists() ? (snapshot.data() as Document) : null;
      }),

    queryDocuments: <Document>(query: DocumentQuery) =>
      sendRequest(query.collectionPath, async () => {
        const snapshot = await getDocs(buildQuery(liteFirestore, query));
        return snapshot.docs.map((document) => document.data() as Document);
      }),

    countDocuments: (query) =>
      sendRequest(query.collectionPath, async () => {
        const snapshot = await getCount(buildQuery(liteFirestore, query));
        return snapshot.data().count;
      }),

    // Firestore holds a listener back until Auth has restored the session.
    watchDocument: (path, listener) =>
      onSnapshot(
        doc(firestore, path),
        // Without this option, a cached snapshot that the server confirms is not delivered again.
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.metadata.fromCache) listener.onChange(toDocument(snapshot));
        },
        (error) => listener.onError(error),
      ),

    async mergeDocument(path, fields) {
      await auth.authStateReady();
      await setDoc(doc(firestore, path), fields, { merge: true });
    },

    async deleteDocument(path) {
      await auth.authStateReady();
      await deleteDoc(doc(firestore, path));
    },
  };
}
