import { getSeatMap, listStudentSummaries, sumLibraryFigures } from '../../../src/domain';
import { calculateExpectedCash, getDrawer, listClosings } from '../../../src/domain/closings';
import { listRejectedPayments } from '../../../src/domain/rejectedPayments';
import { listReviewItemRows } from '../../../src/domain/review';
import { listUnsavedCash } from '../../../src/features/closings/closingForm';
import { buildMember } from '../../support/mutationBuilders';
import type { Desk } from './Desk';
import { readBooks, readLibraryFigures } from './readBooks';
import { runNorthMonth, runSouthMonth } from './twoBranches';

/** Oldest first: the date, the expected cash, the count, and what the changed entries are now. */
function listClosingRows({ view, today }: Desk) {
  return listClosings(view, today, buildMember())
    .map(({ closing, changedEntries }) => [
      closing.date,
      calculateExpectedCash(closing),
      closing.countedPaise,
      changedEntries.map(({ currentCashPaise }) => currentCashPaise),
    ])
    .reverse();
}

function listFindingKinds({ view }: Desk) {
  return listReviewItemRows(view)
    .reverse()
    .map(({ item }) => item.findings.map(({ kind }) => kind));
}

function getEndDates({ view, today }: Desk) {
  const entries = listStudentSummaries(view, today)
    .filter(({ status }) => status !== 'left')
    .map(({ student, latestMembership }) => [student.name, latestMembership.endDate]);
  return Object.fromEntries(entries);
}

describe('the north branch', () => {
  test('has books that add up', async () => {
    const { owner } = await runNorthMonth();

    // Cash fees: 800 + 800 + 900 + 1,500 + 200 + 500 + 800 = 5,500. Zoya's advance pays 100.
    // UPI fees: 200 + 400 + 1,000 + 241 + 1,000 = 2,841.
    // Cash: 3,750 + 700 + 400 handed over, and 30 short.
    expect(readBooks(owner)).toEqual({
      collectedPaise: 8_441_00,
      upiPaise: 2_841_00,
      expensePaise: 5_720_00,
      profitPaise: 2_721_00,
      duePaise: 0,
      heldPaise: 600_00,
      cashPaise: 4_880_00,
    });
  });

  test("has four closings, and shows the owner's correction in the one that it concerns", async () => {
    const { owner } = await runNorthMonth();

    expect(listClosingRows(owner)).toEqual([
      ['2027-03-01', 4_280_00, 4_250_00, []],
      ['2027-03-06', 1_300_00, 0, [0]],
      ['2027-03-12', 700_00, 700_00, []],
      ['2027-03-28', 400_00, 400_00, []],
    ]);
  });

  test("leaves nothing for a cashier's next closing, the refused ₹200 included", async () => {
    const { cashiers } = await runNorthMonth();

    const drawers = cashiers.map(({ view, today, phone }) => {
      const unsavedCash = listUnsavedCash(phone.queue.rejectedEntries);
      return getDrawer(view, today, { userId: phone.user.userId, unsavedCash });
    });

    expect(drawers.map(({ contents }) => contents.entries)).toEqual([[], []]);
  });

  test('gives the owner everything to review', async () => {
    const { owner } = await runNorthMonth();

    expect(listFindingKinds(owner)).toEqual([
      ['unbilledLocker'],
      ['feeBelowPlan', 'agreedPrice'],
      ['shortClosing'],
      ['shortClosing'],
      ['pause'],
      ['lateArrival'],
      ['heldReturn', 'heldReturn'],
    ]);
    expect(listRejectedPayments(owner.view)).toMatchObject([
      { rejectedPayment: { amountPaise: 200_00, resolution: { outcome: 'recorded' } } },
    ]);
  });

  test('gives each student the two days of Holi, and Dev his ten paused days', async () => {
    const { owner } = await runNorthMonth();

    expect(getEndDates(owner)).toEqual({
      मीरा: '2027-05-02',
      Zoya: '2027-05-02',
      Kabir: '2027-04-02',
      Dev: '2027-06-12',
      Tara: '2027-04-07',
      Isha: '2027-04-13',
    });
  });

  test("has only Ravi's seat free", async () => {
    const { view, today } = (await runNorthMonth()).owner;
    const counts = { takenCount: 5, freeCount: 1, unreservedCount: 0 };

    expect(getSeatMap(view, today).shiftCounts).toMatchObject([counts, counts]);
  });
});

describe('the south branch', () => {
  test('has books that add up', async () => {
    const { owner } = await runSouthMonth();

    // 1,300 imported + 600 + 300 + 200 from Hina's deposit + 800 from Farah's advance.
    expect(readBooks(owner)).toEqual({
      collectedPaise: 3_200_00,
      upiPaise: 0,
      expensePaise: 0,
      profitPaise: 3_200_00,
      duePaise: 800_00,
      heldPaise: 0,
      cashPaise: 1_900_00,
    });
  });

  test('expects no imported payment and no applied money in a drawer', async () => {
    const { owner } = await runSouthMonth();

    expect(listClosingRows(owner)).toEqual([
      ['2027-03-01', 0, 0, []],
      ['2027-03-02', 1_200_00, 1_200_00, []],
      ['2027-03-26', 700_00, 700_00, []],
    ]);
  });

  test('gives the owner the cancellation and the returned deposit to review', async () => {
    const { owner } = await runSouthMonth();

    expect(listFindingKinds(owner)).toEqual([['refund', 'cancellation'], ['heldReturn']]);
  });

  test('gives Hina her remaining days back, and no more', async () => {
    const { owner } = await runSouthMonth();

    expect(getEndDates(owner)).toEqual({
      Farah: '2027-04-29',
      Gopal: '2027-04-29',
      Hina: '2027-03-31',
    });
  });
});

test('Your libraries sums both branches', async () => {
  const branches = [await runNorthMonth(), await runSouthMonth()];
  const figures = branches.map(({ owner }) => readLibraryFigures(owner));

  expect(sumLibraryFigures(figures, 'monthPaise')).toEqual({
    totalPaise: 11_641_00,
    libraryCount: 2,
  });
});
