import { getLibraryPath, markRestored, PROTOCOL_VERSION } from '../../src/domain';
import { expect, openLibrary, pressButton, signIn, test } from '../support/browser';

async function updateLibrary(library, changes: object) {
  const stored = await library.fetchLibrary();
  await library.server.database.runTransaction(async (transaction) =>
    transaction.setDocument(getLibraryPath(stored.id), { ...stored, ...changes }),
  );
}

test('a library that was restored from a backup', async ({ page, library, captureScreen }) => {
  const backup = await library.fetchLibrary();
  await library.admitStudent({ name: 'Meera Kumari', mobile: '9123400001', paidPaise: 800_00 });
  await library.admitStudent({
    name: 'Rahul Verma',
    mobile: '9123400002',
    seatLabel: 'S2',
    paidPaise: 500_00,
  });
  await openLibrary(page, library);
  await expect(page.getByText('₹1,300').first()).toBeVisible();

  const { restoreEpoch, restoredSequenceNumber } = markRestored(backup, Date.now(), 0);
  await updateLibrary(library, { restoreEpoch, restoredSequenceNumber });
  await expect(page.getByText('This library was restored from a backup')).toBeVisible();
  await expect(page.getByText('Rahul Verma')).toBeVisible();
  await captureScreen(page, 'recovery-restored', { includeNarrow: true });

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export this phone’s copy');
  expect((await download).suggestedFilename()).toMatch(/before restore.*\.xlsx$/);

  await pressButton(page, 'Download again');
  await expect(page.getByText('Replace this phone’s copy?')).toBeVisible();
  await captureScreen(page, 'recovery-restored-confirm');
  await pressButton(page, 'Replace');
  await expect(page.getByRole('tab', { name: 'Students' })).toBeVisible();
});

test('a library of a later release', async ({ page, library, captureScreen }) => {
  await updateLibrary(library, { dataVersion: PROTOCOL_VERSION + 1 });
  await signIn(page, library.owner);
  await page.getByRole('button', { name: 'North Hall' }).click();
  await expect(page.getByText('Update Baithak to open this library')).toBeVisible();
  await captureScreen(page, 'recovery-update', { includeNarrow: true });

  await pressButton(page, 'Open another library');
  await expect(page).toHaveURL(/libraries$/);
});
