import { createLibraryFixture } from '../../../test/support/libraryFixture';
import {
  createEmptyLibrary,
  importRegister,
  listStudentFacts,
  planRegister,
} from '../../../test/support/registerImport';
import { describeProblems } from '../problemText';
import { summarizeImport } from './importSummary';

const HEADER = 'Name,Mobile,Seat,Shift,From,To,Fee,Paid,Status';
const KAVYA = 'Kavya,9000050001,S1,,2027-01-01,2027-01-30,800,500';
const DEV = 'Dev,9000050002,S2,,2026-12-20,2027-01-18,800,800';

function listProblems(plan) {
  return plan.rows
    .filter((row) => row.state === 'problem')
    .map((row) => [row.entry.rowNumber, describeProblems(row.problems)]);
}

describe('seats', () => {
  test.each(['2', 's2', 'S-02', 'Seat No. 2'])('%s finds S2', async (seat) => {
    const plan = await planRegister(await createLibraryFixture(), [
      HEADER,
      DEV.replace('S2', seat),
    ]);

    expect(plan.rows).toMatchObject([{ seatLabel: 'S2' }]);
    expect(plan.unknownGroups.seats).toEqual([]);
  });

  test('an unknown seat is created in the library’s style', async () => {
    const library = await createLibraryFixture();

    await importRegister(library, [HEADER, DEV.replace('S2', '12')]);

    expect(listStudentFacts(library)).toMatchObject([{ seatLabel: 'S12' }]);
  });

  test('an unknown seat can be mapped to a known one', async () => {
    const library = await createLibraryFixture();
    const choices = { seatIdsByKey: new Map([['window', library.getSeatId('S4')]]) };

    await importRegister(library, [HEADER, DEV.replace('S2', 'Window')], { choices });

    expect(listStudentFacts(library)).toMatchObject([{ seatLabel: 'S4' }]);
    expect(library.view.listRecords('seats').length).toBe(5);
  });

  test('a conflict names the holder and their row', async () => {
    const plan = await planRegister(await createLibraryFixture(), [
      HEADER,
      KAVYA,
      DEV.replace('S2', 'S1'),
    ]);

    expect(listProblems(plan)).toEqual([
      [3, 'S1 is taken by Kavya for Full day, 10 Jan – 30 Jan. (Row 2)'],
    ]);
  });

  const EXPIRED = 'Old,9000050009,S1,,2026-12-08,2027-01-07,800,800';

  test.each([
    ['before', [EXPIRED, KAVYA]],
    ['after', [KAVYA, EXPIRED]],
  ])('an expired row %s the present holder does not block them', async (_order, lines) => {
    const library = await createLibraryFixture();

    await importRegister(library, [HEADER, ...lines]);

    expect(listStudentFacts(library)).toMatchObject([
      { name: 'Kavya', seatLabel: 'S1', status: 'active' },
      { name: 'Old', seatLabel: 'S1', status: 'expired' },
    ]);
  });

  test('a row without a seat takes a free one, never one that a later row names', async () => {
    const plan = await planRegister(await createLibraryFixture(), [
      HEADER,
      DEV.replace('S2', ''),
      KAVYA,
    ]);

    expect(plan.rows).toMatchObject([{ seatLabel: 'S2' }, { seatLabel: 'S1' }]);
  });

  test('a row without a seat is a problem in a full library', async () => {
    const plan = await planRegister(await createLibraryFixture({ seatCount: 1 }), [
      HEADER,
      KAVYA,
      DEV.replace('S2', ''),
    ]);

    expect(listProblems(plan)).toEqual([[3, expect.stringContaining('none is free')]]);
  });
});

