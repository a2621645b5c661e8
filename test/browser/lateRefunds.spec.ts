import { expect, goOffline, goOnline, openLibrary, pressButton, test } from '../support/browser';
import { buildPayment, buildRefund } from '../support/mutationBuilders';

test('the refund of a payment that another phone took first is refused with it', async ({
  page,
  library,
}) => {
  const ids = await library.admitStudent({ name: 'Asha' });
  await openLibrary(page, library, await library.addManager(['students', 'fees']));
  await page.goto(`/invoice/${ids.invoiceId}/edit`);
  await pressButton(page, /^Collect/);
  await goOffline(page);
  await pressButton(page, 'Record ₹800 in cash');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, 'Refund');
  await page.getByRole('textbox', { name: 'Amount' }).fill('800');
  await pressButton(page, 'Refund ₹800 in cash');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await library.runMutations([
    buildPayment({ ...ids, amountPaise: 800_00, mode: 'upi', paidOn: library.today }),
  ]);

  await goOnline(page);
  await page.goto('/sync');

  await expect(page.getByText(/^The payment that this refund returns was not saved/)).toBeVisible();
  expect(await library.listRecords('payments')).toMatchObject([
    { kind: 'payment', amountPaise: 800_00, mode: 'upi' },
  ]);
});

test("an offline invoice edit is refused after another phone's full refund", async ({
  page,
  library,
}) => {
  const { invoiceId } = await library.admitStudent({ name: 'Asha', paidPaise: 800_00 });
  await openLibrary(page, library);
  await page.goto(`/invoice/${invoiceId}/edit`);
  await page.getByRole('textbox', { name: 'Fee' }).fill('700');
  await goOffline(page);
  await pressButton(page, 'Save invoice');
  await expect(page.getByRole('button', { name: 'Refund ₹100' }).first()).toBeVisible();
  await library.runMutations([
    buildRefund({ invoiceId, amountPaise: 800_00, paidOn: library.today }),
  ]);

  await goOnline(page);
  await page.goto('/sync');

  await expect(page.getByText(/recorded a refund on/)).toBeVisible();
  expect(await library.listRecords('invoices')).toMatchObject([{ amountPaise: 0, paidPaise: 0 }]);
});
