import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import type { FakeAccount, FakePhone, FakeServer } from '../../dev/fakes/fakeServer';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createSyncClient, type SyncClient } from '../../src/sync';
import { getManifestKey } from '../../src/sync/cache/cacheFormat';
import type { QueueItem } from '../../src/sync/queue/queueFormat';
import {
  createFaultyBackend,
  createFaultyStorage,
  type AppProcess,
  type FaultContext,
} from './faults';
import type { SaveLedger } from './SaveLedger';

export interface PhoneOptions {
  context: FaultContext;
  server: FakeServer;
  ledger: SaveLedger;
  libraryId: string;
  user: FakeAccount;
  phoneIndex: number;
  storesCursorFirst: boolean;
  omitsPreconditions: boolean;
  onStateChange(phone: SimulatedPhone): void;
}

/** The storage, clock and connection of one phone, which outlive each run of the app. */
export class SimulatedPhone {
  readonly disk = createFakeStorage();
  /** What the system reports, which can differ from `connection.network`. */
  readonly reportedNetwork = createFakeNetwork();
  readonly connection: FakePhone;
  client: SyncClient;
  clockSkewMs = 0;
  tokenExpiredUntilMs = 0;
  /** While this is set, no event reconnects the phone. */
  isIsolated = false;

  private appProcess: AppProcess;

  constructor(readonly options: PhoneOptions) {
    this.connection = options.server.createPhone({ user: options.user });
    this.startApp();
  }

  get state() {
    return this.client.store.getState();
  }

  get queue() {
    return this.state.queues[this.options.libraryId] ?? { pendingEntries: [], rejectedEntries: [] };
  }

  listStoredItems(): QueueItem[] {
    return [...this.disk.values]
      .filter(([key]) => key.startsWith('queue/'))
      .flatMap(([, value]) => JSON.parse(value).items);
  }

  getNowMs(): number {
    return this.options.context.time.getNowMs() + this.clockSkewMs;
  }

  setOnline(isOnline: boolean, isReportedOnline = isOnline): void {
    this.connection.network.setOnline(isOnline && !this.isIsolated);
    this.reportedNetwork.setOnline(isReportedOnline);
  }

  killApp(): void {
    this.appProcess.isAlive = false;
    // The dead process can reach neither storage nor the server, so this only ends its timers.
    void this.client.stopSync();
  }

  restartApp(): void {
    this.killApp();
    this.startApp();
  }

  private startApp(): void {
    const { context, ledger, libraryId, user, onStateChange } = this.options;
    const appProcess: AppProcess = {
      isAlive: true,
      isTokenExpired: () => context.time.getNowMs() < this.tokenExpiredUntilMs,
      killProcess: () => this.restartApp(),
      onBeforeWrite: (key) => this.options.storesCursorFirst && this.storeCursorEarly(key),
      onSend: (mutations) => {
        for (const mutation of mutations)
          ledger.recordSend(mutation, () => this.findReplacedMutationId(mutation));
      },
    };
    this.appProcess = appProcess;
    this.client = createSyncClient({
      userId: user.userId,
      backend: createFaultyBackend(context, this.connection.backend, appProcess),
      storage: createFaultyStorage(context, this.disk, appProcess),
      network: this.reportedNetwork,
      clock: this,
      generateId: context.random.generateId,
      reportError: (operationName) => context.countEvent(`reported:${operationName}`),
    });
    this.client.store.subscribe(() => appProcess.isAlive && onStateChange(this));
    this.client.openLibrary(libraryId);
  }

  private findReplacedMutationId({ mutationId }: { mutationId: string }): string {
    return this.listStoredItems().find(({ entry }) => entry.mutationId === mutationId)
      .replacedMutationId;
  }

  /** The defect of a cache that stores its cursor before the records. */
  private storeCursorEarly(key: string): void {
    const manifestKey = getManifestKey(this.options.user.userId, this.options.libraryId);
    const value = this.disk.values.get(manifestKey);
    const library = this.state.openLibrary?.view?.library;
    if (!key.startsWith('cache/') || !value || !library) return;
    this.disk.values.set(manifestKey, JSON.stringify({ ...JSON.parse(value), library }));
  }
}
