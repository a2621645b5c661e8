import { addDaysToDate, countPeriodDays, getEarlierDate, type LocalDate } from '../common/dates';
import { getPlanPricePaise } from '../plans/plans';
import type { Plan } from '../plans/records';
import { calculateSeriesEndDate, findPeriodCount, type PeriodSeries } from './pricing/planPeriods';
import type { Membership } from './records';
import type { MembershipRejection } from './rejections';

// What a member without `fees` may save. Their phone has no invoices, so the stored membership
// represents what its invoice buys.

type Booking = PeriodSeries &
  Pick<Membership, 'shiftIds' | 'endDate' | 'pauses' | 'billedRate'> & { plan: Plan };

function getLatestEndDate(booking: Booking, stored: Booking, today: LocalDate): LocalDate {
  // Paused or split dates are whole periods only by coincidence.
  const isAsSold = !stored.pauses?.length && !stored.billedRate;
  const periodCount = isAsSold ? findPeriodCount(stored, stored.endDate) : null;
  const planEndDate = calculateSeriesEndDate(booking, periodCount ?? 1);
  let endDate = periodCount
    ? planEndDate
    : addDaysToDate(booking.startDate, countPeriodDays(stored) - 1);
  if (booking.plan.id !== stored.plan.id) endDate = getEarlierDate(endDate, planEndDate);
  // A later start does not give back the days that have been used.
  return stored.startDate < today ? getEarlierDate(endDate, stored.endDate) : endDate;
}

/** `stored` is the membership before the edit. */
export function findUnbilledChange(
  booking: Booking,
  stored: Booking,
  today: LocalDate,
): MembershipRejection | null {
  const pricePaise = getPlanPricePaise(booking.plan, booking.shiftIds) ?? 0;
  const storedPricePaise = getPlanPricePaise(stored.plan, stored.shiftIds) ?? 0;
  if (pricePaise > storedPricePaise) return { code: 'priceAboveInvoice' };
  const latestEndDate = getLatestEndDate(booking, stored, today);
  return booking.endDate > latestEndDate ? { code: 'periodAboveInvoice', latestEndDate } : null;
}
