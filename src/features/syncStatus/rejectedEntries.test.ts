import { createLibraryFixture, TEST_DATE } from '../../../test/support/libraryFixture';
import { buildAdmission, buildMember, buildPayment } from '../../../test/support/mutationBuilders';
import { describeRejectedEntry } from '../../i18n';
import { listCorrections, listDeskOutcomes } from './corrections';

const MISSING_INVOICE = { code: 'notFound', collectionName: 'invoices' };

let library;

beforeEach(async () => {
  library = await createLibraryFixture();
});

/** What the Sync screen shows for the last of `rejectedEntries`. */
function describeCard(rejectedEntries) {
  const rejectedEntry = rejectedEntries.at(-1);
  const context = { view: library.view, member: buildMember(), today: TEST_DATE, rejectedEntries };
  return {
    reason: describeRejectedEntry(rejectedEntry, context),
    corrections: listCorrections(rejectedEntry, context),
    outcomes: listDeskOutcomes(rejectedEntry, context),
  };
}

describe('₹750 that another phone collected first', () => {
  async function describeRace(winningPaise) {
    const { studentId, invoiceId } = await library.admitStudent({ paidPaise: 50_00 });
    await library.acceptMutation(
      buildPayment({ studentId, invoiceId, amountPaise: winningPaise, mode: 'upi' }),
    );
    const entry = buildPayment({ studentId, invoiceId, amountPaise: 750_00 });
    return describeCard([
      { entry, rejection: { code: 'paymentAboveDue', duePaise: 750_00 - winningPaise } },
    ]);
  }

  test('names the winning payment and not the earlier one', async () => {
    expect((await describeRace(750_00)).reason).toMatch(
      /^Nothing is due[^₹]* already took ₹750 by UPI on 10 Jan\.$/,
    );
  });

  test('can be removed as the same payment, or returned', async () => {
    expect(await describeRace(750_00)).toMatchObject({
      corrections: [],
      outcomes: ['duplicate', 'returned'],
    });
  });

  test('in part cannot be removed as the same payment', async () => {
    expect((await describeRace(450_00)).outcomes).toEqual(['returned']);
  });

  test('in part offers the part that is still due', async () => {
    expect((await describeRace(450_00)).corrections).toMatchObject([
      { label: 'Record the ₹300 that is due' },
    ]);
  });
});

describe('a payment behind an admission', () => {
  let admission;
  let payment;

  beforeEach(() => {
    admission = buildAdmission({
      planId: library.view.listRecords('plans')[0].id,
      seatId: library.getSeatId('S2'),
    });
    const { student, invoice } = admission.input;
    const entry = buildPayment({
      studentId: student.id,
      invoiceId: invoice.id,
      amountPaise: 300_00,
    });
    payment = { entry, rejection: MISSING_INVOICE };
  });

  test('that was a duplicate can go to the existing student', async () => {
    const { studentId } = await library.admitStudent();
    const duplicate = { entry: admission, rejection: { code: 'duplicateMobile', studentId } };

    expect(describeCard([duplicate, payment]).corrections).toMatchObject([
      { label: 'Put payment on the existing student', collectRequest: { studentId } },
    ]);
  });

  test('that is also not saved says so', () => {
    expect(
      describeCard([{ entry: admission, rejection: { code: 'serverDefect' } }, payment]).reason,
    ).toBe('This belongs to an admission or renewal that was not saved either.');
  });

  test('that has been corrected asks for a resend', async () => {
    await library.acceptMutation(admission);

    expect(describeCard([payment]).reason).toBe(
      'This was waiting for another entry, which is now saved. Send it again.',
    );
  });

  test('that has left the list asks whose it is', () => {
    expect(describeCard([payment]).corrections).toEqual([
      { label: 'Choose student', isPayerPicker: true },
    ]);
  });
});
