import { addDaysToDate, getDayOfMonth, type LocalDate } from '../common/dates';
import type { Plan } from '../plans/records';
import { listResumptionChain } from './memberships';
import { findPeriodCount } from './pricing/planPeriods';
import type { Membership } from './records';

/**
 * The day of the month on which a student's months begin, for a period from `startDate`. It differs
 * from the start's day only after monthly periods that ended in a month without that day.
 */
export function findBillingDay(
  studentMemberships: readonly Membership[],
  plans: readonly Plan[],
  startDate: LocalDate,
): number {
  const startDay = getDayOfMonth(startDate);
  if (startDay !== 1) return startDay;

  const endDate = addDaysToDate(startDate, -1);
  for (const previous of studentMemberships) {
    if (previous.endDate !== endDate || previous.cancelledOn) continue;
    const sold = listResumptionChain(studentMemberships, previous).at(-1) ?? previous;
    const plan = plans.find(({ id }) => id === sold.planId);
    if (plan?.durationUnit !== 'month') continue;
    const billingDay = findBillingDay(studentMemberships, plans, sold.startDate);
    if (findPeriodCount({ plan, startDate: sold.startDate, billingDay }, endDate))
      return billingDay;
  }
  return startDay;
}
