import {
  collection,
  limit,
  onSnapshot,
  orderBy,
  query,
  type QuerySnapshot,
} from 'firebase/firestore';

import { NOTICES_PATH, type Notice } from '../../domain';
import type { PushService, Unsubscribe } from '../interfaces';
import type { FirebaseClients } from './clients';

const REATTACH_DELAY_MS = 60_000;

/**
 * Delivers notices that are published while the app is open. Each reconnect bills the listener's
 * whole result, so it covers one notice: of several published while offline, the newest arrives.
 */
export function createPushService({ auth, firestore }: FirebaseClients): PushService {
  const listeners = new Set<(notice: Notice) => void>();
  /** `null` until the server has named the newest notice that predates the registration. */
  let newestPublishedAtMs: number | null = null;
  let detachListener: Unsubscribe | null = null;

  function handleSnapshot(snapshot: QuerySnapshot): void {
    if (snapshot.metadata.fromCache) return;
    const notice = snapshot.docs[0]?.data() as Notice | undefined;
    const previousMs = newestPublishedAtMs;
    newestPublishedAtMs = Math.max(previousMs ?? 0, notice?.publishedAtMs ?? 0);
    if (!notice || previousMs === null || notice.publishedAtMs <= previousMs) return;
    for (const listener of [...listeners]) listener(notice);
  }

  /** Resolves at the first snapshot, which offline comes from the cache. */
  function attachListener(): ReturnType<PushService['register']> {
    return new Promise((resolve) => {
      detachListener?.();
      detachListener = onSnapshot(
        query(collection(firestore, NOTICES_PATH), orderBy('publishedAtMs', 'desc'), limit(1)),
        { includeMetadataChanges: true },
        (snapshot) => {
          handleSnapshot(snapshot);
          resolve('registered');
        },
        () => {
          // A listener that has failed delivers nothing more.
          const timer = setTimeout(attachListener, REATTACH_DELAY_MS);
          detachListener = () => clearTimeout(timer);
          resolve('refused');
        },
      );
    });
  }

  return {
    async register() {
      await auth.authStateReady();
      return auth.currentUser ? attachListener() : 'refused';
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async unregister() {
      // Waits as `register` does, so that the two take effect in the order of their calls.
      await auth.authStateReady();
      detachListener?.();
      detachListener = null;
      newestPublishedAtMs = null;
    },
  };
}
