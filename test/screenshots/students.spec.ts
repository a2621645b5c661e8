import { addDaysToDate } from '../../src/domain';
import {
  closeSheet,
  expect,
  goOffline,
  openLibrary,
  pressButton,
  setDeviceState,
  signInToLibrary,
  test,
  TEST_LOGINS,
} from '../support/browser';

test('the student list', async ({ demoPage: page, captureScreen }) => {
  await page.getByRole('tab', { name: 'Students' }).click();
  await page.getByRole('tab', { name: /^Expiring soon/ }).click();
  await captureScreen(page, 'students-list');

  await page.getByRole('tab', { name: /^Active/ }).click();
  await pressButton(page, 'Sort and filter');
  await page.getByRole('switch').click();
  await captureScreen(page, 'students-sort');
  await page.getByRole('radio', { name: /^Due/ }).click();
  await goOffline(page);
  await captureScreen(page, 'students-dues-offline');

  await pressButton(page, 'Has dues, remove');
  await page.getByRole('searchbox').fill('S22');
  await captureScreen(page, 'students-search');
  await page.getByRole('searchbox').fill('Zzz');
  await captureScreen(page, 'students-no-matches');
});

test('student detail and its sheets', async ({ page, library, captureScreen }) => {
  const { studentId } = await library.admitStudent({
    name: 'Priya Sharma',
    altMobile: '9123400002',
    address: '14 Civil Lines, near the post office',
    startDate: addDaysToDate(library.today, -26),
    paidPaise: 500_00,
  });
  await openLibrary(page, library);
  await page.goto(`/student/${studentId}`);
  await expect(page.getByText('Ends in 3 days')).toBeVisible();
  await captureScreen(page, 'students-detail');

  await pressButton(page, 'Call');
  await captureScreen(page, 'students-call');
  await page.getByRole('button', { name: /Alternate mobile/ }).click();

  await setDeviceState(page, { unhandledSchemes: ['whatsapp'] });
  await pressButton(page, 'WhatsApp');
  await captureScreen(page, 'students-whatsapp', { includeNarrow: true });
  await pressButton(page, 'Write my own message');
  await captureScreen(page, 'students-whatsapp-missing');
  await pressButton(page, 'Open in browser');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'students-menu');
  await pressButton(page, /^Delete student/);
  await captureScreen(page, 'students-delete-refused');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Mark left' }).click();
  await page.getByRole('radio', { name: /^Waive/ }).click();
  await captureScreen(page, 'students-mark-left');

  await goOffline(page);
  await pressButton(page, 'Mark left and waive ₹300');
  await captureScreen(page, 'students-detail-left');
  await pressButton(page, 'More actions');
  await pressButton(page, /^Erase personal details/);
  await captureScreen(page, 'students-erase');
  await pressButton(page, 'Erase');
  await captureScreen(page, 'students-detail-erased');
});

test('renewals, cancelling and leaving', async ({ page, library, captureScreen }) => {
  const getDate = (dayOffset: number) => addDaysToDate(library.today, dayOffset);
  const { studentId } = await library.admitStudent({
    name: 'Priya Sharma',
    startDate: getDate(-20),
    paidPaise: 500_00,
  });
  await library.renewMembership(studentId, { startDate: getDate(10), paidPaise: 800_00 });
  await library.renewMembership(studentId, { startDate: getDate(40), seatLabel: 'S4' });
  await openLibrary(page, library);
  await page.goto(`/student/${studentId}`);
  await expect(page.getByRole('heading', { name: 'Renewals' })).toBeVisible();
  await captureScreen(page, 'students-detail-renewals', { includeNarrow: true });

  await pressButton(page, 'More actions');
  await pressButton(page, /^Cancel a membership/);
  await page.getByRole('radio').nth(1).click();
  await captureScreen(page, 'students-cancel', { includeNarrow: true });
  await closeSheet(page);

  await pressButton(page, 'More actions');
  await pressButton(page, /^Mark left/);
  await captureScreen(page, 'students-mark-left-renewals', { includeNarrow: true });
  await pressButton(page, 'Mark left and refund ₹800 in cash');
  await expect(page.getByRole('button', { name: 'Rejoin' })).toBeVisible();
  await captureScreen(page, 'students-detail-cancelled');
});

