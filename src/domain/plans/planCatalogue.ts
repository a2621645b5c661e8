import type { LocalDate } from '../common/dates';
import { getSeatMap } from '../seats/map/seatMap';
import { listUnreservedMemberships } from '../seats/unreserved';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';
import { comparePlans, listAllShifts } from './catalogue';
import type { Plan, Shift } from './records';

export interface PlanCatalogue {
  /** Archived plans and shifts are included. */
  plans: readonly Plan[];
  shifts: readonly Shift[];
  studentCounts: ReadonlyMap<string, number>;
}

/** The number of students who have a membership today, by plan id and by shift id. */
export const countStudentsBySetupId = memoize((view: LibraryView, today: LocalDate) => {
  const seated = getSeatMap(view, today).summaries.flatMap(({ occupants }) => occupants);
  const studentCounts = new Map<string, number>();
  for (const { planId, shiftIds } of [...seated, ...listUnreservedMemberships(view, today)]) {
    for (const id of [planId, ...shiftIds]) studentCounts.set(id, (studentCounts.get(id) ?? 0) + 1);
  }
  return studentCounts;
});

export function getPlanCatalogue(view: LibraryView, today: LocalDate): PlanCatalogue {
  return {
    plans: view.listRecords('plans').slice().sort(comparePlans),
    shifts: listAllShifts(view),
    studentCounts: countStudentsBySetupId(view, today),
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
