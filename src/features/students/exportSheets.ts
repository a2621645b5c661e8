import {
  addDaysToDate,
  calculateInvoiceDue,
  calculateInvoiceTotal,
  canReadCollection,
  compareStartDates,
  compareStudentNames,
  countPeriodDays,
  findAgreedPricePaise,
  findLatestMembership,
  getPlanPricePaise,
  hasSameShifts,
  isUnreleased,
  LIMITS,
  listStudentSummaries,
  type LibraryView,
  type LocalDate,
  type Membership,
  type Student,
  type StudentSummary,
} from '../../domain';
import { getHeldBalances, type HeldBalances } from '../../domain/heldMoney';
import { findStudentLocker, type Locker } from '../../domain/lockers';
import { formatDuration, getSeatLabel, getShiftNames, getStudentName, t } from '../../i18n';
import { formatPauses } from '../../registers/exporting/pauseText';
import {
  buildSheetContent,
  defineAmountColumn,
  defineDateColumn,
  defineOptionalAmountColumn,
  defineTextColumn,
  type SheetColumn,
  type SheetDefinition,
} from '../../registers/exporting/sheetCells';
import { getFieldLabel } from '../../registers/problemText';

/** Memberships that follow one another without a gap, with one plan, seat and shifts. */
interface MembershipRun {
  first: Membership;
  endDate: LocalDate;
  memberships: Membership[];
}

interface StudentRow extends MembershipRun {
  student: Student;
  statusText: string;
  feePaise: number;
  duePaise: number;
  /** These three are in a student's first row only. */
  earlierDuePaise: number;
  held?: HeldBalances;
  locker?: Locker | null;
}

