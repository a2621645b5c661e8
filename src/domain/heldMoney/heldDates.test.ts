import { prepareCorrection, prepareVoid } from '../../../test/support/billingActions';
import { createLibraryFixture, type LibraryFixture } from '../../../test/support/libraryFixture';
import { buildAdvance, withPayment } from '../../../test/support/mutations/heldMoneyMutations';
import { calculateUsableAdvance } from './heldBalances';

let library: LibraryFixture;
let studentId: string;
let advanceId: string;

// An advance of ₹200 was taken on 15 Jan. It is now 20 Jan.
beforeEach(async () => {
  library = await createLibraryFixture();
  ({ studentId } = await library.admitStudent({ paidPaise: 800_00 }));
  library.today = '2027-01-20';
  const advance = buildAdvance(studentId, '2027-01-15', 200_00);
  await library.acceptMutation(advance);
  advanceId = advance.input.heldPaymentId;
});

function buildRenewal(paidOn: string) {
  const payment = { amountPaise: 600_00, advanceUsedPaise: 200_00, paidOn };
  return withPayment(library.buildRenewal(studentId), payment);
}

function getUsablePaise(paidOn: string) {
  return calculateUsableAdvance(library.view.listStudentRecords('payments', studentId), paidOn);
}

function createRejection(date: string) {
  return { code: 'heldMoneyUsedEarly', kind: 'advance', date };
}

test('the advance is usable from the day on which it was taken', () => {
  expect(['2027-01-14', '2027-01-15'].map(getUsablePaise)).toEqual([0, 200_00]);
});

test('a payment of the day before cannot use it', async () => {
  expect(await library.getRejection(buildRenewal('2027-01-14'))).toEqual(
    createRejection('2027-01-14'),
  );
});

describe('once a renewal of 17 Jan has used it', () => {
  let paymentId: string;

  beforeEach(async () => {
    const renewal = buildRenewal('2027-01-17');
    await library.acceptMutation(renewal);
    paymentId = renewal.input.payment.id;
  });

  test('the renewal cannot be corrected to an earlier day than the advance', async () => {
    const correction = prepareCorrection(library, paymentId, { paidOn: '2027-01-12' });
    expect(await library.getRejection(correction)).toEqual(createRejection('2027-01-12'));
  });

  test('the advance cannot be corrected to a later day than the renewal', async () => {
    const correction = prepareCorrection(library, advanceId, { paidOn: '2027-01-18' });
    expect(await library.getRejection(correction)).toEqual(createRejection('2027-01-17'));
  });

  test('a later advance does not let it be voided', async () => {
    await library.acceptMutation(buildAdvance(studentId, '2027-01-19', 200_00));
    expect(await library.getRejection(prepareVoid(library, advanceId))).toEqual(
      createRejection('2027-01-17'),
    );
  });

  test('a later advance does not make it usable again on 16 Jan', async () => {
    await library.acceptMutation(buildAdvance(studentId, '2027-01-19', 200_00));
    expect(getUsablePaise('2027-01-16')).toBe(0);
  });
});
