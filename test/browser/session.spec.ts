import { expect, goOffline, test } from '../support/browser';

test('the app reopens on the last library while offline', async ({ ownerPage }) => {
  await expect(ownerPage.getByRole('button', { name: 'Add Student' })).toBeVisible();

  await goOffline(ownerPage);
  await ownerPage.reload();

  await expect(ownerPage.getByRole('heading', { name: 'North Hall' })).toBeVisible();
  await expect(ownerPage.getByRole('button', { name: 'Add Student' })).toBeVisible();
});
