import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClients, type FirebaseClients } from '../src/services/firebase';
import { DEMO_PROJECT_ID, type LocalPorts } from './localServers';

const DEMO_SETTINGS = { apiKey: 'demo-api-key', projectId: DEMO_PROJECT_ID, appId: 'demo-app-id' };

interface EmulatorClientOptions {
  host: string;
  ports: LocalPorts;
  persistence: Persistence;
  appName?: string;
}

export function createEmulatorClients({
  host,
  ports,
  persistence,
  appName,
}: EmulatorClientOptions): FirebaseClients {
  const clients = createFirebaseClients(DEMO_SETTINGS, persistence, appName);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectLiteEmulator(clients.liteFirestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
