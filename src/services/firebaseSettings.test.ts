import { parseFirebaseSettings } from './firebaseSettings';

test('complete settings are returned without surrounding spaces', () => {
  expect(parseFirebaseSettings({ apiKey: ' key ', projectId: 'project', appId: 'app' })).toEqual({
    isComplete: true,
    settings: { apiKey: 'key', projectId: 'project', appId: 'app' },
  });
});

test('an absent or empty setting is named by its environment variable', () => {
  expect(parseFirebaseSettings({ apiKey: '', projectId: 'project' })).toEqual({
    isComplete: false,
    missingVariableNames: ['FIREBASE_API_KEY', 'FIREBASE_APP_ID'],
  });
});

test('a config without Firebase settings lacks all three', () => {
  expect(parseFirebaseSettings(undefined).missingVariableNames).toHaveLength(3);
});
