import type { Library, LibraryView } from '../domain';
import { t } from './translate';

export function getShiftName(view: LibraryView, shiftId: string | null): string {
  if (shiftId === null) return t('common:fullDay');
  return view.getRecord('shifts', shiftId)?.name ?? t('common:unknownShift');
}

export function getStaffName(library: Library, userId: string): string {
  return library.staffNames[userId] ?? t('common:formerStaff');
}

export function getOtherStudentName(view: LibraryView | null, studentId: string): string {
  return view?.getRecord('students', studentId)?.name ?? t('rejections:anotherStudent');
}

export function getSeatLabel(view: LibraryView | null, seatId: string): string {
  return view?.getRecord('seats', seatId)?.label ?? t('rejections:theSeat');
}
