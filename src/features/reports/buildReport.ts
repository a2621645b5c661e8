import {
  ALL_DATES,
  createPaymentRow,
  formatInteger,
  formatMobile,
  formatRupees,
  getCollectionReport,
  getExpenseList,
  getStudentReport,
  joinDetails,
  normalizeSpaces,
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
  getOtherStudentName,
  getStaffName,
  getStudentName,
  listCategoryBreakdown,
  listModeBreakdown,
  t,
  type LabelledAmount,
  type PlainKey,
} from '../../i18n';
import type { LabelledValue } from '../../shared/documents/documentHtml';
import { buildAttendanceReport } from './attendanceReport';
import type { Report, ReportColumn, ReportKind, ReportRow } from './report';

export interface ReportRequest {
  kind: ReportKind;
  /** `null` is all dates. */
  period: Period | null;
  /** Without it, the student list has no amounts. */
  canReadDues: boolean;
}

type ColumnDefinition = Omit<ReportColumn, 'title'> & { titleKey: PlainKey };

function translateColumns(definitions: readonly ColumnDefinition[]): ReportColumn[] {
  return definitions.map(({ titleKey, ...column }) => ({ ...column, title: t(titleKey) }));
}

/** The amount is in the last column. */
function listTotalCells(columnCount: number, totalText: string): string[] {
  return [t('reports:total'), ...Array<string>(columnCount - 2).fill(''), totalText];
}

function formatBreakdown(items: readonly LabelledAmount[]): LabelledValue[] {
  return items.map(({ label, amountPaise }) => ({ label, value: formatRupees(amountPaise) }));
}

function createEntryCountFigure(entryCount: number): LabelledValue {
  return { label: t('reports:entries', { count: entryCount }), value: formatInteger(entryCount) };
}

const STUDENT_COLUMNS: ColumnDefinition[] = [
  { titleKey: 'reports:column.name', widthWeight: 23 },
  { titleKey: 'reports:column.mobile', widthWeight: 12.5, format: 'nowrap' },
  { titleKey: 'reports:column.seat', widthWeight: 7 },
  { titleKey: 'reports:column.shift', widthWeight: 10.5 },
  { titleKey: 'reports:column.plan', widthWeight: 15 },
  { titleKey: 'reports:column.endDate', widthWeight: 12, format: 'nowrap' },
  { titleKey: 'reports:column.status', widthWeight: 12.5, format: 'nowrap' },
];

const DUE_COLUMN: ColumnDefinition = {
  titleKey: 'reports:column.due',
  widthWeight: 12,
  format: 'number',
};

function formatStudentRow(summary: StudentSummary, canReadDues: boolean): ReportRow {
  const { student, planName, latestMembership, duePaise } = summary;
  const name = getStudentName(student);
  const hasLeft = summary.status === 'left';
  const seatLabel = hasLeft ? '' : summary.seatLabel;
  const shiftName = hasLeft || !latestMembership ? '' : summary.shiftName || t('common:fullDay');
  const statusText = t(`common:studentStatus.${summary.status}`);
  const endDateText = latestMembership && !hasLeft ? formatFullDate(latestMembership.endDate) : '';
  const mobileText = student.isErased ? '' : formatMobile(student.mobile);
  const cells = [name, mobileText, seatLabel, shiftName, planName, endDateText, statusText];
  return {
    cells: canReadDues ? [...cells, formatRupees(duePaise)] : cells,
    title: name,
    subtitle: joinDetails([
      seatLabel,
      !hasLeft && summary.shiftName,
      statusText,
      endDateText && t('reports:students.till', { date: endDateText }),
    ]),
    amountText:
      canReadDues && duePaise > 0
        ? t('reports:students.due', { amount: formatRupees(duePaise) })
        : null,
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
    label: t('reports:students', { count: summaries.length }),
    value: formatInteger(summaries.length),
  };
  const dueFigure = { label: t('reports:students.totalDue'), value: formatRupees(totalDuePaise) };
  return {
    title: t('reports:students.title'),
    figures: canReadDues ? [countFigure, dueFigure] : [countFigure],
    breakdown: STUDENT_STATUSES.map((status) => ({
      label: t(`common:studentStatus.${status}`),
      value: formatInteger(countsByStatus[status]),
    })),
    columns: translateColumns(canReadDues ? [...STUDENT_COLUMNS, DUE_COLUMN] : STUDENT_COLUMNS),
    rowFormatters: summaries.map((summary) => () => formatStudentRow(summary, canReadDues)),
    totalCells: canReadDues ? listTotalCells(STUDENT_COLUMNS.length + 1, dueFigure.value) : null,
    note: t(period ? 'reports:students.periodNote' : 'reports:students.allNote'),
  };
}

