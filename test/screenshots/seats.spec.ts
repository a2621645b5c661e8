import type { Page } from '@playwright/test';

import { addDaysToDate } from '../../src/domain';
import {
  closeSheet,
  expect,
  goOffline,
  openLibrary,
  signInToLibrary,
  test,
  TEST_LOGINS,
} from '../support/browser';
import { buildPlan, buildRenewal, buildShift } from '../support/mutationBuilders';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getSeatTile(page: Page, label: string) {
  return getButton(page, new RegExp(`^${label},`));
}

test('seat map', async ({ demoPage: page, captureScreen }) => {
  await page.getByRole('tab', { name: 'Seats' }).click();
  await expect(getSeatTile(page, 'S1')).toBeVisible();
  await captureScreen(page, 'seats-grid', { includeNarrow: true });

  await getButton(page, 'More actions').click();
  await getButton(page, 'Show as list').click();
  await captureScreen(page, 'seats-list');

  await getButton(page, 'Find a seat').click();
  await page.getByLabel('Search seats').fill('Z9');
  await captureScreen(page, 'seats-no-matches');
});

test('seat sheets', async ({ page, seedLibrary, captureScreen }) => {
  const morning = buildShift({ name: 'Morning', startTime: '06:00', endTime: '12:00' });
  const afternoon = buildShift({ name: 'Afternoon', startTime: '12:00', endTime: '17:00' });
  const evening = buildShift({ name: 'Evening', startTime: '17:00', endTime: '22:00' });
  const shiftPlan = buildPlan({
    name: 'Shift monthly',
    type: 'shift',
    shiftPricesPaise: { [morning.input.id]: 500_00, [evening.input.id]: 500_00 },
  });
  const library = await seedLibrary({
    seatCount: 14,
    mutations: [morning, afternoon, evening, shiftPlan],
  });
  const planId = shiftPlan.input.id;
  await library.admitStudent({
    name: 'Sana Ansari',
    planId,
    shiftId: morning.input.id,
    endDate: addDaysToDate(library.today, 3),
    paidPaise: 500_00,
  });
  await library.admitStudent({
    name: 'Rohit Yadav',
    planId,
    shiftId: evening.input.id,
    paidPaise: 800_00,
  });
  const { studentId } = await library.admitStudent({ name: 'Priya Sharma', seatLabel: 'S2' });
  await library.runMutations([
    buildRenewal({
      studentId,
      planId: library.planId,
      seatId: library.getSeatId('S2'),
      startDate: addDaysToDate(library.today, 30),
    }),
  ]);
  await library.admitStudent({
    name: 'Kabir Das',
    seatLabel: 'S3',
    startDate: addDaysToDate(library.today, 10),
  });
  await openLibrary(page, library);
  await page.getByRole('tab', { name: 'Seats' }).click();
  await page.getByRole('tab', { name: 'All shifts' }).click();

  await getSeatTile(page, 'S1').click();
  await captureScreen(page, 'seats-sheet', { includeNarrow: true });
  await getButton(page, 'Move Sana Ansari').click();
  await captureScreen(page, 'seats-move-shift');
  await getButton(page, /^Afternoon/).click();
  await captureScreen(page, 'seats-move-seat');
  await page.getByRole('radio', { name: /^S4,/ }).click();
  await captureScreen(page, 'seats-move-confirm');
  await getButton(page, 'Cancel').click();
  await closeSheet(page);

  await getSeatTile(page, 'S2').click();
  await captureScreen(page, 'seats-sheet-renewed');
  await getButton(page, 'Move Priya Sharma').click();
  await page.getByRole('radio', { name: /^S2,/ }).click();
  await captureScreen(page, 'seats-move-unchanged');
  await getButton(page, 'OK').click();
  await closeSheet(page);

  await getSeatTile(page, 'S3').click();
  await captureScreen(page, 'seats-sheet-booked');
  await getButton(page, 'Assign student').click();
  await captureScreen(page, 'seats-assign');
  await getButton(page, /^Existing student/).click();
  await captureScreen(page, 'seats-assign-existing');
  await closeSheet(page);

  await getButton(page, 'Exchange seats').click();
  await getSeatTile(page, 'S2').click();
  await captureScreen(page, 'seats-exchange-mode');
  await getSeatTile(page, 'S1').click();
  await captureScreen(page, 'seats-exchange-choice');
  await getButton(page, /^Rohit Yadav/).click();
  await captureScreen(page, 'seats-exchange-confirm', { includeNarrow: true });
  await getButton(page, 'Confirm exchange').click();
  await expect(page.getByRole('alert')).toContainText('Sana Ansari');
  await captureScreen(page, 'seats-exchange-refused');
  await closeSheet(page);
  await getButton(page, 'Leave exchange').click();

  await getSeatTile(page, 'S4').click();
  await captureScreen(page, 'seats-sheet-unused');
  await getButton(page, 'Delete seat').click();
  await captureScreen(page, 'seats-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Rename').click();
  await captureScreen(page, 'seats-rename');
  await closeSheet(page);

  await goOffline(page);
  await getSeatTile(page, 'S5').click();
  await getButton(page, 'Deactivate').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Add seats').click();
  await page.getByLabel('Label or range').fill('S13 to S20');
  await captureScreen(page, 'seats-add');
  await getButton(page, 'Add 6 seats').click();
  await captureScreen(page, 'seats-offline');
});

test('twelve shifts', async ({ page, seedLibrary, captureScreen }) => {
  const shifts = Array.from({ length: 12 }, (_, index) => {
    const hourText = String(index + 8).padStart(2, '0');
    return buildShift({
      name: `Batch ${index + 1}`,
      startTime: `${hourText}:00`,
      endTime: `${hourText}:55`,
    });
  });
  const plan = buildPlan({
    type: 'shift',
    shiftPricesPaise: Object.fromEntries(shifts.map(({ input }) => [input.id, 200_00])),
  });
  const library = await seedLibrary({ seatCount: 40, plan: null, mutations: [...shifts, plan] });
  for (const { input } of shifts.filter((_, index) => index % 3 !== 1)) {
    await library.admitStudent({ name: 'Meera Nair', planId: plan.input.id, shiftId: input.id });
  }
  await openLibrary(page, library);
  await page.getByRole('tab', { name: 'Seats' }).click();
  await page.getByRole('tab', { name: 'All shifts' }).click();
  await expect(getSeatTile(page, 'S1')).toBeVisible();
  await captureScreen(page, 'seats-twelve-shifts', { includeNarrow: true });
});

test('crowded seats and plans', async ({ page, captureScreen }) => {
  await signInToLibrary(page, TEST_LOGINS.crowded, 'Saraswati');
  await page.getByRole('tab', { name: 'Seats' }).click();
  await expect(getButton(page, 'More actions')).toBeVisible();
  await captureScreen(page, 'seats-crowded', { includeNarrow: true });
  await getButton(page, /^\S+, (?!Free|choose)/)
    .first()
    .click();
  await captureScreen(page, 'seats-crowded-sheet', { includeNarrow: true });

  await page.goto('/plans');
  await expect(getButton(page, 'Add plan')).toBeVisible();
  await captureScreen(page, 'plans-crowded', { includeNarrow: true });
});
