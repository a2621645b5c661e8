import { addDaysToDate, getMembershipFields } from '../../src/domain';
import {
  closeSheet,
  expect,
  goOffline,
  goOnline,
  openLibrary,
  pressButton,
  test,
} from '../support/browser';
import { buildExpense, buildPayment, buildRenewal, buildVoid } from '../support/mutationBuilders';

test('Fee History and Collect', async ({ demoPage: page, captureScreen }) => {
  await pressButton(page, 'Collect Fee');
  await expect(page.getByTestId('invoice-card').first()).toBeVisible();
  await captureScreen(page, 'fees-history');

  await pressButton(page, /^Collect, /);
  await page.getByRole('radio', { name: 'UPI', exact: true }).click();
  await captureScreen(page, 'fees-collect');
  await pressButton(page, /^Show QR/);
  await captureScreen(page, 'fees-collect-qr', { includeNarrow: true });
  await closeSheet(page);

  await pressButton(page, 'Period: All dates');
  await captureScreen(page, 'fees-period', { includeNarrow: true });
  await pressButton(page, /^Show /);
  await pressButton(page, 'Payment mode: All modes');
  await captureScreen(page, 'fees-mode');
  await page.getByRole('radio', { name: 'UPI', exact: true }).click();
  await captureScreen(page, 'fees-filtered');
  await pressButton(page, /^Status: /);
  await captureScreen(page, 'fees-status');
  await closeSheet(page);

  await page.getByPlaceholder('Name, mobile or receipt').fill('Zzz');
  await captureScreen(page, 'fees-no-matches');
});

test('invoice corrections and the receipt', async ({ page, library, captureScreen }) => {
  const priya = await library.admitStudent({
    name: 'Priya Sharma',
    registrationFeePaise: 100_00,
    discountPaise: 100_00,
    paidPaise: 500_00,
  });
  const payment = { ...priya, amountPaise: 300_00, paidOn: library.today };
  const wrongPayment = buildPayment(payment);
  await library.runMutations([
    wrongPayment,
    buildVoid(wrongPayment.input.allocations[0]!.paymentId, 'Wrong mode'),
    buildPayment({ ...payment, mode: 'upi', note: 'Paid by her father' }),
  ]);
  await openLibrary(page, library);
  await pressButton(page, 'Collect Fee');

  await pressButton(page, /^Receipt, Priya/);
  await captureScreen(page, 'fees-receipt');
  await pressButton(page, 'Back');

  await goOffline(page);
  await pressButton(page, /^Edit, Priya/);
  await page.getByRole('textbox', { name: 'Fee' }).fill('700');
  await captureScreen(page, 'fees-edit');
  await pressButton(page, 'Save invoice');
  await pressButton(page, 'Refund ₹100');
  await captureScreen(page, 'fees-refund');
  await closeSheet(page);
  await pressButton(page, /^Correct payment of ₹500/);
  await captureScreen(page, 'fees-correct-payment');
  await closeSheet(page);
  await pressButton(page, /^Void ₹500/);
  await captureScreen(page, 'fees-void');
  await closeSheet(page);
  await pressButton(page, 'Back');
  await captureScreen(page, 'fees-offline-overpaid');
});

test('one payment over two invoices, and a waiver', async ({ page, library, captureScreen }) => {
  const { studentId } = await library.admitStudent({ name: 'Priya Sharma', paidPaise: 749_50 });
  const startDate = addDaysToDate(library.today, 30);
  const renewal = buildRenewal({
    studentId,
    planId: library.planId,
    seatId: library.getSeatId('S1'),
    startDate,
  });
  await library.runMutations([renewal]);
  await openLibrary(page, library);

  await page.goto(`/student/${studentId}`);
  await pressButton(page, /^Collect/);
  await pressButton(page, 'Waive instead');
  await captureScreen(page, 'fees-waive');
  await closeSheet(page);
  await pressButton(page, /^Collect/);
  await page.getByRole('textbox', { name: 'Amount' }).fill('600');
  await pressButton(page, 'Record ₹600 in cash');
  await expect.poll(() => library.listRecords('payments')).toHaveLength(3);

  await page.goto(`/invoice/${renewal.input.invoice.id}/receipt`);
  await expect(page.getByText(/is part of one payment/)).toBeVisible();
  await captureScreen(page, 'fees-receipt-part');
  await pressButton(page, 'See it whole');
  await captureScreen(page, 'fees-payment-receipt');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit invoice');
  await pressButton(page, /^Void ₹549.50/);
  await captureScreen(page, 'fees-void-whole');
});

