import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../functions/src/serverContext';
import {
  addDaysToDate,
  createLibraryCollectionQuery,
  isDateInPeriod,
  toDate,
  type Membership,
  type Shift,
} from '../../src/domain';
import type { AuthUser } from '../../src/services/interfaces';
import { runMutation } from '../serverCalls';
import type { DemoLibrary } from './DemoLibrary';
import { listSeatLabels } from './routineHistory';

const ROOMS = [
  { name: 'Main hall', labels: listSeatLabels(1, 60), columnCount: 6, aisleColumns: [2, 4] },
  { name: 'First floor', labels: listSeatLabels(61, 120), columnCount: 10, aisleColumns: [5] },
];

/** Two days ago had no round. */
const ROUND_DAYS_AGO = [7, 6, 5, 4, 3, 1];
const UNSEEN_SEAT_LABELS = ['S12', 'S40'];

/** Call it after `sendHistory`, since a round lists the students of its day. */
export async function seedHall(server: ServerContext, library: DemoLibrary, user: AuthUser) {
  const { libraryId, today, random } = library;
  const getServerOn = (date: string) => ({ ...server, getNowMs: () => toDate(date).getTime() });

  for (const [index, { labels, ...room }] of ROOMS.entries()) {
    const cells = labels.map((label) => library.getSeatId(label));
    await runMutation(getServerOn(addDaysToDate(library.openedOn, index)), user, libraryId, {
      type: 'saveRoom',
      input: {
        roomId: randomUUID(),
        revisionId: randomUUID(),
        expectedRevisionId: null,
        fields: { ...room, numbering: 'rows', cells },
        newSeats: [],
      },
    });
  }

  const { database } = server;
  const [shifts, memberships] = await Promise.all([
    database.queryDocuments<Shift>(createLibraryCollectionQuery(libraryId, 'shifts')),
    database.queryDocuments<Membership>(createLibraryCollectionQuery(libraryId, 'memberships')),
  ]);
  const unseenSeatIds = UNSEEN_SEAT_LABELS.map((label) => library.getSeatId(label));
  for (const daysAgo of ROUND_DAYS_AGO) {
    const date = addDaysToDate(today, -daysAgo);
    for (const { id: shiftId } of shifts) {
      const presentIds: string[] = [];
      const absentIds: string[] = [];
      for (const membership of memberships) {
        const { studentId, seatId, shiftIds, releasedOn } = membership;
        const isInShift = shiftIds.length === 0 || shiftIds.includes(shiftId);
        if (releasedOn || !isInShift || !isDateInPeriod(date, membership)) continue;
        const isPresent = !unseenSeatIds.includes(seatId ?? '') && random.drawBoolean(0.85);
        (isPresent ? presentIds : absentIds).push(studentId);
      }
      await runMutation(getServerOn(date), user, libraryId, {
        type: 'recordAttendance',
        input: { date, shiftId, presentIds, absentIds, correctedIds: [] },
      });
    }
  }
}
