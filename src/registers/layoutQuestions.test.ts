import {
  createEmptyLibrary,
  previewContent,
  previewRegister,
} from '../../test/support/registerImport';
import { buildWorkbook } from '../../test/support/workbookXml';

const HEADER = 'Name,Mobile,From,To';

async function listQuestionKeys(lines: string[]) {
  return (await previewRegister(createEmptyLibrary(), lines)).questions.map(({ key }) => key);
}

describe('day and month', () => {
  test.each([
    [HEADER, '1/3/2027,2/2/2027'],
    ['Name,Mobile,From', '1/3/2027'],
  ])('%s above %s is likely only with the month first', async (header, values) => {
    const { rows, notices } = await previewContent([header, `Tanu,9000080001,${values}`]);

    expect(rows).toMatchObject([{ startDate: '2027-01-03' }]);
    expect(notices).toEqual([expect.stringContaining('Some dates have the month first')]);
  });

  test('date cells that a spreadsheet swapped are swapped back', async () => {
    const { rows, notices } = await previewContent([
      HEADER,
      'Tanu,9000080001,2026-10-12,2027-09-01',
      'Omar,9000080002,15/12/2026,14/01/2027',
    ]);

    expect(rows[0]).toMatchObject({ startDate: '2026-12-10', endDate: '2027-01-09' });
    expect(notices).toEqual([expect.stringContaining('swapped day and month')]);
  });

  test('date cells near today stay, also beside typed dates', async () => {
    const { notices } = await previewContent([
      HEADER,
      'Tanu,9000080001,2027-01-05,2027-02-04',
      'Omar,9000080002,15/12/2026,14/01/2027',
    ]);

    expect(notices).toBeUndefined();
  });

  test('a start that is months ahead is a question', async () => {
    const { notices } = await previewContent([HEADER, 'Tanu,9000080001,2027-05-01,']);

    expect(notices).toEqual([
      '1 row starts weeks from now. Is its date right? (Row 2 · Tanu · Start date 1 May 2027) → Keep as written',
    ]);
  });
});

describe('merged cells that were saved as CSV', () => {
  const LINES = [
    'Name,Mobile,Seat,Shift,Fee',
    'Tanu,9000080001,1,Morning,500',
    'Omar,9000080002,2,,500',
    'Isha,9000080003,,Evening,500',
  ];

  test('a blank shift or seat is a question', async () => {
    expect(await listQuestionKeys(LINES)).toEqual(
      expect.arrayContaining(['missingShift', 'missingSeat']),
    );
  });

  test('either can be taken from the row above', async () => {
    const { plan } = await previewRegister(createEmptyLibrary(), LINES, {
      answers: { missingShift: 'rowAbove', missingSeat: 'rowAbove' },
    });

    expect(plan.rows.slice(1)).toMatchObject([
      { seatLabel: '2', shiftNames: ['Morning'] },
      { seatLabel: '2', shiftNames: ['Evening'] },
    ]);
  });
});

test('a row that is struck through is left out, with a question', async () => {
  const struckCells = [9000080002, 2].map((value) => ({ value, format: 'struck' as const }));

  const { rows, notices } = await previewContent(
    buildWorkbook({ rows: ['Name,Mobile,Seat', 'Tanu,9000080001,1', ['Omar', ...struckCells]] }),
  );

  expect(rows).toMatchObject([{ name: 'Tanu' }]);
  expect(notices).toEqual([expect.stringContaining('1 row is struck through')]);
});

test('a hidden column of amounts is a question', async () => {
  const rows = ['Name,Mobile,Old due', 'Tanu,9000080001,300'];

  const { notices } = await previewContent(buildWorkbook({ rows, hiddenColumnNumber: 3 }));

  expect(notices).toEqual([expect.stringContaining('“Old due”')]);
});

test('a visible column is read before a hidden one', async () => {
  const rows = ['Name,Mobile,Fee,Fees', 'Tanu,9000080001,500,600'];

  const preview = await previewContent(buildWorkbook({ rows, hiddenColumnNumber: 3 }));

  expect(preview.rows).toMatchObject([{ feePaise: 600_00 }]);
});

describe('rows of one month and of three', () => {
  const LINES = [
    'Name,Mobile,Seat,From,To,Fee,Paid',
    'Tanu,9000080001,1,20/12/2026,19/01/2027,800,800',
    'Omar,9000080002,2,20/10/2026,19/01/2027,800,800',
  ];

  test('give a plan of one month', async () => {
    const { plan } = await previewRegister(createEmptyLibrary(), LINES);

    expect(plan.unknownGroups.plans).toMatchObject([
      { plan: { unitCount: 1, durationUnit: 'month', pricePaise: 800_00 } },
    ]);
  });

  test('are a question when their fee is the same', async () => {
    expect(await listQuestionKeys(LINES)).toEqual(['implausiblePlan']);
  });
});
