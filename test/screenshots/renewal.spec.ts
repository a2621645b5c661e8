import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { addDaysToDate } from '../../src/domain';
import {
  closeSheet,
  expect,
  fillStudent,
  openLibrary,
  pressButton,
  test,
} from '../support/browser';
import { buildPlan, buildRenewal, buildShift } from '../support/mutationBuilders';

function buildShiftSetup() {
  const shifts = [
    buildShift({ name: 'Morning', startTime: '06:00', endTime: '12:00' }),
    buildShift({ name: 'Afternoon', startTime: '12:00', endTime: '17:00' }),
    buildShift({ name: 'Evening', startTime: '17:00', endTime: '22:00' }),
  ];
  const plan = buildPlan({
    name: 'Shift monthly',
    type: 'shift',
    unitCount: 1,
    durationUnit: 'month',
    shiftPricesPaise: Object.fromEntries(shifts.map(({ input }) => [input.id, 500_00])),
    depositPaise: 300_00,
  });
  const grace = {
    type: 'editLibrary',
    input: { changes: { graceDays: 5, upiId: 'hall@example' } },
  } as const;
  return {
    mutations: [...shifts, plan, grace],
    planId: plan.input.id,
    shiftId: shifts[2].input.id,
  };
}

async function openRenewSheet(page: Page, studentId: string) {
  await page.goto(`/student/${studentId}`);
  await page
    .getByRole('button', { name: /^Renew/ })
    .last()
    .click();
  await expect(page.getByRole('button', { name: 'Change', exact: true })).toBeVisible();
}

test('Renew sheet', async ({ page, seedLibrary, captureScreen }) => {
  const { mutations, ...booking } = buildShiftSetup();
  const library = await seedLibrary({ mutations });
  const getDate = (dayOffset: number) => addDaysToDate(library.today, dayOffset);
  const { studentId } = await library.admitStudent({
    ...booking,
    name: 'Ravi Kumar',
    startDate: getDate(-64),
    endDate: getDate(-35),
    feePaise: 500_00,
    paidPaise: 500_00,
  });
  const { type, input } = buildRenewal({
    ...booking,
    studentId,
    seatId: library.getSeatId('S1'),
    startDate: getDate(-34),
    endDate: getDate(-4),
    feePaise: 450_00,
    paidPaise: 250_00,
    paidOn: library.today,
  });
  const lockerId = randomUUID();
  await library.runMutations([
    { type, input: { ...input, agreedPrice: { pricePaise: 450_00, expectedPaise: null } } },
    { type: 'addLockers', input: { lockers: [{ id: lockerId, label: 'L4' }], pricePaise: 100_00 } },
    { type: 'giveLocker', input: { lockerId, studentId } },
  ]);
  await openLibrary(page, library);

  await openRenewSheet(page, studentId);
  await page.getByRole('radio', { name: '3 months' }).click();
  await expect(page.getByRole('button', { name: 'Record ₹1,850 in cash' })).toBeVisible();
  await captureScreen(page, 'renew-sheet', { includeNarrow: true });

  await pressButton(page, 'Pay less');
  await page.getByLabel('Paid now').fill('1000');
  await captureScreen(page, 'renew-sheet-pay-less');

  await page.getByRole('button', { name: 'Change', exact: true }).click();
  await pressButton(page, 'Fee or discount');
  await pressButton(page, 'Add a charge');
  await page.getByLabel('Paid now').fill('2000');
  await page.getByRole('switch', { name: /as an advance$/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'renew-form-charges', { includeNarrow: true });
});

test('Renew sheet of expired students', async ({ page, library, captureScreen }) => {
  const startDate = addDaysToDate(library.today, -36);
  const expired = await library.admitStudent({
    name: 'Priya Sharma',
    startDate,
    feePaise: 700_00,
    paidPaise: 700_00,
  });
  const displaced = await library.admitStudent({ name: 'Kabir Das', seatLabel: 'S2', startDate });
  await library.admitStudent({ name: 'Tarun Meena', seatLabel: 'S2' });
  await openLibrary(page, library);

  await openRenewSheet(page, expired.studentId);
  await expect(page.getByText(/^The last fee was ₹700/)).toBeVisible();
  await captureScreen(page, 'renew-sheet-expired');

  await openRenewSheet(page, displaced.studentId);
  await expect(page.getByText(/S2 is taken by Tarun Meena/)).toBeVisible();
  await captureScreen(page, 'renew-sheet-seat-taken');
});

test('Renew sheet without the fees permission', async ({ page, library, captureScreen }) => {
  const { studentId } = await library.admitStudent({ name: 'Sana Ansari' });
  await openLibrary(page, library, await library.addManager(['students']));
  await openRenewSheet(page, studentId);
  await captureScreen(page, 'renew-sheet-no-fees');
});

test('Add student in several shifts', async ({ page, seedLibrary, captureScreen }) => {
  const { mutations, ...booking } = buildShiftSetup();
  const library = await seedLibrary({ mutations });
  await library.admitStudent({ ...booking, seatLabel: 'S2' });
  await library.admitStudent({
    ...booking,
    name: 'Ravi Kumar',
    startDate: addDaysToDate(library.today, -33),
  });
  await openLibrary(page, library);

  await page.goto(`/student/new?seatId=${library.getSeatId('S1')}`);
  await fillStudent(page, 'Anjali Mishra', '9812340567');
  await expect(page.getByText('₹300 deposit not taken')).toBeVisible();
  await captureScreen(page, 'enrolment-add-shifts', { includeNarrow: true });

  await pressButton(page, 'Several shifts');
  await page.getByRole('checkbox', { name: 'Evening' }).click();
  await pressButton(page, /^Length/);
  await captureScreen(page, 'enrolment-add-length');
  await closeSheet(page);
  await pressButton(page, 'Fee or discount');
  await page.getByLabel('Fee', { exact: true }).fill('900');
  await page.getByRole('switch', { name: 'Keep this price for renewals' }).click();
  await captureScreen(page, 'enrolment-add-keep-price');

  await pressButton(page, 'Save student');
  await expect(page.getByText(/^Ravi Kumar is 4 days late/)).toBeVisible();
  await captureScreen(page, 'enrolment-late-holder');
});

test('Grace and plan options', async ({ ownerPage: page, captureScreen }) => {
  await captureScreen(page, 'setup-guide-grace');
  await pressButton(page, /^How late may a student renew/);
  await captureScreen(page, 'setup-grace-sheet');

  await page.goto('/plans');
  await pressButton(page, 'Add plan');
  await pressButton(page, 'Deposit, or no fixed seat');
  await page.getByRole('switch', { name: 'No fixed seat' }).click();
  await captureScreen(page, 'plans-options', { includeNarrow: true });
});
