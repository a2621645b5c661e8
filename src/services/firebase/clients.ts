import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore';
import { getFirestore, type Firestore as LiteFirestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '../../domain';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
}

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  /**
   * For reads. The full SDK inserts every result into a sorted local cache, which takes over 4 ms
   * a document without a JIT. The Lite SDK has no cache, and no listeners.
   */
  liteFirestore: LiteFirestore;
  functions: Functions;
}

/** Clients with different values of `appName` have separate sessions. */
export function createFirebaseClients(
  settings: FirebaseSettings,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp(settings, appName);
  return {
    // `getAuth` does not persist the session on a phone.
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    liteFirestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
