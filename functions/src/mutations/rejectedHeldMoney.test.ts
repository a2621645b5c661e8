import { randomUUID } from 'node:crypto';

import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { getHeldBalances } from '../../../src/domain/heldMoney';
import { buildPaymentRecording } from '../../../src/domain/rejectedPayments';
import { sendMutation } from '../../../test/support/functionCalls';
import { withPayment } from '../../../test/support/mutations/heldMoneyMutations';
import { seedLibrary } from '../../../test/support/seedLibrary';

const MOBILE = '9123400001';

/** An admission with ₹700 in cash and ₹400 by UPI, ₹300 of it a deposit, is refused as a duplicate. */
async function seedRejectedAdmission(savedPaidPaise: number) {
  const server = createFakeServer({ clock: createFakeClock(Date.parse('2027-01-10T12:00:00Z')) });
  const library = await seedLibrary(server);
  const manager = await library.addManager(['students', 'fees']);
  await library.admitStudent({ mobile: MOBILE, paidPaise: savedPaidPaise });
  const admission = withPayment(library.buildAdmission({ mobile: MOBILE, seatLabel: 'S2' }), {
    amountPaise: 1_100_00,
    upiPaise: 400_00,
    depositPaise: 300_00,
  });
  await sendMutation(library, admission, manager);
  return library;
}

async function recordMoney(library, amountPaise?: number) {
  const [rejectedPayment] = await library.listRecords('rejectedPayments');
  const [student] = await library.listRecords('students');
  const target = { student, invoices: await library.listRecords('invoices') };
  await library.runMutations([
    buildPaymentRecording(rejectedPayment, target, randomUUID, amountPaise),
  ]);
}

async function sumPaymentsByMode(library) {
  const paiseByMode = { cash: 0, upi: 0 };
  for (const { mode, amountPaise } of await library.listRecords('payments')) {
    paiseByMode[mode] += amountPaise;
  }
  return paiseByMode;
}

test('the owner sees both tenders and the deposit of a refused admission', async () => {
  const library = await seedRejectedAdmission(0);

  expect(await library.listRecords('rejectedPayments')).toMatchObject([
    { amountPaise: 1_100_00, mode: 'cash', upiPaise: 400_00, depositPaise: 300_00 },
  ]);
});

test('recording it keeps both tenders and the deposit', async () => {
  const library = await seedRejectedAdmission(0);

  await recordMoney(library);

  expect(await sumPaymentsByMode(library)).toEqual({ cash: 700_00, upi: 400_00 });
  expect(getHeldBalances(await library.listRecords('payments')).deposit).toBe(300_00);
});

test('what is left after a part was recorded can be kept as an advance, in its mode', async () => {
  const library = await seedRejectedAdmission(500_00);
  await recordMoney(library);

  await recordMoney(library, 500_00);

  expect(await sumPaymentsByMode(library)).toEqual({ cash: 1_200_00, upi: 400_00 });
  expect(getHeldBalances(await library.listRecords('payments'))).toEqual({
    deposit: 300_00,
    advance: 500_00,
  });
});
