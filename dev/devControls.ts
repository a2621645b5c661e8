import { DevSettings } from 'react-native';

import type { Language } from '../src/domain';
import { getLanguage } from '../src/i18n';
import { createLanguagePreview } from './browser/languagePreview';
import type { FakeLocale } from './fakes/fakeLocale';
import type { FakePushService } from './fakes/fakePushService';
import { FAKE_STORE_MODES, type FakeSubscriptionService } from './fakes/fakeSubscriptionService';

declare global {
  interface Window {
    devControls: {
      /** Changes the phone's language, which the app follows unless its user has chosen one. */
      setLanguage(language: Language): void;
      getLanguage(): Language;
      previewLanguage: ReturnType<typeof createLanguagePreview>;
    };
  }
}

/** Adds the controls that browser tests and the browser's console use. */
export function addBrowserControls(locale: FakeLocale): void {
  window.devControls = {
    setLanguage: (language) => locale.setLanguageCodes([language]),
    getLanguage,
    previewLanguage: createLanguagePreview(),
  };
}

/** Adds the controls of both fakes to the developer menu of a phone. */
export function addDevMenuControls(
  subscriptions: FakeSubscriptionService,
  push: FakePushService,
): void {
  for (const mode of FAKE_STORE_MODES) {
    DevSettings.addMenuItem(`Fake store: ${mode}`, () => {
      subscriptions.mode = mode;
    });
  }
  DevSettings.addMenuItem('Fake push: emit a notice', () => {
    const publishedAtMs = Date.now();
    push.emitNotice({
      id: `fake-${publishedAtMs}`,
      title: 'Test notice',
      body: 'Emitted by the fake push service.',
      kind: 'notice',
      publishedAtMs,
    });
  });
  DevSettings.addMenuItem('Fake push: refuse registration', () => {
    push.isRegistrationRefused = true;
    push.unregister();
  });
}
