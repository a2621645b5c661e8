import fc from 'fast-check';

import { previewContent } from '../../test/support/registerImport';
import { buildWorkbook, buildWorkbookParts, zipParts } from '../../test/support/workbookXml';
import { readRegisterText } from './reading/readRegisterText';

const ROWS = [
  'Name,Mobile,Seat,From,To,Fee,Paid',
  'Tanu,9000080001,1,04/01/2027,03/02/2027,700,700',
];

describe('a small workbook with a large grid', () => {
  test.each(['ZZ19999', 'XFD1048576'])('a stray cell at %s costs nothing', async (reference) => {
    const rowsXml = `<row r="${reference.replace(/\D+/, '')}"><c r="${reference}"><v>1</v></c></row>`;
    const sheets = Array.from({ length: 10 }, () => ({ rows: ROWS, rowsXml }));

    expect((await previewContent(buildWorkbook(...sheets))).rows).toMatchObject([{ name: 'Tanu' }]);
  });

  test.each([
    ['one huge text', { rowsXml: ' '.repeat(8 * 1024 * 1024) }],
    ['merged ranges over the whole grid', { merges: ['A2:A1048576', 'B2:B1048576'] }],
  ])('%s is refused as too large', async (_name, sheet) => {
    const { errors } = await previewContent(buildWorkbook({ rows: ROWS, ...sheet }));

    expect(errors[0].reason).toContain('too large to read');
  });

  test('1,200 sheets are refused before any is read', async () => {
    const { errors } = await previewContent(buildWorkbook(...Array(1200).fill({})));

    expect(errors[0].reason).toContain('more than 100 sheets');
  });
});

describe('any input gives rows or a reason', () => {
  const OPTIONS = { seed: 17, numRuns: 300 };
  const XML_FRAGMENTS = [
    '<',
    '>',
    '"',
    '&#0;',
    '</row>',
    '<c r="">',
    '<v>1e999</v>',
    '-1',
    'ZZZZZZZ9',
    '<mergeCell ref="B9:A1"/>',
    ' t="s"',
    ' s="1"',
  ];
  const HEADINGS =
    'Name|Mobile|Seat|From|To|DOJ|Due date|Monthly fee|Fee|Paid|Due|Deposit|Oct|Jan|Months|Period|Status|Aadhaar|Pauses|Paid upto|Jan date|Hall|Morning|Cash|Name|Mobile|';
  const VALUES =
    'Tanu|9000080001|9000080002|600|0|1+|-5|13/01/27|01/13/27|31-Feb|29 Feb|2099-12-31|2027-01-02T99:99Z|46390|Partial|Morning shift|-do-|999|1 to 2|Jan-27|Left|Name|Mobile|';

  async function expectOutcome(content: string[] | Uint8Array) {
    const { rows, errors } = await previewContent(content);
    for (const { reason } of errors) expect(reason).not.toMatch(/NaN|undefined/);
    expect(JSON.stringify(rows)).not.toMatch(/NaN|Paise":(-|\d+\.)/);
  }

  test('a workbook with changed bytes', async () => {
    const bytes = buildWorkbook({ rows: ROWS, merges: ['C2:C3'] });
    const changes = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { maxLength: 4 });

    await fc.assert(
      fc.asyncProperty(changes, (entries) =>
        expectOutcome(Object.assign(bytes.slice(), Object.fromEntries(entries))),
      ),
      OPTIONS,
    );
  });

  test('a workbook with changed XML', async () => {
    const parts = buildWorkbookParts([
      { rows: [...ROWS, ['Omar', 9000080002, 1, { value: 46390, format: 'date' }]] },
    ]);
    const change = fc.tuple(
      fc.constantFrom(...Object.keys(parts)),
      fc.nat(1000),
      fc.nat(8),
      fc.constantFrom(...XML_FRAGMENTS),
    );

    await fc.assert(
      fc.asyncProperty(change, ([path, index, length, fragment]) => {
        const offset = index % parts[path].length;
        const xml = parts[path].slice(0, offset) + fragment + parts[path].slice(offset + length);
        return expectOutcome(zipParts({ ...parts, [path]: xml }));
      }),
      OPTIONS,
    );
  });

  test('any cells under any headings', async () => {
    const createLine = (texts: string) =>
      fc
        .array(fc.constantFrom(...texts.split('|')), { minLength: 5, maxLength: 5 })
        .map((cells) => cells.join());

    await fc.assert(
      fc.asyncProperty(
        createLine(HEADINGS),
        fc.array(createLine(VALUES), { maxLength: 6 }),
        (header, lines) =>
          expectOutcome([
            `Name,Mobile,${header}`,
            ...lines.map((line, index) => `Tanu,900008000${index},${line}`),
          ]),
      ),
      OPTIONS,
    );
  });

  test('any text', () => {
    const text = fc.string({ unit: fc.constantFrom(...',;\t"\n\r aN1मो\ud83d'), maxLength: 80 });

    fc.assert(
      fc.property(text, (value) => void expect(readRegisterText(value)).toHaveProperty('isRead')),
      OPTIONS,
    );
  });
});
