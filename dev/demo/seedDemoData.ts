import { connectEmulatorServer, type EmulatorServer } from '../emulatorServer';
import { createFakeServer, type FakeAccount } from '../fakes/fakeServer';
import { loadDemo } from './loadDemo';

async function replaceAccount(server: EmulatorServer, account: FakeAccount): Promise<void> {
  const previousUserId = await server.findUserId(account.email);
  if (previousUserId) await server.deleteAuthUser(previousUserId);
  await server.createAccount(account);
}

/**
 * Builds the demo in memory, where a mutation takes a millisecond, and copies it to the emulators.
 * Users and libraries get new ids each time, because a phone's cache outlives the emulators' data.
 */
export async function seedDemoData(): Promise<void> {
  const fakeServer = createFakeServer();
  const { accounts } = await loadDemo(fakeServer);

  const server = connectEmulatorServer();
  try {
    await server.writeDocuments(fakeServer.database.listAllDocuments());
    for (const account of Object.values(accounts)) await replaceAccount(server, account);
  } finally {
    await server.closeConnection();
  }
}
