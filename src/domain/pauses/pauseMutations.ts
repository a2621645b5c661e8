import { z } from 'zod';

import type { LocalDate } from '../common/dates';
import { createLineSchema, dateSchema, idSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { hasAccess } from '../library/library';
import {
  changeMembership,
  checkExpectedMemberships,
  expectedMembershipsSchema,
  rejectMembershipChange,
} from '../memberships/membershipChanges';
import type { Membership } from '../memberships/records';
import {
  acceptChanges,
  defineMutation,
  updateRecord,
  type MutationContext,
  type MutationOutcome,
} from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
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
  seatChangeSchema,
} from './scheduleSeats';

export const pauseReasonSchema = createLineSchema(LIMITS.nameLength, 'reasonRequired');

const addedDaysSchema = z.strictObject({
  id: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  reason: pauseReasonSchema,
});

const scheduleInputSchema = z.strictObject({
  studentId: idSchema,
  /** The memberships that the user saw move. */
  expectedMemberships: expectedMembershipsSchema,
  /** By how many days the user saw the last end date move. */
  expectedDayCount: z.int().optional(),
  seatChange: seatChangeSchema.optional(),
});

type ScheduleInput = z.infer<typeof scheduleInputSchema>;

async function checkSeats(
  recordReader: RecordReader,
  memberships: readonly Membership[],
  fromDate: LocalDate,
): Promise<Rejected | null> {
  for (const claim of listRemainingClaims(memberships, fromDate)) {
    const [seat, seatMemberships, shifts] = await Promise.all([
      recordReader.getRecord('seats', claim.seatId),
      recordReader.listSeatMemberships(claim.seatId, fromDate),
      recordReader.listAll('shifts'),
    ]);
    if (!seat) return rejectAsNotFound('seats');
    const obstacle = findSeatObstacle(claim, seat, seatMemberships, shifts);
    if (obstacle) return rejectWith(obstacle);
  }
  return null;
}

/** Invoices keep the dates that they were issued with, as they do after a Move. */
async function applySchedule(
  recordReader: RecordReader,
  { studentId, expectedMemberships, expectedDayCount, seatChange }: ScheduleInput,
  createSchedule: (studentMemberships: Membership[]) => Schedule | Rejected,
  mutationContext: MutationContext,
): Promise<MutationOutcome> {
  const memberships = await recordReader.listStudentRecords('memberships', studentId);
  const schedule = createSchedule(memberships);
  if (!schedule.isAccepted) {
    // A release or a new end date explains the failure better, and names who made it.
    const changed = memberships.find(({ id, endDate, releasedOn }) =>
      expectedMemberships.some(
        (seen) => seen.id === id && (seen.endDate !== endDate || releasedOn),
      ),
    );
    return changed ? rejectMembershipChange('membershipChanged', changed) : schedule;
  }
  const { previous } = schedule;
  const conflict = checkExpectedMemberships(previous, expectedMemberships, memberships);
  if (conflict) return conflict;
  const dayCount = countAddedDays(schedule);
  const hasMoved = seatChange && !previous.some(({ seatId }) => seatId === seatChange.fromSeatId);
  if (hasMoved || dayCount !== (expectedDayCount ?? dayCount)) {
    return rejectMembershipChange('membershipChanged', previous[0]);
  }

  const rescheduled = applySeatChange(schedule.rescheduled, seatChange, mutationContext.today);
  const changes = rescheduled.map((membership) =>
    updateRecord('memberships', changeMembership(membership, {}, 'pause', mutationContext)),
  );
  const fromDate = getFirstClaimedDate(schedule, mutationContext.today);
  return (
    (await checkSeats(recordReader, rescheduled, fromDate)) ??
    acceptChanges(changes, { studentId, dayCount })
  );
}

function addPause(
  recordReader: RecordReader,
  input: ScheduleInput,
  pause: Pause,
  mutationContext: MutationContext,
) {
  return applySchedule(
    recordReader,
    input,
    (memberships) => schedulePause(memberships, pause, mutationContext.today),
    mutationContext,
  );
}

export const pauseMembership = defineMutation({
  permission: 'students',
  inputSchema: scheduleInputSchema.extend({
    pause: addedDaysSchema.extend({ isSeatKept: z.boolean() }),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const { member, today } = mutationContext;
    // Pausing days that have been used gives them away.
    if (input.pause.startDate < today && !hasAccess(member, 'fees')) {
      return rejectWith({ code: 'pauseBackdated' });
    }
    return addPause(recordReader, input, { ...input.pause, kind: 'pause' }, mutationContext);
  },
});

/** A closure is one of these for each student, so that a conflict holds back only that student. */
export const addClosureDays = defineMutation({
  permission: 'owner',
  inputSchema: scheduleInputSchema.extend({ closure: addedDaysSchema }),
  applyMutation(recordReader, input, mutationContext) {
    const pause: Pause = { ...input.closure, kind: 'closure', isSeatKept: true };
    return addPause(recordReader, input, pause, mutationContext);
  },
});

/** An early return, or the removal of a pause. Only the owner takes back a closure's days. */
export const endPause = defineMutation({
  permission: 'students',
  inputSchema: scheduleInputSchema.extend({ pauseId: idSchema, returnDate: dateSchema }),
  applyMutation(recordReader, input, mutationContext) {
    const { member, today } = mutationContext;
    function createSchedule(memberships: Membership[]) {
      const schedule = scheduleReturn(memberships, input, today);
      const isClosure = schedule.isAccepted && schedule.pause.kind === 'closure';
      return isClosure && !hasAccess(member, 'owner')
        ? rejectWith({ code: 'permissionDenied', requirement: 'owner' })
        : schedule;
    }
    return applySchedule(recordReader, input, createSchedule, mutationContext);
  },
});
