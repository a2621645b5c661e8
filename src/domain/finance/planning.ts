import { addDaysToDate, isDateInPeriod, type LocalDate, type Period } from '../common/dates';
import { joinLists } from '../common/lists';
import { sumBy } from '../common/sums';
import { getContinuedId } from '../memberships/memberships';
import { getRenewalQuote } from '../memberships/pricing/renewalQuote';
import { getSeatMap, type SeatMap } from '../seats/map/seatMap';
import { getStudentRoster } from '../students/lists/studentRoster';
import { createPeriodIndex } from '../view/groups';
import type { Ledger } from '../view/ledger';
import type { LibraryView } from '../view/LibraryView';
import { memoize } from '../view/memoize';

export const FORECAST_DAY_COUNT = 30;

/** A period that starts later than this after the last one is a return, and not a renewal. */
const RENEWAL_DAY_COUNT = 30;

export interface PlanningFigures {
  admissionCount: number;
  departureCount: number;
  /** The memberships whose last day is in the period and before today. */
  endedCount: number;
  renewedCount: number;
  seatMap: SeatMap;
  /** One period each, for the students whose last membership ends within `FORECAST_DAY_COUNT`. */
  forecast: { renewalCount: number; totalPaise: number };
}

/** When each sale ends, and whether it was renewed. A sale can consist of several memberships. */
function listSaleEnds({ memberships }: Ledger) {
  const sold = memberships.filter(({ cancelledOn }) => !cancelledOn);
  const continuedIds = sold.map(getContinuedId);
  return sold
    .filter(({ id }) => !continuedIds.includes(id))
    .map(({ endDate }) => {
      const lastRenewalDate = addDaysToDate(endDate, RENEWAL_DAY_COUNT);
      const isRenewed = sold.some(
        (other) => other.endDate > endDate && other.startDate <= lastRenewalDate,
      );
      return { endDate, isRenewed };
    });
}

export const saleEndIndex = createPeriodIndex(
  (ledgers: readonly Ledger[]) => joinLists(ledgers.map(listSaleEnds)),
  ({ endDate }) => endDate,
);

const forecastRenewals = memoize((view: LibraryView, today: LocalDate) => {
  const { active, expiring } = getStudentRoster(view, today).summariesByStatus;
  const period = { startDate: today, endDate: addDaysToDate(today, FORECAST_DAY_COUNT - 1) };
  const quotes = [...expiring, ...active]
    .filter(
      ({ latestMembership }) =>
        latestMembership && isDateInPeriod(latestMembership.endDate, period),
    )
    .map(({ student }) => getRenewalQuote(view, today, student.id));
  return {
    renewalCount: quotes.length,
    totalPaise: sumBy(quotes, (quote) => quote?.totalPaise ?? 0),
  };
});

/** The counts cover `period`. The seats and the forecast start from today, whatever `period` is. */
export function getPlanningFigures(
  view: LibraryView,
  today: LocalDate,
  period: Period,
): PlanningFigures {
  const students = view.listRecords('students');
  const lastEndDate = period.endDate < today ? period.endDate : addDaysToDate(today, -1);
  const endedPeriod = { startDate: period.startDate, endDate: lastEndDate };
  const saleEnds = saleEndIndex.listPeriodRows(view.listLedgerGroups(), endedPeriod);
  return {
    admissionCount: students.filter(({ joinedOn }) => isDateInPeriod(joinedOn, period)).length,
    departureCount: students.filter(({ leftAt }) => leftAt && isDateInPeriod(leftAt, period))
      .length,
    endedCount: saleEnds.length,
    renewedCount: saleEnds.filter(({ isRenewed }) => isRenewed).length,
    seatMap: getSeatMap(view, today),
    forecast: forecastRenewals(view, today),
  };
}
