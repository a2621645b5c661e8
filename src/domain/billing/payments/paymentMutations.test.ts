import { randomUUID } from 'node:crypto';

import {
  buildManager,
  buildPayment,
  buildRefund,
  buildVoid,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../../test/support/libraryFixture';
import {
  calculateInvoiceDue,
  calculateInvoiceOverpayment,
  getInvoiceStatus,
} from '../invoices/invoices';

let library: LibraryFixture;
let studentId: string;
let invoiceId: string;
let paymentId: string;

// Student A has paid ₹500 of an invoice of ₹800.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId, invoiceId, paymentId } = await library.admitStudent({ paidPaise: 500_00 }));
});

function getInvoice() {
  return library.getRecord('invoices', invoiceId);
}

function buildInvoiceEdit(changes) {
  return { type: 'editInvoice', input: { invoiceId, changes } };
}

describe('collectPayment', () => {
  function buildSplitPayment(...shares: [string, number][]) {
    const allocations = shares.map(([id, amountPaise]) => ({
      paymentId: randomUUID(),
      invoiceId: id,
      amountPaise,
    }));
    return {
      type: 'collectPayment',
      input: { studentId, mode: 'upi', paidOn: '2027-01-10', note: '', allocations },
    };
  }

  test('leaves 0 and ₹100 when ₹1,000 is spread over dues of ₹300 and ₹800', async () => {
    const renewal = await library.renewMembership(studentId);
    await library.acceptMutation(
      buildSplitPayment([invoiceId, 300_00], [renewal.invoiceId, 700_00]),
    );
    expect(calculateInvoiceDue(getInvoice())).toBe(0);
    expect(calculateInvoiceDue(library.getRecord('invoices', renewal.invoiceId))).toBe(100_00);
  });

  test('records who took the payment', async () => {
    const id = randomUUID();
    await library.acceptMutation(buildPayment({ id, studentId, invoiceId, amountPaise: 300_00 }), {
      member: buildManager(['fees']),
    });
    expect(library.getRecord('payments', id).recordedBy).toBe('manager');
  });

  test('rejects one paisa above the due', async () => {
    const rejection = await library.getRejection(buildSplitPayment([invoiceId, 300_01]));
    expect(rejection).toEqual({ code: 'paymentAboveDue', duePaise: 300_00 });
  });

  test('rejects two allocations to one invoice', async () => {
    const rejection = await library.getRejection(
      buildSplitPayment([invoiceId, 300_00], [invoiceId, 300_00]),
    );
    expect(rejection).toMatchObject({ code: 'invalidInput' });
  });

  test('rejects a payment that is already saved', async () => {
    const mutation = buildPayment({ studentId, invoiceId, amountPaise: 100_00 });
    await library.acceptMutation(mutation);
    expect(await library.getRejection(mutation)).toEqual({ code: 'alreadyExists' });
  });

  test("rejects another student's invoice", async () => {
    const other = await library.admitStudent({ seatLabel: 'S2' });
    const rejection = await library.getRejection(buildSplitPayment([other.invoiceId, 100_00]));
    expect(rejection).toEqual({ code: 'notFound', collectionName: 'invoices' });
  });

  test('rejects a date after today', async () => {
    const mutation = buildPayment({
      studentId,
      invoiceId,
      amountPaise: 100_00,
      paidOn: '2027-01-11',
    });
    expect(await library.getRejection(mutation)).toEqual({ code: 'futureDate' });
  });

  test.each([0, -100, 0.5, NaN])('rejects amountPaise %d', async (amountPaise) => {
    expect(await library.getRejection(buildSplitPayment([invoiceId, amountPaise]))).toMatchObject({
      code: 'invalidInput',
    });
  });
});

