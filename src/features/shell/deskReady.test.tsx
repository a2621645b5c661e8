import { act, screen, waitFor } from '@testing-library/react-native';

import { addLeftStudents } from '../../../test/support/addLeftStudents';
import { renderApp, seedTestLibrary } from '../../../test/support/renderApp';
import { pressControl, waitForRecord } from '../../../test/support/screenActions';
import { getManifestKey, parseManifest } from '../../sync/cache/cacheFormat';

/** Restarts the app at `getUrl`, with the read of the archive pending until `finishArchiveRead`. */
async function startWithPendingArchive(getUrl: (studentId: string) => string) {
  const library = await seedTestLibrary();
  await addLeftStudents(library, 1);
  const { studentId } = await library.admitStudent({ name: 'Asha' });
  const app = await renderApp('/more', { library });
  const { storage } = app.services;
  const manifestKey = getManifestKey(library.owner.userId, library.libraryId);
  await waitFor(async () => expect(await storage.getItem(manifestKey)).not.toBeNull());
  const { chunks } = parseManifest(await storage.getItem(manifestKey));
  const archiveChunk = chunks.find(({ lastDeskDate }) => lastDeskDate < library.today);

  let resolveRead;
  const archiveRead = new Promise((resolve) => (resolveRead = resolve));
  const { getItems } = storage;
  jest.spyOn(storage, 'getItems').mockImplementation(async (keys) => {
    if (keys.some((key) => key.endsWith(`/${archiveChunk.id}`))) await archiveRead;
    return getItems(keys);
  });
  await app.restartApp(getUrl(studentId));
  return { library, finishArchiveRead: () => act(async () => resolveRead()) };
}

test('a fee is collected while the archive loads', async () => {
  const { library, finishArchiveRead } = await startWithPendingArchive((id) => `/student/${id}`);

  await pressControl(/^Collect/);
  await pressControl('Record ₹800 in cash');

  expect(await screen.findByText(/^₹800 .*Asha/)).toBeOnTheScreen();
  await finishArchiveRead();
  await waitForRecord(library, 'payments', { amountPaise: 800_00, paidOn: library.today });
});

test('Fee history waits for the archive', async () => {
  const { finishArchiveRead } = await startWithPendingArchive(() => '/fees');
  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('Asha')).not.toBeOnTheScreen();

  await finishArchiveRead();

  expect(await screen.findByText('Asha')).toBeOnTheScreen();
});
