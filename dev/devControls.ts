import { DevSettings } from 'react-native';

import type { FakePushService } from './fakes/fakePushService';
import { FAKE_STORE_MODES, type FakeSubscriptionService } from './fakes/fakeSubscriptionService';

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
