import { addDaysToDate, getLaterDate, hasPeriodOverlap } from '../common/dates';
import { LIMITS } from '../common/limits';
import type { RecordReader } from '../mutations/recordReader';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import { countBilledDays, findOutOfRangePause } from '../pauses/pausedDays';
import type { Plan } from '../plans/records';
import { hasSameShifts, joinShiftNames } from '../plans/shifts';
import type { Seat } from '../seats/records';
import { findSeatConflict, getSeatHoldPeriod, type SeatClaim } from '../seats/seats';
import { isUnreleased } from './memberships';
import type { Membership } from './records';

export interface CheckedMembership {
  isAccepted: true;
  plan: Plan;
  /** `null` on an unreserved plan. */
  seat: Seat | null;
  /** `null` for the full day. */
  shiftName: string | null;
}

/**
 * Leaves out the days that the membership held before an edit. Since then its seat may have been
 * deactivated, or a change of shift hours may have made it overlap a past occupant.
 */
export function getNewSeatClaim(membership: Membership, previous: Membership | null): SeatClaim {
  if (previous?.id !== membership.id) return membership;
  const { startDate } = getSeatHoldPeriod(membership);
  const hasMoved =
    membership.seatId !== previous.seatId || !hasSameShifts(membership.shiftIds, previous.shiftIds);
  if (hasMoved || startDate < getSeatHoldPeriod(previous).startDate) return membership;
  return { ...membership, startDate: getLaterDate(startDate, addDaysToDate(previous.endDate, 1)) };
}

/**
 * Checks a new or edited membership against its plan, shift and seat, and against the student's
 * other memberships. `previous` is the stored membership: an edit may keep a plan, shift or seat
 * that has since been archived or changed.
 */
export async function checkMembership(
  recordReader: RecordReader,
  membership: Membership,
  previous: Membership | null,
): Promise<CheckedMembership | Rejected> {
  const dayCount = countBilledDays(membership);
  if (dayCount < 1 || dayCount > LIMITS.membershipDays)
    return rejectWith({ code: 'invalidPeriod' });
  const outOfRangePause = findOutOfRangePause(membership);
  if (outOfRangePause) {
    const { startDate, endDate } = outOfRangePause;
    return rejectWith({ code: 'pauseOutsidePeriod', startDate, endDate });
  }

  const { seatId, shiftIds } = membership;
  const claim = getNewSeatClaim(membership, previous);
  const [plan, seat, shifts, seatMemberships, studentMemberships] = await Promise.all([
    recordReader.getRecord('plans', membership.planId),
    seatId === null ? null : recordReader.getRecord('seats', seatId),
    recordReader.listAll('shifts'),
    seatId === null || !isUnreleased(membership)
      ? []
      : recordReader.listSeatMemberships(seatId, getSeatHoldPeriod(claim).startDate),
    recordReader.listStudentRecords('memberships', membership.studentId),
  ]);
  const heldShifts = shifts.filter(({ id }) => shiftIds.includes(id));
  if (!plan) return rejectAsNotFound('plans');
  if (seatId !== null && !seat) return rejectAsNotFound('seats');
  if (heldShifts.length < shiftIds.length) return rejectAsNotFound('shifts');

  const isNewPlan = membership.planId !== previous?.planId;
  const isNewShift = !previous || !hasSameShifts(shiftIds, previous.shiftIds);
  if (isNewPlan && plan.isArchived) return rejectWith({ code: 'planArchived' });
  if (heldShifts.some(({ id, isArchived }) => isArchived && !previous?.shiftIds.includes(id)))
    return rejectWith({ code: 'shiftArchived' });
  if ((isNewPlan || isNewShift) && (plan.type === 'shift') !== shiftIds.length > 0) {
    return rejectWith({ code: 'planShiftMismatch' });
  }
  const isUnreserved = isNewPlan ? plan.isUnreserved : previous.seatId === null;
  if (isUnreserved !== (seatId === null)) return rejectWith({ code: 'planSeatMismatch' });

  if (isUnreleased(membership)) {
    const hasNewDays = claim.startDate <= claim.endDate;
    if (hasNewDays && seat?.isActive === false)
      return rejectWith({ code: 'seatInactive', seatId: seat.id });
    const overlap = studentMemberships.find(
      (other) =>
        other.id !== membership.id && isUnreleased(other) && hasPeriodOverlap(other, membership),
    );
    if (overlap) {
      const { id: membershipId, startDate, endDate } = overlap;
      return rejectWith({ code: 'membershipOverlap', membershipId, startDate, endDate });
    }
    const conflict = findSeatConflict(claim, seatMemberships, shifts);
    if (conflict) return rejectWith({ code: 'seatConflict', ...conflict });
  }
  return { isAccepted: true, plan, seat, shiftName: joinShiftNames(shifts, shiftIds) };
}

/** A mobile number is unique among the students who have not left. */
export async function checkMobile(
  recordReader: RecordReader,
  studentId: string,
  mobile: string,
): Promise<Rejected | null> {
  const students = await recordReader.listStudentsByMobile(mobile);
  const holder = students.find((student) => student.id !== studentId && student.leftAt === null);
  return holder ? rejectWith({ code: 'duplicateMobile', studentId: holder.id }) : null;
}
