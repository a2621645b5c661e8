import {
  expect,
  goOffline,
  goOnline,
  openLibrary,
  readDeviceState,
  test,
  waitForSharedFile,
} from '../support/browser';
import { buildExpense } from '../support/mutationBuilders';

test('acceptance 8: income of 10,000 and expenses of 12,000 show a loss of 2,000', async ({
  page,
  library,
}) => {
  await library.admitStudent({ feePaise: 10_000_00, paidPaise: 10_000_00 });
  await library.runMutations([buildExpense({ date: library.today, amountPaise: 12_000_00 })]);
  await openLibrary(page, library);

  await page.getByRole('button', { name: /₹2,000\s*Loss/ }).click();

  await expect(page.getByTestId('net-profit')).toHaveText('₹2,000Loss');
  await expect(page.getByRole('group', { name: 'Cash: ₹10,000' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Rent: ₹12,000' })).toBeVisible();
});

test('acceptance 10: an expense recorded offline shows Pending sync and syncs when online', async ({
  ownerPage: page,
  library,
}) => {
  await page.getByRole('button', { name: /₹0\s*Expenses/ }).click();
  await expect(page.getByText('No expenses')).toBeVisible();
  await goOffline(page);

  await page.getByRole('button', { name: 'Add Expense' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('850');
  await page.getByRole('radio', { name: 'Supplies' }).click();
  await page.getByRole('button', { name: 'Save expense' }).click();

  const expenseRow = page.getByTestId('expense-row');
  await expect(expenseRow).toContainText('₹850');
  await expect(expenseRow).toContainText('Pending sync');
  expect(await library.listRecords('expenses')).toEqual([]);

  await goOnline(page);

  await expect(expenseRow).not.toContainText('Pending sync');
  expect(await library.listRecords('expenses')).toMatchObject([
    { category: 'supplies', amountPaise: 850_00 },
  ]);
});

test('acceptance 12: a student report exported as PDF opens in the share sheet', async ({
  page,
  library,
}) => {
  await library.admitStudent({ name: 'Priya Sharma' });
  await openLibrary(page, library);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Reports' }).click();

  await page.getByRole('button', { name: 'Share as PDF' }).click();

  const { fileName, fileType, bytes } = await waitForSharedFile(page);
  expect(fileName).toMatch(/^Student list - \w+ \d{4} - North Hall/);
  expect(fileType).toBe('pdf');
  expect(bytes.toString('latin1')).toMatch(/^%PDF-.*\/Type \/Page\b.*%%EOF\s*$/s);
  expect((await readDeviceState(page)).renderedHtml.join()).toContain('Priya Sharma');
});
