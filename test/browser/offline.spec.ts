import { admitFromHome, expect, goOffline, goOnline, openLibrary, test } from '../support/browser';

test('an offline admission survives a restart and syncs as one student, payment and receipt', async ({
  ownerPage: page,
  library,
}) => {
  await expect(page.getByText('Seats today')).toBeVisible();
  await goOffline(page);
  await admitFromHome(page, 'Anjali Mishra', '9812340567');

  await page.goto('/');
  await expect(page.getByText('Offline · 1 change saved on this phone')).toBeVisible();
  await goOnline(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('All changes synced')).toBeVisible();

  expect(await library.listRecords('students')).toMatchObject([{ name: 'Anjali Mishra' }]);
  expect(await library.listRecords('payments')).toMatchObject([{ amountPaise: 500_00 }]);
  expect(await library.listRecords('invoices')).toMatchObject([{ receiptNo: 1 }]);
});

test('of two phones that take one seat, the later one corrects its "Not saved" entry', async ({
  ownerPage: page,
  library,
  openSecondPhone,
}) => {
  const secondPage = await openSecondPhone();
  await openLibrary(secondPage, library);
  await expect(page.getByText('Seats today')).toBeVisible();
  await goOffline(page);
  await admitFromHome(page, 'Anjali Mishra', '9812340567');
  await admitFromHome(secondPage, 'Vikas Rao', '9812340568');
  await expect.poll(() => library.listRecords('memberships')).toHaveLength(1);

  await goOnline(page);
  await page.goto('/sync');
  await expect(page.getByText(/^S1 is taken by Vikas Rao/)).toBeVisible();
  await page.getByRole('button', { name: 'Pick another seat' }).click();
  await page.getByRole('button', { name: /^Seat/ }).click();
  await page.getByRole('radio', { name: /^S2/ }).click();
  await page.getByRole('button', { name: 'Save student' }).click();

  await expect
    .poll(() => library.listRecords('payments'))
    .toMatchObject([{ amountPaise: 500_00 }, { amountPaise: 500_00 }]);
  await page.goto('/sync');
  await expect(page.getByText('Everything is saved')).toBeVisible();
});
