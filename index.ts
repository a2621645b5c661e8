// This import must come first: it sets up the runtime that Expo Router needs.
import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { MissingSettingsApp } from './src/MissingSettingsApp';
import { RootApp } from './src/RootApp';
import { createDeviceServices } from './src/services/device';
import { logUncaughtErrors } from './src/services/device/errors/uncaughtErrors';
import {
  addAbortTimeout,
  createFirebaseClients,
  createFirebaseServices,
} from './src/services/firebase';
import { parseBuildSettings } from './src/services/buildSettings';

const settingsResult = parseBuildSettings(Constants.expoConfig?.extra?.settings);

if (settingsResult.isComplete) {
  globalThis.fetch = addAbortTimeout(globalThis.fetch);
  const { privacyPolicyUrl, ...firebaseSettings } = settingsResult.settings;
  const clients = createFirebaseClients(firebaseSettings, getReactNativePersistence(AsyncStorage));
  const services = {
    ...createDeviceServices(),
    ...createFirebaseServices(clients),
    privacyPolicyUrl,
  };
  logUncaughtErrors(services.errorLog);
  registerRootComponent(() => createElement(RootApp, { services }));
} else {
  const variableNames = settingsResult.missingVariableNames;
  registerRootComponent(() => createElement(MissingSettingsApp, { variableNames }));
}
