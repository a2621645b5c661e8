import { previewContent } from '../../../test/support/registerImport';
import { buildWorkbook } from '../../../test/support/workbookXml';

test('a seat chart with columns for each shift gives the students of every shift', async () => {
  const preview = await previewContent([
    'Seat,Morning,,,Evening,,',
    ',Name,Mobile,Fee,Name,Mobile,Fee',
    '1,Tanu,9000080001,500,Omar,9000080002,600',
    '2,,,,Isha,9000080003,600',
  ]);

  expect(preview).toMatchObject({
    rows: [
      { name: 'Tanu', seat: '1', shift: 'Morning', feePaise: 500_00 },
      { name: 'Omar', seat: '1', shift: 'Evening', feePaise: 600_00 },
      { name: 'Isha', seat: '2', shift: 'Evening', mobile: '9000080003' },
    ],
    errors: [],
  });
});

test('a guardian’s name and mobile beside the student’s are no second table', async () => {
  const { rows } = await previewContent([
    'Student,,Father,',
    'Name,Phone,Name,Phone',
    'Omar,9000080002,Yusuf,9000080003',
  ]);

  expect(rows).toMatchObject([{ name: 'Omar', guardianName: 'Yusuf' }]);
});

test('a second header with other columns applies to the rows below it', async () => {
  const { rows } = await previewContent([
    'Name,Mobile,Fee,Paid',
    'Tanu,9000080001,500,300',
    'Evening',
    'Name,Mobile,Paid,Fee',
    'Omar,9000080002,200,600',
  ]);

  expect(rows).toMatchObject([
    { name: 'Tanu', shift: '', feePaise: 500_00, paidPaise: 300_00 },
    { name: 'Omar', shift: 'Evening', feePaise: 600_00, paidPaise: 200_00 },
  ]);
});

test('a sheet’s name gives its shift to each of its tables', async () => {
  const lines = ['Name,Mobile', 'Tanu,9000080001', 'Mobile,Name', '9000080002,Omar'];

  const { rows } = await previewContent(buildWorkbook({ name: 'Night', rows: lines }));

  expect(rows).toMatchObject([{ shift: 'Night' }, { name: 'Omar', shift: 'Night' }]);
});

test('a header that is repeated in capitals is no student', async () => {
  const preview = await previewContent(['Name,Mobile', 'Tanu,9000080001', 'NAME,MOBILE']);

  expect(preview).toMatchObject({ rows: [{ name: 'Tanu' }], errors: [] });
});

test('a shift and its hours in two cells head the rows below', async () => {
  const { rows } = await previewContent(['Name,Mobile', 'Morning,6 am - 2 pm', 'Tanu,9000080001']);

  expect(rows).toMatchObject([{ name: 'Tanu', shift: 'Morning 06:00-14:00' }]);
});

test('a sheet that lists days is not offered as students', async () => {
  const students = { rows: ['Name,Mobile', 'Tanu,9000080001'] };
  const attendance = { rows: ['Student,Present on', ['Tanu', '1–5, 7, 9, 10–14, 19']] };

  expect((await previewContent(buildWorkbook(students, attendance))).notices).toBeUndefined();
});
