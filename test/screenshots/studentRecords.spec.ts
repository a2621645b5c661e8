import { closeSheet, expect, openLibrary, pressButton, test } from '../support/browser';
import { seedWaitingList } from '../support/seedEnquiries';

const DETAILS = {
  guardianName: 'Ramesh Sharma',
  guardianMobile: '9414012345',
  exam: 'UPSC',
  notes: 'Needs a seat near a socket. Pays on the 5th.',
  idType: 'aadhaar',
  idLastFour: '0123',
} as const;

test('a student’s details', async ({ page, library, captureScreen }) => {
  const { studentId } = await library.admitStudent({ name: 'Priya Sharma' });
  await library.runMutations([{ type: 'editStudent', input: { studentId, changes: DETAILS } }]);
  await openLibrary(page, library);

  await page.goto(`/student/${studentId}`);
  await page.getByText(DETAILS.notes).scrollIntoViewIfNeeded();
  await captureScreen(page, 'records-details');

  await page.goto(`/student/${studentId}/edit`);
  await page.getByRole('textbox', { name: 'Notes' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'records-form');
});

test('filters, notices, ID cards and photos', async ({ page, library, captureScreen }) => {
  await seedWaitingList(library);
  const { id: studentId } = (await library.listRecords('students')).find(
    ({ name }) => name === 'Priya Sharma',
  )!;
  await library.runMutations([{ type: 'editStudent', input: { studentId, changes: DETAILS } }]);
  await openLibrary(page, library);
  await page.getByRole('tab', { name: 'Students' }).click();

  await pressButton(page, 'Sort and filter');
  await captureScreen(page, 'records-filters');
  await pressButton(page, 'Shift: All shifts');
  await page.getByRole('radio', { name: 'Full day' }).click();
  await page.getByRole('searchbox').fill('socket');
  await captureScreen(page, 'records-filtered');
  await page.getByRole('searchbox').fill('');

  await pressButton(page, 'More for students');
  await captureScreen(page, 'records-menu');
  await pressButton(page, /^ID cards/);
  await captureScreen(page, 'records-id-cards');
  await closeSheet(page);

  await pressButton(page, 'More for students');
  await pressButton(page, /^Send a notice/);
  await page.getByRole('textbox', { name: 'Notice' }).fill('The hall opens at 8 am on Sunday.');
  await captureScreen(page, 'records-notice');
  await pressButton(page, /^Send to each/);
  await captureScreen(page, 'records-notice-step');

  await page.goto('/photos');
  await expect(page.getByRole('button', { name: 'Restore photos' })).toBeVisible();
  await captureScreen(page, 'records-photos');
});
