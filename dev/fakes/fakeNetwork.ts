import type { NetworkService } from '../../src/services/interfaces';

export interface FakeNetwork extends NetworkService {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork({ isOnline = true } = {}): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = isOnline;

  return {
    isOnline: () => isCurrentlyOnline,
    setOnline(isNowOnline) {
      if (isNowOnline === isCurrentlyOnline) return;
      isCurrentlyOnline = isNowOnline;
      for (const listener of [...listeners]) listener(isNowOnline);
    },
    watchConnection(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
  };
}
