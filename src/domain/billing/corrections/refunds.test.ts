import {
  prepareCollection,
  prepareInvoiceEdit,
  prepareRefund,
  prepareVoid,
} from '../../../../test/support/billingActions';
import { createLibraryFixture, type LibraryFixture } from '../../../../test/support/libraryFixture';
import { listRefundablePayments } from './refunds';

let library: LibraryFixture;
let studentId: string;
let invoiceId: string;
let paymentId: string;

// ₹800 is paid: ₹500 on 10 January and ₹300 on the 12th.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId, invoiceId, paymentId } = await library.admitStudent({ paidPaise: 500_00 }));
  library.today = '2027-01-12';
  await library.acceptMutation(prepareCollection(library, studentId, 300_00));
});

async function refundAmount(amountPaise: number) {
  const refund = prepareRefund(library, invoiceId, amountPaise);
  await library.acceptMutation(refund);
  return refund.input.id;
}

test('a refund names the payments that it returns, newest first', async () => {
  const { refundParts } = library.getRecord('payments', await refundAmount(400_00));

  expect(refundParts).toMatchObject([{ amountPaise: 300_00 }, { paymentId, amountPaise: 100_00 }]);
});

test('a refund that release 1.0 stored counts against the newest payments', async () => {
  await refundAmount(400_00);
  const payments = library.view
    .listStudentRecords('payments', studentId)
    .map((payment) => ({ ...payment, refundParts: undefined }));

  expect(listRefundablePayments(payments, invoiceId)).toMatchObject([
    { payment: { id: paymentId }, amountPaise: 400_00 },
  ]);
});

test('a refund cannot be dated before the payment that it returns', async () => {
  const refund = prepareRefund(library, invoiceId, 100_00, '2027-01-11');

  expect(await library.getRejection(refund)).toEqual({
    code: 'refundBeforePayment',
    paidOn: '2027-01-12',
  });
});

test('a refund cannot take more from a payment than is left of it', async () => {
  const { type, input } = prepareRefund(library, invoiceId, 600_00);
  const refundParts = [{ paymentId, amountPaise: 600_00 }];

  expect(await library.getRejection({ type, input: { ...input, refundParts } })).toEqual({
    code: 'refundAbovePaid',
    paidPaise: 500_00,
  });
});

test('the parts of a refund must add up to it', async () => {
  const { type, input } = prepareRefund(library, invoiceId, 600_00);
  const refundParts = [{ paymentId, amountPaise: 1_00 }];

  expect(await library.getRejection({ type, input: { ...input, refundParts } })).toMatchObject({
    code: 'invalidInput',
  });
});

test('voiding a refund leaves a fee that was since edited back to ₹800', async () => {
  const refundId = await refundAmount(400_00);
  await library.acceptMutation(prepareInvoiceEdit(library, invoiceId, 800_00));

  await library.acceptMutation(prepareVoid(library, refundId));

  expect(library.getRecord('invoices', invoiceId)).toMatchObject({
    amountPaise: 800_00,
    paidPaise: 800_00,
  });
});

test('voiding a refund restores a fee that was edited before the refund', async () => {
  await library.acceptMutation(prepareInvoiceEdit(library, invoiceId, 900_00));

  await library.acceptMutation(prepareVoid(library, await refundAmount(400_00)));

  expect(library.getRecord('invoices', invoiceId).amountPaise).toBe(900_00);
});
