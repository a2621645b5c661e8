import { previewContent } from '../../test/support/registerImport';
import { buildWorkbook } from '../../test/support/workbookXml';

const HEADER = 'Name,Mobile,Seat,From,To,Fee,Paid';
const TANU = 'Tanu,9000080001,1,04/01/2027,03/02/2027,700,700';
const OMAR = 'Omar,9000080002,1,08/01/2027,07/02/2027,700,300';

async function listValues(content, field) {
  const { rows, errors } = await previewContent(content);
  expect(errors).toEqual([]);
  return rows.map((row) => row[field]);
}

describe('headers', () => {
  const ROW = {
    name: 'Omar',
    guardianName: 'Yusuf',
    startDate: '2027-01-08',
    endDate: '2027-02-07',
    feePaise: 700_00,
    paidPaise: 300_00,
  };
  const VALUES = 'Omar,9000080002,Yusuf,9000080003,08/01/2027,07/02/2027,700,300,400';

  test.each([
    [
      'Student,,Father,,Membership,,Payment,,',
      'Name,Phone,Name,Phone,Start,End,Total,Received,Pending',
    ],
    ['नाम,मोबाइल,पिता,,अवधि,,फीस,,', ',,नाम,मोबाइल,से,तक,कुल,जमा,बाकी'],
    ['Particulars,,,,Dates,,Accounts,,', 'Name,Mobile,Father,Mobile 2,From,To,Fee,Paid,Due'],
  ])('%s above %s is one header', async (upper, lower) => {
    const { rows } = await previewContent(['Gyan Library', upper, lower, VALUES]);

    expect(rows).toMatchObject([ROW]);
  });

  test.each([
    ['Surname,Given name', 'Shah,Tanu'],
    ['Name,Last name', 'Tanu,Shah'],
    ['Student first,Student last', 'Tanu,Shah'],
    ['First name,Last name,Full name', 'Tanu,Shah,Tanu Shah'],
  ])('%s give one name', async (headings, values) => {
    expect(await listValues([`${headings},Mobile`, `${values},9000080001`], 'name')).toEqual([
      'Tanu Shah',
    ]);
  });

  test.each([
    ['Amount,Balance,Fee date', [expect.stringContaining('“Amount”')]],
    ['Amount,Paid,Fee date', undefined],
    ['Amount,Balance,From', undefined],
  ])('of %s, Amount is a question only when it can be what was paid', async (headings, notices) => {
    const preview = await previewContent([
      `Name,Mobile,${headings}`,
      'Tanu,9000080001,400,200,04/01/2027',
    ]);

    expect(preview.notices).toEqual(notices);
  });

  test.each([
    [
      'DOJ,Renewal date',
      '04/12/2026,04/02/2027',
      { startDate: '2027-01-04', endDate: '2027-02-03' },
    ],
    ['Renewal date,Expiry', '04/01/2027,03/02/2027', { startDate: '2027-01-04' }],
    ['Fee,Deposit', '700,500', { paidPaise: 500_00 }],
  ])('%s takes the likelier meaning, with a question', async (headings, values, row) => {
    const preview = await previewContent([`Name,Mobile,${headings}`, `Tanu,9000080001,${values}`]);

    expect(preview.rows).toMatchObject([row]);
    expect(preview.notices[0]).toContain('What does the column');
  });

  test('an unused column of amounts is a question, and a serial number is not', async () => {
    const { notices } = await previewContent([`No,${HEADER},Fine`, `1,${TANU},50`]);

    expect(notices).toEqual([expect.stringContaining('What does the column “Fine” hold?')]);
  });
});

describe('sections', () => {
  test.each([
    ['** Morning Batch **', 'Evening batch', ['Morning', 'Evening']],
    ['सुबह की पाली', ',शाम', ['सुबह', 'शाम']],
    ['Shift A', 'Shift B', ['Shift A', 'Shift B']],
    ['FULL DAY', 'Night (10 pm to 5 am)', ['Full day', 'Night 22:00-05:00']],
  ])('%s and %s name the shifts below them', async (first, second, shifts) => {
    expect(await listValues([HEADER, first, TANU, second, OMAR], 'shift')).toEqual(shifts);
  });

  test('a section can stand above its own copy of the header', async () => {
    const lines = ['Morning shift', HEADER, TANU, 'Evening shift', HEADER, OMAR];

    expect(await listValues(lines, 'shift')).toEqual(['Morning', 'Evening']);
  });

  test('a library’s name is no shift', async () => {
    expect(await listValues(['Morning Star Library', HEADER, TANU], 'shift')).toEqual(['']);
  });

  test('the rows under "Left students" have left', async () => {
    expect(await listValues([HEADER, TANU, 'Left students', OMAR], 'status')).toEqual([
      undefined,
      'left',
    ]);
  });

  test('a name alone is a student without a mobile', async () => {
    expect((await previewContent([HEADER, TANU, 'Omar'])).errors).toEqual([
      { rowNumber: 3, reason: 'The mobile is missing.' },
    ]);
  });
});

