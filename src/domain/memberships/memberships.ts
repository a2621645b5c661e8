import type { Invoice } from '../billing/records';
import {
  addDaysToDate,
  countDaysBetween,
  getLaterDate,
  type LocalDate,
  type Period,
} from '../common/dates';
import { compareText } from '../common/text';
import { hasSameShifts } from '../plans/shifts';
import type { Student } from '../students/records';
import type { Membership, MembershipFields } from './records';
import type { StudentRecords } from './studentRecords';

export const STUDENT_STATUSES = ['active', 'expiring', 'expired', 'left'] as const;
export type StudentStatus = (typeof STUDENT_STATUSES)[number];

export function isUnreleased(membership: Membership): boolean {
  return membership.releasedOn === null;
}

/** Released memberships can end on the same date, and the order must not depend on storage. */
export function compareMemberships(first: Membership, second: Membership): number {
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

/** The days since `latestEndDate` while they are within the grace, and otherwise 0. */
export function countLateDays(
  latestEndDate: LocalDate,
  today: LocalDate,
  graceDays: number,
): number {
  if (graceDays === 0 || latestEndDate >= today) return 0;
  const dayCount = countDaysBetween(latestEndDate, today);
  return dayCount <= graceDays ? dayCount : 0;
}

export function getRenewalStartDate(
  latestEndDate: LocalDate,
  today: LocalDate,
  graceDays: number,
): LocalDate {
  const nextDate = addDaysToDate(latestEndDate, 1);
  const isLate = countLateDays(latestEndDate, today, graceDays) > 0;
  return isLate ? nextDate : getLaterDate(nextDate, today);
}

/** The membership that `membership` continues after a rejoin or a change of plan. */
export function getContinuedId(membership: Membership): string | undefined {
  return membership.resumedFromId ?? membership.changedFromId;
}

/** `membership`, then each one that it was resumed or split from. The last one has the invoice. */
export function listResumptionChain(
  studentMemberships: readonly Membership[],
  membership: Membership,
): Membership[] {
  const sourceId = getContinuedId(membership);
  const source = studentMemberships.find(({ id }) => id === sourceId);
  return source ? [membership, ...listResumptionChain(studentMemberships, source)] : [membership];
}

/** The membership that has taken over the remaining days of `membership`. */
export function findResumption(
  studentMemberships: readonly Membership[],
  membership: Membership,
): Membership | undefined {
  return studentMemberships.find(({ resumedFromId }) => resumedFromId === membership.id);
}

/** The membership that continues `membership` after a rejoin or a change of plan. */
export function findSuccessor(
  studentMemberships: readonly Membership[],
  { id }: Membership,
): Membership | undefined {
  return studentMemberships.find((other) => getContinuedId(other) === id);
}

/** Every membership whose days the invoice of `membership` bills, itself included. */
export function listInvoiceMemberships(
  studentMemberships: readonly Membership[],
  membership: Membership,
): Membership[] {
  const getBilledId = (part: Membership) =>
    listResumptionChain(studentMemberships, part).at(-1)?.id;
  const billedId = getBilledId(membership);
  return studentMemberships.filter((other) => getBilledId(other) === billedId);
}

/** The invoice that bills the days of `membership`. */
export function findMembershipInvoice(
  { memberships, invoices }: Omit<StudentRecords, 'payments'>,
  membership: Membership,
): Invoice | undefined {
  const billedId = listResumptionChain(memberships, membership).at(-1)?.id;
  return invoices.find(({ membershipId }) => membershipId === billedId);
}

/** The student's later memberships on the seat of `membership`, the earliest first. */
export function listRenewalsOnSeat(
  studentMemberships: readonly Membership[],
  { seatId, endDate }: Membership,
  today: LocalDate,
): Membership[] {
  return studentMemberships
    .filter(isUnreleased)
    .filter(
      (other) => other.seatId === seatId && other.startDate > endDate && other.endDate >= today,
    )
    .sort(compareMemberships);
}

/** A change of seat or shift on a membership that has not ended applies from `today`. */
export function applyMembershipEdit(
  membership: Membership,
  changes: Partial<MembershipFields>,
  today: LocalDate,
): Membership {
  const edited = { ...membership, ...changes };
  const hasMoved =
    edited.seatId !== membership.seatId || !hasSameShifts(edited.shiftIds, membership.shiftIds);
  if (!hasMoved) return edited;
  return { ...edited, seatAssignedOn: edited.endDate >= today ? today : null };
}
