import { readSheet } from 'read-excel-file/node';

import { addDaysToDate } from '../../src/domain';
import { expect, pickFile, test, waitForSharedFile } from '../support/browser';

function buildRegisterFile(today) {
  const formatDay = (dayOffset) => addDaysToDate(today, dayOffset).split('-').reverse().join('/');
  const text = [
    'READING ROOM REGISTER',
    'Student name,Mob. No.,Seat,Shift,From,Valid till,Fees,Paid',
    `Old Holder,9000020001,1,Full day,${formatDay(-35)},${formatDay(-5)},800,500`,
    `Kavya Rao,9000020002,s1,Full day,${formatDay(-10)},${formatDay(19)},800,800`,
    `सुनीता देवी,9000020003,2,Morning,${formatDay(-27)},${formatDay(2)},500/-,200`,
    `Dev Patel,9000020004,9,Evening,${formatDay(0)},${formatDay(29)},"₹1,200.50",`,
  ].join('\r\n');
  return { name: 'register.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

test('an imported register gives Home its counts and dues, and exports again', async ({
  ownerPage: page,
  library,
}) => {
  await page.goto('/import');
  await pickFile(
    page.getByRole('button', { name: 'Choose a file' }),
    buildRegisterFile(library.today),
  );
  await page.getByRole('button', { name: 'Import 4 students' }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByRole('button', { name: 'Go to Home' }).click();

  await expect(page.getByRole('button', { name: '2 Active' })).toBeVisible();
  await expect(page.getByText(/waiting to sync/)).toBeHidden();
  await expect(page.getByRole('button', { name: /^1 Expiring/ })).toBeVisible();
  await expect(page.getByRole('button', { name: '1 Expired' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^₹1,800\.50/ })).toBeVisible();
  expect(await library.listRecords('payments')).toHaveLength(3);

  await page.goto('/import-export');
  await page.getByRole('button', { name: 'Export workbook' }).click();
  const rows = await readSheet((await waitForSharedFile(page)).bytes, 'Students');
  expect(rows.map(([name]) => name)).toEqual([
    'Name',
    'Dev Patel',
    'Kavya Rao',
    'Old Holder',
    'सुनीता देवी',
  ]);
});
