import writeXlsxFile from 'write-excel-file/universal-single-thread';

import { previewContent } from '../../test/support/registerImport';
import * as workbookXml from '../../test/support/workbookXml';
import { previewRegisterFile } from './previewRegisterFile';

const HEADER = 'Name,Mobile,Seat,Shift,Start date,End date,Fee,Paid';
const KAVYA_LINE = 'Kavya Rao,9000040001,S4,Night,14/12/2026,13/01/2027,750.50,400';
const KAVYA = {
  name: 'Kavya Rao',
  mobile: '9000040001',
  seat: 'S4',
  shift: 'Night',
  startDate: '2026-12-14',
  endDate: '2027-01-13',
  feePaise: 750_50,
  paidPaise: 400_00,
};

async function readRefusal(content, fileName?) {
  const { rows, errors } = await previewContent(content, fileName);
  expect(rows).toEqual([]);
  return errors[0].reason;
}

async function buildWorkbook(...sheets) {
  const file = writeXlsxFile(sheets.map((data) => ({ data, dateFormat: 'dd/mm/yyyy' })));
  return new Uint8Array(await file.toArrayBuffer());
}

/** A workbook of one student, whose sheet has `rowsXml` below that student. */
function buildWorkbookWithXml(rowsXml) {
  return workbookXml.buildWorkbook({ rows: ['Name,Mobile,Paid', 'Dev Patel,9000040002'], rowsXml });
}

function buildNumberedLines(rowCount) {
  return [
    'Name,Mobile',
    ...Array.from({ length: rowCount }, (_, index) => `Student,${9000100000 + index}`),
  ];
}

describe('text', () => {
  test.each([
    ['commas', [HEADER, KAVYA_LINE]],
    ['tabs', [HEADER, KAVYA_LINE].map((line) => line.replaceAll(',', '\t'))],
    ['a byte-order mark and mixed line ends', [`\ufeff${HEADER}\r${KAVYA_LINE}\r`, '']],
    [
      'semicolons under a title with commas',
      [
        'Reading room, Main Road, Kota',
        ...[HEADER, KAVYA_LINE].map((line) => line.replaceAll(',', ';')),
      ],
    ],
    [
      'blank rows, a repeated header and a total',
      [HEADER, ',,,', KAVYA_LINE, HEADER, 'Grand total,,,,,,750.50,400'],
    ],
    [
      'a balance for the paid amount',
      [HEADER.replace('Paid', 'Due'), KAVYA_LINE.replace(/400$/, '350.50')],
    ],
    [
      'a mobile kept as text by a formula',
      [HEADER, KAVYA_LINE.replace('9000040001', '"=""9000040001"""')],
    ],
  ])('%s give the same row', async (_name, lines) => {
    expect(await previewContent(lines)).toEqual({ rows: [KAVYA], errors: [] });
  });

  test.each([
    ['9000040001', '9.00004E+09', 'Mobile “9.00004E+09” was rounded by the spreadsheet'],
    ['9000040001', '', 'The mobile is missing.'],
    ['Kavya Rao', '????? ???', 'lost its letters when the file was saved'],
    ['14/12/2026', '31/11/2026', 'Start date “31/11/2026” is not a real date'],
    ['13/01/2027', '13/01/2026', 'It ends on 13 Jan 2026, before it starts on 14 Dec 2026.'],
    ['750.50', 'later', 'Fee “later” is not an amount'],
    ['750.50', '1,750', 'more values than there are headings'],
  ])(
    '%s written as “%s” is an error of its spreadsheet row',
    async (value, replacement, reason) => {
      const { errors } = await previewContent([
        'Title',
        '',
        HEADER,
        KAVYA_LINE.replace(value, replacement),
      ]);

      expect(errors).toEqual([{ rowNumber: 4, reason: expect.stringContaining(reason) }]);
    },
  );

  test.each([
    ['Fee,Paid', '800,', 0],
    ['Fee,Balance', '800,', 800_00],
    ['Fee,Paid,Balance', '800,,300', 500_00],
    ['Fee,Paid', '800,Yes', 800_00],
    ['Fee,Status', '800,Unpaid', 0],
    ['Fee,Discount,Old due,Balance', '800,100,200,300', 600_00],
    ['Fee', '800', null],
  ])('%s of %s means %s paise paid', async (headings, values, paidPaise) => {
    const { rows } = await previewContent([
      `Name,Mobile,${headings}`,
      `Dev Patel,9000040002,${values}`,
    ]);

    expect(rows).toMatchObject([{ feePaise: 800_00, paidPaise }]);
  });

  test('a balance that contradicts the fee and the paid amount is an error', async () => {
    const reason = await readRefusal([
      'Name,Mobile,Fee,Paid,Balance',
      'Dev Patel,9000040002,800,500,200',
    ]);

    expect(reason).toBe('A fee of ₹800 with ₹500 paid does not leave a balance of ₹200.');
  });

  test('of two rows with one mobile, the one that ends later is kept', async () => {
    const olderLine = KAVYA_LINE.replace('14/12/2026,13/01/2027', '14/11/2026,13/12/2026');

    expect(await previewContent([HEADER, olderLine, KAVYA_LINE])).toEqual({
      rows: [KAVYA],
      errors: [{ rowNumber: 2, reason: 'Row 3 (Kavya Rao) has the same mobile.' }],
    });
  });

  test('dates that can only be month first are read so, with a notice', async () => {
    const preview = await previewContent([
      'Name,Mobile,From,To',
      'Dev Patel,9000040002,01/02/2027,01/31/2027',
    ]);

    expect(preview).toMatchObject({
      rows: [{ startDate: '2027-01-02' }],
      notices: [expect.any(String)],
    });
  });

  test('one month-first date blocks only its row, and names a day-first row', async () => {
    const preview = await previewContent([
      HEADER,
      KAVYA_LINE,
      'Dev Patel,9000040002,S1,,01/25/2027',
    ]);

    expect(preview).toMatchObject({
      rows: [KAVYA],
      errors: [{ rowNumber: 3, reason: expect.stringContaining('“14/12/2026” (Row 2)') }],
    });
  });

  test('one month-first date does not turn dates that are a month apart day first', async () => {
    const { rows } = await previewContent([
      'Name,Mobile,From,To',
      'Kavya Rao,9000040001,05/01/2027,04/02/2027',
      'Dev Patel,9000040002,05/01/2027,01/31/2027',
    ]);

    expect(rows).toMatchObject([{ startDate: '2027-01-05' }]);
  });

  test('an unclosed quotation mark is refused, and swallows no row', async () => {
    expect(await readRefusal([HEADER, `"${KAVYA_LINE}`, KAVYA_LINE])).toMatch(
      /^Row 2 has a quotation mark/,
    );
  });

  test.each(['latin1', 'utf16le'])('%s text is refused with the fix', async (encoding) => {
    const bytes = Buffer.from('Name,Mobile\nRené,9000040002', encoding);

    expect(await readRefusal(bytes, 'register.csv')).toContain('save it as “CSV UTF-8”');
  });
});

