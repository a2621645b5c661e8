// This import must come first: it sets up the runtime that Expo Router and Fast Refresh need.
import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { MissingSettingsApp } from '../src/MissingSettingsApp';
import { RootApp } from '../src/RootApp';
import { createDeviceServices } from '../src/services/device';
import { createFirebaseServices } from '../src/services/firebase';
import { parseBuildSettings } from '../src/services/buildSettings';
import type { Services } from '../src/services/interfaces';
import { createFakeBrowserServices } from './browser';
import { addDevMenuControls } from './devControls';
import { createEmulatorClients } from './emulatorClients';
import { createFakePushService } from './fakes/fakePushService';
import { createFakeSubscriptionService } from './fakes/fakeSubscriptionService';
import { getPortsForWebPort } from './localServers';

const isBrowser = Platform.OS === 'web';

// The emulators run on the machine that served this bundle.
const devServerUrl = new URL(isBrowser ? location.href : `http://${Constants.expoConfig?.hostUri}`);

const clients = createEmulatorClients({
  host: devServerUrl.hostname,
  ports: getPortsForWebPort(Number(devServerUrl.port)),
  persistence: isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
});

const subscriptions = createFakeSubscriptionService();
const push = createFakePushService();

// From the debugger console: `fakeSubscriptions.mode = 'fail'`, or `fakePush.emitNotice(…)`.
Object.assign(globalThis, { fakeSubscriptions: subscriptions, fakePush: push });
if (!isBrowser) addDevMenuControls(subscriptions, push);

const services: Services = {
  ...(isBrowser ? createFakeBrowserServices() : createDeviceServices()),
  ...createFirebaseServices(clients),
  subscriptions,
  push,
  privacyPolicyUrl: 'https://example.com/privacy',
};

// The dev entry needs no settings, so this path shows the screen of a release that lacks them.
const emptySettings = parseBuildSettings({});
if (devServerUrl.pathname === '/missing-settings' && !emptySettings.isComplete) {
  const variableNames = emptySettings.missingVariableNames;
  registerRootComponent(() => createElement(MissingSettingsApp, { variableNames }));
} else {
  registerRootComponent(() => createElement(RootApp, { services }));
}
