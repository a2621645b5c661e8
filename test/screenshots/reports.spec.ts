import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { addDaysToDate, getMonthPeriod } from '../../src/domain';
import {
  expect,
  goOffline,
  openLibrary,
  pressButton,
  test,
  waitForSharedFile,
} from '../support/browser';
import { OUTPUT_DIRECTORY } from '../support/browser/captureScreen';
import { buildExpense, buildRefund } from '../support/mutationBuilders';

async function openRoute(page: Page, href: string, expectedText: string | RegExp) {
  await page.goto(href);
  await expect(page.getByText(expectedText).first()).toBeVisible();
}

test('expenses, profit and daily cash', async ({ demoPage: page, captureScreen }) => {
  await openRoute(page, '/expenses', /^Spent in/);
  await captureScreen(page, 'money-expenses');
  await page.getByTestId('expense-row').first().click();
  await captureScreen(page, 'money-expense-edit');
  await pressButton(page, 'Delete expense');
  await captureScreen(page, 'money-expense-delete');

  await openRoute(page, '/profit', 'Last six months');
  await page.getByRole('img', { name: /Income/ }).click({ position: { x: 110, y: 60 } });
  await expect(page.getByRole('button', { name: 'Next month in the chart' })).toBeEnabled();
  await captureScreen(page, 'money-profit');

  await openRoute(page, '/cash-summary', 'Fees, all modes');
  await captureScreen(page, 'money-cash');
});

test('reports', async ({ demoPage: page, captureScreen }) => {
  await openRoute(page, '/reports', 'Student list');
  await captureScreen(page, 'money-report-students');
  await page.getByRole('tab', { name: 'Fee collection' }).click();
  await captureScreen(page, 'money-report-fees');
  await pressButton(page, 'Change library');
  await captureScreen(page, 'money-report-library');

  await openRoute(page, '/reports?kind=fees&period=all', 'Collected');
  await page.evaluate('window.printHtmlToPdf = () => new Promise(() => {})');
  await pressButton(page, 'Share as PDF');
  await expect(page.getByText('Making the PDF')).toBeVisible();
  await captureScreen(page, 'money-report-progress');
});

for (const language of ['en', 'hi'] as const) {
  test(`the student list as a PDF, ${language}`, async ({ demoPage: page }) => {
    await openRoute(page, '/reports', 'Student list');
    await page.evaluate((code) => window.devControls.setLanguage(code), language);
    await pressButton(page, /PDF/);
    const { bytes } = await waitForSharedFile(page);

    expect(bytes.subarray(0, 5).toString()).toBe('%PDF-');
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    writeFileSync(path.join(OUTPUT_DIRECTORY, `report-students.${language}.pdf`), bytes);
  });
}

test('empty money screens', async ({ ownerPage: page, captureScreen }) => {
  await openRoute(page, '/profit', 'No trend yet');
  await captureScreen(page, 'money-empty-profit');
  await openRoute(page, '/cash-summary', 'Nothing yet today');
  await captureScreen(page, 'money-empty-cash');
  await openRoute(page, '/reports', 'No students');
  await captureScreen(page, 'money-empty-report');
  await openRoute(page, '/expenses', 'No expenses');
  await captureScreen(page, 'money-empty-expenses');
});

test('an offline expense', async ({ ownerPage: page, captureScreen }) => {
  await openRoute(page, '/expenses', 'No expenses');
  await goOffline(page);
  await pressButton(page, 'Add Expense');
  await pressButton(page, 'Save expense');
  await captureScreen(page, 'money-expense-errors', { includeNarrow: true });
  await page.getByRole('textbox', { name: 'Amount' }).fill('850');
  await page.getByRole('radio', { name: 'Supplies' }).click();
  await pressButton(page, 'Save expense');
  await expect(page.getByText('Pending sync')).toBeVisible();
  await captureScreen(page, 'money-offline-expenses');
  await openRoute(page, '/reports?kind=expenses', /have not synced/);
  await captureScreen(page, 'money-offline-report');
});

test('crowded money screens', async ({ page, seedLibrary, captureScreen }) => {
  const library = await seedLibrary({ name: 'Shri Saraswati Vidya Mandir Self Study Centre' });
  const { today } = library;
  const manager = await library.addManager(['fees', 'expenses'], {
    displayName: 'Chandrashekhar Venkataraghavan मीरा देवी',
  });
  const { invoiceId } = await library.admitStudent({
    name: 'Venkata Lakshminarasimha Subrahmanyam Chakravarthy मीरा देवी',
    feePaise: 10_00_000_00,
    paidPaise: 9_99_999_50,
  });
  const note = 'Advance for the second floor, with the deposit and the broker’s commission';
  const lastMonthDate = addDaysToDate(getMonthPeriod(today).startDate, -1);
  await library.runMutations(
    [
      buildRefund({ invoiceId, amountPaise: 1_200_00, paidOn: today }),
      buildExpense({ date: today, amountPaise: 10_00_000_00, note }),
      buildExpense({ date: today, category: 'maintenance', amountPaise: 2_50_000_50 }),
      buildExpense({ date: lastMonthDate, category: 'salary', amountPaise: 6_00_000_00 }),
    ],
    { user: manager },
  );
  await openLibrary(page, library);

  await openRoute(page, '/expenses', /^Spent in/);
  await captureScreen(page, 'money-crowded-expenses', { includeNarrow: true });
  await openRoute(page, '/profit', 'Last six months');
  await captureScreen(page, 'money-crowded-profit', { includeNarrow: true });
  await openRoute(page, '/cash-summary', 'Cash refunds');
  await pressButton(page, /^Show 3 entries/);
  await captureScreen(page, 'money-crowded-cash', { includeNarrow: true });
  await openRoute(page, '/reports', 'Student list');
  await captureScreen(page, 'money-crowded-report', { includeNarrow: true });
});
