import { listEveryMutation } from '../../../test/support/everyMutation';
import {
  buildDeparture,
  buildPayment,
  buildRefund,
  buildRejoin,
  buildVoid,
} from '../../../test/support/mutationBuilders';
import {
  advanceTime,
  seedSyncLibrary,
  startOfflinePhone,
  waitForever,
} from '../../../test/support/SyncPhone';
import { eraseInputDetails } from '../../domain';

const MOBILE = '9123400001';

let library;
let phone;
let ids;

beforeEach(async () => {
  library = await seedSyncLibrary();
  phone = await startOfflinePhone(library);
});

async function admitAsha(fixture = {}) {
  const admission = library.buildAdmission({ name: 'Asha', mobile: MOBILE, ...fixture });
  await library.runMutations([admission]);
  const { student, invoice, payment } = admission.input;
  ids = { studentId: student.id, invoiceId: invoice.id, paymentId: payment?.id };
}

async function downloadChanges() {
  await phone.setOnline(true);
  await phone.setOnline(false);
}

/** The server rejects whatever a phone saves with a wrong clock. */
async function saveRejectedEntry(mutation) {
  const nowMs = phone.clock.getNowMs();
  phone.clock.setNowMs(nowMs + 5 * 86_400_000);
  expect(await phone.client.enqueueMutation(mutation)).toEqual({ isAccepted: true });
  phone.clock.setNowMs(nowMs);
  await phone.setOnline(true);
}

function buildErasure() {
  return { type: 'eraseStudent', input: { studentId: ids.studentId } };
}

async function eraseOnServer() {
  await library.runMutations([buildDeparture(ids.studentId), buildErasure()]);
  await advanceTime();
}

function readStoredQueue() {
  return phone
    .listKeys('queue/')
    .map((key) => phone.storage.values.get(key))
    .join();
}

test.each([
  ['payment', () => buildPayment({ ...ids, amountPaise: 100_00, note: 'Private' })],
  ['refund', () => buildRefund({ ...ids, amountPaise: 100_00, note: 'Private' })],
  ['void', () => buildVoid(ids.paymentId, 'Private')],
  [
    'edit',
    () => ({
      type: 'editStudent',
      input: { studentId: ids.studentId, changes: { address: 'Private' } },
    }),
  ],
])('an erasure on another phone removes the details from a rejected %s', async (_, build) => {
  await admitAsha({ paidPaise: 500_00 });
  await downloadChanges();
  await saveRejectedEntry(build());
  expect(readStoredQueue()).toMatch(/Private.*Asha/);

  await eraseOnServer();

  expect(readStoredQueue()).not.toMatch(/Private|Asha/);
  expect(phone.queue.rejectedEntries).toMatchObject([{ entry: { studentName: 'Former student' } }]);
});

test('a payment keeps its amount through an erasure, and is saved once when sent again', async () => {
  await admitAsha();
  await downloadChanges();
  await saveRejectedEntry(buildPayment({ ...ids, amountPaise: 300_00, note: 'Private' }));
  await eraseOnServer();
  const [{ entry }] = phone.queue.rejectedEntries;

  await phone.client.resendRejectedEntries(library.libraryId, [entry.mutationId]);
  await advanceTime();

  expect(await library.listRecords('payments')).toMatchObject([{ amountPaise: 300_00, note: '' }]);
});

test('a second admission of the erased student, and its payment, lose the name and number', async () => {
  const admission = library.buildAdmission({ name: 'Asha', mobile: MOBILE, paidPaise: 500_00 });
  const { student, invoice } = admission.input;
  const payment = buildPayment({ studentId: student.id, invoiceId: invoice.id, amountPaise: 100 });
  await phone.client.enqueueMutations([admission, payment]);
  await admitAsha({ seatLabel: 'S2' });
  await phone.setOnline(true);

  await eraseOnServer();

  expect(readStoredQueue()).not.toMatch(new RegExp(`Asha|${MOBILE}`));
  expect(phone.queue.rejectedEntries[0].entry.input.payment).toEqual(admission.input.payment);
});

test('an entry that is rejected after the erasure has arrived loses its details too', async () => {
  await admitAsha();
  await downloadChanges();
  const { studentId } = ids;
  const sendSpy = jest.spyOn(phone.backend, 'sendMutations').mockImplementation(waitForever);
  await phone.client.enqueueMutation({
    type: 'editStudent',
    input: { studentId, changes: { address: 'Private' } },
  });
  await eraseOnServer();
  await phone.setOnline(true);
  sendSpy.mockRestore();

  await advanceTime(80_000);

  expect(phone.queue.rejectedEntries).toHaveLength(1);
  expect(readStoredQueue()).not.toMatch(/Private|Asha/);
});

test('a void of a payment that was never saved loses its details, also after a resend', async () => {
  await admitAsha();
  await downloadChanges();
  const payment = buildPayment({ ...ids, amountPaise: 800_00 });
  const [{ paymentId }] = payment.input.allocations;
  await phone.client.enqueueMutations([payment, buildVoid(paymentId, 'Private')]);
  await library.runMutations([buildPayment({ ...ids, amountPaise: 800_00 })]);
  await phone.setOnline(true);
  const mutationIds = phone.queue.rejectedEntries.map(({ entry }) => entry.mutationId);
  await phone.client.resendRejectedEntries(library.libraryId, mutationIds);
  await advanceTime();

  await eraseOnServer();

  expect(phone.queue.rejectedEntries).toHaveLength(2);
  expect(readStoredQueue()).not.toMatch(/Private|Asha/);
});

test('an erasure that the server rejects removes nothing', async () => {
  await admitAsha();
  const { studentId } = ids;
  await library.runMutations([buildDeparture(studentId)]);
  await downloadChanges();
  await saveRejectedEntry(buildPayment({ ...ids, amountPaise: 300_00, note: 'Private' }));
  await phone.setOnline(false);
  await phone.client.enqueueMutation(buildErasure());
  const seatId = library.getSeatId('S1');
  await library.runMutations([buildRejoin({ studentId, planId: library.planId, seatId })]);

  await phone.setOnline(true);

  expect(readStoredQueue()).toMatch(/Private.*Asha/);
});

test('no mutation type keeps a name, number, address or note in its erased input', () => {
  const inputs = listEveryMutation(library)
    .filter(({ type }) => !type.endsWith('Expense'))
    .map(eraseInputDetails);

  expect(JSON.stringify(inputs)).not.toMatch(/Asha|Bela|Chand|Dhruv|91234000|Private/);
});
