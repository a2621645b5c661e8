import { z } from 'zod';

import { dateSchema, idSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { acceptChanges, defineMutation, updateRecord } from '../mutations/definition';
import { rejectAsNotFound, rejectWith } from '../mutations/rejections';
import {
  ABSENT,
  getAttendanceMonthId,
  getMark,
  getMonthStart,
  PRESENT,
  replaceMark,
} from './records';

const studentIdsSchema = z.array(idSchema).max(LIMITS.attendanceStudentCount);

/** Reads two documents and writes one, however many students the round has. */
const recordAttendance = defineMutation({
  permission: 'seats',
  inputSchema: z.strictObject({
    date: dateSchema,
    shiftId: idSchema.nullable(),
    presentIds: studentIdsSchema,
    /** Not seen on this round. A student whom another round has seen stays present. */
    absentIds: studentIdsSchema,
    /** Shown as present, and changed to absent by the user. */
    correctedIds: studentIdsSchema,
  }),
  async applyMutation(recordReader, input, { today }) {
    const { date, shiftId, presentIds, absentIds, correctedIds } = input;
    if (date > today) return rejectWith({ code: 'futureDate' });
    if (shiftId && !(await recordReader.getRecord('shifts', shiftId)))
      return rejectAsNotFound('shifts');

    const id = getAttendanceMonthId(date, shiftId);
    const stored = await recordReader.getRecord('attendance', id);
    const marksByStudentId = { ...stored?.marksByStudentId };
    const unseenIds = absentIds.filter(
      (studentId) => getMark(marksByStudentId[studentId], date) !== PRESENT,
    );
    for (const studentId of [...unseenIds, ...correctedIds])
      marksByStudentId[studentId] = replaceMark(marksByStudentId[studentId], date, ABSENT);
    for (const studentId of presentIds)
      marksByStudentId[studentId] = replaceMark(marksByStudentId[studentId], date, PRESENT);
    if (Object.keys(marksByStudentId).length > LIMITS.attendanceStudentCount)
      return rejectWith({ code: 'limitReached', limitName: 'attendanceStudentCount' });

    const month = getMonthStart(date);
    return acceptChanges(
      [updateRecord('attendance', { id, sequenceNumber: null, month, shiftId, marksByStudentId })],
      { recordCount: presentIds.length, ...(shiftId && { recordId: shiftId }) },
    );
  },
});

export const ATTENDANCE_MUTATIONS = { recordAttendance };
