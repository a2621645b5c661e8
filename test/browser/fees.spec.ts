import type { Locator, Page } from '@playwright/test';
import jsQR from 'jsqr';

import { expect, openLibrary, startTapCounter, test, waitForSharedFile } from '../support/browser';
import { buildPayment, buildRenewal } from '../support/mutationBuilders';

async function openFeeHistory(page: Page) {
  await page.getByRole('button', { name: 'Collect Fee' }).click();
}

/** Decodes the pixels that the screen shows, as a scanner would. */
async function decodeQrCode(image: Locator): Promise<string | undefined> {
  const base64 = (await image.screenshot({ scale: 'css' })).toString('base64');
  const { pixels, width, height } = await image.page().evaluate(async (pngBase64) => {
    const screenshot = new Image();
    screenshot.src = `data:image/png;base64,${pngBase64}`;
    await screenshot.decode();
    const context = new OffscreenCanvas(screenshot.width, screenshot.height).getContext('2d')!;
    context.drawImage(screenshot, 0, 0);
    const imageData = context.getImageData(0, 0, screenshot.width, screenshot.height);
    return { pixels: imageData.data, width: imageData.width, height: imageData.height };
  }, base64);
  return jsQR(pixels, width, height)?.data;
}

test('acceptance 5: the UPI filter lists only UPI payments, and the totals match them', async ({
  page,
  library,
}) => {
  const asha = await library.admitStudent({ name: 'Asha', paidPaise: 500_00 });
  await library.runMutations([
    buildPayment({ ...asha, amountPaise: 300_00, mode: 'upi', paidOn: library.today }),
  ]);
  await library.admitStudent({ name: 'Bimal', seatLabel: 'S2', paidPaise: 600_00, mode: 'upi' });
  await library.admitStudent({ name: 'Charu', seatLabel: 'S3', paidPaise: 100_00 });
  await openLibrary(page, library);
  await openFeeHistory(page);

  await page.getByRole('button', { name: 'Payment mode: All modes' }).click();
  await page.getByRole('radio', { name: 'UPI', exact: true }).click();

  const cards = page.getByTestId('invoice-card').filter({ visible: true });
  await expect(cards).toHaveCount(2);
  await expect(cards.filter({ hasText: 'Asha' })).toContainText('· UPI₹300');
  await expect(cards.filter({ hasText: 'Bimal' })).toContainText('· UPI₹600');
  await expect(cards.filter({ hasText: 'Cash' })).toHaveCount(0);
  await expect(page.getByRole('group', { name: 'Total paid: ₹900' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Total due: ₹200' })).toBeVisible();
});

test('acceptance 6: raising a paid invoice from 800 to 900 makes it partial with 100 due', async ({
  page,
  library,
}) => {
  await library.admitStudent({ name: 'Asha', paidPaise: 800_00 });
  await openLibrary(page, library);
  await openFeeHistory(page);

  await page.getByRole('button', { name: 'Edit, Asha' }).click();
  await page.getByRole('textbox', { name: 'Fee' }).fill('900');
  await expect(page.getByTestId('invoice-preview')).toContainText('Partial');
  await page.getByRole('button', { name: 'Save invoice' }).click();

  const card = page.getByTestId('invoice-card');
  await expect(card).toContainText('Partial');
  await expect(card).toContainText('₹800 of ₹900 · ₹100 due');
  await expect
    .poll(() => library.listRecords('invoices'))
    .toMatchObject([{ amountPaise: 900_00, paidPaise: 800_00 }]);
});

test('collecting a due takes 3 taps from Home', async ({ page, library }) => {
  const { invoiceId } = await library.admitStudent({ name: 'Asha', paidPaise: 500_00 });
  await library.admitStudent({ name: 'Bimal', seatLabel: 'S2', paidPaise: 800_00 });
  await openLibrary(page, library);
  const getTapCount = await startTapCounter(page);

  await page.getByRole('button', { name: 'Collect Fee' }).click();
  await page.getByRole('button', { name: 'Collect, Asha' }).click();
  await page.getByRole('button', { name: 'Record ₹300 in cash' }).click();

  await expect
    .poll(() => library.listRecords('invoices'))
    .toContainEqual(expect.objectContaining({ id: invoiceId, paidPaise: 800_00 }));
  expect(await getTapCount()).toBe(3);
});

test('the UPI QR code decodes to the typed amount', async ({ page, library }) => {
  await library.runMutations([{ type: 'editLibrary', input: { changes: { upiId: 'hall@upi' } } }]);
  await library.admitStudent({ name: 'Asha' });
  await openLibrary(page, library);
  await openFeeHistory(page);

  await page.getByRole('button', { name: 'Collect, Asha' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('250.5');
  await page.getByRole('radio', { name: 'UPI', exact: true }).click();
  await page.getByRole('button', { name: 'Show QR for ₹250.50' }).click();

  expect(await decodeQrCode(page.getByRole('img', { name: 'UPI QR code' }))).toBe(
    'upi://pay?pa=hall@upi&pn=North%20Hall&am=250.50&cu=INR&tn=Fee%20Asha',
  );
});

test('the QR code of Cash + UPI decodes to the UPI part', async ({ page, library }) => {
  await library.runMutations([{ type: 'editLibrary', input: { changes: { upiId: 'hall@upi' } } }]);
  await library.admitStudent({ name: 'Asha' });
  await openLibrary(page, library);
  await openFeeHistory(page);

  await page.getByRole('button', { name: 'Collect, Asha' }).click();
  await page.getByRole('radio', { name: 'Cash + UPI' }).click();
  await page.getByRole('textbox', { name: 'Cash part' }).fill('500');
  await page.getByRole('button', { name: 'Show QR for ₹300' }).click();

  expect(await decodeQrCode(page.getByRole('img', { name: 'UPI QR code' }))).toContain(
    '&am=300.00&',
  );
});

test('a receipt reaches the share sheet as a named PDF', async ({ page, library }) => {
  await library.admitStudent({ name: 'Asha', paidPaise: 800_00 });
  await openLibrary(page, library);
  await openFeeHistory(page);

  await page.getByRole('button', { name: 'Receipt, Asha' }).click();
  await page.getByRole('button', { name: 'Share as PDF' }).click();

  const { fileName, bytes } = await waitForSharedFile(page);
  expect(fileName).toBe('Receipt 1 - Asha.pdf');
  expect(bytes.subarray(0, 5).toString()).toBe('%PDF-');
});

test('a double tap on Collect opens the sheet and records nothing', async ({ page, library }) => {
  await library.admitStudent({ name: 'Asha' });
  await openLibrary(page, library);
  await openFeeHistory(page);
  // The second tap hits Record as soon as the sheet renders it, however slow the machine is.
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      const button = document.querySelector<HTMLElement>('[aria-label="Record ₹800 in cash"]');
      if (!button) return;
      observer.disconnect();
      button.click();
    });
    observer.observe(document.body, { childList: true, subtree: true });
  });

  await page.getByRole('button', { name: 'Collect, Asha' }).dblclick();

  await expect(page.getByRole('button', { name: 'Record ₹800 in cash' })).toBeEnabled();
  expect(await library.listRecords('payments')).toEqual([]);
});

test('a double tap on Record saves a part payment once', async ({ page, library }) => {
  await library.admitStudent({ name: 'Asha' });
  await openLibrary(page, library);
  await openFeeHistory(page);
  await page.getByRole('button', { name: 'Collect, Asha' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('100');

  await page.getByRole('button', { name: 'Record ₹100 in cash' }).dblclick();

  await expect(page.getByRole('group', { name: 'Total paid: ₹100' })).toBeVisible();
  await expect.poll(() => library.listRecords('payments')).toMatchObject([{ amountPaise: 100_00 }]);
});

test('₹600 over two invoices has one receipt', async ({ page, library }) => {
  const { studentId } = await library.admitStudent({ name: 'Asha', paidPaise: 749_50 });
  const seatId = library.getSeatId('S1');
  await library.runMutations([
    buildRenewal({ studentId, planId: library.planId, seatId, startDate: '2099-01-01' }),
  ]);
  await openLibrary(page, library);
  await page.goto(`/student/${studentId}`);
  await page.getByRole('button', { name: /^Collect/ }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('600');
  await page.getByRole('button', { name: 'Record ₹600 in cash' }).click();

  await page.getByRole('button', { name: 'Receipt', exact: true }).click();

  await expect(page.getByText('Received', { exact: true }).locator('..')).toContainText('₹600');
  await expect(page.getByText('₹549.50', { exact: true })).toBeVisible();
});

test('a library whose students read Hindi shares its receipt in Hindi', async ({
  page,
  library,
}) => {
  await library.runMutations([
    { type: 'editLibrary', input: { changes: { studentLanguage: 'hi' } } },
  ]);
  await library.admitStudent({ name: 'मीरा', paidPaise: 800_00 });
  await openLibrary(page, library);
  await openFeeHistory(page);

  await page.getByRole('button', { name: 'Receipt, मीरा' }).click();
  await expect(page.getByText('पूरा जमा')).toBeVisible();
  await page.getByRole('button', { name: 'Share as PDF' }).click();

  const { fileName, bytes } = await waitForSharedFile(page);
  expect(fileName).toBe('रसीद 1 - मीरा.pdf');
  expect(bytes.toString('latin1')).toMatch(/\/FontName \/\w+\+[\w-]*Mukta/);
});
