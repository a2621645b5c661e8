import {
  addDaysToDate,
  countPeriodDays,
  EMPTY_FEE_FILTER,
  getCashSummary,
  getCollectedPaise,
  getCollectionReport,
  getExpenseList,
  getFeeHistory,
  getHomeFigures,
  getLibraryFigures,
  getProfitOverview,
  getReceipt,
  getStudentReport,
  getTodayCollections,
} from '../../../src/domain';
import { getHeldOverview, sumHeldBalances } from '../../../src/domain/heldMoney';
import { EXPENSES_SHEET } from '../../../src/features/expenses/exportSheets';
import { INVOICES_SHEET } from '../../../src/features/fees/exportSheets/invoices';
import { PAYMENTS_SHEET } from '../../../src/features/fees/exportSheets/payments';
import { t } from '../../../src/i18n';
import type { SheetDefinition } from '../../../src/registers/exporting/sheetCells';
import { buildMember } from '../../support/mutationBuilders';
import type { Desk } from './Desk';
import { MARCH } from './Month';

const DATES = Array.from({ length: countPeriodDays(MARCH) }, (_, index) =>
  addDaysToDate(MARCH.startDate, index),
);

function sumBy<Item>(items: readonly Item[], getPaise: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getPaise(item), 0);
}

/** In paise. */
function sumExportedColumn({ view, today }: Desk, sheet: SheetDefinition, heading: string) {
  const { columns, rowCount, readRows } = sheet.buildSheet(view, today, buildMember());
  const index = columns.findIndex((column) => column.heading === heading);
  return sumBy(readRows(0, rowCount), (row) => Math.round(Number(row[index]) * 100));
}

/** The one amount that all sources state, or else the amount of each. */
function reconcileAmounts(paiseBySource: Record<string, number>) {
  const [firstPaise, ...others] = Object.values(paiseBySource);
  return others.every((paise) => paise === firstPaise) ? firstPaise : paiseBySource;
}

export function readLibraryFigures({ view, today }: Desk) {
  return getLibraryFigures(view, today, { member: buildMember(), syncedOn: today });
}

/** The month's figures, each from every screen and document that shows it. */
export function readBooks(desk: Desk) {
  const { view, today } = desk;
  const home = getHomeFigures(view, today);
  const profit = getProfitOverview(view, today, MARCH);
  const report = getCollectionReport(view, today, MARCH);
  const feeHistory = getFeeHistory(view, today, { ...EMPTY_FEE_FILTER, period: MARCH });
  const cashDays = DATES.map((date) => getCashSummary(view, today, date));
  const receiptEntries = view
    .listRecords('invoices')
    .flatMap(({ id }) => getReceipt(view, today, id).entries);

  return {
    collectedPaise: reconcileAmounts({
      home: home.month.collections.totalPaise,
      today: sumBy(DATES, (date) => getTodayCollections(view, date, null).totalPaise),
      feeHistory: feeHistory.totalPaidPaise,
      dailyCash: sumBy(cashDays, (day) => day.collectedPaise),
      netProfit: profit.collections.totalPaise,
      yourLibraries: readLibraryFigures(desk).monthPaise,
      report: report.collections.totalPaise,
      receipts: sumBy(receiptEntries, ({ payment }) => getCollectedPaise(payment)),
      paymentsSheet: sumExportedColumn(desk, PAYMENTS_SHEET, t('sheets:collected')),
      invoicesSheet: sumExportedColumn(desk, INVOICES_SHEET, t('sheets:paid')),
    }),
    upiPaise: reconcileAmounts({
      feeHistory: getFeeHistory(view, today, { ...EMPTY_FEE_FILTER, mode: 'upi' }).totalPaidPaise,
      netProfit: profit.collections.paiseByMode.upi,
      report: report.collections.paiseByMode.upi,
    }),
    expensePaise: reconcileAmounts({
      home: home.month.expenses.totalPaise,
      expenses: getExpenseList(view, today, MARCH).totals.totalPaise,
      netProfit: profit.expenses.totalPaise,
      expensesSheet: sumExportedColumn(desk, EXPENSES_SHEET, t('sheets:amount')),
    }),
    profitPaise: reconcileAmounts({
      home: home.month.netProfitPaise,
      netProfit: profit.netProfitPaise,
    }),
    duePaise: reconcileAmounts({
      home: home.roster.totalDuePaise,
      feeHistory: feeHistory.totalDuePaise,
      yourLibraries: readLibraryFigures(desk).duePaise,
      report: getStudentReport(view, today, MARCH).totalDuePaise,
      invoicesSheet: sumExportedColumn(desk, INVOICES_SHEET, t('sheets:due')),
    }),
    heldPaise: reconcileAmounts({
      depositsHeld: sumHeldBalances(getHeldOverview(view).totals),
      report: report.heldChangePaise,
      paymentsSheet: sumExportedColumn(desk, PAYMENTS_SHEET, t('heldMoney:report.heldChange')),
    }),
    cashPaise: sumBy(cashDays, (day) => day.cashBalancePaise),
  };
}
