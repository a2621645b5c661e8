import { compareText } from '../../../domain';
import { getPaymentModeLabel, getStaffName, t } from '../../../i18n';
import {
  buildSheetContent,
  defineAmountColumn,
  defineDateColumn,
  defineTextColumn,
  type SheetDefinition,
} from '../sheetCells';

export const EXPENSES_SHEET: SheetDefinition = {
  collectionName: 'expenses',
  nameKey: 'sheets:name.expenses',
  buildSheet(view) {
    const rows = [...view.listRecords('expenses')].sort(
      (first, second) =>
        compareText(first.date, second.date) || first.recordedAtMs - second.recordedAtMs,
    );
    return buildSheetContent(rows, [
      defineDateColumn(t('sheets:date'), (row) => row.date),
      defineTextColumn(t('sheets:category'), (row) => t(`common:expenseCategory.${row.category}`)),
      defineAmountColumn(t('sheets:amount'), (row) => row.amountPaise),
      defineTextColumn(t('sheets:mode'), (row) => getPaymentModeLabel(row.mode), 8),
      defineTextColumn(
        t('sheets:recordedBy'),
        (row) => getStaffName(view.library, row.recordedBy),
        20,
      ),
      defineTextColumn(t('sheets:note'), (row) => row.note, 40),
    ]);
  },
};
