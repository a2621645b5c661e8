import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import {
  buildDeparture,
  buildExpense,
  buildManager,
  buildMember,
  buildPayment,
  buildRefund,
  buildVoid,
  createLibraryFixture,
} from '../../../test/support/libraryFixture';
import { buildClosing } from '../../../test/support/mutations/cashMutations';
import { buildPause } from '../../../test/support/pauseActions';
import { buildPauseOperation, RESCHEDULING_TYPES } from '../../../test/support/pauseOperations';
import {
  createContendedLibrary,
  createOperationsArbitrary,
  MONEY_OPERATION_TYPES,
  SEAT_OPERATION_TYPES,
} from '../../../test/support/randomOperations';
import {
  createEmptyLibrary,
  importRegister,
  listStudentFacts,
  planRegister,
  previewRegister,
} from '../../../test/support/registerImport';
import { addDaysToDate, buildCancellation, getStudentRecords, LANGUAGES } from '../../domain';
import { listClosures, previewClosure } from '../../domain/pauses';
import { setLanguage, t } from '../../i18n';
import { buildSampleWorkbook } from '../../registers/exporting/sampleWorkbook';
import { buildLibraryWorkbook } from './libraryWorkbook';

function exportLibrary(library, member = buildMember()) {
  return buildLibraryWorkbook(library.view, library.today, member);
}

/** Each sheet's rows as objects, keyed by heading. */
async function readExportedSheets(library, member?) {
  const sheets = await readXlsxFile(await exportLibrary(library, member));
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headings, ...rows] }) => [
      sheet,
      rows.map((row) =>
        Object.fromEntries(headings.map((heading, index) => [heading, row[index]])),
      ),
    ]),
  );
}

async function copyLibrary(library) {
  const copy = createEmptyLibrary();
  copy.today = library.today;
  await importRegister(copy, await exportLibrary(library));
  return copy;
}

/** Students who moved, left, renewed early, were erased, or owe on several invoices. */
async function createLibraryWithHistory() {
  const library = await createLibraryFixture({ seatCount: 6 });
  const { planId, morningId, eveningId } = await library.addShiftPlan();
  library.today = '2026-11-20';
  await library.admitStudent({ name: 'Expired', seatLabel: 'S1', paidPaise: 100_00 });
  const debtor = await library.admitStudent({ name: 'Debtor', seatLabel: 'S2', paidPaise: 250_50 });
  const erased = await library.admitStudent({ seatLabel: 'S3', paidPaise: 700_00 });
  const left = await library.admitStudent({ name: 'Left', mobile: '9000060001', seatLabel: 'S4' });
  library.today = '2026-12-15';
  for (const { studentId } of [erased, left])
    await library.acceptMutation(buildDeparture(studentId));
  await library.acceptMutation({ type: 'eraseStudent', input: { studentId: erased.studentId } });
  const moved = await library.admitStudent({
    name: 'Moved',
    mobile: '9000060001',
    seatLabel: 'S5',
  });
  await library.renewMembership(debtor.studentId, {
    seatLabel: 'S2',
    startDate: '2026-12-20',
    discountPaise: 50_00,
  });
  library.today = '2027-01-10';
  await library.acceptMutation({
    type: 'moveStudent',
    input: {
      occupant: { studentId: moved.studentId, seatId: library.getSeatId('S5'), shiftIds: [] },
      target: { seatId: library.getSeatId('S1'), shiftIds: [] },
    },
  });
  await library.renewMembership(debtor.studentId, { seatLabel: 'S2', startDate: '2027-01-19' });
  const shiftStudent = { planId, seatLabel: 'S6', feePaise: 500_00 };
  const early = await library.admitStudent({
    ...shiftStudent,
    name: 'मीरा',
    shiftId: morningId,
    altMobile: '9000060002',
    address: 'Room 4\nStation Road',
  });
  await library.renewMembership(early.studentId, {
    ...shiftStudent,
    shiftId: eveningId,
    paidPaise: 200_00,
  });
  await library.admitStudent({
    ...shiftStudent,
    name: 'Next',
    shiftId: morningId,
    startDate: '2027-02-09',
  });
  return library;
}

test('the students sheet gives an empty library the same students, statuses, seats, shifts and dues', async () => {
  const library = await createLibraryWithHistory();

  const copy = await copyLibrary(library);

  expect(listStudentFacts(copy)).toHaveLength(7);
  expect(listStudentFacts(copy)).toEqual(listStudentFacts(library));
});

test.each(LANGUAGES)(
  'an export in %s carries details, held money, lockers, shifts and prices',
  async (language) => {
    const library = await createLibraryWithHistory();
    await importRegister(library, [
      'Name,Mobile,Seat,Shift,From,To,Fee,Paid,Deposit,Advance held,Locker,Locker fee,Father,Exam,Aadhaar,Note',
      'Tanu,9000060011,S4,Morning + Evening,2027-01-01,2027-01-30,900,400,300,50,L1,100,Om,SSC,234567890123,Late',
      'Omar,9000060012,No seat,Evening,2027-01-01,2027-01-30,350,350',
    ]);
    setLanguage(language);
    const bytes = await exportLibrary(library).finally(() => setLanguage('en'));
    const copy = createEmptyLibrary();

    const { questions } = await previewRegister(copy, bytes);
    await importRegister(copy, bytes);

    expect(questions).toEqual([]);
    expect(listStudentFacts(copy)).toHaveLength(9);
    expect(listStudentFacts(copy)).toEqual(listStudentFacts(library));
  },
);

