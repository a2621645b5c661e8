import type { Duration, LocalDate } from '../common/dates';
import { sumBy } from '../common/sums';
import { sortByLabel } from '../seats/seats';
import type { Student } from '../students/records';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';
import { getIndex } from '../view/recordIndexes';
import type { Locker } from './records';

const DAYS_PER_MONTH = 30;

export function findStudentLocker(view: LibraryView, studentId: string): Locker | null {
  return getIndex(view.listRecords('lockers'), 'studentId').get(studentId)?.[0] ?? null;
}

/** For one period of a plan. A plan in days pays its share of 30 days, to the nearest rupee. */
export function calculateLockerChargePaise(
  { pricePaise }: Pick<Locker, 'pricePaise'>,
  { unitCount, durationUnit }: Duration,
): number {
  if (durationUnit === 'month') return pricePaise * unitCount;
  if (unitCount % DAYS_PER_MONTH === 0) return pricePaise * (unitCount / DAYS_PER_MONTH);
  return Math.round((pricePaise * unitCount) / DAYS_PER_MONTH / 100) * 100;
}

const sortLockers = memoize((lockers: readonly Locker[]) => sortByLabel(lockers));

export function listSortedLockers(view: LibraryView): Locker[] {
  return sortLockers(view.listRecords('lockers'));
}

export interface LockerRow {
  locker: Locker;
  student: Student | null;
}

export interface LockerList {
  /** In natural order of their labels. */
  rows: LockerRow[];
  freeLockers: Locker[];
  givenCount: number;
  /** The monthly prices of the lockers of students who have not left. */
  monthlyPaise: number;
}

export function getLockerList(view: LibraryView, _today: LocalDate): LockerList {
  const lockers = listSortedLockers(view);
  const rows = lockers.map((locker) => ({
    locker,
    student: view.getRecord('students', locker.studentId) ?? null,
  }));
  const freeLockers = lockers.filter(({ studentId }) => studentId === null);
  return {
    rows,
    freeLockers,
    givenCount: lockers.length - freeLockers.length,
    monthlyPaise: sumBy(
      rows.filter(({ student }) => student?.leftAt === null),
      ({ locker }) => locker.pricePaise,
    ),
  };
}

export function countLockers(view: LibraryView): number {
  return view.listRecords('lockers').length;
}
