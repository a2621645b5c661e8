import type { FakeAccount } from '../../../dev/fakes/fakeServer';
import { runCallable } from '../../../dev/serverCalls';
import { PERMISSIONS } from '../../../src/domain';
import { seedLibrary, type SeedServer } from '../../support/seedLibrary';

/** Signed-in users with no access to the library. */
export const OUTSIDER_ROLES = ['nonMember', 'unverifiedInvitee', 'revoked', 'otherOwner'] as const;

/** A manager with one permission has that permission's name. */
export const MANAGER_ROLES = ['noPermission', ...PERMISSIONS] as const;

/** A library with one account in each role. */
export async function seedRoles(server: SeedServer) {
  const library = await seedLibrary(server);
  const { owner, libraryId } = library;
  const accounts: Record<string, FakeAccount> = {
    owner,
    otherOwner: (await seedLibrary(server)).owner,
    nonMember: await server.createAccount({}),
    unverifiedInvitee: await server.createAccount({ isEmailVerified: false }),
    revoked: await library.addManager([...PERMISSIONS]),
    noPermission: await library.addManager([]),
  };
  for (const permission of PERMISSIONS)
    accounts[permission] = await library.addManager([permission]);
  await library.revokeManager(accounts.revoked);
  await runCallable(server, owner, 'inviteManager', {
    libraryId,
    email: accounts.unverifiedInvitee.email,
    displayName: 'Invitee',
    permissions: [...PERMISSIONS],
  });
  return { library, accounts };
}
