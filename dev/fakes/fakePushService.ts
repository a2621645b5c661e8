import type { Notice } from '../../src/domain';
import type { PushService } from '../../src/services/interfaces';

export interface FakePushService extends PushService {
  /** Applies to the next `register`. */
  isRegistrationRefused: boolean;
  isRegistered(): boolean;
  /** Delivers `notice` only while the app is registered. */
  emitNotice(notice: Notice): void;
}

export function createFakePushService(): FakePushService {
  const listeners = new Set<(notice: Notice) => void>();
  let isRegistered = false;

  const service: FakePushService = {
    isRegistrationRefused: false,
    isRegistered: () => isRegistered,
    emitNotice(notice) {
      if (!isRegistered) return;
      for (const listener of [...listeners]) listener(notice);
    },
    async register() {
      isRegistered = !service.isRegistrationRefused;
      return isRegistered ? 'registered' : 'refused';
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async unregister() {
      isRegistered = false;
    },
  };
  return service;
}
