import {
  addDaysToDate,
  getLaterDate,
  isDateInPeriod,
  isUnreleased,
  listRecordsBy,
  normalizeSearchText,
  groupItems,
  type LibraryView,
  type Membership,
  type Student,
} from '../../domain';
import type { RegisterEntry } from '../reading/readRegister';
import type { RegisterRow } from '../reading/readRow';
import { createSeatFinder } from './seatGroups';

/** A register often starts a period on the day on which the last one ended. */
const MAX_OVERLAP_DAY_COUNT = 3;

/** For a row without a start date: less than this past the library's end date is the same period. */
const MIN_EXTENSION_DAY_COUNT = 20;

function hasSameName(student: Student, row: RegisterRow): boolean {
  return normalizeSearchText(student.name) === normalizeSearchText(row.name);
}

/**
 * Returns a lookup of the student whom an earlier import of a row would have added, also after they
 * have left, changed their number or been erased. `view` includes the changes that are queued.
 */
export function createStudentFinder(view: LibraryView, entries: readonly RegisterEntry[]) {
  const findSeat = createSeatFinder(view);
  let studentsByName: Map<string, Student[]> | undefined;
  let entriesByMobile: Map<string, RegisterEntry[]> | undefined;

  function listMobileHolders({ mobile }: RegisterRow): readonly Student[] {
    return mobile ? listRecordsBy(view, 'students', 'mobile', mobile) : [];
  }

  function findByMobile(row: RegisterRow): Student | undefined {
    const mobileHolders = listMobileHolders(row);
    const holders = mobileHolders.filter((student) => hasSameName(student, row));
    return (
      holders.find(({ leftAt }) => leftAt === null) ??
      holders[0] ??
      mobileHolders.find(({ leftAt, joinedOn }) => leftAt && joinedOn === row.joinedOn)
    );
  }

  /** An invoice keeps the seat and the dates that it was issued with. */
  function findByInvoice(row: RegisterRow): Student | undefined {
    const seatLabel = row.isUnreserved ? '' : row.seat && findSeat(row.seat)?.label;
    if (!row.startDate || !(seatLabel || row.isUnreserved)) return undefined;
    for (const invoice of listRecordsBy(view, 'invoices', 'startDate', row.startDate)) {
      if (invoice.seatLabel !== seatLabel) continue;
      const student = view.getRecord('students', invoice.studentId);
      if (!student || (seatLabel === '' && hasOwnRow(student))) continue;
      const isErasedMatch =
        student.isErased &&
        seatLabel !== '' &&
        (row.endDate ?? invoice.endDate) === invoice.endDate;
      if (isErasedMatch || hasSameName(student, row)) return student;
    }
    return undefined;
  }

  function findErased(row: RegisterRow): Student | undefined {
    if (row.status !== 'erased') return undefined;
    return listRecordsBy(view, 'students', 'mobile', '').find(
      (student) => student.joinedOn === row.joinedOn && student.leftAt === row.leftOn,
    );
  }

  /** A renewal counts as imported only once the student has a membership on its first day. */
  function findRenewed(row: RegisterRow): Student | undefined {
    return listMobileHolders(row).find(({ id }) =>
      view
        .listStudentRecords('memberships', id)
        .some((period) => isDateInPeriod(row.startDate ?? period.startDate, period)),
    );
  }

  function hasOwnRow(student: Student): boolean {
    entriesByMobile ??= groupItems(entries, ({ row }) => row.mobile);
    return (
      entriesByMobile.get(student.mobile)?.some(({ row }) => hasSameName(student, row)) ?? false
    );
  }

  /** The file still has the name or the mobile that the user corrected in an earlier preview. */
  function findCorrected({ row, problems }: RegisterEntry): Student | undefined {
    const holders = listMobileHolders(row);
    const hasBadName = problems.some(({ field }) => field === 'name');
    const hasBadMobile = holders.length > 0 || problems.some(({ field }) => field === 'mobile');
    if (!hasBadName && !hasBadMobile) return undefined;
    studentsByName ??= groupItems(view.listRecords('students'), ({ name }) =>
      normalizeSearchText(name),
    );
    const candidates = hasBadName ? holders : studentsByName.get(normalizeSearchText(row.name));
    const { startDate, endDate } = row;
    return candidates?.find(
      (student) =>
        !hasOwnRow(student) &&
        view
          .listStudentRecords('memberships', student.id)
          .some(
            (held) =>
              held.startDate === startDate || held.endDate === endDate || !(startDate ?? endDate),
          ),
    );
  }

  return function findStudent(entry: RegisterEntry): Student | undefined {
    const { row } = entry;
    if (row.status === 'renewal') return findRenewed(row) ?? findByInvoice(row);
    return findByMobile(row) ?? findErased(row) ?? findByInvoice(row) ?? findCorrected(entry);
  };
}

function findLatestMembership(view: LibraryView, studentId: string): Membership | undefined {
  return view
    .listStudentRecords('memberships', studentId)
    .filter(isUnreleased)
    .reduce<Membership | undefined>(
      (latest, other) => (latest && latest.endDate > other.endDate ? latest : other),
      undefined,
    );
}

/**
 * Compares the row of a known student with their latest membership. A row whose period follows it
 * gives a `renewal`. One that only ends later does not: its fee may include what the library has.
 */
export function findNewerPeriod(
  view: LibraryView,
  student: Student,
  row: RegisterRow,
): { heldUntil: string; renewal: RegisterRow | null } | null {
  const latest = row.status === 'enrolled' && findLatestMembership(view, student.id);
  const lastDate = row.endDate ?? row.startDate;
  if (!latest || !lastDate || row.isPeriodAssumed || lastDate < latest.endDate) return null;
  const heldUntil = latest.endDate;
  if (row.endDate && row.endDate <= addDaysToDate(heldUntil, MAX_OVERLAP_DAY_COUNT)) return null;
  const isNextPeriod = row.startDate
    ? row.startDate >= addDaysToDate(heldUntil, -MAX_OVERLAP_DAY_COUNT)
    : lastDate >= addDaysToDate(heldUntil, MIN_EXTENSION_DAY_COUNT);
  if (!isNextPeriod) return { heldUntil, renewal: null };

  const nextDate = addDaysToDate(heldUntil, 1);
  const hasSeating = row.seat !== '' || row.isUnreserved;
  const shiftNames = latest.shiftIds.map((id) => view.getRecord('shifts', id)?.name);
  const renewal: RegisterRow = {
    ...row,
    status: 'renewal',
    mobile: student.mobile,
    startDate: getLaterDate(row.startDate ?? nextDate, nextDate),
    seat: hasSeating ? row.seat : (view.getRecord('seats', latest.seatId)?.label ?? ''),
    isUnreserved: hasSeating ? row.isUnreserved : latest.seatId === null,
    shift: row.shift || shiftNames.join(' + '),
    plan: row.plan || (view.getRecord('plans', latest.planId)?.name ?? ''),
  };
  return { heldUntil, renewal };
}
