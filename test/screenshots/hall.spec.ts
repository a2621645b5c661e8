import type { Page } from '@playwright/test';

import { createSeededRandom } from '../../dev/demo/random';
import { drawStudentName } from '../../dev/demo/studentNames';
import { fetchLibraryView } from '../../dev/libraryView';
import { addDaysToDate } from '../../src/domain';
import { closeSheet, expect, openLibrary, pressButton, test } from '../support/browser';
import { buildPlan, buildShift } from '../support/mutationBuilders';
import { buildEnquiry } from '../support/mutations/enquiryMutations';
import { buildRoom, buildRound } from '../support/mutations/hallMutations';
import { buildPause } from '../support/pauseActions';

const FREE_SEAT_NUMBERS = [4, 18, 19, 35, 45];
const LATE_SEAT_NUMBERS = [23, 49];
const EXPIRING_SEAT_NUMBERS = [8, 32, 53];
const OWING_SEAT_NUMBERS = [15, 42];

function getDaysLeft(seatNumber: number): number {
  if (LATE_SEAT_NUMBERS.includes(seatNumber)) return -4;
  return EXPIRING_SEAT_NUMBERS.includes(seatNumber) ? 2 : 15;
}

/** Main hall has S1 to S60, and the student on S2 has missed the last four rounds. */
async function seedHall(seedLibrary) {
  const shifts = [
    buildShift({ name: 'Morning', startTime: '06:00', endTime: '12:00' }),
    buildShift({ name: 'Afternoon', startTime: '12:00', endTime: '17:00' }),
    buildShift({ name: 'Evening', startTime: '17:00', endTime: '06:00' }),
  ];
  const library = await seedLibrary({ seatCount: 84, mutations: shifts });
  const { today } = library;
  const random = createSeededRandom(7);
  const seatNumbers = Array.from({ length: 60 }, (_, index) => index + 1);
  const admissions = seatNumbers
    .filter((seatNumber) => !FREE_SEAT_NUMBERS.includes(seatNumber))
    .map((seatNumber) =>
      library.buildAdmission({
        name: drawStudentName(random),
        seatLabel: `S${seatNumber}`,
        startDate: addDaysToDate(today, getDaysLeft(seatNumber) - 29),
        paidPaise: OWING_SEAT_NUMBERS.includes(seatNumber) ? 600_00 : 800_00,
      }),
    );
  const [firstId, unseenId, ...otherIds] = admissions.map(({ input }) => input.student.id);
  const rounds = [9, 8, 6, 5, 3, 2].map((daysAgo) =>
    buildRound({
      date: addDaysToDate(today, -daysAgo),
      shiftId: shifts[0].input.id,
      presentIds: [firstId, ...otherIds, ...(daysAgo > 6 ? [unseenId] : [])],
      absentIds: [unseenId],
    }),
  );
  const cells = seatNumbers.map((seatNumber) => library.getSeatId(`S${seatNumber}`));
  await library.runMutations([
    { type: 'editLibrary', input: { changes: { graceDays: 5 } } },
    ...admissions,
    ...rounds,
    buildRoom({ cells, columnCount: 6, aisleColumns: [2, 4] }),
  ]);
  return { library, unseenId };
}

function getSeatMark(page: Page, label: string) {
  return page.getByRole('checkbox', { name: new RegExp(`^${label},`) });
}

test('floor plan and attendance', async ({ page, seedLibrary, captureScreen }) => {
  const { library, unseenId } = await seedHall(seedLibrary);
  await openLibrary(page, library);
  await page.getByRole('tab', { name: 'Seats' }).click();
  await expect(page.getByRole('button', { name: /^S1,/ })).toBeVisible();
  await captureScreen(page, 'hall-plan', { includeNarrow: true });
  await page.getByRole('radio', { name: /^To pay/ }).click();
  await captureScreen(page, 'hall-plan-filtered');

  await pressButton(page, 'Attendance');
  for (const label of ['S1', 'S3', 'S6', 'S7', 'S9', 'S15', 'S23'])
    await getSeatMark(page, label).click();
  await captureScreen(page, 'hall-round', { includeNarrow: true });
  await pressButton(page, 'Change date, shift or room');
  await captureScreen(page, 'hall-round-choice');
  await closeSheet(page);
  await pressButton(page, 'Save attendance');
  await expect(page.getByText('Here, 4 days late')).toBeVisible();
  await captureScreen(page, 'hall-round-actions', { includeNarrow: true });

  await page.goto(`/student/${unseenId}`);
  await page.getByText('Absent', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'hall-student-attendance', { includeNarrow: true });
  await page.goto('/reports?kind=attendance');
  await expect(page.getByText('Days with a round')).toBeVisible();
  await captureScreen(page, 'hall-report');
});

