import {
  calculateInvoiceDue,
  compareInvoices,
  formatRupees,
  getInvoiceState,
  joinDetails,
  listInvoiceLines,
  type Invoice,
  type LibraryView,
} from '../../../domain';
import { getInvoiceLineLabel, getInvoiceStateLabel, t } from '../../../i18n';
import {
  buildSheetContent,
  defineAmountColumn,
  defineDateColumn,
  defineNumberColumn,
  defineStudentColumns,
  defineTextColumn,
  type SheetDefinition,
} from '../../../registers/exporting/sheetCells';

function describeLines(invoice: Invoice): string {
  return joinDetails(
    listInvoiceLines(invoice).map(
      (line) => `${getInvoiceLineLabel(line)} ${formatRupees(line.amountPaise)}`,
    ),
  );
}

function describeState(view: LibraryView, invoice: Invoice): string {
  const payments = view
    .listStudentRecords('payments', invoice.studentId)
    .filter(({ invoiceId }) => invoiceId === invoice.id);
  return getInvoiceStateLabel(getInvoiceState(invoice, payments));
}

export const INVOICES_SHEET: SheetDefinition = {
  collectionName: 'invoices',
  nameKey: 'sheets:name.invoices',
  buildSheet(view) {
    const rows = [...view.listRecords('invoices')].sort(compareInvoices);
    return buildSheetContent(rows, [
      defineNumberColumn(t('sheets:receiptNo'), (row) => row.receiptNo),
      defineDateColumn(t('sheets:issuedOn'), (row) => row.issuedOn),
      ...defineStudentColumns(view),
      defineTextColumn(t('sheets:plan'), (row) => row.planName, 20),
      defineTextColumn(t('sheets:seat'), (row) => row.seatLabel, 8),
      defineTextColumn(t('sheets:shift'), (row) => row.shiftName ?? t('common:fullDay')),
      defineDateColumn(t('sheets:startDate'), (row) => row.startDate),
      defineDateColumn(t('sheets:endDate'), (row) => row.endDate),
      defineAmountColumn(t('sheets:amount'), (row) => row.amountPaise),
      defineAmountColumn(t('sheets:discount'), (row) => row.discountPaise),
      defineAmountColumn(t('sheets:paid'), (row) => row.paidPaise),
      defineAmountColumn(t('sheets:due'), calculateInvoiceDue),
      defineTextColumn(t('sheets:status'), (row) => describeState(view, row), 10),
      defineTextColumn(t('fees:invoiceLines'), describeLines, 40),
    ]);
  },
};
