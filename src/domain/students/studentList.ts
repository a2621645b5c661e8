import type { Shift } from '../plans/records';
import type { LibraryView } from '../view/LibraryView';

export function hasAnyStudent(view: LibraryView): boolean {
  return view.listRecords('students').length > 0;
}

export function countActiveSeats(view: LibraryView): number {
  return view.listRecords('seats').filter(({ isActive }) => isActive).length;
}

/** Archived shifts too, which a student can still hold. */
export function listShifts(view: LibraryView): readonly Shift[] {
  return view.listRecords('shifts');
}
