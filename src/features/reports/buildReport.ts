import {
  ALL_DATES,
  createPaymentRow,
  EXPENSE_CATEGORY_LABELS,
  formatInteger,
  formatMobile,
  formatRupees,
  getCollectionReport,
  getExpenseList,
  getStudentReport,
  joinDetails,
  normalizeSpaces,
  PAYMENT_MODE_LABELS,
  STUDENT_STATUS_LABELS,
  STUDENT_STATUSES,
  type Expense,
  type Library,
  type LibraryView,
  type LocalDate,
  type Payment,
  type Period,
  type StudentSummary,
} from '../../domain';
import {
  formatFullDate,
  formatPaymentAmount,
  formatPaymentMode,
  formatReceiptNumber,
  getStaffName,
  listCategoryBreakdown,
  listModeBreakdown,
  type LabelledAmount,
} from '../../i18n';
import type { LabelledValue } from '../documents/documentHtml';
import type { Report, ReportColumn, ReportKind, ReportRow } from './report';

export interface ReportRequest {
  kind: ReportKind;
  /** `null` is all dates. */
  period: Period | null;
  /** Without it, the student list has no amounts. */
  canReadDues: boolean;
}

function formatBreakdown(items: readonly LabelledAmount[]): LabelledValue[] {
  return items.map(({ label, amountPaise }) => ({ label, value: formatRupees(amountPaise) }));
}

function createEntryCountFigure(entryCount: number): LabelledValue {
  return { label: entryCount === 1 ? 'Entry' : 'Entries', value: formatInteger(entryCount) };
}

const STUDENT_COLUMNS: ReportColumn[] = [
  { title: 'Name', widthWeight: 24 },
  { title: 'Mobile', widthWeight: 13, format: 'nowrap' },
  { title: 'Seat', widthWeight: 7 },
  { title: 'Plan', widthWeight: 20 },
  { title: 'End date', widthWeight: 13, format: 'nowrap' },
  { title: 'Status', widthWeight: 13, format: 'nowrap' },
];

const DUE_COLUMN: ReportColumn = { title: 'Due', widthWeight: 14, format: 'number' };

function formatStudentRow(summary: StudentSummary, canReadDues: boolean): ReportRow {
  const { student, planName, latestMembership, duePaise } = summary;
  const hasLeft = summary.status === 'left';
  const seatLabel = hasLeft ? '' : summary.seatLabel;
  const statusText = STUDENT_STATUS_LABELS[summary.status];
  const endDateText = latestMembership && !hasLeft ? formatFullDate(latestMembership.endDate) : '';
  const mobileText = student.isErased ? '' : formatMobile(student.mobile);
  const cells = [student.name, mobileText, seatLabel, planName, endDateText, statusText];
  return {
    cells: canReadDues ? [...cells, formatRupees(duePaise)] : cells,
    title: student.name,
    subtitle: joinDetails([seatLabel, statusText, endDateText && `till ${endDateText}`]),
    amountText: canReadDues && duePaise > 0 ? `${formatRupees(duePaise)} due` : null,
  };
}

function buildStudentReport(
  view: LibraryView,
  today: LocalDate,
  { period, canReadDues }: ReportRequest,
): Report {
  const { summaries, countsByStatus, totalDuePaise } = getStudentReport(
    view,
    today,
    period ?? ALL_DATES,
  );
  const countFigure = {
    label: summaries.length === 1 ? 'Student' : 'Students',
    value: formatInteger(summaries.length),
  };
  const dueFigure = { label: 'Total due', value: formatRupees(totalDuePaise) };
  const scopeText = period
    ? 'Students who joined or had a membership in this period'
    : 'All students';
  return {
    title: 'Student list',
    figures: canReadDues ? [countFigure, dueFigure] : [countFigure],
    breakdown: STUDENT_STATUSES.map((status) => ({
      label: STUDENT_STATUS_LABELS[status],
      value: formatInteger(countsByStatus[status]),
    })),
    columns: canReadDues ? [...STUDENT_COLUMNS, DUE_COLUMN] : STUDENT_COLUMNS,
    rowFormatters: summaries.map((summary) => () => formatStudentRow(summary, canReadDues)),
    totalCells: canReadDues ? ['Total', '', '', '', '', '', dueFigure.value] : null,
    note: `${scopeText}, with their details as of today.`,
  };
}

