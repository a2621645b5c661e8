import { addDaysToDate } from '../../src/domain';
import {
  expect,
  fillStudent,
  pickDateOrTime,
  startAdmission,
  startTapCounter,
  test,
} from '../support/browser';

test('acceptance 2: a part payment at admission leaves a partial invoice', async ({
  ownerPage: page,
  library,
}) => {
  await startAdmission(page, 'Student A', '9123400001');
  await expect(page.getByRole('button', { name: 'Seat · 5 free: S1' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Paid now' }).fill('500');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await page.getByRole('button', { name: 'Save student' }).click();

  await expect(page.getByRole('heading', { name: 'Student A' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Paid: ₹500' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Due: ₹300' })).toBeVisible();
  await expect(page.getByText('Partial', { exact: true })).toBeVisible();
  await expect
    .poll(() => library.listRecords('invoices'))
    .toMatchObject([{ amountPaise: 800_00, paidPaise: 500_00, seatLabel: 'S1', receiptNo: 1 }]);
});

test('acceptance 3: a taken seat shows a conflict and is not saved', async ({
  library,
  ownerPage: page,
}) => {
  await library.admitStudent({ name: 'Student A', seatLabel: 'S1' });
  const conflictError = page.getByRole('alert').getByText(/S1 is taken by Student A for Full day/);

  await startAdmission(page, 'Student B', '9123400002');
  await page.getByRole('button', { name: 'Seat · 4 free: S2' }).click();
  await page.getByRole('radio', { name: 'S1, Student, taken' }).click();

  await expect(conflictError).toBeVisible();
  await expect(page.getByRole('radio', { name: 'S2, free' })).toBeChecked();

  await page.goto(`/student/new?seatId=${library.getSeatId('S1')}`);
  await fillStudent(page, 'Student B', '9123400002');
  await page.getByRole('button', { name: 'Save student' }).click();

  await expect(conflictError).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Add student' })).toBeVisible();
  expect(await library.listRecords('students')).toMatchObject([{ name: 'Student A' }]);
});

test('acceptance 4: a membership that ends in 3 days is expiring soon', async ({
  ownerPage: page,
  library,
}) => {
  await startAdmission(page, 'Student A', '9123400001');
  await pickDateOrTime(
    page.getByRole('button', { name: /^Ends/ }),
    addDaysToDate(library.today, 3),
  );
  await page.getByRole('button', { name: 'Save student' }).click();
  await expect(page.getByRole('heading', { name: 'Student A' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: /^(1\W*Expiring soon|Expiring soon\W*1)$/ }).click();

  await expect(page.getByRole('tab', { name: /Expiring soon\W*1/, selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Student A/ })).toBeVisible();
});

test('a paying student is admitted with two typed fields and 3 taps from Home', async ({
  ownerPage: page,
  library,
}) => {
  const getTapCount = await startTapCounter(page);

  await startAdmission(page, 'Anjali Mishra', '+91 98123 40567');
  await page.getByRole('button', { name: 'Full ₹800' }).click();
  await page.getByRole('button', { name: 'Save student' }).click();

  await expect
    .poll(() => library.listRecords('payments'))
    .toMatchObject([{ amountPaise: 800_00, mode: 'cash' }]);
  expect(await getTapCount()).toBe(3);
});