describe('merged cells', () => {
  test('a seat covers each of its rows, and a vacant row is no student', async () => {
    const rows = [HEADER, 'Vacant,,9', TANU.replace(',1,', ',,'), OMAR.replace(',1,', ',,')];

    expect(await listValues(buildWorkbook({ rows, merges: ['C2:C4'] }), 'seat')).toEqual([
      '9',
      '9',
    ]);
  });

  test('a ditto mark repeats the cell above', async () => {
    expect(await listValues([HEADER, TANU, OMAR.replace(',1,', ',-do-,')], 'seat')).toEqual([
      '1',
      '1',
    ]);
  });

  test('a paid amount that two rows share is not counted twice', async () => {
    const bytes = buildWorkbook({
      rows: [HEADER, TANU, OMAR.replace(/300$/, '')],
      merges: ['G2:G3'],
    });

    expect((await previewContent(bytes)).errors).toEqual([
      { rowNumber: 3, reason: expect.stringContaining('shared with the row above') },
    ]);
  });
});

describe('sheets', () => {
  test('each shift’s sheet has its own column order', async () => {
    const bytes = buildWorkbook(
      { name: 'Subah', rows: [HEADER, TANU] },
      { name: 'Evening Batch', rows: ['Phone,Student', '9000080002,Omar'] },
    );

    expect((await previewContent(bytes)).rows).toMatchObject([
      { name: 'Tanu', shift: 'Subah' },
      { name: 'Omar', shift: 'Evening' },
    ]);
  });

  test('of a sheet for each month, the latest is read', async () => {
    const december = TANU.replace('04/01/2027,03/02/2027', '04/12/2026,03/01/2027');
    const bytes = buildWorkbook(
      { name: 'Dec', rows: [HEADER, december] },
      { name: 'Jan', rows: [HEADER, TANU] },
    );

    expect(await listValues(bytes, 'startDate')).toEqual(['2027-01-04']);
  });

  test.each([
    ['a hidden sheet', { name: 'Other', isHidden: true, rows: [HEADER, OMAR] }],
    ['a list with other columns', { name: 'Other', rows: ['Name,Mobile', 'Omar,9000080002'] }],
  ])('%s is left out, with a question', async (_name, sheet) => {
    const preview = await previewContent(buildWorkbook(sheet, { rows: [HEADER, TANU] }));

    expect(preview.rows).toMatchObject([{ name: 'Tanu' }]);
    expect(preview.notices).toContainEqual(expect.stringMatching(/“Other”.*Leave out$/));
  });

  test('a hidden row is left out, with a question', async () => {
    const preview = await previewContent(
      buildWorkbook({ rows: [HEADER, TANU, OMAR], hiddenRowNumbers: [2] }),
    );

    expect(preview).toMatchObject({
      rows: [{ name: 'Omar' }],
      notices: [expect.stringContaining('hidden')],
    });
  });

  test('a percentage is not read as paise', async () => {
    const rows = [
      'Name,Mobile,Discount',
      ['Tanu', 9000080001, { value: 0.1, format: 'percent' as const }],
    ];

    expect((await previewContent(buildWorkbook({ rows }))).errors[0].reason).toContain('“10%”');
  });
});

describe('a column for each month', () => {
  test.each([
    ['Nov,Dec,Jan,Feb', '500,500,,', '2026-12-09', 500_00],
    ['Nov,Dec,Jan,Feb', '✓,✓,Paid,x', '2027-01-09', 500_00],
    ['Nov,Dec,Jan,Feb', '500,500,200,', '2027-01-09', 200_00],
    ['Nov,Dec,Jan,Feb', '10/11/26,11/12/26,,', '2026-12-09', 500_00],
    ['नवम्बर,दिसम्बर,जनवरी', '500,,', '2026-11-09', 500_00],
    ['Jan 27,Dec 26,Total', ',500,500', '2026-12-09', 500_00],
  ])('%s of %s starts on %s', async (headings, values, startDate, paidPaise) => {
    const { rows } = await previewContent([
      `Name,Mobile,DOJ,Fee,${headings}`,
      `Tanu,9000080001,09/11/2026,500,${values}`,
    ]);

    expect(rows).toMatchObject([{ startDate, feePaise: 500_00, paidPaise }]);
  });

  test('a month can have a date and an amount below it', async () => {
    const lines = [
      'Name,Mobile,Fee,Nov,,Dec,',
      ',,,Date,Amount,Date,Amount',
      'Tanu,9000080001,600,10/11/26,600,11/12/26,400',
    ];

    expect(await listValues(lines, 'paidPaise')).toEqual([400_00]);
  });

  test('the year of a month is a question', async () => {
    const { notices } = await previewContent(['Name,Mobile,Nov,Dec', 'Tanu,9000080001,500,500']);

    expect(notices).toEqual([expect.stringContaining('1 Dec 2026 – 31 Dec 2026')]);
  });

  test('headings can be date cells', async () => {
    const months = [46357, 46388].map((value) => ({ value, format: 'month' as const }));
    const rows = [['Name', 'Mobile', ...months], 'Tanu,9000080001,500,500'];

    expect(await listValues(buildWorkbook({ rows }), 'endDate')).toEqual(['2027-01-31']);
  });
});