const COLLECTION_COLUMNS: ColumnDefinition[] = [
  { titleKey: 'reports:column.date', widthWeight: 14, format: 'nowrap' },
  { titleKey: 'reports:column.receipt', widthWeight: 10, format: 'nowrap' },
  { titleKey: 'reports:column.student', widthWeight: 26 },
  { titleKey: 'reports:column.mode', widthWeight: 15 },
  { titleKey: 'reports:column.recordedBy', widthWeight: 19 },
  { titleKey: 'reports:column.amount', widthWeight: 16, format: 'number' },
];

function formatCollectionRow(view: LibraryView, payment: Payment): ReportRow {
  const { receiptNo } = createPaymentRow(view, payment);
  const studentName = getOtherStudentName(view, payment.studentId);
  const mode = formatPaymentMode(payment);
  const isVoided = payment.voidReason !== null;
  const dateText = formatFullDate(payment.paidOn);
  const modeText = isVoided ? t('reports:fees.voidedMode', { mode }) : mode;
  const staffName = getStaffName(view.library, payment.recordedBy);
  const amountText = formatPaymentAmount(payment);
  return {
    cells: [
      dateText,
      String(receiptNo ?? t('reports:fees.pendingNumber')),
      studentName,
      modeText,
      staffName,
      amountText,
    ],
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
  const { payments, collections, heldChangePaise } = getCollectionReport(
    view,
    today,
    period ?? ALL_DATES,
  );
  const totalText = formatRupees(collections.totalPaise);
  return {
    title: t('reports:tab.fees'),
    figures: [
      { label: t('reports:fees.collected'), value: totalText },
      createEntryCountFigure(payments.length),
      ...(heldChangePaise === 0
        ? []
        : [{ label: t('heldMoney:report.heldChange'), value: formatRupees(heldChangePaise) }]),
    ],
    breakdown: formatBreakdown(listModeBreakdown(collections)),
    columns: translateColumns(COLLECTION_COLUMNS),
    rowFormatters: payments.map((payment) => () => formatCollectionRow(view, payment)),
    totalCells: listTotalCells(COLLECTION_COLUMNS.length, totalText),
    note: t('reports:fees.note'),
  };
}

const EXPENSE_COLUMNS: ColumnDefinition[] = [
  { titleKey: 'reports:column.date', widthWeight: 14, format: 'nowrap' },
  { titleKey: 'reports:column.category', widthWeight: 14, format: 'nowrap' },
  { titleKey: 'reports:column.note', widthWeight: 29 },
  { titleKey: 'reports:column.mode', widthWeight: 8, format: 'nowrap' },
  { titleKey: 'reports:column.recordedBy', widthWeight: 19 },
  { titleKey: 'reports:column.amount', widthWeight: 16, format: 'number' },
];

function formatExpenseRow(library: Library, expense: Expense): ReportRow {
  const dateText = formatFullDate(expense.date);
  const categoryText = t(`common:expenseCategory.${expense.category}`);
  const note = normalizeSpaces(expense.note);
  const modeText = t(`common:paymentMode.${expense.mode}`);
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
    title: t('reports:tab.expenses'),
    figures: [
      { label: t('reports:expenses.spent'), value: totalText },
      createEntryCountFigure(expenses.length),
    ],
    breakdown: formatBreakdown(listCategoryBreakdown(totals)),
    columns: translateColumns(EXPENSE_COLUMNS),
    rowFormatters: expenses.map((expense) => () => formatExpenseRow(library, expense)).reverse(),
    totalCells: listTotalCells(EXPENSE_COLUMNS.length, totalText),
    note: t('reports:expenses.note'),
  };
}

const REPORT_BUILDERS = {
  students: buildStudentReport,
  fees: buildCollectionReport,
  expenses: buildExpenseReport,
  attendance: buildAttendanceReport,
};

export function buildReport(view: LibraryView, today: LocalDate, request: ReportRequest): Report {
  return REPORT_BUILDERS[request.kind](view, today, request);
}
