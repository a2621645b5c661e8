import {
  buildPayment,
  buildRefund,
  buildVoid,
  createLibraryFixture,
} from '../../../test/support/libraryFixture';
import { getStudentDetail } from './studentDetail';

async function createStudent() {
  const library = await createLibraryFixture();
  const ids = await library.admitStudent({ paidPaise: 500_00 });
  return {
    library,
    ...ids,
    getDetail: () => getStudentDetail(library.view, library.today, ids.studentId),
  };
}

test('the paid amount is net of refunds', async () => {
  const { library, invoiceId, getDetail } = await createStudent();
  await library.acceptMutation(buildRefund({ invoiceId, amountPaise: 200_00 }));
  expect(getDetail()?.paidPaise).toBe(300_00);
});

test('a voided payment is not paid, and still counts as a payment', async () => {
  const { library, paymentId, getDetail } = await createStudent();
  await library.acceptMutation(buildVoid(paymentId));
  expect(getDetail()).toMatchObject({ paidPaise: 0, hasPayments: true });
});

test('the dues list each open invoice, oldest first', async () => {
  const { library, studentId, invoiceId, getDetail } = await createStudent();
  const renewal = await library.renewMembership(studentId);
  expect(getDetail()?.dues).toEqual([
    { invoiceId, amountPaise: 300_00 },
    { invoiceId: renewal.invoiceId, amountPaise: 800_00 },
  ]);
});

test('the history has the latest membership first, each with its payment modes', async () => {
  const { library, studentId, invoiceId, getDetail } = await createStudent();
  await library.renewMembership(studentId);
  await library.acceptMutation(
    buildPayment({ studentId, invoiceId, amountPaise: 300_00, mode: 'upi' }),
  );
  expect(getDetail()?.history).toMatchObject([
    { membership: { startDate: '2027-02-09' }, paidModes: [] },
    { membership: { startDate: '2027-01-10' }, paidModes: ['cash', 'upi'] },
  ]);
});
