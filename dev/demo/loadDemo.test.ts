import {
  createLibraryCollectionQuery,
  getCollectedPaise,
  getExpiringPeriod,
  getStudentStatus,
  isUnreleased,
  findLatestMembership,
} from '../../src/domain';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeServer } from '../fakes/fakeServer';
import { loadDemo } from './loadDemo';

describe.each([
  ['2027-01-10', '14:30'],
  ['2027-03-01', '00:05'],
])('North Hall, seeded on %s at %s', (today, time) => {
  const nowMs = new Date(`${today}T${time}`).getTime();
  const server = createFakeServer({ clock: createFakeClock(nowMs) });
  let libraryId;

  function listRecords(collectionName) {
    return server.database.peekDocuments(createLibraryCollectionQuery(libraryId, collectionName));
  }

  beforeAll(async () => {
    libraryId = (await loadDemo(server)).libraryIds.northHall;
  });

  test('has students in every status', () => {
    const memberships = listRecords('memberships').filter(isUnreleased);
    const statuses = listRecords('students').map((student) => {
      const latest = findLatestMembership(memberships.filter((m) => m.studentId === student.id));
      return getStudentStatus(student, latest?.endDate ?? null, getExpiringPeriod(today, 5));
    });

    expect(new Set(statuses)).toEqual(new Set(['active', 'expiring', 'expired', 'left']));
  });

  test("leaves the cashier's void and short closing for the owner to review", () => {
    const openItems = listRecords('reviewItems').filter(({ reviewedOn }) => !reviewedOn);
    const kinds = openItems.flatMap(({ findings }) => findings.map(({ kind }) => kind));

    expect(kinds).toEqual(expect.arrayContaining(['void', 'shortClosing']));
  });

  test('has payments today by two staff members', () => {
    const payments = listRecords('payments').filter((payment) => payment.paidOn === today);

    expect(new Set(payments.map((payment) => payment.recordedBy)).size).toBe(2);
  });

  test('has one loss among its five complete months', () => {
    const profitByMonth = new Map();
    function addProfit(date, amountPaise) {
      const month = date.slice(0, 7);
      profitByMonth.set(month, (profitByMonth.get(month) ?? 0) + amountPaise);
    }
    for (const payment of listRecords('payments'))
      addProfit(payment.paidOn, getCollectedPaise(payment));
    for (const expense of listRecords('expenses')) addProfit(expense.date, -expense.amountPaise);
    profitByMonth.delete(today.slice(0, 7));

    expect([...profitByMonth.values()].map(Math.sign).sort()).toEqual([-1, 1, 1, 1, 1]);
  });

  test('has no activity after the present', () => {
    expect(listRecords('mutations').filter((entry) => entry.serverTimeMs > nowMs)).toEqual([]);
  });
});