describe('workbooks', () => {
  test('number and date cells give the same row as text', async () => {
    const values = [
      'Kavya Rao',
      9000040001,
      'S4',
      'Night',
      new Date('2026-12-14'),
      new Date('2027-01-13'),
      750.5,
      400.00000000000006,
    ];

    const preview = await previewContent(
      await buildWorkbook([['Title'], [], HEADER.split(','), values]),
    );

    expect(preview).toEqual({ rows: [KAVYA], errors: [] });
  });

  test('the register is found behind a sheet of notes', async () => {
    const bytes = await buildWorkbook([['Notes']], [HEADER.split(','), KAVYA_LINE.split(',')]);

    expect((await previewContent(bytes)).rows).toEqual([KAVYA]);
  });

  test('a formula error is not read as an empty amount', async () => {
    const bytes = buildWorkbookWithXml(
      '<row r="3"><c r="A3"><v>1</v></c><c r="B3"><v>9000040003</v></c><c r="C3" t="e"><v>#REF!</v></c></row>',
    );

    expect((await previewContent(bytes)).errors).toEqual([
      { rowNumber: 3, reason: expect.stringContaining('Paid “#REF!”') },
    ]);
  });

  test('a truncated workbook is refused as damaged', async () => {
    expect(await readRefusal(buildWorkbookWithXml('').slice(0, 500))).toContain('damaged');
  });
});

describe('limits', () => {
  test('5,000 rows are read', async () => {
    expect((await previewContent(buildNumberedLines(5000))).rows).toHaveLength(5000);
  });

  test('5,001 rows are refused', async () => {
    expect(await readRefusal(buildNumberedLines(5001))).toContain('more than 5,000 rows');
  });

  test('a file above 5 MB is refused without being read', async () => {
    const readBytes = jest.fn();

    const { errors } = await previewRegisterFile(
      {
        fileName: 'a.csv',
        byteCount: 5_242_881,
        readBytes,
      },
      '2027-01-10',
    );

    expect(errors[0].reason).toContain('larger than 5 MB');
    expect(readBytes).not.toHaveBeenCalled();
  });

  test.each([
    ['photo.jpg', 'This is not a spreadsheet.'],
    ['register.xls', 'cannot read .xls files'],
    ['register.xlsx', 'has a password, or is not really an .xlsx file'],
  ])('%s is refused with the cause', async (fileName, reason) => {
    expect(await readRefusal([HEADER, KAVYA_LINE], fileName)).toContain(reason);
  });
});
