import type { LibraryView } from '../../view/LibraryView';

export function hasAnyStudent(view: LibraryView): boolean {
  return view.listRecords('students').length > 0;
}

export function countActiveSeats(view: LibraryView): number {
  return view.listRecords('seats').filter(({ isActive }) => isActive).length;
}
