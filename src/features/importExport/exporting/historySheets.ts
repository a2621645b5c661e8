import {
  calculateInvoiceDue,
  compareInvoices,
  comparePayments,
  compareText,
  EXPENSE_CATEGORY_LABELS,
  FULL_DAY_LABEL,
  getCollectedPaise,
  getInvoiceStatus,
  INVOICE_STATUS_LABELS,
  listRejectedPayments,
  PAYMENT_MODE_LABELS,
  type LibraryView,
} from '../../../domain';
import { getPaymentModeLabel, getShiftNames, getStaffName, t } from '../../../i18n';
import {
  buildSheetContent,
  defineAmountColumn,
  defineDateColumn,
  defineNumberColumn,
  defineTextColumn,
  type SheetColumn,
} from './sheetCells';
import type { SheetContent } from './xlsx/sheetXml';

function defineStudentColumns(view: LibraryView): SheetColumn<{ studentId: string }>[] {
  return [
    defineTextColumn('Student', (row) => view.getRecord('students', row.studentId)?.name, 26),
    defineTextColumn('Mobile', (row) => view.getRecord('students', row.studentId)?.mobile),
  ];
}

export function buildMembershipsSheet(view: LibraryView): SheetContent {
  const rows = [...view.listRecords('memberships')].sort((first, second) =>
    compareText(first.startDate, second.startDate),
  );
  return buildSheetContent(rows, [
    ...defineStudentColumns(view),
    defineTextColumn('Plan', (row) => view.getRecord('plans', row.planId)?.name, 20),
    defineTextColumn('Seat', (row) => view.getRecord('seats', row.seatId)?.label, 8),
    defineTextColumn('Shift', (row) => getShiftNames(view, row.shiftIds)),
    defineDateColumn('Start date', (row) => row.startDate),
    defineDateColumn('End date', (row) => row.endDate),
    defineDateColumn('Left on', (row) => row.releasedOn),
  ]);
}

export function buildInvoicesSheet(view: LibraryView): SheetContent {
  const rows = [...view.listRecords('invoices')].sort(compareInvoices);
  return buildSheetContent(rows, [
    defineNumberColumn('Receipt no.', (row) => row.receiptNo),
    defineDateColumn('Issued on', (row) => row.issuedOn),
    ...defineStudentColumns(view),
    defineTextColumn('Plan', (row) => row.planName, 20),
    defineTextColumn('Seat', (row) => row.seatLabel, 8),
    defineTextColumn('Shift', (row) => row.shiftName ?? FULL_DAY_LABEL),
    defineDateColumn('Start date', (row) => row.startDate),
    defineDateColumn('End date', (row) => row.endDate),
    defineAmountColumn('Amount', (row) => row.amountPaise),
    defineAmountColumn('Discount', (row) => row.discountPaise),
    defineAmountColumn('Paid', (row) => row.paidPaise),
    defineAmountColumn('Due', calculateInvoiceDue),
    defineTextColumn('Status', (row) => INVOICE_STATUS_LABELS[getInvoiceStatus(row)], 10),
  ]);
}

/** The Collected column sums to the library's collections: a refund is negative, a void is 0. */
export function buildPaymentsSheet(view: LibraryView): SheetContent {
  const rows = [...view.listRecords('payments')].sort(comparePayments);
  return buildSheetContent(rows, [
    defineDateColumn('Date', (row) => row.paidOn),
    defineNumberColumn(
      'Receipt no.',
      (row) => view.getRecord('invoices', row.invoiceId)?.receiptNo,
    ),
    ...defineStudentColumns(view),
    defineTextColumn('Type', (row) => (row.kind === 'refund' ? 'Refund' : 'Payment'), 10),
    defineTextColumn('Mode', (row) => PAYMENT_MODE_LABELS[row.mode], 8),
    defineAmountColumn('Amount', (row) => row.amountPaise),
    defineAmountColumn('Collected', getCollectedPaise),
    defineTextColumn('Voided because', (row) => row.voidReason, 20),
    defineTextColumn('Recorded by', (row) => getStaffName(view.library, row.recordedBy), 20),
    defineTextColumn('Note', (row) => row.note, 40),
  ]);
}

export function buildExpensesSheet(view: LibraryView): SheetContent {
  const rows = [...view.listRecords('expenses')].sort(
    (first, second) =>
      compareText(first.date, second.date) || first.recordedAtMs - second.recordedAtMs,
  );
  return buildSheetContent(rows, [
    defineDateColumn('Date', (row) => row.date),
    defineTextColumn('Category', (row) => EXPENSE_CATEGORY_LABELS[row.category]),
    defineAmountColumn('Amount', (row) => row.amountPaise),
    defineTextColumn('Mode', (row) => PAYMENT_MODE_LABELS[row.mode], 8),
    defineTextColumn('Recorded by', (row) => getStaffName(view.library, row.recordedBy), 20),
    defineTextColumn('Note', (row) => row.note, 40),
  ]);
}

export function buildRejectedPaymentsSheet(view: LibraryView): SheetContent {
  const rows = listRejectedPayments(view).map(({ rejectedPayment, target }) => ({
    ...rejectedPayment,
    payer: target?.student ?? rejectedPayment.payer,
  }));
  return buildSheetContent(rows, [
    defineDateColumn('Date', (row) => row.paidOn),
    defineTextColumn('Student', (row) => row.payer?.name, 26),
    defineTextColumn('Type', (row) => (row.kind === 'refund' ? 'Refund' : 'Payment'), 10),
    defineTextColumn('Mode', (row) => getPaymentModeLabel(row.mode), 8),
    defineAmountColumn('Amount', (row) => row.amountPaise),
    defineAmountColumn('Recorded since', (row) => row.recordedPaise),
    defineTextColumn('Taken by', (row) => getStaffName(view.library, row.recordedBy), 20),
    defineTextColumn(
      'Outcome',
      ({ resolution }) => resolution && t(`rejectedPayments:outcome.${resolution.outcome}`),
    ),
  ]);
}
