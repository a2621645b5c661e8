import { getMonthPeriod, type LocalDate } from '../common/dates';
import { getSeatMap, type SeatMap } from '../seats/map/seatMap';
import { getStudentRoster, type StudentRoster } from '../students/lists/studentRoster';
import type { LibraryView } from '../view/LibraryView';
import { calculateProfit, type ProfitSummary } from './totals';

export interface HomeFigures {
  seatMap: SeatMap;
  roster: StudentRoster;
  month: ProfitSummary;
}

/** These figures need no archived record, so Home shows them as soon as the desk is ready. */
export function getHomeFigures(view: LibraryView, today: LocalDate): HomeFigures {
  return {
    seatMap: getSeatMap(view, today),
    roster: getStudentRoster(view, today),
    month: calculateProfit(view, getMonthPeriod(today)),
  };
}
