import type { NetworkService } from '../../src/services/interfaces';

export const fakeNetwork: NetworkService = {
  watchConnection(listener) {
    function notifyListener() {
      listener(navigator.onLine);
    }

    notifyListener();
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
