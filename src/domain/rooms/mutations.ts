import { z } from 'zod';

import { idSchema } from '../common/fieldSchemas';
import { LIMITS } from '../common/limits';
import { normalizeSearchText } from '../common/text';
import { encodeIssue } from '../common/validationIssues';
import { getAttribution } from '../mutations/attribution';
import {
  acceptChanges,
  createRecord,
  defineMutation,
  deleteRecord,
  updateRecord,
} from '../mutations/definition';
import { rejectAsNotFound, rejectWith, type Rejected } from '../mutations/rejections';
import { seatLabelSchema } from '../seats/records';
import { addSeats } from '../seats/seatMutations';
import { roomFieldsSchema, type Room, type RoomFields } from './records';
import { listRoomSeatIds } from './roomLayout';

function hasWholeRows({ cells, columnCount }: RoomFields): boolean {
  return cells.length % columnCount === 0 && cells.length / columnCount <= LIMITS.roomRowCount;
}

function hasUniqueSeats(fields: RoomFields): boolean {
  const seatIds = listRoomSeatIds(fields);
  return new Set(seatIds).size === seatIds.length;
}

function checkRevision(room: Room, expectedRevisionId: string): Rejected | null {
  if (room.revisionId === expectedRevisionId) return null;
  return rejectWith({ code: 'roomChanged', roomId: room.id, lastChange: room.lastChange });
}

function checkOtherRooms(fields: RoomFields, otherRooms: readonly Room[]): Rejected | null {
  if (otherRooms.length >= LIMITS.roomCount)
    return rejectWith({ code: 'limitReached', limitName: 'roomCount' });
  const seatIds = new Set(listRoomSeatIds(fields));
  for (const room of otherRooms) {
    if (normalizeSearchText(room.name) === normalizeSearchText(fields.name))
      return rejectWith({ code: 'duplicateRoomName' });
    const seatId = listRoomSeatIds(room).find((id) => seatIds.has(id));
    if (seatId) return rejectWith({ code: 'seatInOtherRoom', seatId, roomId: room.id });
  }
  return null;
}

const saveRoom = defineMutation({
  permission: 'seats',
  inputSchema: z.strictObject({
    roomId: idSchema,
    revisionId: idSchema,
    /** `null` adds the room. */
    expectedRevisionId: idSchema.nullable(),
    fields: roomFieldsSchema
      .refine(hasWholeRows, encodeIssue('invalid'))
      .refine(hasUniqueSeats, encodeIssue('listedTwice')),
    /** The seats of `fields.cells` that the library does not have yet. */
    newSeats: z
      .array(z.strictObject({ id: idSchema, label: seatLabelSchema }))
      .max(LIMITS.activeSeatCount),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const { roomId, revisionId, expectedRevisionId, fields, newSeats } = input;
    const rooms = await recordReader.listAll('rooms');
    const revision = { ...fields, revisionId, lastChange: getAttribution(mutationContext) };
    const { createdAtMs } = mutationContext;
    let change = createRecord('rooms', { id: roomId, createdAtMs, ...revision });
    if (expectedRevisionId !== null) {
      const room = rooms.find(({ id }) => id === roomId);
      if (!room) return rejectAsNotFound('rooms');
      const conflict = checkRevision(room, expectedRevisionId);
      if (conflict) return conflict;
      change = updateRecord('rooms', room, revision);
    }
    const otherRooms = rooms.filter(({ id }) => id !== roomId);
    const rejection = checkOtherRooms(fields, otherRooms);
    if (rejection) return rejection;

    const details = { recordId: roomId, recordCount: listRoomSeatIds(fields).length };
    if (newSeats.length === 0) return acceptChanges([change], details);
    const added = await addSeats.applyMutation(recordReader, { seats: newSeats }, mutationContext);
    return added.isAccepted ? acceptChanges([...added.changes, change], details) : added;
  },
});

/** The room's seats stay, without a position. */
const deleteRoom = defineMutation({
  permission: 'seats',
  inputSchema: z.strictObject({ roomId: idSchema, expectedRevisionId: idSchema }),
  async applyMutation(recordReader, { roomId, expectedRevisionId }) {
    const room = await recordReader.getRecord('rooms', roomId);
    if (!room) return rejectAsNotFound('rooms');
    return (
      checkRevision(room, expectedRevisionId) ??
      acceptChanges([deleteRecord('rooms', roomId)], { recordId: roomId })
    );
  },
});

export const ROOM_MUTATIONS = { saveRoom, deleteRoom };
