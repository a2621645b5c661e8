import { addDaysToDate } from '../../src/domain';
import {
  closeSheet,
  expect,
  goOffline,
  openLibrary,
  pickDateOrTime,
  pressButton,
  test,
} from '../support/browser';
import { buildPlan } from '../support/mutationBuilders';
import { buildLockerLoan, buildLockers } from '../support/pauseActions';

test('a pause with a booking in the way, and an early return', async ({
  page,
  library,
  captureScreen,
}) => {
  const getDate = (dayCount: number) => addDaysToDate(library.today, dayCount);
  const { studentId } = await library.admitStudent({
    name: 'Priya Sharma',
    startDate: getDate(-12),
    paidPaise: 800_00,
  });
  await library.renewMembership(studentId, { startDate: getDate(18), paidPaise: 800_00 });
  await library.admitStudent({ name: 'Ravi Kumar', startDate: getDate(50) });
  await openLibrary(page, library);
  await page.goto(`/student/${studentId}`);

  await pressButton(page, 'Pause');
  await pickDateOrTime(page.getByRole('button', { name: /^First day/ }), getDate(-3));
  await pressButton(page, 'Going home');
  await expect(page.getByText(/Ravi Kumar/)).toBeVisible();
  await captureScreen(page, 'pauses-form');
  await pressButton(page, 'Move to S2');
  await pressButton(page, 'Pause for 10 days');
  await expect(page.getByText('Paused 10 days')).toBeVisible();
  await captureScreen(page, 'pauses-student', { includeNarrow: true });

  await pressButton(page, 'Back early');
  await expect(page.getByText('7 days taken back')).toBeVisible();
  await captureScreen(page, 'pauses-back-early');
});

test('a change of plan, and Mark left with a deposit and a locker', async ({
  page,
  library,
  captureScreen,
}) => {
  const admission = library.buildAdmission({
    name: 'Priya Sharma',
    startDate: addDaysToDate(library.today, -15),
    paidPaise: 900_00,
  });
  admission.input.payment.depositPaise = 300_00;
  const studentId = admission.input.student.id;
  const lockers = buildLockers(['L7']);
  await library.runMutations([
    admission,
    lockers,
    buildLockerLoan(lockers.input.lockers[0].id, studentId),
    buildPlan({ name: 'Basic', pricePaise: 200_00 }),
  ]);
  await openLibrary(page, library);
  await page.goto(`/student/${studentId}`);
  await expect(page.getByText('Deposit held')).toBeVisible();
  await captureScreen(page, 'pauses-deposit-and-locker');

  await pressButton(page, 'More actions');
  await pressButton(page, /^Change plan/);
  await page.getByRole('radio', { name: /^Basic/ }).click();
  await expect(page.getByRole('button', { name: 'Change and keep ₹100 as advance' })).toBeVisible();
  await captureScreen(page, 'pauses-change-plan');
  await closeSheet(page);

  await pressButton(page, 'More actions');
  await pressButton(page, /^Mark left/);
  await expect(page.getByText('Applied to dues')).toBeVisible();
  await captureScreen(page, 'pauses-mark-left');
});

test('a closure', async ({ page, library, captureScreen }) => {
  await library.admitStudent({ name: 'Priya Sharma' });
  await library.admitStudent({ name: 'Ravi Kumar', startDate: addDaysToDate(library.today, 30) });
  await library.admitStudent({ name: 'Sana Ansari', seatLabel: 'S2' });
  await openLibrary(page, library);
  await page.goto('/closure');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Makar Sankranti');
  await captureScreen(page, 'closure-preview');
  await goOffline(page);
  await pressButton(page, 'Add days for 1 student');
  await expect(page.getByText('Closures added')).toBeVisible();
  await captureScreen(page, 'closure-progress');
});

test('lockers', async ({ page, library, captureScreen }) => {
  await library.admitStudent({ name: 'Priya Sharma' });
  const { studentId } = await library.admitStudent({ name: 'Ravi Kumar', seatLabel: 'S2' });
  await openLibrary(page, library);
  await page.goto('/lockers');
  await expect(page.getByText('No lockers yet')).toBeVisible();
  await captureScreen(page, 'lockers-empty');

  await pressButton(page, 'Add lockers');
  await page.getByRole('textbox', { name: 'Labels' }).fill('L1-L12');
  await page.getByRole('textbox', { name: 'Price for a month' }).fill('100');
  await captureScreen(page, 'lockers-add');
  await pressButton(page, 'Add 12 lockers');
  await pressButton(page, /^L2\b/);
  await captureScreen(page, 'lockers-menu');
  await pressButton(page, 'Edit label or price');
  await captureScreen(page, 'lockers-edit');
  await closeSheet(page);
  await pressButton(page, /^L2\b/);
  await pressButton(page, 'Give to a student');
  await captureScreen(page, 'lockers-choose-student');
  await pressButton(page, /Priya Sharma/);
  await captureScreen(page, 'lockers-give-chosen');
  await pressButton(page, 'Give locker L2');
  await expect(page.getByText('Locker L2 given to Priya Sharma')).toBeVisible();
  await captureScreen(page, 'lockers-list', { includeNarrow: true });

  await page.goto(`/student/${studentId}`);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Give a locker');
  await captureScreen(page, 'lockers-give');
});
