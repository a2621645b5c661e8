import {
  buildDeparture,
  buildExpense,
  buildRefund,
  buildVoid,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { getMonthPeriod } from '../../domain';
import { runInLanguage } from '../../i18n';
import { buildReport, type ReportRequest } from './buildReport';
import { parseReportLink } from './reportLink';
import { buildReportPdf } from './reportPdf';

const JANUARY = getMonthPeriod('2027-01-01');
const FEBRUARY = getMonthPeriod('2027-02-01');

function createReport({ view, today }: LibraryFixture, request: Partial<ReportRequest> = {}) {
  return buildReport(view, today, {
    kind: 'students',
    period: JANUARY,
    canReadDues: true,
    ...request,
  });
}

function listCells(library: LibraryFixture, request?: Partial<ReportRequest>) {
  return createReport(library, request).rowFormatters.map((formatRow) => formatRow().cells);
}

/** Repeats the report's first row `rowCount` times. */
function createPdf(
  library: LibraryFixture,
  { kind = 'students' as ReportRequest['kind'], rowCount = 1, onProgress = jest.fn() } = {},
) {
  const report = createReport(library, { kind });
  const rowFormatters = Array(rowCount).fill(report.rowFormatters[0]);
  return buildReportPdf(
    { ...report, rowFormatters },
    { library: library.view.library, period: JANUARY, today: library.today, notice: null },
    { onProgress },
  );
}

async function createLibraryWithStudent(name = 'Asha') {
  const library = await createLibraryFixture();
  const ids = await library.admitStudent({ name, mobile: '9123400001', paidPaise: 500_00 });
  return { library, ...ids };
}

describe('student list', () => {
  test('lists a student whose membership reaches into the period', async () => {
    const { library } = await createLibraryWithStudent();
    expect(listCells(library, { period: FEBRUARY })).toEqual([
      ['Asha', '91234 00001', 'S1', 'Full day', 'Monthly', '8 Feb 2027', 'Active', '₹300'],
    ]);
  });

  test('omits a student who left before the period', async () => {
    const { library, studentId } = await createLibraryWithStudent();
    await library.acceptMutation(buildDeparture(studentId));
    expect(listCells(library, { period: FEBRUARY })).toEqual([]);
  });

  test('all dates include a student who left before their membership started', async () => {
    const library = await createLibraryFixture();
    const { studentId } = await library.admitStudent({ startDate: '2027-02-01' });
    await library.acceptMutation(buildDeparture(studentId));
    expect(listCells(library, { period: null })).toHaveLength(1);
  });

  test('has no amount for a member who cannot read dues', async () => {
    const { library } = await createLibraryWithStudent();
    const report = createReport(library, { canReadDues: false });
    expect(JSON.stringify([report, report.rowFormatters[0]()])).not.toContain('₹');
  });
});

describe('fee collection', () => {
  test('subtracts a refund', async () => {
    const { library, invoiceId } = await createLibraryWithStudent();
    await library.acceptMutation(buildRefund({ invoiceId, amountPaise: 200_00 }));
    expect(listCells(library, { kind: 'fees' })).toEqual([
      ['10 Jan 2027', '1', 'Asha', 'Cash', 'Owner', '₹500'],
      ['10 Jan 2027', '1', 'Asha', 'Cash refund', 'Owner', '−₹200'],
    ]);
    expect(createReport(library, { kind: 'fees' }).totalCells).toContain('₹300');
  });

  test('lists a voided payment without counting it', async () => {
    const { library, paymentId } = await createLibraryWithStudent();
    await library.acceptMutation(buildVoid(paymentId));
    const report = createReport(library, { kind: 'fees' });
    expect(report.rowFormatters[0]().appearance).toBe('voided');
    expect(report.totalCells).toContain('₹0');
  });
});

describe('PDF', () => {
  test('escapes the markup in a name', async () => {
    const { library } = await createLibraryWithStudent('<b>A & B</b>');
    expect((await createPdf(library)).html).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;');
  });

  test('every page has the table header and its number', async () => {
    const { library } = await createLibraryWithStudent();
    const { html } = await createPdf(library, { rowCount: 60 });
    expect(html.match(/<thead>/g)).toHaveLength(3);
    expect(html.match(/Page \d of \d/g)).toEqual(['Page 1 of 3', 'Page 2 of 3', 'Page 3 of 3']);
  });

  test('six rows need several pages when their notes wrap', async () => {
    const library = await createLibraryFixture();
    await library.acceptMutation(buildExpense({ note: 'Long note '.repeat(50) }));
    const { html } = await createPdf(library, { kind: 'expenses', rowCount: 6 });
    expect(html).toContain('Page 2 of');
  });

  test('no last page holds only the total', async () => {
    const { library } = await createLibraryWithStudent();
    for (let rowCount = 15; rowCount <= 60; rowCount++) {
      const { html } = await createPdf(library, { rowCount });
      expect(html.split('<section').at(-1)).toContain('>Asha<');
    }
  });

  test('a name that fits its column does not halve the rows of page 1', async () => {
    const { library } = await createLibraryWithStudent('Mohit Kumar Srivastava');
    const { html } = await createPdf(library, { rowCount: 60 });
    expect(html.split('<section')[1].match(/Srivastava/g)).toHaveLength(20);
  });

  test('a Hindi report has no English but its names', async () => {
    const { library } = await createLibraryWithStudent('आशा');
    const report = runInLanguage('hi', () => createReport(library, { kind: 'fees' }));
    expect(
      [report.title, report.note, ...report.columns.map(({ title }) => title)].join(),
    ).not.toMatch(/[a-z]/i);
  });

  test('2,000 rows are all written, with progress', async () => {
    const { library } = await createLibraryWithStudent();
    const onProgress = jest.fn();
    let nowMs = 0;
    const clock = jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 1));
    const { html } = await createPdf(library, { rowCount: 2000, onProgress });
    clock.mockRestore();
    expect(html.match(/>Asha</g)).toHaveLength(2000);
    expect(onProgress).toHaveBeenCalledWith(1000, 2000);
  });
});

test('a link with invalid parameters opens the student list for the current month', () => {
  const link = { kind: 'salaries', period: '2027-01-09_2027-01-02' };
  expect(parseReportLink(link, '2027-01-10')).toEqual({ kind: 'students', period: JANUARY });
});

test.each(['students', 'fees', 'expenses'] as const)(
  'the total of the %s report is in its last column',
  async (kind) => {
    const { columns, totalCells } = createReport(await createLibraryFixture(), { kind });
    expect(totalCells[columns.length - 1]).toBe('₹0');
  },
);
