import type { Library, LibraryView, Student } from '../domain';
import { t } from './translate';

export function getShiftName(view: LibraryView, shiftId: string | null): string {
  if (shiftId === null) return t('common:fullDay');
  return view.getRecord('shifts', shiftId)?.name ?? t('common:unknownShift');
}

/** "Morning + Evening". An empty list is the full day. */
export function getShiftNames(view: LibraryView, shiftIds: readonly string[]): string {
  if (shiftIds.length === 0) return t('common:fullDay');
  return shiftIds.map((shiftId) => getShiftName(view, shiftId)).join(' + ');
}

export function getStaffName(library: Library, userId: string): string {
  return library.staffNames[userId] ?? t('common:formerStaff');
}

/** An erased student's stored name is not shown: release 1.0 stored English text there. */
export function getStudentName({ name, isErased }: Pick<Student, 'name' | 'isErased'>): string {
  return isErased ? t('common:formerStudent') : name;
}

export function getOtherStudentName(view: LibraryView | null, studentId: string): string {
  const student = view?.getRecord('students', studentId);
  return student ? getStudentName(student) : t('rejections:anotherStudent');
}

export function getSeatLabel(view: LibraryView | null, seatId: string | null): string {
  if (seatId === null) return t('common:unreserved');
  return view?.getRecord('seats', seatId)?.label ?? t('rejections:theSeat');
}
