import fc from 'fast-check';

import { copyView } from '../../../test/support/copyView';
import { asCashier, closeDrawer } from '../../../test/support/drawerActions';
import {
  buildDeparture,
  buildPayment,
  createLibraryFixture,
  type LibraryFixture,
} from '../../../test/support/libraryFixture';
import { buildEnquiry } from '../../../test/support/mutations/enquiryMutations';
import {
  applyOperation,
  createOperationsArbitrary,
  MONEY_OPERATION_TYPES,
  SEAT_OPERATION_TYPES,
} from '../../../test/support/randomOperations';
import { EMPTY_FEE_FILTER, getFeeHistory } from '../billing/history/feeHistory';
import { getDrawer } from '../closings';
import { addDaysToDate, getMonthPeriod } from '../common/dates';
import { searchEnquiries } from '../enquiries';
import { getCashSummary } from '../finance/cashSummary';
import { getPlanningFigures } from '../finance/planning';
import { getProfitOverview } from '../finance/profitOverview';
import { listSeatRows } from '../seats/map/seatRows';
import type { LibraryView } from './LibraryView';
import { archiveLedgers } from './viewLoading';

/** With these counts, the open ledgers and the seats each fill more than one group. */
const OPEN_STUDENT_COUNT = 66;
const LEFT_STUDENT_COUNT = 6;

async function createGroupedLibrary(): Promise<LibraryFixture> {
  const library = await createLibraryFixture({ seatCount: OPEN_STUDENT_COUNT + 3 });
  const { morningId } = await library.addShiftPlan();
  for (let index = 1; index <= LEFT_STUDENT_COUNT; index += 1) {
    const { studentId } = await library.admitStudent({ name: `Left ${index}`, paidPaise: 800_00 });
    await library.acceptMutation(buildDeparture(studentId));
  }
  library.today = addDaysToDate(getMonthPeriod(library.today, 2).startDate, -5);
  for (let index = 1; index <= OPEN_STUDENT_COUNT; index += 1) {
    const admission = { name: `Open ${index}`, seatLabel: `S${index}`, paidPaise: 300_00 };
    await library.admitStudent(admission, asCashier);
  }
  await library.acceptMutation(buildEnquiry());
  await library.acceptMutation(buildEnquiry({ mobile: '9811100002', shiftIds: [morningId] }));
  await closeDrawer(library);
  library.view = archiveLedgers(library.view, library.today);
  return library;
}

function runQueries(view: LibraryView, today: string) {
  const month = getMonthPeriod(today);
  const quarter = { ...month, startDate: getMonthPeriod(today, -3).startDate };
  const filters = [{}, { status: 'open' }, { status: 'paid' }, { mode: 'cash', period: month }];
  const { seatMap, ...planning } = getPlanningFigures(view, today, quarter);
  return {
    planning,
    feeHistories: filters.map((filter) => {
      const { listSummaries, ...totals } = getFeeHistory(view, today, {
        ...EMPTY_FEE_FILTER,
        ...filter,
      });
      return { ...totals, invoices: listSummaries(60).map(({ invoice }) => invoice) };
    }),
    profits: [month, quarter].map((period) => getProfitOverview(view, today, period)),
    cash: getCashSummary(view, today, today),
    drawers: ['manager', view.library.ownerId].map(
      (userId) => getDrawer(view, today, { userId }).contents.cashByKind,
    ),
    enquiries: searchEnquiries(view, today, ''),
    seatRows: listSeatRows(view, today, null),
  };
}

/** Random operations choose among the newest records, so this changes a ledger of the first group. */
function payEarlierInvoice(library: LibraryFixture, index: number) {
  const { id, studentId } = library.view.listRecords('invoices')[index];
  const payment = { invoiceId: id, studentId, amountPaise: 1_00, paidOn: library.today };
  return library.applyMutation(buildPayment(payment), asCashier);
}

test('selectors that are memoised by group equal fresh ones after saves and changes of date', async () => {
  const types = [...SEAT_OPERATION_TYPES, ...MONEY_OPERATION_TYPES];
  const property = fc.asyncProperty(createOperationsArbitrary(types), async (operations) => {
    const library = await createGroupedLibrary();
    expect(library.view.listLedgerGroups()).toHaveLength(3);
    for (const [index, operation] of operations.slice(0, 25).entries()) {
      await applyOperation(library, operation);
      if (index % 3 === 0) await payEarlierInvoice(library, index);
      const { view, today } = library;
      expect(runQueries(view, today)).toEqual(runQueries(copyView(view), today));
    }
  });
  await fc.assert(property, { seed: 20270111, numRuns: 4, endOnFailure: true });
});
