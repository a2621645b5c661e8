import { parseBuildSettings } from './buildSettings';

const SETTINGS = {
  apiKey: 'key',
  projectId: 'project',
  appId: 'app',
  privacyPolicyUrl: 'https://example.com/privacy',
};

test('complete settings are returned without surrounding spaces', () => {
  expect(parseBuildSettings({ ...SETTINGS, apiKey: ' key ' })).toEqual({
    isComplete: true,
    settings: SETTINGS,
  });
});

test('an absent or empty setting is named by its environment variable', () => {
  expect(parseBuildSettings({ ...SETTINGS, apiKey: '', appId: undefined })).toEqual({
    isComplete: false,
    missingVariableNames: ['FIREBASE_API_KEY', 'FIREBASE_APP_ID'],
  });
});

test('the privacy policy needs an https address', () => {
  const result = parseBuildSettings({ ...SETTINGS, privacyPolicyUrl: 'example.com/privacy' });

  expect(result.missingVariableNames).toEqual(['PRIVACY_POLICY_URL']);
});

test('a config without settings lacks all four', () => {
  expect(parseBuildSettings(undefined).missingVariableNames).toHaveLength(4);
});
