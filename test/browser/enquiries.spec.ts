import {
  expect,
  fillStudent,
  openLibrary,
  pressButton,
  startAdmission,
  startTapCounter,
  test,
} from '../support/browser';
import { buildDeparture } from '../support/mutationBuilders';
import { buildEnquiry } from '../support/mutations/enquiryMutations';

test('an enquiry takes two fields and two taps', async ({ ownerPage: page, library }) => {
  await page.goto('/enquiries');
  const readTapCount = await startTapCounter(page);

  await pressButton(page, 'Add enquiry');
  await fillStudent(page, 'Kavita Rawat', '98111 00001');
  await pressButton(page, 'Save enquiry');

  await expect
    .poll(() => library.listRecords('enquiries'))
    .toMatchObject([{ name: 'Kavita Rawat', mobile: '9811100001' }]);
  expect(await readTapCount()).toBe(2);
});

test('a full library turns Add Student into an enquiry', async ({ page, seedLibrary }) => {
  const library = await seedLibrary({ seatCount: 1 });
  await library.admitStudent();
  await openLibrary(page, library);
  await startAdmission(page, 'Kavita Rawat', '9811100001');

  await pressButton(page, 'Add to waiting list');
  await pressButton(page, 'Save enquiry');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect
    .poll(() => library.listRecords('enquiries'))
    .toMatchObject([{ name: 'Kavita Rawat', mobile: '9811100001' }]);
});

test('a seat that comes free admits the first in line from Home', async ({ page, seedLibrary }) => {
  const library = await seedLibrary({ seatCount: 1, plan: { registrationFeePaise: 100_00 } });
  const { studentId } = await library.admitStudent();
  await library.runMutations([buildEnquiry()]);
  await openLibrary(page, library);
  await library.runMutations([buildDeparture(studentId)]);

  await pressButton(page, 'Admit on S1');
  await pressButton(page, /^Save student/);

  await expect
    .poll(() => library.listRecords('enquiries'))
    .toMatchObject([{ closedOn: library.today }]);
  const [enquiry] = await library.listRecords('enquiries');
  expect(await library.listRecords('invoices')).toContainEqual(
    expect.objectContaining({ studentId: enquiry.studentId, amountPaise: 900_00, seatLabel: 'S1' }),
  );
});
