import { addDaysToDate } from '../../src/domain';
import {
  closeSheet,
  expect,
  goOffline,
  goOnline,
  openLibrary,
  pressButton,
  test,
} from '../support/browser';
import { buildDeparture, buildPayment } from '../support/mutationBuilders';
import { buildAdvance, buildDeposit, withPayment } from '../support/mutations/heldMoneyMutations';

test('Deposits held, and one student’s held money', async ({ page, library, captureScreen }) => {
  await openLibrary(page, library);
  await page.goto('/deposits');
  await expect(page.getByText('No deposits are held')).toBeVisible();
  await captureScreen(page, 'held-list-empty');

  const { today } = library;
  const priya = withPayment(library.buildAdmission({ name: 'Priya Sharma' }), {
    paidOn: today,
    amountPaise: 900_00,
    upiPaise: 400_00,
    depositPaise: 300_00,
  });
  const ravi = await library.admitStudent({ name: 'Ravi Kumar', seatLabel: 'S2' });
  await library.runMutations([
    priya,
    buildAdvance(priya.input.student.id, today, 150_00),
    buildDeposit(ravi.studentId, today, 500_00),
    buildDeparture(ravi.studentId),
  ]);
  await expect(page.getByText('Left, not settled')).toBeVisible();
  await captureScreen(page, 'held-list');

  await pressButton(page, /Priya Sharma/);
  await pressButton(page, 'Settle');
  await captureScreen(page, 'held-settle');
  await pressButton(page, 'Apply ₹200 to dues');
  await expect(page.getByText('−₹200 · From deposit')).toBeVisible();
  await captureScreen(page, 'held-student', { includeNarrow: true });
  await pressButton(page, 'Take money');
  await captureScreen(page, 'held-take');
  await closeSheet(page);
  await pressButton(page, /^Receipt of ₹300/);
  await captureScreen(page, 'held-receipt');
});

test('a search, a named charge and a split payment', async ({ page, library, captureScreen }) => {
  await library.runMutations([{ type: 'editLibrary', input: { changes: { upiId: 'hall@upi' } } }]);
  const startDate = addDaysToDate(library.today, -33);
  await library.admitStudent({ name: 'Ravi Kumar', startDate, paidPaise: 600_00 });
  await library.admitStudent({ name: 'Ravina Das', seatLabel: 'S2', paidPaise: 800_00 });
  await openLibrary(page, library);
  await page.getByRole('tab', { name: 'Fees' }).click();
  await page.getByPlaceholder('Name, mobile or receipt').fill('ravi');
  await expect(page.getByTestId('matching-students')).toBeVisible();
  await captureScreen(page, 'fees-search', { includeNarrow: true });

  await page.getByTestId('invoice-card').getByText('Ravi Kumar').click();
  await captureScreen(page, 'fees-menu');
  await closeSheet(page);

  await pressButton(page, /^Collect, Ravi Kumar/);
  await page.getByRole('textbox', { name: 'Amount' }).fill('500');
  await page.getByRole('switch', { name: 'Keep ₹300 as an advance' }).click();
  await page.getByRole('radio', { name: 'Cash + UPI' }).click();
  await page.getByRole('textbox', { name: 'Cash part' }).fill('100');
  await captureScreen(page, 'fees-collect-split', { includeNarrow: true });
  await pressButton(page, 'Record ₹100 cash + ₹400 UPI');

  await pressButton(page, /^Edit, Ravina/);
  await pressButton(page, 'Add a charge');
  await page.getByRole('textbox', { name: 'Charge for' }).fill('Access card');
  await page.getByRole('textbox', { name: 'Amount' }).fill('50');
  await captureScreen(page, 'fees-edit-charge', { includeNarrow: true });
});

test('refused money that can be kept as an advance', async ({ page, library, captureScreen }) => {
  const priya = await library.admitStudent({ name: 'Priya Sharma' });
  await openLibrary(page, library);
  await pressButton(page, 'Collect Fee');
  await pressButton(page, /^Collect, Priya/);
  await goOffline(page);
  await pressButton(page, /^Record ₹800/);
  const payment = { ...priya, amountPaise: 800_00, paidOn: library.today };
  await library.runMutations([buildPayment(payment)]);
  await goOnline(page);

  await pressButton(page, 'Review');
  await expect(page.getByRole('button', { name: 'Keep ₹800 as advance' })).toBeVisible();
  await captureScreen(page, 'held-refused');
  await pressButton(page, 'Keep ₹800 as advance');
  await captureScreen(page, 'held-refused-sheet');

  await page.goto('/review');
  await pressButton(page, 'Keep ₹800 as advance');
  await captureScreen(page, 'held-refused-owner');
  await pressButton(page, 'Record ₹800');
  await expect
    .poll(() => library.listRecords('payments'))
    .toContainEqual(expect.objectContaining({ heldAs: 'advance', amountPaise: 800_00 }));
});
