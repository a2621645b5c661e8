import type { LocalDate } from '../common/dates';
import { getSeatMap } from '../seats/seatMap';
import type { LibraryView } from '../view/LibraryView';
import { comparePlans, listAllShifts } from './catalogue';
import type { Plan, Shift } from './records';

export interface PlanCatalogue {
  /** Archived plans and shifts are included. */
  plans: readonly Plan[];
  shifts: readonly Shift[];
  /** The number of students who hold a seat today, by plan id and by shift id. */
  studentCounts: ReadonlyMap<string, number>;
}

export function getPlanCatalogue(view: LibraryView, today: LocalDate): PlanCatalogue {
  const studentCounts = new Map<string, number>();
  for (const { occupants } of getSeatMap(view, today).summaries) {
    for (const { planId, shiftIds } of occupants) {
      for (const id of [planId, ...shiftIds])
        studentCounts.set(id, (studentCounts.get(id) ?? 0) + 1);
    }
  }
  return {
    plans: view.listRecords('plans').slice().sort(comparePlans),
    shifts: listAllShifts(view),
    studentCounts,
  };
}

/** `recordId` is the id of a plan, shift or seat. It counts as used until the archive has loaded. */
export function isUsedByMembership(
  view: LibraryView,
  _today: LocalDate,
  recordId: string | null,
): boolean {
  if (recordId === null) return false;
  if (!view.isArchiveLoaded) return true;
  return view
    .listLedgers()
    .some(({ memberships }) =>
      memberships.some(
        ({ planId, shiftIds, seatId }) =>
          planId === recordId || shiftIds.includes(recordId) || seatId === recordId,
      ),
    );
}
