import {
  prepareCollection,
  prepareInvoiceEdit,
  prepareRefund,
  prepareVoid,
  prepareWaiver,
} from '../../../test/support/billingActions';
import {
  buildManager,
  buildPayment,
  createLibraryFixture,
  LibraryFixture,
} from '../../../test/support/libraryFixture';

const asManager = { member: buildManager(['fees']) };
const BY_MANAGER = { userId: 'manager', date: '2027-01-10' };

async function createInvoice(paidPaise: number) {
  const library = await createLibraryFixture();
  return { library, ...(await library.admitStudent({ paidPaise })) };
}

test('a refund of a refused payment does not come out of another payment', async () => {
  const { library, studentId, invoiceId } = await createInvoice(0);
  const offlinePhone = new LibraryFixture(library.view);
  await offlinePhone.acceptMutation(prepareCollection(offlinePhone, studentId, 800_00));
  const refund = prepareRefund(offlinePhone, invoiceId, 800_00);
  await library.acceptMutation(
    buildPayment({ studentId, invoiceId, amountPaise: 800_00, mode: 'upi' }),
  );

  expect(await library.getRejection(refund)).toEqual({ code: 'refundedPaymentMissing' });
});

test('a refund of a payment that was since voided names who voided it', async () => {
  const { library, invoiceId, paymentId } = await createInvoice(800_00);
  const refund = prepareRefund(library, invoiceId, 800_00);
  await library.acceptMutation(prepareVoid(library, paymentId), asManager);

  expect(await library.getRejection(refund)).toEqual({ code: 'alreadyVoided', voided: BY_MANAGER });
});

test('one refund that two phones record is saved once', async () => {
  const { library, invoiceId } = await createInvoice(800_00);
  const lateRefund = prepareRefund(library, invoiceId, 300_00);
  await library.acceptMutation(prepareRefund(library, invoiceId, 300_00));

  expect(await library.getRejection(lateRefund)).toMatchObject({ code: 'invoiceChanged' });
});

test('an invoice edit that was made before a refund is refused, naming the refund', async () => {
  const { library, invoiceId } = await createInvoice(800_00);
  const edit = prepareInvoiceEdit(library, invoiceId, 700_00);
  await library.acceptMutation(prepareRefund(library, invoiceId, 800_00), asManager);

  expect(await library.getRejection(edit)).toEqual({
    code: 'invoiceChanged',
    totalPaise: 0,
    paidPaise: 0,
    change: { action: 'refund', ...BY_MANAGER },
  });
});

test('a part of a due that two phones waive is waived once', async () => {
  const { library, studentId } = await createInvoice(0);
  const lateWaiver = prepareWaiver(library, studentId, 200_00);
  await library.acceptMutation(prepareWaiver(library, studentId, 200_00), asManager);

  expect(await library.getRejection(lateWaiver)).toEqual({
    code: 'dueChanged',
    duePaise: 600_00,
    change: { action: 'waiver', ...BY_MANAGER },
  });
});

test('a payment of a due that was since waived names the waiver', async () => {
  const { library, studentId } = await createInvoice(0);
  const payment = prepareCollection(library, studentId, 800_00);
  await library.acceptMutation(prepareWaiver(library, studentId, 800_00), asManager);

  expect(await library.getRejection(payment)).toMatchObject({
    change: { action: 'waiver', ...BY_MANAGER },
  });
});

test('the void of a refund is refused after an invoice edit that its user did not see', async () => {
  const { library, invoiceId } = await createInvoice(800_00);
  const refund = prepareRefund(library, invoiceId, 400_00);
  await library.acceptMutation(refund);
  const lateVoid = prepareVoid(library, refund.input.id);
  await library.acceptMutation(prepareInvoiceEdit(library, invoiceId, 500_00));

  expect(await library.getRejection(lateVoid)).toMatchObject({ code: 'invoiceChanged' });
});

test('the void of a payment is accepted after an unrelated payment', async () => {
  const { library, studentId, invoiceId, paymentId } = await createInvoice(500_00);
  const lateVoid = prepareVoid(library, paymentId);
  await library.acceptMutation(prepareCollection(library, studentId, 300_00));

  await library.acceptMutation(lateVoid);

  expect(library.getRecord('invoices', invoiceId).paidPaise).toBe(300_00);
});

test('a payment that was refunded cannot be voided, even when another one covers it', async () => {
  const { library, studentId, invoiceId, paymentId } = await createInvoice(300_00);
  await library.acceptMutation(prepareRefund(library, invoiceId, 100_00), asManager);
  await library.acceptMutation(prepareCollection(library, studentId, 500_00));

  expect(await library.getRejection(prepareVoid(library, paymentId))).toEqual({
    code: 'voidBelowRefunds',
    refunded: BY_MANAGER,
  });
});
