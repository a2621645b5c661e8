import { randomUUID } from 'node:crypto';

import { addLibraryManager } from '../../dev/serverCalls';
import { addDaysToDate } from '../../src/domain';
import {
  expect,
  goOffline,
  goOnline,
  openLibrary,
  pressButton,
  signIn,
  test,
} from '../support/browser';
import { sendMutation } from '../support/functionCalls';
import { buildExpense, buildPayment, buildRefund, buildVoid } from '../support/mutationBuilders';

test('To review, ticked off while offline', async ({ page, library, captureScreen }) => {
  const { today } = library;
  const user = await library.addManager(['students', 'fees', 'expenses'], { displayName: 'Ravi' });
  const anjali = await library.admitStudent({ name: 'Anjali Mishra', paidPaise: 500_00 });
  const mira = await library.admitStudent({
    name: 'मीरा जोशी',
    seatLabel: 'S2',
    paidPaise: 800_00,
  });
  const expense = buildExpense({ date: today });
  const pause = { id: randomUUID(), reason: 'Exam', isSeatKept: true };
  await library.runMutations(
    [
      expense,
      {
        type: 'editExpense',
        input: { expenseId: expense.input.id, changes: { amountPaise: 1_500_00 } },
      },
      {
        type: 'pauseMembership',
        input: {
          studentId: mira.studentId,
          expectedMemberships: [{ id: mira.membershipId, endDate: addDaysToDate(today, 29) }],
          pause: { ...pause, startDate: addDaysToDate(today, 2), endDate: addDaysToDate(today, 8) },
        },
      },
      library.buildAdmission({ name: 'Vikas Rao', seatLabel: 'S3', feePaise: 700_00 }),
      buildRefund({ ...mira, amountPaise: 200_00, paidOn: today }),
      buildVoid(anjali.paymentId),
    ],
    { user },
  );
  await openLibrary(page, library);
  await pressButton(page, '5 to review');
  await expect(page.getByText('Payment voided')).toBeVisible();
  await captureScreen(page, 'review', { includeNarrow: true });

  await goOffline(page);
  await pressButton(page, 'Tick off: Payment voided');
  await page.getByRole('tab', { name: 'Reviewed' }).click();
  await expect(page.getByText('Pending sync')).toBeVisible();
  await captureScreen(page, 'review-reviewed');
  await goOnline(page);
  await expect(page.getByText('Pending sync')).toBeHidden();

  await page.getByRole('tab', { name: /^Waiting/ }).click();
  await sendMutation(
    library,
    buildPayment({ ...anjali, amountPaise: 900_00, paidOn: today }),
    user,
  );
  await expect(page.getByRole('button', { name: 'Record ₹800' })).toBeVisible();
  await captureScreen(page, 'review-rejected-money');
  await pressButton(page, /^Refund given/);
  await expect(page).toHaveURL(`/student/${mira.studentId}`);
});

test('Your libraries with two branches of one name', async ({
  page,
  library,
  seedLibrary,
  captureScreen,
}) => {
  const branch = await seedLibrary({ owner: library.owner, seatCount: 4 });
  await branch.runMutations([
    { type: 'editLibrary', input: { changes: { address: 'Civil Lines' } } },
  ]);
  const user = await branch.addManager(['students', 'fees']);
  await library.admitStudent({ paidPaise: 500_00 });
  await branch.admitStudent({ paidPaise: 700_00, discountPaise: 50_00 }, { user });
  await signIn(page, library.owner);
  await expect(page.getByRole('group', { name: 'Collected today: ₹1,200' })).toBeVisible();
  await expect(page.getByText('1 to review')).toBeVisible();
  await captureScreen(page, 'libraries-figures', { includeNarrow: true });

  await pressButton(page, /12 Station Road/);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await branch.admitStudent({ seatLabel: 'S2', paidPaise: 800_00 });
  await page.goto('/libraries');
  await expect(page.getByRole('group', { name: 'Collected today: ₹2,000' })).toBeVisible();
  await captureScreen(page, 'libraries-open');

  const managed = await seedLibrary({ name: 'South Hall' });
  const manager = { ...library.owner, displayName: 'Sunita Verma' };
  await addLibraryManager(managed.server, managed.owner, managed.libraryId, manager, ['fees']);
  await page.goto('/libraries');
  await expect(page.getByRole('button', { name: 'Show figures' })).toBeVisible();
  await captureScreen(page, 'libraries-not-downloaded');
});

test("Net Profit's planning panel", async ({ demoPage: page, captureScreen }) => {
  await page.goto('/profit');
  await page.getByText('If all renew').scrollIntoViewIfNeeded();
  await captureScreen(page, 'money-planning', { includeNarrow: true });
});

test('the privacy policy and the error log', async ({ page, library, captureScreen }) => {
  await page.goto('/sign-up');
  await expect(page.getByRole('button', { name: 'Privacy policy' })).toBeVisible();
  await captureScreen(page, 'sign-up-privacy');
  await openLibrary(page, library);
  await page.goto('/settings');
  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-help');
});

test('offers where nothing can be bought', async ({ ownerPage: page, captureScreen }) => {
  await page.goto('/notices');
  const offersTab = page.getByRole('tab', { name: 'Offers' });
  await offersTab.waitFor();
  await page.evaluate(() => Object.assign(globalThis.fakeSubscriptions, { canPurchase: false }));
  await offersTab.click();

  await expect(page.getByText('₹199', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Subscribe|Restore)/ })).toHaveCount(0);
  await captureScreen(page, 'offers-unavailable');
});
