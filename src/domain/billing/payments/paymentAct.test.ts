import { randomUUID } from 'node:crypto';

import { prepareCorrection, prepareVoid } from '../../../../test/support/billingActions';
import {
  buildManager,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../../test/support/libraryFixture';
import { listDrawerMovements } from '../../../../test/support/listDrawerMovements';
import { buildAdvance, withPayment } from '../../../../test/support/mutations/heldMoneyMutations';
import {
  ALL_DATES,
  buildCollection,
  buildPaymentAct,
  calculateBill,
  getCollectTarget,
  resolveTender,
  type Bill,
} from '../../index';

let library: LibraryFixture;

beforeEach(async () => {
  library = await createLibraryFixture();
});

function buildAct(bill: Bill, amountPaise: number, upiPaise?: number) {
  const fields = { id: randomUUID(), mode: 'cash' as const, paidOn: library.today, note: '' };
  return buildPaymentAct(bill, { ...fields, amountPaise, ...(upiPaise && { upiPaise }) });
}

function getTarget(studentId: string) {
  return getCollectTarget(library.view, { studentId });
}

function getDrawerByMode() {
  const paiseByMode = {};
  for (const { mode, amountPaise, isVoided } of listDrawerMovements(library.view, ALL_DATES)) {
    if (!isVoided) paiseByMode[mode] = (paiseByMode[mode] ?? 0) + amountPaise;
  }
  return paiseByMode;
}

describe('paying 1,000 on 800', () => {
  let studentId: string;
  let paymentId: string;

  beforeEach(async () => {
    ({ studentId } = await library.admitStudent());
    const act = buildAct({ invoices: getTarget(studentId).invoices }, 1_000_00);
    await library.acceptMutation({
      type: 'collectPayment',
      input: buildCollection(studentId, act),
    });
    paymentId = act.id;
  });

  test('leaves 200 as an advance', () => {
    expect(getTarget(studentId)).toMatchObject({ duePaise: 0, heldBalances: { advance: 200_00 } });
  });

  test('lets 600 pay the next renewal of 800', async () => {
    const bill = { newInvoicePaise: 800_00, heldAdvancePaise: 200_00 };
    const payment = buildAct(bill, calculateBill(bill).toCollectPaise);

    await library.acceptMutation(withPayment(library.buildRenewal(studentId), payment));

    expect(getTarget(studentId)).toMatchObject({ duePaise: 0, heldBalances: { advance: 0 } });
    expect(getDrawerByMode()).toEqual({ cash: 1_600_00 });
  });

  test('loses its advance first when it is corrected to 800', async () => {
    await library.acceptMutation(prepareCorrection(library, paymentId, { amountPaise: 800_00 }));

    expect(getTarget(studentId)).toMatchObject({ duePaise: 0, heldBalances: { advance: 0 } });
  });
});

test('an advance that another phone has used is not used again', async () => {
  const { studentId } = await library.admitStudent();
  await library.acceptMutation(buildAdvance(studentId, library.today, 200_00));
  const bill = { invoices: getTarget(studentId).invoices, heldAdvancePaise: 200_00 };
  const [first, second] = [buildAct(bill, 0), buildAct(bill, 0)].map((act) => ({
    type: 'collectPayment',
    input: buildCollection(studentId, act),
  }));
  await library.acceptMutation(first);

  expect(await library.getRejection(second)).toMatchObject({ code: 'heldMoneyChanged' });
});

test('a part payment at a renewal pays the earlier due first', async () => {
  const { studentId, invoiceId } = await library.admitStudent({ paidPaise: 600_00 });
  const bill = { newInvoicePaise: 800_00, invoices: getTarget(studentId).invoices };

  await library.acceptMutation(
    withPayment(library.buildRenewal(studentId), buildAct(bill, 500_00)),
  );

  expect(library.getRecord('invoices', invoiceId).paidPaise).toBe(800_00);
  expect(getTarget(studentId).duePaise).toBe(500_00);
});

describe('an admission of 800 with a 300 deposit, 700 in cash and 400 by UPI', () => {
  let admission;

  beforeEach(async () => {
    const payment = buildAct({ newInvoicePaise: 800_00, depositPaise: 300_00 }, 1_100_00, 400_00);
    admission = withPayment(library.buildAdmission(), payment);
    await library.acceptMutation(admission);
  });

  test('records each mode', () => {
    expect(getDrawerByMode()).toEqual({ cash: 700_00, upi: 400_00 });
  });

  test('pays the invoice and holds the deposit', () => {
    expect(getTarget(admission.input.student.id)).toMatchObject({
      duePaise: 0,
      heldBalances: { deposit: 300_00 },
    });
  });

  test('is voided whole', async () => {
    await library.acceptMutation(prepareVoid(library, admission.input.payment.id));

    expect(getDrawerByMode()).toEqual({});
  });

  test('keeps its deposit when its split is corrected', async () => {
    const changes = { upiPaise: 100_00 };

    await library.acceptMutation(prepareCorrection(library, admission.input.payment.id, changes));

    expect(getDrawerByMode()).toEqual({ cash: 1_000_00, upi: 100_00 });
    expect(getTarget(admission.input.student.id).heldBalances.deposit).toBe(300_00);
  });
});

test.each([
  ['a UPI part of the whole amount', { upiPaise: 800_00 }],
  ['a UPI part beside a card', { mode: 'card', upiPaise: 100_00 }],
  ['a deposit above the amount', { depositPaise: 900_00 }],
  ['an advance that pays a deposit', { depositPaise: 900_00, advanceUsedPaise: 100_00 }],
  ['no money', { amountPaise: 0 }],
] as const)('refuses %s', async (_description, fields) => {
  const admission = withPayment(library.buildAdmission(), { amountPaise: 800_00, ...fields });

  expect(await library.getRejection(admission)).toMatchObject({ code: 'invalidInput' });
});

test.each([
  ['500', { mode: 'cash', upiPaise: 300_00 }],
  ['', null],
  ['800', null],
])('a cash part of "%s" in 800 resolves to %j', (cashText, expectedTender) => {
  expect(resolveTender({ mode: 'split', cashText }, 800_00)).toEqual(expectedTender);
});

describe('an imported payment of 500', () => {
  let paymentId: string;

  beforeEach(async () => {
    const { input } = library.buildAdmission({ paidPaise: 500_00 });
    const dates = { issuedOn: library.today, seatAssignedOn: null, leftAt: null };
    await library.acceptMutation({ type: 'importStudent', input: { ...input, ...dates } });
    paymentId = input.payment.id;
  });

  test('moves no cash', () => {
    expect(getDrawerByMode()).toEqual({});
  });

  test('cannot be raised by a manager', async () => {
    const correction = prepareCorrection(library, paymentId, { amountPaise: 800_00 });

    expect(await library.getRejection(correction, { member: buildManager(['fees']) })).toEqual({
      code: 'permissionDenied',
      requirement: 'owner',
    });
  });
});
