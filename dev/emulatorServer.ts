import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { createFirebaseServerContext } from '../functions/src/firebaseServerContext';
import type { ServerContext } from '../functions/src/serverContext';
import { FAKE_PASSWORD, type FakeAccount } from './fakes/fakeServer';
import { DEMO_PROJECT_ID, setEmulatorEnvironment } from './localServers';

const WRITE_BATCH_SIZE = 500;

/** The production functions in this process, with the Admin SDK on the emulators. */
export interface EmulatorServer extends ServerContext {
  firestore: Firestore;
  createAccount(fields: Partial<FakeAccount>): Promise<FakeAccount>;
  /** Resolves with `null` when no account has `email`. */
  findUserId(email: string): Promise<string | null>;
  /** Does what the link in a verification email does. */
  verifyEmail(email: string): Promise<void>;
  /** Stores documents in bulk, as they are. */
  writeDocuments(documents: readonly (readonly [path: string, document: object])[]): Promise<void>;
  closeConnection(): Promise<void>;
}

export function connectEmulatorServer(): EmulatorServer {
  setEmulatorEnvironment();
  const app = initializeApp({ projectId: DEMO_PROJECT_ID }, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);

  return {
    ...createFirebaseServerContext(app, console.error),
    firestore,
    async createAccount({
      userId = randomUUID(),
      email = `${userId}@example.com`,
      displayName = 'Owner',
      password = FAKE_PASSWORD,
      isEmailVerified = true,
    }) {
      const fields = { email: email.toLowerCase(), displayName, password };
      await auth.createUser({ ...fields, uid: userId, emailVerified: isEmailVerified });
      return { ...fields, userId, isEmailVerified };
    },
    async findUserId(email) {
      const { users } = await auth.getUsers([{ email }]);
      return users[0]?.uid ?? null;
    },
    async verifyEmail(email) {
      const { uid } = await auth.getUserByEmail(email);
      await auth.updateUser(uid, { emailVerified: true });
    },
    async writeDocuments(documents) {
      for (let startIndex = 0; startIndex < documents.length; startIndex += WRITE_BATCH_SIZE) {
        const batch = firestore.batch();
        for (const [path, document] of documents.slice(startIndex, startIndex + WRITE_BATCH_SIZE)) {
          batch.set(firestore.doc(path), document);
        }
        await batch.commit();
      }
    },
    closeConnection: () => deleteApp(app),
  };
}
