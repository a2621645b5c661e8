import { createRandom, type Random } from '../../../test/simulation/random';
import { prepareCorrection, prepareVoid } from '../../../test/support/billingActions';
import {
  buildExpense,
  buildManager,
  buildMember,
  buildPayment,
  createLibraryFixture,
  LibraryFixture,
} from '../../../test/support/libraryFixture';
import { buildClosing, prepareClosing } from '../../../test/support/mutations/cashMutations';
import { addDaysToDate, type LocalDate } from '../common/dates';
import type { Member } from '../library/library';
import type { Mutation } from '../mutations/registry';
import { listClosings } from './closingHistory';
import { getDrawer } from './drawer';

const SEEDS = Array.from({ length: 60 }, (_, index) => index + 1);
const STEP_COUNT = 150;

const OWNER = buildMember();
const CASHIER = buildManager(['fees', 'expenses']);
const COLLEAGUE = { ...CASHIER, userId: 'colleague' };

interface Phone {
  member: Member;
  /** The server's records at the last sync, with `queue` applied. */
  library: LibraryFixture;
  queue: { mutation: Mutation; today: LocalDate }[];
}

function generateMutation(random: Random, { library, member }: Phone): Mutation | undefined {
  const { view, today } = library;
  const id = random.generateId();
  const amountPaise = random.nextInteger(1, 300) * 100;
  const mode = random.pickItem(['cash', 'cash', 'upi'] as const);
  const date = addDaysToDate(today, -random.pickItem([0, 0, 1, 5]));
  const { id: invoiceId, studentId } = random.pickItem(view.listRecords('invoices'));
  const payments = view.listRecords('payments').filter(({ voidReason }) => voidReason === null);
  const payment = random.pickItem(payments);
  const expenseId = random.pickItem(view.listRecords('expenses'))?.id;
  const buildCollection = () =>
    buildPayment({ id, studentId, invoiceId, amountPaise, mode, paidOn: date });
  const buildOwnClosing = () => prepareClosing(library, member.userId);
  return random.pickItem([
    buildCollection,
    buildCollection,
    buildCollection,
    buildOwnClosing,
    buildOwnClosing,
    () => buildExpense({ id, amountPaise, mode, date }),
    () => payment && prepareVoid(library, payment.id),
    () => payment && prepareCorrection(library, payment.id, { amountPaise: 1_00, mode }),
    () => expenseId && { type: 'editExpense', input: { expenseId, changes: { amountPaise } } },
    () => expenseId && { type: 'deleteExpense', input: { expenseId } },
  ])();
}

/** Four phones, two of them one cashier's, save and sync in a random order over some days. */
async function simulateDays(seed: number) {
  const random = createRandom(seed);
  const server = await createLibraryFixture();
  for (const seatLabel of ['S1', 'S2', 'S3']) await server.admitStudent({ seatLabel });
  server.today = '2027-01-16';
  await server.acceptMutation(buildClosing({ startDate: server.today }));
  const phones = [OWNER, CASHIER, CASHIER, COLLEAGUE].map((member): Phone => ({
    member,
    library: new LibraryFixture(server.view),
    queue: [],
  }));
  const rejectionCodes: string[] = [];

  async function syncPhone({ member, library, queue }: Phone) {
    for (const { mutation, today } of queue.splice(0)) {
      const rejection = await server.getRejection(mutation, { member, today });
      if (rejection) rejectionCodes.push(rejection.code);
    }
    library.view = server.view;
  }

  for (let step = 0; step < STEP_COUNT; step += 1) {
    if (random.nextBoolean(0.05)) server.today = addDaysToDate(server.today, 1);
    const phone = random.pickItem(phones);
    const { library, member } = phone;
    library.today = server.today;
    const mutation = generateMutation(random, phone);
    if (mutation && !(await library.getRejection(mutation, { member, isPending: true }))) {
      phone.queue.push({ mutation, today: library.today });
    }
    if (random.nextBoolean(0.3)) await syncPhone(phone);
  }
  for (const phone of phones) await syncPhone(phone);
  return { server, rejectionCodes };
}

function sumPaise(amounts: number[]): number {
  return amounts.reduce((sum, amountPaise) => sum + amountPaise, 0);
}

describe.each(SEEDS)('seed %i', (seed) => {
  let server: LibraryFixture;

  beforeAll(async () => {
    ({ server } = await simulateDays(seed));
  });

  function listCountedEntries(userId: string) {
    const closings = server.view.listRecords('closings');
    return [
      ...closings.filter(({ closedBy }) => closedBy === userId),
      getDrawer(server.view, server.today, { userId }).contents,
    ].flatMap(({ entries }) => entries);
  }

  test("every entry is in exactly one of its author's closings, or in their open drawer", () => {
    const payments = server.view.listRecords('payments');
    const records = [...payments, ...server.view.listRecords('expenses')];
    const miscounted = records.filter(({ id, recordedBy, correctedBy }) => {
      const count = listCountedEntries(recordedBy).filter(({ key }) => key === id).length;
      // A correction is counted as the payment that it replaces.
      return count !== (correctedBy ? 0 : 1);
    });

    expect(records.length).toBeGreaterThan(10);
    expect(miscounted).toEqual([]);
  });

  test("the closings, their later changes and the open drawers add up to the records' cash", () => {
    const { view, today } = server;
    const isCash = ({ mode, voidReason }) => mode === 'cash' && !voidReason;
    const sumCash = (records) => sumPaise(records.filter(isCash).map((row) => row.amountPaise));
    const entries = [OWNER, CASHIER, COLLEAGUE].flatMap(({ userId }) => listCountedEntries(userId));
    const changes = listClosings(view, today, OWNER).flatMap((detail) => detail.changedEntries);

    expect(
      sumPaise(entries.map(({ cashPaise }) => cashPaise)) +
        sumPaise(changes.map((change) => change.currentCashPaise - change.closedCashPaise)),
    ).toBe(sumCash(view.listRecords('payments')) - sumCash(view.listRecords('expenses')));
  });
});

test('the seeds reach a refused payment, a refused closing and a refused late void', async () => {
  const runs = await Promise.all(SEEDS.slice(0, 10).map(simulateDays));

  expect(runs.flatMap(({ rejectionCodes }) => rejectionCodes)).toEqual(
    expect.arrayContaining(['paymentAboveDue', 'closingOutdated', 'entryClosed']),
  );
});
