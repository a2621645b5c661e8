import {
  isDateInPeriod,
  listRecordsBy,
  normalizeSearchText,
  type LibraryView,
  type Student,
} from '../../domain';
import type { RegisterRow } from '../reading/readRow';
import { createSeatFinder } from './seatGroups';

/**
 * Returns a lookup of the student whom an earlier import of a row would have added, also after
 * they have left, changed their number or been erased. `view` includes the changes that are queued.
 */
export function createStudentFinder(view: LibraryView): (row: RegisterRow) => Student | undefined {
  const findSeat = createSeatFinder(view);

  function hasSameName(student: Student, row: RegisterRow): boolean {
    return normalizeSearchText(student.name) === normalizeSearchText(row.name);
  }

  function findByMobile(row: RegisterRow): Student | undefined {
    const holders = row.mobile ? listRecordsBy(view, 'students', 'mobile', row.mobile) : [];
    return (
      holders.find((student) => hasSameName(student, row)) ??
      holders.find((student) => student.leftAt !== null && student.joinedOn === row.startDate)
    );
  }

  /** An invoice keeps the seat and the dates that it was issued with. */
  function findByInvoice(row: RegisterRow): Student | undefined {
    const seatLabel = row.seat && findSeat(row.seat)?.label;
    if (!row.startDate || !seatLabel) return undefined;
    for (const invoice of listRecordsBy(view, 'invoices', 'startDate', row.startDate)) {
      if (invoice.seatLabel !== seatLabel) continue;
      const student = view.getRecord('students', invoice.studentId);
      const isErasedMatch =
        student?.isErased && (row.endDate ?? invoice.endDate) === invoice.endDate;
      if (student && (isErasedMatch || hasSameName(student, row))) return student;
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
    return listRecordsBy(view, 'students', 'mobile', row.mobile).find(({ id }) =>
      view
        .listStudentRecords('memberships', id)
        .some((period) => isDateInPeriod(row.startDate ?? period.startDate, period)),
    );
  }

  return function findStudent(row) {
    if (row.status === 'renewal') return findRenewed(row) ?? findByInvoice(row);
    return findByMobile(row) ?? findErased(row) ?? findByInvoice(row);
  };
}
