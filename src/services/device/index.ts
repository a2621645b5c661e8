import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../interfaces';
import { appearance } from './appearance';
import { createDatePickerService } from './datePicker';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { links } from './links';
import { locale } from './locale';
import { createNetworkService } from './network';
import { pdf } from './pdf';
import { photos } from './photos';
import { reportError } from './reportError';
import { createSharingService } from './sharing';
import { storage } from './storage';
import { wakeLock } from './wakeLock';

export type DeviceServices = Omit<Services, 'auth' | 'backend' | 'subscriptions' | 'push'>;

/** The services that need only the JavaScript runtime and the app config. */
export const runtimeServices = {
  appVersion: Constants.expoConfig?.version ?? '',
  clock: { getNowMs: () => Date.now() },
  generateId: () => randomUUID(),
  reportError,
} satisfies Partial<DeviceServices>;

export function createDeviceServices(): DeviceServices {
  return {
    ...runtimeServices,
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
