import { getMonthPeriod, type LocalDate } from '../common/dates';
import { getSeatMap, type SeatMap } from '../seats/seatMap';
import { getStudentRoster, type StudentRoster } from '../students/studentRoster';
import type { LibraryView } from '../view/LibraryView';
import { calculateProfit, type ProfitSummary } from './totals';

export interface HomeFigures {
  seatMap: SeatMap;
  roster: StudentRoster;
  month: ProfitSummary;
}

/**
 * Home opens before the history has loaded. These figures need only the students, the unreleased
 * memberships that are a student's latest or have not ended, the open invoices, and this month's
 * payments and expenses.
 */
export function getHomeFigures(view: LibraryView, today: LocalDate): HomeFigures {
  return {
    seatMap: getSeatMap(view, today),
    roster: getStudentRoster(view, today),
    month: calculateProfit(view, getMonthPeriod(today)),
  };
}
