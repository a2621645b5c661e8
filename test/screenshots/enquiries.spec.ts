import {
  closeSheet,
  expect,
  fillStudent,
  openLibrary,
  pressButton,
  test,
} from '../support/browser';
import { seedWaitingList } from '../support/seedEnquiries';

test('the waiting list and its sheets', async ({ page, library, captureScreen }) => {
  await seedWaitingList(library);
  await openLibrary(page, library);
  await page.getByRole('button', { name: 'Admit on S4' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'enquiries-home');

  await pressButton(page, /^Kavita Rawat/);
  await expect(page.getByRole('tab', { name: /^Waiting/ })).toBeVisible();
  await captureScreen(page, 'enquiries-list', { includeNarrow: true });

  await pressButton(page, /^Kavita Rawat/);
  await captureScreen(page, 'enquiries-detail');
  await pressButton(page, /^Start a trial/);
  await captureScreen(page, 'enquiries-trial');
  await closeSheet(page);

  await pressButton(page, 'Add enquiry');
  await fillStudent(page, 'Harsh', '9811100002');
  await pressButton(page, 'Note and call-back date');
  await captureScreen(page, 'enquiries-form');
});

test('call-backs and trials in Follow up', async ({ page, library, captureScreen }) => {
  await seedWaitingList(library);
  await openLibrary(page, library);
  await page.goto('/follow-up');
  await expect(page.getByText('Trial ends today')).toBeVisible();
  await captureScreen(page, 'enquiries-follow-up');
});

test('no enquiries', async ({ ownerPage: page, captureScreen }) => {
  await page.goto('/enquiries');
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  await captureScreen(page, 'enquiries-empty');
});

test('a full library in Add Student', async ({ page, seedLibrary, captureScreen }) => {
  const library = await seedLibrary({ seatCount: 1 });
  await library.admitStudent();
  await openLibrary(page, library);
  await page.goto('/student/new');
  await fillStudent(page, 'Kavita Rawat', '9811100001');
  await captureScreen(page, 'enquiries-full-shift');
});
