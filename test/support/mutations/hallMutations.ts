import { randomUUID } from 'node:crypto';

import type { Mutation, MutationInput } from '../../../src/domain';
import type { RoomFields } from '../../../src/domain/rooms';
import { TEST_DATE } from '../mutationBuilders';
import type { SeededLibrary } from '../seedLibrary';

/** One row of `cells`, unless `fields` has a `columnCount`. */
export function buildRoom(
  fields: Partial<RoomFields> & Pick<RoomFields, 'cells'>,
  overrides: Partial<MutationInput<'saveRoom'>> = {},
) {
  const input: MutationInput<'saveRoom'> = {
    roomId: randomUUID(),
    revisionId: randomUUID(),
    expectedRevisionId: null,
    fields: {
      name: 'Main hall',
      columnCount: fields.cells.length,
      aisleColumns: [],
      numbering: 'rows',
      ...fields,
    },
    newSeats: [],
    ...overrides,
  };
  return { type: 'saveRoom', input } as const;
}

export function buildRound(overrides: Partial<MutationInput<'recordAttendance'>> = {}) {
  const input: MutationInput<'recordAttendance'> = {
    date: TEST_DATE,
    shiftId: null,
    presentIds: [],
    absentIds: [],
    correctedIds: [],
    ...overrides,
  };
  return { type: 'recordAttendance', input } as const;
}

export function listHallMutations(library: SeededLibrary): Mutation[] {
  const hall = buildRoom({ cells: [library.getSeatId('S1'), null, library.getSeatId('S2')] });
  const cabin = buildRoom({ name: 'Cabin', cells: [library.getSeatId('S3')] });
  const { roomId, revisionId } = cabin.input;
  return [
    hall,
    cabin,
    { type: 'deleteRoom', input: { roomId, expectedRevisionId: revisionId } },
    buildRound({ date: library.today, presentIds: [randomUUID()], absentIds: [randomUUID()] }),
  ];
}