test.each(LANGUAGES)(
  'an export in %s carries a pause, and the seat that it frees',
  async (language) => {
    const library = await createLibraryFixture();
    const { studentId } = await library.admitStudent({ name: 'Asha', seatLabel: 'S1' });
    const pause = {
      startDate: '2027-01-10',
      endDate: '2027-01-19',
      isSeatKept: false,
      reason: 'Exam · SSC',
    };
    await library.acceptMutation(buildPause(library, studentId, pause));
    await library.admitStudent({ name: 'Aarav', seatLabel: 'S1', endDate: '2027-01-19' });

    setLanguage(language);
    const copy = await copyLibrary(library).finally(() => setLanguage('en'));

    expect(listStudentFacts(copy)).toMatchObject([
      { name: 'Aarav', seatLabel: 'S1', pauses: [] },
      { name: 'Asha', endDate: '2027-02-18', pauses: [{ ...pause, kind: 'pause' }] },
    ]);
  },
);

test('a closure arrives as one closure for all its students', async () => {
  const library = await createLibraryFixture();
  await library.admitStudent({ seatLabel: 'S1' });
  await library.admitStudent({ seatLabel: 'S2', startDate: '2027-01-16' });
  const closure = {
    id: randomUUID(),
    startDate: '2027-01-15',
    endDate: '2027-01-17',
    reason: 'Holi',
  };
  for (const mutation of previewClosure(library.view, library.today, closure).mutations)
    await library.acceptMutation(mutation);

  const copy = await copyLibrary(library);

  expect(listClosures(copy.view, copy.today)).toMatchObject([
    { closure: { startDate: '2027-01-15', reason: 'Holi' }, studentIds: { length: 2 } },
  ]);
});

test.each(['Memberships', 'Invoices', 'Payments'])(
  '%s names the student and the mobile',
  async (sheetName) => {
    const library = await createLibraryFixture();
    await library.admitStudent({ name: 'Asha', mobile: '9000060001', paidPaise: 500_00 });

    const sheets = await readExportedSheets(library);

    expect(sheets[sheetName]).toMatchObject([{ Student: 'Asha', Mobile: '9000060001' }]);
  },
);

test('an invoice has its seat and shift', async () => {
  const library = await createLibraryFixture();
  await library.admitStudent({ seatLabel: 'S2' });

  const { Invoices } = await readExportedSheets(library);

  expect(Invoices).toMatchObject([{ Seat: 'S2', Shift: 'Full day' }]);
});

test('attendance lists the days of each mark', async () => {
  const library = await createLibraryFixture();
  const { studentId } = await library.admitStudent();
  const record = {
    id: 'sheet',
    month: '2027-01-01',
    shiftId: null,
    marksByStudentId: { [studentId]: 'PPPA-P-AA' },
  };
  library.view = library.view.withChanges([{ collectionName: 'attendance', record }]);

  expect((await readExportedSheets(library)).Attendance).toMatchObject([
    { Present: 4, Absent: 3, 'Present on': '1–3, 6', 'Absent on': '4, 8–9' },
  ]);
});

test('an Aadhaar number in any note is masked', async () => {
  const library = await createLibraryFixture();
  await library.acceptMutation(buildExpense({ note: 'Cleaner 2345 6789 0123' }));

  expect((await readExportedSheets(library)).Expenses).toMatchObject([
    { Note: 'Cleaner XXXX XXXX 0123' },
  ]);
});

test('a payment keeps its UPI reference, and the same digits in another column are masked', async () => {
  const library = await createLibraryFixture();
  const { studentId } = await library.admitStudent({ seatLabel: 'S1' });
  const [invoice] = library.view.listStudentRecords('invoices', studentId);
  const note = 'GPay 701012345678';
  await library.acceptMutation(
    buildPayment({ studentId, invoiceId: invoice.id, amountPaise: 100_00, note }),
  );
  await library.acceptMutation(buildExpense({ note }));

  expect(await readExportedSheets(library)).toMatchObject({
    Payments: [{ Note: 'GPay 701012345678' }],
    Expenses: [{ Note: 'GPay XXXXXXXX5678' }],
  });
});

