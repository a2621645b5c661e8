import { getEarlierDate, getLaterDate, type LocalDate } from '../common/dates';
import { getExpectedMemberships } from '../memberships/membershipChanges';
import type { Membership } from '../memberships/records';
import type { MutationInput } from '../mutations/registry';
import type { Rejected, Rejection } from '../mutations/rejections';
import type { SeatRequest } from '../seats/seatAvailability';
import { listSeatHolds } from '../seats/seatHolds';
import type { LibraryView } from '../view/LibraryView';
import type { Pause } from './records';
import {
  countAddedDays,
  getFirstClaimedDate,
  schedulePause,
  scheduleReturn,
  type Schedule,
} from './schedule';
import {
  applySeatChange,
  findSeatObstacle,
  listRemainingClaims,
  type SeatChange,
  type SeatObstacle,
} from './scheduleSeats';

export interface SchedulePreview {
  isAccepted: true;
  schedule: Schedule;
  addedDayCount: number;
  /** The conflict on the seats that the student has. */
  obstacle: SeatObstacle | null;
  /** The days for which another seat must be free; `null` without an `obstacle`. */
  seatRequest: SeatRequest | null;
}

function findScheduleObstacle(
  view: LibraryView,
  today: LocalDate,
  schedule: Schedule,
): SeatObstacle | null {
  const fromDate = getFirstClaimedDate(schedule, today);
  for (const claim of listRemainingClaims(schedule.rescheduled, fromDate)) {
    const seat = view.getRecord('seats', claim.seatId);
    const holds = listSeatHolds(view, claim.seatId);
    const obstacle = seat && findSeatObstacle(claim, seat, holds, view.listRecords('shifts'));
    if (obstacle) return obstacle;
  }
  return null;
}

function buildSeatRequest(memberships: readonly Membership[], seatId: string, today: LocalDate) {
  const moved = applySeatChange(memberships, { fromSeatId: seatId, toSeatId: seatId }, today);
  const claims = listRemainingClaims(moved, today).filter((claim) => claim.seatId === seatId);
  const [first] = claims;
  if (!first) return null;
  return {
    studentId: first.studentId,
    shiftIds: first.shiftIds,
    startDate: claims.map(({ startDate }) => startDate).reduce(getEarlierDate),
    endDate: claims.map(({ endDate }) => endDate).reduce(getLaterDate),
    claims,
  };
}

function previewSchedule(
  view: LibraryView,
  today: LocalDate,
  schedule: Schedule | Rejected,
): SchedulePreview | { isAccepted: false; rejection: Rejection } {
  if (!schedule.isAccepted) return schedule;
  const obstacle = findScheduleObstacle(view, today, schedule);
  return {
    isAccepted: true,
    schedule,
    addedDayCount: countAddedDays(schedule),
    obstacle,
    seatRequest: obstacle && buildSeatRequest(schedule.rescheduled, obstacle.seatId, today),
  };
}

export function previewPause(
  view: LibraryView,
  today: LocalDate,
  { studentId, pause }: { studentId: string; pause: Pause },
) {
  const memberships = view.listStudentRecords('memberships', studentId);
  return previewSchedule(view, today, schedulePause(memberships, pause, today));
}

export function previewReturn(
  view: LibraryView,
  today: LocalDate,
  request: Pick<MutationInput<'endPause'>, 'studentId' | 'pauseId' | 'returnDate'>,
) {
  const memberships = view.listStudentRecords('memberships', request.studentId);
  return previewSchedule(view, today, scheduleReturn(memberships, request, today));
}

/** The part of an input that states what the user saw. `seatId` counts only with an obstacle. */
export function buildScheduleInput(
  { schedule, addedDayCount, obstacle }: SchedulePreview,
  seatId: string | null = null,
) {
  const seatChange: SeatChange | null =
    obstacle && seatId ? { fromSeatId: obstacle.seatId, toSeatId: seatId } : null;
  return {
    expectedMemberships: getExpectedMemberships(schedule.previous),
    expectedDayCount: addedDayCount,
    ...(seatChange && { seatChange }),
  };
}
