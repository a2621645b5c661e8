import { addDaysToDate } from '../../src/domain';
import { expect, goOffline, goOnline, openLibrary, pressButton, test } from '../support/browser';
import { buildPlan } from '../support/mutationBuilders';
import { buildLockerLoan, buildLockers } from '../support/pauseActions';

test('a change to a more expensive plan opens Collect with the difference', async ({
  page,
  library,
}) => {
  const startDate = addDaysToDate(library.today, -15);
  const { studentId } = await library.admitStudent({ startDate, paidPaise: 800_00 });
  await library.runMutations([buildPlan({ name: 'Cabin', pricePaise: 1_100_00 })]);
  await openLibrary(page, library);
  await page.goto(`/student/${studentId}`);

  await pressButton(page, 'More actions');
  await pressButton(page, /^Change plan/);
  await page.getByRole('radio', { name: /^Cabin/ }).click();
  await pressButton(page, 'Change and bill ₹150');
  await pressButton(page, /^Record ₹150/);

  await expect
    .poll(() => library.listRecords('invoices'))
    .toMatchObject([{ amountPaise: 950_00, paidPaise: 950_00 }]);
});

test('Mark left settles the due, the deposit and the locker in one save', async ({
  page,
  library,
}) => {
  const admission = library.buildAdmission({ paidPaise: 900_00 });
  admission.input.payment.depositPaise = 300_00;
  const studentId = admission.input.student.id;
  const lockers = buildLockers(['L1']);
  await library.runMutations([
    admission,
    lockers,
    buildLockerLoan(lockers.input.lockers[0].id, studentId),
  ]);
  await openLibrary(page, library);
  await page.goto(`/student/${studentId}`);

  await pressButton(page, 'More actions');
  await pressButton(page, /^Mark left/);
  await pressButton(page, 'Mark left and refund ₹100 in cash');

  await expect.poll(() => library.listRecords('lockers')).toMatchObject([{ studentId: null }]);
  expect(await library.listRecords('invoices')).toMatchObject([{ paidPaise: 800_00 }]);
});

test('a locker given offline is refused once another phone has given it', async ({
  page,
  library,
}) => {
  const { studentId } = await library.admitStudent({ name: 'Asha' });
  const other = await library.admitStudent({ name: 'Bela', seatLabel: 'S2' });
  const lockers = buildLockers(['L1']);
  await library.runMutations([lockers]);
  await openLibrary(page, library);
  await page.goto(`/student/${studentId}`);
  await pressButton(page, 'More actions');
  await goOffline(page);
  await pressButton(page, 'Give a locker');
  await pressButton(page, 'Give locker L1');
  await expect(page.getByText('Locker L1 given to Asha')).toBeVisible();

  await library.runMutations([buildLockerLoan(lockers.input.lockers[0].id, other.studentId)]);
  await goOnline(page);
  await page.goto('/sync');

  await expect(page.getByText(/Locker L1 is with Bela/)).toBeVisible();
});
