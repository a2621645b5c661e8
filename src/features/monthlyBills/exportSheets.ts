import { listMonthlyBills } from '../../domain/monthlyBills';
import { getPaymentModeLabel, t } from '../../i18n';
import {
  buildSheetContent,
  defineAmountColumn,
  defineNumberColumn,
  defineTextColumn,
  type SheetDefinition,
} from '../../registers/exporting/sheetCells';

export const MONTHLY_BILLS_SHEET: SheetDefinition = {
  collectionName: 'monthlyBills',
  nameKey: 'monthlyBills:title',
  buildSheet: (view) =>
    buildSheetContent(listMonthlyBills(view), [
      defineTextColumn(t('monthlyBills:form.name'), (row) => row.name, 24),
      defineTextColumn(t('sheets:category'), (row) => t(`common:expenseCategory.${row.category}`)),
      defineAmountColumn(t('sheets:amount'), (row) => row.amountPaise),
      defineTextColumn(t('sheets:mode'), (row) => getPaymentModeLabel(row.mode), 8),
      defineNumberColumn(t('monthlyBills:form.dueDay'), (row) => row.dueDay, 18),
    ]),
};
