import type { User } from 'firebase/auth';
import {
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  setDoc,
  type DocumentSnapshot,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import type { DocumentQuery } from '../../domain';
import type { FirebaseClients } from './clients';
import { buildQuery } from './firestoreQuery';
import type { FunctionName, Transport } from './transport';

/** A call that times out may still commit, which is why every function is safe to repeat. */
const REQUEST_TIMEOUT_MS = 45_000;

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
  const { auth, firestore, functions } = clients;

  /** A request that is sent before Auth restores the session would carry no token. */
  function sendRequest<Response>(target: string, operation: () => Promise<Response>) {
    return new Promise<Response>((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`Request to ${target} timed out after ${REQUEST_TIMEOUT_MS} ms`)),
        REQUEST_TIMEOUT_MS,
      );
      auth
        .authStateReady()
        .then(operation)
        .finally(() => clearTimeout(timer))
        .then(resolve, reject);
    });
  }

  return {
    callFunction: <Response>(name: FunctionName, request: object) =>
      sendRequest(name, async () => {
        if (auth.currentUser) await refreshStaleToken(auth.currentUser);
        const sendCall = httpsCallable<unknown, Response>(functions, name, {
          timeout: REQUEST_TIMEOUT_MS,
        });
        // The SDK sends an `undefined` field as `null`, which an optional field does not accept.
        const response = await sendCall(JSON.parse(JSON.stringify(request)));
        return response.data;
      }),

    getDocument: (path) =>
      sendRequest(path, async () => toDocument(await getDocFromServer(doc(firestore, path)))),

    queryDocuments: <Document>(query: DocumentQuery) =>
      sendRequest(query.collectionPath, async () => {
        const snapshot = await getDocsFromServer(buildQuery(firestore, query));
        return snapshot.docs.map((document) => document.data() as Document);
      }),

    countDocuments: (query) =>
      sendRequest(query.collectionPath, async () => {
        const snapshot = await getCountFromServer(buildQuery(firestore, query));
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
  };
}