test('a cancelled invoice', async ({ page, library, captureScreen }) => {
  const admission = library.buildAdmission({ name: 'Priya Sharma', paidPaise: 500_00 });
  const { student, membership, invoice, payment } = admission.input;
  const input = {
    studentId: student.id,
    membershipId: membership.id,
    expectedMembership: getMembershipFields(membership),
    settlement: { kind: 'void' as const, paymentIds: [payment!.id] },
  };
  await library.runMutations([admission, { type: 'cancelMembership', input }]);
  await openLibrary(page, library);

  await page.goto(`/invoice/${invoice.id}/receipt`);
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await captureScreen(page, 'fees-receipt-cancelled');
  await pressButton(page, 'Edit invoice');
  await captureScreen(page, 'fees-cancelled');
});

test('Daily cash with a void and a back-dated payment', async ({
  page,
  library,
  captureScreen,
}) => {
  const priya = await library.admitStudent({ name: 'Priya Sharma', paidPaise: 500_00 });
  await library.admitStudent({ name: 'Ravi Kumar', seatLabel: 'S2', paidPaise: 800_00 });
  const paidOn = addDaysToDate(library.today, -5);
  await library.runMutations([
    buildVoid(priya.paymentId, 'Wrong student'),
    buildPayment({ ...priya, amountPaise: 300_00, paidOn }),
    buildExpense({ date: paidOn, amountPaise: 120_00 }),
  ]);
  await openLibrary(page, library);

  await page.goto('/cash-summary');
  await expect(page.getByTestId('off-date-entries')).toBeVisible();
  await captureScreen(page, 'cash-other-dates');
});

test('crowded invoices', async ({ page, seedLibrary, captureScreen }) => {
  const library = await seedLibrary({ name: 'Shri Saraswati Vidya Mandir Self Study Centre' });
  const { studentId } = await library.admitStudent({
    name: 'Venkata Lakshminarasimha Subrahmanyam Chakravarthy मीरा देवी',
    feePaise: 10_00_000_00,
    paidPaise: 4_99_999_50,
  });
  const { planId } = library;
  const seatId = library.getSeatId('S1');
  await library.runMutations([
    buildRenewal({ studentId, planId, seatId, startDate: '2099-01-01' }),
  ]);
  await openLibrary(page, library);

  await page.goto(`/student/${studentId}`);
  await pressButton(page, /^Collect/);
  await captureScreen(page, 'fees-crowded-split', { includeNarrow: true });

  await page.goto('/fees?status=partial');
  await expect(page.getByTestId('invoice-card')).toBeVisible();
  await captureScreen(page, 'fees-crowded-history', { includeNarrow: true });
  await pressButton(page, /^Edit, /);
  await captureScreen(page, 'fees-crowded-edit', { includeNarrow: true });
  await pressButton(page, 'Back');
  await pressButton(page, /^Receipt, /);
  await captureScreen(page, 'fees-crowded-receipt', { includeNarrow: true });
});

test('correcting a payment that was not saved', async ({ page, library, captureScreen }) => {
  const priya = await library.admitStudent({ name: 'Priya Sharma' });
  await openLibrary(page, library);
  await pressButton(page, 'Collect Fee');
  await pressButton(page, /^Collect, Priya/);
  await goOffline(page);
  await pressButton(page, /^Record ₹800/);
  await library.runMutations([
    buildPayment({ ...priya, amountPaise: 300_00, paidOn: library.today }),
  ]);
  await goOnline(page);

  await pressButton(page, 'Review');
  await pressButton(page, 'Record the ₹500 that is due');
  await captureScreen(page, 'fees-correction');
});

test('empty and not found', async ({ ownerPage: page, captureScreen }) => {
  await page.getByRole('tab', { name: 'Fees' }).click();
  await expect(page.getByText('No fees yet')).toBeVisible();
  await captureScreen(page, 'fees-empty');

  await page.goto('/invoice/missing/receipt');
  await expect(page.getByText('Invoice not found')).toBeVisible();
  await captureScreen(page, 'fees-not-found');
});