test('deleting a student', async ({ page, library, captureScreen }) => {
  const { studentId } = await library.admitStudent({ name: 'Priya Sharma' });
  await openLibrary(page, library);
  await page.goto(`/student/${studentId}`);
  await pressButton(page, 'More actions');
  await pressButton(page, /^Delete student/);
  await captureScreen(page, 'students-delete');
});

test('empty states and templates', async ({ ownerPage: page, captureScreen }) => {
  await page.getByRole('tab', { name: 'Students' }).click();
  await captureScreen(page, 'students-empty');
  await page.goto('/student/unknown');
  await expect(page.getByText('Student not found')).toBeVisible();
  await captureScreen(page, 'students-not-found');
  await page.goto('/follow-up');
  await expect(page.getByText('All caught up')).toBeVisible();
  await captureScreen(page, 'follow-up-empty');

  await page.goto('/templates');
  await expect(page.getByRole('button', { name: 'Add template' })).toBeVisible();
  await captureScreen(page, 'templates-list');
  await pressButton(page, /^फ़ीस बकाया/);
  await captureScreen(page, 'templates-edit', { includeNarrow: true });
  await page.getByRole('textbox', { name: 'Message' }).fill('Hello {nme}, please pay {due} to ');
  await pressButton(page, 'Insert UPI ID');
  await captureScreen(page, 'templates-warnings');
  await pressButton(page, 'Delete template');
  await captureScreen(page, 'templates-delete');
});

test('follow-ups and Remind all', async ({ page, library, captureScreen }) => {
  const students = [
    { name: 'Aarav Gupta', startOffset: -29, paidPaise: 800_00 },
    { name: 'Sana Ansari', startOffset: -32, paidPaise: 500_00 },
    { name: 'Rohit Yadav', startOffset: -26, paidPaise: 800_00 },
    { name: 'Meera Krishnan', startOffset: -5, paidPaise: 0 },
  ];
  for (const [index, { startOffset, ...student }] of students.entries()) {
    const startDate = addDaysToDate(library.today, startOffset);
    await library.admitStudent({ ...student, startDate, seatLabel: `S${index + 1}` });
  }
  await openLibrary(page, library);
  await page.getByRole('button', { name: /^See all and remind/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'follow-up-card');
  await pressButton(page, /^See all and remind/);

  await pressButton(page, 'Remind all (4)');
  await page.getByRole('checkbox', { name: /Rohit/ }).click();
  await page.getByRole('checkbox', { name: /Meera/ }).click();
  await captureScreen(page, 'follow-up-selection');
  await pressButton(page, 'Start with 2');
  await captureScreen(page, 'follow-up-step', { includeNarrow: true });
  await pressButton(page, 'Open WhatsApp');
  await pressButton(page, 'Next');
  await pressButton(page, 'Skip');
  await captureScreen(page, 'follow-up-result');
  await pressButton(page, 'Done');
  await goOffline(page);
  await captureScreen(page, 'follow-up-list');
});

test('crowded', async ({ page, captureScreen }) => {
  await signInToLibrary(page, TEST_LOGINS.crowded, 'Saraswati');
  await page.goto('/follow-up');
  await expect(page.getByRole('button', { name: /^Remind all/ })).toBeVisible();
  await captureScreen(page, 'follow-up-crowded', { includeNarrow: true });

  await page.goto('/students');
  await pressButton(page, 'Sort and filter');
  await page.getByRole('radio', { name: /^Due/ }).click();
  await captureScreen(page, 'students-crowded', { includeNarrow: true });
  await pressButton(page, /₹[\d,.]+ due/);
  await captureScreen(page, 'students-detail-crowded', { includeNarrow: true });
});
