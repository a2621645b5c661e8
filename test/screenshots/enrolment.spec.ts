import { addDaysToDate } from '../../src/domain';
import {
  closeSheet,
  expect,
  fillStudent,
  goOffline,
  goOnline,
  openLibrary,
  pickFile,
  pressButton,
  setDeviceState,
  signInToLibrary,
  test,
  TEST_LOGINS,
} from '../support/browser';
import { buildDeparture, buildPlan } from '../support/mutationBuilders';

test('Add student', async ({ demoPage: page, captureScreen }) => {
  await page.getByRole('button', { name: 'Add Student' }).click();
  await page.getByRole('button', { name: 'Save student' }).click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await captureScreen(page, 'enrolment-add-errors');

  await fillStudent(page, 'Anjali Mishra', '+91 98123 40567');
  await page.getByLabel('Paid now').fill('400');
  await page.getByRole('radio', { name: 'UPI', exact: true }).click();
  await captureScreen(page, 'enrolment-add', { includeNarrow: true });

  await pressButton(page, /^Show QR/);
  await captureScreen(page, 'enrolment-add-qr', { includeNarrow: true });
  await pressButton(page, /^Hide QR/);

  await page.getByRole('button', { name: /^Seat · / }).click();
  await page
    .getByRole('radio', { name: /, taken$/ })
    .first()
    .click();
  await captureScreen(page, 'enrolment-seat-picker', { includeNarrow: true });
  await page.getByLabel('Search seats').fill('Z9');
  await captureScreen(page, 'enrolment-seat-picker-no-matches');
  await closeSheet(page);

  await page.getByRole('button', { name: 'Fee or discount' }).click();
  await page.getByLabel('Discount').fill('50');
  await page.getByRole('radio', { name: 'Cash', exact: true }).click();
  await captureScreen(page, 'enrolment-add-charges');
});

