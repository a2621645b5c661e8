import { addDaysToDate, calculateEndDate, getDayOfMonth, type LocalDate } from '../common/dates';
import type { Plan } from '../plans/records';
import type { LibraryView } from '../view/LibraryView';

/**
 * The day of the month on which a student's months begin, for a period from `startDate`. It differs
 * from the start's day only after a monthly period that ended in a month without that day.
 */
export function findBillingDay(view: LibraryView, studentId: string, startDate: LocalDate): number {
  const startDay = getDayOfMonth(startDate);
  if (startDay !== 1) return startDay;

  const previousEndDate = addDaysToDate(startDate, -1);
  for (const previous of view.listStudentRecords('memberships', studentId)) {
    if (previous.endDate !== previousEndDate || previous.cancelledOn) continue;
    const plan = view.getRecord('plans', previous.planId);
    if (plan?.durationUnit !== 'month') continue;
    const billingDay = findBillingDay(view, studentId, previous.startDate);
    if (calculateEndDate(previous.startDate, plan, billingDay) === previousEndDate) {
      return billingDay;
    }
  }
  return startDay;
}

/** The end of one period of `plan` for a student, which keeps the billing day. */
export function calculatePlanEndDate(
  view: LibraryView,
  studentId: string,
  plan: Plan,
  startDate: LocalDate,
): LocalDate {
  return calculateEndDate(startDate, plan, findBillingDay(view, studentId, startDate));
}
