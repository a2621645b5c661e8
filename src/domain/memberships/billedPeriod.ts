import {
  addDaysToDate,
  calculateEndDate,
  countPeriodDays,
  getEarlierDate,
  type LocalDate,
} from '../common/dates';
import { getPlanPricePaise } from '../plans/plans';
import type { Plan } from '../plans/records';
import type { Membership, MembershipFields } from './records';
import type { MembershipRejection } from './rejections';

// What a member without `fees` may save. Their phone has no invoices, so the stored membership
// stands for what its invoice buys.

type Booking = Pick<MembershipFields, 'shiftIds' | 'startDate' | 'endDate'> & { plan: Plan };
type StoredBooking = Membership & { plan: Plan };

function getLatestEndDate(booking: Booking, stored: StoredBooking, today: LocalDate): LocalDate {
  const planEndDate = calculateEndDate(booking.startDate, booking.plan);
  const isWholePeriod = stored.endDate === calculateEndDate(stored.startDate, stored.plan);
  let endDate = isWholePeriod
    ? planEndDate
    : addDaysToDate(booking.startDate, countPeriodDays(stored) - 1);
  if (booking.plan.id !== stored.plan.id) endDate = getEarlierDate(endDate, planEndDate);
  // A later start does not give back the days that have been used.
  return stored.startDate < today ? getEarlierDate(endDate, stored.endDate) : endDate;
}

/** `stored` is the membership before an edit, and `null` for a new one. */
export function findUnbilledChange(
  booking: Booking,
  stored: StoredBooking | null,
  today: LocalDate,
): MembershipRejection | null {
  if (stored) {
    const pricePaise = getPlanPricePaise(booking.plan, booking.shiftIds) ?? 0;
    const storedPricePaise = getPlanPricePaise(stored.plan, stored.shiftIds) ?? 0;
    if (pricePaise > storedPricePaise) return { code: 'priceAboveInvoice' };
  }
  const latestEndDate = stored
    ? getLatestEndDate(booking, stored, today)
    : calculateEndDate(booking.startDate, booking.plan);
  return booking.endDate > latestEndDate ? { code: 'periodAboveInvoice', latestEndDate } : null;
}
