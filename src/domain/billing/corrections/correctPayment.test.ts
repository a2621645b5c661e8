import {
  prepareCollection,
  prepareCorrection,
  prepareInvoiceEdit,
  prepareRefund,
} from '../../../../test/support/billingActions';
import {
  buildManager,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../../test/support/libraryFixture';
import { getCashSummary } from '../../finance/cashSummary';
import type { PaymentFields } from '../records';

const asManager = { member: buildManager(['students', 'fees']) };

let library: LibraryFixture;
let studentId: string;
let invoiceId: string;
let paymentId: string;

// The manager took ₹500 of ₹800 in cash on 10 January. It is now the 25th.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId, invoiceId, paymentId } = await library.admitStudent(
    { paidPaise: 500_00 },
    asManager,
  ));
  library.today = '2027-01-25';
});

async function correctPayment(changes: Partial<PaymentFields>, id = paymentId) {
  const correction = prepareCorrection(library, id, changes);
  await library.acceptMutation(correction);
  return correction.input.allocations.map((part) => library.getRecord('payments', part.paymentId));
}

function getManagerRejection(changes: Partial<PaymentFields>) {
  return library.getRejection(prepareCorrection(library, paymentId, changes), asManager);
}

test('keeps the cash with the person who took it, on its day', async () => {
  await correctPayment({ amountPaise: 600_00 });

  expect(getCashSummary(library.view, library.today, '2027-01-10').staff).toMatchObject([
    { userId: 'manager', cashBalancePaise: 600_00 },
  ]);
});

test('records who corrected it', async () => {
  expect(await correctPayment({ mode: 'upi' })).toMatchObject([
    { mode: 'upi', correctedBy: 'owner' },
  ]);
});

test('keeps the old entry, voided', async () => {
  await correctPayment({ amountPaise: 600_00 });

  expect(library.getRecord('payments', paymentId)).toMatchObject({
    amountPaise: 500_00,
    voidReason: 'code:corrected',
  });
});

test('counts only the new amount on the invoice', async () => {
  await correctPayment({ amountPaise: 50_00 });

  expect(library.getRecord('invoices', invoiceId).paidPaise).toBe(50_00);
});

test('spreads a raised amount over the next open invoice', async () => {
  await library.renewMembership(studentId);

  expect(await correctPayment({ amountPaise: 1_000_00 })).toMatchObject([
    { amountPaise: 800_00 },
    { amountPaise: 200_00 },
  ]);
});

test('replaces every part of a payment over two invoices', async () => {
  const renewal = await library.renewMembership(studentId);
  const collection = prepareCollection(library, studentId, 600_00);
  await library.acceptMutation(collection);

  await correctPayment({ amountPaise: 60_00 }, collection.input.allocations[1].paymentId);

  expect(library.getRecord('invoices', invoiceId).paidPaise).toBe(560_00);
  expect(library.getRecord('invoices', renewal.invoiceId).paidPaise).toBe(0);
});

test('can change the mode of a payment that overpays a lowered invoice', async () => {
  await library.acceptMutation(prepareInvoiceEdit(library, invoiceId, 400_00));

  expect(await correctPayment({ mode: 'upi' })).toMatchObject([{ amountPaise: 500_00 }]);
});

test('is refused when another payment has since taken the due', async () => {
  const correction = prepareCorrection(library, paymentId, { amountPaise: 800_00 });
  await library.acceptMutation(prepareCollection(library, studentId, 300_00));

  expect(await library.getRejection(correction)).toMatchObject({
    code: 'paymentAboveDue',
    duePaise: 500_00,
  });
});

test('is saved once when two phones correct the same payment', async () => {
  const lateCorrection = prepareCorrection(library, paymentId, { amountPaise: 100_00 });
  await correctPayment({ amountPaise: 200_00 });

  expect(await library.getRejection(lateCorrection)).toMatchObject({ code: 'alreadyVoided' });
});

test('is refused for a payment that was refunded', async () => {
  await library.acceptMutation(prepareRefund(library, invoiceId, 100_00));

  expect(await getManagerRejection({ mode: 'upi' })).toMatchObject({ code: 'voidBelowRefunds' });
});

test('lets a manager keep a day that is over 7 days back', async () => {
  expect(await getManagerRejection({ mode: 'upi' })).toBeNull();
});

test('does not let a manager add money to such a day', async () => {
  expect(await getManagerRejection({ amountPaise: 800_00 })).toMatchObject({
    code: 'paymentDateTooEarly',
  });
});

test('does not let a manager move a payment to such a day', async () => {
  expect(await getManagerRejection({ paidOn: '2027-01-11' })).toMatchObject({
    code: 'paymentDateTooEarly',
  });
});
