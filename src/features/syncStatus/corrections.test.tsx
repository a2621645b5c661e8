import { screen } from '@testing-library/react-native';

import {
  buildDeparture,
  buildPayment,
  buildPlan,
  buildRefund,
  buildSeats,
  buildVoid,
} from '../../../test/support/mutationBuilders';
import { seedTestLibrary } from '../../../test/support/renderApp';
import { renderQueuedMutations } from '../../../test/support/renderQueuedMutations';
import { fillField, pressControl, waitForRecord } from '../../../test/support/screenActions';
import { MUTATIONS } from '../../domain';

let library;
let ids;

beforeEach(async () => {
  library = await seedTestLibrary();
  ids = await library.admitStudent({ name: 'Asha', paidPaise: 500_00 });
});

afterEach(() => jest.restoreAllMocks());

function renderConflict(mutation, conflictingMutation) {
  return renderQueuedMutations(library, [mutation], () =>
    library.runMutations([conflictingMutation]),
  );
}

/** The server rejects whatever a phone saves with a wrong clock. */
function renderWithWrongClock(mutation) {
  const { clock } = library.server;
  const nowMs = clock.getNowMs();
  clock.setNowMs(new Date('2027-01-20T10:00').getTime());
  return renderQueuedMutations(library, [mutation], async () => clock.setNowMs(nowMs));
}

function buildInvoiceEdit(changes) {
  return { type: 'editInvoice', input: { invoiceId: ids.invoiceId, changes } };
}

describe('a refund that is above what is left to refund', () => {
  let refund;

  beforeEach(async () => {
    refund = buildRefund({ ...ids, amountPaise: 400_00, mode: 'upi', note: 'Left early' });
    await renderConflict(refund, buildRefund({ ...ids, amountPaise: 200_00 }));
    await pressControl('Correct');
    await fillField('Amount', '300');
  });

  test('is replaced by its correction, with the same id, mode and note', async () => {
    await pressControl('Refund ₹300 by UPI');

    await waitForRecord(library, 'payments', { ...refund.input, amountPaise: 300_00 });
    expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
  });

  test('names the money that the lower amount leaves unrecorded', () => {
    expect(screen.getByText(/^The other ₹100 will not be recorded/)).toBeOnTheScreen();
  });
});

test('an invoice edit opens filled in, and is replaced by its correction', async () => {
  await renderConflict(
    buildInvoiceEdit({ discountPaise: 700_00 }),
    buildInvoiceEdit({ amountPaise: 600_00 }),
  );
  await pressControl('Correct');
  expect(await screen.findByLabelText('Discount')).toHaveDisplayValue('700');

  await fillField('Discount', '100');
  await pressControl('Save invoice');

  await waitForRecord(library, 'invoices', { amountPaise: 600_00, discountPaise: 100_00 });
  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});

test('a new plan is replaced by its correction, with the same id and fees', async () => {
  const plan = buildPlan({ name: 'Exam', pricePaise: 950_00, registrationFeePaise: 50_00 });
  await renderWithWrongClock(plan);

  await pressControl('Correct');
  await pressControl('Save plan');

  await waitForRecord(library, 'plans', plan.input);
  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});

test('a plan edit is replaced by its correction', async () => {
  const { planId } = library;
  await renderWithWrongClock({
    type: 'editPlan',
    input: { planId, changes: { pricePaise: 950_00 } },
  });

  await pressControl('Correct');
  await pressControl('Save plan');

  await waitForRecord(library, 'plans', { id: planId, pricePaise: 950_00 });
  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});

test('a void leads to its invoice', async () => {
  const [payment] = await library.listRecords('payments');
  await renderConflict(buildVoid(payment.id), buildRefund({ ...ids, amountPaise: 100_00 }));

  await pressControl('Open invoice');

  expect(screen).toHavePathname(`/invoice/${ids.invoiceId}/edit`);
});

test.each([
  ['Open Seats', () => buildSeats(['Cabin']), () => '/seats'],
  [
    'Open Plans & shifts',
    () => ({ type: 'editPlan', input: { planId: library.planId, changes: { isArchived: true } } }),
    () => '/plans',
  ],
  ['Open student', () => buildDeparture(ids.studentId), () => `/student/${ids.studentId}`],
])('an entry without a form offers "%s"', async (label, buildMutation, getExpectedPathname) => {
  await renderWithWrongClock(buildMutation());

  await pressControl(label);

  expect(screen).toHavePathname(getExpectedPathname());
});

test('a refund that the server throws on is listed, and the payment behind it is saved', async () => {
  const refund = buildRefund({ ...ids, amountPaise: 100_00 });
  const payment = buildPayment({ ...ids, amountPaise: 300_00 });

  await renderQueuedMutations(library, [refund, payment], async () =>
    jest.spyOn(MUTATIONS.refundPayment, 'applyMutation').mockRejectedValue(new TypeError('defect')),
  );

  expect(await screen.findByText(/^A fault in Baithak kept this change out/)).toBeOnTheScreen();
  await waitForRecord(library, 'invoices', { paidPaise: 800_00 });
});

test('an erasure hides the name in "Not saved" before it has synced', async () => {
  await library.runMutations([buildDeparture(ids.studentId)]);
  const app = await renderWithWrongClock(buildPayment({ ...ids, amountPaise: 300_00 }));
  await screen.findByText('Collect ₹300 from Asha');
  await app.goOffline();
  await app.restartApp(`/student/${ids.studentId}`);

  await pressControl(/^More/);
  await pressControl(/^Erase personal details/);
  await pressControl('Erase');
  await app.restartApp('/sync');

  expect(await screen.findByText('Collect ₹300 from Former student')).toBeOnTheScreen();
});
