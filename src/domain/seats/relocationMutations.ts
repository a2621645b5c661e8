import { z } from 'zod';

import type { LocalDate } from '../common/dates';
import { idSchema } from '../common/fieldSchemas';
import { encodeIssue } from '../common/validationIssues';
import { findCurrentMembership, isUnreleased } from '../memberships/memberships';
import type { Membership } from '../memberships/records';
import {
  acceptChanges,
  defineMutation,
  updateRecord,
  type ActivityDetails,
  type MutationOutcome,
} from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import { rejectAsNotFound, rejectWith } from '../mutations/rejections';
import { findSeatConflict } from './seats';

const seatPositionSchema = z.strictObject({ seatId: idSchema, shiftId: idSchema.nullable() });

/** A student, with the seat and shift on which the user saw them. */
const seatOccupantSchema = seatPositionSchema.extend({ studentId: idSchema });

export type SeatPosition = z.infer<typeof seatPositionSchema>;
export type SeatOccupant = z.infer<typeof seatOccupantSchema>;

/**
 * Returns the occupant's current membership and later renewals on the same seat, moved to `target`,
 * or `null` when the student no longer has the expected seat and shift.
 */
async function relocateOccupant(
  recordReader: RecordReader,
  occupant: SeatOccupant,
  target: SeatPosition,
  today: LocalDate,
): Promise<Membership[] | null> {
  const memberships = await recordReader.listStudentRecords('memberships', occupant.studentId);
  const remaining = memberships.filter(
    (membership) => isUnreleased(membership) && membership.endDate >= today,
  );
  const current = findCurrentMembership(remaining, today);
  if (current?.seatId !== occupant.seatId || current.shiftId !== occupant.shiftId) return null;
  return remaining
    .filter((membership) => membership.seatId === occupant.seatId)
    .map((membership) => ({
      ...membership,
      seatId: target.seatId,
      shiftId: membership.shiftId === occupant.shiftId ? target.shiftId : membership.shiftId,
      seatAssignedOn: today,
    }));
}

async function acceptRelocation(
  recordReader: RecordReader,
  relocated: Membership[],
  today: LocalDate,
  details: ActivityDetails,
): Promise<MutationOutcome> {
  const shifts = await recordReader.listAll('shifts');
  const relocatedIds = new Set(relocated.map(({ id }) => id));
  for (const seatId of new Set(relocated.map((membership) => membership.seatId))) {
    const seat = await recordReader.getRecord('seats', seatId);
    if (!seat) return rejectAsNotFound('seats');
    if (!seat.isActive) return rejectWith({ code: 'seatInactive', seatId });
    const stored = await recordReader.listSeatMemberships(seatId, today);
    const arriving = relocated.filter((membership) => membership.seatId === seatId);
    const seatMemberships = [...stored.filter(({ id }) => !relocatedIds.has(id)), ...arriving];
    for (const membership of arriving) {
      const conflict = findSeatConflict(membership, seatMemberships, shifts);
      if (conflict) return rejectWith({ code: 'seatConflict', ...conflict });
    }
  }
  return acceptChanges(
    relocated.map((membership) => updateRecord('memberships', membership)),
    details,
  );
}

export const moveStudent = defineMutation({
  permission: 'seats',
  inputSchema: z.strictObject({ occupant: seatOccupantSchema, target: seatPositionSchema }),
  async applyMutation(recordReader, { occupant, target }, { today }) {
    if ((occupant.shiftId === null) !== (target.shiftId === null))
      return rejectWith({ code: 'planShiftMismatch' });
    if (target.shiftId !== null && target.shiftId !== occupant.shiftId) {
      const shift = await recordReader.getRecord('shifts', target.shiftId);
      if (!shift) return rejectAsNotFound('shifts');
      if (shift.isArchived) return rejectWith({ code: 'shiftArchived' });
    }
    const { studentId } = occupant;
    const relocated = await relocateOccupant(recordReader, occupant, target, today);
    if (!relocated) return rejectWith({ code: 'studentMoved', studentId });
    return acceptRelocation(recordReader, relocated, today, { studentId, recordId: target.seatId });
  },
});

/** Where `occupant` sits after an exchange. Shifts are swapped only between two shift memberships. */
export function getExchangeTarget(occupant: SeatPosition, other: SeatPosition): SeatPosition {
  const isShiftSwapped = occupant.shiftId !== null && other.shiftId !== null;
  return { seatId: other.seatId, shiftId: isShiftSwapped ? other.shiftId : occupant.shiftId };
}

export const exchangeSeats = defineMutation({
  permission: 'seats',
  inputSchema: z
    .strictObject({ first: seatOccupantSchema, second: seatOccupantSchema })
    .refine(
      ({ first, second }) => first.studentId !== second.studentId,
      encodeIssue('sameStudent'),
    ),
  async applyMutation(recordReader, { first, second }, { today }) {
    const [firstRelocated, secondRelocated] = await Promise.all([
      relocateOccupant(recordReader, first, getExchangeTarget(first, second), today),
      relocateOccupant(recordReader, second, getExchangeTarget(second, first), today),
    ]);
    if (!firstRelocated) return rejectWith({ code: 'studentMoved', studentId: first.studentId });
    if (!secondRelocated) return rejectWith({ code: 'studentMoved', studentId: second.studentId });
    const details = { studentId: first.studentId, otherStudentId: second.studentId };
    return acceptRelocation(recordReader, [...firstRelocated, ...secondRelocated], today, details);
  },
});
