import {
  addDaysToDate,
  calculateInvoiceDue,
  calculateInvoiceTotal,
  canReadCollection,
  compareStudentNames,
  compareText,
  countPeriodDays,
  hasSameShifts,
  isUnreleased,
  LIMITS,
  listStudentSummaries,
  STUDENT_STATUS_LABELS,
  type LibraryView,
  type LocalDate,
  type Member,
  type Membership,
  type Student,
  type StudentSummary,
} from '../../../domain';
import { getShiftNames } from '../../../i18n';
import { FIELD_LABELS } from '../../reading/columns';
import {
  buildSheetContent,
  defineAmountColumn,
  defineDateColumn,
  defineTextColumn,
  type SheetColumn,
  type SheetDefinition,
} from '../sheetCells';
import type { SheetContent } from '../xlsx/sheetXml';

/** Memberships that follow one another without a gap, on one seat and in one shift. */
interface MembershipRun {
  first: Membership;
  endDate: LocalDate;
  membershipIds: string[];
}

interface StudentRow extends MembershipRun {
  student: Student;
  statusText: string;
  feePaise: number;
  duePaise: number;
  earlierDuePaise: number;
}

function continuesRun({ first, endDate }: MembershipRun, next: Membership): boolean {
  return (
    next.seatId === first.seatId &&
    hasSameShifts(next.shiftIds, first.shiftIds) &&
    next.startDate === addDaysToDate(endDate, 1) &&
    countPeriodDays({ startDate: first.startDate, endDate: next.endDate }) <= LIMITS.membershipDays
  );
}

/** The current membership and the renewals after it. */
function listRuns(view: LibraryView, current: Membership): MembershipRun[] {
  const renewals = view
    .listStudentRecords('memberships', current.studentId)
    .filter((other) => isUnreleased(other) && other.startDate > current.endDate)
    .sort((first, second) => compareText(first.startDate, second.startDate));
  const runs: MembershipRun[] = [];
  for (const membership of [current, ...renewals]) {
    const run = runs.at(-1);
    if (run && continuesRun(run, membership)) {
      run.endDate = membership.endDate;
      run.membershipIds.push(membership.id);
    } else {
      runs.push({ first: membership, endDate: membership.endDate, membershipIds: [membership.id] });
    }
  }
  return runs;
}

/** One row, and one more for each renewal on another seat, in another shift or after a gap. */
function buildStudentRows(view: LibraryView, summary: StudentSummary): StudentRow[] {
  const { student, currentMembership } = summary;
  if (!currentMembership) return [];
  const invoices = view.listStudentRecords('invoices', student.id);
  const rows = listRuns(view, currentMembership).map((run): StudentRow => {
    const row = {
      ...run,
      student,
      statusText: 'Renewal',
      feePaise: 0,
      duePaise: 0,
      earlierDuePaise: 0,
    };
    for (const invoice of invoices) {
      if (!run.membershipIds.some((id) => id === invoice.membershipId)) continue;
      row.feePaise += calculateInvoiceTotal(invoice);
      row.duePaise += calculateInvoiceDue(invoice);
    }
    return row;
  });
  const statusText = student.isErased ? 'Erased' : STUDENT_STATUS_LABELS[summary.status];
  const earlierDuePaise = rows.reduce((paise, row) => paise - row.duePaise, summary.duePaise);
  return rows.map((row, index) => (index === 0 ? { ...row, statusText, earlierDuePaise } : row));
}

const MONEY_COLUMNS: SheetColumn<StudentRow>[] = [
  defineAmountColumn(FIELD_LABELS.fee, (row) => row.feePaise),
  defineAmountColumn(FIELD_LABELS.paid, (row) => row.feePaise - row.duePaise),
  defineAmountColumn(FIELD_LABELS.earlierDue, (row) => row.earlierDuePaise),
  defineAmountColumn(FIELD_LABELS.balance, (row) => row.duePaise + row.earlierDuePaise),
];

/** A register in the form that the import reads. */
function buildStudentsSheet(view: LibraryView, today: LocalDate, member: Member): SheetContent {
  const rows = listStudentSummaries(view, today)
    .sort(compareStudentNames)
    .flatMap((summary) => buildStudentRows(view, summary));

  function formatHours({ first }: StudentRow): string | undefined {
    const shifts = first.shiftIds.flatMap((shiftId) => view.getRecord('shifts', shiftId) ?? []);
    return shifts.map((shift) => `${shift.startTime}-${shift.endTime}`).join(' + ') || undefined;
  }

  return buildSheetContent(rows, [
    defineTextColumn(FIELD_LABELS.name, (row) => row.student.name, 26),
    defineTextColumn(FIELD_LABELS.mobile, (row) => row.student.mobile),
    defineTextColumn(FIELD_LABELS.status, (row) => row.statusText),
    defineTextColumn(
      FIELD_LABELS.seat,
      (row) => view.getRecord('seats', row.first.seatId)?.label,
      8,
    ),
    defineTextColumn(FIELD_LABELS.shift, (row) => getShiftNames(view, row.first.shiftIds)),
    defineTextColumn(FIELD_LABELS.shiftHours, formatHours),
    defineTextColumn(
      FIELD_LABELS.plan,
      (row) => view.getRecord('plans', row.first.planId)?.name,
      20,
    ),
    defineDateColumn(FIELD_LABELS.startDate, (row) => row.first.startDate),
    defineDateColumn(FIELD_LABELS.endDate, (row) => row.endDate),
    ...(canReadCollection(member, 'invoices') ? MONEY_COLUMNS : []),
    defineDateColumn(FIELD_LABELS.joinedOn, (row) => row.student.joinedOn),
    defineDateColumn(FIELD_LABELS.leftOn, (row) => row.student.leftAt),
    defineTextColumn(FIELD_LABELS.altMobile, (row) => row.student.altMobile),
    defineTextColumn(FIELD_LABELS.address, (row) => row.student.address, 40),
  ]);
}

export const STUDENTS_SHEET: SheetDefinition = {
  collectionName: 'students',
  nameKey: 'sheets:name.students',
  buildSheet: buildStudentsSheet,
};