const COLLECTION_COLUMNS: ReportColumn[] = [
  { title: 'Date', widthWeight: 14, format: 'nowrap' },
  { title: 'Receipt', widthWeight: 10, format: 'nowrap' },
  { title: 'Student', widthWeight: 26 },
  { title: 'Mode', widthWeight: 15 },
  { title: 'Recorded by', widthWeight: 19 },
  { title: 'Amount', widthWeight: 16, format: 'number' },
];

function formatCollectionRow(view: LibraryView, payment: Payment): ReportRow {
  const { studentName, receiptNo } = createPaymentRow(view, payment);
  const isVoided = payment.voidReason !== null;
  const dateText = formatFullDate(payment.paidOn);
  const modeText = `${formatPaymentMode(payment)}${isVoided ? ' (voided)' : ''}`;
  const staffName = getStaffName(view.library, payment.recordedBy);
  const amountText = formatPaymentAmount(payment);
  return {
    cells: [dateText, String(receiptNo ?? 'Pending'), studentName, modeText, staffName, amountText],
    appearance: isVoided ? 'voided' : undefined,
    title: studentName,
    subtitle: joinDetails([dateText, modeText, formatReceiptNumber({ receiptNo })]),
    amountText,
  };
}

function buildCollectionReport(
  view: LibraryView,
  today: LocalDate,
  { period }: ReportRequest,
): Report {
  const { payments, collections } = getCollectionReport(view, today, period ?? ALL_DATES);
  const totalText = formatRupees(collections.totalPaise);
  return {
    title: 'Fee collection',
    figures: [{ label: 'Collected', value: totalText }, createEntryCountFigure(payments.length)],
    breakdown: formatBreakdown(listModeBreakdown(collections)),
    columns: COLLECTION_COLUMNS,
    rowFormatters: payments.map((payment) => () => formatCollectionRow(view, payment)),
    totalCells: ['Total', '', '', '', '', totalText],
    note: 'Refunds are subtracted. Voided entries are struck through and not counted.',
  };
}

const EXPENSE_COLUMNS: ReportColumn[] = [
  { title: 'Date', widthWeight: 14, format: 'nowrap' },
  { title: 'Category', widthWeight: 14, format: 'nowrap' },
  { title: 'Note', widthWeight: 29 },
  { title: 'Mode', widthWeight: 8, format: 'nowrap' },
  { title: 'Recorded by', widthWeight: 19 },
  { title: 'Amount', widthWeight: 16, format: 'number' },
];

function formatExpenseRow(library: Library, expense: Expense): ReportRow {
  const dateText = formatFullDate(expense.date);
  const categoryText = EXPENSE_CATEGORY_LABELS[expense.category];
  const note = normalizeSpaces(expense.note);
  const modeText = PAYMENT_MODE_LABELS[expense.mode];
  const staffName = getStaffName(library, expense.recordedBy);
  const amountText = formatRupees(expense.amountPaise);
  return {
    cells: [dateText, categoryText, note, modeText, staffName, amountText],
    title: categoryText,
    subtitle: joinDetails([dateText, modeText, note]),
    amountText,
  };
}

function buildExpenseReport(
  view: LibraryView,
  today: LocalDate,
  { period }: ReportRequest,
): Report {
  const { library } = view;
  const { expenses, totals } = getExpenseList(view, today, period ?? ALL_DATES);
  const totalText = formatRupees(totals.totalPaise);
  return {
    title: 'Expenses',
    figures: [{ label: 'Spent', value: totalText }, createEntryCountFigure(expenses.length)],
    breakdown: formatBreakdown(listCategoryBreakdown(totals)),
    columns: EXPENSE_COLUMNS,
    rowFormatters: expenses.map((expense) => () => formatExpenseRow(library, expense)).reverse(),
    totalCells: ['Total', '', '', '', '', totalText],
    note: 'Expenses in every payment mode, oldest first.',
  };
}

const REPORT_BUILDERS = {
  students: buildStudentReport,
  fees: buildCollectionReport,
  expenses: buildExpenseReport,
};

export function buildReport(view: LibraryView, today: LocalDate, request: ReportRequest): Report {
  return REPORT_BUILDERS[request.kind](view, today, request);
}
