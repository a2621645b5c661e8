import { buildRoundInput, getRound, markAttendees } from '../../../src/domain/attendance';
import { listRooms } from '../../../src/domain/rooms';
import { buildRoom } from '../../support/mutations/hallMutations';
import type { UserContext, WeightedGenerator } from './userContext';

function generateRoomChange({ random, view }: UserContext) {
  const rooms = listRooms(view);
  const room = rooms.length > 0 && random.nextBoolean() ? random.pickItem(rooms) : undefined;
  const reference = room && { roomId: room.id, expectedRevisionId: room.revisionId };
  if (reference && random.nextBoolean()) return { type: 'deleteRoom', input: reference };
  const cells = [null, random.pickItem(view.listRecords('seats')).id];
  return buildRoom({ name: random.pickItem(['Main hall', 'First floor']), cells }, reference);
}

function generateRound({ random, view, today }: UserContext) {
  const round = getRound(view, today, { date: today, shiftId: null, floorId: undefined });
  const marked = round.attendees.filter(() => random.nextBoolean());
  const draft = markAttendees({}, marked, random.nextBoolean());
  return { type: 'recordAttendance', input: buildRoundInput(round, draft) };
}

export const HALL_GENERATORS: WeightedGenerator[] = [
  [1, generateRoomChange],
  [1, generateRound],
];
