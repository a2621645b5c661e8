import { z } from 'zod';

import type { LocalDate } from '../common/dates';
import { createChangesSchema, idSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { getAttribution } from '../mutations/attribution';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  deleteRecord,
  updateRecord,
} from '../mutations/definition';
import type { RecordReader } from '../mutations/recordReader';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import { findSeatConflict } from '../seats/seats';
import { isNewNameTaken } from './names';
import { shiftFieldsSchema, type Shift } from './records';
import { checkExpectedFields } from './setupEdits';
import { hasShiftOverlap } from './shifts';

function checkShift(
  shift: Omit<Shift, 'sequenceNumber'>,
  previous: Shift | null,
  otherShifts: readonly Shift[],
): Rejected | null {
  if (shift.startTime === shift.endTime) return rejectWith({ code: 'equalShiftTimes' });
  const otherShiftCount = otherShifts.filter((other) => !other.isArchived).length;
  if (!shift.isArchived && otherShiftCount >= LIMITS.shiftCount)
    return rejectWith({ code: 'limitReached', limitName: 'shiftCount' });
  if (isNewNameTaken(shift, previous, otherShifts))
    return rejectWith({ code: 'duplicateShiftName', name: shift.name });
  return null;
}

/** Finds two students who would share a seat from `today` on once `previous` becomes `edited`. */
async function checkShiftHours(
  recordReader: RecordReader,
  previous: Shift,
  edited: Shift,
  otherShifts: readonly Shift[],
  today: LocalDate,
): Promise<Rejected | null> {
  for (const other of otherShifts) {
    if (hasShiftOverlap(previous, other) || !hasShiftOverlap(edited, other)) continue;
    const [memberships, otherMemberships] = await Promise.all([
      recordReader.listShiftMemberships(edited.id, today),
      recordReader.listShiftMemberships(other.id, today),
    ]);
    for (const membership of memberships) {
      const { seatId, studentId } = membership;
      if (seatId === null) continue;
      const seatMemberships = otherMemberships.filter((candidate) => candidate.seatId === seatId);
      const conflict = findSeatConflict(membership, seatMemberships, [edited, ...otherShifts]);
      if (conflict)
        return rejectWith({
          code: 'shiftHoursConflict',
          seatId,
          studentIds: [studentId, conflict.studentId],
        });
    }
  }
  return null;
}

export const addShift = defineMutation({
  permission: 'plans',
  inputSchema: shiftFieldsSchema.extend({ id: idSchema }),
  async applyMutation(recordReader, input) {
    const shift = { ...input, isArchived: false };
    const rejection = checkShift(shift, null, await recordReader.listAll('shifts'));
    return rejection ?? acceptChanges([createRecord('shifts', shift)], { recordId: shift.id });
  },
});

export const editShift = defineMutation({
  permission: 'plans',
  inputSchema: z.strictObject({
    shiftId: idSchema,
    changes: createChangesSchema(shiftFieldsSchema.extend({ isArchived: z.boolean() })),
    expectedFields: createChangesSchema(shiftFieldsSchema).optional(),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const { shiftId, changes } = input;
    const shifts = await recordReader.listAll('shifts');
    const previous = shifts.find(({ id }) => id === shiftId);
    if (!previous) return rejectAsNotFound('shifts');
    const edited = { ...previous, ...changes, lastChange: getAttribution(mutationContext) };
    const otherShifts = shifts.filter((shift) => shift !== previous);
    const rejection =
      checkExpectedFields('shifts', previous, input) ??
      checkShift(edited, previous, otherShifts) ??
      (await checkShiftHours(recordReader, previous, edited, otherShifts, mutationContext.today));
    return rejection ?? acceptChanges([updateRecord('shifts', edited)], { recordId: shiftId });
  },
});

export const deleteShift = defineMutation({
  permission: 'plans',
  inputSchema: z.strictObject({ shiftId: idSchema }),
  async applyMutation(recordReader, { shiftId }) {
    if (!(await recordReader.getRecord('shifts', shiftId))) return rejectAsNotFound('shifts');
    if (await recordReader.hasMembershipWith('shiftIds', shiftId))
      return rejectWith({ code: 'shiftInUse' });
    return acceptChanges([deleteRecord('shifts', shiftId)], { recordId: shiftId });
  },
});
