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
import {
  addAbortTimeout,
  createFirebaseClients,
  createFirebaseServices,
} from './src/services/firebase';
import { parseFirebaseSettings } from './src/services/firebaseSettings';

const settingsResult = parseFirebaseSettings(Constants.expoConfig?.extra?.firebase);

if (settingsResult.isComplete) {
  globalThis.fetch = addAbortTimeout(globalThis.fetch);
  const clients = createFirebaseClients(
    settingsResult.settings,
    getReactNativePersistence(AsyncStorage),
  );
  const services = { ...createDeviceServices(), ...createFirebaseServices(clients) };
  registerRootComponent(() => createElement(RootApp, { services }));
} else {
  const variableNames = settingsResult.missingVariableNames;
  registerRootComponent(() => createElement(MissingSettingsApp, { variableNames }));
}
