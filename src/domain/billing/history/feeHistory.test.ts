import fc from 'fast-check';

import { copyView } from '../../../../test/support/copyView';
import {
  buildPayment,
  buildRefund,
  buildVoid,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../../test/support/libraryFixture';
import {
  applyOperation,
  createContendedLibrary,
  createOperationsArbitrary,
  MONEY_OPERATION_TYPES,
} from '../../../../test/support/randomOperations';
import { addDaysToDate, getMonthPeriod } from '../../common/dates';
import { getHomeFigures } from '../../finance/homeFigures';
import { sumPayments } from '../../finance/totals';
import { EMPTY_FEE_FILTER, getFeeHistory, type FeeFilter } from './feeHistory';

function queryHistory({ view, today }: LibraryFixture, filter: Partial<FeeFilter> = {}) {
  return getFeeHistory(view, today, { ...EMPTY_FEE_FILTER, ...filter });
}

function listNames(library: LibraryFixture, filter?: Partial<FeeFilter>): string[] {
  return queryHistory(library, filter)
    .listSummaries()
    .map(({ student }) => student.name);
}

/** Receipts 1 to 3 of ₹800 each: Asha owes 300, Bimal 800 and Charu nothing. */
async function createFeeLibrary() {
  const library = await createLibraryFixture();
  const asha = await library.admitStudent({
    name: 'Asha',
    mobile: '9123400003',
    paidPaise: 500_00,
  });
  await library.admitStudent({ name: 'Bimal', mobile: '9876500000', seatLabel: 'S2' });
  const charu = await library.admitStudent({
    name: 'Charu Rao',
    mobile: '9555500000',
    seatLabel: 'S3',
    paidPaise: 800_00,
    mode: 'upi',
  });
  return { library, asha, charu };
}

test('lists open invoices before paid ones, each newest first', async () => {
  const { library } = await createFeeLibrary();

  expect(listNames(library)).toEqual(['Bimal', 'Asha', 'Charu Rao']);
});

test.each([
  [null, ['Bimal', 'Asha', 'Charu Rao'], 1_300_00, 1_100_00],
  ['open', ['Bimal', 'Asha'], 500_00, 1_100_00],
  ['due', ['Bimal'], 0, 800_00],
  ['partial', ['Asha'], 500_00, 300_00],
  ['paid', ['Charu Rao'], 800_00, 0],
] as const)('totals the invoices of status %s', async (status, names, paidPaise, duePaise) => {
  const { library } = await createFeeLibrary();

  expect(listNames(library, { status })).toEqual(names);
  expect(queryHistory(library, { status })).toMatchObject({
    totalPaidPaise: paidPaise,
    totalDuePaise: duePaise,
  });
});

test.each([
  ['  charu   RAO ', ['Charu Rao']],
  ['+91 98765 00000', ['Bimal']],
  ['98765', ['Bimal']],
  ['No. 3', ['Charu Rao']],
  ['#३', ['Charu Rao']],
  ['3', ['Charu Rao', 'Asha']],
  ['Zoya', []],
])('searches for %j', async (searchText, expectedNames) => {
  const { library } = await createFeeLibrary();

  expect(listNames(library, { searchText })).toEqual(expectedNames);
});

test('counts 500 in cash and 300 by UPI on one invoice as 300 under UPI', async () => {
  const { library, asha } = await createFeeLibrary();
  await library.acceptMutation(buildPayment({ ...asha, amountPaise: 300_00, mode: 'upi' }));

  expect(queryHistory(library, { mode: 'upi', searchText: 'Asha' }).totalPaidPaise).toBe(300_00);
});

test('sums the dues of the listed invoices under a mode', async () => {
  const { library } = await createFeeLibrary();

  expect(queryHistory(library, { mode: 'cash' }).totalDuePaise).toBe(300_00);
});

test('leaves a voided payment out of its mode', async () => {
  const { library, charu } = await createFeeLibrary();
  await library.acceptMutation(buildVoid(charu.paymentId));

  expect(queryHistory(library, { mode: 'upi' })).toMatchObject({
    invoiceCount: 0,
    totalPaidPaise: 0,
    totalDuePaise: 0,
  });
});

test('counts 2,400 paid in March and 1,600 refunded in April in their own months', async () => {
  const library = await createLibraryFixture();
  library.today = '2027-03-05';
  const { invoiceId } = await library.admitStudent({ feePaise: 2_400_00, paidPaise: 2_400_00 });
  library.today = '2027-04-05';
  await library.acceptMutation(
    buildRefund({ invoiceId, amountPaise: 1_600_00, paidOn: '2027-04-05' }),
  );

  const monthlyTotals = ['2027-03-01', '2027-04-01'].map(
    (date) => queryHistory(library, { period: getMonthPeriod(date) }).totalPaidPaise,
  );
  expect(monthlyTotals).toEqual([2_400_00, -1_600_00]);
});

test('lists the invoices that were issued or paid in a period', async () => {
  const { library, asha } = await createFeeLibrary();
  library.today = '2027-02-03';
  await library.acceptMutation(
    buildPayment({ ...asha, amountPaise: 100_00, paidOn: '2027-02-03' }),
  );
  await library.admitStudent({ name: 'Dev', seatLabel: 'S4' });

  expect(listNames(library, { period: getMonthPeriod('2027-02-01') })).toEqual(['Dev', 'Asha']);
});

test('replaces only the summary of the invoice that a payment changed', async () => {
  const { library, asha } = await createFeeLibrary();
  const previousSummaries = queryHistory(library).listSummaries();

  await library.acceptMutation(buildPayment({ ...asha, amountPaise: 300_00 }));

  const replaced = queryHistory(library)
    .listSummaries()
    .filter((summary) => !previousSummaries.includes(summary));
  expect(replaced.map(({ student }) => student.name)).toEqual(['Asha']);
});

test('finds an invoice by the new name of a renamed student', async () => {
  const { library, asha } = await createFeeLibrary();
  queryHistory(library);

  await library.acceptMutation({
    type: 'editStudent',
    input: { studentId: asha.studentId, changes: { name: 'Usha' } },
  });

  expect(listNames(library, { searchText: 'usha' })).toEqual(['Usha']);
});

test('a page holds the first invoices of the whole list', async () => {
  const { library } = await createFeeLibrary();
  const history = queryHistory(library);

  expect(history.listSummaries(2)).toEqual(history.listSummaries().slice(0, 2));
  expect(history.listSummaries(100)).toHaveLength(3);
});

test('agrees with Home and with a fresh query after any mix of money changes', async () => {
  const property = fc.asyncProperty(
    createOperationsArbitrary(MONEY_OPERATION_TYPES),
    async (operations) => {
      const library = await createContendedLibrary();
      for (const operation of operations) {
        await applyOperation(library, operation);
        queryHistory(library);
      }

      const { view, today } = library;
      const { month, roster } = getHomeFigures(view, today);
      const history = queryHistory(library);
      const freshHistory = getFeeHistory(copyView(view), today, EMPTY_FEE_FILTER);
      expect(queryHistory(library, { period: getMonthPeriod(today) }).totalPaidPaise).toBe(
        month.collections.totalPaise,
      );
      expect(history.totalDuePaise).toBe(roster.totalDuePaise);
      expect(history.totalPaidPaise).toBe(sumPayments(view.listRecords('payments')).totalPaise);
      expect(history.listSummaries().map(({ invoice }) => invoice)).toEqual(
        freshHistory.listSummaries().map(({ invoice }) => invoice),
      );
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 40 });
});

describe('with 50,000 invoices of ₹800.50, of which every tenth is paid only ₹500.25 by UPI', () => {
  let library: LibraryFixture;

  beforeAll(async () => {
    library = await createLibraryFixture();
    const { studentId, invoiceId, paymentId } = await library.admitStudent({ paidPaise: 800_00 });
    const student = library.getRecord('students', studentId);
    const students = Array.from({ length: 5_000 }, (_, index) => ({
      ...student,
      id: index === 0 ? studentId : `student-${index}`,
    }));
    const invoice = library.getRecord('invoices', invoiceId);
    const payment = library.getRecord('payments', paymentId);
    const dates = Array.from({ length: 500 }, (_, index) => addDaysToDate(library.today, -index));
    const invoices = Array.from({ length: 50_000 }, (_, index) => ({
      ...invoice,
      id: index === 0 ? invoiceId : `invoice-${index}`,
      studentId: students[index % 5_000].id,
      receiptNo: index + 1,
      issuedOn: dates[index % 500]!,
      amountPaise: 800_50,
      paidPaise: index % 10 === 0 ? 500_25 : 800_50,
    }));
    const payments = invoices.map(({ id, studentId, paidPaise, issuedOn }, index) => ({
      ...payment,
      id: index === 0 ? paymentId : `payment-${index}`,
      invoiceId: id,
      studentId,
      amountPaise: paidPaise,
      paidOn: issuedOn,
      mode: index % 10 === 0 ? 'upi' : 'cash',
    }));
    library.view = library.view.withChanges(
      Object.entries({ students, invoices, payments }).flatMap(([collectionName, records]) =>
        records.map((record) => ({ collectionName, record })),
      ),
    );
  });

  test('totals every invoice to the paisa', () => {
    const { totalPaidPaise, totalDuePaise } = queryHistory(library);

    expect([totalPaidPaise, totalDuePaise]).toEqual([3_85_23_750_00, 15_01_250_00]);
  });

  test('lists all 5,000 dues', () => {
    expect(queryHistory(library, { status: 'open' }).invoiceCount).toBe(5_000);
  });

  test('totals a mode to the paisa', () => {
    expect(queryHistory(library, { mode: 'upi' }).totalPaidPaise).toBe(25_01_250_00);
  });
});

test("a receipt number under a mode filter sums that invoice, and not the student's others", async () => {
  const { library, asha } = await createFeeLibrary();
  await library.renewMembership(asha.studentId, { paidPaise: 800_00 });

  expect(queryHistory(library, { searchText: 'No. 1', mode: 'cash' }).totalPaidPaise).toBe(500_00);
});