function continuesRun({ first, endDate }: MembershipRun, next: Membership): boolean {
  return (
    next.planId === first.planId &&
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
    .sort(compareStartDates);
  const runs: MembershipRun[] = [];
  for (const membership of [current, ...renewals]) {
    const run = runs.at(-1);
    if (run && continuesRun(run, membership)) {
      run.endDate = membership.endDate;
      run.memberships.push(membership);
    } else {
      runs.push({ first: membership, endDate: membership.endDate, memberships: [membership] });
    }
  }
  return runs;
}

function findCancelledMembership(view: LibraryView, studentId: string): Membership | null {
  const memberships = view.listStudentRecords('memberships', studentId);
  return findLatestMembership(memberships.filter(({ cancelledOn }) => cancelledOn));
}

/** An import reads Cancelled as left, so a cancelled membership takes no seat in another library. */
function getStatusText({ student, status, currentMembership }: StudentSummary): string {
  if (student.isErased) return t('registers:status.erased');
  if (!currentMembership && status !== 'left') return t('registers:status.cancelled');
  return t(`common:studentStatus.${status}`);
}

/** One row, and one more for each renewal with another plan, seat or shift, or after a gap. */
function buildStudentRows(view: LibraryView, summary: StudentSummary): StudentRow[] {
  const { student } = summary;
  const membership = summary.currentMembership ?? findCancelledMembership(view, student.id);
  if (!membership) return [];
  const invoices = view.listStudentRecords('invoices', student.id);
  const rows = listRuns(view, membership).map((run): StudentRow => {
    const row = {
      ...run,
      student,
      statusText: t('registers:status.renewal'),
      feePaise: 0,
      duePaise: 0,
      earlierDuePaise: 0,
    };
    for (const invoice of invoices) {
      if (!run.memberships.some(({ id }) => id === invoice.membershipId)) continue;
      row.feePaise += calculateInvoiceTotal(invoice);
      row.duePaise += calculateInvoiceDue(invoice);
    }
    return row;
  });
  const earlierDuePaise = rows.reduce((paise, row) => paise - row.duePaise, summary.duePaise);
  const held = getHeldBalances(view.listStudentRecords('payments', student.id));
  const standing = {
    statusText: getStatusText(summary),
    earlierDuePaise,
    held,
    locker: findStudentLocker(view, student.id),
  };
  return rows.map((row, index) => (index === 0 ? { ...row, ...standing } : row));
}

function defineMembershipColumns(view: LibraryView): SheetColumn<StudentRow>[] {
  function formatHours({ first }: StudentRow): string {
    return first.shiftIds
      .flatMap((shiftId) => view.getRecord('shifts', shiftId) ?? [])
      .map(({ startTime, endTime }) => `${startTime}-${endTime}`)
      .join(', ');
  }

  function formatPlanLength({ first }: StudentRow): string | undefined {
    const plan = view.getRecord('plans', first.planId);
    return plan && formatDuration(plan);
  }

  return [
    defineTextColumn(getFieldLabel('status'), (row) => row.statusText),
    defineTextColumn(getFieldLabel('seat'), (row) => getSeatLabel(view, row.first.seatId), 11),
    defineTextColumn(getFieldLabel('shift'), (row) => getShiftNames(view, row.first.shiftIds)),
    defineTextColumn(getFieldLabel('shiftHours'), formatHours),
    defineTextColumn(
      getFieldLabel('plan'),
      (row) => view.getRecord('plans', row.first.planId)?.name,
      20,
    ),
    defineTextColumn(getFieldLabel('duration'), formatPlanLength),
    defineDateColumn(getFieldLabel('startDate'), (row) => row.first.startDate),
    defineDateColumn(getFieldLabel('endDate'), (row) => row.endDate),
    defineTextColumn(getFieldLabel('pauses'), (row) => formatPauses(row.memberships), 24),
  ];
}

function defineMoneyColumns(view: LibraryView): SheetColumn<StudentRow>[] {
  function findPlanPrice({ first }: StudentRow): number | null | undefined {
    const plan = view.getRecord('plans', first.planId);
    return plan && getPlanPricePaise(plan, first.shiftIds);
  }

  return [
    defineAmountColumn(getFieldLabel('fee'), (row) => row.feePaise),
    defineAmountColumn(getFieldLabel('paid'), (row) => row.feePaise - row.duePaise),
    defineAmountColumn(getFieldLabel('earlierDue'), (row) => row.earlierDuePaise),
    defineAmountColumn(getFieldLabel('balance'), (row) => row.duePaise + row.earlierDuePaise),
    defineOptionalAmountColumn(getFieldLabel('deposit'), (row) => row.held?.deposit || null),
    defineOptionalAmountColumn(getFieldLabel('advance'), (row) => row.held?.advance || null),
    defineOptionalAmountColumn(getFieldLabel('planPrice'), findPlanPrice),
    defineOptionalAmountColumn(getFieldLabel('agreedPrice'), (row) =>
      findAgreedPricePaise(row.student.agreedPrice, row.first),
    ),
    defineOptionalAmountColumn(getFieldLabel('lockerFee'), (row) => row.locker?.pricePaise),
  ];
}

function defineDetailColumns(): SheetColumn<StudentRow>[] {
  return [
    defineTextColumn(getFieldLabel('locker'), (row) => row.locker?.label, 8),
    defineDateColumn(getFieldLabel('joinedOn'), (row) => row.student.joinedOn),
    defineDateColumn(getFieldLabel('leftOn'), (row) => row.student.leftAt),
    defineTextColumn(getFieldLabel('altMobile'), (row) => row.student.altMobile),
    defineTextColumn(getFieldLabel('address'), (row) => row.student.address, 40),
    defineTextColumn(getFieldLabel('guardianName'), (row) => row.student.guardianName, 26),
    defineTextColumn(getFieldLabel('guardianMobile'), (row) => row.student.guardianMobile),
    defineTextColumn(getFieldLabel('exam'), (row) => row.student.exam),
    defineTextColumn(
      getFieldLabel('idType'),
      ({ student: { idType } }) => idType && t(`studentDetails:idType.${idType}`),
    ),
    defineTextColumn(getFieldLabel('idNumber'), (row) => row.student.idLastFour),
    defineTextColumn(getFieldLabel('notes'), (row) => row.student.notes, 40),
  ];
}

/** A register in the form that the import reads. */
export const STUDENTS_SHEET: SheetDefinition = {
  collectionName: 'students',
  nameKey: 'sheets:name.students',
  buildSheet(view, today, member) {
    const rows = [...listStudentSummaries(view, today)]
      .sort(compareStudentNames)
      .flatMap((summary) => buildStudentRows(view, summary));
    return buildSheetContent(rows, [
      defineTextColumn(getFieldLabel('name'), (row) => getStudentName(row.student), 26),
      defineTextColumn(getFieldLabel('mobile'), (row) => row.student.mobile),
      ...defineMembershipColumns(view),
      ...(canReadCollection(member, 'invoices') ? defineMoneyColumns(view) : []),
      ...defineDetailColumns(),
    ]);
  },
};
