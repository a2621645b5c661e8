import type { Services } from '../interfaces';
import { createAuthService } from './auth';
import { createBackend } from './backend';
import type { FirebaseClients } from './clients';
import { createFirebaseTransport } from './firebaseTransport';
import { createPushService } from './push';
import { createSubscriptionService } from './subscriptions';

export { createFirebaseClients, type FirebaseClients } from './clients';
export { addAbortTimeout } from './requestTimeouts';

export function createFirebaseServices(
  clients: FirebaseClients,
): Pick<Services, 'auth' | 'backend' | 'subscriptions' | 'push'> {
  const transport = createFirebaseTransport(clients);

  async function getUserId(): Promise<string | null> {
    await clients.auth.authStateReady();
    return clients.auth.currentUser?.uid ?? null;
  }

  return {
    auth: createAuthService(clients.auth),
    backend: createBackend(transport),
    subscriptions: createSubscriptionService(transport, getUserId),
    push: createPushService(clients),
  };
}
