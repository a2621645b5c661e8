import { randomUUID } from 'node:crypto';

import type { FakeServer } from '../../dev/fakes/fakeServer';
import { stampChanges, writeChanges } from '../../functions/src/mutations/libraryChanges';
import { addDaysToDate, executeMutation, LibraryView, type RecordChange } from '../../src/domain';
import type { SeededLibrary } from './seedLibrary';

/**
 * Adds students who paid ₹800 and left in earlier months, at about 1.5 KB each. One transaction
 * writes them all, because a mutation for each is slow.
 */
export async function addLeftStudents(library: SeededLibrary, studentCount: number) {
  const [libraryDocument, member] = [await library.fetchLibrary(), await library.fetchMember()];
  const setupChanges: RecordChange[] = [];
  for (const collectionName of ['plans', 'seats'] as const) {
    const records = await library.listRecords(collectionName);
    setupChanges.push(...records.map((record) => ({ collectionName, record }) as RecordChange));
  }
  const view = new LibraryView(libraryDocument).withChanges(setupChanges);
  const changes: RecordChange[] = [];
  for (let index = 0; index < studentCount; index += 1) {
    const date = addDaysToDate(library.today, -70 - (index % 600));
    const fixture = { name: randomUUID(), startDate: date, paidOn: date, paidPaise: 800_00 };
    const { input } = library.buildAdmission(fixture);
    const outcome = await executeMutation(
      view,
      {
        type: 'importStudent',
        input: { ...input, issuedOn: date, seatAssignedOn: null, leftAt: date },
      },
      { member, today: library.today, createdAtMs: 0 },
    );
    if (!outcome.isAccepted) throw new Error(`importStudent gave ${outcome.rejection.code}`);
    changes.push(...outcome.changes);
  }
  await (library.server as FakeServer).database.runTransaction(async (transaction) =>
    writeChanges(transaction, stampChanges(libraryDocument, changes)),
  );
}