describe('editInvoice', () => {
  test('makes a paid invoice partial when it is raised from ₹800 to ₹900', async () => {
    await library.acceptMutation(buildPayment({ studentId, invoiceId, amountPaise: 300_00 }));
    await library.acceptMutation(buildInvoiceEdit({ amountPaise: 900_00 }));
    expect(getInvoiceStatus(getInvoice())).toBe('partial');
    expect(calculateInvoiceDue(getInvoice())).toBe(100_00);
  });

  test('keeps the payments of an invoice that is lowered below them', async () => {
    await library.acceptMutation(buildInvoiceEdit({ amountPaise: 400_00 }));
    expect(library.getRecord('payments', paymentId).amountPaise).toBe(500_00);
    expect(calculateInvoiceOverpayment(getInvoice())).toBe(100_00);
  });

  test('rejects an amount below the stored discount', async () => {
    await library.acceptMutation(buildInvoiceEdit({ discountPaise: 200_00 }));
    expect(await library.getRejection(buildInvoiceEdit({ amountPaise: 100_00 }))).toEqual({
      code: 'discountAboveAmount',
    });
  });
});

describe('voidPayment', () => {
  test('keeps the payment with its reason', async () => {
    await library.acceptMutation(buildVoid(paymentId, 'Wrong student'));
    expect(library.getRecord('payments', paymentId)).toMatchObject({
      amountPaise: 500_00,
      voidReason: 'Wrong student',
    });
  });

  test('restores the due', async () => {
    await library.acceptMutation(buildVoid(paymentId));
    expect(calculateInvoiceDue(getInvoice())).toBe(800_00);
  });

  test('needs a reason', async () => {
    expect(await library.getRejection(buildVoid(paymentId, ' '))).toMatchObject({
      issue: { code: 'reasonRequired' },
    });
  });

  test('rejects a second void', async () => {
    await library.acceptMutation(buildVoid(paymentId));
    expect(await library.getRejection(buildVoid(paymentId))).toEqual({
      code: 'alreadyVoided',
      voided: { userId: 'owner', date: '2027-01-10' },
    });
  });

  test('rejects a void that would make the net paid negative', async () => {
    await library.acceptMutation(buildRefund({ invoiceId, amountPaise: 100_00 }));
    expect(await library.getRejection(buildVoid(paymentId))).toEqual({
      code: 'voidBelowRefunds',
      refunded: { userId: 'owner', date: '2027-01-10' },
    });
  });

  test('undoes a refund', async () => {
    const refund = buildRefund({ invoiceId, amountPaise: 200_00 });
    await library.acceptMutation(refund);
    await library.acceptMutation(buildVoid(refund.input.id));
    expect(getInvoice()).toMatchObject({ amountPaise: 800_00, paidPaise: 500_00 });
  });
});

describe('refundPayment', () => {
  test('lowers the amount and leaves the due', async () => {
    await library.acceptMutation(buildRefund({ invoiceId, amountPaise: 200_00 }));
    expect(getInvoice()).toMatchObject({ amountPaise: 600_00, paidPaise: 300_00 });
  });

  test('returns an overpayment before it lowers the amount', async () => {
    await library.acceptMutation(buildInvoiceEdit({ amountPaise: 400_00 }));
    await library.acceptMutation(buildRefund({ invoiceId, amountPaise: 150_00 }));
    expect(getInvoice()).toMatchObject({ amountPaise: 350_00, paidPaise: 350_00 });
  });

  test('rejects more than the net amount paid', async () => {
    await library.acceptMutation(buildRefund({ invoiceId, amountPaise: 200_00 }));
    const rejection = await library.getRejection(buildRefund({ invoiceId, amountPaise: 300_01 }));
    expect(rejection).toEqual({ code: 'refundAbovePaid', paidPaise: 300_00 });
  });

  test('rejects a date after today', async () => {
    const refund = buildRefund({ invoiceId, amountPaise: 100_00, paidOn: '2027-01-11' });
    expect(await library.getRejection(refund)).toEqual({ code: 'futureDate' });
  });
});
