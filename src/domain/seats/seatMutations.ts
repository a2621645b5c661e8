import { z } from 'zod';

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
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import { checkExpectedFields } from '../plans/setupEdits';
import { seatLabelSchema, type Seat } from './records';
import { getSeatLabelKey } from './seats';

/** Checks the seats that a library would have after a change. */
function checkSeats(seats: readonly Pick<Seat, 'label' | 'isActive'>[]): Rejected | null {
  const labelKeys = new Set<string>();
  for (const { label } of seats) {
    const labelKey = getSeatLabelKey(label);
    if (labelKeys.has(labelKey)) return rejectWith({ code: 'duplicateSeatLabel', label });
    labelKeys.add(labelKey);
  }
  const activeSeatCount = seats.filter((seat) => seat.isActive).length;
  if (activeSeatCount > LIMITS.activeSeatCount)
    return rejectWith({ code: 'limitReached', limitName: 'activeSeatCount' });
  return null;
}

export const addSeats = defineMutation({
  permission: 'seats',
  inputSchema: z.strictObject({
    seats: z
      .array(z.strictObject({ id: idSchema, label: seatLabelSchema }))
      .min(1)
      .max(LIMITS.activeSeatCount),
  }),
  async applyMutation(recordReader, input) {
    const newSeats = input.seats.map((seat) => ({ ...seat, isActive: true }));
    const rejection = checkSeats([...(await recordReader.listAll('seats')), ...newSeats]);
    if (rejection) return rejection;
    return acceptChanges(
      newSeats.map((seat) => createRecord('seats', seat)),
      { recordCount: newSeats.length },
    );
  },
});

export const editSeat = defineMutation({
  permission: 'seats',
  inputSchema: z.strictObject({
    seatId: idSchema,
    changes: createChangesSchema(z.strictObject({ label: seatLabelSchema, isActive: z.boolean() })),
    expectedFields: z.strictObject({ label: seatLabelSchema }).optional(),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const { seatId, changes } = input;
    const seats = await recordReader.listAll('seats');
    const seat = seats.find(({ id }) => id === seatId);
    if (!seat) return rejectAsNotFound('seats');
    if (changes.isActive === false) {
      const [holder] = await recordReader.listSeatMemberships(seatId, mutationContext.today);
      if (holder) return rejectWith({ code: 'seatOccupied', seatId, studentId: holder.studentId });
    }
    const edited = { ...seat, ...changes, lastChange: getAttribution(mutationContext) };
    const rejection =
      checkExpectedFields('seats', seat, input) ??
      checkSeats([...seats.filter((other) => other !== seat), edited]);
    return rejection ?? acceptChanges([updateRecord('seats', edited)], { recordId: seatId });
  },
});

export const deleteSeat = defineMutation({
  permission: 'seats',
  inputSchema: z.strictObject({ seatId: idSchema }),
  async applyMutation(recordReader, { seatId }) {
    if (!(await recordReader.getRecord('seats', seatId))) return rejectAsNotFound('seats');
    if (await recordReader.hasMembershipWith('seatId', seatId))
      return rejectWith({ code: 'seatInUse', seatId });
    return acceptChanges([deleteRecord('seats', seatId)], { recordId: seatId });
  },
});
