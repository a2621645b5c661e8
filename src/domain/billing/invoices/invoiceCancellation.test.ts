import { randomUUID } from 'node:crypto';

import { prepareCollection, prepareInvoiceEdit } from '../../../../test/support/billingActions';
import {
  buildMember,
  createLibraryFixture,
  LibraryFixture,
} from '../../../../test/support/libraryFixture';
import {
  buildInvoiceCancellation,
  cancelInvoice,
  type InvoiceCancellation,
  type SettlementChoice,
} from './invoiceCancellation';
import { calculateInvoiceDue } from './invoices';

const REFUND: SettlementChoice = {
  kind: 'refund',
  id: randomUUID(),
  mode: 'upi',
  paidOn: '2027-01-10',
};

let library: LibraryFixture;
let studentId: string;
let invoiceId: string;

// ₹500 of ₹800 is paid.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId, invoiceId } = await library.admitStudent({ paidPaise: 500_00 }));
});

function listPayments() {
  return library.view.listStudentRecords('payments', studentId);
}

function prepareCancellation(choice: SettlementChoice) {
  return buildInvoiceCancellation(library.getRecord('invoices', invoiceId), listPayments(), choice);
}

/** Applies the changes, and returns `null` when the cancellation is accepted. */
function applyCancellation(cancellation: InvoiceCancellation) {
  const mutationContext = { member: buildMember(), today: library.today, createdAtMs: 0 };
  const outcome = cancelInvoice(
    library.getRecord('invoices', invoiceId),
    listPayments(),
    cancellation,
    mutationContext,
  );
  if (outcome.isAccepted === false) return outcome.rejection;
  library = new LibraryFixture(library.view.withChanges(outcome.changes));
  return null;
}

test('leaves no due once its payment is voided', () => {
  applyCancellation(prepareCancellation({ kind: 'void' }));

  expect(calculateInvoiceDue(library.getRecord('invoices', invoiceId))).toBe(0);
});

test('keeps its number and amount once its payment is refunded', () => {
  applyCancellation(prepareCancellation(REFUND));

  expect(library.getRecord('invoices', invoiceId)).toMatchObject({
    receiptNo: 1,
    amountPaise: 800_00,
    paidPaise: 0,
  });
});

test('is refused when it would keep the money', () => {
  expect(applyCancellation({ settlement: null })).toEqual({
    code: 'invoiceHasPayments',
    paidPaise: 500_00,
  });
});

test('is refused after a payment that its user did not see', async () => {
  const cancellation = prepareCancellation(REFUND);
  await library.acceptMutation(prepareCollection(library, studentId, 300_00));

  expect(applyCancellation(cancellation)).toMatchObject({ code: 'invoiceChanged' });
});

test('does not void a payment that also paid another invoice', async () => {
  await library.renewMembership(studentId);
  await library.acceptMutation(prepareCollection(library, studentId, 600_00));

  expect(applyCancellation(prepareCancellation({ kind: 'void' }))).toEqual({
    code: 'paymentShared',
  });
});

test('cannot be edited afterwards', async () => {
  applyCancellation(prepareCancellation(REFUND));

  expect(await library.getRejection(prepareInvoiceEdit(library, invoiceId, 900_00))).toMatchObject({
    code: 'invoiceCancelled',
  });
});