describe('shifts and plans', () => {
  test('an empty library gets the shifts and plans of the register', async () => {
    const library = createEmptyLibrary();

    await importRegister(library, [
      'Name,Mobile,Seat,Shift,Plan,From,To,Fee',
      'Kavya,9000050001,A1,Full time,Monthly,2027-01-05,2027-02-04,900',
      'Dev,9000050002,A2,7 am - 1 pm,Monthly,2027-01-05,2027-02-04,500',
    ]);

    const [shift] = library.view.listRecords('shifts');
    expect(shift).toMatchObject({ startTime: '07:00', endTime: '13:00' });
    expect(library.view.listRecords('plans')).toMatchObject([
      { name: 'Monthly', unitCount: 1, durationUnit: 'month', pricePaise: 900_00 },
      { name: 'Monthly (shift)', shiftPricesPaise: { [shift.id]: 500_00 } },
    ]);
  });

  test('a shift whose hours are unknown waits for the user’s choice', async () => {
    const library = await createLibraryFixture();
    const { eveningId } = await library.addShiftPlan();
    const lines = [HEADER, KAVYA.replace('S1,', 'S1,Batch B')];

    const firstPlan = await planRegister(library, lines);
    const shiftsByKey = new Map([[firstPlan.unknownGroups.shifts[0].key, { shiftId: eveningId }]]);
    const secondPlan = await planRegister(library, lines, { choices: { shiftsByKey } });

    expect(firstPlan.mutations).toEqual([]);
    expect(secondPlan.rows).toMatchObject([{ shiftNames: ['Evening'], planName: 'Half day' }]);
  });

  test('one name with two sets of hours makes two shifts with different names', async () => {
    const library = await createLibraryFixture();

    await importRegister(library, [
      `${HEADER},Shift hours`,
      `${KAVYA.replace('S1,', 'S1,Batch')},,6 am - 10 am`,
      `${DEV.replace('S2,', 'S2,Batch')},,10 am - 2 pm`,
    ]);

    expect(library.view.listRecords('shifts').map(({ name }) => name)).toEqual([
      'Batch',
      'Batch 10:00–14:00',
    ]);
  });

  test('an abbreviation finds the only shift that starts with it', async () => {
    const library = await createLibraryFixture();
    await library.addShiftPlan();

    const plan = await planRegister(library, [HEADER, KAVYA.replace('S1,', 'S1,Eve')]);

    expect(plan.rows).toMatchObject([{ shiftNames: ['Evening'] }]);
  });

  test('nothing is created for a row that is not imported', async () => {
    const overpaid = 'Dev,9000050002,S9,Night,2027-01-01,2027-01-30,800,900';

    const plan = await planRegister(await createLibraryFixture(), [HEADER, KAVYA, overpaid]);

    expect(listProblems(plan)).toEqual([[3, 'The paid amount is more than the fee.']]);
    expect(plan.mutations.map(({ type }) => type)).toEqual(['importStudent']);
  });

  test.each([
    ['due', 800_00],
    ['paid', 0],
  ])('a name and a mobile take the defaults (missingPaid %s)', async (missingPaid, duePaise) => {
    const library = await createLibraryFixture();
    const choices = { defaultStartDate: '2027-01-01' };

    await importRegister(library, ['Name,Mobile', 'Kavya,9000050001'], {
      choices,
      answers: { missingPaid },
    });

    expect(listStudentFacts(library)).toMatchObject([
      { startDate: '2027-01-01', endDate: '2027-01-30', duePaise },
    ]);
  });

  test('an end date alone gives the start date by the plan', async () => {
    const library = await createLibraryFixture();

    await importRegister(library, ['Name,Mobile,Valid till', 'Kavya,9000050001,2027-01-30']);

    expect(listStudentFacts(library)).toMatchObject([{ startDate: '2027-01-01' }]);
  });
});

describe('money', () => {
  test('payments count in the month in which their membership starts, and never after today', async () => {
    const future = 'Farah,9000050003,S3,,2027-02-01,2027-02-28,800,100';

    const plan = await planRegister(await createLibraryFixture(), [HEADER, KAVYA, DEV, future]);

    expect(summarizeImport(plan.rows)).toMatchObject({
      paidPaise: 1400_00,
      duePaise: 1000_00,
      monthlyPayments: [
        { month: '2027-01-01', paidPaise: 600_00 },
        { month: '2026-12-01', paidPaise: 800_00 },
      ],
    });
  });

  test('receipts continue from the chosen number, in the register’s order', async () => {
    const library = await createLibraryFixture();

    await importRegister(library, [HEADER, KAVYA, DEV], { choices: { firstReceiptNo: 501 } });

    expect(library.view.listRecords('invoices')).toMatchObject([
      { seatLabel: 'S1', receiptNo: 501 },
      { seatLabel: 'S2', receiptNo: 502 },
    ]);
  });

  test('the receipt number cannot be set once an invoice is queued', async () => {
    const library = await createLibraryFixture();
    await library.admitStudent({ seatLabel: 'S5' }, { isPending: true });

    expect((await planRegister(library, [HEADER, KAVYA])).canSetReceiptNo).toBe(false);
  });
});

test('skipping a row frees its seat and mobile for another row', async () => {
  const lines = [HEADER, KAVYA, KAVYA.replace('Kavya', 'Kavita')];

  const plan = await planRegister(await createLibraryFixture(), lines, {
    isSkippedByRowId: { '!2': true },
  });

  expect(plan.rows.map(({ state }) => state)).toEqual(['skipped', 'ready']);
});
