import { calculateInvoiceTotal } from '../billing/invoices';
import type { Invoice, Payment } from '../billing/records';
import { addDaysToDate, getLaterDate, type LocalDate, type Period } from '../common/dates';
import { compareText } from '../common/text';
import type { Student } from '../students/records';
import type { Membership, MembershipFields } from './records';

export const STUDENT_STATUSES = ['active', 'expiring', 'expired', 'left'] as const;
export type StudentStatus = (typeof STUDENT_STATUSES)[number];

export function isUnreleased(membership: Membership): boolean {
  return membership.releasedOn === null;
}

/** Released memberships can end on the same date, and the order must not depend on storage. */
function compareMemberships(first: Membership, second: Membership): number {
  return (
    compareText(first.endDate, second.endDate) ||
    compareText(first.startDate, second.startDate) ||
    compareText(first.id, second.id)
  );
}

export function findLatestMembership(memberships: readonly Membership[]): Membership | null {
  let latest: Membership | null = null;
  for (const membership of memberships) {
    if (!latest || compareMemberships(membership, latest) > 0) latest = membership;
  }
  return latest;
}

/** Of one student's unreleased memberships: the one covering `today`, else the next, else the last. */
export function findCurrentMembership(
  memberships: readonly Membership[],
  today: LocalDate,
): Membership | null {
  let current: Membership | null = null;
  for (const membership of memberships) {
    if (membership.endDate < today) continue;
    if (!current || membership.endDate < current.endDate) current = membership;
  }
  return current ?? findLatestMembership(memberships);
}

/** Returns the end dates that count as expiring soon. */
export function getExpiringPeriod(today: LocalDate, expiringDays: number): Period {
  return { startDate: today, endDate: addDaysToDate(today, expiringDays) };
}

export function getStudentStatus(
  student: Pick<Student, 'leftAt'>,
  latestEndDate: LocalDate | null,
  expiringPeriod: Period,
): StudentStatus {
  if (student.leftAt !== null) return 'left';
  if (latestEndDate === null || latestEndDate < expiringPeriod.startDate) return 'expired';
  return latestEndDate <= expiringPeriod.endDate ? 'expiring' : 'active';
}

export function getRenewalStartDate(latestEndDate: LocalDate, today: LocalDate): LocalDate {
  return getLaterDate(addDaysToDate(latestEndDate, 1), today);
}

/**
 * Returns the days from `today` on that a left student has already been billed for, without a gap,
 * or `null`. An invoice that was waived in full, or lowered by a refund, buys no days.
 */
export function findResumablePeriod(
  memberships: readonly Membership[],
  invoices: readonly Invoice[],
  payments: readonly Payment[],
  today: LocalDate,
): Period | null {
  const refundedInvoiceIds = payments
    .filter((payment) => payment.invoiceReductionPaise > 0 && payment.voidReason === null)
    .map((payment) => payment.invoiceId);
  const cancelledIds = invoices
    .filter(
      (invoice) => calculateInvoiceTotal(invoice) === 0 || refundedInvoiceIds.includes(invoice.id),
    )
    .map((invoice) => invoice.membershipId);
  const billedMemberships = memberships
    .filter((membership) => membership.endDate >= today && !cancelledIds.includes(membership.id))
    .sort((first, second) => compareText(first.startDate, second.startDate));
  const [first] = billedMemberships;
  if (!first) return null;
  let { endDate } = first;
  for (const membership of billedMemberships) {
    if (membership.startDate > addDaysToDate(endDate, 1)) break;
    endDate = getLaterDate(endDate, membership.endDate);
  }
  return { startDate: getLaterDate(first.startDate, today), endDate };
}

/** A change of seat or shift on a membership that has not ended applies from `today`. */
export function applyMembershipEdit(
  membership: Membership,
  changes: Partial<MembershipFields>,
  today: LocalDate,
): Membership {
  const edited = { ...membership, ...changes };
  const hasMoved = edited.seatId !== membership.seatId || edited.shiftId !== membership.shiftId;
  if (!hasMoved) return edited;
  return { ...edited, seatAssignedOn: edited.endDate >= today ? today : null };
}
