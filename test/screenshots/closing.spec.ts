import { randomUUID } from 'node:crypto';

import { fetchLibraryView } from '../../dev/libraryView';
import { addDaysToDate, getMonthPeriod } from '../../src/domain';
import { closeSheet, expect, openLibrary, pressButton, test } from '../support/browser';
import { sendMutation } from '../support/functionCalls';
import { buildExpense, buildPayment, buildRefund, buildVoid } from '../support/mutationBuilders';
import { buildClosing, buildMonthlyBill, prepareClosing } from '../support/mutations/cashMutations';
import { buildDeposit } from '../support/mutations/heldMoneyMutations';
import type { SeededLibrary } from '../support/seedLibrary';

/** Deepak kept ₹500 yesterday, and should hold ₹1,930. */
async function seedCashierDay(library: SeededLibrary) {
  const { today } = library;
  const yesterday = addDaysToDate(today, -1);
  const user = await library.addManager(['students', 'fees', 'expenses'], {
    displayName: 'Deepak Yadav',
  });
  const firstClosing = buildClosing({ startDate: yesterday, openingPaise: 500_00 });
  await library.runMutations([firstClosing], { user, localDate: yesterday });
  const admissions = [];
  for (const fixture of [
    { name: 'Ravi Kumar', seatLabel: 'S1', paidPaise: 800_00, endDate: today },
    { name: 'Sana Ansari', seatLabel: 'S2', paidPaise: 800_00 },
    { name: 'रवि शर्मा', seatLabel: 'S3', paidPaise: 250_00 },
    { name: 'Priya Sharma', seatLabel: 'S4', paidPaise: 800_00, mode: 'upi' as const },
  ]) {
    admissions.push(await library.admitStudent(fixture, { user }));
  }
  const expense = buildExpense({ date: today, amountPaise: 120_00, category: 'supplies' });
  await library.runMutations(
    [
      buildDeposit(admissions[0].studentId, today, 300_00),
      buildRefund({ invoiceId: admissions[1].invoiceId, amountPaise: 600_00, paidOn: today }),
      expense,
    ],
    { user },
  );
  return { user, paymentId: admissions[2].paymentId, expenseId: expense.input.id };
}

test('a cashier closes the day', async ({ page, library, captureScreen }) => {
  const { user } = await seedCashierDay(library);
  await openLibrary(page, library, user);
  await page.getByRole('searchbox').fill('ravi');
  await captureScreen(page, 'home-search', { includeNarrow: true });
  await pressButton(page, 'Clear search');

  await pressButton(page, 'Close the day');
  await page.getByRole('textbox', { name: 'Counted' }).fill('19000');
  await pressButton(page, 'Close and share');
  await captureScreen(page, 'closing-difference');
  await pressButton(page, 'Count again');
  await page.getByRole('textbox', { name: 'Counted' }).fill('1900');
  await page.getByRole('textbox', { name: 'Note' }).fill('Change given twice');
  await captureScreen(page, 'closing-form', { includeNarrow: true });
});

test('a cashier settles refused cash', async ({ page, library, captureScreen }) => {
  const user = await library.addManager(['fees'], { displayName: 'Deepak Yadav' });
  const { studentId, invoiceId } = await library.admitStudent({ name: 'Ravi Kumar' });
  const payment = { id: randomUUID(), studentId, invoiceId, paidOn: library.today };
  await sendMutation(library, buildPayment({ ...payment, amountPaise: 1_000_00 }), user);
  await sendMutation(library, buildPayment({ ...payment, amountPaise: 800_00 }), user);
  await openLibrary(page, library, user);
  await pressButton(page, 'Close the day');
  await expect(page.getByTestId('cash-panel')).toContainText('₹1,000');
  await captureScreen(page, 'closing-unsettled', { includeNarrow: true });

  await pressButton(page, 'Settle without recording');
  await captureScreen(page, 'closing-settle');
  await page.getByText('The money was returned').click();
  await expect(page.getByTestId('unsettled-cash')).toBeHidden();
  await expect(page.getByTestId('cash-panel')).not.toContainText('₹1,000');
});

test('the owner follows the closings', async ({ page, library, captureScreen }) => {
  const { user, paymentId, expenseId } = await seedCashierDay(library);
  const view = await fetchLibraryView(library.server, library.libraryId);
  const count = { countedPaise: 1_900_00, handedOverPaise: 1_400_00, note: 'Change given twice' };
  await library.runMutations([prepareClosing({ view, today: library.today }, user.userId, count)], {
    user,
  });
  await library.runMutations([
    buildVoid(paymentId),
    { type: 'deleteExpense', input: { expenseId } },
  ]);
  const colleague = await library.addManager(['students', 'fees'], { displayName: 'Farah Khan' });
  await library.admitStudent({ seatLabel: 'S5', paidPaise: 800_00 }, { user: colleague });
  await openLibrary(page, library);
  await expect(page.getByText('1 handover to confirm')).toBeVisible();
  await captureScreen(page, 'home-today', { includeNarrow: true });

  await pressButton(page, '1 handover to confirm');
  await captureScreen(page, 'closing-list', { includeNarrow: true });
  await pressButton(page, /₹30 short/);
  await pressButton(page, 'Show entries');
  await captureScreen(page, 'closing-detail', { includeNarrow: true });
  await pressButton(page, 'Received another amount');
  await captureScreen(page, 'closing-handover');
  await closeSheet(page);

  await page.goto('/cash-summary');
  await page.getByTestId('off-date-entries').scrollIntoViewIfNeeded();
  await captureScreen(page, 'closing-daily-cash');
});

test('monthly bills', async ({ ownerPage: page, library, captureScreen }) => {
  await page.goto('/close-day');
  await expect(page.getByTestId('cash-panel')).toBeVisible();
  await captureScreen(page, 'closing-first');
  await page.goto('/monthly-bills');
  await expect(page.getByText('No monthly bills')).toBeVisible();
  await captureScreen(page, 'bills-empty');
  await pressButton(page, 'Add a monthly bill');
  await page.getByRole('textbox', { name: 'Name' }).fill('Hall rent');
  await page.getByRole('textbox', { name: 'Amount' }).fill('32000');
  await page.getByRole('radio', { name: 'Rent' }).click();
  await captureScreen(page, 'bills-form');
  await pressButton(page, 'Save bill');
  const firstMonth = getMonthPeriod(library.today).startDate;
  const salary = { name: 'Desk staff', category: 'salary', amountPaise: 22_000_00 } as const;
  await library.runMutations([buildMonthlyBill({ ...salary, dueDay: 31, firstMonth })]);
  await expect(page.getByText('₹54,000 a month')).toBeVisible();
  await captureScreen(page, 'bills-list');

  await page.goto('/profit');
  await expect(page.getByText('₹54,000 of monthly bills still to come')).toBeVisible();
  await captureScreen(page, 'bills-profit');
  await page.goto('/expenses');
  await expect(page.getByText('₹54,000 still to come')).toBeVisible();
  await captureScreen(page, 'bills-due', { includeNarrow: true });
  await pressButton(page, /^Hall rent/);
  await captureScreen(page, 'bills-menu');
  await pressButton(page, 'Record another amount or date');
  await page.getByRole('textbox', { name: 'Amount' }).fill('31000');
  await pressButton(page, 'Save expense');
  await expect(page.getByText('₹22,000 still to come')).toBeVisible();
});
