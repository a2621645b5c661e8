import { expect, openLibrary, pressButton, test } from '../support/browser';
import { buildAdvance } from '../support/mutations/heldMoneyMutations';

test('a deposit is taken, and then applied to a due', async ({ page, library }) => {
  const { studentId } = await library.admitStudent({ name: 'Asha', paidPaise: 600_00 });
  await openLibrary(page, library);
  await page.goto(`/student/${studentId}/held-money`);

  await pressButton(page, 'Take money');
  await page.getByRole('textbox', { name: 'Amount' }).fill('300');
  await pressButton(page, 'Record ₹300 in cash');
  await pressButton(page, 'Settle');
  await pressButton(page, 'Apply ₹200 to dues');

  await expect(page.getByRole('group', { name: 'Deposit held: ₹100' })).toBeVisible();
  await expect.poll(() => library.listRecords('invoices')).toMatchObject([{ paidPaise: 800_00 }]);
});

test('Collect uses an advance, and asks for the rest', async ({ page, library }) => {
  const { studentId } = await library.admitStudent({ name: 'Asha' });
  await library.runMutations([buildAdvance(studentId, library.today, 200_00)]);
  await openLibrary(page, library);

  await pressButton(page, 'Collect Fee');
  await pressButton(page, /^Collect, Asha/);
  await pressButton(page, 'Record ₹600 in cash');

  await expect.poll(() => library.listRecords('invoices')).toMatchObject([{ paidPaise: 800_00 }]);
});

test('Home names the advance that paid part of today’s fees', async ({ page, library }) => {
  const { studentId } = await library.admitStudent({ name: 'Asha' });
  await library.runMutations([buildAdvance(studentId, library.today, 200_00)]);
  await openLibrary(page, library);

  await pressButton(page, 'Collect from Asha');
  await pressButton(page, 'Record ₹600 in cash');

  await expect(page.getByTestId('today-card')).toContainText('₹200 from the advance');
});
