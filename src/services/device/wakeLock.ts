import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLockService } from '../interfaces';
import { reportError } from './errors/reportError';

let tagCount = 0;

export const wakeLock: WakeLockService = {
  keepScreenAwake() {
    // Each holder has its own tag, so that one release does not end another's lock.
    tagCount += 1;
    const tag = `wakeLock${tagCount}`;
    const activation = activateKeepAwakeAsync(tag);
    activation.catch((error) => reportError('keepScreenAwake', error));
    return () => {
      activation
        .then(() => deactivateKeepAwake(tag))
        .catch((error) => reportError('releaseWakeLock', error));
    };
  },
};
