import { getUserPath } from '../../src/domain';
import type { FakeServer } from '../fakes/fakeServer';
import { seedCrowdedLibrary } from './crowdedLibrary';
import { seedNorthHall } from './northHall';
import { listOperatorDocuments } from './operatorContent';
import { seedSmallLibrary } from './smallLibrary';
import { TEST_LOGINS } from './testLogins';

/** Creates the test logins and their libraries on `server`, dated from its clock. */
export async function loadDemo(server: FakeServer) {
  const accounts = {
    owner: server.createAccount(TEST_LOGINS.owner),
    manager: server.createAccount(TEST_LOGINS.manager),
    cashier: server.createAccount(TEST_LOGINS.cashier),
    crowded: server.createAccount(TEST_LOGINS.crowded),
  };
  const libraryIds = {
    northHall: await seedNorthHall(server, accounts),
    small: await seedSmallLibrary(server, accounts.owner),
    crowded: await seedCrowdedLibrary(server, accounts.crowded),
  };
  server.database.writeDocuments([
    ...listOperatorDocuments(server.getNowMs()),
    [getUserPath(accounts.manager.userId), { signUpIntent: 'manager' }],
    [getUserPath(accounts.cashier.userId), { signUpIntent: 'manager' }],
  ]);
  return { accounts, libraryIds };
}
