import { listRejectedPayments } from '../../domain/rejectedPayments';
import { getPaymentModeLabel, getStaffName, t } from '../../i18n';
import {
  buildSheetContent,
  defineAmountColumn,
  defineDateColumn,
  defineTextColumn,
  type SheetDefinition,
} from '../../registers/exporting/sheetCells';

export const REJECTED_PAYMENTS_SHEET: SheetDefinition = {
  collectionName: 'rejectedPayments',
  nameKey: 'sheets:name.rejectedPayments',
  buildSheet(view) {
    const rows = listRejectedPayments(view).map(({ rejectedPayment, target }) => ({
      ...rejectedPayment,
      payer: target?.student ?? rejectedPayment.payer,
    }));
    return buildSheetContent(rows, [
      defineDateColumn(t('sheets:date'), (row) => row.paidOn),
      defineTextColumn(t('sheets:student'), (row) => row.payer?.name, 26),
      defineTextColumn(t('sheets:type'), (row) => t(`sheets:kind.${row.kind}`), 10),
      defineTextColumn(t('sheets:mode'), (row) => getPaymentModeLabel(row.mode), 8),
      defineAmountColumn(t('sheets:amount'), (row) => row.amountPaise),
      defineAmountColumn(t('sheets:recordedSince'), (row) => row.recordedPaise),
      defineTextColumn(
        t('sheets:takenBy'),
        (row) => getStaffName(view.library, row.recordedBy),
        20,
      ),
      defineTextColumn(
        t('sheets:outcome'),
        ({ resolution }) => resolution && t(`rejectedPayments:outcome.${resolution.outcome}`),
      ),
    ]);
  },
};
