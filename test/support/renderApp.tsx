import { act } from '@testing-library/react-native';

import { createFakeClock, type FakeClock } from '../../dev/fakes/fakeClock';
import { createFakePushService } from '../../dev/fakes/fakePushService';
import { createFakeServer, type FakeAccount, type FakeServer } from '../../dev/fakes/fakeServer';
import { createFakeSubscriptionService } from '../../dev/fakes/fakeSubscriptionService';
import type { Permission } from '../../src/domain';
import { createTestDevice } from './createTestDevice';
import { TEST_DATE } from './mutationBuilders';
import { renderRoutes } from './renderRoutes';
import { type SeededLibrary, seedLibrary, type SeedOptions } from './seedLibrary';

export type TestServer = FakeServer & { clock: FakeClock };
export type TestLibrary = SeededLibrary & { server: TestServer };
export type TestServices = ReturnType<typeof createTestServices>;

/** An in-memory server whose clock, shared with its phones, stands at 10 am on `TEST_DATE`. */
export function createTestServer(): TestServer {
  const clock = createFakeClock(new Date(`${TEST_DATE}T10:00`).getTime());
  return Object.assign(createFakeServer({ clock }), { clock });
}

export async function seedTestLibrary({
  server = createTestServer(),
  ...options
}: SeedOptions & { server?: TestServer } = {}): Promise<TestLibrary> {
  return (await seedLibrary(server, options)) as TestLibrary;
}

function createTestServices(server: TestServer, user: FakeAccount | null) {
  const device = createTestDevice(server.clock);
  return {
    ...device,
    ...server.createPhone({ network: device.network, user }),
    subscriptions: createFakeSubscriptionService(server.clock),
    push: createFakePushService(),
  };
}

/** Stores what the app stores when `user` chooses `library` in the Library Picker. */
async function storeOpenLibrary(services: TestServices, library: TestLibrary, user: FakeAccount) {
  const account = { libraryId: library.libraryId, members: [await library.fetchMember(user)] };
  await services.storage.setItem(`account/v1/${user.userId}`, JSON.stringify(account));
}

interface RenderAppOptions {
  /** Opens this library, as its owner unless `user` or `permissions` is given. */
  library?: TestLibrary;
  /** Signs in as a new manager of `library` who has these permissions. */
  permissions?: Permission[];
  user?: FakeAccount;
  /** For a test without `library`. */
  server?: TestServer;
  /** Runs before the app mounts. */
  prepareServices?(services: TestServices): void | Promise<void>;
}

/** Renders the real routes at `url` over in-memory services. With no options it is signed out. */
export async function renderApp(url = '/', options: RenderAppOptions = {}) {
  const { library, permissions, prepareServices } = options;
  const server = options.server ?? library?.server ?? createTestServer();
  const manager = permissions && (await library?.addManager(permissions));
  const user = options.user ?? manager ?? library?.owner ?? null;

  const services = createTestServices(server, user);
  if (library && user) await storeOpenLibrary(services, library, user);
  await prepareServices?.(services);

  /** Lets the in-memory storage and server answer everything that needs no timer. */
  function flushRequests(): Promise<void> {
    return act(() => new Promise<void>((resolve) => setTimeout(resolve)));
  }

  let renderedRoutes = renderRoutes(services, url);
  await flushRequests();

  async function setOnline(isOnline: boolean): Promise<void> {
    act(() => services.network.setOnline(isOnline));
    await flushRequests();
  }

  return {
    services,
    server,
    user,
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    /** Mounts the app again over the same storage and session. */
    async restartApp(restartUrl = url): Promise<void> {
      renderedRoutes.unmount();
      await flushRequests();
      renderedRoutes = renderRoutes(services, restartUrl);
      await flushRequests();
    },
  };
}