test('paused, trial and unreserved tiles', async ({ page, seedLibrary, captureScreen }) => {
  const plan = buildPlan({ name: 'Any free seat', isUnreserved: true });
  const library = await seedLibrary({ seatCount: 6, mutations: [plan] });
  const { today } = library;
  const period = { startDate: today, endDate: addDaysToDate(today, 2) };
  for (const [name, seatLabel, isSeatKept] of [
    ['Priya Sharma', 'S1', true],
    ['Ravi Kumar', 'S2', false],
  ] as const) {
    const startDate = addDaysToDate(today, -5);
    const { studentId } = await library.admitStudent({
      name,
      seatLabel,
      startDate,
      paidPaise: 800_00,
    });
    const view = await fetchLibraryView(library.server, library.libraryId);
    await library.runMutations([buildPause({ view, today }, studentId, { ...period, isSeatKept })]);
  }
  const enquiry = buildEnquiry();
  const trial = { ...period, seatId: library.getSeatId('S3') };
  await library.runMutations([
    enquiry,
    { type: 'setEnquiryTrial', input: { enquiryId: enquiry.input.id, trial, expectedTrial: null } },
    library.buildAdmission({ name: 'Sana Ansari', seatLabel: 'S4', paidPaise: 800_00 }),
    ...['Imran Khan', 'मीरा जोशी', 'Kabir Singh', 'Neha Rao'].map((name) =>
      library.buildAdmission({ name, planId: plan.input.id, seatId: null, paidPaise: 800_00 }),
    ),
  ]);
  await openLibrary(page, library);
  await page.getByRole('tab', { name: 'Seats' }).click();
  await expect(page.getByRole('button', { name: /^S1,/ })).toBeVisible();
  await captureScreen(page, 'hall-tiles', { includeNarrow: true });
  await pressButton(page, 'Attendance');
  await expect(page.getByText('Without a seat')).toBeVisible();
  await captureScreen(page, 'hall-round-unreserved', { includeNarrow: true });
  await pressButton(page, 'All present');
  await pressButton(page, 'Save attendance');
  await page.goBack();
  await captureScreen(page, 'hall-snackbar', { includeHindi: false });

  await page.getByRole('tab', { name: 'Home' }).click();
  await pressButton(page, 'Add Student');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Tarun Jain');
  await page.getByRole('textbox', { name: 'Mobile', exact: true }).fill('9123400099');
  await pressButton(page, 'Save student');
  await expect(page.getByText('More students than seats')).toBeVisible();
  await captureScreen(page, 'hall-overbooked', { includeNarrow: true });
});

test('setting up a room', async ({ page, seedLibrary, captureScreen }) => {
  await openLibrary(page, await seedLibrary({ seatCount: 120 }));
  await page.getByRole('tab', { name: 'Seats' }).click();
  await pressButton(page, 'More actions');
  await captureScreen(page, 'hall-menu');
  await page.getByRole('button', { name: /^Set up a room/ }).click();
  await page.getByLabel('Rows').fill('10');
  await page.getByLabel('Columns').fill('12');
  await page.getByRole('radio', { name: 'After every 3' }).click();
  await page.getByRole('radio', { name: 'Back and forth' }).click();
  await page.getByLabel('Room name').scrollIntoViewIfNeeded();
  await captureScreen(page, 'hall-room-form', { includeNarrow: true });
  await pressButton(page, 'Gaps and swaps');
  await pressButton(page, 'S3');
  await captureScreen(page, 'hall-room-arrange', { includeNarrow: true });
  await pressButton(page, 'Save room');
  await expect(page.getByRole('button', { name: 'S1, Free' })).toBeVisible();
  await captureScreen(page, 'hall-wide-room');
});

test('attendance without students', async ({ ownerPage: page, captureScreen }) => {
  await page.goto('/attendance');
  await expect(page.getByText('Nobody to mark')).toBeVisible();
  await captureScreen(page, 'hall-round-empty');
});
