import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';

import type { FakeAccount } from '../../../dev/fakes/fakeServer';
import { DEMO_PROJECT_ID } from '../../../dev/localServers';

let environment: RulesTestEnvironment;
const firestoresByAccount = new Map();

beforeAll(async () => {
  environment = await initializeTestEnvironment({ projectId: DEMO_PROJECT_ID });
});

afterAll(() => environment.cleanup());

/** Without an `account`, the client is signed out. */
export function getFirestoreAs(account?: FakeAccount) {
  if (!firestoresByAccount.has(account)) {
    const context = account
      ? environment.authenticatedContext(account.userId, {
          email: account.email,
          email_verified: account.isEmailVerified,
        })
      : environment.unauthenticatedContext();
    firestoresByAccount.set(account, context.firestore());
  }
  return firestoresByAccount.get(account);
}

/** Resolves with `false` when the rules deny `request`, and rejects on any other failure. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
