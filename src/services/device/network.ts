import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../interfaces';

export function createNetworkService(): NetworkService {
  // The reachability check polls a Google address, and its failure says nothing about our server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    watchConnection(listener) {
      let wasOnline: boolean | null = null;
      return NetInfo.addEventListener((state) => {
        // An unknown state (`null`) counts as online, so that it never holds back the queue.
        const isOnline = state.isConnected !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
