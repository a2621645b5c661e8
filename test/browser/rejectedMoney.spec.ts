import type { Page } from '@playwright/test';

import {
  admitFromHome,
  expect,
  goOffline,
  goOnline,
  openLibrary,
  pressButton,
  test,
} from '../support/browser';
import { sendMutation } from '../support/functionCalls';
import { buildExpense, buildRefund } from '../support/mutationBuilders';

async function openCollectSheet(page: Page, studentId: string) {
  await page.goto(`/student/${studentId}`);
  await pressButton(page, /^Collect/);
}

async function recordCash(page: Page) {
  await pressButton(page, 'Record ₹750 in cash');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('of two phones that collect the same ₹750, the later one removes its copy, and the owner sees that', async ({
  page,
  library,
  openSecondPhone,
}) => {
  const { studentId } = await library.admitStudent({ name: 'Asha', paidPaise: 50_00 });
  const manager = await library.addManager(['students', 'fees'], { displayName: 'Ravi' });
  const ownerPage = await openSecondPhone();
  await Promise.all([openLibrary(page, library, manager), openLibrary(ownerPage, library)]);
  await Promise.all([openCollectSheet(page, studentId), openCollectSheet(ownerPage, studentId)]);
  await goOffline(page);
  await Promise.all([recordCash(page), recordCash(ownerPage)]);
  await expect.poll(() => library.listRecords('payments')).toHaveLength(2);

  await goOnline(page);
  await pressButton(page, 'Review');
  await expect(page.getByText(/already took ₹750 in cash on/)).toBeVisible();
  await expect(ownerPage.getByText('₹750 is not in your records')).toBeVisible();
  await pressButton(page, 'Same payment, remove this copy');
  await pressButton(page, 'Remove this copy');

  await expect(page.getByText('Everything is saved')).toBeVisible();
  await ownerPage.goto('/review');
  await expect(ownerPage.getByText(/^₹750 · .* · Same payment$/)).toBeVisible();
  expect(await library.listRecords('invoices')).toMatchObject([{ paidPaise: 800_00 }]);
});

test("the owner records a revoked manager's offline ₹750 under the manager's name", async ({
  page,
  library,
  openSecondPhone,
}) => {
  const { studentId } = await library.admitStudent({ name: 'Asha', paidPaise: 50_00 });
  const manager = await library.addManager(['students', 'fees'], { displayName: 'Ravi' });
  const ownerPage = await openSecondPhone();
  await Promise.all([openLibrary(page, library, manager), openLibrary(ownerPage, library)]);
  await openCollectSheet(page, studentId);
  await goOffline(page);
  await recordCash(page);
  await library.revokeManager(manager);
  await goOnline(page);

  await pressButton(ownerPage, 'Review');
  await pressButton(ownerPage, 'Record ₹750');
  await ownerPage.getByRole('alertdialog').getByRole('button', { name: 'Record ₹750' }).click();

  await expect
    .poll(() => library.listRecords('payments'))
    .toContainEqual(expect.objectContaining({ amountPaise: 750_00, recordedBy: manager.userId }));
});

test("the owner records a revoked manager's expense and refund", async ({ page, library }) => {
  const { invoiceId } = await library.admitStudent({ paidPaise: 800_00 });
  const manager = await library.addManager(['fees', 'expenses']);
  await library.revokeManager(manager);
  const { today } = library;
  await sendMutation(library, buildExpense({ amountPaise: 500_00, date: today }), manager);
  await sendMutation(
    library,
    buildRefund({ invoiceId, amountPaise: 200_00, paidOn: today }),
    manager,
  );
  await openLibrary(page, library);
  await pressButton(page, 'Review');

  for (const name of ['Record ₹500', 'Record ₹200']) {
    await pressButton(page, name);
    await page.getByRole('alertdialog').getByRole('button', { name }).click();
  }

  await expect.poll(() => library.listRecords('invoices')).toMatchObject([{ paidPaise: 600_00 }]);
  expect(await library.listRecords('expenses')).toMatchObject([
    { amountPaise: 500_00, recordedBy: manager.userId },
  ]);
});

test("the owner admits a revoked manager's student without typing their details again", async ({
  page,
  library,
}) => {
  const manager = await library.addManager(['students', 'fees']);
  await library.revokeManager(manager);
  const admission = library.buildAdmission({
    name: 'मीरा',
    mobile: '9812340567',
    paidPaise: 500_00,
  });
  await sendMutation(library, admission, manager);
  await openLibrary(page, library);
  await pressButton(page, 'Review');

  await pressButton(page, 'Add student');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('मीरा');
  await expect(page.getByRole('textbox', { name: 'Mobile' })).toHaveValue('9812340567');
});

test('the open page of a refused admission says that it was not saved', async ({
  ownerPage: page,
  library,
}) => {
  await expect(page.getByText('Seats today')).toBeVisible();
  await goOffline(page);
  await admitFromHome(page, 'Anjali Mishra', '9812340567');
  await library.admitStudent({ name: 'Vikas Rao' });

  await goOnline(page);

  await expect(page.getByText('Anjali Mishra was not saved')).toBeVisible();
  await expect(page.getByText('Student not found')).toHaveCount(0);
});

test('a refused admission is read and corrected in Hindi', async ({ ownerPage: page, library }) => {
  await expect(page.getByText('Seats today')).toBeVisible();
  await goOffline(page);
  await admitFromHome(page, 'मीरा', '9812340567');
  await library.admitStudent({ name: 'विकास' });
  await page.evaluate(() => window.devControls.setLanguage('hi'));
  await goOnline(page);

  await expect(page.getByText('मीरा का दाखिला सेव नहीं हुआ')).toBeVisible();
  await pressButton(page, 'देखें और सुधारें');
  await pressButton(page, 'दूसरी सीट चुनें');
  await pressButton(page, /S2/);
  await pressButton(page, /सेव करें$/);

  await expect.poll(() => library.listRecords('payments')).toMatchObject([{ amountPaise: 500_00 }]);
});
