import { randomUUID } from 'node:crypto';

import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { fetchLibraryView } from '../../../dev/libraryView';
import { executeMutation, type LibraryView, type Mutation } from '../../../src/domain';
import { getDrawer, listUnsettledCash } from '../../../src/domain/closings';
import { sendMutation } from '../../../test/support/functionCalls';
import { buildManager } from '../../../test/support/libraryFixture';
import { buildExpense, buildPayment } from '../../../test/support/mutationBuilders';
import { seedLibrary } from '../../../test/support/seedLibrary';

// The phone holds the server's record of refused cash, and a resend that the server has not seen.

const TODAY = '2027-01-10';
const NOW_MS = Date.parse('2027-01-10T12:00:00Z');
const MONEY_ID = randomUUID();

let library;
let cashier;
let ids;

beforeEach(async () => {
  library = await seedLibrary(createFakeServer({ clock: createFakeClock(NOW_MS) }));
  cashier = await library.addManager(['fees']);
  ids = await library.admitStudent();
});

function buildCashPayment(amountPaise: number, fields = {}): Mutation {
  const { studentId, invoiceId } = ids;
  return buildPayment({
    studentId,
    invoiceId,
    amountPaise,
    paidOn: TODAY,
    id: MONEY_ID,
    ...fields,
  });
}

async function replayAfterRejection(rejected: Mutation, resend: Mutation): Promise<LibraryView> {
  await sendMutation(library, rejected, cashier);
  const view = await fetchLibraryView(library.server, library.libraryId);
  const member = { ...buildManager(['fees', 'expenses']), userId: cashier.userId };
  const outcome = await executeMutation(view, resend, {
    member,
    today: TODAY,
    createdAtMs: NOW_MS,
  });
  if (!outcome.isAccepted) throw new Error(`The resend gave ${outcome.rejection.code}`);
  return view.withChanges(outcome.changes);
}

function listClosingEntries(view: LibraryView) {
  return getDrawer(view, TODAY, { userId: cashier.userId }).contents.entries;
}

test('a refused ₹500 payment with a pending resend is expected once', async () => {
  const rejected = buildCashPayment(500_00, { invoiceId: randomUUID() });

  const view = await replayAfterRejection(rejected, buildCashPayment(500_00));

  expect(listClosingEntries(view)).toEqual([{ key: MONEY_ID, cashPaise: 500_00 }]);
});

test('a refused ₹1,000 payment with a pending correction to ₹800 is expected whole', async () => {
  const view = await replayAfterRejection(buildCashPayment(1_000_00), buildCashPayment(800_00));

  expect(listClosingEntries(view)).toEqual([{ key: MONEY_ID, cashPaise: 1_000_00 }]);
});

test('a refused ₹120 expense with a pending resend is paid out once', async () => {
  const expense = buildExpense({ id: MONEY_ID, amountPaise: 120_00, date: TODAY });

  const view = await replayAfterRejection(expense, expense);

  expect(listClosingEntries(view)).toEqual([{ key: MONEY_ID, cashPaise: -120_00 }]);
});

test('refused cash cannot be settled while its correction is pending', async () => {
  const view = await replayAfterRejection(buildCashPayment(1_000_00), buildCashPayment(800_00));

  expect(listUnsettledCash(view, TODAY, cashier.userId)).toEqual([]);
});
