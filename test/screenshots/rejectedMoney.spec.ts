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
import { sendMutation } from '../support/functionCalls';
import { buildExpense, buildPayment, buildRefund } from '../support/mutationBuilders';

test('a payment that another phone took first', async ({ page, library, captureScreen }) => {
  const ids = await library.admitStudent({ name: 'Anjali Mishra', paidPaise: 50_00 });
  const manager = await library.addManager(['fees'], { displayName: 'Ravi' });
  await openLibrary(page, library);
  await page.goto(`/student/${ids.studentId}`);
  await pressButton(page, /^Collect/);
  await goOffline(page);
  await pressButton(page, 'Record ₹750 in cash');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const payment = buildPayment({ ...ids, amountPaise: 450_00, mode: 'upi', paidOn: library.today });
  await library.runMutations([payment], { user: manager });
  await goOnline(page);

  await page.goto('/sync');
  await expect(page.getByText(/Ravi already took ₹450/)).toBeVisible();
  await captureScreen(page, 'sync-competing-payment', { includeNarrow: true });
  await pressButton(page, 'Returned');
  await captureScreen(page, 'sync-returned');
});

test("the owner's list of money that was not saved", async ({ page, library, captureScreen }) => {
  const ids = await library.admitStudent({ name: 'Anjali Mishra' });
  const manager = await library.addManager(['students', 'fees'], { displayName: 'Ravi' });
  await openLibrary(page, library);
  await page.goto('/review');
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await captureScreen(page, 'review-empty');

  const changes = { seatId: library.getSeatId('S3') };
  await library.runMutations([
    { type: 'editMembership', input: { membershipId: ids.membershipId, changes } },
  ]);
  await library.revokeManager(manager);
  for (const mutation of [
    buildPayment({ ...ids, amountPaise: 1_000_00, paidOn: library.today }),
    library.buildAdmission({ name: 'Vikas Rao', seatLabel: 'S2', paidPaise: 500_00 }),
  ]) {
    await sendMutation(library, mutation, manager);
  }
  await expect(page.getByText('Vikas Rao')).toBeVisible();
  await captureScreen(page, 'rejected-payments', { includeNarrow: true });
  await pressButton(page, 'Choose student');
  await captureScreen(page, 'rejected-payments-payer');
  await closeSheet(page);
  await pressButton(page, 'Settle without recording');
  await captureScreen(page, 'rejected-payments-outcome');
  await page.getByRole('radio', { name: 'Write it off' }).click();
  await page.getByRole('tab', { name: 'Reviewed' }).click();
  await expect(page.getByText('Written off')).toBeVisible();
  await captureScreen(page, 'rejected-payments-resolved');

  await expect
    .poll(async () =>
      (await library.listRecords('rejectedPayments')).some(({ resolution }) => resolution),
    )
    .toBe(true);
  await page.goto('/activity');
  await expect(page.getByText('Revoked the access of Ravi')).toBeVisible();
  await captureScreen(page, 'activity-rejected', { includeNarrow: true });
});

test('an expense and refunds that were not saved', async ({ page, library, captureScreen }) => {
  const { today } = library;
  const { invoiceId } = await library.admitStudent({ name: 'Anjali Mishra', paidPaise: 500_00 });
  const manager = await library.addManager(['fees', 'expenses'], { displayName: 'Ravi' });
  await library.revokeManager(manager);
  for (const mutation of [
    buildRefund({ invoiceId, amountPaise: 800_00, paidOn: today }),
    buildRefund({ invoiceId, amountPaise: 200_00, paidOn: today }),
    buildExpense({ amountPaise: 500_00, date: today, category: 'maintenance', note: 'Fan repair' }),
  ]) {
    await sendMutation(library, mutation, manager);
  }
  await openLibrary(page, library);
  await pressButton(page, 'Review');
  await expect(page.getByRole('button', { name: 'Record ₹500' })).toBeVisible();
  await captureScreen(page, 'rejected-payouts', { includeNarrow: true });
  await page.getByText(/^The records do not hold/).scrollIntoViewIfNeeded();
  await pressButton(page, 'Record ₹200');
  await captureScreen(page, 'rejected-refund-confirmation');
});

test('the open page of a rejected admission', async ({
  ownerPage: page,
  library,
  captureScreen,
}) => {
  await expect(page.getByText('Seats today')).toBeVisible();
  await goOffline(page);
  await admitFromHome(page, 'Anjali Mishra', '9812340567');
  await library.admitStudent({ name: 'Vikas Rao' });
  await goOnline(page);

  await expect(page.getByText('Anjali Mishra was not saved')).toBeVisible();
  await expect(page.getByText(/^Anjali Mishra added/)).toBeHidden({ timeout: 1000 });
  await captureScreen(page, 'student-rejected', { includeNarrow: true });
});

test('a damaged queue value while offline', async ({ ownerPage: page, library, captureScreen }) => {
  await expect(page.getByText('Seats today')).toBeVisible();
  const key = `queue/${library.owner.userId}/${library.libraryId}/0/damaged`;
  await page.evaluate(
    (storageKey) =>
      new Promise((resolve) => {
        const request = indexedDB.open('keyval-store');
        request.onsuccess = () => {
          const transaction = request.result.transaction('keyval', 'readwrite');
          transaction.objectStore('keyval').put('{"items":[{"ent', storageKey);
          transaction.oncomplete = () => resolve(null);
        };
      }),
    key,
  );
  await goOffline(page);
  await page.goto('/sync');

  await expect(page.getByText(/^Some changes on this phone are damaged/)).toBeVisible();
  await expect(page.getByText(/^Offline\. Changes stay/)).toBeVisible();
  await captureScreen(page, 'sync-damaged', { includeNarrow: true });
  await pressButton(page, 'Clear');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Clear' }).click();
  await expect(page.getByText('Everything is saved')).toBeVisible();
});
