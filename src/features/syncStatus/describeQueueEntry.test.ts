import { createLibraryFixture, TEST_DATE } from '../../../test/support/libraryFixture';
import { buildPlan, buildRefund, buildVoid } from '../../../test/support/mutationBuilders';
import { describeQueueEntry } from './describeQueueEntry';

let view;
let ids;

beforeAll(async () => {
  const library = await createLibraryFixture();
  const shiftId = await library.addShift();
  const { studentId, invoiceId } = await library.admitStudent({ paidPaise: 500_00 });
  const other = await library.admitStudent({ name: 'Bela', seatLabel: 'S2' });
  view = library.view;
  ids = {
    shiftId,
    studentId,
    invoiceId,
    otherStudentId: other.studentId,
    paymentId: view.listRecords('payments')[0].id,
    planId: view.listRecords('plans')[0].id,
    seatId: library.getSeatId('S2'),
  };
});

function describeDetails(mutation, entryView = view) {
  return describeQueueEntry({ ...mutation, studentName: 'Asha' }, entryView, TEST_DATE).details;
}

test.each([
  [
    'a refund',
    () => buildRefund({ ...ids, amountPaise: 200_00, mode: 'upi', note: 'Left early' }),
    'No. 1 · ₹200 by UPI on 10 Jan · Left early',
  ],
  ['a void', () => buildVoid(ids.paymentId), 'No. 1 · ₹500 in cash on 10 Jan · Entered twice'],
  [
    'an invoice edit',
    () => ({
      type: 'editInvoice',
      input: {
        invoiceId: ids.invoiceId,
        changes: { amountPaise: 900_00, registrationFeePaise: 100_00, discountPaise: 0 },
      },
    }),
    'No. 1 · Amount ₹900 · Includes ₹100 registration fee · Discount ₹0',
  ],
  [
    'a departure',
    () => ({
      type: 'markStudentLeft',
      input: { studentId: ids.studentId, waivers: [{ ...ids, amountPaise: 300_00 }] },
    }),
    '₹300 waived',
  ],
  [
    'a seat edit',
    () => ({
      type: 'editSeat',
      input: { seatId: ids.seatId, changes: { label: 'Cabin', isActive: true } },
    }),
    'S2 · Rename to Cabin · Reactivate',
  ],
  [
    'an exchange',
    () => ({
      type: 'exchangeSeats',
      input: {
        first: { studentId: ids.studentId },
        second: { studentId: ids.otherStudentId, seatId: ids.seatId, shiftIds: [] },
      },
    }),
    'With Bela · S2 · Full day',
  ],
  [
    'a shift edit',
    () => ({ type: 'editShift', input: { shiftId: ids.shiftId, changes: { isArchived: true } } }),
    'Morning · Archive',
  ],
  [
    'a new plan',
    () =>
      buildPlan({
        type: 'shift',
        shiftPricesPaise: { [ids.shiftId]: 500_00 },
        registrationFeePaise: 100_00,
      }),
    'By shift · 30 days · Morning ₹500 · Registration fee ₹100',
  ],
  [
    'a plan edit',
    () => ({
      type: 'editPlan',
      input: { planId: ids.planId, changes: { name: 'Long', unitCount: 45, pricePaise: 950_00 } },
    }),
    'Monthly · Rename to Long · 45 days · Fee ₹950',
  ],
])('lists all that was entered for %s', (_, buildMutation, expectedDetails) => {
  expect(describeDetails(buildMutation())).toBe(expectedDetails);
});

test('lists the values of a plan edit when its library is not open', () => {
  const changes = { unitCount: 45, shiftPricesPaise: { [ids.shiftId]: 500_00 } };

  expect(describeDetails({ type: 'editPlan', input: { planId: ids.planId, changes } }, null)).toBe(
    'Duration 45 · Shift ₹500',
  );
});
