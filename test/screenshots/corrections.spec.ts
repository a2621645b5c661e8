import { DAY_MS } from '../../src/domain';
import { buildRefund } from '../support/mutationBuilders';
import {
  admitFromHome,
  closeSheet,
  expect,
  goOffline,
  goOnline,
  openLibrary,
  pressButton,
  test,
} from '../support/browser';

test('a refund and an invoice edit that were not saved', async ({
  page,
  library,
  captureScreen,
}) => {
  const { invoiceId } = await library.admitStudent({ name: 'Anjali Mishra', paidPaise: 500_00 });
  await openLibrary(page, library);
  await page.goto(`/invoice/${invoiceId}/edit`);
  await page.getByRole('textbox', { name: 'Discount' }).fill('700');
  await goOffline(page);
  await pressButton(page, 'Save invoice');
  await pressButton(page, 'Refund ₹400');
  await pressButton(page, 'Refund ₹400 in cash');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await library.runMutations([
    buildRefund({ invoiceId, amountPaise: 200_00, paidOn: library.today }),
  ]);
  await goOnline(page);

  await page.goto('/sync');
  const correctButtons = page.getByRole('button', { name: 'Correct', exact: true });
  await expect(correctButtons).toHaveCount(2);
  await captureScreen(page, 'correction-list', { includeNarrow: true });
  await correctButtons.last().click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('300');
  await captureScreen(page, 'correction-refund', { includeNarrow: true });
  await pressButton(page, 'Refund ₹300 in cash');
  await expect(correctButtons).toHaveCount(1);
  await correctButtons.click();
  await expect(page.getByRole('textbox', { name: 'Discount' })).toHaveValue('700');
  await captureScreen(page, 'correction-invoice');
});

test('a plan and seats that were not saved', async ({ ownerPage: page, captureScreen }) => {
  await goOffline(page);
  // The server rejects whatever a phone saves with a wrong clock.
  await page.clock.setSystemTime(Date.now() + 5 * DAY_MS);
  await page.goto('/plans');
  await pressButton(page, 'Add plan');
  await page.getByRole('textbox', { name: 'Fee', exact: true }).fill('950');
  await pressButton(page, 'Save plan');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goto('/seats');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Add seats');
  await page.getByRole('dialog').getByRole('button', { name: /^Add / }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.clock.setSystemTime(Date.now());
  await goOnline(page);

  await page.goto('/sync');
  await expect(page.getByRole('button', { name: 'Open Seats' })).toBeVisible();
  await captureScreen(page, 'correction-links');
  await pressButton(page, 'Correct');
  await captureScreen(page, 'correction-plan');
  await closeSheet(page);
  await pressButton(page, 'Open Seats');
  await expect(page.getByRole('button', { name: 'Find a seat' })).toBeVisible();
});

test('signing in while changes wait', async ({ ownerPage: page, captureScreen }) => {
  await goOffline(page);
  await admitFromHome(page, 'Anjali Mishra', '9812340567');
  await page.goto('/settings');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out anyway');

  await expect(page.getByText(/^Some changes are only on this phone/)).toBeVisible();
  await captureScreen(page, 'sign-in-unsynced', { includeNarrow: true });
});
