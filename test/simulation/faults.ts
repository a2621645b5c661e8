import type { FakeStorage } from '../../dev/fakes/fakeStorage';
import type { KeyValueStorage, SyncBackend } from '../../src/services/interfaces';
import { waitForever } from '../support/SyncPhone';
import type { Random } from './random';
import type { VirtualTime } from './virtualTime';

/** Longer than the client's timeout, so that a request can arrive after its own retry. */
export const MAX_REQUEST_DELAY_MS = 100_000;

/** The server's mutator throws for every admission with this number, also after the faults end. */
export const DEFECT_MOBILE = '9000000013';

/** Shared by every phone of a run. */
export interface FaultContext {
  random: Random;
  time: VirtualTime;
  networkFaultRate: number;
  storageFaultRate: number;
  countEvent(faultName: string): void;
}

/** One run of the app on a phone. */
export interface AppProcess {
  isAlive: boolean;
  isTokenExpired(): boolean;
  killProcess(): void;
  onBeforeWrite(key: string): void;
  onSend(mutations: Parameters<SyncBackend['sendMutations']>[0]['mutations']): void;
}

function injectFault(context: FaultContext, faultName: string, probability: number): boolean {
  const isInjected = context.random.nextBoolean(probability);
  if (isInjected) context.countEvent(faultName);
  return isInjected;
}

/** Operations run in order, take time, and can fail or end the process before any one key. */
export function createFaultyStorage(
  context: FaultContext,
  disk: FakeStorage,
  appProcess: AppProcess,
): KeyValueStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(async () => {
      await context.time.waitFor(context.random.nextInteger(0, 40));
      return appProcess.isAlive ? operation() : waitForever();
    });
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function writeKeys(entries: readonly (readonly [string, string | null])[]) {
    for (const [key, value] of entries) {
      appProcess.onBeforeWrite(key);
      if (injectFault(context, 'killBetweenWrites', context.storageFaultRate)) {
        appProcess.killProcess();
        await waitForever();
      }
      if (injectFault(context, 'failedWrite', context.storageFaultRate)) {
        throw new Error('disk I/O error');
      }
      await (value === null ? disk.removeItems([key]) : disk.setItem(key, value));
    }
  }

  function runRead<Result>(readValue: () => Promise<Result>): Promise<Result> {
    return runOperation(async () => {
      if (injectFault(context, 'failedRead', context.storageFaultRate / 2)) {
        throw new Error('disk I/O error');
      }
      return readValue();
    });
  }

  return {
    getItem: (key) => runRead(() => disk.getItem(key)),
    getItems: (keys) => runRead(() => disk.getItems(keys)),
    listKeys: () => runRead(() => disk.listKeys()),
    setItem: (key, value) => runOperation(() => writeKeys([[key, value]])),
    setItems: (entries) => runOperation(() => writeKeys(entries)),
    removeItems: (keys) => runOperation(() => writeKeys(keys.map((key) => [key, null]))),
  };
}

/** Loses, delays and duplicates requests and responses, and fails listeners. */
export function createFaultyBackend(
  context: FaultContext,
  backend: SyncBackend,
  appProcess: AppProcess,
): SyncBackend {
  const { random, time } = context;

  function injectNetworkFault(faultName: string): boolean {
    return injectFault(context, faultName, context.networkFaultRate);
  }

  function waitForTransit(): Promise<void> {
    const maximumMs = injectNetworkFault('delayedMessage') ? MAX_REQUEST_DELAY_MS : 300;
    return time.waitFor(random.nextInteger(1, maximumMs));
  }

  function loseMessage(): Promise<never> {
    return injectFault(context, 'hangingCall', 0.3)
      ? waitForever()
      : Promise.reject(new Error('internal'));
  }

  async function deliverRequest<Response>(handleRequest: () => Promise<Response>) {
    await waitForTransit();
    if (appProcess.isTokenExpired()) throw new Error('unauthenticated');
    return handleRequest();
  }

  async function sendRequest<Response>(handleRequest: () => Promise<Response>) {
    if (!appProcess.isAlive) return waitForever();
    if (injectNetworkFault('lostRequest')) return loseMessage();
    if (injectNetworkFault('duplicatedRequest')) {
      void Promise.allSettled([deliverRequest(handleRequest)]);
    }
    const response = await deliverRequest(handleRequest);
    if (injectNetworkFault('lostResponse')) return loseMessage();
    await waitForTransit();
    return response;
  }

  function watchWithFaults(attachListener, listener) {
    let lastDelivery = Promise.resolve();
    let isAttached = true;

    function deliverEvent(notifyListener: () => void) {
      lastDelivery = lastDelivery.then(waitForTransit).then(() => {
        if (!isAttached || !appProcess.isAlive) return;
        if (appProcess.isTokenExpired() || injectNetworkFault('failedListener')) {
          failListener(new Error('unauthenticated'));
        } else {
          notifyListener();
        }
      });
    }

    function failListener(error: unknown) {
      detachListener();
      listener.onError(error);
    }

    const unsubscribe = attachListener({
      onChange: (document) => deliverEvent(() => listener.onChange(document)),
      onError: (error) => deliverEvent(() => failListener(error)),
    });

    function detachListener() {
      isAttached = false;
      unsubscribe();
    }
    return detachListener;
  }

  return {
    sendMutations(request) {
      appProcess.onSend(request.mutations);
      return sendRequest(() => backend.sendMutations(request));
    },
    fetchServerTime: () => sendRequest(() => backend.fetchServerTime()),
    fetchLibrary: (...parameters) => sendRequest(() => backend.fetchLibrary(...parameters)),
    async fetchRecordPage(...parameters) {
      const records = await sendRequest(() => backend.fetchRecordPage(...parameters));
      const isTruncated = records.length > 1 && injectNetworkFault('truncatedPage');
      return isTruncated ? records.slice(0, random.nextInteger(1, records.length - 1)) : records;
    },
    countRecords: (...parameters) => sendRequest(() => backend.countRecords(...parameters)),
    watchLibrary: (libraryId, listener) =>
      watchWithFaults((inner) => backend.watchLibrary(libraryId, inner), listener),
    watchMember: (libraryId, userId, listener) =>
      watchWithFaults((inner) => backend.watchMember(libraryId, userId, inner), listener),
  };
}
