import { randomUUID } from 'node:crypto';

import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeNetwork, type FakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createFakeServer, type FakeAccount, type FakeServer } from '../../dev/fakes/fakeServer';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { toDate, type LibraryView } from '../../src/domain';
import { createSyncClient, type SyncClient, type SyncState } from '../../src/sync';
import { TEST_DATE } from './mutationBuilders';
import { seedLibrary, type SeededLibrary, type SeedOptions } from './seedLibrary';

const runningClients = new Set<SyncClient>();
const subscriptions: (() => void)[] = [];

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
  await Promise.all([...runningClients].map((client) => client.stopSync()));
  runningClients.clear();
  jest.useRealTimers();
});

/** The default runs all work that waits for no retry. */
export function advanceTime(durationMs = 500): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

export function seedSyncLibrary(options?: SeedOptions): Promise<SeededLibrary> {
  const clock = createFakeClock(toDate(TEST_DATE).getTime());
  return seedLibrary(createFakeServer({ clock }), options);
}

/** A sync client on a fake server and fake timers. Its storage outlives `restartApp`. */
export class SyncPhone {
  readonly storage = createFakeStorage();
  readonly clock = createFakeClock(toDate(TEST_DATE).getTime());
  readonly reportError = jest.fn();
  /** What the system reports, apart from whether `connection` reaches the server. */
  readonly reportedNetwork: FakeNetwork = createFakeNetwork();
  readonly connection: ReturnType<FakeServer['createPhone']>;
  client: SyncClient;

  constructor(
    readonly library: SeededLibrary,
    readonly user: FakeAccount = library.owner,
  ) {
    this.connection = (library.server as FakeServer).createPhone({ user });
  }

  get backend() {
    return this.connection.backend;
  }

  get state(): SyncState {
    return this.client.store.getState();
  }

  get view(): LibraryView {
    const view = this.state.openLibrary?.view;
    if (!view)
      throw new Error(`The library has no view in status ${this.state.openLibrary?.status}`);
    return view;
  }

  get queue() {
    const emptyQueue = { pendingEntries: [], rejectedEntries: [], sendStatus: 'idle' };
    return this.state.queues[this.library.libraryId] ?? emptyQueue;
  }

  listKeys(prefix: 'queue/' | 'cache/'): string[] {
    return [...this.storage.values.keys()].filter((key) => key.startsWith(prefix));
  }

  /** Calls `selectValue` on every state, and collects each value that differs from the last. */
  recordValues<Value>(selectValue: (state: SyncState) => Value): Value[] {
    const values = [selectValue(this.state)];
    const unsubscribe = this.client.store.subscribe((state) => {
      const value = selectValue(state);
      if (value !== values.at(-1)) values.push(value);
    });
    subscriptions.push(unsubscribe);
    return values;
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.connection.network.setOnline(isOnline);
    this.reportedNetwork.setOnline(isOnline);
    await advanceTime();
  }

  /** Opens no library, and does not wait for the client to load. */
  createClient(): SyncClient {
    void this.client?.stopSync();
    const { backend, storage, clock, reportError } = this;
    const { userId } = this.user;
    const network = this.reportedNetwork;
    const options = { userId, backend, storage, network, clock, reportError };
    this.client = createSyncClient({ ...options, generateId: randomUUID });
    runningClients.add(this.client);
    return this.client;
  }

  async restartApp(): Promise<void> {
    this.createClient().openLibrary(this.library.libraryId);
    await advanceTime();
  }
}

export async function startPhone(library: SeededLibrary, user?: FakeAccount): Promise<SyncPhone> {
  const phone = new SyncPhone(library, user);
  await phone.restartApp();
  return phone;
}

export async function startOfflinePhone(library: SeededLibrary, user?: FakeAccount) {
  const phone = await startPhone(library, user);
  await phone.setOnline(false);
  return phone;
}
