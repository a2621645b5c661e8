import {
  buildPayment,
  buildRefund,
  buildVoid,
  createLibraryFixture,
} from '../../../test/support/libraryFixture';
import { planDeparture } from './departure/departurePlan';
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

test('the waivers list each open invoice, oldest first', async () => {
  const { library, studentId, invoiceId, getDetail } = await createStudent();
  const renewal = await library.renewMembership(studentId);
  const choice = { cancelledPeriods: [], settlementKind: 'refund', heldMoney: 'hold' } as const;
  expect(planDeparture(getDetail(), choice).remainingDues).toMatchObject([
    { invoiceId, amountPaise: 300_00 },
    { invoiceId: renewal.invoiceId, amountPaise: 800_00 },
  ]);
});

test('every future period is listed with its own seat and plan', async () => {
  const { library, studentId, getDetail } = await createStudent();
  const planId = await library.addPlan({ name: 'Cabin' });
  await library.renewMembership(studentId, { seatLabel: 'S2', planId });
  await library.renewMembership(studentId, { startDate: '2027-03-11' });
  expect(getDetail()?.futurePeriods).toMatchObject([
    { seatLabel: 'S2', planName: 'Cabin' },
    { seatLabel: 'S1', planName: 'Monthly' },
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
