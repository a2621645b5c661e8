import { comparePayments, getCollectedPaise, maskPaymentNote, type Payment } from '../../../domain';
import { getHeldPaise } from '../../../domain/heldMoney';
import { formatVoidReason, getPaymentModeLabel, getStaffName, t } from '../../../i18n';
import {
  buildSheetContent,
  defineAmountColumn,
  defineDateColumn,
  defineNumberColumn,
  defineOptionalAmountColumn,
  defineStudentColumns,
  defineTextColumn,
  type SheetDefinition,
} from '../../../registers/exporting/sheetCells';

function getNoteText({ note, isImported }: Payment): string {
  return note || (isImported ? t('importExport:paymentNote') : '');
}

/** The Collected column sums to the library's collections: a refund is negative, a void is 0. */
export const PAYMENTS_SHEET: SheetDefinition = {
  collectionName: 'payments',
  nameKey: 'sheets:name.payments',
  buildSheet(view) {
    const rows = [...view.listRecords('payments')].sort(comparePayments);
    return buildSheetContent(rows, [
      defineDateColumn(t('sheets:date'), (row) => row.paidOn),
      defineNumberColumn(
        t('sheets:receiptNo'),
        (row) => view.getRecord('invoices', row.invoiceId)?.receiptNo,
      ),
      ...defineStudentColumns(view),
      defineTextColumn(
        t('sheets:type'),
        (row) =>
          row.heldAs ? t(`fees:held.${row.kind}.${row.heldAs}`) : t(`sheets:kind.${row.kind}`),
        16,
      ),
      defineTextColumn(t('sheets:mode'), (row) => getPaymentModeLabel(row.mode), 13),
      defineAmountColumn(t('sheets:amount'), (row) => row.amountPaise),
      defineAmountColumn(t('sheets:collected'), getCollectedPaise),
      defineOptionalAmountColumn(
        t('heldMoney:report.heldChange'),
        (row) => getHeldPaise(row) || null,
      ),
      defineTextColumn(
        t('sheets:voidReason'),
        (row) => row.voidReason && formatVoidReason(row.voidReason),
        20,
      ),
      defineTextColumn(
        t('sheets:recordedBy'),
        (row) => getStaffName(view.library, row.recordedBy),
        20,
      ),
      { ...defineTextColumn(t('sheets:note'), getNoteText, 40), maskText: maskPaymentNote },
    ]);
  },
};