describe('a student whose only membership was cancelled', () => {
  async function createLibraryWithCancellation(startDate?: string) {
    const library = await createLibraryFixture();
    const { studentId } = await library.admitStudent({
      name: 'Tanu',
      seatLabel: 'S1',
      ...(startDate && { startDate }),
    });
    const records = getStudentRecords(library.view, studentId);
    const cancellation = buildCancellation(records, records.memberships[0], { kind: 'void' });
    await library.acceptMutation({
      type: 'cancelMembership',
      input: { studentId, ...cancellation },
    });
    return library;
  }

  test('is in the students sheet', async () => {
    const { Students } = await readExportedSheets(await createLibraryWithCancellation());

    expect(Students).toMatchObject([{ Name: 'Tanu', Status: 'Cancelled', Fee: 0, Balance: 0 }]);
  });

  test.each([undefined, '2027-02-01'])('imports as left, with startDate %s', async (startDate) => {
    const copy = await copyLibrary(await createLibraryWithCancellation(startDate));

    expect(listStudentFacts(copy)).toMatchObject([{ name: 'Tanu', status: 'left', duePaise: 0 }]);
  });
});

test('the round trip holds after any history', async () => {
  const property = fc.asyncProperty(
    createOperationsArbitrary([
      ...SEAT_OPERATION_TYPES,
      ...MONEY_OPERATION_TYPES,
      ...RESCHEDULING_TYPES,
    ]),
    async (operations) => {
      const library = await createContendedLibrary();
      for (const operation of operations) {
        library.today = addDaysToDate(library.today, operation.elapsedDayCount);
        const mutation = buildPauseOperation(library, operation, library.today);
        if (mutation) await library.applyMutation(mutation);
      }
      fc.pre(library.view.listRecords('students').length > 0);

      expect(listStudentFacts(await copyLibrary(library))).toEqual(listStudentFacts(library));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 120 });
});

test.each([
  ['the library that it came from', async (library) => library],
  ['a library that has imported it', copyLibrary],
])('an export adds nothing to %s', async (_name, getTarget) => {
  const library = await createLibraryWithHistory();

  const plan = await planRegister(await getTarget(library), await exportLibrary(library));

  expect(plan.rows.map(({ state }) => state)).toEqual(Array(8).fill('existing'));
});

test('mobiles are text, amounts are numbers and dates are dates', async () => {
  const library = await createLibraryFixture();
  await library.admitStudent({ mobile: '9000060001', paidPaise: 300_50 });

  const { Invoices } = await readExportedSheets(library);

  expect(Invoices).toMatchObject([
    { Mobile: '9000060001', Paid: 300.5, Due: 499.5, 'Issued on': new Date('2027-01-10') },
  ]);
});

test('text that looks like a formula stays text', async () => {
  const library = await createLibraryFixture();
  await library.admitStudent({ name: '=1+1' });
  await library.acceptMutation(buildExpense({ note: '@SUM(A1)</t><f>1</f>' }));

  const sheets = await readExportedSheets(library);
  const parts = Object.values(unzipSync(await exportLibrary(library)));

  expect(sheets).toMatchObject({
    Students: [{ Name: '=1+1' }],
    Expenses: [{ Note: '@SUM(A1)</t><f>1</f>' }],
  });
  expect(parts.map((part) => strFromU8(part)).join()).not.toMatch(/<f[ >]/);
});

test('a refund is collected as a negative amount, and a voided payment as nothing', async () => {
  const library = await createLibraryFixture();
  const { invoiceId } = await library.admitStudent({ paidPaise: 800_00 });
  await library.acceptMutation(buildRefund({ invoiceId, amountPaise: 300_00 }));
  const { paymentId } = await library.admitStudent({ seatLabel: 'S2', paidPaise: 100_00 });
  await library.acceptMutation(buildVoid(paymentId));

  const { Payments } = await readExportedSheets(library);

  expect(Payments.map((payment) => payment.Collected)).toEqual([800, -300, 0]);
});

test('a member who cannot read money gets no money sheet and no money column', async () => {
  const library = await createLibraryFixture();
  await library.admitStudent();

  const sheets = await readExportedSheets(library, buildManager(['reports']));

  expect(Object.keys(sheets)).toEqual(['Students', 'Memberships']);
  expect(Object.values(sheets.Students[0])).not.toContainEqual(expect.any(Number));
});

test('the sample file imports without a problem', async () => {
  const library = createEmptyLibrary();

  const plan = await importRegister(library, await buildSampleWorkbook(library.today));

  expect(plan.rows.map(({ state }) => state)).toEqual(['ready', 'ready', 'ready']);
});

test('an invoice that was refunded in full is not exported as paid', async () => {
  const library = await createLibraryFixture();
  const { invoiceId } = await library.admitStudent({ paidPaise: 800_00 });
  await library.acceptMutation(buildRefund({ invoiceId, amountPaise: 800_00 }));

  expect((await readExportedSheets(library)).Invoices).toMatchObject([{ Status: 'Refunded' }]);
});

test('a handover that the owner has not confirmed is not exported as ₹0 received', async () => {
  const library = await createLibraryFixture();
  await library.acceptMutation(buildClosing({ handedOverPaise: 500_00 }));

  const [row] = (await readExportedSheets(library))[t('closings:list.title')];

  expect(row[t('closings:handover.received')]).toBeNull();
});
