import { randomUUID } from 'node:crypto';

import {
  createFakeAppearance,
  createFakeDatePicker,
  createFakeFilePicker,
  createFakeHaptics,
  createFakeLinks,
  createFakePdf,
  createFakePhotos,
  createFakeSharing,
  createFakeWakeLock,
} from '../../dev/fakes/fakeDevice';
import { createFakeLocale } from '../../dev/fakes/fakeLocale';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createErrorLog } from '../../src/services/errorLog';
import type { Clock } from '../../src/services/interfaces';

/** The in-memory device services of one phone. */
export function createTestDevice<DeviceClock extends Clock>(clock: DeviceClock) {
  const reportedErrors: { operationName: string; error: unknown }[] = [];
  return {
    appVersion: '1.0.0',
    privacyPolicyUrl: 'https://example.com/privacy',
    clock,
    errorLog: createErrorLog(createFakeStorage(), clock),
    generateId: (): string => randomUUID(),
    reportedErrors,
    reportError(operationName: string, error: unknown) {
      reportedErrors.push({ operationName, error });
    },
    storage: createFakeStorage(),
    network: createFakeNetwork(),
    photos: createFakePhotos(randomUUID),
    datePicker: createFakeDatePicker(),
    pdf: createFakePdf(),
    sharing: createFakeSharing(),
    filePicker: createFakeFilePicker(),
    links: createFakeLinks(),
    haptics: createFakeHaptics(),
    wakeLock: createFakeWakeLock(),
    appearance: createFakeAppearance(),
    locale: createFakeLocale(),
  };
}