test('Add student, crowded', async ({ page, captureScreen }) => {
  await signInToLibrary(page, TEST_LOGINS.crowded, 'Saraswati');
  await page.getByRole('button', { name: 'Add Student' }).click();
  await page.getByLabel('Name', { exact: true }).fill('श्रीमती मीरा वेंकटरमण सुब्रह्मण्यम');
  await captureScreen(page, 'enrolment-crowded', { includeNarrow: true });
  await page.getByRole('button', { name: 'Fee or discount' }).click();
  await page.getByLabel('Fee', { exact: true }).fill('9,00,000.50');
  await page.getByRole('button', { name: /^Full/ }).click();
  await pressButton(page, 'More payment modes');
  await page.getByRole('radio', { name: 'Bank' }).click();
  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByRole('radio', { name: 'Other' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'enrolment-crowded-payment');
  await page.getByRole('button', { name: /^Seat · / }).click();
  await captureScreen(page, 'enrolment-crowded-picker');
});

test('Add student without a plan', async ({ page, seedLibrary, captureScreen }) => {
  await openLibrary(page, await seedLibrary({ plan: null }));
  await page.goto('/student/new');
  await expect(page.getByText('No plan yet')).toBeVisible();
  await captureScreen(page, 'enrolment-no-plan');
});

test('Add student with many plans', async ({ page, seedLibrary, captureScreen }) => {
  const mutations = [60, 90, 180].map((unitCount) =>
    buildPlan({ name: `${unitCount / 30} months`, unitCount, pricePaise: unitCount * 25_00 }),
  );
  await openLibrary(page, await seedLibrary({ mutations }));
  await pressButton(page, 'Add Student');
  await pressButton(page, 'All plans');
  await captureScreen(page, 'enrolment-plans');
});

test('Add student without the fees permission', async ({ page, library, captureScreen }) => {
  const { studentId } = await library.admitStudent({ name: 'Sana Ansari', mobile: '9123400002' });
  await library.runMutations([buildDeparture(studentId)]);
  await openLibrary(page, library, await library.addManager(['students']));
  await page.getByRole('button', { name: 'Add Student' }).click();
  await page.getByLabel('Mobile', { exact: true }).fill('9123400002');
  await expect(page.getByRole('button', { name: 'Rejoin' })).toBeVisible();
  await captureScreen(page, 'enrolment-no-fees');
});

test('Correct an admission', async ({ ownerPage: page, library, captureScreen }) => {
  await page.getByRole('button', { name: 'Add Student' }).click();
  await goOffline(page);
  await fillStudent(page, 'Anjali Mishra', '9812340567');
  await page.getByLabel('Paid now').fill('500');
  await page.getByRole('button', { name: 'Save student' }).click();
  await expect(page.getByText(/added on S1/)).toBeVisible();
  await captureScreen(page, 'enrolment-saved');
  await library.admitStudent({ name: 'Tarun Meena' });
  await goOnline(page);
  await page.goto('/sync');
  await page.getByRole('button', { name: 'Pick another seat' }).click();
  await expect(page.getByText(/This was not saved/)).toBeVisible();
  await captureScreen(page, 'enrolment-correct');
});

test('Renew and Rejoin', async ({ page, library, captureScreen }) => {
  const startDate = addDaysToDate(library.today, -33);
  const expired = await library.admitStudent({
    name: 'Priya Sharma',
    startDate,
    paidPaise: 500_00,
  });
  const displaced = await library.admitStudent({ name: 'Kabir Das', seatLabel: 'S2', startDate });
  await library.admitStudent({ name: 'Tarun Meena', seatLabel: 'S2' });
  const left = await library.admitStudent({
    name: 'Sana Ansari',
    seatLabel: 'S3',
    paidPaise: 800_00,
  });
  await library.runMutations([buildDeparture(left.studentId)]);
  await openLibrary(page, library);

  await page.goto(`/student/${expired.studentId}/renew`);
  await page.getByRole('button', { name: /^Full/ }).click();
  await captureScreen(page, 'enrolment-renew', { includeNarrow: true });

  await page.goto(`/student/${displaced.studentId}/renew`);
  await expect(page.getByText(/S2 is taken by Tarun Meena/)).toBeVisible();
  await captureScreen(page, 'enrolment-renew-seat-taken');
  await page.getByRole('button', { name: /^Seat · / }).click();
  await captureScreen(page, 'enrolment-seat-picker-held');

  await page.goto(`/student/${left.studentId}/renew`);
  await expect(page.getByText('This student has left')).toBeVisible();
  await captureScreen(page, 'enrolment-renew-left');
  await page.getByRole('button', { name: 'Rejoin' }).click();
  await captureScreen(page, 'enrolment-rejoin-resume');
  await page.getByRole('radio', { name: 'New membership' }).click();
  await captureScreen(page, 'enrolment-rejoin-new');
});

test('Periods that need a warning', async ({ page, library, captureScreen }) => {
  const getDate = (dayOffset: number) => addDaysToDate(library.today, dayOffset);
  const lapsed = await library.admitStudent({ name: 'Kabir Das', startDate: getDate(-100) });
  const renewed = await library.admitStudent({ name: 'Priya Sharma', seatLabel: 'S2' });
  const left = await library.admitStudent({
    name: 'Sana Ansari',
    seatLabel: 'S3',
    paidPaise: 300_00,
  });
  const renewal = { startDate: getDate(30), paidPaise: 800_00 };
  await library.renewMembership(renewed.studentId, { ...renewal, seatLabel: 'S2' });
  await library.renewMembership(left.studentId, { ...renewal, seatLabel: 'S3' });
  const waivers = [{ invoiceId: left.invoiceId, amountPaise: 500_00 }];
  await library.runMutations([
    { type: 'markStudentLeft', input: { studentId: left.studentId, waivers } },
  ]);
  await openLibrary(page, library);

  await page.goto(`/student/${lapsed.studentId}/renew`);
  await page.getByRole('radio', { name: /^Continue from/ }).click();
  await page.getByRole('button', { name: /^Payment date/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'enrolment-renew-ended');

  await page.goto(`/student/${left.studentId}/rejoin`);
  await expect(page.getByRole('button', { name: 'Resume with ₹500 due' })).toBeVisible();
  await captureScreen(page, 'enrolment-rejoin-waived', { includeNarrow: true });

  await page.goto(`/membership/${renewed.membershipId}`);
  await pressButton(page, /^Seat · /);
  await page.getByRole('radio', { name: 'S4, free' }).click();
  await expect(page.getByText('Move the renewal to S4 too')).toBeVisible();
  await captureScreen(page, 'enrolment-edit-renewals');
});

test('Edit membership and Edit student', async ({ page, library, captureScreen }) => {
  const { studentId, membershipId } = await library.admitStudent({
    name: 'Priya Sharma',
    registrationFeePaise: 100_00,
    paidPaise: 500_00,
  });
  await openLibrary(page, library);

  await page.goto(`/membership/${membershipId}`);
  await expect(page.getByLabel('Amount')).toHaveValue('900');
  await captureScreen(page, 'enrolment-edit-membership');

  await page.goto(`/student/${studentId}/edit`);
  await page.getByRole('button', { name: 'Add photo' }).click();
  await captureScreen(page, 'enrolment-photo-sheet');
  await setDeviceState(page, { isCameraDenied: true });
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'enrolment-photo-denied');
  await page.getByRole('button', { name: 'Not now' }).click();

  await page.getByRole('button', { name: 'Add photo' }).click();
  await pickFile(page.getByRole('button', { name: 'Choose from gallery' }), 'assets/icon.png');
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await captureScreen(page, 'enrolment-edit-student');
});
