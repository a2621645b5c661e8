import { randomUUID } from 'node:crypto';

import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeServer } from '../../../dev/fakes/fakeServer';
import { fetchLibraryView } from '../../../dev/libraryView';
import { calculateExpectedCash, getDrawer, listClosings } from '../../../src/domain/closings';
import { sendMutation } from '../../../test/support/functionCalls';
import { buildMember } from '../../../test/support/libraryFixture';
import { buildExpense, buildPayment } from '../../../test/support/mutationBuilders';
import { prepareClosing } from '../../../test/support/mutations/cashMutations';
import { seedLibrary } from '../../../test/support/seedLibrary';

const TODAY = '2027-01-10';
const MONEY_ID = randomUUID();

let clock;
let library;
let cashier;
let ids;

beforeEach(async () => {
  clock = createFakeClock(Date.parse('2027-01-10T12:00:00Z'));
  const server = createFakeServer({ clock });
  library = await seedLibrary(server);
  cashier = await library.addManager(['fees']);
  ids = await library.admitStudent();
});

function fetchView() {
  return fetchLibraryView(library.server, library.libraryId);
}

async function getExpectedPaise({ userId } = cashier) {
  const { openingPaise, contents } = getDrawer(await fetchView(), TODAY, { userId });
  return calculateExpectedCash({ openingPaise, ...contents });
}

/** The count matches, and all of it stays in the drawer. */
async function closeDrawer(count = {}) {
  const closing = prepareClosing({ view: await fetchView(), today: TODAY }, cashier.userId, count);
  await library.runMutations([closing], { user: cashier });
}

function resolveMoney(outcome: string, unrecordedPaise: number, user = cashier) {
  const input = { rejectedPaymentId: MONEY_ID, unrecordedPaise, outcome };
  return library.runMutations([{ type: 'resolveRejectedPayment', input }], { user });
}

function collectCash(amountPaise: number, fields = {}) {
  const { studentId, invoiceId } = ids;
  const payment = { studentId, invoiceId, amountPaise, paidOn: TODAY, id: MONEY_ID, ...fields };
  return sendMutation(library, buildPayment(payment), cashier);
}

describe('₹500 in cash that was refused', () => {
  beforeEach(() => collectCash(500_00, { invoiceId: randomUUID() }));

  test('is expected in the drawer, with no "Not saved" entry on the phone', async () => {
    expect(await getExpectedPaise()).toBe(500_00);
  });

  test('is expected once while the phone lists it too', async () => {
    const unsavedCash = [{ key: MONEY_ID, cashPaise: 500_00, recordedOn: TODAY }];
    const drawer = getDrawer(await fetchView(), TODAY, { userId: cashier.userId, unsavedCash });

    expect(drawer.contents.cashByKind.unsaved).toBe(500_00);
  });

  test('is not expected once it is returned', async () => {
    await resolveMoney('returned', 500_00);

    expect(await getExpectedPaise()).toBe(0);
  });

  describe('and that a closing counted', () => {
    beforeEach(() => closeDrawer());

    test('leaves the drawer when it is returned', async () => {
      await resolveMoney('returned', 500_00);

      expect(await getExpectedPaise()).toBe(0);
    });

    test('leaves the drawer only once', async () => {
      await resolveMoney('returned', 500_00);
      await closeDrawer();

      expect(await getExpectedPaise()).toBe(0);
    });

    test('does not mark the closing that returns it as changed', async () => {
      await resolveMoney('returned', 500_00);
      await closeDrawer();
      const details = listClosings(await fetchView(), TODAY, buildMember());

      const { changedEntries } = details.find(({ closing }) => closing.previousClosingId);
      expect(changedEntries).toEqual([]);
    });

    test("leaves the owner's drawer when the owner returns it", async () => {
      await resolveMoney('returned', 500_00, library.owner);

      expect([await getExpectedPaise(), await getExpectedPaise(library.owner)]).toEqual([
        500_00, -500_00,
      ]);
    });

    test('is not expected again when it is entered anew', async () => {
      await collectCash(500_00, { id: randomUUID() });
      await resolveMoney('duplicate', 500_00);

      expect(await getExpectedPaise()).toBe(500_00);
    });

    test('does not cancel another payment of the student', async () => {
      await collectCash(300_00, { id: randomUUID() });
      await resolveMoney('duplicate', 500_00);

      expect(await getExpectedPaise()).toBe(800_00);
    });

    test('moves no cash when it is written off', async () => {
      await resolveMoney('writtenOff', 500_00, library.owner);

      expect([await getExpectedPaise(), await getExpectedPaise(library.owner)]).toEqual([
        500_00, 0,
      ]);
    });
  });
});

describe('₹1,000 in cash of which a correction recorded ₹800', () => {
  beforeEach(async () => {
    await collectCash(1_000_00);
    await collectCash(800_00);
  });

  test('is expected whole', async () => {
    const { contents } = getDrawer(await fetchView(), TODAY, { userId: cashier.userId });

    expect(contents).toMatchObject({
      entries: [{ key: MONEY_ID, cashPaise: 1_000_00 }],
      cashByKind: { payment: 800_00, unsaved: 200_00 },
    });
  });

  test('leaves ₹800 when the rest is returned before a closing', async () => {
    await resolveMoney('returned', 200_00);
    await closeDrawer();

    expect(await getExpectedPaise()).toBe(800_00);
  });

  test('leaves ₹800 when the rest is returned after a closing', async () => {
    await closeDrawer();
    await resolveMoney('returned', 200_00);

    expect(await getExpectedPaise()).toBe(800_00);
  });
});

test("the owner's own earlier entry of a refused payment stays in their drawer", async () => {
  const { studentId, invoiceId } = ids;
  await library.runMutations([
    buildPayment({ studentId, invoiceId, amountPaise: 800_00, paidOn: TODAY }),
  ]);
  await collectCash(800_00);
  clock.advanceTime(60_000);
  await closeDrawer({ countedPaise: 0 });

  await resolveMoney('duplicate', 800_00, library.owner);

  expect([await getExpectedPaise(), await getExpectedPaise(library.owner)]).toEqual([0, 800_00]);
});

test('a refused ₹120 expense that a closing counted is paid out once when it is entered anew', async () => {
  const expense = { amountPaise: 120_00, date: TODAY };
  await sendMutation(library, buildExpense({ ...expense, id: MONEY_ID }), cashier);
  await closeDrawer({ openingPaise: 500_00 });
  await library.updatePermissions(cashier, ['expenses']);
  await library.runMutations([buildExpense(expense)], { user: cashier });

  await resolveMoney('duplicate', 120_00);

  expect(await getExpectedPaise()).toBe(380_00);
});
