import { createFakeClock } from '../../../../dev/fakes/fakeClock';
import { createFakeStorage } from '../../../../dev/fakes/fakeStorage';
import { createErrorLog } from '../../errorLog';
import { logUncaughtErrors } from './uncaughtErrors';

test('a fatal error is stored before the default handler ends the app', async () => {
  const storage = createFakeStorage();
  const storedAtExit = new Promise((resolve) => {
    ErrorUtils.setGlobalHandler(() => resolve(storage.getItem('errorLog/v1')));
  });
  logUncaughtErrors(createErrorLog(storage, createFakeClock(0)));

  ErrorUtils.getGlobalHandler()(new RangeError('Failed'), true);

  expect(await storedAtExit).toContain('uncaught: RangeError');
});
