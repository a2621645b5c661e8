import { screen } from '@testing-library/react-native';

import {
  buildDeparture,
  buildExpense,
  buildPayment,
  buildRefund,
  buildRejoin,
  buildRenewal,
} from '../../../test/support/mutationBuilders';
import { seedTestLibrary } from '../../../test/support/renderApp';
import { renderQueuedMutations } from '../../../test/support/renderQueuedMutations';
import { fillField, pressControl, waitForRecord } from '../../../test/support/screenActions';

const MOBILE = '9123400001';
const PUT_PAYMENT_LABEL = 'Put payment on the existing invoice';

async function seedStudent(paidPaise: number) {
  const library = await seedTestLibrary();
  const ids = await library.admitStudent({ name: 'Asha', paidPaise });
  const enrolment = {
    studentId: ids.studentId,
    planId: library.planId,
    seatId: library.getSeatId('S1'),
  };
  return { library, enrolment, ...ids };
}

describe('the payment of a rejected', () => {
  test('admission goes on the invoice of the student with that mobile number', async () => {
    const library = await seedTestLibrary();
    const admission = library.buildAdmission({ mobile: MOBILE, paidPaise: 500_00 });
    const existing = library.buildAdmission({ mobile: MOBILE });
    await renderQueuedMutations(library, [admission], () => library.runMutations([existing]));

    await pressControl(PUT_PAYMENT_LABEL);
    await pressControl('Record ₹500 in cash');

    const invoiceId = existing.input.invoice.id;
    await waitForRecord(library, 'payments', { ...admission.input.payment, invoiceId });
    expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
  });

  test('rejoin goes on the invoice of the rejoin that came first', async () => {
    const { library, enrolment, studentId } = await seedStudent(800_00);
    await library.runMutations([buildDeparture(studentId)]);
    const rejoin = buildRejoin({ ...enrolment, paidPaise: 600_00 });
    const existing = buildRejoin(enrolment);
    await renderQueuedMutations(library, [rejoin], () => library.runMutations([existing]));

    await pressControl(PUT_PAYMENT_LABEL);
    await pressControl('Record ₹600 in cash');

    await waitForRecord(library, 'invoices', { id: existing.input.invoice.id, paidPaise: 600_00 });
  });
});

describe('a renewal whose seat was taken', () => {
  async function renderSeatConflict() {
    const { library, enrolment } = await seedStudent(500_00);
    await renderQueuedMutations(library, [buildRenewal({ ...enrolment, paidPaise: 800_00 })], () =>
      library.admitStudent({ startDate: '2027-02-09' }),
    );
  }

  test('is not dropped in favour of an older due', async () => {
    await renderSeatConflict();

    await screen.findByRole('button', { name: 'Pick another seat' });
    expect(screen.queryByRole('button', { name: PUT_PAYMENT_LABEL })).toBeNull();
  });

  test('names the money that a lower amount leaves unrecorded', async () => {
    await renderSeatConflict();
    await pressControl('Pick another seat');

    await fillField('Paid now', '500');

    expect(screen.getByText(/^The other ₹300 will not be recorded/)).toBeOnTheScreen();
  });
});

describe('an entry whose record is on the server', () => {
  test.each([
    ['a part payment', (ids) => buildPayment({ ...ids, amountPaise: 300_00 })],
    ['a full payment', (ids) => buildPayment({ ...ids, amountPaise: 800_00 })],
    ['a full refund', (ids) => buildRefund({ ...ids, amountPaise: 200_00 })],
    ['an expense', () => buildExpense()],
  ])('is not offered for entering again: %s', async (kind, buildMutation) => {
    const { library, studentId, invoiceId } = await seedStudent(
      kind.endsWith('refund') ? 200_00 : 0,
    );
    const mutation = buildMutation({ studentId, invoiceId });
    await renderQueuedMutations(library, [mutation], () => library.runMutations([mutation]));

    await screen.findByText(/^This is already in your records/);
    expect(screen.queryByRole('button', { name: /^(Correct|Send again|Discard)/ })).toBeNull();
    await pressControl('Remove this copy');

    expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
  });
});

test('a payment that depended on a rejected admission is recorded once after its correction', async () => {
  const library = await seedTestLibrary();
  const admission = library.buildAdmission({ paidPaise: 500_00 });
  const { student, invoice } = admission.input;
  const payment = buildPayment({
    studentId: student.id,
    invoiceId: invoice.id,
    amountPaise: 300_00,
  });
  await renderQueuedMutations(library, [admission, payment], () => library.admitStudent());
  await pressControl('Pick another seat');
  await pressControl('Use S2 instead');
  await pressControl('Save student');

  await pressControl('Send again');

  await waitForRecord(library, 'invoices', { id: invoice.id, paidPaise: 800_00 });
});

test('a payment for a student who was deleted meanwhile stays, with its name and amount', async () => {
  const { library, studentId, invoiceId } = await seedStudent(0);

  await renderQueuedMutations(
    library,
    [buildPayment({ studentId, invoiceId, amountPaise: 300_00 })],
    () => library.runMutations([{ type: 'deleteStudent', input: { studentId } }]),
  );

  expect(await screen.findByText('Collect ₹300 from Asha')).toBeOnTheScreen();
  expect(await screen.findByText(/^This invoice was deleted/)).toBeOnTheScreen();
});

test('the correction of a payment that a wrong clock dated ahead is dated today', async () => {
  const { library, studentId, invoiceId } = await seedStudent(0);
  const { clock } = library.server;
  const nowMs = clock.getNowMs();
  clock.setNowMs(new Date('2027-03-10T10:00').getTime());
  const payment = buildPayment({ studentId, invoiceId, amountPaise: 300_00, paidOn: '2027-03-10' });
  await renderQueuedMutations(library, [payment], async () => clock.setNowMs(nowMs));

  await pressControl('Correct payment');
  await pressControl('Record ₹300 in cash');

  await waitForRecord(library, 'payments', { amountPaise: 300_00, paidOn: '2027-01-10' });
});
