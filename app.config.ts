import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.baithak';
const INDIGO = '#182A47';
const OCHRE = '#E5A44F';

const config: ExpoConfig = {
  name: 'Baithak',
  slug: 'baithak',
  version: '2.0.0',
  scheme: 'baithak',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: INDIGO,
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    // A restored backup would bring back tokens, student data and an old mutation queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: INDIGO,
    },
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera requires it before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: INDIGO },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Baithak uses the camera to take a photo of a student.',
        photosPermission: 'Baithak uses the photo you choose as the photo of a student.',
        microphonePermission: false,
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeMegabytes: 200 }],
    ['./plugins/withAccentColor', { light: INDIGO, dark: OCHRE }],
    './plugins/withoutDeviceTransfer',
    './plugins/withoutRightToLeft',
    // A build with the iOS 27 SDK crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
  extra: {
    settings: {
      apiKey: process.env.FIREBASE_API_KEY,
      projectId: process.env.FIREBASE_PROJECT_ID,
      appId: process.env.FIREBASE_APP_ID,
      privacyPolicyUrl: process.env.PRIVACY_POLICY_URL,
    },
  },
};

export default config;
