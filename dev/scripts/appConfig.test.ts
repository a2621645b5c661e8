import { execFileSync } from 'node:child_process';

/** What Expo's config plugins would write into the native projects. */
const appConfig = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'],
    { encoding: 'utf8' },
  ),
);
const { android, ios } = appConfig._internal.modResults;

test('the release has no sitemap route', () => {
  expect(appConfig.extra.router.sitemap).toBe(false);
});

// Libraries add CAMERA and the network state permissions when the manifests are merged.
test('the Android manifest requests only the permissions in use', () => {
  const permissionNames = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  expect(permissionNames.sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android neither backs the app up nor mirrors its layout', () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:supportsRtl': 'false',
  });
});

test('Android’s dialogs take the accent colour', () => {
  const appTheme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');

  expect(appTheme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
  expect(android.colorsNight.resources.color).toContainEqual({
    $: { name: 'colorAccent' },
    _: '#E5A44F',
  });
});

test('iOS asks only for the camera and photos', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('Android has rules against a phone-to-phone transfer', () => {
  expect(android.manifest.manifest.application[0].$['android:dataExtractionRules']).toBe(
    '@xml/data_extraction_rules',
  );
});

test('iOS adopts the scene life cycle', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
});
