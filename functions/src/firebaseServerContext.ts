import { randomUUID } from 'node:crypto';

import type { App } from 'firebase-admin/app';
import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFirestoreDatabase } from './database/firestoreDatabase';
import type { ServerContext } from './serverContext';

export function createFirebaseServerContext(
  app: App,
  reportError: ServerContext['reportError'],
): ServerContext {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return {
    database: createFirestoreDatabase(firestore),
    getNowMs: Date.now,
    generateId: randomUUID,
    reportError,
    async deleteAuthUser(userId) {
      try {
        await getAuth(app).deleteUser(userId);
      } catch (error) {
        const isAlreadyDeleted =
          error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
        if (!isAlreadyDeleted) throw error;
      }
    },
  };
}
