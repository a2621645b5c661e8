import { type DeviceServices, createRuntimeServices } from '../../src/services/device';
import { createHostedDatePicker } from '../../src/services/device/datePicker/hostedDatePicker';
import { addBrowserControls } from '../devControls';
import { createFakeAppearance, createFakeHaptics, createFakeWakeLock } from '../fakes/fakeDevice';
import { createFakeLocale } from '../fakes/fakeLocale';
import { createFakeDeviceState } from './fakeDeviceState';
import { fakeFilePicker } from './fakeFilePicker';
import { fakeLinks } from './fakeLinks';
import { fakeNetwork } from './fakeNetwork';
import { fakePdf } from './fakePdf';
import { fakePhotos } from './fakePhotos';
import { FakePickerView } from './FakePickerView';
import { fakeSharing } from './fakeSharing';
import { fakeStorage } from './fakeStorage';

/** Stand-ins for the phone modules that a browser lacks. */
export function createFakeBrowserServices(): DeviceServices {
  window.fakeDevice = createFakeDeviceState();
  const locale = createFakeLocale(navigator.languages.map((tag) => new Intl.Locale(tag).language));
  addBrowserControls(locale);
  return {
    ...createRuntimeServices(fakeStorage),
    storage: fakeStorage,
    network: fakeNetwork,
    photos: fakePhotos,
    datePicker: createHostedDatePicker(FakePickerView),
    pdf: fakePdf,
    sharing: fakeSharing,
    filePicker: fakeFilePicker,
    links: fakeLinks,
    haptics: createFakeHaptics(),
    wakeLock: createFakeWakeLock(),
    appearance: createFakeAppearance(),
    locale,
  };
}
