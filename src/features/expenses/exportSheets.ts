import { compareText, type Expense, type LibraryView } from '../../domain';
import { getPaymentModeLabel, getStaffName, t } from '../../i18n';
import {
  buildSheetContent,
  defineAmountColumn,
  defineDateColumn,
  defineTextColumn,
  type SheetColumn,
  type SheetDefinition,
} from '../../registers/exporting/sheetCells';

function compareExpenses(first: Expense, second: Expense): number {
  return compareText(first.date, second.date) || first.recordedAtMs - second.recordedAtMs;
}

function defineExpenseColumns({ library }: LibraryView): SheetColumn<Expense>[] {
  return [
    defineDateColumn(t('sheets:date'), (row) => row.date),
    defineTextColumn(t('sheets:category'), (row) => t(`common:expenseCategory.${row.category}`)),
    defineAmountColumn(t('sheets:amount'), (row) => row.amountPaise),
    defineTextColumn(t('sheets:mode'), (row) => getPaymentModeLabel(row.mode), 8),
    defineTextColumn(t('sheets:recordedBy'), (row) => getStaffName(library, row.recordedBy), 20),
    defineTextColumn(t('sheets:note'), (row) => row.note, 40),
  ];
}

export const EXPENSES_SHEET: SheetDefinition = {
  collectionName: 'expenses',
  nameKey: 'sheets:name.expenses',
  buildSheet: (view) =>
    buildSheetContent(
      [...view.listRecords('expenses')].sort(compareExpenses),
      defineExpenseColumns(view),
    ),
};

export const DELETED_EXPENSES_SHEET: SheetDefinition = {
  collectionName: 'deletedExpenses',
  nameKey: 'expenses:sheet.deleted',
  buildSheet: (view) =>
    buildSheetContent([...view.listRecords('deletedExpenses')].sort(compareExpenses), [
      ...defineExpenseColumns(view),
      defineDateColumn(t('expenses:sheet.deletedOn'), (row) => row.deleted.date),
      defineTextColumn(
        t('expenses:sheet.deletedBy'),
        (row) => getStaffName(view.library, row.deleted.userId),
        20,
      ),
    ]),
};
