import {
  prepareCollection,
  prepareVoid,
  prepareWaiver,
} from '../../../../test/support/billingActions';
import {
  buildPayment,
  buildRefund,
  buildVoid,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../../test/support/libraryFixture';
import { getPaymentGroup, getReceipt, updateRecord } from '../../../domain';
import { buildInvoiceReceipt, buildPaymentReceipt, formatReceiptMessage } from './receipt';

function queryReceipt({ view, today }: LibraryFixture, invoiceId: string) {
  return buildInvoiceReceipt(getReceipt(view, today, invoiceId)!);
}

test('states the charges, each payment that is not voided, and the due', async () => {
  const library = await createLibraryFixture();
  const asha = await library.admitStudent({
    name: 'Asha',
    mobile: '9123400001',
    feePaise: 900_00,
    discountPaise: 100_00,
    paidPaise: 50_00,
  });
  await library.acceptMutation(buildVoid(asha.paymentId));
  await library.acceptMutation(buildPayment({ ...asha, amountPaise: 500_00, mode: 'upi' }));

  expect(formatReceiptMessage(queryReceipt(library, asha.invoiceId)).split('\n')).toEqual([
    'North Hall',
    'Receipt · No. 1',
    '',
    'Student: Asha',
    'Mobile: 91234 00001',
    'Plan and seat: Monthly · S1',
    'Period: 10 Jan 2027 – 8 Feb 2027',
    '',
    'Fee: ₹900',
    'Discount: −₹100',
    'Total: ₹800',
    '10 Jan 2027 · UPI: ₹500',
    '',
    'Paid so far: ₹500',
    'Due: ₹300',
  ]);
});

test('names the file after the number and the student', async () => {
  const library = await createLibraryFixture();
  const { invoiceId } = await library.admitStudent({ name: 'Asha' });

  expect(queryReceipt(library, invoiceId).fileName).toBe('Receipt 1 - Asha');
});

test('has no number until the invoice has synced', async () => {
  const library = await createLibraryFixture();
  const { invoiceId } = await library.admitStudent({ name: 'Asha' }, { isPending: true });

  expect(queryReceipt(library, invoiceId)).toMatchObject({
    numberText: 'Number pending',
    fileName: 'Receipt 10 Jan 2027 - Asha',
    isPendingSync: true,
  });
});

test('shows a refund as a negative entry that lowered the fee', async () => {
  const library = await createLibraryFixture();
  const { invoiceId } = await library.admitStudent({ paidPaise: 800_00 });
  await library.acceptMutation(buildRefund({ invoiceId, amountPaise: 300_00 }));

  expect(queryReceipt(library, invoiceId)).toMatchObject({
    charges: [{ label: 'Fee after refund', value: '₹500' }],
    payments: [{ amountText: '₹800' }, { modeText: 'Cash refund', amountText: '−₹300' }],
    outcome: { label: 'Paid in full', value: '₹500' },
  });
});

test('states an overpayment in place of the due', async () => {
  const library = await createLibraryFixture();
  const { invoiceId } = await library.admitStudent({ paidPaise: 800_00 });
  await library.acceptMutation({
    type: 'editInvoice',
    input: { invoiceId, changes: { amountPaise: 700_00 } },
  });

  expect(queryReceipt(library, invoiceId).balance).toEqual({ label: 'Overpaid', value: '₹100' });
});

describe('an admission with a registration fee', () => {
  let library;
  let admission;

  beforeEach(async () => {
    library = await createLibraryFixture();
    admission = await library.admitStudent({ registrationFeePaise: 100_00, paidPaise: 900_00 });
  });

  function listChargeTexts() {
    const { charges } = queryReceipt(library, admission.invoiceId);
    return charges.map(({ label, value }) => `${label} ${value}`);
  }

  function editInvoice(changes) {
    const input = { invoiceId: admission.invoiceId, changes };
    return library.acceptMutation({ type: 'editInvoice', input });
  }

  async function refundAmount(amountPaise) {
    const refund = buildRefund({ invoiceId: admission.invoiceId, amountPaise });
    await library.acceptMutation(refund);
    return refund.input.id;
  }

  test('lists it apart from the fee', () => {
    expect(listChargeTexts()).toEqual(['Fee ₹800', 'Registration fee ₹100', 'Total ₹900']);
  });

  test('takes a discount off the total', async () => {
    await editInvoice({ discountPaise: 850_00 });

    expect(listChargeTexts()).toEqual([
      'Fee ₹800',
      'Registration fee ₹100',
      'Discount −₹850',
      'Total ₹50',
    ]);
  });

  test('keeps it when the amount is edited', async () => {
    await editInvoice({ amountPaise: 1_000_00 });

    expect(listChargeTexts()).toEqual(['Fee ₹900', 'Registration fee ₹100', 'Total ₹1,000']);
  });

  test('omits it once an edit removes it', async () => {
    await editInvoice({ amountPaise: 800_00, registrationFeePaise: 0 });

    expect(listChargeTexts()).toEqual(['Fee ₹800']);
  });

  test.each([
    [300_00, ['Fee after refund ₹500', 'Registration fee ₹100', 'Total ₹600']],
    [860_00, ['Fee after refund ₹0', 'Registration fee ₹40', 'Total ₹40']],
    [900_00, ['Fee after refund ₹0']],
  ])('takes a refund of %d paise off the fee first', async (amountPaise, expectedTexts) => {
    await refundAmount(amountPaise);

    expect(listChargeTexts()).toEqual(expectedTexts);
  });

  test('restores it when a full refund is voided', async () => {
    await library.acceptMutation(buildVoid(await refundAmount(900_00)));

    expect(listChargeTexts()).toEqual(['Fee ₹800', 'Registration fee ₹100', 'Total ₹900']);
  });
});

describe('an invoice with nothing paid and nothing due', () => {
  test('reads Waived once its due is waived', async () => {
    const library = await createLibraryFixture();
    const { studentId, invoiceId } = await library.admitStudent();
    await library.acceptMutation(prepareWaiver(library, studentId, 800_00));

    expect(queryReceipt(library, invoiceId).outcome).toEqual({ label: 'Waived', value: '₹800' });
  });

  test('reads Refunded once its payment is returned', async () => {
    const library = await createLibraryFixture();
    const { invoiceId } = await library.admitStudent({ paidPaise: 800_00 });
    await library.acceptMutation(buildRefund({ invoiceId, amountPaise: 800_00 }));

    expect(queryReceipt(library, invoiceId).outcome).toEqual({ label: 'Refunded', value: '₹800' });
  });

  test('reads No charge when its fee is 0', async () => {
    const library = await createLibraryFixture();
    const { invoiceId } = await library.admitStudent({ feePaise: 0 });

    expect(queryReceipt(library, invoiceId).outcome).toEqual({ label: 'No charge', value: '₹0' });
  });

  test('reads Cancelled once it is cancelled', async () => {
    const library = await createLibraryFixture();
    const { invoiceId } = await library.admitStudent();
    const invoice = library.getRecord('invoices', invoiceId);
    const view = library.view.withChanges([
      updateRecord('invoices', invoice, { cancelledOn: library.today }),
    ]);

    const { outcome } = buildInvoiceReceipt(getReceipt(view, library.today, invoiceId));

    expect(outcome).toEqual({ label: 'Cancelled', value: '₹800' });
  });
});

describe('₹600 over two invoices', () => {
  let library: LibraryFixture;
  let firstPart: { paymentId: string; invoiceId: string };

  beforeEach(async () => {
    library = await createLibraryFixture();
    const { studentId } = await library.admitStudent({ paidPaise: 749_50 });
    await library.renewMembership(studentId);
    const collection = prepareCollection(library, studentId, 600_00);
    await library.acceptMutation(collection);
    firstPart = collection.input.allocations[0];
  });

  function queryPaymentReceipt() {
    const { view, today } = library;
    return buildPaymentReceipt(view.library, getPaymentGroup(view, today, firstPart.paymentId));
  }

  test('has one receipt that shows ₹600 and both parts', () => {
    expect(queryPaymentReceipt()).toMatchObject({
      numberText: 'No. 1, No. 2',
      charges: [{ value: '₹50.50' }, { value: '₹549.50' }],
      outcome: { label: 'Received', value: '₹600' },
      balance: { value: '₹250.50' },
    });
  });

  test('is named on the receipt of each invoice', () => {
    expect(queryReceipt(library, firstPart.invoiceId).payments[1]).toMatchObject({
      modeText: 'Cash · Part of ₹600',
      amountText: '₹50.50',
    });
  });

  test('proves nothing once it is voided', async () => {
    await library.acceptMutation(prepareVoid(library, firstPart.paymentId));

    expect(queryPaymentReceipt().outcome).toEqual({ label: 'Voided', value: '₹600' });
  });
});

test('is written in the students’ language, whatever the app shows', async () => {
  const library = await createLibraryFixture({ studentLanguage: 'hi' });
  const { invoiceId } = await library.admitStudent({ paidPaise: 500_00 });

  expect(formatReceiptMessage(queryReceipt(library, invoiceId))).toMatch(
    /अब तक जमा: ₹500\nबकाया: ₹300$/,
  );
});
