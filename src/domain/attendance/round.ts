import { countDaysBetween, isDateInPeriod, type LocalDate } from '../common/dates';
import { isUnreleased } from '../memberships/memberships';
import type { Membership } from '../memberships/records';
import type { MutationInput } from '../mutations/registry';
import { findPauseOn } from '../pauses';
import { hasShiftIdOverlap, toShiftIds } from '../plans/shifts';
import { findSeatFloor, getFloor, type Floor } from '../rooms/floors';
import { getEarliestRecentDate, isHeldOn } from '../seats/seats';
import {
  compareStudentNames,
  getStudentRoster,
  type StudentSummary,
} from '../students/lists/studentRoster';
import type { LibraryView } from '../view/LibraryView';
import { getAttendanceMonthId, getMark, PRESENT, UNMARKED, type AttendanceMark } from './records';

export interface RoundRequest {
  date: LocalDate;
  /** `null` in a library without shifts. */
  shiftId: string | null;
  floorId: string | undefined;
}

export interface Attendee {
  summary: StudentSummary;
  /** `null` on an unreserved plan, and when the seat has gone to someone else. */
  seatId: string | null;
  /** The days since their last membership ended, or 0. */
  expiredDays: number;
  isPaused: boolean;
  /** Only an expected student is recorded as absent. Any other can still be marked present. */
  isExpected: boolean;
  savedMark: AttendanceMark;
}

/** Who can be marked on one floor, for one date and shift. */
export interface Round {
  date: LocalDate;
  shiftId: string | null;
  floor: Floor;
  /** By name. Those without a seat are in the round of every floor. */
  attendees: readonly Attendee[];
  isSaved: boolean;
}

/** The user's unsaved marks, by student id. It holds only those that differ from the saved ones. */
export type RoundDraft = Readonly<Record<string, boolean>>;

/** The membership that covers `date`, or the last one of a student who has just expired. */
function findRoundMembership(view: LibraryView, summary: StudentSummary, date: LocalDate) {
  const covering = view
    .listStudentRecords('memberships', summary.student.id)
    .find((membership) => isUnreleased(membership) && isDateInPeriod(date, membership));
  const latest = summary.latestMembership;
  if (covering || !latest || latest.endDate >= date) return covering;
  return latest.endDate >= getEarliestRecentDate(view.library, date) ? latest : undefined;
}

function createAttendee(
  view: LibraryView,
  summary: StudentSummary,
  membership: Membership,
  { date, shiftId }: RoundRequest,
): Attendee {
  const { studentId, shiftIds, endDate } = membership;
  const expiredDays = endDate < date ? countDaysBetween(endDate, date) : 0;
  const isPaused = findPauseOn(membership, date) !== null;
  const isOwnShift = shiftId === null || shiftIds.length === 0 || shiftIds.includes(shiftId);
  const month = view.getRecord('attendance', getAttendanceMonthId(date, shiftId));
  return {
    summary,
    seatId: expiredDays > 0 || isHeldOn(membership, date) ? membership.seatId : null,
    expiredDays,
    isPaused,
    isExpected: isOwnShift && !isPaused && expiredDays <= view.library.graceDays,
    savedMark: getMark(month?.marksByStudentId[studentId], date),
  };
}

/** A seat shows one student: its holder before one who has expired, an expected one first. */
function compareSeatClaims(first: Attendee, second: Attendee): number {
  return (
    first.expiredDays - second.expiredDays || Number(second.isExpected) - Number(first.isExpected)
  );
}

export function getRound(view: LibraryView, today: LocalDate, request: RoundRequest): Round {
  const { date, shiftId } = request;
  const floor = getFloor(view, request.floorId);
  const shifts = view.listRecords('shifts');
  const attendees: Attendee[] = [];
  for (const summary of getStudentRoster(view, today).openSummaries) {
    const membership = summary.status !== 'left' && findRoundMembership(view, summary, date);
    if (!membership || !hasShiftIdOverlap(shifts, toShiftIds(shiftId), membership.shiftIds))
      continue;
    const attendee = createAttendee(view, summary, membership, request);
    const seatFloor = findSeatFloor(view, attendee.seatId) ?? floor;
    if (seatFloor.id === floor.id) attendees.push(attendee);
  }

  const freeSeatIds = new Set(floor.seats.filter(({ isActive }) => isActive).map(({ id }) => id));
  for (const attendee of attendees.sort(compareSeatClaims)) {
    if (attendee.seatId && !freeSeatIds.delete(attendee.seatId)) attendee.seatId = null;
  }
  const seated = attendees.filter(({ seatId }) => seatId !== null);
  return {
    date,
    shiftId,
    floor,
    attendees: attendees.sort((first, second) =>
      compareStudentNames(first.summary, second.summary),
    ),
    isSaved: (seated.length > 0 ? seated : attendees).some(
      ({ savedMark }) => savedMark !== UNMARKED,
    ),
  };
}

export function isMarkedPresent({ summary, savedMark }: Attendee, draft: RoundDraft): boolean {
  return draft[summary.student.id] ?? savedMark === PRESENT;
}

/** A mark that equals the saved one is dropped, so that it cannot hide another phone's mark. */
export function markAttendees(
  draft: RoundDraft,
  attendees: readonly Attendee[],
  isPresent: boolean,
): RoundDraft {
  const nextDraft = { ...draft };
  for (const { summary, savedMark } of attendees) {
    if (isPresent === (savedMark === PRESENT)) delete nextDraft[summary.student.id];
    else nextDraft[summary.student.id] = isPresent;
  }
  return nextDraft;
}

export function countAttendees({ attendees }: Round, draft: RoundDraft) {
  const isPresent = (attendee: Attendee) => isMarkedPresent(attendee, draft);
  return {
    presentCount: attendees.filter(isPresent).length,
    studentCount: attendees.filter((attendee) => attendee.isExpected || isPresent(attendee)).length,
  };
}

export function buildRoundInput(
  { date, shiftId, attendees }: Round,
  draft: RoundDraft,
): MutationInput<'recordAttendance'> {
  const getStudentId = ({ summary }: Attendee) => summary.student.id;
  const missing = attendees.filter((attendee) => !isMarkedPresent(attendee, draft));
  return {
    date,
    shiftId,
    presentIds: attendees.filter((attendee) => isMarkedPresent(attendee, draft)).map(getStudentId),
    absentIds: missing
      .filter(({ isExpected, savedMark }) => isExpected && savedMark !== PRESENT)
      .map(getStudentId),
    correctedIds: missing.filter(({ savedMark }) => savedMark === PRESENT).map(getStudentId),
  };
}
