import { randomUUID } from 'node:crypto';

import type { MutationInput, RoomFields } from '../../src/domain';
import { TEST_DATE } from './mutationBuilders';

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
