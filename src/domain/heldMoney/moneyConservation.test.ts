import { generateMutation } from '../../../test/simulation/generators';
import { BILLING_GENERATORS } from '../../../test/simulation/generators/billing';
import { HELD_MONEY_GENERATORS } from '../../../test/simulation/generators/heldMoney';
import { createRandom } from '../../../test/simulation/random';
import { buildMember, buildVoid } from '../../../test/support/libraryFixture';
import { listDrawerMovements } from '../../../test/support/listDrawerMovements';
import { createContendedLibrary } from '../../../test/support/randomOperations';
import {
  addDaysToDate,
  ALL_DATES,
  calculateCollections,
  getCollectionAct,
  sumMovements,
  type LibraryView,
  type Mutation,
} from '../index';
import { getMovedMoney } from '../rejectedPayments';
import { getHeldBalances, getHeldOverview, sumHeldBalances } from '.';

const SEED_COUNT = 40;
const STEP_COUNT = 120;

/** Release 1.0 voided one entry of an act of paying, with no precondition. */
function generateVersion1Void({ random, view }) {
  const payment = random.pickItem(view.listRecords('payments'));
  return payment && buildVoid(payment.id);
}

const MONEY_GENERATORS = [...BILLING_GENERATORS, ...HELD_MONEY_GENERATORS]
  .map(([, generator]) => generator)
  .concat(generateVersion1Void);

/** What the input says was handed over, or handed back when negative. */
function getStatedPaise(mutation: Mutation): number {
  if (mutation.type === 'correctPayment') return getCollectionAct(mutation.input).amountPaise;
  const money = getMovedMoney(mutation);
  if (!money || money.kind === 'expense') return 0;
  return money.kind === 'refund' ? -money.amountPaise : money.amountPaise;
}

/** A void states that its money never changed hands. */
function sumVoidedPaise(view: LibraryView): number {
  return view
    .listRecords('payments')
    .filter(({ voidReason, mode }) => voidReason !== null && !['deposit', 'advance'].includes(mode))
    .reduce((sum, { kind, amountPaise }) => sum + (kind === 'refund' ? -1 : 1) * amountPaise, 0);
}

/** Calls `checkState` after each accepted mutation, some of which come from an outdated view. */
async function runHistories(checkState: (view: LibraryView, netPaise: number) => void) {
  const acceptedTypes = new Set<string>();
  for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
    const random = createRandom(seed);
    const library = await createContendedLibrary();
    const views = [library.view];
    let statedPaise = 0;
    for (let step = 0; step < STEP_COUNT; step += 1) {
      library.today = addDaysToDate(library.today, random.pickItem([0, 0, 0, 2]));
      const view = random.pickItem([library.view, random.pickItem(views.slice(-5))]);
      const context = { random, view, member: buildMember(), today: library.today };
      const generator = random.pickItem([generateMutation, random.pickItem(MONEY_GENERATORS)]);
      const mutation = generator(context);
      // An import copies income whose money never passed through this drawer.
      if (!mutation || mutation.type.startsWith('import')) continue;
      if (!(await library.applyMutation(mutation)).isAccepted) continue;
      acceptedTypes.add(mutation.type);
      views.push(library.view);
      statedPaise += getStatedPaise(mutation);
      checkState(library.view, statedPaise - sumVoidedPaise(library.view));
    }
  }
  expect([...acceptedTypes]).toEqual(
    expect.arrayContaining(['settleHeldMoney', 'correctPayment', 'voidPayment', 'markStudentLeft']),
  );
}

test('money in less money out equals collections plus money held', async () => {
  await runHistories((view, netPaise) => {
    const collectedPaise = calculateCollections(view, ALL_DATES).totalPaise;

    expect(collectedPaise + sumHeldBalances(getHeldOverview(view).totals)).toBe(netPaise);
  });
});

test("the drawer's movements add up to money in less money out", async () => {
  await runHistories((view, netPaise) => {
    const movements = listDrawerMovements(view, ALL_DATES).filter(({ kind }) => kind !== 'expense');

    expect(sumMovements(movements)).toBe(netPaise);
  });
});

test('collections equal what the invoices show as paid', async () => {
  await runHistories((view) => {
    const paidPaise = view.listRecords('invoices').reduce((sum, row) => sum + row.paidPaise, 0);

    expect(calculateCollections(view, ALL_DATES).totalPaise).toBe(paidPaise);
  });
});

test("no student's deposit or advance goes below 0", async () => {
  await runHistories((view) => {
    const balances = view
      .listLedgers()
      .flatMap(({ payments }) => Object.values(getHeldBalances(payments)));

    expect(balances.filter((balancePaise) => balancePaise < 0)).toEqual([]);
  });
});
