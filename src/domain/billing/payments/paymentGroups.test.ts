import { prepareCollection, prepareVoid } from '../../../../test/support/billingActions';
import {
  buildVoid,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../../test/support/libraryFixture';
import { getPaymentGroup } from './paymentGroups';
import { listPaymentGroup } from './payments';

let library: LibraryFixture;
let studentId: string;
let paymentIds: string[];

// ₹600 pays dues of ₹50.50 and ₹800.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId } = await library.admitStudent({ paidPaise: 749_50 }));
  await library.renewMembership(studentId);
  const collection = prepareCollection(library, studentId, 600_00);
  await library.acceptMutation(collection);
  paymentIds = collection.input.allocations.map(({ paymentId }) => paymentId);
});

function listPaidAmounts() {
  const invoices = library.view.listStudentRecords('invoices', studentId);
  return new Set(invoices.map(({ paidPaise }) => paidPaise));
}

test('either part leads to the whole payment', () => {
  expect(getPaymentGroup(library.view, library.today, paymentIds[1])).toMatchObject({
    amountPaise: 600_00,
    parts: [{ amountPaise: 50_50 }, { amountPaise: 549_50 }],
  });
});

test('voiding one part voids the whole payment', async () => {
  await library.acceptMutation(prepareVoid(library, paymentIds[0]));

  expect(listPaidAmounts()).toEqual(new Set([749_50, 0]));
});

test('a void that release 1.0 queued voids only the part that its user saw', async () => {
  await library.acceptMutation(buildVoid(paymentIds[0]));

  expect(listPaidAmounts()).toEqual(new Set([749_50, 549_50]));
});

test('the parts that release 1.0 stored are grouped by their collector and instant', () => {
  const payments = library.view
    .listStudentRecords('payments', studentId)
    .map((payment) => ({ ...payment, groupId: undefined }));

  const group = listPaymentGroup(
    payments,
    payments.find(({ id }) => id === paymentIds[0]),
  );

  expect(new Set(group.map(({ id }) => id))).toEqual(new Set(paymentIds));
});
