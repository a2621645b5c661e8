import { getClosingAlerts } from '../closings/closingHistory';
import { canReadCollection } from '../collections';
import { getMonthPeriod, type LocalDate } from '../common/dates';
import { sumBy, sumValues } from '../common/sums';
import { hasAccess, type Member } from '../library/library';
import { countOpenReviews } from '../review/reviewList';
import type { SeatMap } from '../seats/map/seatMap';
import type { LibraryView } from '../view/LibraryView';
import { getHomeFigures } from './homeFigures';
import { getTodayCollections } from './todayFigures';

/** A figure is `null` when the member cannot read it, or the view is too old to state it. */
export interface LibraryFigures {
  address: string;
  todayPaise: number | null;
  monthPaise: number | null;
  duePaise: number | null;
  /** From 0 to 1, over all shifts. It is `null` for a library without seats too. */
  occupancy: number | null;
  reviewCount: number;
  /** The first day of the oldest cash that is not closed, when that is before today. */
  unclosedSince: LocalDate | null;
}

export type SummedFigureName = 'todayPaise' | 'monthPaise' | 'duePaise';

function calculateOccupancy({ shiftCounts, activeSeatCount }: SeatMap): number | null {
  if (activeSeatCount === 0) return null;
  const takenCount = sumBy(shiftCounts, (counts) => counts.takenCount);
  return takenCount / (activeSeatCount * shiftCounts.length);
}

function findUnclosedDate(view: LibraryView, today: LocalDate): LocalDate | null {
  const dates = getClosingAlerts(view, today).overdueDrawers.map(({ sinceDate }) => sinceDate);
  return dates.sort()[0] ?? null;
}

/** Home's figures for the list of libraries. `view` holds the server's state of `syncedOn`. */
export function getLibraryFigures(
  view: LibraryView,
  today: LocalDate,
  { member, syncedOn }: { member: Member; syncedOn: LocalDate },
): LibraryFigures {
  const { seatMap, roster, month } = getHomeFigures(view, today);
  const canSeeCollections = hasAccess(member, 'finance_view');
  const hasToday = canSeeCollections && syncedOn >= today;
  const hasMonth = canSeeCollections && syncedOn >= getMonthPeriod(today).startDate;
  return {
    address: view.library.address,
    todayPaise: hasToday ? getTodayCollections(view, today, null).totalPaise : null,
    monthPaise: hasMonth ? month.collections.totalPaise : null,
    duePaise: hasAccess(member, 'fees') ? roster.totalDuePaise : null,
    occupancy: canReadCollection(member, 'memberships') ? calculateOccupancy(seatMap) : null,
    reviewCount: countOpenReviews(view, today, member),
    unclosedSince: hasToday ? findUnclosedDate(view, today) : null,
  };
}

/** Sums the libraries that state the figure. Returns `null` when none does. */
export function sumLibraryFigures(
  libraries: readonly (LibraryFigures | undefined)[],
  figureName: SummedFigureName,
): { totalPaise: number; libraryCount: number } | null {
  const amounts = libraries.flatMap((figures) => figures?.[figureName] ?? []);
  if (amounts.length === 0) return null;
  const totalPaise = sumValues(amounts);
  return { totalPaise, libraryCount: amounts.length };
}
