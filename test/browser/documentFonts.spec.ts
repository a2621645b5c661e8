import { expect, openLibrary, pressButton, test, waitForSharedFile } from '../support/browser';

test('a receipt for a Hindi name is printed in the bundled font', async ({ page, library }) => {
  const { invoiceId } = await library.admitStudent({ name: 'मीरा शर्मा', paidPaise: 80_000 });
  await openLibrary(page, library);
  await page.goto(`/invoice/${invoiceId}/receipt`);

  await pressButton(page, /PDF/);

  const { bytes } = await waitForSharedFile(page);
  expect(bytes.toString('latin1')).toContain('Mukta');
});
