import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { createEmulatorClients } from '../../../dev/emulatorClients';
import { connectEmulatorServer } from '../../../dev/emulatorServer';
import type { FakeAccount } from '../../../dev/fakes/fakeServer';
import { getConfiguredPorts, LOOPBACK_HOST } from '../../../dev/localServers';
import { createFirebaseServices, type FirebaseClients } from '../../../src/services/firebase';

// Importing this file connects a test file to the emulators, and disconnects it at the end.

// The SDK logs each denied request, and these tests make hundreds on purpose.
setLogLevel('silent');
setLiteLogLevel('silent');

export const server = connectEmulatorServer();

const openClients: FirebaseClients[] = [];

afterAll(async () => {
  await Promise.all(openClients.map(({ auth }) => deleteApp(auth.app)));
  await server.closeConnection();
});

/** The production services of one phone, signed in when there is an `account`. */
export async function connectPhone(account?: FakeAccount | null) {
  const clients = createEmulatorClients({
    host: LOOPBACK_HOST,
    ports: getConfiguredPorts(),
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  openClients.push(clients);
  const services = createFirebaseServices(clients);
  if (account) {
    expect(await services.auth.signIn(account.email, account.password)).toEqual({
      isSuccess: true,
    });
  }
  return {
    ...services,
    clients,
    /** Calls a deployed function with a request that the app's types would not allow. */
    async callUnchecked(name: string, request: unknown) {
      return (await httpsCallable<unknown, any>(clients.functions, name)(request)).data;
    },
  };
}

/** Every document of a library, by path, to show that a call changed nothing. */
export async function fetchLibraryDocuments(libraryId: string) {
  const library = server.firestore.doc(`libraries/${libraryId}`);
  const collections = await library.listCollections();
  const querySnapshots = await Promise.all(collections.map((collection) => collection.get()));
  const snapshots = [await library.get(), ...querySnapshots.flatMap(({ docs }) => docs)];
  return Object.fromEntries(
    snapshots
      .filter(({ exists }) => exists)
      .map((snapshot) => [snapshot.ref.path, snapshot.data()]),
  );
}
