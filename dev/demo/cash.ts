import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../functions/src/serverContext';
import {
  addDaysToDate,
  deleteRecord,
  getDayOfMonth,
  getMonthPeriod,
  getStartOfDayMs,
  type LibraryView,
  type Mutation,
} from '../../src/domain';
import {
  calculateExpectedCash,
  createClosing,
  getDrawer,
  proposeHandover,
} from '../../src/domain/closings';
import type { MonthlyBillFields } from '../../src/domain/monthlyBills';
import type { AuthUser } from '../../src/services/interfaces';
import { fetchLibraryView } from '../libraryView';
import { runMutation } from '../serverCalls';
import type { DemoLibrary } from './DemoLibrary';

/** North Hall's history records these two on their due days. */
const ROUTINE_BILLS: MonthlyBillFields[] = [
  { name: 'Hall rent', category: 'rent', amountPaise: 32_000_00, mode: 'bank', dueDay: 15 },
  { name: 'Desk staff', category: 'salary', amountPaise: 22_000_00, mode: 'bank', dueDay: 28 },
];

const OVERDUE_BILL: MonthlyBillFields = {
  name: 'Sweeper',
  category: 'salary',
  amountPaise: 2_500_00,
  mode: 'cash',
  dueDay: 1,
};

const CLOSINGS = [
  { daysAgo: 3, shortPaise: 0, note: '', isConfirmed: true },
  { daysAgo: 2, shortPaise: 0, note: '', isConfirmed: true },
  { daysAgo: 1, shortPaise: 30_00, note: 'Change given twice', isConfirmed: false },
];

const FIRST_OPENING_PAISE = 500_00;
const CLOSING_TIME_MS = 21.5 * 60 * 60 * 1000;

function listBillMutations({ today }: DemoLibrary): Mutation[] {
  return [...ROUTINE_BILLS, OVERDUE_BILL].map((bill) => {
    const isRecorded = bill !== OVERDUE_BILL && bill.dueDay <= getDayOfMonth(today);
    const firstMonth = getMonthPeriod(today, isRecorded ? 1 : 0).startDate;
    return { type: 'addMonthlyBill', input: { id: randomUUID(), firstMonth, ...bill } };
  });
}

function omitLaterEntries(view: LibraryView, instantMs: number): LibraryView {
  const deletions = (['payments', 'expenses'] as const).flatMap((collectionName) =>
    view
      .listRecords(collectionName)
      .filter(({ recordedAtMs }) => recordedAtMs > instantMs)
      .map(({ id }) => deleteRecord(collectionName, id)),
  );
  return view.withChanges(deletions);
}

/** Call it last, since a closing locks the entries that it covers. */
export async function seedCash(
  server: ServerContext,
  library: DemoLibrary,
  { owner, cashier }: Record<'owner' | 'cashier', AuthUser>,
) {
  const { libraryId, today } = library;
  for (const mutation of listBillMutations(library)) {
    await runMutation(server, owner, libraryId, mutation);
  }
  for (const { daysAgo, shortPaise, note, isConfirmed } of CLOSINGS) {
    const date = addDaysToDate(today, -daysAgo);
    const closedAtMs = getStartOfDayMs(date) + CLOSING_TIME_MS;
    const pastServer = { ...server, getNowMs: () => closedAtMs };
    const view = omitLaterEntries(await fetchLibraryView(server, libraryId), closedAtMs);
    const drawer = getDrawer(view, date, { userId: cashier.userId });
    const openingPaise = drawer.lastClosing ? drawer.openingPaise : FIRST_OPENING_PAISE;
    const expectedPaise = calculateExpectedCash({ openingPaise, ...drawer.contents });
    const countedPaise = Math.max(0, expectedPaise - shortPaise);
    const handedOverPaise = proposeHandover({ openingPaise, countedPaise });
    const count = { openingPaise, countedPaise, handedOverPaise, note };
    const closing = createClosing(randomUUID(), drawer, count);
    await runMutation(pastServer, cashier, libraryId, closing);
    if (!isConfirmed || handedOverPaise === 0) continue;
    await runMutation(pastServer, owner, libraryId, {
      type: 'confirmHandover',
      input: {
        closingId: closing.input.id,
        expectedReceivedPaise: null,
        receivedPaise: handedOverPaise,
      },
    });
  }
}
