import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { createErrorLog } from '../errorLog';
import type { KeyValueStorage, Services } from '../interfaces';
import { appearance } from './appearance';
import { createDatePickerService } from './datePicker/datePicker';
import { reportError } from './errors/reportError';
import { filePicker } from './files/filePicker';
import { pdf } from './files/pdf';
import { photos } from './files/photos';
import { createSharingService } from './files/sharing';
import { removeStaleFiles } from './files/temporaryFiles';
import { haptics } from './haptics';
import { links } from './links';
import { locale } from './locale';
import { createNetworkService } from './network';
import { storage } from './storage';
import { wakeLock } from './wakeLock';

export type DeviceServices = Omit<
  Services,
  'auth' | 'backend' | 'subscriptions' | 'push' | 'privacyPolicyUrl'
>;

/** The services that need only the JavaScript runtime, the app config and a storage. */
export function createRuntimeServices(logStorage: KeyValueStorage) {
  const clock = { getNowMs: () => Date.now() };
  const errorLog = createErrorLog(logStorage, clock);
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    clock,
    generateId: () => randomUUID(),
    errorLog,
    reportError(operationName, error) {
      reportError(operationName, error);
      void errorLog.addError(operationName, error);
    },
  } satisfies Partial<DeviceServices>;
}

export function createDeviceServices(): DeviceServices {
  removeStaleFiles();
  return {
    ...createRuntimeServices(storage),
    storage,
    network: createNetworkService(),
    photos,
    datePicker: createDatePickerService(),
    pdf,
    sharing: createSharingService(),
    filePicker,
    links,
    haptics,
    wakeLock,
    appearance,
    locale,
  };
}
