import { admitFromHome, expect, goOffline, goOnline, test } from '../support/browser';

test('waiting and not saved changes', async ({ ownerPage: page, library, captureScreen }) => {
  await expect(page.getByText('Seats today')).toBeVisible();
  await goOffline(page);
  await admitFromHome(page, 'Anjali Mishra', '9812340567');

  await page.goto('/');
  await expect(page.getByText('Offline · 1 change')).toBeVisible();
  await captureScreen(page, 'home-offline');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Sync/ }).click();
  await captureScreen(page, 'sync-waiting');

  await library.admitStudent({ name: 'Vikas Rao' });
  await goOnline(page);
  await expect(page.getByRole('button', { name: 'Pick another seat' })).toBeVisible();
  await captureScreen(page, 'sync-not-saved', { includeNarrow: true });
  await page.getByRole('button', { name: 'Discard' }).click();
  await captureScreen(page, 'sync-discard');
  await page.getByRole('button', { name: 'Keep' }).click();

  await page.goto('/libraries');
  await expect(page.getByText('Only on this phone')).toBeVisible();
  await captureScreen(page, 'libraries-not-saved');
});
