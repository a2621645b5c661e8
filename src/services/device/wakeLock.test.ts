import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { wakeLock } from './wakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('releasing one lock leaves the other active', async () => {
  activateKeepAwakeAsync.mockResolvedValue(undefined);
  const releaseFirst = wakeLock.keepScreenAwake();
  wakeLock.keepScreenAwake();

  releaseFirst();
  await new Promise(setImmediate);

  expect(activateKeepAwakeAsync.mock.calls).toEqual([['wakeLock1'], ['wakeLock2']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['wakeLock1']]);
});
