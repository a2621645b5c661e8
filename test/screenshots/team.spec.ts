import { closeSheet, expect, goOffline, pressButton, test } from '../support/browser';

async function openFromMore(page, name) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name }).click();
}

test('managers', async ({ ownerPage: page, library, captureScreen }) => {
  await openFromMore(page, 'Managers');
  await expect(page.getByText('No managers yet')).toBeVisible();
  await captureScreen(page, 'managers-empty');

  await library.addManager(['students', 'fees', 'expenses'], { displayName: 'Deepak Yadav' });
  await library.revokeManager(await library.addManager([], { displayName: 'Rohit Meena' }));
  await page.getByRole('button', { name: 'Invite a manager' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill('neha.verma@example.com');
  await page.getByRole('textbox', { name: 'Name' }).fill('Neha Verma');
  await captureScreen(page, 'managers-invite');

  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await expect(page.getByText('Not joined yet')).toBeVisible();
  await captureScreen(page, 'managers', { includeNarrow: true });

  await pressButton(page, /^Neha Verma/);
  await captureScreen(page, 'managers-invite-edit');
  await closeSheet(page);
  await pressButton(page, /^Cancel the invitation/);
  await captureScreen(page, 'managers-invite-cancel');
  await pressButton(page, 'Keep');

  await page.getByRole('button', { name: 'Deepak Yadav' }).click();
  await captureScreen(page, 'managers-permissions');
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await captureScreen(page, 'managers-revoke');
});

test('activity and settings', async ({ demoPage: page, captureScreen }) => {
  await openFromMore(page, 'Activity');
  await expect(page.getByText(/^(Admitted|Renewed|Collected from) /).first()).toBeVisible();
  await captureScreen(page, 'activity', { includeNarrow: true });
  await pressButton(page, /^Staff member/);
  await captureScreen(page, 'activity-staff');
  await closeSheet(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await openFromMore(page, 'Settings');
  await captureScreen(page, 'settings', { includeNarrow: true });
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText(/^This also deletes/)).toBeVisible();
  await captureScreen(page, 'settings-delete-account');
  await closeSheet(page);

  await page.getByRole('button', { name: 'Library profile' }).click();
  await captureScreen(page, 'library-profile');
  await page.getByRole('button', { name: 'Delete this library' }).click();
  await captureScreen(page, 'library-delete');
});

test('notices and offers', async ({ ownerPage: page, captureScreen }) => {
  await openFromMore(page, 'Notices & offers');
  await expect(page.getByText('App update').first()).toBeVisible();
  await captureScreen(page, 'notices');

  await page.evaluate("fakeSubscriptions.mode = 'fail'");
  await page.getByRole('tab', { name: 'Offers' }).click();
  await expect(page.getByText('Could not load offers')).toBeVisible();
  await captureScreen(page, 'offers-error');

  await page.evaluate("fakeSubscriptions.mode = 'slow'");
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('₹199', { exact: true })).toBeVisible();
  await captureScreen(page, 'offers');

  await page.getByRole('button', { name: 'Subscribe for ₹199' }).click();
  await expect(page.getByText('Waiting for the store')).toBeVisible();
  await expect(page.getByText('Your plan')).toBeVisible();
  await captureScreen(page, 'offers-purchased', { includeNarrow: true });
});

test('activity while offline', async ({ ownerPage: page, captureScreen }) => {
  await goOffline(page);
  await openFromMore(page, 'Activity');
  await expect(page.getByText('This needs the internet')).toBeVisible();
  await captureScreen(page, 'activity-offline');
});

test('offers that are loading', async ({ ownerPage: page, captureScreen }) => {
  await openFromMore(page, 'Notices & offers');
  await page.evaluate('void (fakeSubscriptions.listPlans = () => new Promise(() => {}))');
  await page.getByRole('tab', { name: 'Offers' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'offers-loading');
});
